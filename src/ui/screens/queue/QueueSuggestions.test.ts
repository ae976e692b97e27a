import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import {
  APP_LOGIN,
  BANK,
  buildLogin,
  HEALTHY_LOGIN,
  INTERRUPTED_LOGIN,
  REFRESHED_LOGIN,
  SHOP,
} from '../../../../test/app/sampleLogins';
import {
  getButton,
  getHeading,
  getQueueRow,
  getShownPassword,
  listQueueNames,
  queryButton,
} from '../../../../test/app/screenQueries';
import {
  copyAndMarkAsUpdated,
  openQueueRow,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';

describe('summary', () => {
  it('starts with the riskiest login', async () => {
    await launchApp([SHOP, BANK]);

    await pressButton('Start');

    expect(getHeading('Northbank')).toBeOnTheScreen();
  });

  it.each([
    ['checked', 'All clear'],
    ['pending', 'Nothing to refresh yet'],
  ] as const)(
    'with every login done and a %s breach check, says "%s"',
    async (breachState, expectedTitle) => {
      await launchApp([{ ...REFRESHED_LOGIN, breachState }]);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('keeping healthy passwords', () => {
  beforeEach(async () => {
    await launchApp([BANK, HEALTHY_LOGIN, buildLogin('Unchecked', { breachState: 'pending' })]);
    await pressButton(/^Keep 1 healthy password/);
  });

  it('keeps only the checked logins with no finding', async () => {
    await selectOption(/^Done/);

    expect(listQueueNames()).toEqual(['Tidepool']);
    expect(getQueueRow('Tidepool')).toHaveAccessibleName('Tidepool, Kept, sam.k, Healthy');
  });

  it('returns them to To do on Undo', async () => {
    await pressButton('Undo');

    expect(getQueueRow('Tidepool')).toHaveTextContent(/To do/);
  });
});

describe('an interrupted refresh', () => {
  it('continues with the copied password', async () => {
    await launchApp([BANK, INTERRUPTED_LOGIN]);

    await pressButton(/^Continue with Gymnasium/);

    expect(getShownPassword()).toBe(INTERRUPTED_LOGIN.pendingPassword?.value);
  });

  it('is not offered when nothing was copied', async () => {
    await launchApp([BANK]);
    await openQueueRow('Northbank');

    await pressButton('Back');

    expect(queryButton(/^Continue with/)).toBeNull();
  });
});

describe('Start here', () => {
  const username = 'sam.k@gmail.com';
  const inbox = buildLogin('Google', {
    username,
    host: 'accounts.google.com',
    url: 'https://accounts.google.com/',
  });
  const otherLogins = [BANK, SHOP].map((login) => ({ ...login, username }));

  it('names the breached inbox without changing the order', async () => {
    await launchApp([{ ...inbox, breachCount: 1 }, ...otherLogins]);

    expect(getButton(/^Start here: Google/)).toHaveTextContent(/This inbox can reset 2 of your logins\./);
    expect(listQueueNames()).toEqual(['Northbank', 'Google', 'Shopwell']);
  });

  it('opens the refresh of the inbox', async () => {
    await launchApp([{ ...inbox, breachCount: 1 }, ...otherLogins]);

    await pressButton(/^Start here/);

    expect(getHeading('Change it on accounts.google.com')).toBeOnTheScreen();
  });

  it('is absent when the inbox is healthy', async () => {
    await launchApp([inbox, ...otherLogins]);

    expect(queryButton(/^Start here/)).toBeNull();
  });
});

describe('same account', () => {
  const { password } = APP_LOGIN;
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchApp([
      APP_LOGIN,
      buildLogin('Home', { password, host: 'streamly.com', url: 'https://streamly.com/' }),
      buildLogin('Sign-in', { password, host: 'login.streamly.com', url: 'https://login.streamly.com/' }),
    ]);
    await pressButton(/^1 account saved more than once/);
  });

  it('counts as reuse until the user confirms', async () => {
    await pressButton('Back');

    expect(getQueueRow('Home')).toHaveTextContent(/Reused ×2/);
  });

  it('cannot be confirmed with no group selected', async () => {
    await toggleSwitch(/streamly\.com/);

    expect(getButton('Group 0 accounts')).toBeDisabled();
  });

  it('is not reuse once confirmed', async () => {
    await pressButton('Group 1 account');

    expect(getQueueRow('Home')).not.toHaveTextContent(/Reused/);
  });

  it('names the other members on Refresh', async () => {
    await pressButton('Group 1 account');

    await openQueueRow('Home');

    expect(screen.getByText(/^This also updates/)).toHaveTextContent(
      /(?=.*Streamly app)(?=.*login\.streamly\.com)/,
    );
  });

  it('updates every member with one refresh', async () => {
    await pressButton('Group 1 account');
    await openQueueRow('Home');
    const newPassword = getShownPassword();

    await copyAndMarkAsUpdated();

    const { credentials } = await reopenVault(adapters);
    expect(credentials).toMatchObject(Array(3).fill({ password: newPassword, status: 'done' }));
  });
});
