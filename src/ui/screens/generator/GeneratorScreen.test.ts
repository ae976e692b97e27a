import { screen } from '@testing-library/react-native';
import { launchEmptyApp, restartApp } from '../../../../test/app/renderApp';
import {
  getButton,
  getHeading,
  getShownPassword,
  listAnnouncements,
  queryButton,
} from '../../../../test/app/screenQueries';
import {
  doubleTapButton,
  moveSlider,
  pressButton,
  pressLastButton,
  selectOption,
  selectOptionInGroup,
  selectTab,
  toggleSwitch,
} from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { reopenVault } from '../../../../test/fixtures/storedDataSetup';

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = await launchEmptyApp();
  await selectTab('Generator');
});

describe('password mode', () => {
  it.each([
    ['Strong', /^[A-Za-z\d!@#$]{20}$/],
    ['Max', /^[A-Za-z\d!@#$]{32}$/],
    ['PIN-friendly', /^[A-Za-z\d]{16}$/],
  ])('applies the %s preset', async (name, expectedPattern) => {
    await selectOption(name);

    expect(getShownPassword()).toMatch(expectedPattern);
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it.each([
    ['Lowercase', /[a-z]/],
    ['Uppercase', /[A-Z]/],
    ['Digits', /\d/],
    ['Avoid look-alikes', /[0O1lI]/],
  ])('after toggling %s has no match for %s', async (name, excludedPattern) => {
    await moveSlider('Length', 64);

    await toggleSwitch(name);

    expect(getShownPassword()).not.toMatch(excludedPattern);
  });

  it('stores the choice of all symbols', async () => {
    await selectOption('All symbols');

    expect((await reopenVault(adapters)).generatorSettings.symbolSet).toBe('all');
  });

  it.each([
    [8, 'Decrease length'],
    [64, 'Increase length'],
  ])('at length %i disables "%s"', async (length, buttonName) => {
    await moveSlider('Length', length);

    expect(getButton(buttonName)).toBeDisabled();
  });

  it('rates 8 letters and digits as weak', async () => {
    await toggleSwitch('Symbols');
    await moveSlider('Length', 8);

    expect(screen.getByText('Weak')).toBeOnTheScreen();
    expect(screen.getByText('47 bits')).toBeOnTheScreen();
  });

  it('rates 20 digits as weak, as the audit does', async () => {
    await toggleSwitch('Lowercase');
    await toggleSwitch('Uppercase');
    await toggleSwitch('Symbols');

    expect(screen.getByText('Weak')).toBeOnTheScreen();
    expect(screen.getByText('66 bits')).toBeOnTheScreen();
  });

  it('generates another password on Regenerate', async () => {
    const firstPassword = getShownPassword();

    await pressButton('Regenerate');

    expect(getShownPassword()).not.toBe(firstPassword);
  });

  it('retains the settings after a restart', async () => {
    await pressButton('Increase length');

    await restartApp(adapters);
    await selectTab('Generator');

    expect(getShownPassword()).toHaveLength(21);
  });
});

describe('passphrase mode', () => {
  it.each<[string, () => Promise<void>, RegExp]>([
    ['word count', () => moveSlider('Words', 3), /^[a-z]+(-[a-z]+){2}$/],
    ['separator', () => selectOption('Dot'), /^[a-z]+(\.[a-z]+){4}$/],
    ['capital letters', () => toggleSwitch('Capitalise'), /^[A-Z][a-z]+(-[A-Z][a-z]+){4}$/],
    ['digit', () => toggleSwitch('Add a digit'), /^\D+\d\D*$/],
  ])('applies the %s option', async (_description, changeOption, expectedPattern) => {
    await selectOptionInGroup('Mode', 'Passphrase');

    await changeOption();

    expect(getShownPassword()).toMatch(expectedPattern);
  });
});

describe('Copy', () => {
  it('starts the countdown', async () => {
    await pressButton('Copy');

    expect(screen.getByText('Clears in 60 s')).toBeOnTheScreen();
  });

  it('shows no countdown for the new password after a restart', async () => {
    await pressButton('Copy');

    await restartApp(adapters);
    await selectTab('Generator');

    expect(screen.queryByText(/^Clears in/)).toBeNull();
  });

  it('announces the copy', async () => {
    await pressButton('Copy');

    expect(listAnnouncements()).toEqual([expect.stringMatching(/copied/i)]);
  });

  it('does not present a regenerated password as copied', async () => {
    await pressButton('Copy');

    await pressButton('Regenerate');

    expect(queryButton('Copied')).toBeNull();
  });
});

describe('history', () => {
  it('omits a password that was not copied', async () => {
    await pressButton('Copied passwords');

    expect(getHeading('Nothing copied yet')).toBeOnTheScreen();
  });

  it('copies an earlier password again', async () => {
    const firstPassword = getShownPassword();
    await pressButton('Copy');
    await pressButton('Regenerate');
    await pressButton('Copy');

    await pressButton('Copied passwords');
    await pressLastButton('Copy password');

    expect(adapters.clipboard.getText()).toBe(firstPassword);
  });

  it('is not said to hold the password after Clear history', async () => {
    await pressButton('Copy');
    expect(screen.getByText('Saved in your history')).toBeOnTheScreen();
    await pressButton('Copied passwords');

    await pressButton('Clear history');
    await pressButton('Clear');
    await pressButton('Back');

    expect(screen.queryByText('Saved in your history')).toBeNull();
  });

  it('is not cleared by a double tap that lands on the confirmation', async () => {
    await pressButton('Copy');
    await pressButton('Copied passwords');

    await doubleTapButton('Clear history', 'Clear');

    expect(getHeading('Clear 1 password?')).toBeOnTheScreen();
  });

  it('is cleared after a confirmation', async () => {
    await pressButton('Copy');
    await pressButton('Copied passwords');

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(getHeading('Nothing copied yet')).toBeOnTheScreen();
  });
});
