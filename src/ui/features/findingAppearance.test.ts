import { BANK, HEALTHY_LOGIN } from '../../../test/app/sampleLogins';
import type { Credential } from '../../domain/credential/credential';
import { buildQueue } from '../../domain/queue/buildQueue';
import { listBadges } from './findingAppearance';

describe('listBadges', () => {
  it.each<[Partial<Credential>, string[]]>([
    [{}, ['Healthy']],
    [{ breachState: 'pending' }, ['Not checked yet']],
    [{ breachState: 'error', breachCount: 52 }, ['Breached ×52', 'Not checked yet']],
    [{ breachCount: 999_999 }, ['Breached ×999,999']],
    [{ breachCount: 1_000_000 }, ['Breached ×1M']],
    [{ patternResult: 'commonPattern' }, ['Guessable']],
    [{ password: '1234', patternResult: 'commonPattern' }, ['Weak', 'Short', 'No special']],
  ])('labels a login with %j as %j', (overrides, expectedLabels) => {
    const badges = buildQueue([{ ...HEALTHY_LOGIN, ...overrides }], []).flatMap(listBadges);

    expect(badges.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('uses the danger tone only for a breach', () => {
    const badges = buildQueue([BANK], []).flatMap(listBadges);

    expect(badges.filter(({ tone }) => tone === 'danger')).toMatchObject([{ label: 'Breached ×52' }]);
  });
});
