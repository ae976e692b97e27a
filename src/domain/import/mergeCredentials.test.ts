import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { buildParsedExport } from '../../../test/fixtures/exportRows';
import type { Credential, HistoryEntry } from '../credential/credential';
import { mergeCredentials } from './mergeCredentials';
import type { ExportRow } from './parsedExport';

function mergeRows(credentials: Credential[], ...rows: Partial<ExportRow>[]) {
  const result = mergeCredentials(credentials, buildParsedExport(...rows), buildChangeContext());
  return { ...result, kinds: result.outcomes.map((outcome) => outcome.kind) };
}

function buildHistory(password: string, kind: HistoryEntry['kind']): HistoryEntry[] {
  return [{ password, kind, at: NOW }];
}

function buildGroup(overrides: Partial<Credential> = {}): Credential[] {
  const fields = { password: 'old', accountGroupId: 'group', ...overrides };
  return [buildCredential(fields), buildCredential({ ...fields, host: 'app.example' })];
}

describe('a row with a new login', () => {
  it('becomes an unchecked to-do credential', () => {
    expect(mergeRows([], { password: 'new' }).credentials).toMatchObject([
      {
        password: 'new',
        status: 'todo',
        breachState: 'pending',
        patternResult: 'pending',
        isSavedInBrowser: true,
      },
    ]);
  });

  it('has an outcome that identifies the row and the credential', () => {
    const { credentials, outcomes } = mergeRows([], {});

    expect(outcomes).toEqual([
      { kind: 'added', rowNumber: 2, credentialId: credentials[0].id, name: 'Northbank', username: 'sam.k' },
    ]);
  });

  it.each([{ host: 'other.example' }, { username: 'other' }])('is added when it differs by %j', (row) => {
    expect(mergeRows([buildCredential()], row).kinds).toEqual(['added']);
  });
});

describe('a row with the current password', () => {
  it('retains the credential object, whatever the case of the username', () => {
    const credential = buildCredential({ password: 'current', note: 'memo', status: 'done' });

    const { credentials } = mergeRows([credential], { username: 'SAM.K', password: 'current' });

    expect(credentials[0]).toBe(credential);
  });

  it('marks the credential as saved in the browser', () => {
    const credential = buildCredential({ password: 'current', isSavedInBrowser: false });

    expect(mergeRows([credential], { password: 'current' })).toMatchObject({
      kinds: ['unchanged'],
      credentials: [{ isSavedInBrowser: true }],
    });
  });

  it('appends the new lines of its note', () => {
    const credential = buildCredential({ password: 'current', note: 'first\nsecond' });

    const { credentials } = mergeRows([credential], { password: 'current', note: 'second\r\nthird' });

    expect(credentials[0].note).toBe('first\nsecond\nthird');
  });

  it('does not complete the refresh of another credential with that candidate', () => {
    const credentials = [
      buildCredential({ password: 'shared' }),
      buildCredential({ history: buildHistory('shared', 'candidate') }),
    ];

    expect(mergeRows(credentials, { password: 'shared' }).credentials).toEqual(credentials);
  });
});

describe('a row with the new password of a refresh', () => {
  it.each([
    ['a candidate', { history: buildHistory('new', 'candidate') }],
    ['the pending password', { pendingPassword: { value: 'new', optionsKey: null, isCopied: false } }],
  ])('completes the refresh when it equals %s', (_description, overrides) => {
    expect(mergeRows([buildCredential(overrides)], { password: 'new' })).toMatchObject({
      kinds: ['completed'],
      credentials: [{ password: 'new', status: 'done', pendingPassword: null, isSavedInBrowser: true }],
    });
  });

  it('makes a row with the replaced password stale', () => {
    const credential = buildCredential({ password: 'old', history: buildHistory('new', 'candidate') });

    expect(mergeRows([credential], { password: 'old' }, { password: 'new' }).kinds).toEqual([
      'stale',
      'completed',
    ]);
  });

  it('completes the other group members without marking them as saved in the browser', () => {
    const group = [
      buildCredential({
        password: 'old',
        accountGroupId: 'group',
        history: buildHistory('new', 'candidate'),
      }),
      buildCredential({ password: 'old', accountGroupId: 'group', host: 'app.example' }),
    ];

    const { credentials } = mergeRows(group, { password: 'new' }, { host: 'app.example', password: 'old' });

    expect(credentials[1]).toMatchObject({ password: 'new', status: 'done', isSavedInBrowser: false });
  });
});

describe('a row with an outdated password', () => {
  it.each(['previous', 'discarded'] as const)('is stale when the history has it as %s', (kind) => {
    const credential = buildCredential({ history: buildHistory('old', kind), isSavedInBrowser: false });

    expect(mergeRows([credential], { password: 'old' })).toMatchObject({
      kinds: ['stale'],
      credentials: [credential],
    });
  });
});

describe('a row with an unknown password', () => {
  it('is added when a stale row already matches the credential', () => {
    const credential = buildCredential({ history: buildHistory('old', 'previous') });

    expect(mergeRows([credential], { password: 'old' }, { password: 'other' }).kinds).toEqual([
      'stale',
      'added',
    ]);
  });

  it('updates the only unmatched credential', () => {
    const credentials = [buildCredential({ password: 'matched' }), buildCredential({ password: 'old' })];

    expect(mergeRows(credentials, { password: 'new' }, { password: 'matched' })).toMatchObject({
      kinds: ['updated', 'unchanged'],
      credentials: [{ password: 'matched' }, { password: 'new', history: buildHistory('old', 'previous') }],
    });
  });

  it('retains a replaced password that no browser has as a candidate', () => {
    const credential = buildCredential({ password: 'refreshed', isSavedInBrowser: false });

    const { credentials } = mergeRows([credential], { password: 'other' });

    expect(credentials[0].history).toEqual(buildHistory('refreshed', 'candidate'));
  });

  it('returns the updated credential to the queue, outside its account group', () => {
    const group = buildGroup({ status: 'done', isKept: true });

    expect(mergeRows(group, { password: 'new' }).credentials).toMatchObject([
      { status: 'todo', isKept: false, accountGroupId: null, isSavedInBrowser: true, breachState: 'pending' },
      group[1],
    ]);
  });

  it('retains an account group whose members all receive that password', () => {
    const { credentials } = mergeRows(
      buildGroup(),
      { password: 'new' },
      { host: 'app.example', password: 'new' },
    );

    expect(credentials.map(({ accountGroupId }) => accountGroupId)).toEqual(['group', 'group']);
  });

  it.each([
    ['two credentials are unmatched', [buildCredential(), buildCredential()], [{}], ['added']],
    [
      'two rows are unmatched',
      [buildCredential()],
      [{ password: 'a' }, { password: 'b' }],
      ['added', 'added'],
    ],
    ['there is no host', [buildCredential({ host: '' })], [{ host: '' }], ['added']],
  ])('is added when %s', (_description, credentials, rows, expectedKinds) => {
    expect(mergeRows(credentials, ...rows).kinds).toEqual(expectedKinds);
  });
});
