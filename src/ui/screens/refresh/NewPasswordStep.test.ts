import { screen } from '@testing-library/react-native';
import { launchRefresh, pressButtons, readStoredCredential } from '../../../../test/app/refreshSteps';
import { launchApp, restartApp } from '../../../../test/app/renderApp';
import {
  BANK,
  buildNamedCredential,
  INTERRUPTED_CREDENTIAL,
  SHOP,
} from '../../../../test/app/sampleCredentials';
import { getHeading, getShownPassword, listShownPasswords } from '../../../../test/app/screenQueries';
import {
  enterText,
  leaveAndReturn,
  openQueueRow,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import type { PasswordPolicy } from '../../../domain/credential/credential';
import { DEFAULT_GENERATOR_SETTINGS } from '../../../domain/generator/generatorSettings';
import { spellPassword } from '../../components/passwordDisplay';

const WORDS_PATTERN = /^(?=.*\d)[A-Z][a-z]+\d?(-[A-Z][a-z]+\d?){4}$/;

describe('the new password', () => {
  it.each<[string, (adapters: FakeAdapters) => Promise<void>]>([
    ['Back to queue', () => pressButton('Back to queue')],
    ['a restart', restartApp],
  ])('is the same after %s', async (_description, returnToQueue) => {
    const adapters = await launchRefresh([BANK]);
    const expectedPassword = getShownPassword();

    await returnToQueue(adapters);
    await openQueueRow('Northbank');

    expect(getShownPassword()).toBe(expectedPassword);
  });

  it('is the same after a lock', async () => {
    const adapters = await launchRefresh([BANK], { isLockEnabled: true });
    const expectedPassword = getShownPassword();

    await leaveAndReturn(adapters, 120_000);

    expect(adapters.authenticator.getPromptMessages()).toHaveLength(2);
    expect(getShownPassword()).toBe(expectedPassword);
  });

  it('changes on Regenerate', async () => {
    await launchRefresh([BANK]);
    const firstPassword = getShownPassword();

    await pressButton('Regenerate');

    expect(getShownPassword()).not.toBe(firstPassword);
  });

  it('follows changed generator settings while it is not copied', async () => {
    await launchRefresh([BANK]);

    await pressButton('Generator settings');
    await selectOption('Max');
    await pressButton('Done');

    expect(getShownPassword()).toHaveLength(32);
  });

  it('ignores changed generator settings once it is copied', async () => {
    const { clipboard } = await launchRefresh([BANK]);
    await pressButtons('Copy & Open site', 'Back to queue');

    await selectTab('Generator');
    await selectOption('Max');
    await selectTab('Queue');
    await openQueueRow('Northbank');

    expect(getShownPassword()).toBe(clipboard.getText());
  });

  it('is a passphrase in that mode, with no bit count', async () => {
    await launchRefresh([BANK], { generatorSettings: { ...DEFAULT_GENERATOR_SETTINGS, mode: 'passphrase' } });

    expect(getShownPassword().split('-')).toHaveLength(5);
    expect(screen.queryByText(/\bbits\b/)).toBeNull();
  });

  it('has a warning when the generator settings are weak', async () => {
    await launchRefresh([BANK], {
      generatorSettings: { ...DEFAULT_GENERATOR_SETTINGS, mode: 'passphrase', words: 3 },
    });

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

describe('Other options', () => {
  it.each<[RegExp, (string | RegExp)[]]>([
    [WORDS_PATTERN, [/^Easy to type/]],
    [/^\d{4}$/, [/^Digits only/, 'Decrease digits', 'Decrease digits', 'Make a PIN']],
    [/^[A-Za-z\d!@#$]{16}$/, [/^The site’s rules/, 'Make a password that fits']],
    [/^.{20}$/, [/^Easy to type/, 'Other options', 'Use my generator settings']],
  ])('gives %s after %s', async (expectedPattern, buttonNames) => {
    await launchRefresh([BANK]);

    await pressButtons('Other options', ...buttonNames);

    expect(getShownPassword()).toMatch(expectedPattern);
  });

  it('does not apply to the next credential', async () => {
    await launchRefresh([SHOP, buildNamedCredential('Cedar', { password: 'k9#Vq2!mZ' })]);

    await pressButtons('Other options', /^Easy to type/, 'Skip for now');

    expect(getShownPassword()).toHaveLength(20);
  });

  it('suggests easy to type for a password that is typed on devices', async () => {
    await launchRefresh([
      buildNamedCredential('Apple', { url: 'https://idmsa.apple.com/', password: 'zq4kd' }),
    ]);

    await pressButton('Make it easy to type');

    expect(getShownPassword()).toMatch(WORDS_PATTERN);
  });
});

describe('It refused the new one', () => {
  const REFUSED_PASSWORD = INTERRUPTED_CREDENTIAL.pendingPassword!.value;

  async function refusePassword(passwordPolicy: PasswordPolicy | null): Promise<FakeAdapters> {
    const adapters = await launchRefresh([{ ...INTERRUPTED_CREDENTIAL, passwordPolicy }]);
    await pressButton('It refused the new one');
    return adapters;
  }

  it.each<[RegExp, PasswordPolicy | null]>([
    [/^(?=.*!)[A-Za-z\d!]{12}$/, null],
    [/^[A-Za-z\d]{12}$/, { kind: 'fallback', maxLength: 12, symbols: '!' }],
  ])('offers %s after the policy %j, with no claim about the site', async (expectedPattern, policy) => {
    await refusePassword(policy);

    expect(getShownPassword()).toMatch(expectedPattern);
    expect(screen.getByText(/^A simpler one to try/)).toBeOnTheScreen();
  });

  it('follows the rules that the user enters after the last candidate', async () => {
    await refusePassword({ kind: 'fallback', maxLength: 12, symbols: '' });

    await pressButton('Decrease maximum length');
    await enterText('Allowed symbols', '% &');
    await pressButton('Make a password that fits');

    expect(getShownPassword()).toMatch(/^(?=.*[%&])[A-Za-z\d%&]{11}$/);
  });

  it('retains the entered rules while the user reads the error on the site', async () => {
    const adapters = await launchRefresh([BANK]);
    await pressButtons('Other options', /^The site’s rules/, 'Decrease maximum length');
    await enterText('Allowed symbols', '%');

    await leaveAndReturn(adapters, 5_000);
    await pressButton('Make a password that fits');

    expect(getShownPassword()).toMatch(/^[A-Za-z\d%]{15}$/);
  });

  it('asks for another length after a PIN', async () => {
    await refusePassword({ kind: 'digitsOnly', length: 6 });

    expect(getHeading('Digits only')).toBeOnTheScreen();
  });

  it('returns to the refused password on Undo', async () => {
    await refusePassword(null);

    await pressButton('Undo');

    expect(getShownPassword()).toBe(REFUSED_PASSWORD);
  });

  it('completes the refresh with the earlier password that the user chooses', async () => {
    const adapters = await refusePassword(null);
    await pressButtons('Copy & Open site', 'It refused the new one', 'It took an earlier one');

    await selectOption(spellPassword(REFUSED_PASSWORD));
    await pressButton('Save and mark as updated');

    expect(await readStoredCredential(adapters, INTERRUPTED_CREDENTIAL)).toMatchObject({
      password: REFUSED_PASSWORD,
      status: { outcome: 'refreshed' },
    });
  });
});
