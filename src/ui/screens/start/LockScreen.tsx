import type { ReactElement } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useStores } from '../../hooks/useStores';
import { StartScreen } from './StartScreen';

function LockMessage(): ReactElement {
  const { hasAuthenticationFailed, unlockApp } = useStore(useStores().lockStore);
  const footer = <Button label="Unlock" icon="unlock" isLarge onPress={() => void unlockApp()} />;
  return hasAuthenticationFailed ? (
    <StartScreen
      icon="lock"
      tone="warning"
      title="Still locked"
      message="Your phone couldn’t confirm that it’s you. Try again, or use its passcode."
      footer={footer}
    />
  ) : (
    <StartScreen icon="lock" title="Locked" message="Unlock to pick up where you left off." footer={footer} />
  );
}

export function LockScreen(): ReactElement {
  if (Platform.OS !== 'android') return <LockMessage />;
  // Its own window takes the back button and a hardware keyboard, which would reach the hidden screens.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      <LockMessage />
    </Modal>
  );
}
