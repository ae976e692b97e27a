import { fireEvent, screen } from '@testing-library/react-native';
import { launchRefresh, pressButtons, readStoredCredential } from '../../../../test/app/refreshSteps';
import { runAndSettle } from '../../../../test/app/renderApp';
import { buildNamedCredential } from '../../../../test/app/sampleCredentials';
import { getButton, getShownPassword, isPrivateField } from '../../../../test/app/screenQueries';
import { copyAndMarkAsUpdated, enterText, pressButton } from '../../../../test/app/userSteps';
import type { FakeAdapters } from '../../../../test/fakes/createFakeAdapters';

const CLUB = buildNamedCredential('Clubhouse', { password: 'Tabby1958!' });
const RAILWAY = buildNamedCredential('Railway', { password: 'Qd4nVu8sX!e2Lm7p' });
const GOOD_PASSWORD = 'wexqoz-4dibfu-Rynhak';

let adapters: FakeAdapters;

const enterPassword = (password: string) => enterText('New password', password);

beforeEach(async () => {
  adapters = await launchRefresh([CLUB, RAILWAY]);
});

describe('Use my own', () => {
  beforeEach(() => pressButtons('Other options', /^Use my own/));

  it('stores the exact text', async () => {
    const password = ' chosen “elsewhere” 42 ';
    await enterPassword(password);
    await pressButton('Use this password');

    await copyAndMarkAsUpdated();

    expect(await readStoredCredential(adapters, CLUB)).toMatchObject({ password });
  });

  it.each([
    ['Password123!', 'A common word with a little added'],
    ['Tabby1959!', 'Too close to your old password'],
    [RAILWAY.password, 'You already use it for Railway'],
    [GOOD_PASSWORD, 'Looks good'],
  ])('says of %s "%s", with no request and no rating of Strong', async (password, expectedTitle) => {
    await enterPassword(password);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText(/strong/i)).toBeNull();
    expect(adapters.breachSource.getRequestedPrefixes()).toEqual([]);
  });

  it.each([
    ['Use mine anyway', /^Tabby1959!$/],
    ['Suggest one that’s easy to type', /^[A-Z][a-z]+\d?(-[A-Z][a-z]+\d?){4}$/],
  ])('after a warning, "%s" shows %s', async (buttonName, expectedPattern) => {
    await enterPassword('Tabby1959!');

    await pressButton(buttonName);

    expect(getShownPassword()).toMatch(expectedPattern);
  });

  it('warns of a breach on submit, before the password is stored', async () => {
    adapters.breachSource.setBreachCount(GOOD_PASSWORD, 52);
    await enterPassword(GOOD_PASSWORD);

    await pressButton('Use this password');

    expect(screen.getByText(/^It appears there 52 times/)).toBeOnTheScreen();
    expect(getShownPassword()).not.toBe(GOOD_PASSWORD);
  });

  it('accepts the password offline', async () => {
    adapters.networkMonitor.setOnline(false);
    await enterPassword(GOOD_PASSWORD);

    await pressButton('Use this password');

    expect(getShownPassword()).toBe(GOOD_PASSWORD);
  });

  it.each<[string, () => Promise<void>]>([
    ['Cancel', () => pressButton('Cancel')],
    ['an edit', () => enterPassword('other text')],
  ])('stores nothing after %s during the lookup', async (_description, interrupt) => {
    const expectedPassword = getShownPassword();
    adapters.breachSource.holdResponses();
    await enterPassword(GOOD_PASSWORD);
    await pressButton('Use this password');

    await interrupt();
    await runAndSettle(adapters.breachSource.releaseResponses);

    expect(getShownPassword()).toBe(expectedPassword);
  });

  it('refuses the current password', async () => {
    await enterPassword(CLUB.password);

    expect(screen.getByText('That’s the current password')).toBeOnTheScreen();
    expect(getButton('Use this password')).toBeDisabled();
  });

  it('retains the typed text when the save fails', async () => {
    adapters.storage.failWrites();
    await enterPassword(GOOD_PASSWORD);

    await pressButton('Use this password');

    expect(screen.getByText(/^Couldn’t save it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(GOOD_PASSWORD);
  });

  it('retains the typed text when the sheet is dismissed', async () => {
    await enterPassword(GOOD_PASSWORD);

    await runAndSettle(() => fireEvent(screen.getByLabelText('Use my own'), 'requestClose'));

    expect(screen.getByLabelText('New password')).toHaveDisplayValue(GOOD_PASSWORD);
  });

  it('disables autocorrection', () => {
    expect(isPrivateField('New password')).toBe(true);
  });
});

describe('I used another', () => {
  const SUBMIT_LABEL = 'Save and mark as updated';

  beforeEach(() => pressButtons('Copy & Open site', 'I used another'));

  it.each([GOOD_PASSWORD, 'Tabby1959!'])('completes the refresh with %s in one tap', async (password) => {
    await enterPassword(password);

    await pressButton(SUBMIT_LABEL);

    expect(await readStoredCredential(adapters, CLUB)).toMatchObject({ password, status: { kind: 'done' } });
  });

  it('records a breached password after its warning', async () => {
    adapters.breachSource.setBreachCount(GOOD_PASSWORD, 52);
    await enterPassword(GOOD_PASSWORD);
    await pressButton(SUBMIT_LABEL);
    expect(screen.getByText('It’s in known leaks')).toBeOnTheScreen();

    await pressButton(SUBMIT_LABEL);

    expect(await readStoredCredential(adapters, CLUB)).toMatchObject({ password: GOOD_PASSWORD });
  });

  it('records the password without waiting for a slow lookup', async () => {
    adapters.breachSource.holdResponses();
    await enterPassword(GOOD_PASSWORD);

    await pressButtons(SUBMIT_LABEL, 'Check for leaks later');

    expect(await readStoredCredential(adapters, CLUB)).toMatchObject({ password: GOOD_PASSWORD });
  });

  it('says that a reused password leaves the credential in To do', async () => {
    await enterPassword(RAILWAY.password);

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText('Clubhouse stays in To do: its new password is reused')).toBeOnTheScreen();
  });
});
