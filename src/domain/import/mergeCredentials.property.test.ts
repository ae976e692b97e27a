import * as fc from 'fast-check';
import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { buildParsedExport } from '../../../test/fixtures/exportRows';
import type { Credential } from '../credential/credential';
import { getLoginKey } from './loginKey';
import { mergeCredentials } from './mergeCredentials';
import type { ExportRow } from './parsedExport';

const PARAMETERS = { seed: 1, numRuns: 1000 };

// Few distinct values, so that rows and credentials collide often.
const password = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const loginFields = {
  host: fc.constantFrom('a.example', 'b.example', ''),
  username: fc.constantFrom('sam', 'SAM'),
  note: fc.constantFrom('', 'one', 'one\ntwo'),
};
const historyEntry = fc.record({
  password,
  kind: fc.constantFrom('previous', 'candidate', 'discarded'),
  at: fc.constant(NOW),
});
const credential = fc
  .record({
    ...loginFields,
    password,
    history: fc.uniqueArray(historyEntry, { selector: (entry) => entry.password, maxLength: 3 }),
    pendingPassword: fc.option(
      fc.record({ value: password, optionsKey: fc.constant(null), isCopied: fc.boolean() }),
      { freq: 2 },
    ),
    accountGroupId: fc.constantFrom(null, 'group'),
    isSavedInBrowser: fc.boolean(),
    importedLoginKey: fc.option(
      fc.record(loginFields).map((fields) => getLoginKey(buildCredential(fields))),
      { freq: 2 },
    ),
  })
  .map((fields) =>
    buildCredential({
      ...fields,
      history: fields.history.filter((entry) => entry.password !== fields.password),
    }),
  );
const credentials = fc.array(credential, { maxLength: 5 });
const rows = fc.uniqueArray(fc.record({ ...loginFields, password }), {
  selector: (row) => `${row.host} ${row.password}`,
  maxLength: 6,
});

function mergeRows(storedCredentials: Credential[], exportRows: Partial<ExportRow>[]): Credential[] {
  const context = { now: NOW, createId: createIdSequence(storedCredentials.length) };
  return mergeCredentials(storedCredentials, buildParsedExport(...exportRows), context).credentials;
}

function createIdSequence(firstIndex: number): () => string {
  let index = firstIndex;
  return () => `added-${index++}`;
}

function listLoginPasswords(entry: Credential): string[] {
  const keys = [getLoginKey(entry), entry.importedLoginKey ?? getLoginKey(entry)];
  return keys.flatMap((key) => [entry, ...entry.history].map((holder) => key + holder.password));
}

function serializeWithoutIds(entries: Credential[]): string[] {
  return entries.map((entry) => JSON.stringify({ ...entry, id: '' })).sort();
}

describe('mergeCredentials', () => {
  it('changes nothing when the same export is imported again', () => {
    const property = fc.property(credentials, rows, (storedCredentials, exportRows) => {
      const firstResult = mergeRows(storedCredentials, exportRows);

      const secondResult = mergeRows(firstResult, exportRows);

      expect(secondResult.filter((entry, index) => entry !== firstResult[index])).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });

  it('does not depend on the row order', () => {
    const property = fc.property(credentials, rows, (storedCredentials, exportRows) => {
      const reversedResult = mergeRows(storedCredentials, [...exportRows].reverse());

      expect(serializeWithoutIds(reversedResult)).toEqual(
        serializeWithoutIds(mergeRows(storedCredentials, exportRows)),
      );
    });

    fc.assert(property, PARAMETERS);
  });

  it('retains every stored and every exported password under its login', () => {
    const property = fc.property(credentials, rows, (storedCredentials, exportRows) => {
      const expectedPasswords = [...storedCredentials, ...exportRows.map(buildCredential)].flatMap(
        listLoginPasswords,
      );

      const passwords = mergeRows(storedCredentials, exportRows).flatMap(listLoginPasswords);

      expect(passwords).toEqual(expect.arrayContaining(expectedPasswords));
    });

    fc.assert(property, PARAMETERS);
  });
});
