import { BANK } from '../../../../test/app/sampleLogins';
import type { FindingKind } from '../../../domain/audit/findings';
import { buildQueue } from '../../../domain/queue/buildQueue';
import { describeFinding } from './findingDescriptions';

describe('describeFinding', () => {
  it.each<[FindingKind, string, string]>([
    ['weak', 'zq4kd', 'About 25 bits of strength.'],
    ['weak', '90817263544536271809', 'It’s all digits'],
    ['guessable', 'Northbank#4kd7!qz', 'It contains the site’s name.'],
    ['short', 'zq4kd', 'Fewer than 12 characters.'],
  ])('explains why %s applies to %s', (kind, password, expectedText) => {
    const [item] = buildQueue([{ ...BANK, password }], []);

    expect(describeFinding(kind, item!.findings)).toContain(expectedText);
  });

  it.each([
    [1, '1 other login has'],
    [1_200, '1,200 other logins have'],
  ])('states a reusedCount of %i', (reusedCount, expectedText) => {
    const [item] = buildQueue([BANK], []);

    expect(describeFinding('reused', { ...item!.findings, reusedCount })).toContain(expectedText);
  });
});
