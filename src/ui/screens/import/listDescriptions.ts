import type { ExportFormat } from '../../../domain/credential/credential';
import { groupByKey } from '../../../domain/groupByKey';
import type { RowOutcome } from '../../../domain/import/importExport';
import type { ParsedExport, SkippedRow } from '../../../domain/import/parsedExport';
import type { ImportPreview } from '../../../stores/importStore';
import type { IconName } from '../../components/icons';
import { describeSkipReason, getFormatLabel } from '../../features/importMessages';
import { formatCount, formatNumber, formatTruncatedList } from '../../formatCount';
import type { ImportListKind } from '../../navigation/routes';
import type { Tone } from '../../theme/colors';
import type { PreviewLists } from './previewLists';

interface ListDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Shown below `title` in the preview. */
  subtitle?: string;
  /** Shown above the list. */
  explanation: string;
}

const MAX_LISTED_ROW_NUMBERS = 4;

const BROWSER_FORMATS: ExportFormat[] = ['chrome', 'safari', 'firefox', 'generic'];

/** Returns where the rows come from. The app's own file says nothing about a browser. */
function getSourceLabel({ format, isOwnFile }: ParsedExport): string {
  if (isOwnFile) return 'this file';
  return BROWSER_FORMATS.includes(format) ? 'your browser' : getFormatLabel(format);
}

/** Returns, for example, "No password saved (rows 12, 87, 140)", with one line for each reason. */
export function summarizeSkippedRows(skippedRows: readonly SkippedRow[]): string {
  const rowsByDescription = groupByKey(skippedRows, ({ reason }) => describeSkipReason(reason));
  return Array.from(rowsByDescription, ([description, rows]) => {
    const rowNumbers = formatTruncatedList(rows, MAX_LISTED_ROW_NUMBERS, ({ rowNumber }) =>
      String(rowNumber),
    );
    return `${description} (${rows.length === 1 ? 'row' : 'rows'} ${rowNumbers})`;
  }).join('\n');
}

function summarizeChoices(outcomes: readonly RowOutcome[], { choices }: ImportPreview): string {
  const chosenCount = outcomes.filter(({ row }) => choices.chosenRowNumbers.has(row.rowNumber)).length;
  return chosenCount === 0
    ? 'This app keeps its own unless you choose'
    : `You chose the file’s password for ${formatNumber(chosenCount)}`;
}

function summarizeDuplicates(outcomes: readonly RowOutcome[]): string {
  if (outcomes.every(({ kind }) => kind === 'unchanged')) return 'Already here, no change';
  return outcomes.every(({ kind }) => kind === 'repeated')
    ? 'Repeated in this file, imported once'
    : 'Already here, or repeated in this file';
}

export function describeList(
  kind: ImportListKind,
  lists: PreviewLists,
  preview: ImportPreview,
): ListDescription {
  const count = lists[kind].length;
  const number = formatNumber(count);
  const { isOwnFile, format } = preview.parsedExport;
  const source = getSourceLabel(preview.parsedExport);
  switch (kind) {
    case 'added':
      return {
        icon: 'add',
        tone: 'accent',
        title:
          preview.choices.mode === 'merge'
            ? formatCount(count, 'new login')
            : `${formatCount(count, 'login')} from this file`,
        explanation: 'New logins start in To do, and are checked right after the import.',
      };
    case 'changed':
      return {
        icon: 'password',
        tone: 'accent',
        title: `${number} ${isOwnFile ? 'different' : 'changed'} in ${source}`,
        subtitle: count === 1 ? 'It will be checked again' : 'They will be checked again',
        explanation: 'This app takes the password from the file. The one it replaces stays in the history.',
      };
    case 'conflicting':
      return {
        icon: 'conflict',
        tone: 'warning',
        title: `${formatCount(count, 'differs', 'differ')} from your refresh`,
        subtitle: summarizeChoices(lists.conflicting, preview),
        explanation:
          'You set a new password here, but the file has one that this app has never seen. Choose the one that works on the site. The other stays in the history.',
      };
    case 'outOfDate':
      return {
        icon: 'history',
        tone: 'warning',
        title: `${number} out of date in ${source}`,
        subtitle: summarizeChoices(lists.outOfDate, preview),
        explanation:
          'The file has a password from this login’s history. Choose it only if it’s the one that works on the site. The other stays in the history.',
      };
    case 'duplicate':
      return {
        icon: 'copy',
        tone: 'neutral',
        title: formatCount(count, 'duplicate'),
        subtitle: summarizeDuplicates(lists.duplicate),
        explanation:
          'A duplicate has the same site, username and password as another login, so it isn’t added twice.',
      };
    case 'combined':
      return {
        icon: 'combine',
        tone: 'neutral',
        title: `${formatCount(count, 'address', 'addresses')} combined`,
        subtitle: 'The same account as another row',
        explanation:
          'Addresses with the same sign-in, username and password are one account, so you change its password once. You can separate them later in its Details.',
      };
    case 'skipped':
      return {
        icon: 'skippedRow',
        tone: 'neutral',
        title: `${number} skipped`,
        subtitle: summarizeSkippedRows(lists.skipped),
        explanation:
          'Skipped rows aren’t imported. Row numbers count from the top of the file, as in a spreadsheet.',
      };
    case 'missing':
      return {
        icon: 'siteGone',
        tone: 'neutral',
        title: `${number} not in this file`,
        subtitle: `From an earlier ${getFormatLabel(format)} export`,
        explanation: `You may have deleted ${count === 1 ? 'it' : 'these'} in ${source}, or this file may be from another profile. Either way, nothing is removed from this app.`,
      };
    case 'removed':
      return {
        icon: 'delete',
        tone: 'danger',
        title: `${number} removed`,
        subtitle: 'Those in the file come back as To do',
        explanation:
          'A removed login loses its progress, edits and password history. If it’s in the file, it comes back as To do.',
      };
    case 'retained':
      return {
        icon: 'keep',
        tone: 'accent',
        title: `${formatCount(count, 'stays', 'stay')} in this app`,
        subtitle: count === 1 ? 'It has a password made here' : 'They have passwords made here',
        explanation:
          'A login whose password was made or entered in this app keeps its progress and its history.',
      };
    case 'noteLogins':
      return {
        icon: 'file',
        tone: 'warning',
        title: `${formatCount(count, 'login')} found inside a note`,
        subtitle: 'A stray quotation mark can cause this',
        explanation:
          'These lines of a note look like rows of the file. If you import them, they become logins and leave the note. Otherwise they stay in the note, and their passwords aren’t checked.',
      };
    case 'altered':
      return {
        icon: 'alert',
        tone: 'warning',
        title: `LastPass may have altered ${formatCount(count, 'password')}`,
        subtitle: 'It sometimes writes & as &amp;',
        explanation:
          'LastPass sometimes exports a symbol as a code, such as &amp; for &. These passwords are imported as they are in the file. If a site refuses one, look it up in LastPass.',
      };
  }
}

/** Returns what happens to the row of `outcome`, where its list has more than one possibility. */
export function describeOutcome({ kind, row, credential }: RowOutcome): string | null {
  if (kind === 'completed') return 'Has your new password, so it’s done';
  if (kind === 'unchanged') return 'Already here, no change';
  if (kind === 'repeated') return 'Repeats another row of this file';
  if (kind !== 'changed') return null;
  return credential.password === row.password
    ? 'Takes the password from this file'
    : 'Becomes a login of its own';
}
