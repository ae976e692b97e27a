import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '../../components/Callout';
import { ListRow } from '../../components/ListRow';
import { CardList } from '../../features/CardList';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { useStores } from '../../hooks/useStores';
import type { ImportRowGroup, StackScreenProps } from '../../navigation/routes';
import { getGroupTitle, groupImportRows, type DescribedRow } from './importRowGroups';

const EXPLANATIONS: Record<ImportRowGroup, string> = {
  skipped:
    'These rows are left out. The numbers are the ones a spreadsheet shows, with the headings as a row.',
  duplicate:
    'These have the same site and username as another login, so Merge doesn’t add them again. A replaced password stays in the history.',
  stale:
    'You changed these passwords after your browser saved them. Merge keeps the newer ones. To update your browser, use Save updated passwords in Settings.',
};

function ImportRow({ row: { rowNumber, name, description } }: { row: DescribedRow }): ReactElement {
  const rowLabel = `Row ${rowNumber}`;
  return (
    <ListRow
      title={name ?? rowLabel}
      subtitle={name === undefined ? description : `${rowLabel} · ${description}`}
    />
  );
}

export function ImportRowsScreen({ route }: StackScreenProps<'ImportRows'>): ReactElement {
  const { group } = route.params;
  const step = useStore(useStores().importStore, (state) => state.step);
  const rows = step.kind === 'preview' ? groupImportRows(step)[group] : [];
  return (
    <Screen header={<StackHeader title={getGroupTitle(group, rows.length)} />}>
      <CardList
        items={rows}
        getKey={({ rowNumber }) => String(rowNumber)}
        header={<Callout tone="neutral" icon="info" message={EXPLANATIONS[group]} />}
        renderRow={(row) => <ImportRow row={row} />}
      />
    </Screen>
  );
}
