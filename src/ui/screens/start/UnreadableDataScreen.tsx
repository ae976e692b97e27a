import { useState, type ReactElement } from 'react';
import type { ReadMode, UnreadableReason } from '../../../stores/vaultStore';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { DeleteAllDataSheet } from '../../features/DeleteAllDataSheet';
import { useStores } from '../../hooks/useStores';
import { StartScreen } from './StartScreen';

const MESSAGES: Record<UnreadableReason, string> = {
  missingKey: 'The key that unlocks it isn’t available on this phone. Restart the phone and try again.',
  corrupted:
    'Part of it is damaged. Restart the phone and try again, or open what’s left. Nothing has been changed.',
  newerFormat: 'A newer version of this app saved it. Update the app to open it. Nothing has been changed.',
  deviceError:
    'The phone’s storage didn’t answer. Try again, or restart the phone. Nothing has been changed.',
  unfinishedErase:
    'Some of your data may still be on this phone. Try again, or restart the phone and open the app.',
};

export function UnreadableDataScreen({ reason }: { reason: UnreadableReason }): ReactElement {
  const { appActions } = useStores();
  const [retryState, setRetryState] = useState<'idle' | ReadMode | 'finished'>('idle');
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const closeSheet = (): void => setIsConfirmingErase(false);
  const isErasing = reason === 'unfinishedErase';

  async function retryLoading(mode: ReadMode): Promise<void> {
    setRetryState(mode);
    await appActions.startApp(mode);
    setRetryState('finished');
  }

  const footer = (
    <>
      <Button
        label={isErasing ? 'Finish deleting' : 'Retry'}
        icon="refresh"
        isLarge
        isBusy={retryState === 'strict'}
        onPress={() => void retryLoading('strict')}
      />
      {reason === 'corrupted' && (
        <Button
          label="Open what’s left"
          variant="tonal"
          isBusy={retryState === 'salvage'}
          onPress={() => void retryLoading('salvage')}
        />
      )}
      {!isErasing && (
        <Button
          label="Erase and start again"
          variant="destructiveText"
          onPress={() => setIsConfirmingErase(true)}
        />
      )}
    </>
  );
  return (
    <StartScreen
      icon="alert"
      tone="warning"
      title={isErasing ? 'Deleting didn’t finish' : 'Your saved data won’t open'}
      message={MESSAGES[reason]}
      footer={footer}
    >
      {retryState === 'finished' && (
        <Text role="alert" variant="bodyStrong" color="warning" isCentered>
          That didn’t work either.
        </Text>
      )}
      {isConfirmingErase && !isErasing && (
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
