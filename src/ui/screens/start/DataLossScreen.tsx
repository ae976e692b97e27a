import type { ReactElement } from 'react';
import { hasUnsavedPassword } from '../../../domain/credential/passwords';
import type { DataLoss } from '../../../domain/vault/vault';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { formatCount } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';
import { StartScreen } from './StartScreen';

function NewPasswordsCallout({ hasRecoveryData }: Pick<DataLoss, 'hasRecoveryData'>): ReactElement {
  const unsavedCount = useVaultState(({ vault }) => vault.credentials.filter(hasUnsavedPassword).length);
  if (!hasRecoveryData) {
    return (
      <Callout
        tone="warning"
        icon="alert"
        title="A new password may be missing"
        message="If one that you made here isn’t in this app or your browser, use “Forgot password” on that site."
      />
    );
  }
  return (
    <Callout
      tone="accent"
      icon="healthy"
      title="No new password was lost"
      message={
        unsavedCount > 0
          ? `The app still has the ${formatCount(unsavedCount, 'password')} that your browser may not have yet.`
          : 'None was waiting to be saved in your browser.'
      }
    />
  );
}

interface Props {
  dataLoss: DataLoss;
  onContinue: () => void;
}

export function DataLossScreen({ dataLoss, onContinue }: Props): ReactElement {
  const updateVault = useVaultState((state) => state.updateVault);
  function continueToApp(): void {
    void updateVault((vault) => ({ ...vault, dataLoss: null }), { isSilent: true });
    onContinue();
  }
  return (
    <StartScreen
      icon="alert"
      tone="warning"
      title={dataLoss.isTotal ? 'Import your logins again' : 'Some saved data is missing'}
      message={
        dataLoss.isTotal
          ? 'This phone’s storage lost the app’s logins and progress. Your browser’s passwords aren’t affected: export them again and import the file.'
          : 'This phone’s storage lost part of the app’s data. To bring back any missing logins, export your browser’s passwords again and import the file.'
      }
      footer={<Button label="Continue" isLarge onPress={continueToApp} />}
    >
      <NewPasswordsCallout hasRecoveryData={dataLoss.hasRecoveryData} />
    </StartScreen>
  );
}
