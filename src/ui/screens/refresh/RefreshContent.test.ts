import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/app/renderApp';
import { BANK, buildLogin, SHOP } from '../../../../test/app/sampleLogins';
import { getHeading } from '../../../../test/app/screenQueries';
import { advanceClock, enterText, openQueueRow, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../domain/refresh/doubleTap';

async function listKeptNames(adapters: FakeAdapters): Promise<string[]> {
  const { credentials } = await reopenVault(adapters);
  return credentials
    .filter(({ isKept }) => isKept)
    .map(({ name }) => name)
    .sort();
}

describe('after the new password is copied', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchApp([BANK]);
    await openQueueRow('Northbank');
    await pressButton('Copy & Open site');
  });

  it.each(['Copy username', 'Copy current password'])(
    'replaces the countdown with a warning after %s',
    async (buttonName) => {
      await pressButton(buttonName);

      expect(screen.getByText('Copy again to paste it')).toBeOnTheScreen();
      expect(screen.queryByText(/^Clears in/)).toBeNull();
    },
  );

  it('completes the refresh with another password that the user enters', async () => {
    await pressButton('I used another');
    await enterText('New password', 'wexqoz-4dibfu-Rynhak');

    await pressButton('Save and mark as updated');

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      { password: 'wexqoz-4dibfu-Rynhak', status: 'done' },
    ]);
  });
});

describe.each(['Skip for now', 'Keep the current password'])('a second tap on %s', (buttonName) => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    adapters = await launchApp([BANK, SHOP, buildLogin('Tidepool')]);
    await openQueueRow('Northbank');
    await pressButton(buttonName);
  });

  it('is ignored within the double-tap interval', async () => {
    await pressButton(buttonName);

    expect(getHeading('Shopwell')).toBeOnTheScreen();
  });

  it('applies to the next entry after the interval', async () => {
    await advanceClock(adapters, DOUBLE_TAP_INTERVAL_MS);

    await pressButton(buttonName);

    expect(getHeading('Tidepool')).toBeOnTheScreen();
  });
});

it('keeps only the checked passwords whose one finding is a missing symbol', async () => {
  const adapters = await launchApp([
    buildLogin('Fitloop', { password: 'r7Kp2mWq9ZxT4vB' }),
    buildLogin('Paywren', { password: 'H3ncS8srKp3qC9s' }),
    buildLogin('Leaked', { password: 'z4x5zuNgEpDphdd', breachCount: 1 }),
    buildLogin('Unchecked', { password: 'nkvuS9Y8q8zf8Qx', breachState: 'pending' }),
    SHOP,
  ]);
  await openQueueRow('Fitloop');

  await pressButton('Keep 2 strong passwords');

  expect(await listKeptNames(adapters)).toEqual(['Fitloop', 'Paywren']);
});
