import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isOutOfDateInBrowser } from '../../../domain/credential/passwords';
import { buildPasswordFile } from '../../../domain/export/buildPasswordFile';
import { countSources, getDefaultTarget, hasChangedPassword } from '../../../domain/export/checklist';
import { isUpdatedByFile } from '../../../domain/export/exportTargets';
import { getCredentialId, type QueueItem } from '../../../domain/queue/buildQueue';
import { compareText } from '../../../domain/text';
import { Button } from '../../components/Button';
import { ListCard, ListCardSegment, SectionLabel } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusMessage } from '../../components/StatusMessage';
import { StackHeader } from '../../features/Headers';
import { Screen, SCROLL_PROPS, ScrollContent } from '../../features/Screen';
import { useStores, useVaultState } from '../../hooks/useStores';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { describeOutOfDateSources, OMISSION_LABELS } from './browserMessages';
import { ChecklistHeader } from './ChecklistHeader';
import { ChecklistRow } from './ChecklistRow';
import { FileActions } from './FileActions';

/** By name, as a password manager lists them. */
function sortByName(items: QueueItem[]): QueueItem[] {
  return items
    .map((item) => ({ item, sortKey: item.displayName.toLowerCase() }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}

function splitChecklist(queue: readonly QueueItem[]): Record<'openItems' | 'confirmedItems', QueueItem[]> {
  return {
    openItems: sortByName(queue.filter(({ credential }) => isOutOfDateInBrowser(credential))),
    confirmedItems: sortByName(
      queue.filter(({ credential }) => !isOutOfDateInBrowser(credential) && hasChangedPassword(credential)),
    ),
  };
}

export function SavePasswordsScreen({ navigation }: StackScreenProps<'SavePasswords'>): ReactElement {
  const { clock } = useStores();
  const queue = useVaultState((state) => state.queue);
  const credentials = useVaultState(({ vault }) => vault.credentials);
  const browserFile = useVaultState(({ vault }) => vault.browserFile);
  const hasSavedFile = useVaultState(({ vault }) =>
    vault.plaintextFiles.some(({ kind }) => kind === 'saved'),
  );
  const [target, setTarget] = useState(() => getDefaultTarget(credentials, browserFile));
  const { openItems, confirmedItems } = useMemo(() => splitChecklist(queue), [queue]);
  const hasSeveralSources = useMemo(() => countSources(credentials) > 1, [credentials]);
  const file = useMemo(
    () => buildPasswordFile(credentials, target, clock.getTime()),
    [credentials, target, clock],
  );
  const items = [...openItems, ...confirmedItems];
  const header = <StackHeader title="Save updated passwords" />;
  const doneButton = <Button label="Done" isLarge onPress={navigation.goBack} />;

  if (items.length === 0) {
    return (
      <Screen header={header} footer={doneButton}>
        <ScrollContent isCentered>
          <StatusMessage
            icon="saveFile"
            title="Nothing to bring back yet"
            message="Passwords that you refresh wait here until your browser has them."
          />
        </ScrollContent>
      </Screen>
    );
  }

  function listRemarks({ credential }: QueueItem): string[] {
    const omissions = (isUpdatedByFile(target) && file.omissions.get(credential.id)) || [];
    const sources = describeOutOfDateSources(credential, hasSeveralSources);
    return [...(sources ? [sources] : []), ...omissions.map((omission) => OMISSION_LABELS[omission])];
  }

  function renderRow({ item, index }: { item: QueueItem; index: number }): ReactElement {
    const isFirstConfirmed = index === openItems.length;
    return (
      <>
        {isFirstConfirmed && (
          <View style={styles.sectionLabel}>
            <SectionLabel>In your browser</SectionLabel>
          </View>
        )}
        <ListCardSegment
          isFirst={index === 0 || isFirstConfirmed}
          isLast={index === openItems.length - 1 || index === items.length - 1}
        >
          <ChecklistRow item={item} isConfirmed={index >= openItems.length} remarks={listRemarks(item)} />
        </ListCardSegment>
      </>
    );
  }

  const isFinished = openItems.length === 0;
  const listHeader = isFinished ? (
    <>
      <StatusMessage
        icon="check"
        title="Your browser is up to date"
        message="Your next import here will double-check each one."
      />
      {hasSavedFile && (
        <ListCard>
          <ListRow
            icon="delete"
            tone="warning"
            title="Delete the file you saved"
            subtitle="It holds passwords, unencrypted"
            hasChevron
            onPress={() => navigation.navigate('DeleteExport')}
          />
        </ListCard>
      )}
    </>
  ) : (
    <ChecklistHeader
      credentials={openItems.map(({ credential }) => credential)}
      target={target}
      onSelectTarget={setTarget}
    />
  );
  return (
    <Screen header={header} footer={isFinished ? doneButton : <FileActions target={target} file={file} />}>
      <FlatList
        {...SCROLL_PROPS}
        data={items}
        keyExtractor={getCredentialId}
        ListHeaderComponent={listHeader}
        renderItem={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionLabel: { paddingVertical: SPACING.md } });
