import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportChoices } from '../../../domain/import/importExport';
import type { ImportPreview } from '../../../stores/importStore';
import { Badge } from '../../components/Badge';
import { Callout } from '../../components/Callout';
import { Card, ListCard, SectionLabel } from '../../components/Card';
import type { Option } from '../../components/Chips';
import { SwitchRow } from '../../components/ChoiceRows';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { getFormatLabel } from '../../features/importMessages';
import { formatCount, formatNumber } from '../../formatCount';
import { useStores } from '../../hooks/useStores';
import type { ImportListKind } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { describeList } from './listDescriptions';
import { ROW_LIST_KINDS, type PreviewLists } from './previewLists';

interface Props {
  preview: ImportPreview;
  lists: PreviewLists;
}

const MODE_OPTIONS: Option<ImportChoices['mode']>[] = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace all' },
];

function FileCard({ preview: { fileName, simulation }, lists }: Props): ReactElement {
  const { format, isOwnFile, rowCount } = simulation.importedExport;
  const addedCount = lists.added.length;
  return (
    <Card style={styles.fileCard}>
      <Badge
        tone="accent"
        icon="check"
        label={isOwnFile ? 'Saved by this app' : `${getFormatLabel(format)} export`}
      />
      {simulation.storedCredentials.length > 0 ? (
        <Text role="heading" variant="title" isCentered style={styles.fileTitle}>
          What this file changes
        </Text>
      ) : (
        <>
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {formatNumber(addedCount)}
          </Text>
          <Text variant="headline" isCentered>
            {addedCount === 1 ? 'login' : 'logins'} to import
          </Text>
        </>
      )}
      <Text variant="footnote" color="textMuted" isCentered numberOfLines={3}>
        {formatCount(rowCount, 'row')} found in {fileName}
      </Text>
    </Card>
  );
}

/** The counts of the first list add up to the rows found. The later cards hold the user's choices. */
export function ImportSummary({ preview, lists }: Props): ReactElement {
  const navigation = useNavigation();
  const { changeChoices } = useStores().importStore.getState();
  const { choices, parsedExport, simulation } = preview;
  const storedCount = simulation.storedCredentials.length;

  function renderCount(kind: ImportListKind): ReactElement | null {
    if (lists[kind].length === 0) return null;
    const { icon, tone, title, subtitle } = describeList(kind, lists, preview);
    return (
      <ListRow
        key={kind}
        icon={icon}
        tone={tone}
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => navigation.navigate('ImportRows', { kind })}
      />
    );
  }

  return (
    <>
      <FileCard preview={preview} lists={lists} />
      <ListCard testID="row-counts">{ROW_LIST_KINDS.map(renderCount)}</ListCard>
      <ListCard>
        {renderCount('altered')}
        {renderCount('noteLogins')}
        {lists.noteLogins.length > 0 && (
          <SwitchRow
            icon="add"
            title={lists.noteLogins.length === 1 ? 'Import it too' : 'Import them too'}
            isChecked={choices.importsNoteLogins}
            onPress={() => changeChoices({ importsNoteLogins: !choices.importsNoteLogins })}
          />
        )}
      </ListCard>
      {lists.missing.length > 0 && (
        <ListCard>
          {renderCount('missing')}
          <SwitchRow
            icon="setAside"
            title={lists.missing.length === 1 ? 'Set it aside' : 'Set them aside'}
            subtitle="Counts as done, as an account that’s gone. Nothing is deleted."
            isChecked={choices.setsMissingAside}
            onPress={() => changeChoices({ setsMissingAside: !choices.setsMissingAside })}
          />
        </ListCard>
      )}
      {storedCount > 0 && (
        <SegmentedControl
          label="What about the logins already here?"
          options={MODE_OPTIONS}
          selectedValue={choices.mode}
          onSelect={(mode) => changeChoices({ mode })}
        />
      )}
      {choices.mode === 'replace' && (
        <>
          <SectionLabel>{`The ${formatCount(storedCount, 'login')} already here`}</SectionLabel>
          <ListCard>
            {renderCount('removed')}
            {renderCount('retained')}
          </ListCard>
        </>
      )}
      {parsedExport.isOwnFile && (
        <Callout
          tone="neutral"
          icon="info"
          message="This file brings back passwords that this app saved. It doesn’t show what your browser has, so check them in Save updated passwords."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fileCard: { alignItems: 'center', gap: SPACING.xs },
  fileTitle: { marginTop: SPACING.xs },
});
