import { launchApp } from '../../../../test/app/renderApp';
import { BANK, buildNamedCredential, HEALTHY_CREDENTIAL, SHOP } from '../../../../test/app/sampleCredentials';
import { getHeading, listQueueNames } from '../../../../test/app/screenQueries';
import { copyAndMarkAsUpdated, openQueueRow, pressButton, selectTab } from '../../../../test/app/userSteps';
import { KEPT_STATUS } from '../../../../test/fixtures/buildCredential';

describe('the list of a finding', () => {
  beforeEach(async () => {
    await launchApp([
      BANK,
      buildNamedCredential('PayPal', { url: 'https://www.paypal.com/', password: 'xv7pw' }),
      buildNamedCredential('Forum', { breachCount: 3 }),
      buildNamedCredential('Lock', {
        breachCount: 3,
        status: { ...KEPT_STATUS, acceptedRisks: ['breached'] },
      }),
    ]);
    await selectTab('Progress');
    await pressButton('2 Breached');
  });

  it('has as many rows as its count, which excludes a kept password', () => {
    expect(getHeading('Breached passwords')).toBeOnTheScreen();
    expect(listQueueNames()).toEqual(['Northbank', 'Forum']);
  });

  it.each([
    ['its main action', () => pressButton('Start with Northbank')],
    ['a row', () => openQueueRow('Northbank')],
  ])('continues a refresh from %s through the list instead of the plan', async (_source, openRefresh) => {
    await openRefresh();

    await copyAndMarkAsUpdated();

    expect(getHeading('Forum')).toBeOnTheScreen();
  });
});

describe('the list of strong passwords', () => {
  it('is empty after its main action keeps them', async () => {
    await launchApp([SHOP, HEALTHY_CREDENTIAL]);
    await pressButton(/^Already strong/);

    await pressButton('Keep 1 strong password');

    expect(getHeading('None left to keep')).toBeOnTheScreen();
  });
});
