import { buildCredential, type CredentialOverrides } from '../../../../test/fixtures/buildCredential';
import type { FindingKind, Findings } from '../../../domain/audit/findings';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { describeEntropy, describeFinding } from './findingDescriptions';

const getFindings = (overrides: CredentialOverrides): Findings =>
  buildQueue([buildCredential(overrides)])[0]!.findings;

describe('describeFinding', () => {
  it.each<[FindingKind, string, string]>([
    ['weak', 'zq4kd', 'too short or too simple'],
    ['weak', '90817263544536271809', 'It’s all digits'],
    ['guessable', 'Northbank#4kd7!qz', 'It contains the site’s name.'],
    ['short', 'zq4kd', 'Fewer than 12 characters.'],
  ])('explains why %s applies to %s', (kind, password, expectedText) => {
    expect(describeFinding(kind, getFindings({ password }))).toContain(expectedText);
  });

  it.each([
    [1, '1 other login has'],
    [1_200, '1,200 other logins have'],
  ])('states a reusedCount of %i', (reusedCount, expectedText) => {
    expect(describeFinding('reused', { ...getFindings({}), reusedCount })).toContain(expectedText);
  });
});

describe('describeEntropy', () => {
  it.each<[CredentialOverrides, string]>([
    [{ password: 'zq4kd' }, 'About 25 bits of strength'],
    [{ password: 'zq4kd', breachCount: 1 }, 'At most 25 bits of strength'],
    [{ password: '90817263544536271809' }, 'At most 66 bits of strength'],
    [{ password: 'Password123!', patternResult: 'decoratedWord' }, 'At most 78 bits of strength'],
  ])('titles %j as "%s"', (overrides, expectedTitle) => {
    expect(describeEntropy(getFindings(overrides)).title).toBe(expectedTitle);
  });
});
