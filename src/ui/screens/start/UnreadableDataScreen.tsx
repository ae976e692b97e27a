import { useState, type ReactElement } from 'react';
import type { UnreadableReason } from '../../../stores/vaultStore';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { DeleteAllDataSheet } from '../../features/DeleteAllDataSheet';
import { useStores } from '../../hooks/useStores';
import { StartScreen } from './StartScreen';

const CAUSES: Record<UnreadableReason, string> = {
  missingKey: 'The key that unlocks it isn’t available on this phone. Restart the phone and try again.',
  corrupted: 'Part of it is damaged or missing. Restart the phone and try again.',
  newerFormat: 'A newer version of this app saved it. Update the app to open it.',
  deviceError: 'The phone’s storage didn’t answer. Try again, or restart the phone.',
};

export function UnreadableDataScreen({ reason }: { reason: UnreadableReason }): ReactElement {
  const { appActions } = useStores();
  const [retryState, setRetryState] = useState<'idle' | 'running' | 'finished'>('idle');
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const closeSheet = (): void => setIsConfirmingErase(false);

  async function retryLoading(): Promise<void> {
    setRetryState('running');
    await appActions.startApp();
    setRetryState('finished');
  }

  const footer = (
    <>
      <Button
        label="Retry"
        icon="refresh"
        isLarge
        isBusy={retryState === 'running'}
        onPress={() => void retryLoading()}
      />
      <Button
        label="Erase and start again"
        variant="destructiveText"
        onPress={() => setIsConfirmingErase(true)}
      />
    </>
  );
  return (
    <StartScreen
      icon="alert"
      tone="warning"
      title="Your saved data won’t open"
      message={`${CAUSES[reason]} Nothing has been changed.`}
      footer={footer}
    >
      {retryState === 'finished' && (
        <Text role="alert" variant="bodyStrong" color="warning" isCentered>
          That didn’t work either.
        </Text>
      )}
      {isConfirmingErase && (
        <DeleteAllDataSheet
          title="Erase the saved data?"
          confirmLabel="Erase"
          onDeleted={closeSheet}
          onCancel={closeSheet}
        />
      )}
    </StartScreen>
  );
}
