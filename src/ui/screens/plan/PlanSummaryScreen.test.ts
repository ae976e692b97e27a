import { screen } from '@testing-library/react-native';
import { launchEmptyApp, runAndSettle } from '../../../../test/app/renderApp';
import { getButton, getHeading, listQueueNames } from '../../../../test/app/screenQueries';
import { chooseChromeExport, pressButton } from '../../../../test/app/userSteps';

const STRONG_ROW = 'Strava,https://www.strava.com/,sam.k,tK7$wq2Rm#xH9vLe,';
const ROWS = [
  'Chase,https://chase.com/,sam.k,password1,',
  'Etsy,https://www.etsy.com/,sam.k,zq4kd,',
  'Allotment,https://allotment.example/,sam.k,zq4kd,',
  STRONG_ROW,
];

async function runFirstAudit(rows, { isOnline = true } = {}) {
  const adapters = await launchEmptyApp();
  adapters.breachSource.setBreachCount('password1', 52);
  adapters.networkMonitor.setOnline(isOnline);
  await chooseChromeExport(adapters, rows);
  await pressButton('Import and check');
  return adapters;
}

describe('after a complete audit', () => {
  it('starts with the key accounts', async () => {
    await runFirstAudit(ROWS);

    expect(getHeading('Start with 1 key account')).toBeOnTheScreen();
  });

  it.each([
    ['1 Breached', ['Chase']],
    ['2 Reused', ['Allotment', 'Etsy']],
    ['3 Weak', ['Allotment', 'Chase', 'Etsy']],
    [/^1 is already strong/, ['Strava']],
  ])('opens the list behind %s', async (buttonName, expectedNames) => {
    await runFirstAudit(ROWS);

    await pressButton(buttonName);

    expect(listQueueNames().sort()).toEqual(expectedNames);
  });

  it.each([
    [/1 · Key accounts/, 'Start with Chase'],
    [/2 · Everyday accounts/, 'Start with Etsy'],
    [/3 · Everything else/, 'Start with Allotment'],
  ])('opens the stage behind %s', async (buttonName, expectedButtonName) => {
    await runFirstAudit(ROWS);

    await pressButton(buttonName);

    expect(getButton(expectedButtonName)).toBeOnTheScreen();
  });

  it.each([
    ['Start fixing now', ROWS],
    ['Go to the queue', [STRONG_ROW]],
  ])('leads to the queue with "%s"', async (buttonName, rows) => {
    await runFirstAudit(rows);

    await pressButton(buttonName);

    expect(listQueueNames()).toHaveLength(rows.length);
  });
});

describe('after an offline audit', () => {
  async function openProvisionalSummary() {
    const adapters = await runFirstAudit(ROWS, { isOnline: false });
    await pressButton('See your plan');
    return adapters;
  }

  it('calls no password strong', async () => {
    await openProvisionalSummary();

    expect(getHeading('Start with 1 key account')).toBeOnTheScreen();
    expect(screen.queryByText(/strong/)).toBeNull();
  });

  it('shows the breached count as unknown', async () => {
    await openProvisionalSummary();

    expect(getButton('? Breached')).toBeOnTheScreen();
  });

  it('shows the results of a retry', async () => {
    const { networkMonitor } = await openProvisionalSummary();
    await runAndSettle(() => networkMonitor.setOnline(true));

    await pressButton('Retry breach check');

    expect(getButton('1 Breached')).toBeOnTheScreen();
    expect(getButton(/^1 is already strong/)).toBeOnTheScreen();
  });
});
