// The fixtures stand for the data on users' phones. When a test fails, add a migration; never regenerate them.
import { installFixture, readDeviceState, reopenVault } from '../../../test/fixtures/storedDataSetup';
import version1 from '../../../test/fixtures/storedDataVersion1.json';
import { MIGRATED_VERSION_1_VAULT } from '../../../test/fixtures/storedDataVersion1Vault';
import version2 from '../../../test/fixtures/storedDataVersion2.json';
import { EMPTY_VAULT } from '../../domain/vault/vault';

async function installVersion2() {
  const ports = await installFixture(version2);
  await ports.recoveryFile.writeText(version2.recoveryFile);
  return ports;
}

it('opens stored data of format version 1', async () => {
  expect(await reopenVault(await installFixture(version1))).toEqual(MIGRATED_VERSION_1_VAULT);
});

describe('stored data of format version 2', () => {
  it('opens whole', async () => {
    expect(await reopenVault(await installVersion2())).toEqual({ ...EMPTY_VAULT, ...version2.vault });
  });

  it('is not changed by a load', async () => {
    const ports = await installVersion2();
    const expectedState = readDeviceState(ports);

    await reopenVault(ports);

    expect(readDeviceState(ports)).toEqual(expectedState);
  });

  it('has a recovery file that opens without the database', async () => {
    const ports = await installVersion2();
    ports.storage.loseDatabase();

    expect((await reopenVault(ports)).credentials).toEqual(version2.vault.credentials.slice(0, 2));
  });
});
