import { useState, type ReactElement } from 'react';
import { findAccountMembers } from '../../../domain/accounts/accountGroups';
import type { Credential } from '../../../domain/credential/credential';
import { ListCard, SectionLabel } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { ListRow } from '../../components/ListRow';
import { getAddressLabel, getUsernameLabel } from '../../features/credentialLabels';
import { Monogram } from '../../features/Monogram';
import { formatNumber } from '../../formatCount';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useStores, useVaultState } from '../../hooks/useStores';

const PAGE_SIZE = 10;

/** Lists the other entries with the password of `credential`, each with a switch for "same account". */
export function SharedPasswordCard({ credential }: { credential: Credential }): ReactElement | null {
  const { credentialActions } = useStores();
  const credentials = useVaultState(({ vault }) => vault.credentials);
  const isNarrowLayout = useIsNarrowLayout();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const others = credentials.filter(
    ({ id, password }) => password === credential.password && id !== credential.id,
  );
  if (others.length === 0) return null;
  const members = new Set(findAccountMembers(credentials, credential));

  function toggleMembership(other: Credential): void {
    if (members.has(other)) void credentialActions.separateCredential(other.id);
    else void credentialActions.groupCredentials([[credential, other]]);
  }

  return (
    <>
      <SectionLabel>Same password · switch on any that are this same account</SectionLabel>
      <ListCard>
        {others.slice(0, visibleCount).map((other) => (
          <SwitchRow
            key={other.id}
            leading={!isNarrowLayout && <Monogram credential={other} size={36} />}
            title={getAddressLabel(other)}
            subtitle={`${getUsernameLabel(other)}\n${members.has(other) ? 'Same account' : 'Different account'}`}
            isChecked={members.has(other)}
            onPress={() => toggleMembership(other)}
          />
        ))}
        {others.length > visibleCount && (
          <ListRow
            title={`Show more (${formatNumber(others.length - visibleCount)})`}
            titleColor="accent"
            onPress={() => setVisibleCount(visibleCount * 2)}
          />
        )}
      </ListCard>
    </>
  );
}
