import * as fc from 'fast-check';
import { NOW } from '../../../test/fixtures/buildCredential';
import { importRows } from '../../../test/fixtures/importRows';
import { isOnlyOnPhone, listPasswords } from '../credential/passwords';
import { completeRefresh, setPendingPassword } from '../refresh/transitions';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const fileArbitrary = fc.record({
  format: fc.constantFrom('chrome', 'safari'),
  rows: fc.array(
    fc.record({
      url: fc.constantFrom(
        'https://shop.example/',
        'https://www.shop.example/',
        'https://accounts.google.com/',
        'https://myaccount.google.com/',
        '',
      ),
      username: fc.constantFrom('sam', 'Sam'),
      password: fc.constantFrom('a', 'b', 'c', 'local-0', 'local-1'),
    }),
    { maxLength: 6 },
  ),
});

const TRANSITIONS = [
  (credential) => credential,
  (credential, value) => completeRefresh(credential, value, NOW),
  (credential, value) => setPendingPassword(credential, { kind: 'entered', value, isCopied: true }, NOW),
];

const credentialsArbitrary = fc
  .tuple(fileArbitrary, fc.infiniteStream(fc.constantFrom(...TRANSITIONS)))
  .map(([{ rows, format }, transitions]) =>
    importRows([], rows, { format }).credentials.map((credential, index) =>
      transitions.next().value(credential, `local-${index}`),
    ),
  );

function assertOnMerges(assertMerge) {
  fc.assert(
    fc.property(credentialsArbitrary, fileArbitrary, (stored, { rows, format }) => {
      const mergeFileRows = (credentials) => importRows(credentials, rows, { format });
      assertMerge({ stored, rows, merged: mergeFileRows(stored), mergeFileRows });
    }),
    PROPERTY_OPTIONS,
  );
}

it('has one outcome for each row', () => {
  assertOnMerges(({ rows, merged }) => {
    expect(merged.outcomes.map(({ row }) => row.rowNumber)).toEqual(rows.map((_row, index) => index + 2));
  });
});

it('retains every stored password and every password of the file', () => {
  assertOnMerges(({ stored, rows, merged }) => {
    const expectedPasswords = [...stored.flatMap(listPasswords), ...rows.map(({ password }) => password)];

    expect(merged.credentials.flatMap(listPasswords)).toEqual(expect.arrayContaining(expectedPasswords));
  });
});

it('retains every current password that is only on this phone', () => {
  assertOnMerges(({ stored, merged }) => {
    const expected = stored
      .filter(isOnlyOnPhone)
      .map(({ id, password }) => expect.objectContaining({ id, password }));

    expect(merged.credentials).toEqual(expect.arrayContaining(expected));
  });
});

it('leaves no credential without a saved login', () => {
  assertOnMerges(({ merged }) => {
    expect(merged.credentials.filter(({ savedLogins }) => savedLogins.length === 0)).toEqual([]);
  });
});

it('changes nothing when the file is merged again', () => {
  assertOnMerges(({ merged, mergeFileRows }) => {
    expect(mergeFileRows(merged.credentials).credentials).toEqual(merged.credentials);
  });
});
