import type { ReactElement } from 'react';
import { findAccountMembers } from '../../../domain/accounts/accountGroups';
import type { Credential } from '../../../domain/credential/credential';
import { lacksOnlySymbol, listKeepableCredentials } from '../../../domain/refresh/keepableItems';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { getAddressLabel } from '../../features/credentialLabels';
import { formatCount } from '../../formatCount';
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

interface KeepNoteProps {
  title: string;
  message: string;
  buttonLabel: string;
  keepPasswords: () => Promise<boolean>;
  onKept: () => void;
}

function KeepNote({ buttonLabel, keepPasswords, onKept, ...calloutProps }: KeepNoteProps): ReactElement {
  return (
    <Callout {...calloutProps} tone="accent" icon="healthy">
      <Button
        label={buttonLabel}
        variant="raised"
        icon="check"
        onPress={() => void keepPasswords().then((isKept) => isKept && onKept())}
      />
    </Callout>
  );
}

export function HealthyNote({ onKept }: Pick<KeepNoteProps, 'onKept'>): ReactElement {
  const healthyCount = useVaultState(({ summary }) => summary.healthyOpenCount);
  return (
    <KeepNote
      title="This one is already healthy"
      message="There’s no need to change it, unless you want to."
      buttonLabel={`Keep ${formatCount(healthyCount, 'healthy password')}`}
      keepPasswords={useStores().credentialActions.keepHealthyCredentials}
      onKept={onKept}
    />
  );
}

export function NoSymbolNote({ onKept }: Pick<KeepNoteProps, 'onKept'>): ReactElement {
  const queue = useVaultState((state) => state.queue);
  return (
    <KeepNote
      title="This one only lacks a symbol"
      message="It’s long, used only here and not in any known leak, so keeping it is fine."
      buttonLabel={`Keep ${formatCount(listKeepableCredentials(queue, lacksOnlySymbol).length, 'strong password')}`}
      keepPasswords={useStores().credentialActions.keepCredentialsLackingSymbol}
      onKept={onKept}
    />
  );
}
