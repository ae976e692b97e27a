import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './ports';
import { createStores } from './stores/createStores';
import { StoresContext, useStores } from './ui/hooks/useStores';
import { Root } from './ui/Root';
import { UnexpectedErrorScreen } from './ui/screens/start/UnexpectedErrorScreen';
import { FONTS } from './ui/theme/fonts';

function StartedRoot(): ReactElement {
  const { appActions } = useStores();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    appActions.startApp().catch(showBoundary);
  }, [appActions, showBoundary]);
  return <Root />;
}

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [stores] = useState(() => createStores(adapters));
  // With a font error the system font is used; the passwords must stay reachable.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => stores.appActions.subscribeToLifecycle(), [stores]);
  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [adapters, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <StoresContext value={stores}>
          <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
            <StartedRoot />
          </ErrorBoundary>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
