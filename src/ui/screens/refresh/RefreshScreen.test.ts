import { screen } from '@testing-library/react-native';
import {
  launchRefresh,
  pressButtons,
  readStoredCredential,
  toggleCheckbox,
} from '../../../../test/app/refreshSteps';
import {
  createAdapters,
  launchApp,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../test/app/renderApp';
import { buildNamedCredential } from '../../../../test/app/sampleCredentials';
import { getHeading, getShownPassword, queryButton } from '../../../../test/app/screenQueries';
import {
  copyAndMarkAsUpdated,
  doubleTapButton,
  openQueueRow,
  pressButton,
  selectOption,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { KEPT_STATUS, SKIPPED_STATUS } from '../../../../test/fixtures/buildCredential';

// In the plan's order. `KEY_CREDENTIAL` is alone in its stage.
const KEY_CREDENTIAL = buildNamedCredential('Payroll', { password: 'hq7wd', importanceOverride: 'key' });
const FIRST = buildNamedCredential('Alder', { password: 'password1', breachCount: 52 });
const SECOND = buildNamedCredential('Birch', { password: 'zq4kd' });
const THIRD = buildNamedCredential('Cedar', { password: 'k9#Vq2!mZ' });

const FINISHING_STEPS: [string, (string | RegExp)[]][] = [
  ['Mark as Updated', ['Copy & Open site', 'Mark as Updated']],
  ['Skip', ['Skip for now']],
  ['Keep', ['I can’t change it', /^Keep the current password/]],
  ['Set aside', ['I can’t change it', /^It isn’t mine/]],
];

/** Holds every save until the returned function is called. */
function holdSaves({ cryptoProvider }: FakeAdapters): () => Promise<void> {
  const { encrypt } = cryptoProvider;
  const { promise, resolve } = Promise.withResolvers<void>();
  cryptoProvider.encrypt = (...encryptArguments) => promise.then(() => encrypt(...encryptArguments));
  return () => runAndSettle(resolve);
}

describe.each(FINISHING_STEPS)('%s', (_name, buttonNames) => {
  it('opens the next credential of the plan', async () => {
    await launchRefresh([FIRST, SECOND, THIRD]);

    await pressButtons(...buttonNames);

    expect(getHeading('Birch')).toBeOnTheScreen();
    expect(screen.getByText('Everything else · 2 of 3')).toBeOnTheScreen();
  });

  it('returns to the credential and its password on Undo', async () => {
    await launchRefresh([FIRST, SECOND]);
    const expectedPassword = getShownPassword();
    await pressButtons(...buttonNames);

    await pressButton('Undo');

    expect(getHeading('Alder')).toBeOnTheScreen();
    expect(getShownPassword()).toBe(expectedPassword);
  });
});

describe('the destination', () => {
  it('is the milestone at the end of a stage', async () => {
    await launchRefresh([KEY_CREDENTIAL, FIRST]);

    await copyAndMarkAsUpdated();

    expect(getHeading('Key accounts done')).toBeOnTheScreen();
  });

  it('is Progress at the end of the plan', async () => {
    await launchRefresh([FIRST]);

    await copyAndMarkAsUpdated();

    expect(getHeading('Progress')).toBeOnTheScreen();
  });

  it('is Progress after the plan, although a strong credential is still to do', async () => {
    await launchRefresh([FIRST, buildNamedCredential('Tidepool')]);

    await copyAndMarkAsUpdated();

    expect(getHeading('Progress')).toBeOnTheScreen();
  });

  it.each<[string, Parameters<typeof launchRefresh>[0], string[]]>([
    ['the milestone', [KEY_CREDENTIAL, FIRST], []],
    ['Progress', [KEY_CREDENTIAL], []],
    ['the queue', [FIRST, SECOND], ['Back to queue']],
    ['Detail', [FIRST, SECOND], ['Details']],
  ])('is left on Undo from %s', async (_description, credentials, buttonNames) => {
    const { clipboard } = await launchRefresh(credentials);
    await copyAndMarkAsUpdated();
    await pressButtons(...buttonNames);

    await pressButton('Undo');

    expect(getShownPassword()).toBe(clipboard.getText());
  });

  describe('from the Skipped filter', () => {
    beforeEach(async () => {
      await launchApp([{ ...FIRST, status: SKIPPED_STATUS }, SECOND, { ...THIRD, status: SKIPPED_STATUS }]);
      await selectOption(/^Skipped/);
      await openQueueRow('Alder');
      await copyAndMarkAsUpdated();
    });

    it('is the next credential of that list', () => {
      expect(getHeading('Cedar')).toBeOnTheScreen();
      expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    });

    it('is the list after its last credential', async () => {
      await copyAndMarkAsUpdated();

      expect(getHeading('Queue')).toBeOnTheScreen();
    });

    it('retains the list on Undo', async () => {
      await pressButtons('Back to queue', 'Undo');

      expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    });
  });
});

describe('Mark as Updated', () => {
  it('stores exactly the shown password, also offline', async () => {
    const adapters = await launchRefresh([FIRST]);
    const password = getShownPassword();
    adapters.networkMonitor.setOnline(false);

    await copyAndMarkAsUpdated();

    expect(await readStoredCredential(adapters, FIRST)).toMatchObject({
      password,
      pendingPassword: null,
      status: { kind: 'done' },
    });
  });

  it('plays a light haptic for the copy and a success haptic for the update', async () => {
    const { haptics } = await launchRefresh([FIRST, SECOND]);

    await copyAndMarkAsUpdated();

    expect(haptics.getPlayedEffects()).toEqual(['lightImpact', 'success']);
  });

  it.each([
    ['Yes, it’s changed', 'done'],
    ['Not yet', 'todo'],
  ])('asks without a copy, and "%s" leaves the status %s', async (answer, kind) => {
    const adapters = await launchRefresh([FIRST]);

    await pressButtons('Mark as Updated', answer);

    expect(await readStoredCredential(adapters, FIRST)).toMatchObject({ status: { kind } });
  });

  it('copies nothing for the next credential on a double tap', async () => {
    const { urlOpener } = await launchRefresh([FIRST, SECOND]);
    await pressButton('Copy & Open site');

    await doubleTapButton('Mark as Updated', 'Copy & Open site');

    expect(urlOpener.getOpenedUrls()).toEqual(['https://alder.example/login']);
  });

  it('stays on the credential with its password when the save fails', async () => {
    const { clipboard, storage } = await launchRefresh([FIRST, SECOND]);
    await pressButton('Copy & Open site');
    storage.failWrites();

    await pressButton('Mark as Updated');

    expect(screen.getByText(/^Couldn’t save, so nothing changed/)).toBeOnTheScreen();
    expect(getShownPassword()).toBe(clipboard.getText());
  });

  it('works after an exception', async () => {
    const { cryptoProvider } = await launchRefresh([FIRST, SECOND]);
    await pressButton('Copy & Open site');
    jest.spyOn(cryptoProvider, 'createId').mockImplementationOnce(() => {
      throw new Error('Injected createId failure');
    });
    await pressButton('Mark as Updated');
    expect(getHeading('Alder')).toBeOnTheScreen();

    await pressButton('Mark as Updated');

    expect(getHeading('Birch')).toBeOnTheScreen();
  });

  describe('during a slow save', () => {
    let adapters: FakeAdapters;
    let releaseSaves: () => Promise<void>;

    beforeEach(async () => {
      adapters = await launchRefresh([FIRST, SECOND, THIRD]);
      await pressButton('Copy & Open site');
      releaseSaves = holdSaves(adapters);
      await pressButton('Mark as Updated');
    });

    it('moves on after Details and Back, and works for the next credential', async () => {
      await pressButton('Details');
      await releaseSaves();
      await pressButton('Back');

      await copyAndMarkAsUpdated();

      expect(getHeading('Cedar')).toBeOnTheScreen();
    });

    it('generates no password for the completed credential', async () => {
      await pressButton('Details');
      await releaseSaves();
      await pressButton('Back');

      expect(await readStoredCredential(adapters, FIRST)).toMatchObject({ pendingPassword: null });
    });

    it('ignores Skip', async () => {
      await pressButton('Skip for now');
      await releaseSaves();

      expect(await readStoredCredential(adapters, FIRST)).toMatchObject({ status: { kind: 'done' } });
    });

    it('shows a credential that was opened again meanwhile as done', async () => {
      await pressButton('Back to queue');
      await openQueueRow('Alder');

      await releaseSaves();

      expect(getHeading('This one is done')).toBeOnTheScreen();
    });
  });
});

describe('My browser saved it too', () => {
  async function markAsSavedInBrowser(): Promise<FakeAdapters> {
    const adapters = await launchRefresh([FIRST, SECOND]);
    await pressButton('Copy & Open site');
    await toggleCheckbox('My browser saved it too');
    await pressButton('Mark as Updated');
    return adapters;
  }

  it('records the new password for the browser', async () => {
    const adapters = await markAsSavedInBrowser();

    expect(await readStoredCredential(adapters, FIRST)).toMatchObject({
      savedLogins: [{ browserPassword: adapters.clipboard.getText() }],
    });
  });

  it('is off for the next credential', async () => {
    await markAsSavedInBrowser();

    await pressButton('Copy & Open site');

    expect(screen.getByRole('checkbox', { name: 'My browser saved it too' })).not.toBeChecked();
  });
});

describe('I can’t change it', () => {
  it.each([
    [/^Waiting for a reset email/, { kind: 'skipped', reason: 'awaitingEmail' }],
    [/^The site or account is gone/, { kind: 'done', outcome: 'siteGone' }],
    [/^I sign in another way.*The old password may still work/, { kind: 'done', outcome: 'otherSignIn' }],
    [/^It isn’t mine/, { kind: 'done', outcome: 'otherOwner' }],
    [/^Keep the current password/, { kind: 'done', outcome: 'kept', acceptedRisks: ['breached'] }],
  ])('after a copy, %s stores %j', async (rowName, status) => {
    const adapters = await launchRefresh([FIRST, SECOND]);

    await pressButtons('Copy & Open site', 'I can’t change it', rowName);

    expect(await readStoredCredential(adapters, FIRST)).toMatchObject({ password: FIRST.password, status });
  });

  it('resumes with the same password after waiting for the email', async () => {
    const adapters = await launchRefresh([FIRST, SECOND]);
    const expectedPassword = getShownPassword();
    await pressButtons('I can’t change it', /^Waiting for a reset email/);

    await restartApp(adapters);
    await openQueueRow('Alder');

    expect(screen.getByText(/^You were waiting for a reset email/)).toBeOnTheScreen();
    expect(getShownPassword()).toBe(expectedPassword);
  });
});

describe('the reason', () => {
  it('names the risk and the importance', async () => {
    await launchRefresh([{ ...FIRST, importanceOverride: 'key' }]);

    expect(screen.getByText(/^This password is in known leaks, and /)).toBeOnTheScreen();
  });

  it('says why a credential reopened', async () => {
    await launchRefresh([{ ...FIRST, status: KEPT_STATUS }]);

    expect(screen.getByText('Back in To do: the password you kept is in known leaks.')).toBeOnTheScreen();
  });

  it('does not call an unchecked password strong', async () => {
    const adapters = await createAdapters({
      credentials: [buildNamedCredential('Tidepool', { breachState: 'pending' })],
    });
    adapters.networkMonitor.setOnline(false);
    await renderApp(adapters);

    await openQueueRow('Tidepool');

    expect(screen.getByText(/its check hasn’t finished/)).toBeOnTheScreen();
    expect(queryButton('Keep this password')).toBeNull();
  });

  it.each([
    ['Keep this password', 'todo'],
    ['Keep all 2 strong passwords', 'done'],
  ])('offers "%s" for a strong password, which leaves the other one %s', async (buttonName, kind) => {
    const other = buildNamedCredential('Fitloop', { password: 'r7Kp2mWq9ZxT4vB' });
    const adapters = await launchRefresh([buildNamedCredential('Tidepool'), other, FIRST]);

    await pressButton(buttonName);

    expect(getHeading('Alder')).toBeOnTheScreen();
    expect(await readStoredCredential(adapters, other)).toMatchObject({ status: { kind } });
  });
});
