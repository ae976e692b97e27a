import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { BANK, HEALTHY_LOGIN, REFRESHED_LOGIN, SHOP } from '../../../../test/app/sampleLogins';
import { getButton, getHeading } from '../../../../test/app/screenQueries';
import { advanceClock, leaveAndReturn, pressButton, selectTab } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import type { Credential } from '../../../domain/credential/credential';
import type { RefreshEvent } from '../../../domain/progress/refreshEvent';

/** The fake clock's date is 2027-01-10. */
function buildUpdateEvent(localDate: string, index: number): RefreshEvent {
  return {
    id: `event-${index}`,
    credentialId: BANK.id,
    at: `${localDate}T12:00:00.000Z`,
    localDate,
    action: 'updated',
  };
}

async function launchProgress(logins: Credential[], updateDates: string[] = []): Promise<FakeAdapters> {
  const adapters = await launchApp(logins, { events: updateDates.map(buildUpdateEvent) });
  await selectTab('Progress');
  return adapters;
}

describe('completion', () => {
  it.each([
    ['Nothing to track yet', []],
    ['Start with one', [BANK]],
    ['Well on your way', [BANK, REFRESHED_LOGIN]],
    ['All clear', [REFRESHED_LOGIN]],
  ])('shows the message "%s"', async (expectedTitle, logins) => {
    await launchProgress(logins);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('offers a retry instead of All clear while a check is unfinished', async () => {
    await launchProgress([{ ...REFRESHED_LOGIN, breachState: 'error' }]);

    expect(screen.queryByText('All clear')).toBeNull();
    expect(getButton('Retry breach check')).toBeOnTheScreen();
  });

  it('counts the open logins by finding', async () => {
    await launchProgress([BANK, SHOP, { ...REFRESHED_LOGIN, breachCount: 3 }]);

    expect(screen.getByLabelText('Breached: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reused: 0')).toBeOnTheScreen();
  });

  it('counts kept passwords as done, but not toward the streak', async () => {
    await launchProgress([BANK, HEALTHY_LOGIN]);

    await pressButton(/^Keep 1 healthy password/);

    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
  });

  it('warns about a kept password that is breached', async () => {
    await launchProgress([{ ...BANK, status: 'done', isKept: true }]);

    expect(screen.getByText(/^1 password that you kept is in known leaks/)).toBeOnTheScreen();
  });
});

describe('streak', () => {
  it('shows the current and the best streak', async () => {
    await launchProgress([BANK], ['2027-01-05', '2027-01-06', '2027-01-09']);

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(screen.getByText('Best 2')).toBeOnTheScreen();
  });

  it('has a bar for each of the last 7 days', async () => {
    await launchProgress([BANK], ['2027-01-10', '2027-01-10']);

    expect(screen.getAllByLabelText(/passwords? refreshed$/)).toHaveLength(7);
    expect(screen.getByLabelText('Today: 2 passwords refreshed')).toBeOnTheScreen();
  });

  it('ends when the user returns after a missed day', async () => {
    const adapters = await launchProgress([BANK], ['2027-01-09']);

    await leaveAndReturn(adapters, 24 * 60 * 60 * 1000);

    expect(screen.getByText('Start a new streak')).toBeOnTheScreen();
  });

  it('starts a new day at midnight while the screen is open', async () => {
    const adapters = await launchProgress([BANK], ['2027-01-10']);

    await advanceClock(adapters, 12 * 60 * 60 * 1000);

    expect(screen.getByLabelText('Today: 0 passwords refreshed')).toBeOnTheScreen();
  });
});
