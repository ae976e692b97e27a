import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { RowOutcome } from '../../../domain/import/importExport';
import type { ImportPreview } from '../../../stores/importStore';
import { Callout } from '../../components/Callout';
import { CardList } from '../../features/CardList';
import { StackHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { useStores } from '../../hooks/useStores';
import type { ImportListKind, StackScreenProps } from '../../navigation/routes';
import { describeList } from './listDescriptions';
import { buildPreviewLists, chooseRowPassword } from './previewLists';
import {
  CredentialListRow,
  ExportListRow,
  OutcomeListRow,
  PasswordChoiceRow,
  SkippedListRow,
} from './previewRows';

function PreviewList({ kind, preview }: { kind: ImportListKind; preview: ImportPreview }): ReactElement {
  const { changeChoices } = useStores().importStore.getState();
  const { choices, parsedExport, simulation } = preview;
  const lists = useMemo(() => buildPreviewLists(parsedExport, simulation), [parsedExport, simulation]);
  const { title, explanation } = describeList(kind, lists, preview);

  function choosePassword(outcome: RowOutcome, isFileChosen: boolean): void {
    changeChoices({
      chosenRowNumbers: chooseRowPassword(
        choices.chosenRowNumbers,
        simulation.outcomes,
        outcome,
        isFileChosen,
      ),
    });
  }

  function renderList<Item>(items: Item[], renderRow: (item: Item) => ReactElement): ReactElement {
    return (
      <Screen header={<StackHeader title={title} />}>
        <CardList
          items={items}
          // The list never changes while it is open.
          getKey={(_item, index) => String(index)}
          header={<Callout tone="neutral" icon="info" message={explanation} />}
          renderRow={renderRow}
        />
      </Screen>
    );
  }

  switch (kind) {
    case 'added':
    case 'changed':
    case 'duplicate':
    case 'combined':
      return renderList(lists[kind], (outcome) => <OutcomeListRow outcome={outcome} />);
    case 'conflicting':
    case 'outOfDate':
      return renderList(lists[kind], (outcome) => (
        <PasswordChoiceRow
          outcome={outcome}
          isFileChosen={choices.chosenRowNumbers.has(outcome.row.rowNumber)}
          onChoose={(isFileChosen) => choosePassword(outcome, isFileChosen)}
        />
      ));
    case 'skipped':
      return renderList(lists[kind], (row) => <SkippedListRow row={row} />);
    case 'missing':
    case 'removed':
    case 'retained':
      return renderList(lists[kind], (credential) => <CredentialListRow credential={credential} />);
    case 'noteLogins':
    case 'altered':
      return renderList(lists[kind], (row) => <ExportListRow row={row} />);
  }
}

export function ImportRowsScreen({ route }: StackScreenProps<'ImportRows'>): ReactElement {
  const step = useStore(useStores().importStore, (state) => state.step);
  return step.kind === 'preview' ? (
    <PreviewList kind={route.params.kind} preview={step} />
  ) : (
    <Screen header={<StackHeader title="Import" />} />
  );
}
