import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isOnlyOnPhone } from '../../domain/credential/passwords';
import { listWithoutTwoStep } from '../../domain/progress/progress';
import { ListCard, SectionLabel } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { formatCount, formatNumber } from '../formatCount';
import { useNotInBrowserCount, useVaultState } from '../hooks/useStores';

function SavePasswordsTask({ notInBrowserCount }: { notInBrowserCount: number }): ReactElement {
  const navigation = useNavigation();
  const onlyOnPhoneCount = useVaultState(({ vault }) => vault.credentials).filter(isOnlyOnPhone).length;
  return (
    <ListRow
      icon="saveFile"
      tone="warning"
      title={
        onlyOnPhoneCount > 0
          ? `${formatNumber(onlyOnPhoneCount)} may be only on this phone`
          : `${formatNumber(notInBrowserCount)} out of date in your browser`
      }
      subtitle={`Bring ${notInBrowserCount === 1 ? 'it' : 'them'} to your browser`}
      hasChevron
      onPress={() => navigation.navigate('SavePasswords')}
    />
  );
}

/** Lists what is left to do besides changing passwords. Renders nothing when no task applies. */
export function FollowUpTasks({ title }: { title: string }): ReactElement | null {
  const navigation = useNavigation();
  const plan = useVaultState((state) => state.plan);
  const { plaintextFiles, twoStepCredentialIds } = useVaultState(({ vault }) => vault);
  const notInBrowserCount = useNotInBrowserCount();
  const twoStepAccounts = listWithoutTwoStep(plan, twoStepCredentialIds);
  if (notInBrowserCount + twoStepAccounts.length + plaintextFiles.length === 0) return null;

  const hasOneFile = plaintextFiles.length === 1;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {notInBrowserCount > 0 && <SavePasswordsTask notInBrowserCount={notInBrowserCount} />}
        {twoStepAccounts.length > 0 && (
          <ListRow
            icon="app"
            title="Turn on two-step sign-in"
            subtitle={
              twoStepAccounts[0]?.category === 'email'
                ? 'Start with your email'
                : `${formatCount(twoStepAccounts.length, 'key account')} to go`
            }
            hasChevron
            onPress={() => navigation.navigate('TwoStep')}
          />
        )}
        {plaintextFiles.length > 0 && (
          <ListRow
            icon="delete"
            tone="neutral"
            title={hasOneFile ? 'Delete the exported file' : 'Delete the exported files'}
            subtitle={`${hasOneFile ? 'It holds' : 'They hold'} your passwords, unencrypted`}
            hasChevron
            onPress={() => navigation.navigate('DeleteExport')}
          />
        )}
      </ListCard>
    </>
  );
}
