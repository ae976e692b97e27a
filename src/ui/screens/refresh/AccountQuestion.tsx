import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { selectPasswordSource } from '../../../domain/credential/accounts';
import type { Credential } from '../../../domain/credential/credential';
import { getLoginFields, getPrimaryLogin } from '../../../domain/credential/savedLogins';
import { findQueueItem } from '../../../domain/queue/buildQueue';
import { compareText } from '../../../domain/text';
import type { ChangeResult } from '../../../stores/vaultStore';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ListCardSegment } from '../../components/Card';
import { CheckboxRow } from '../../components/ChoiceRows';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { listAddresses } from '../../features/credentialLabels';
import { SCROLL_PROPS } from '../../features/Screen';
import { shortenHost } from '../../features/shortNames';
import { formatNumber } from '../../formatCount';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { RefreshFrame, ScrollingHeading, SkipButton } from './RefreshFrame';
import type { RefreshFlow } from './useRefreshFlow';

interface Props {
  flow: RefreshFlow;
  matches: readonly Credential[];
}

const getId = ({ id }: Credential): string => id;

const formatAddresses = (credential: Credential): string =>
  listAddresses(credential).map(shortenHost).join(', ');

/** By address, after those that already have a new password. */
function compareMatches(left: Credential, right: Credential): number {
  const getSortKey = (match: Credential): string =>
    `${match.passwordOrigin === 'local' ? 0 : 1}${getLoginFields(getPrimaryLogin(match)).host}`;
  return compareText(getSortKey(left), getSortKey(right));
}

function describeMatch(match: Credential, credential: Credential): { title: string; subtitle: string } {
  const [title = '', ...otherAddresses] = listAddresses(match).map(shortenHost);
  const lines = otherAddresses.length > 0 ? [`Also ${otherAddresses.join(', ')}`] : [];
  if (match.password !== credential.password) {
    lines.push(
      match.passwordOrigin === 'local' ? 'Already has a new password' : 'Saved with another password',
    );
  }
  return { title, subtitle: lines.join('\n') };
}

/** Asks which of `matches` are the account of `flow.item`, so that one account gets one new password. */
export function AccountQuestion({ flow, matches }: Props): ReactElement {
  const { credentialActions, vaultStore } = useStores();
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const { credential, displayName } = flow.item;
  const selectedMatches = matches.filter(({ id }) => !deselectedIds.has(id));
  const source = selectPasswordSource(credential, selectedMatches);
  const isAdopting = source.password !== credential.password;
  const memberCount = formatNumber(selectedMatches.length + 1);
  const combineLabel =
    selectedMatches.length > 0 ? `Change these ${memberCount} together` : 'Change them together';
  const sharedFields = matches.every(({ password }) => password === credential.password)
    ? 'username and password are'
    : 'username is';

  function toggleMatch(id: string): void {
    const changedIds = new Set(deselectedIds);
    if (!changedIds.delete(id)) changedIds.add(id);
    setDeselectedIds(changedIds);
  }

  function combineSelectedMatches(): void {
    const saveAnswer = (): Promise<ChangeResult> =>
      credentialActions.confirmAccount(credential.id, selectedMatches.map(getId), [...deselectedIds]);
    if (isAdopting && findQueueItem(vaultStore.getState().queue, source.id)?.status === 'done') {
      void flow.finishRefresh(saveAnswer, `${displayName} has the new password`);
    } else {
      void flow.offerUndo(saveAnswer(), `${memberCount} logins are now one account`);
    }
  }

  function separateAllMatches(): void {
    const change = credentialActions.confirmAccount(credential.id, [], matches.map(getId));
    void flow.offerUndo(change, 'Kept as separate accounts');
  }

  const footer = (
    <>
      <Button
        label={isAdopting ? 'Use that new password' : combineLabel}
        isLarge
        isDisabled={selectedMatches.length === 0}
        onPress={combineSelectedMatches}
      />
      <Row gap="xs" isWrapping>
        <SkipButton flow={flow} />
        <Button label="They’re all separate" variant="text" isFlexible onPress={separateAllMatches} />
      </Row>
    </>
  );
  const listHeader = (
    <Column gap="md">
      <ScrollingHeading flow={flow} />
      <ListCardSegment isFirst isLast={false}>
        <Column gap="sm" style={styles.question}>
          <Text role="heading" variant="title">
            Is this one account?
          </Text>
          <Text color="textMuted">
            This login is for <Text variant="bodyStrong">{formatAddresses(credential)}</Text>. The same{' '}
            {sharedFields} saved for these addresses too. One account gets one new password.
          </Text>
        </Column>
      </ListCardSegment>
    </Column>
  );
  const adoptionNote = (
    <View style={styles.note}>
      <Callout
        tone="accent"
        icon="done"
        message={`You already changed the password for ${formatAddresses(source)}. If this is the same account, that password works here too.`}
      />
    </View>
  );

  return (
    <RefreshFrame flow={flow} footer={footer}>
      <FlatList
        {...SCROLL_PROPS}
        data={[...matches].sort(compareMatches)}
        keyExtractor={getId}
        ListHeaderComponent={listHeader}
        ListFooterComponent={isAdopting ? adoptionNote : undefined}
        renderItem={({ item: match, index }) => (
          <ListCardSegment isFirst={false} isLast={index === matches.length - 1}>
            <View style={styles.row}>
              <CheckboxRow
                {...describeMatch(match, credential)}
                isChecked={!deselectedIds.has(match.id)}
                onPress={() => toggleMatch(match.id)}
              />
            </View>
          </ListCardSegment>
        )}
      />
    </RefreshFrame>
  );
}

const styles = StyleSheet.create({
  question: { padding: SPACING.lg },
  row: { paddingHorizontal: SPACING.lg },
  note: { marginTop: SPACING.md },
});
