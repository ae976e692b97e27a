import Papa from 'papaparse';
import { isSetAside, type Credential, type SavedLogin } from '../credential/credential';
import { isOutOfDateInBrowser } from '../credential/passwords';
import { groupByKey } from '../groupByKey';
import { OWN_FILE_COLUMN } from '../import/exportFormats';
import {
  buildFileRows,
  countBytes,
  getAddressKey,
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

interface KeyedRow extends PlannedRow {
  /** From `getBrowserLoginKey`. */
  key: string;
  /** As written, with its line ending. */
  line: string;
}

interface CredentialRows {
  credentialId: string;
  rows: KeyedRow[];
  omissions: RowOmission[];
}

function planCredentialRows(
  credential: Credential,
  description: TargetDescription,
  savedAt: number,
): CredentialRows {
  const results = buildFileRows(credential, description);
  const rows = results
    .filter((result) => typeof result !== 'string')
    .map((planned) => ({
      ...planned,
      key: getBrowserLoginKey(planned.row, description),
      line:
        Papa.unparse([[...description.listCells(planned.row, savedAt), 'true']], { quotes: true }) +
        LINE_ENDING,
    }));
  return {
    credentialId: credential.id,
    rows,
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

/** Returns `plan` without the rows that satisfy `isOmitted`, and with `omission` when there is one. */
function omitRows(
  plan: CredentialRows,
  omission: RowOmission,
  isOmitted: (row: KeyedRow) => boolean,
): CredentialRows {
  const rows = plan.rows.filter((row) => !isOmitted(row));
  return rows.length === plan.rows.length
    ? plan
    : { ...plan, rows, omissions: [...plan.omissions, omission] };
}

function omitSecondRealms(plans: CredentialRows[]): CredentialRows[] {
  const rowsByAddress = groupByKey(
    plans.flatMap(({ rows }) => rows),
    ({ row }) => getAddressKey(row),
  );
  return plans.map((plan) =>
    omitRows(plan, 'secondRealm', ({ key, row }) => key !== rowsByAddress.get(getAddressKey(row))?.[0]?.key),
  );
}

/** Returns one of `rows` for each browser login. Two browsers can hold the same one; a note is preferred. */
function removeRepeatedRows(rows: KeyedRow[]): KeyedRow[] {
  return [...groupByKey(rows, ({ key }) => key).values()].flatMap(
    (sameRows) => sameRows.find(({ row }) => row.note !== '') ?? sameRows.slice(0, 1),
  );
}

/** Omits the first credential whose rows do not all fit in one file, and all later ones. */
function omitOverflow(
  plans: CredentialRows[],
  { maxRowCount, maxFileByteCount }: TargetDescription,
  headerByteCount: number,
): CredentialRows[] {
  let rowCount = 0;
  let byteCount = headerByteCount;
  return plans.map((plan) => {
    for (const { line } of removeRepeatedRows(plan.rows)) {
      rowCount += 1;
      byteCount += countBytes(line);
    }
    return omitRows(plan, 'fileFull', () => rowCount > maxRowCount || byteCount > maxFileByteCount);
  });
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
  const header = [...description.columns, OWN_FILE_COLUMN].join(',') + LINE_ENDING;
  const initialPlans = credentials
    .filter(isOutOfDateInBrowser)
    .map((credential) => planCredentialRows(credential, description, savedAt));
  const conflictingKeys = findConflictingKeys(initialPlans, credentials, description);
  const consistentPlans = initialPlans.map((plan) =>
    omitRows(plan, 'conflict', ({ key }) => conflictingKeys.has(key)),
  );
  const plans = omitOverflow(omitSecondRealms(consistentPlans), description, header.length);

  const includedLogins: PasswordFile['includedLogins'] = new Map();
  const omissions: PasswordFile['omissions'] = new Map();
  for (const plan of plans) {
    const reasons = new Set([
      ...plan.omissions,
      ...plan.rows.flatMap(({ noteOmission }) => noteOmission ?? []),
    ]);
    const savedLogins = plan.rows.map(({ savedLogin }) => savedLogin);
    if (savedLogins.length > 0) includedLogins.set(plan.credentialId, savedLogins);
    if (reasons.size > 0) omissions.set(plan.credentialId, [...reasons]);
  }
  const lines = removeRepeatedRows(plans.flatMap(({ rows }) => rows)).map(({ line }) => line);
  return { csvText: header + lines.join(''), includedLogins, omissions };
}
