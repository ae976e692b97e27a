import { FINDING_KINDS, listFindingKinds, type Findings } from './findings';
import { computeRiskScore } from './riskScore';

const NO_FINDINGS: Findings = {
  breachCount: 0,
  weak: false,
  short: false,
  noSpecial: false,
  guessable: false,
  guessableReason: null,
  reusedCount: 0,
  entropyBits: 100,
};
const UNBREACHED_FINDINGS = { reusedCount: 9, weak: true, guessable: true, short: true, noSpecial: true };

describe('listFindingKinds', () => {
  it.each([
    [{}, []],
    [{ breachCount: 1 }, ['breached']],
    [{ reusedCount: 1 }, ['reused']],
    [{ weak: true }, ['weak']],
    [{ guessable: true }, ['guessable']],
    [{ short: true }, ['short']],
    [{ noSpecial: true }, ['noSpecial']],
    [{ ...UNBREACHED_FINDINGS, breachCount: 1 }, FINDING_KINDS],
  ])('lists the kinds of %j', (overrides, expected) => {
    expect(listFindingKinds({ ...NO_FINDINGS, ...overrides })).toEqual(expected);
  });
});

describe('computeRiskScore', () => {
  it.each([
    [{}, 0],
    [{ breachCount: 52 }, 1052],
    [{ breachCount: 52_000_000 }, 1999],
    [{ reusedCount: 2 }, 200],
    [{ reusedCount: 6 }, 500],
    [{ weak: true }, 80],
    [{ guessable: true }, 80],
    [{ short: true }, 40],
    [{ noSpecial: true }, 20],
    [{ breachCount: 52, reusedCount: 1, weak: true, short: true, noSpecial: true }, 1292],
  ])('scores %j as %i', (overrides, expected) => {
    expect(computeRiskScore({ ...NO_FINDINGS, ...overrides })).toBe(expected);
  });

  it('scores one breach above all other findings together', () => {
    expect(computeRiskScore({ ...NO_FINDINGS, breachCount: 1 })).toBeGreaterThan(
      computeRiskScore({ ...NO_FINDINGS, ...UNBREACHED_FINDINGS }),
    );
  });
});
