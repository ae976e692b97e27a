import '../../test/stores/mockDictionary';
import { getVault, restartApp, setUpApp, type TestApp } from '../../test/stores/testApp';

async function copyGeneratedPasswords({ generatorStore }: TestApp, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    generatorStore.getState().regeneratePassword();
    await generatorStore.getState().copyPassword();
  }
}

describe('the generator', () => {
  it('retains the last 20 copied values over a restart', async () => {
    const app = await setUpApp();
    await copyGeneratedPasswords(app, 21);

    const { generatorHistory } = getVault(await restartApp(app));

    expect(generatorHistory).toHaveLength(20);
    expect(generatorHistory[0].password).toBe(app.adapters.clipboard.getText());
  });

  it('copies nothing when the history cannot be saved', async () => {
    const app = await setUpApp();
    app.adapters.storage.failWrites();

    await copyGeneratedPasswords(app, 1);

    expect(app.adapters.clipboard.getText()).toBe('');
  });

  it('copies a password that the history has when nothing can be saved', async () => {
    const app = await setUpApp();
    await copyGeneratedPasswords(app, 1);
    app.adapters.clipboard.copyFromOtherApp('shopping list');
    app.adapters.storage.failWrites();

    await app.generatorStore.getState().copyPassword();

    expect(app.adapters.clipboard.getText()).toBe(app.generatorStore.getState().password);
  });

  it('clears its history', async () => {
    const app = await setUpApp();
    await copyGeneratedPasswords(app, 1);

    await app.generatorStore.getState().clearHistory();

    expect(getVault(app).generatorHistory).toEqual([]);
  });

  it('stores the last of several concurrent settings changes', async () => {
    const app = await setUpApp();
    const { updateSettings } = app.generatorStore.getState();

    await Promise.all([updateSettings({ length: 22 }), updateSettings({ length: 24 })]);

    expect((await restartApp(app)).generatorStore.getState().password).toHaveLength(24);
  });

  it('returns to the stored settings when their save fails', async () => {
    const app = await setUpApp();
    app.adapters.storage.failWrites();

    await app.generatorStore.getState().updateSettings({ length: 24 });

    expect(app.generatorStore.getState()).toMatchObject({
      unsavedSettings: null,
      password: expect.stringMatching(/^.{20}$/),
    });
  });
});
