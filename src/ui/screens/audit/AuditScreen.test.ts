import { screen } from '@testing-library/react-native';
import { launchEmptyApp, runAndSettle } from '../../../../test/app/renderApp';
import {
  getButton,
  getHeading,
  getQueueRow,
  listAnnouncements,
  listQueueNames,
} from '../../../../test/app/screenQueries';
import { advanceClock, chooseChromeExport, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';

const ROWS = [
  'Alder,https://alder.example/,sam.k,sunshine,',
  'Birch,https://birch.example/,sam.k,tK7$wq2Rm#xH9vLe,',
];

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = await launchEmptyApp();
  adapters.breachSource.setBreachCount('sunshine', 9);
  await chooseChromeExport(adapters, ROWS);
});

describe('a running audit', () => {
  beforeEach(async () => {
    adapters.breachSource.holdResponses();
    await pressButton('Import and check');
    await runAndSettle(adapters.breachSource.releaseNextResponse);
  });

  it('shows how many logins are checked', () => {
    expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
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

    expect(listAnnouncements()).toEqual(['Checking your passwords', 'Check complete']);
  });

  it('stops on Cancel', async () => {
    await pressButton('Cancel');

    expect(getHeading('Check stopped')).toBeOnTheScreen();
    expect(adapters.breachSource.getHeldCount()).toBe(0);
  });

  it('keeps the results so far after Cancel', async () => {
    await pressButton('Cancel');

    await pressButton('Start fixing now');

    expect(getQueueRow('Alder')).toHaveTextContent(/Breached ×9/);
    expect(screen.getByText('1 login not checked for breaches')).toBeOnTheScreen();
  });
});

describe('a finished audit', () => {
  beforeEach(() => pressButton('Import and check'));

  it('shows its result', () => {
    expect(getHeading('Check complete')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2 checked')).toBeOnTheScreen();
  });

  it('leads to the queue without a tap', async () => {
    await advanceClock(adapters, 2_000);

    expect(listQueueNames()).toEqual(['Alder', 'Birch']);
  });
});

describe('an audit that cannot finish', () => {
  it('says that the device is offline', async () => {
    adapters.networkMonitor.setOnline(false);

    await pressButton('Import and check');

    expect(getHeading('You’re offline')).toBeOnTheScreen();
  });

  describe('because the service fails', () => {
    beforeEach(async () => {
      adapters.breachSource.failRequests();
      await pressButton('Import and check');
    });

    it('says that the check did not finish', () => {
      expect(getHeading('The breach check didn’t finish')).toBeOnTheScreen();
    });

    it('finishes on Retry', async () => {
      adapters.breachSource.restore();

      await pressButton('Retry breach check');

      expect(getHeading('Check complete')).toBeOnTheScreen();
    });

    it('does not show a strong password as healthy', async () => {
      await pressButton('Start fixing now');

      expect(getQueueRow('Birch')).toHaveAccessibleName('Birch, To do, sam.k, Not checked yet');
    });
  });
});
