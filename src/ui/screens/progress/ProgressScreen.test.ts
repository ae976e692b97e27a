import { screen } from '@testing-library/react-native';
import { launchApp, runAndSettle } from '../../../../test/app/renderApp';
import { BANK, HEALTHY_CREDENTIAL, REFRESHED_CREDENTIAL, SHOP } from '../../../../test/app/sampleCredentials';
import {
  getButton,
  getHeading,
  listAnnouncements,
  listQueueNames,
  queryButton,
} from '../../../../test/app/screenQueries';
import {
  advanceClock,
  copyAndMarkAsUpdated,
  leaveAndReturn,
  openQueueRow,
  pressButton,
  selectTab,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';
import {
  buildStepCredential,
  KEPT_BREACHED,
  REFRESHED,
  SET_ASIDE_STATUS,
} from '../../../../test/fixtures/planCredentials';
import type { Credential } from '../../../domain/credential/credential';
import type { RefreshEvent } from '../../../domain/progress/refreshEvent';

/** The fake clock's date is 2027-01-10. */
function buildUpdateEvent(localDate: string, index: number): RefreshEvent {
  return {
    id: `event-${index}`,
    credentialId: BANK.id,
    occurredAt: `${localDate}T12:00:00.000Z`,
    localDate,
    action: 'updated',
  };
}

async function launchProgress(credentials: Credential[], updateDates: string[] = []): Promise<FakeAdapters> {
  const adapters = await launchApp(credentials, { events: updateDates.map(buildUpdateEvent) });
  await selectTab('Progress');
  return adapters;
}

const queryConfetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });

describe('the counts', () => {
  const CREDENTIALS = [
    buildStepCredential('accounts.google.com', REFRESHED),
    buildStepCredential('chase.com'),
    buildStepCredential('paypal.com', KEPT_BREACHED),
    buildStepCredential('etsy.com', { status: SET_ASIDE_STATUS }),
    buildStepCredential('netflix.com', { password: 'zq4kd', status: SKIPPED_STATUS }),
  ];

  it.each([
    ['Nothing to track yet', []],
    ['Start with one', [BANK]],
    ['All clear', [REFRESHED_CREDENTIAL]],
  ])('have the title "%s"', async (expectedTitle, credentials) => {
    await launchProgress(credentials);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('include the done and total steps of each stage', async () => {
    await launchProgress(CREDENTIALS);

    expect(getButton(/^Key accounts/)).toHaveTextContent(/2 of 3 done/);
    expect(getButton(/^Everyday accounts/)).toHaveTextContent(/1 of 2 done/);
    expect(getButton(/^Everything else/)).toHaveTextContent(/Nothing to change/);
  });

  it.each([
    ['1 Refreshed', ['Google']],
    ['1 Kept', ['PayPal']],
    ['1 Set aside', ['Etsy']],
    ['1 Skipped', ['Netflix']],
    ['2 Breached', ['Chase', 'Netflix']],
    ['1 Short', ['Netflix']],
    [/^1 kept password is still breached/, ['PayPal']],
  ])('open the list behind %s', async (buttonName, expectedNames) => {
    await launchProgress(CREDENTIALS);

    await pressButton(buttonName);

    expect(listQueueNames().sort()).toEqual(expectedNames);
  });
});

describe('the offer to keep the strong credentials', () => {
  it('waits for the end of the plan', async () => {
    await launchProgress([SHOP, HEALTHY_CREDENTIAL]);

    expect(queryButton(/^Keep \d/)).toBeNull();
  });

  it('completes the ring without starting a streak', async () => {
    await launchProgress([REFRESHED_CREDENTIAL, HEALTHY_CREDENTIAL]);

    await pressButton('Keep 1 strong password');

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
  });

  it('is reverted by one Undo', async () => {
    await launchProgress([HEALTHY_CREDENTIAL, buildStepCredential('etsy.com', { breachCount: 0 })]);
    await pressButton('Keep 2 strong passwords');

    await pressButton('Undo');

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });
});

describe('the end of the plan', () => {
  async function refreshLastStep(): Promise<void> {
    await openQueueRow('Shopwell');
    await copyAndMarkAsUpdated();
  }

  it('has no confetti while the last check is pending', async () => {
    const { breachSource } = await launchApp([SHOP]);
    breachSource.holdResponses();

    await refreshLastStep();

    expect(getHeading('One last check')).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });

  it('has confetti once the last check finishes', async () => {
    const { breachSource } = await launchApp([SHOP]);
    breachSource.holdResponses();
    await refreshLastStep();

    await runAndSettle(() => breachSource.releaseResponses());

    expect(getHeading('You did it')).toBeOnTheScreen();
    expect(queryConfetti()).not.toBeNull();
  });

  it('has no confetti on a later visit', async () => {
    await launchApp([SHOP]);
    await refreshLastStep();

    await selectTab('Queue');
    await selectTab('Progress');

    expect(getHeading('All clear')).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });

  it('lists the tasks of a milestone', async () => {
    await launchApp([SHOP]);

    await refreshLastStep();

    expect(getHeading('Before you stop')).toBeOnTheScreen();
    expect(getButton(/^1 may be only on this phone/)).toBeOnTheScreen();
  });

  describe('with three kept passwords that are breached', () => {
    const WARNING = '3 kept passwords are still breached';

    beforeEach(async () => {
      const hosts = ['chase.com', 'etsy.com', 'netflix.com'];
      await launchApp([SHOP, ...hosts.map((host) => buildStepCredential(host, KEPT_BREACHED))]);
      await refreshLastStep();
    });

    it('shows the warning before the ring', () => {
      const [firstText] = screen.getAllByText(/still breached|100%/);

      expect(firstText).toHaveTextContent(WARNING);
    });

    it('announces the warning first', () => {
      expect(listAnnouncements()).toContain(`${WARNING}. End of the queue`);
    });

    it('has neither confetti nor "All clear"', () => {
      expect(queryConfetti()).toBeNull();
      expect(screen.queryByText(/All clear/)).toBeNull();
    });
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
