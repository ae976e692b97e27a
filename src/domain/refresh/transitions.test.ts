import {
  buildCredential,
  buildHistoryEntry,
  buildRefreshedCredential,
  KEPT_STATUS,
  NOW,
} from '../../../test/fixtures/buildCredential';
import {
  hasUnsavedPassword,
  isOnlyOnPhone,
  isOutOfDateInBrowser,
  isRefreshUnfinished,
} from '../credential/passwords';
import {
  closeCredential,
  completeRefresh,
  regeneratePendingPassword,
  restorePassword,
  setPendingPassword,
  skipCredential,
} from './transitions';

const buildShown = (value) => ({ kind: 'generated', value, isCopied: false, optionsKey: '' });
const buildCopied = (value) => ({ ...buildShown(value), isCopied: true });
const buildEntered = (value) => ({ kind: 'entered', value, isCopied: false });
const listHistory = ({ history }) => history.map(({ password, kind }) => [password, kind]);

describe('setPendingPassword', () => {
  it.each([
    [buildShown('first'), 'shown'],
    [buildCopied('first'), 'candidate'],
    [buildEntered('first'), 'candidate'],
  ])('moves the displaced %j to the history as %s', (pendingPassword, kind) => {
    const credential = setPendingPassword(buildCredential({ pendingPassword }), buildShown('second'), NOW);

    expect(listHistory(credential)).toEqual([['first', kind]]);
  });

  it('turns a shown history entry into a candidate once that value was copied', () => {
    const credential = buildCredential({
      pendingPassword: buildCopied('first'),
      history: [buildHistoryEntry('first', 'shown')],
    });

    expect(listHistory(setPendingPassword(credential, buildShown('second'), NOW))).toEqual([
      ['first', 'candidate'],
    ]);
  });

  it.each([
    ['a repeated copy', buildCopied('new')],
    ['an uncopied form of the copied value', buildShown('new')],
    ['the current password', buildCopied('current')],
  ])('changes nothing for %s', (_description, pendingPassword) => {
    const credential = buildCredential({ password: 'current', pendingPassword: buildCopied('new') });

    expect(setPendingPassword(credential, pendingPassword, NOW)).toBe(credential);
  });
});

describe('regeneratePendingPassword', () => {
  it.each([
    [buildShown('first'), []],
    [buildCopied('first'), [['first', 'candidate']]],
    [buildEntered('first'), [['first', 'candidate']]],
  ])('leaves of %j the history %j', (pendingPassword, expected) => {
    const credential = regeneratePendingPassword(
      buildCredential({ pendingPassword }),
      buildShown('second'),
      NOW,
    );

    expect(listHistory(credential)).toEqual(expected);
  });
});

describe('completeRefresh', () => {
  const credential = buildCredential({
    password: 'old',
    breachCount: 52,
    pendingPassword: buildCopied('second'),
    history: [buildHistoryEntry('first', 'candidate')],
  });

  it('makes the password current and unchecked, with no accepted risk', () => {
    expect(completeRefresh(credential, 'second', NOW)).toMatchObject({
      password: 'second',
      pendingPassword: null,
      status: { kind: 'done', outcome: 'refreshed', acceptedRisks: [] },
      checks: { breachState: 'pending', breachCount: 0 },
    });
  });

  it('leaves the password only on this phone', () => {
    expect(isOnlyOnPhone(completeRefresh(credential, 'second', NOW))).toBe(true);
  });

  it('retains the pending password as discarded when an earlier candidate is chosen', () => {
    expect(listHistory(completeRefresh(credential, 'first', NOW))).toEqual([
      ['second', 'discarded'],
      ['old', 'previous'],
    ]);
  });

  it('changes nothing when it is repeated', () => {
    const refreshed = completeRefresh(credential, 'second', NOW);

    expect(completeRefresh(refreshed, 'second', NOW)).toBe(refreshed);
  });
});

describe('restorePassword of the imported password', () => {
  const refreshed = completeRefresh(buildCredential({ password: 'old', breachCount: 52 }), 'new', NOW);
  const restored = restorePassword(setPendingPassword(refreshed, buildCopied('refused'), NOW), 'old', NOW);

  it('brings back its known breach count', () => {
    expect(restored.checks).toMatchObject({ breachState: 'pending', breachCount: 52 });
  });

  it('leaves nothing to save for the browser', () => {
    expect([isOutOfDateInBrowser(restored), hasUnsavedPassword(restored)]).toEqual([false, false]);
  });

  it('ends the refresh in progress', () => {
    expect(restored).toMatchObject({ status: { kind: 'todo' }, pendingPassword: null });
  });

  it('retains the displaced passwords', () => {
    expect(listHistory(restored)).toEqual([
      ['refused', 'discarded'],
      ['new', 'previous'],
    ]);
  });

  it('changes nothing when it is repeated', () => {
    expect(restorePassword(restored, 'old', NOW)).toBe(restored);
  });

  it('is reversed by a restore of the refreshed password, which is again only on this phone', () => {
    expect(isOnlyOnPhone(restorePassword(restored, 'new', NOW))).toBe(true);
  });
});

it('moves a copied password to the history when the credential is set aside', () => {
  const credential = closeCredential(
    buildCredential({ pendingPassword: buildCopied('new') }),
    'siteGone',
    [],
    NOW,
  );

  expect(credential).toMatchObject({
    pendingPassword: null,
    history: [{ password: 'new', kind: 'candidate' }],
  });
});

it.each([
  ['a shown password', buildCredential({ pendingPassword: buildShown('new') }), false],
  ['a copied password', buildCredential({ pendingPassword: buildCopied('new') }), true],
  [
    'a copied password after Keep',
    buildCredential({ status: KEPT_STATUS, pendingPassword: buildCopied('new') }),
    true,
  ],
  [
    'a refused password',
    setPendingPassword(buildCredential({ pendingPassword: buildCopied('a') }), buildShown('b'), NOW),
    true,
  ],
  ['an awaited reset email', skipCredential(buildCredential(), 'awaitingEmail'), true],
  ['a completed refresh', buildRefreshedCredential('old'), false],
])('isRefreshUnfinished for %s', (_description, credential, expected) => {
  expect(isRefreshUnfinished(credential)).toBe(expected);
});
