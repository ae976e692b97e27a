import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useStores } from '../../hooks/useStores';
import { StartScreen } from './StartScreen';

export function LockScreen(): ReactElement {
  const { hasAuthenticationFailed, unlock } = useStore(useStores().lockStore);
  const footer = <Button label="Unlock" icon="unlock" isLarge onPress={() => void unlock()} />;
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
