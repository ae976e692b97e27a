import { screen } from '@testing-library/react-native';
import { createAdapters, renderApp, restartApp } from '../../../../test/app/renderApp';
import { deleteAllData, pressButton } from '../../../../test/app/userSteps';
import { buildCredential, buildRefreshedCredential } from '../../../../test/fixtures/buildCredential';
import { listCredentialRowKeys, readDeviceState } from '../../../../test/fixtures/storedDataSetup';

const TOTAL_LOSS_TITLE = 'Import your logins again';

function createStoredAdapters() {
  const credentials = [buildCredential(), buildRefreshedCredential('Summer2024')];
  return createAdapters({ credentials, isLockEnabled: true });
}

describe('after the database is lost', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await createStoredAdapters();
    adapters.storage.loseDatabase();
  });

  it('says what happened and how many new passwords remain', async () => {
    await renderApp(adapters);

    expect(screen.getByText(TOTAL_LOSS_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/still has the 1 password /)).toBeOnTheScreen();
  });

  it('shows the lock first', async () => {
    adapters.authenticator.setResult('cancelled');

    await renderApp(adapters);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.queryByText(TOTAL_LOSS_TITLE)).toBeNull();
  });

  it('shows the message again after a restart without Continue', async () => {
    await renderApp(adapters);

    await restartApp(adapters);

    expect(screen.getByText(TOTAL_LOSS_TITLE)).toBeOnTheScreen();
  });

  it('does not show the message after Continue and a restart', async () => {
    await renderApp(adapters);
    await pressButton('Continue');

    await restartApp(adapters);

    expect(screen.queryByText(TOTAL_LOSS_TITLE)).toBeNull();
  });

  it('continues although the save fails', async () => {
    await renderApp(adapters);
    adapters.storage.failWrites();

    await pressButton('Continue');

    expect(screen.queryByText(TOTAL_LOSS_TITLE)).toBeNull();
  });
});

it('opens the remaining data after a damaged row, on request', async () => {
  const adapters = await createStoredAdapters();
  await adapters.storage.setItem(listCredentialRowKeys(adapters)[0], 'AAAA');
  await renderApp(adapters);

  await pressButton('Open what’s left');

  expect(screen.getByText('Some saved data is missing')).toBeOnTheScreen();
});

it('finishes a failed deletion on request', async () => {
  const adapters = await createStoredAdapters();
  await renderApp(adapters);
  adapters.storage.failWrites();
  await deleteAllData();
  adapters.storage.restore();

  await pressButton('Finish deleting');

  expect(readDeviceState(adapters)).toEqual({ entries: {}, key: null, fileText: null });
});
