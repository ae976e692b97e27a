import { buildCredential, NOW } from '../../../test/fixtures/buildCredential';
import { applyBreachResults, applyPatternResults } from './checkResults';

const LATER = '2027-01-11T09:00:00.000Z';

describe('applyBreachResults', () => {
  it('records the count on every credential with the password', () => {
    const credentials = ['A', 'B'].map((name) =>
      buildCredential({ name, password: 'p', breachState: 'pending' }),
    );

    expect(
      applyBreachResults(credentials, [{ password: 'p', kind: 'checked', count: 52 }], LATER),
    ).toMatchObject(
      Array(2).fill({ checks: { breachState: 'checked', breachCount: 52, breachCheckedAt: LATER } }),
    );
  });

  it('keeps the known count and its time after an error', () => {
    const credential = buildCredential({ password: 'p', breachCount: 52 });

    expect(applyBreachResults([credential], [{ password: 'p', kind: 'error' }], LATER)).toMatchObject([
      { checks: { breachState: 'error', breachCount: 52, breachCheckedAt: NOW } },
    ]);
  });

  it('returns the same object for a credential whose password was replaced', () => {
    const credential = buildCredential({ password: 'new', breachState: 'pending' });

    const [result] = applyBreachResults(
      [credential],
      [{ password: 'old', kind: 'checked', count: 52 }],
      LATER,
    );

    expect(result).toBe(credential);
  });
});

describe('applyPatternResults', () => {
  it('records the result', () => {
    const credential = buildCredential({ password: 'p', patternResult: 'pending' });

    const [result] = applyPatternResults([credential], [{ password: 'p', result: 'decoratedWord' }]);

    expect(result.checks.patternResult).toBe('decoratedWord');
  });

  it.each([
    ['another password', { password: 'other', result: 'commonPattern' }],
    ['an unchanged result', { password: 'p', result: 'none' }],
  ])('returns the same object for %s', (_description, patternResult) => {
    const credential = buildCredential({ password: 'p', patternResult: 'none' });

    expect(applyPatternResults([credential], [patternResult])[0]).toBe(credential);
  });
});
