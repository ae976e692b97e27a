import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportPreview } from '../../../stores/importStore';
import { Badge } from '../../components/Badge';
import { Card, ListCard } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getFormatLabel } from '../../features/importMessages';
import { formatCount, formatNumber } from '../../formatCount';
import type { ImportRowGroup } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { getGroupTitle, groupImportRows, summarizeSkippedRows } from './importRowGroups';

/** Accounts for every row of the file: the headline and the groups add up to the rows found. */
export function ImportSummary({
  preview,
  isMerging,
}: {
  preview: ImportPreview;
  isMerging: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { fileName, parsedExport } = preview;
  const rowGroups = useMemo(() => groupImportRows(preview), [preview]);
  const importCount = parsedExport.rows.length - (isMerging ? preview.matches.length : 0);

  function renderGroup(
    group: ImportRowGroup,
    rowProps: Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'>,
  ): ReactElement | null {
    const rowCount = rowGroups[group].length;
    if (rowCount === 0) return null;
    return (
      <ListRow
        {...rowProps}
        title={getGroupTitle(group, rowCount)}
        hasChevron
        onPress={() => navigation.navigate('ImportRows', { group })}
      />
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <Badge tone="accent" icon="check" label={`${getFormatLabel(parsedExport.format)} export`} />
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {formatNumber(importCount)}
        </Text>
        <Text variant="headline" isCentered>
          {isMerging && preview.matches.length > 0 ? 'new ' : ''}
          {importCount === 1 ? 'login' : 'logins'} to import
        </Text>
        <Text variant="footnote" color="textMuted" isCentered numberOfLines={3}>
          {formatCount(parsedExport.rowCount, 'row')} found in {fileName}
        </Text>
      </Card>
      <ListCard>
        {renderGroup('skipped', {
          icon: 'skippedRow',
          tone: 'neutral',
          subtitle: summarizeSkippedRows(rowGroups.skipped),
        })}
        {renderGroup('duplicate', {
          icon: 'copy',
          tone: 'neutral',
          subtitle: 'Same site and username as another login',
        })}
        {renderGroup('stale', {
          icon: 'history',
          tone: 'warning',
          subtitle: 'This app has newer passwords for these',
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
});
