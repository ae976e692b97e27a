import Papa from 'papaparse';
import { isSetAside, type Credential, type SavedLogin } from '../credential/credential';
import { isOutOfDateInBrowser } from '../credential/passwords';
import { groupByKey } from '../groupByKey';
import { OWN_FILE_COLUMN } from '../import/exportFormats';
import {
  buildFileRows,
  countBytes,
  getBrowserLoginKey,
  type NoteOmission,
  type PlannedRow,
  type RowOmission,
} from './buildFileRows';
import { TARGET_DESCRIPTIONS, type ExportTarget, type TargetDescription } from './exportTargets';

const LINE_ENDING = '\r\n';

export type Omission = RowOmission | NoteOmission;

export interface PasswordFile {
  csvText: string;
  /** By credential id: the saved logins that have a row. A credential with none is absent. */
  includedLogins: Map<string, SavedLogin[]>;
  /** By credential id: why a row or a note is not in the file. A credential with no omission is absent. */
  omissions: Map<string, Omission[]>;
}

interface CredentialRows {
  credential: Credential;
  rows: (PlannedRow & { key: string })[];
  omissions: RowOmission[];
}

function planCredentialRows(credential: Credential, description: TargetDescription): CredentialRows {
  const results = buildFileRows(credential, description);
  return {
    credential,
    rows: results
      .filter((result) => typeof result !== 'string')
      .map((planned) => ({ ...planned, key: getBrowserLoginKey(planned.row, description) })),
    omissions: results.filter((result) => typeof result === 'string'),
  };
}

/** Returns the browser logins for which the file, or the target and the file, would have several passwords. */
function findConflictingKeys(
  plans: readonly CredentialRows[],
  credentials: readonly Credential[],
  description: TargetDescription,
): Set<string> {
  const fileLogins = plans.flatMap(({ rows }) =>
    rows.map(({ key, row }) => ({ key, password: row.password })),
  );
  const targetLogins = credentials
    .filter((credential) => !isSetAside(credential))
    .flatMap(({ password, savedLogins }) =>
      savedLogins
        .filter(({ source }) => source === description.updatedSource)
        .map((savedLogin) => ({ key: getBrowserLoginKey(savedLogin, description), password })),
    );
  const conflictingKeys = new Set<string>();
  groupByKey([...fileLogins, ...targetLogins], ({ key }) => key).forEach((logins, key) => {
    if (logins.some(({ password }) => password !== logins[0]?.password)) conflictingKeys.add(key);
  });
  return conflictingKeys;
}

/** Returns one of `rows` for each browser login. Two browsers can hold the same one; a note is preferred. */
function removeRepeatedRows(rows: CredentialRows['rows']): CredentialRows['rows'] {
  return [...groupByKey(rows, ({ key }) => key).values()].flatMap(
    (sameRows) => sameRows.find(({ row }) => row.note !== '') ?? sameRows.slice(0, 1),
  );
}

/**
 * Builds the CSV file for `target` from those of `credentials` that are out of date in a browser, in their
 * order. `savedAt` is in epoch milliseconds.
 */
export function buildPasswordFile(
  credentials: readonly Credential[],
  target: ExportTarget,
  savedAt: number,
): PasswordFile {
  const description = TARGET_DESCRIPTIONS[target];
  const plans = credentials
    .filter(isOutOfDateInBrowser)
    .map((credential) => planCredentialRows(credential, description));
  const conflictingKeys = findConflictingKeys(plans, credentials, description);
  const formatLine = ({ row }: PlannedRow): string =>
    Papa.unparse([[...description.listCells(row, savedAt), 'true']], { quotes: true }) + LINE_ENDING;

  const includedLogins: PasswordFile['includedLogins'] = new Map();
  const omissions: PasswordFile['omissions'] = new Map();
  const lines: string[] = [];
  const header = [...description.columns, OWN_FILE_COLUMN].join(',') + LINE_ENDING;
  const writtenKeys = new Set<string>();
  let byteCount = header.length;

  /** Adds the rows of one credential, all or none. Returns what was omitted. */
  function addRows({ id }: Credential, rows: CredentialRows['rows']): Omission[] {
    const newLines = removeRepeatedRows(rows)
      .filter(({ key }) => !writtenKeys.has(key))
      .map(formatLine);
    const newByteCount = byteCount + countBytes(newLines.join(''));
    const rowCount = lines.length + newLines.length;
    if (rowCount > description.maxRowCount || newByteCount > description.maxFileByteCount)
      return ['fileFull'];
    byteCount = newByteCount;
    lines.push(...newLines);
    for (const { key } of rows) writtenKeys.add(key);
    includedLogins.set(
      id,
      rows.map(({ savedLogin }) => savedLogin),
    );
    return rows.flatMap(({ noteOmission }) => noteOmission ?? []);
  }

  for (const plan of plans) {
    const rows = plan.rows.filter(({ key }) => !conflictingKeys.has(key));
    const reasons = new Set<Omission>([
      ...plan.omissions,
      ...(rows.length < plan.rows.length ? (['conflict'] as const) : []),
      ...(rows.length > 0 ? addRows(plan.credential, rows) : []),
    ]);
    if (reasons.size > 0) omissions.set(plan.credential.id, [...reasons]);
  }
  return { csvText: header + lines.join(''), includedLogins, omissions };
}
