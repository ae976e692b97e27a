import { screen } from '@testing-library/react-native';
import { launchEmptyApp, launchApp, restartApp, runAndSettle } from '../../../../test/app/renderApp';
import {
  getButton,
  getHeading,
  getQueueRow,
  listAnnouncements,
  listQueueNames,
  queryButton,
} from '../../../../test/app/screenQueries';
import { advanceClock, chooseChromeExport, pressButton, selectTab } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { buildCredential, KEPT_STATUS } from '../../../../test/fixtures/buildCredential';

const ROWS = [
  'Alder,https://alder.example/,sam.k,sunshine,',
  'Birch,https://birch.example/,sam.k,tK7$wq2Rm#xH9vLe,',
];
const PLAN_SUMMARY_TEXT = /^Breached means that/;

let adapters: FakeAdapters;

describe('Welcome', () => {
  it('says what is sent before any request', async () => {
    const { breachSource } = await launchEmptyApp();

    expect(screen.getByText(/sends only the first 5 characters/)).toBeOnTheScreen();
    expect(breachSource.getRequestedPrefixes()).toEqual([]);
  });
});

describe('the first audit', () => {
  beforeEach(async () => {
    adapters = await launchEmptyApp();
    adapters.breachSource.setBreachCount('sunshine', 9);
    await chooseChromeExport(adapters, ROWS);
  });

  it('ends on the plan summary', async () => {
    await pressButton('Import and check');

    expect(screen.getByText(PLAN_SUMMARY_TEXT)).toBeOnTheScreen();
  });

  it('does not offer the plan again on the queue', async () => {
    await pressButton('Import and check');

    await pressButton('Start fixing now');

    expect(listQueueNames()).toEqual(['Alder', 'Birch']);
    expect(queryButton(/^Your plan is ready/)).toBeNull();
  });

  describe('while it runs', () => {
    beforeEach(async () => {
      adapters.breachSource.holdResponses();
      await pressButton('Import and check');
      await runAndSettle(adapters.breachSource.releaseNextResponse);
    });

    it('shows how many credentials are checked', () => {
      expect(screen.getByRole('progressbar', { name: 'Breach check' })).toHaveAccessibilityValue({
        now: 1,
        max: 2,
      });
    });

    it('continues above the queue after Start fixing now', async () => {
      await pressButton('Start fixing now');

      expect(getButton(/1 of 2 checked/)).toBeOnTheScreen();
      expect(getQueueRow('Birch')).toHaveTextContent(/Not checked yet/);
    });

    it('announces its end on the queue', async () => {
      await pressButton('Start fixing now');

      await runAndSettle(adapters.breachSource.releaseResponses);

      expect(listAnnouncements()).toEqual(['Checking your passwords', 'Your plan is ready']);
    });

    it('offers the plan on the queue when it finishes after a restart', async () => {
      await restartApp(adapters);

      await pressButton(/^Your plan is ready/);

      expect(screen.getByText(PLAN_SUMMARY_TEXT)).toBeOnTheScreen();
    });

    it('says how many results Cancel saved', async () => {
      await pressButton('Cancel');

      expect(screen.getByText(/^Results for 1 of 2 logins are saved\./)).toBeOnTheScreen();
    });

    it('says that Cancel saved nothing while storage fails', async () => {
      adapters.storage.failWrites();

      await pressButton('Cancel');

      expect(screen.getByText(/^No results are saved yet\./)).toBeOnTheScreen();
      expect(screen.getByText('0 of 2 checked')).toBeOnTheScreen();
    });

    it('offers Retry on the queue after Cancel', async () => {
      await pressButton('Cancel');

      await pressButton('Start fixing now');

      expect(screen.getByText('1 login not checked for breaches')).toBeOnTheScreen();
      expect(getButton('Retry breach check')).toBeOnTheScreen();
    });
  });

  it('offers the plan while the device is offline', async () => {
    adapters.networkMonitor.setOnline(false);
    await pressButton('Import and check');

    await pressButton('See your plan');

    expect(screen.getByText(PLAN_SUMMARY_TEXT)).toBeOnTheScreen();
  });

  describe('when the service fails', () => {
    beforeEach(async () => {
      adapters.breachSource.failRequests();
      await pressButton('Import and check');
    });

    it('says that the check did not finish', () => {
      expect(getHeading('The breach check didn’t finish')).toBeOnTheScreen();
    });

    it('ends on the plan summary after Retry', async () => {
      adapters.breachSource.restore();

      await pressButton('Retry breach check');

      expect(screen.getByText(PLAN_SUMMARY_TEXT)).toBeOnTheScreen();
    });

    it('does not show a strong password as healthy', async () => {
      await pressButton('Start fixing now');

      expect(getQueueRow('Birch')).toHaveTextContent(/Not checked yet/);
    });
  });
});

describe('a later audit', () => {
  const CEDAR = buildCredential({ name: 'Cedar', url: 'https://cedar.example/' });
  const MAPLE = buildCredential({ name: 'Maple', url: 'https://maple.example/' });

  async function rerunWithNewBreaches(): Promise<void> {
    adapters = await launchApp([CEDAR, MAPLE]);
    adapters.breachSource.setBreachCount(CEDAR.password, 5);
    adapters.breachSource.setBreachCount(MAPLE.password, 4);
    await selectTab('Settings');
    await pressButton(/^Re-run breach check/);
  }

  it('reports new breaches in Settings', async () => {
    await rerunWithNewBreaches();

    expect(getButton(/^Re-run breach check/)).toHaveTextContent(/2 new breaches/);
  });

  it('names the new breaches on the queue, also after a restart', async () => {
    await rerunWithNewBreaches();

    await restartApp(adapters);

    expect(getButton(/^2 new breaches/)).toHaveTextContent(/Cedar and Maple/);
  });

  it('removes its result from the queue on Dismiss', async () => {
    await rerunWithNewBreaches();
    await selectTab('Queue');

    await pressButton('Dismiss check result');

    expect(queryButton(/^2 new breaches/)).toBeNull();
  });

  it('shows the new breaches of an import', async () => {
    adapters = await launchApp([CEDAR]);
    adapters.breachSource.setBreachCount('sunshine', 9);
    await chooseChromeExport(adapters, ROWS);

    await pressButton('Import and check');

    expect(getHeading('1 new breach')).toBeOnTheScreen();
    expect(getButton(/Alder/)).toBeOnTheScreen();
  });

  it('counts only the open credentials as breached', async () => {
    const keptCredential = buildCredential({
      breachCount: 5,
      status: { ...KEPT_STATUS, acceptedRisks: ['breached'] },
    });
    adapters = await launchApp([
      keptCredential,
      buildCredential({ name: 'Oak', url: 'https://oak.example/', breachCount: 5 }),
    ]);
    await chooseChromeExport(adapters, ROWS.slice(1));

    await pressButton('Import and check');

    expect(getHeading('No new breaches')).toBeOnTheScreen();
    expect(screen.getByText('Breached').parent?.parent).toHaveTextContent('Breached1');
  });

  it('is offered in Settings 30 days after the oldest check', async () => {
    adapters = await launchApp([CEDAR]);
    await advanceClock(adapters, 31 * 24 * 60 * 60 * 1000);

    await selectTab('Settings');

    expect(getButton(/^Re-run breach check/)).toHaveTextContent(/It’s time to check again/);
  });
});
