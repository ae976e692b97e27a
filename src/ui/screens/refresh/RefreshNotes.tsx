import type { ReactElement } from 'react';
import { findAccountMembers } from '../../../domain/accounts/accountGroups';
import type { Credential } from '../../../domain/credential/credential';
import { formatCount } from '../../../domain/formatCount';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { getAddressLabel } from '../../components/credentialLabels';
import { useStores, useVaultState } from '../../hooks/useStores';

export function SameAccountNote({ credential }: { credential: Credential }): ReactElement | null {
  const credentials = useVaultState(({ vault }) => vault.credentials);
  const otherMembers = findAccountMembers(credentials, credential).filter(({ id }) => id !== credential.id);
  if (otherMembers.length === 0) return null;
  return (
    <Callout
      tone="accent"
      icon="link"
      title="Same account"
      message={`This also updates ${otherMembers.map(getAddressLabel).join(', ')}.`}
    />
  );
}

export function HealthyNote({ onKept }: { onKept: () => void }): ReactElement {
  const { credentialActions } = useStores();
  const healthyCount = useVaultState(({ summary }) => summary.healthyOpenCount);

  async function keepHealthyPasswords(): Promise<void> {
    if (await credentialActions.keepHealthyCredentials()) onKept();
  }

  return (
    <Callout
      tone="accent"
      icon="healthy"
      title="This one is already healthy"
      message="There’s no need to change it, unless you want to."
    >
      <Button
        label={`Keep ${formatCount(healthyCount, 'healthy password')}`}
        variant="raised"
        icon="check"
        onPress={() => void keepHealthyPasswords()}
      />
    </Callout>
  );
}
