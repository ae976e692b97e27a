import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { addCandidate, completeRefresh, hasUnsavedPassword, replacePassword } from './passwordHistory';

describe('replacePassword', () => {
  it('moves the replaced password into the history', () => {
    const credential = replacePassword(buildCredential({ password: 'old' }), 'new', NOW);

    expect(credential.history).toEqual([{ password: 'old', kind: 'previous', at: NOW }]);
  });

  it('resets the check results of the replaced password', () => {
    const credential = replacePassword(buildCredential({ breachCount: 52 }), 'new', NOW);

    expect(credential).toMatchObject({ breachState: 'pending', breachCount: 0, patternResult: 'pending' });
  });
});

describe('addCandidate', () => {
  it('records a password once', () => {
    const credential = addCandidate(addCandidate(buildCredential(), 'new', NOW), 'new', NOW);

    expect(credential.history).toHaveLength(1);
  });
});

describe('completeRefresh', () => {
  it('retains the other candidates as discarded', () => {
    const credential = completeRefresh(addCandidate(buildCredential(), 'rejected', NOW), 'accepted', NOW);

    expect(credential.history).toContainEqual({ password: 'rejected', kind: 'discarded', at: NOW });
  });
});

describe('hasUnsavedPassword', () => {
  it.each([
    ['an imported credential', buildCredential(), false],
    ['a credential with a candidate', addCandidate(buildCredential(), 'new', NOW), true],
    [
      'a credential with a re-entered password of its history',
      buildCredential({
        history: [{ password: 'old', kind: 'discarded', at: NOW }],
        pendingPassword: { value: 'old', optionsKey: null, isCopied: false },
      }),
      true,
    ],
    ['a refreshed credential', completeRefresh(buildCredential(), 'new', NOW), true],
  ])('classifies %s', (_description, credential, expected) => {
    expect(hasUnsavedPassword(credential)).toBe(expected);
  });
});
