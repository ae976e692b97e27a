import { createStoragePorts, reopenVault } from '../../../test/fixtures/storedDataSetup';
import storedDataVersion1 from '../../../test/fixtures/storedDataVersion1.json';
import { VERSION_1_VAULT } from '../../../test/fixtures/storedDataVersion1Vault';

// The fixture stands for the data on users' phones. When this test fails, add a migration; never regenerate it.
it('opens stored data of format version 1', async () => {
  const ports = createStoragePorts();
  await ports.keyStore.setKey(storedDataVersion1.key);
  await ports.storage.setItems(Object.entries(storedDataVersion1.entries));

  expect(await reopenVault(ports)).toEqual(VERSION_1_VAULT);
});
