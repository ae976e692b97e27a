import { screen } from '@testing-library/react-native';
import { launchApp, runAndSettle } from '../../../../test/app/renderApp';
import {
  getButton,
  getHeading,
  getShownPassword,
  listAnnouncements,
  queryButton,
} from '../../../../test/app/screenQueries';
import { copyAndMarkAsUpdated, openQueueRow, pressButton } from '../../../../test/app/userSteps';
import { buildStepCredential } from '../../../../test/fixtures/planCredentials';

const BANK = buildStepCredential('chase.com');
const CREDENTIALS = [BANK, buildStepCredential('netflix.com')];
const IMPORTED_FILE = { kind: 'imported', name: 'passwords.csv', uri: null };

async function finishKeyStage(vault = {}) {
  await launchApp(CREDENTIALS, vault);
  await openQueueRow('Chase');
  await copyAndMarkAsUpdated();
}

describe('the end of a stage', () => {
  it('is announced', async () => {
    await finishKeyStage();

    expect(listAnnouncements()).toContain('Key accounts done. 1 has a new password.');
  });

  it('leads to the first step of the next stage', async () => {
    await finishKeyStage();

    await pressButton('Go on to everyday accounts');

    expect(getHeading('Netflix')).toBeOnTheScreen();
  });

  it('leads to the queue', async () => {
    await finishKeyStage();

    await pressButton('That’s enough for today');

    expect(getHeading('Queue')).toBeOnTheScreen();
  });

  it('leads to the accounts of the stage', async () => {
    await finishKeyStage();

    await pressButton('See these accounts');

    expect(getButton(/^Chase/)).toHaveTextContent(/Refreshed today/);
  });

  it('is withdrawn by Undo', async () => {
    await finishKeyStage();

    await pressButton('Undo');

    expect(screen.queryByText('Key accounts done')).toBeNull();
    expect(getHeading('Chase')).toBeOnTheScreen();
  });

  it('is withdrawn when a late breach result reopens a step', async () => {
    const { breachSource } = await launchApp(CREDENTIALS);
    await openQueueRow('Chase');
    breachSource.setBreachCount(getShownPassword(), 4);
    breachSource.holdResponses();
    await copyAndMarkAsUpdated();

    await runAndSettle(() => breachSource.releaseResponses());

    expect(getHeading('0 of 1 key account done')).toBeOnTheScreen();
    expect(getButton('Continue with Chase')).toBeOnTheScreen();
  });
});

describe('Before you stop', () => {
  it.each([
    [/^1 may be only on this phone/, 'Save updated passwords'],
    [/^Turn on two-step sign-in/, 'Two-step sign-in'],
    [/^Delete the exported file/, 'Delete the export'],
  ])('opens the task %s', async (buttonName, expectedHeading) => {
    await finishKeyStage({ plaintextFiles: [IMPORTED_FILE] });

    await pressButton(buttonName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('omits the export once it is deleted', async () => {
    await finishKeyStage({ plaintextFiles: [] });

    expect(getHeading('Before you stop')).toBeOnTheScreen();
    expect(queryButton(/^Delete the exported file/)).toBeNull();
  });

  it('is absent when no task applies', async () => {
    await launchApp(CREDENTIALS, { twoStepCredentialIds: [BANK.id] });
    await openQueueRow('Chase');

    await pressButton('Skip for now');

    expect(screen.getByText('1 was skipped.')).toBeOnTheScreen();
    expect(screen.queryByText('Before you stop')).toBeNull();
  });
});
