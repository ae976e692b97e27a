import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard, SectionLabel } from '../../components/Card';
import { StatusMessage } from '../../components/StatusMessage';
import { ConfirmationSheet } from '../../features/ConfirmationSheet';
import { PasswordRow } from '../../features/FieldRow';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';
import { formatCount } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

export function GeneratorHistoryScreen(): ReactElement {
  const { generatorStore } = useStores();
  const history = useVaultState(({ vault }) => vault.generatorHistory);
  const formatTime = useTimeFormatter();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const header = <StackHeader title="Copied passwords" />;

  function clearHistory(): void {
    setIsConfirmingClear(false);
    void generatorStore.getState().clearHistory();
  }

  if (history.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent isCentered>
          <StatusMessage
            icon="history"
            title="Nothing copied yet"
            message="The last 20 passwords that you copy from the Generator stay here, in case you need one again."
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Clear history"
          variant="destructiveText"
          icon="delete"
          onPress={() => setIsConfirmingClear(true)}
        />
      }
    >
      <ScrollContent>
        <SectionLabel>Newest first. The last 20 are kept.</SectionLabel>
        <ListCard>
          {history.map(({ password, createdAt }) => (
            <PasswordRow key={password} label={`Copied ${formatTime(createdAt)}`} password={password} />
          ))}
        </ListCard>
      </ScrollContent>
      {isConfirmingClear && (
        <ConfirmationSheet
          title={`Clear ${formatCount(history.length, 'password')}?`}
          message="If you used one on a site and saved it nowhere else, it’s gone for good."
          confirmLabel="Clear"
          isDestructive
          onConfirm={clearHistory}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
