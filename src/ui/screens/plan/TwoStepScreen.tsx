import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { findChangeSite } from '../../../domain/refresh/changeSite';
import { SectionLabel } from '../../components/Card';
import { CheckboxRow } from '../../components/ChoiceRows';
import { IconButton } from '../../components/IconButton';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CardList } from '../../features/CardList';
import { getUsernameLabel } from '../../features/credentialLabels';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { formatCount, formatNumber } from '../../formatCount';
import { useStores, useVaultState } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';

const STEPS = [
  'Open an account and find its *Security* settings.',
  'Turn on *two-step sign-in*, and save the backup codes. An app or a passkey is safer than texts.',
  'Check that the *recovery email and phone* are yours.',
  'Tick it off here, even if the site has no such setting.',
];

function AccountRow({ item, isConfirmed }: { item: QueueItem; isConfirmed: boolean }): ReactElement {
  const { credentialActions, refreshActions } = useStores();
  const { credential, displayName, login } = item;
  // A change-password page is usually part of the security settings.
  const site = findChangeSite(credential);
  const username = getUsernameLabel(login);
  return (
    <Row gap="xs">
      <Column isFlexible>
        <CheckboxRow
          title={displayName}
          subtitle={site.kind === 'web' ? `${username}\n${site.host}` : username}
          isChecked={isConfirmed}
          onPress={() => void credentialActions.setTwoStepConfirmed(credential.id, !isConfirmed)}
        />
      </Column>
      {site.kind === 'web' && (
        <IconButton
          icon="open"
          label={`Open ${displayName}, ${username}`}
          background="accentTint"
          onPress={() => void refreshActions.openSite(site.openUrl)}
        />
      )}
    </Row>
  );
}

/** A checklist of the key accounts. The app cannot see a site's settings, so only the user can confirm them. */
export function TwoStepScreen(): ReactElement {
  const items = useVaultState(({ plan }) => plan.keyAccounts).map(({ item }) => item);
  const confirmedIds = new Set(useVaultState(({ vault }) => vault.twoStepCredentialIds));
  const isConfirmed = ({ credential }: QueueItem): boolean => confirmedIds.has(credential.id);
  const confirmedCount = items.filter(isConfirmed).length;

  const header = (
    <>
      <Column gap="xs" style={styles.introduction}>
        <Text role="heading" variant="title">
          Add a second step
        </Text>
        <Text color="textMuted">Then a stolen password alone won’t let anyone in.</Text>
      </Column>
      <NumberedSteps steps={STEPS} />
      <SectionLabel>{`${formatNumber(confirmedCount)} of ${formatCount(items.length, 'key account')} ticked off`}</SectionLabel>
    </>
  );
  return (
    <Screen header={<StackHeader title="Two-step sign-in" />}>
      <CardList
        header={header}
        items={items}
        getKey={getCredentialId}
        renderRow={(item) => <AccountRow item={item} isConfirmed={isConfirmed(item)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { marginHorizontal: SPACING.xs } });
