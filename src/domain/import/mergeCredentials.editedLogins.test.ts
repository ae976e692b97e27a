import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { buildParsedExport } from '../../../test/fixtures/exportRows';
import type { Credential } from '../credential/credential';
import { type CredentialEdits, editCredential } from '../credential/credentialChanges';
import { EMPTY_VAULT } from '../vault/vault';
import { mergeCredentials } from './mergeCredentials';
import type { ExportRow } from './parsedExport';

function applyEdits(credential: Credential, edits: Partial<CredentialEdits>): Credential {
  const vault = { ...EMPTY_VAULT, credentials: [credential] };
  return editCredential(vault, credential.id, { ...credential, ...edits }, NOW).credentials[0];
}

function listOutcomeKinds(credential: Credential, rows: Partial<ExportRow>[]): string[] {
  const { outcomes } = mergeCredentials([credential], buildParsedExport(...rows), buildChangeContext());
  return outcomes.map(({ kind }) => kind);
}

describe('the row that an edited credential was imported from', () => {
  it.each([
    ['the username was changed', {}, { username: 'alex' }],
    ['a username was added', { username: '' }, { username: 'alex' }],
    ['the URL was changed', {}, { url: 'https://southbank.example' }],
    ['a URL was added', { url: '', host: '' }, { url: 'https://southbank.example' }],
  ])('changes nothing when %s', (_description, importedFields, edits) => {
    const fields = { ...importedFields, password: 'current' };
    const credential = applyEdits(buildCredential(fields), edits);

    const { credentials } = mergeCredentials([credential], buildParsedExport(fields), buildChangeContext());

    expect(credentials).toEqual([credential]);
  });

  it('still matches after a second edit', () => {
    const editedOnce = applyEdits(buildCredential({ password: 'current' }), { username: 'alex' });
    const editedTwice = applyEdits(editedOnce, { username: 'robin' });

    expect(listOutcomeKinds(editedTwice, [{ password: 'current' }])).toEqual(['unchanged']);
  });
});

describe('a refreshed credential with an edited username', () => {
  const credential = applyEdits(
    buildCredential({ password: 'new', history: [{ password: 'old', kind: 'previous', at: NOW }] }),
    { username: 'alex' },
  );

  it.each([
    ['the imported login', [{ password: 'old' }], ['stale']],
    ['the edited login', [{ username: 'alex', password: 'new' }], ['unchanged']],
    ['both logins', [{ password: 'old' }, { username: 'alex', password: 'new' }], ['stale', 'unchanged']],
    ['the imported login with an unknown password', [{ password: 'a' }], ['updated']],
    [
      'both logins with unknown passwords',
      [{ password: 'a' }, { username: 'alex', password: 'b' }],
      ['added', 'added'],
    ],
    ['a third username', [{ username: 'robin', password: 'new' }], ['added']],
  ])('is merged with an export of %s', (_description, rows, expectedKinds) => {
    expect(listOutcomeKinds(credential, rows)).toEqual(expectedKinds);
  });
});
