import { getSiteHost } from '../site/site';
import type { ExportHeader } from './exportHeader';
import { readLocation, readTitle } from './exportRow';

const ABSOLUTE_URL_PATTERN = /^(?:https?|android):\/\//i;
/** LastPass gives every secure note the URL `http://sn`. */
const SECURE_NOTE_HOST = 'sn';

/** Returns the host or the title of a row that has all its cells and is known not to be a line of a note. */
export function getCompleteRowSite(cells: readonly string[], header: ExportHeader): string {
  const publicCells = selectPublicCells(cells, header);
  const host = getSiteHost(readLocation(publicCells, header).url);
  return host === '' || host === SECURE_NOTE_HOST ? readTitle(publicCells, '', header) : host;
}

/**
 * Returns the host of a line that may lack cells or continue a note, or ''. Only an absolute URL in a line
 * that reaches the password column shows that it is a row.
 */
export function getIrregularRowSite(cells: readonly string[], header: ExportHeader): string {
  if (cells.length <= Math.min(...header.fieldIndexes.password)) return '';
  const url = selectPublicCells(cells, header)
    .map((cell) => cell.replaceAll('"', '').trim())
    .find((cell) => ABSOLUTE_URL_PATTERN.test(cell));
  return getSiteHost(url ?? '');
}

/** An unquoted separator shifts text to the right, so any cell from the password or note on can hold either. */
function selectPublicCells(cells: readonly string[], { fieldIndexes }: ExportHeader): string[] {
  return cells.slice(0, Math.min(...fieldIndexes.password, ...fieldIndexes.note));
}
