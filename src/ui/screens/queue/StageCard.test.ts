import { screen } from '@testing-library/react-native';
import { createAdapters, launchApp, renderApp } from '../../../../test/app/renderApp';
import {
  BANK,
  buildNamedCredential,
  HEALTHY_CREDENTIAL,
  REFRESHED_CREDENTIAL,
  SHOP,
} from '../../../../test/app/sampleCredentials';
import { getButton, getHeading, listQueueNames } from '../../../../test/app/screenQueries';
import { copyAndMarkAsUpdated, pressButton } from '../../../../test/app/userSteps';
import { KEPT_STATUS, REFRESHED_STATUS, SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';

const PAYPAL = buildNamedCredential('PayPal', { url: 'https://www.paypal.com/', password: 'xv7pw' });
const REFRESHED_CHASE = buildNamedCredential('Chase', {
  url: 'https://chase.com/',
  status: REFRESHED_STATUS,
});
const FORUM = buildNamedCredential('Forum', { password: 'password1', breachCount: 52 });
const KEPT_BREACHED = { ...FORUM, status: { ...KEPT_STATUS, acceptedRisks: ['breached' as const] } };

describe('during a stage', () => {
  beforeEach(() => launchApp([FORUM, PAYPAL, REFRESHED_CHASE]));

  it('leaves the list in the order of risk', () => {
    expect(listQueueNames()).toEqual(['Forum', 'PayPal', 'Chase']);
  });

  it('starts with the first key account', async () => {
    await pressButton('Start with PayPal');

    expect(getHeading('PayPal')).toBeOnTheScreen();
  });

  it('opens the plan from the progress of the stage', async () => {
    await pressButton(/^Key accounts.*1 of 2 done/);

    expect(getHeading('Your plan')).toBeOnTheScreen();
  });
});

it('counts the skipped key accounts during a later stage', async () => {
  await launchApp([FORUM, { ...PAYPAL, status: SKIPPED_STATUS }]);

  expect(getButton('1 key account is still skipped')).toBeOnTheScreen();
});

describe('after the plan', () => {
  it('continues from the first skipped credential to the second', async () => {
    await launchApp([BANK, SHOP].map((credential) => ({ ...credential, status: SKIPPED_STATUS })));
    await pressButton('Start with Northbank');

    await copyAndMarkAsUpdated();

    expect(getHeading('Shopwell')).toBeOnTheScreen();
  });

  it('does not show "All clear" while a check is pending', async () => {
    const adapters = await createAdapters({
      credentials: [buildNamedCredential('Railway', { status: REFRESHED_STATUS, breachState: 'pending' })],
    });
    adapters.networkMonitor.setOnline(false);

    await renderApp(adapters);

    expect(getHeading('Nothing to change so far')).toBeOnTheScreen();
  });

  it('shows "All clear" once the remaining strong passwords are kept', async () => {
    await launchApp([HEALTHY_CREDENTIAL, REFRESHED_CREDENTIAL]);

    await pressButton('Keep 1 strong password');

    expect(getHeading('All clear')).toBeOnTheScreen();
    expect(screen.getByText('1 refreshed · 1 kept')).toBeOnTheScreen();
  });

  it('shows the warning of kept breached passwords first, and no "All clear"', async () => {
    await launchApp([KEPT_BREACHED, REFRESHED_CREDENTIAL]);

    expect(screen.getAllByText(/still breached|every login|All clear/)).toMatchObject([
      { children: ['1 kept password is', ' still breached'] },
      { children: ['You’ve been through every login'] },
    ]);
  });

  it('opens the kept breached passwords from their warning', async () => {
    await launchApp([KEPT_BREACHED, REFRESHED_CREDENTIAL]);

    await pressButton('1 kept password is still breached');

    expect(listQueueNames()).toEqual(['Forum']);
  });
});
