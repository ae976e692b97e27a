import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './ports';
import { createStores, type Stores } from './stores/createStores';
import { AUTHENTICATION_PROMPTS } from './ui/authenticationPrompts';
import { StoresContext, useStores } from './ui/hooks/useStores';
import { Root } from './ui/Root';
import { UnexpectedErrorScreen } from './ui/screens/start/UnexpectedErrorScreen';
import { FONTS } from './ui/theme/fonts';

/**
 * Android can recreate the activity, and with it this component, in a process whose timers and checks are
 * still running. A second set of stores would then overwrite the first one's saves, so there is only one.
 */
const storesByAdapters = new WeakMap<Adapters, Stores>();

function getStores(adapters: Adapters): Stores {
  let stores = storesByAdapters.get(adapters);
  if (!stores) {
    stores = createStores(adapters, AUTHENTICATION_PROMPTS);
    stores.appActions.subscribeToLifecycle();
    storesByAdapters.set(adapters, stores);
  }
  return stores;
}

function StartedRoot(): ReactElement {
  const { appActions } = useStores();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    appActions.startApp().catch(showBoundary);
  }, [appActions, showBoundary]);
  return <Root />;
}

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const stores = getStores(adapters);
  // With a font error the system font is used; the passwords must stay reachable.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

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
