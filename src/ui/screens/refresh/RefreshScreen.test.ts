import { screen } from '@testing-library/react-native';
import { launchApp, restartApp } from '../../../../test/app/renderApp';
import { APP_LOGIN, BANK, HEALTHY_LOGIN, INTERRUPTED_LOGIN, SHOP } from '../../../../test/app/sampleLogins';
import {
  getHeading,
  getQueueRow,
  getShownPassword,
  listAnnouncements,
  listShownPasswords,
} from '../../../../test/app/screenQueries';
import {
  copyAndMarkAsUpdated,
  leaveAndReturn,
  openQueueRow,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';
import type { Credential } from '../../../domain/credential/credential';
import { DEFAULT_GENERATOR_SETTINGS } from '../../../domain/generator/generatorSettings';

async function launchRefresh(logins: Credential[] = [BANK, SHOP]): Promise<FakeAdapters> {
  const adapters = await launchApp(logins, { isLockEnabled: true });
  await openQueueRow(logins[0]!.name);
  return adapters;
}

describe('the new password', () => {
  it.each<[string, (adapters: FakeAdapters) => Promise<void>]>([
    ['Back', () => pressButton('Back')],
    ['Skip', () => pressButton('Skip for now').then(() => pressButton('Back to queue'))],
    ['a restart', restartApp],
  ])('is the same after %s', async (_description, returnToQueue) => {
    const adapters = await launchRefresh();
    const expectedPassword = getShownPassword();

    await returnToQueue(adapters);
    await openQueueRow('Northbank');

    expect(getShownPassword()).toBe(expectedPassword);
  });

  it('is the same after a lock', async () => {
    const adapters = await launchRefresh();
    const expectedPassword = getShownPassword();

    await leaveAndReturn(adapters, 120_000);

    expect(adapters.authenticator.getPromptMessages()).toHaveLength(2);
    expect(getShownPassword()).toBe(expectedPassword);
  });

  it('changes on Regenerate', async () => {
    await launchRefresh();
    const firstPassword = getShownPassword();

    await pressButton('Regenerate');

    expect(getShownPassword()).not.toBe(firstPassword);
  });

  it('follows changed generator settings while it is not copied', async () => {
    await launchRefresh();

    await pressButton('Generator settings');
    await selectOption('Max');
    await pressButton('Done');

    expect(getShownPassword()).toHaveLength(32);
  });

  it('ignores changed generator settings once it is copied', async () => {
    const { clipboard } = await launchRefresh();
    await pressButton('Copy & Open site');
    await pressButton('Back');

    await selectTab('Generator');
    await selectOption('Max');
    await selectTab('Queue');
    await openQueueRow('Northbank');

    expect(getShownPassword()).toBe(clipboard.getText());
  });

  it('has a warning when the generator settings are weak', async () => {
    await launchApp([BANK], {
      generatorSettings: { ...DEFAULT_GENERATOR_SETTINGS, mode: 'passphrase', words: 3 },
    });

    await openQueueRow('Northbank');

    expect(screen.getByText(/^Your generator settings make weak passwords/)).toBeOnTheScreen();
  });

  describe('when it cannot be saved', () => {
    let adapters: FakeAdapters;

    beforeEach(async () => {
      adapters = await launchApp([BANK]);
      adapters.storage.failWrites();
      await openQueueRow('Northbank');
    });

    it('is not shown', () => {
      expect(getHeading('Couldn’t save a new password')).toBeOnTheScreen();
      expect(listShownPasswords()).toEqual([]);
    });

    it('is shown after a successful Try again', async () => {
      adapters.storage.restore();

      await pressButton('Try again');

      expect(getShownPassword()).toHaveLength(20);
    });
  });
});

describe('Mark as Updated', () => {
  it('stores exactly the shown password, also offline', async () => {
    const adapters = await launchRefresh([BANK]);
    const expectedPassword = getShownPassword();
    adapters.networkMonitor.setOnline(false);

    await copyAndMarkAsUpdated();

    expect((await reopenVault(adapters)).credentials).toMatchObject([
      { password: expectedPassword, status: 'done' },
    ]);
  });

  it('plays a light haptic for the copy and a success haptic for the update', async () => {
    const { haptics } = await launchRefresh();

    await copyAndMarkAsUpdated();

    expect(haptics.getPlayedEffects()).toEqual(['lightImpact', 'success']);
  });

  it('advances the position in the header', async () => {
    await launchRefresh();

    await copyAndMarkAsUpdated();

    expect(getHeading('2 of 2')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, it’s changed', 'done'],
    ['Not yet', 'todo'],
  ])('asks without a copy, and "%s" leaves the status %s', async (answer, status) => {
    const adapters = await launchRefresh([BANK]);
    await pressButton('Mark as Updated');

    await pressButton(answer);

    expect((await reopenVault(adapters)).credentials).toMatchObject([{ status }]);
  });

  it('does not complete the next login on a double tap', async () => {
    await launchRefresh([BANK, INTERRUPTED_LOGIN]);
    await copyAndMarkAsUpdated();

    await pressButton('Mark as Updated');

    await pressButton('Back to queue');
    expect(getQueueRow('Gymnasium')).toHaveTextContent(/To do/);
  });

  it.each([
    ['the next login', [BANK, SHOP]],
    ['the celebration', [BANK]],
  ])('returns from %s to the same password on Undo', async (_description, logins) => {
    const { clipboard } = await launchRefresh(logins);
    await copyAndMarkAsUpdated();

    await pressButton('Undo');

    expect(getHeading('Northbank')).toBeOnTheScreen();
    expect(getShownPassword()).toBe(clipboard.getText());
  });

  it('stays on the login with its password when the save fails', async () => {
    const { clipboard, storage } = await launchRefresh();
    await pressButton('Copy & Open site');
    storage.failWrites();

    await pressButton('Mark as Updated');

    expect(screen.getByText(/^Couldn’t save, so nothing changed/)).toBeOnTheScreen();
    expect(getShownPassword()).toBe(clipboard.getText());
  });
});

describe('moving on without a change', () => {
  it.each(['Skip for now', 'Keep the current password'])(
    'opens the next login after %s',
    async (buttonName) => {
      await launchRefresh();

      await pressButton(buttonName);

      expect(getHeading('Shopwell')).toBeOnTheScreen();
    },
  );

  it('offers to keep all healthy passwords on reaching one', async () => {
    await launchRefresh([HEALTHY_LOGIN, APP_LOGIN]);

    await pressButton('Keep 2 healthy passwords');

    expect(screen.getByRole('progressbar', { name: '2 of 2 done' })).toBeOnTheScreen();
  });
});

describe('after the last login', () => {
  it('shows and announces the celebration', async () => {
    await launchRefresh([BANK]);

    await copyAndMarkAsUpdated();

    expect(getHeading('You did it')).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual(['New password copied', 'Northbank updated', 'You did it']);
  });

  it('mentions the skipped logins instead of celebrating', async () => {
    await launchRefresh([BANK]);

    await pressButton('Skip for now');

    expect(getHeading('End of the queue')).toBeOnTheScreen();
    expect(screen.getByText(/^1 skipped login is waiting/)).toBeOnTheScreen();
  });

  it('does not repeat the celebration on a later visit', async () => {
    await launchRefresh([BANK]);
    await copyAndMarkAsUpdated();

    await selectTab('Queue');
    await selectTab('Progress');

    expect(getHeading('All clear')).toBeOnTheScreen();
  });
});
