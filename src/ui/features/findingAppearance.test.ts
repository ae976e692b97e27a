import { BANK } from '../../../test/app/sampleCredentials';
import { buildCredential, type CredentialOverrides } from '../../../test/fixtures/buildCredential';
import { buildQueue } from '../../domain/queue/buildQueue';
import { listBadges } from './findingAppearance';

describe('listBadges', () => {
  it.each<[CredentialOverrides, string[]]>([
    [{}, ['Healthy']],
    [{ breachState: 'pending' }, ['Not checked yet']],
    [{ breachState: 'error', breachCount: 52 }, ['Breached ×52', 'Not checked yet']],
    [{ breachCount: 96_400 }, ['Breached ×96K']],
    [{ breachCount: 1_000_000 }, ['Breached ×1M']],
    [{ patternResult: 'commonPattern' }, ['Guessable']],
    [{ password: '1234', patternResult: 'commonPattern' }, ['Weak', 'Short', 'No special']],
  ])('labels a credential with %j as %j', (overrides, expectedLabels) => {
    const badges = buildQueue([buildCredential(overrides)]).flatMap(listBadges);

    expect(badges.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('uses the danger tone only for a breach', () => {
    const badges = buildQueue([BANK]).flatMap(listBadges);

    expect(badges.filter(({ tone }) => tone === 'danger')).toMatchObject([{ label: 'Breached ×52' }]);
  });
});
