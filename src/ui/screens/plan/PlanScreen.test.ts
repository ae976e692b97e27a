import { screen } from '@testing-library/react-native';
import { createAdapters, renderApp } from '../../../../test/app/renderApp';
import { getButton, getHeading, queryButton } from '../../../../test/app/screenQueries';
import { pressButton, selectOption, selectTab } from '../../../../test/app/userSteps';
import { SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';
import { buildStepCredential, REFRESHED } from '../../../../test/fixtures/planCredentials';

const CREDENTIALS = [
  buildStepCredential('accounts.google.com', REFRESHED),
  buildStepCredential('idmsa.apple.com', { status: SKIPPED_STATUS }),
  buildStepCredential('verizon.com'),
  buildStepCredential('netflix.com'),
];

const listRows = () => screen.queryAllByTestId('plan-row');

async function openPlan(credentials, { isOnline = true } = {}) {
  const adapters = await createAdapters({ credentials });
  adapters.networkMonitor.setOnline(isOnline);
  await renderApp(adapters);
  await selectTab('Progress');
  await pressButton(/^Key accounts/);
}

describe('PlanScreen', () => {
  it('labels each stage with its open count', async () => {
    await openPlan(CREDENTIALS);

    expect(screen.getByLabelText('Stage')).toHaveTextContent('Key 2Everyday 1Other 0');
  });

  it('labels each row with its status or reason', async () => {
    await openPlan(CREDENTIALS);

    expect(getButton(/^Apple Account/)).toHaveTextContent(/Skipped$/);
    expect(getButton(/^Google/)).toHaveTextContent(/Refreshed today/);
    expect(getButton(/^Verizon/)).toHaveTextContent(/Receives your sign-in codesBreached$/);
  });

  it('starts with the first to-do step, not a skipped one', async () => {
    await openPlan(CREDENTIALS);

    await pressButton('Start with Verizon');

    expect(getHeading('Verizon')).toBeOnTheScreen();
  });

  it('starts with the selected stage', async () => {
    await openPlan(CREDENTIALS);

    await selectOption('Everyday 1');

    expect(getButton('Start with Netflix')).toBeOnTheScreen();
  });

  it('opens Refresh for an open row', async () => {
    await openPlan(CREDENTIALS);

    await pressButton(/^Apple Account/);

    expect(getButton('Copy & Open site')).toBeOnTheScreen();
  });

  it('opens Detail for a done row', async () => {
    await openPlan(CREDENTIALS);

    await pressButton(/^Google/);

    expect(screen.getByRole('switch', { name: /^Key account/ })).toBeChecked();
  });

  it('has no Start button in an empty stage', async () => {
    await openPlan([buildStepCredential('netflix.com')]);

    expect(getHeading('No key accounts to change')).toBeOnTheScreen();
    expect(queryButton(/^Start with/)).toBeNull();
  });

  it('marks an empty stage as provisional while one of its checks is unfinished', async () => {
    await openPlan([buildStepCredential('chase.com', { breachCount: 0, breachState: 'error' })], {
      isOnline: false,
    });

    expect(screen.getByText('1 key account is not checked yet.')).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long stage', async () => {
    await openPlan(
      Array.from({ length: 200 }, (_, index) =>
        buildStepCredential('chase.com', { username: `user${index}` }),
      ),
    );

    expect(listRows().length).toBeLessThan(50);
  });
});
