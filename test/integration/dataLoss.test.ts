import './nativeModules/mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { EMPTY_VAULT } from '../../src/domain/vault/vault';
import type { Stores } from '../../src/stores/createStores';
import { answerPrompt, launchNativeApp, setUpNativeApp, waitUntilSettled } from './nativeApp';

const getVault = ({ vaultStore }: Stores) => vaultStore.getState().vault;

/** Returns an app whose one credential has a password that is only on this phone. */
async function setUpRefreshedApp(): Promise<Stores> {
  const app = await setUpNativeApp();
  const [{ id }] = getVault(app).credentials;
  await app.refreshActions.preparePassword(id);
  await app.refreshActions.markAsUpdated(id, getVault(app).credentials[0].pendingPassword.value);
  await waitUntilSettled();
  return app;
}

describe('a launch with a database that comes back empty', () => {
  it('has the refreshed password and reports the loss', async () => {
    const [{ password }] = getVault(await setUpRefreshedApp()).credentials;
    await AsyncStorage.clear();

    const app = await launchNativeApp();
    await answerPrompt('accept');

    expect(getVault(app)).toMatchObject({ credentials: [{ password }], dataLoss: { isTotal: true } });
  });

  it('is locked', async () => {
    await setUpRefreshedApp();
    await AsyncStorage.clear();

    expect((await launchNativeApp()).lockStore.getState().lockStatus).toBe('locked');
  });

  it('is a new installation after Delete all data', async () => {
    await (await setUpRefreshedApp()).appActions.deleteAllData();

    expect(getVault(await launchNativeApp())).toEqual(EMPTY_VAULT);
  });
});

it('loses nothing when a save follows the loss of the database in a running app', async () => {
  const app = await setUpNativeApp();
  await AsyncStorage.clear();

  await app.generatorStore.getState().updateSettings({ length: 24 });

  expect(getVault(await launchNativeApp())).toEqual(getVault(app));
});
