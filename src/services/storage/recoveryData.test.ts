import { buildCredential, buildRefreshedCredential, NOW } from '../../../test/fixtures/buildCredential';
import {
  buildVault,
  createStoragePorts,
  listCredentialRowKeys,
  listRowKeys,
  openRepository,
  readDeviceState,
  reopenVault,
  sortCredentials,
  storeVault,
} from '../../../test/fixtures/storedDataSetup';
import { hasLocalPassword } from '../../domain/credential/passwords';
import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import { MANIFEST_KEY } from './storedFormat';
import { createVaultRepository } from './vaultRepository';

const IMPORTED = buildCredential();
const REFRESHED = buildRefreshedCredential('Summer2024');
const SHOWN = buildCredential({
  pendingPassword: { kind: 'generated', value: 'Qd4nVu8sX!e2', isCopied: false, optionsKey: '' },
});
const VAULT: Vault = {
  ...EMPTY_VAULT,
  credentials: [IMPORTED, REFRESHED, SHOWN],
  generatorHistory: [{ password: 'copper-maple-ladder', createdAt: NOW }],
  isLockEnabled: true,
};
const VAULT_WITHOUT_REFRESHED: Vault = { ...VAULT, credentials: [IMPORTED, SHOWN] };
const RECOVERED_VAULT: Vault = {
  ...VAULT,
  credentials: [REFRESHED, SHOWN],
  dataLoss: { isTotal: true, hasRecoveryData: true },
};
const DEVICE_ERROR = { kind: 'unreadable', reason: 'deviceError' };

describe('a lost database', () => {
  async function loseDatabase(vault = VAULT) {
    const { ports, repository } = await storeVault(vault);
    ports.storage.loseDatabase();
    return { ports, repository };
  }

  it('opens with the local passwords, the generator history and the lock setting', async () => {
    expect(await reopenVault((await loseDatabase()).ports)).toEqual(RECOVERED_VAULT);
  });

  it('is reported when there was no local password', async () => {
    const { ports } = await loseDatabase(buildVault(3));

    expect(await reopenVault(ports)).toMatchObject({ credentials: [], dataLoss: { isTotal: true } });
  });

  it('is not overwritten by the load', async () => {
    const { ports } = await loseDatabase();
    const expectedState = readDeviceState(ports);

    await reopenVault(ports);

    expect(readDeviceState(ports)).toEqual(expectedState);
  });

  it.each([0, 1, 5])('is recovered again after a save is interrupted at write %i', async (writeCount) => {
    const { ports } = await loseDatabase();
    const repository = await openRepository(ports);
    ports.storage.interruptAfterWrites(writeCount);

    await repository.saveVault({ ...RECOVERED_VAULT, dataLoss: null });

    expect(await reopenVault(ports)).toEqual(RECOVERED_VAULT);
  });

  it('is rewritten whole by the next save of a running app', async () => {
    const { ports, repository } = await loseDatabase();

    await repository.saveVault(VAULT_WITHOUT_REFRESHED);

    expect(await reopenVault(ports)).toEqual(VAULT_WITHOUT_REFRESHED);
  });

  it('is unreadable, not empty, when the recovery file cannot be read', async () => {
    const { ports } = await loseDatabase();
    ports.recoveryFile.failReads();

    expect(await createVaultRepository(ports).loadVault()).toEqual(DEVICE_ERROR);
  });

  it('is unreadable, not empty, when the recovery file has a newer format', async () => {
    const { ports } = await loseDatabase();
    await ports.recoveryFile.writeText('{"version":3}');

    expect(await createVaultRepository(ports).loadVault()).toMatchObject({ reason: 'newerFormat' });
  });
});

describe('one lost row', () => {
  const largeVault = sortCredentials({
    ...VAULT,
    credentials: [
      ...buildVault(200).credentials,
      ...buildVault(100, { passwordOrigin: 'local' }).credentials,
    ],
  });

  async function reopenWithoutEachRow(): Promise<Vault[]> {
    const { ports } = await storeVault(largeVault);
    const vaults: Vault[] = [];
    for (const [key, value] of Object.entries(ports.storage.getEntries())) {
      await ports.storage.removeItems([key]);
      vaults.push(await reopenVault(ports));
      await ports.storage.setItem(key, value);
    }
    return vaults;
  }

  it('is reported and loses no local password or lock setting, whichever row it is', async () => {
    const selectLocalData = ({ credentials, generatorHistory, isLockEnabled, dataLoss }: Vault) => ({
      passwords: credentials.filter(hasLocalPassword).map(({ password }) => password),
      generatorHistory,
      isLockEnabled,
      isReported: dataLoss !== null,
    });

    const vaults = await reopenWithoutEachRow();

    expect(vaults.map(selectLocalData)).toEqual(
      vaults.map(() => ({ ...selectLocalData(largeVault), isReported: true })),
    );
  }, 30_000);

  it('leaves the credentials of the other rows', async () => {
    const { ports } = await storeVault(VAULT);
    await ports.storage.removeItems([listCredentialRowKeys(ports)[1]]);

    expect(await reopenVault(ports)).toEqual({
      ...VAULT,
      dataLoss: { isTotal: false, hasRecoveryData: true },
    });
  });

  it('is no longer referenced after a save', async () => {
    const { ports } = await storeVault(VAULT);
    await ports.storage.removeItems([listRowKeys(ports)[0]]);
    const repository = createVaultRepository(ports);
    const { vault } = await repository.loadVault();

    await repository.saveVault({ ...vault, dataLoss: null });

    expect(await reopenVault(ports)).toEqual(VAULT);
  });

  it('is not assumed when a row is missing after its read failed, as on iOS', async () => {
    const { ports } = await storeVault(VAULT, 'ios');
    const repository = createVaultRepository(ports);
    ports.storage.failReads();
    await repository.loadVault();
    ports.storage.restore();
    await ports.storage.removeItems([listCredentialRowKeys(ports)[0]]);

    expect(await repository.loadVault()).toEqual(DEVICE_ERROR);
  });
});

describe('the recovery file', () => {
  it('is not rewritten for a change to a credential without a local password', async () => {
    const { ports, repository } = await storeVault(VAULT);
    const expectedText = ports.recoveryFile.getText();

    await repository.saveVault({ ...VAULT, credentials: [REFRESHED, SHOWN] });

    expect(ports.recoveryFile.getText()).toBe(expectedText);
  });

  it('lacks a deleted credential', async () => {
    const { ports, repository } = await storeVault(VAULT);
    await repository.saveVault(VAULT_WITHOUT_REFRESHED);

    ports.storage.loseDatabase();

    expect((await reopenVault(ports)).credentials).toEqual([SHOWN]);
  });

  it('retains a credential whose deletion failed at the commit', async () => {
    const { ports, repository } = await storeVault(VAULT);
    jest.spyOn(ports.storage, 'setItem').mockRejectedValueOnce(new Error('Injected manifest write failure'));
    await repository.saveVault(VAULT_WITHOUT_REFRESHED);

    ports.storage.loseDatabase();

    expect(await reopenVault(ports)).toEqual(RECOVERED_VAULT);
  });

  it('fails the save of a new password when it cannot be written', async () => {
    const { ports, repository } = await storeVault(VAULT_WITHOUT_REFRESHED);
    ports.recoveryFile.failWrites();

    expect(await repository.saveVault(VAULT)).toBe('failed');
    expect(await reopenVault(ports)).toEqual(VAULT_WITHOUT_REFRESHED);
  });

  it('is brought up to date by a load, after a process ended between its write and the commit', async () => {
    const { ports, repository } = await storeVault(VAULT);
    const committedEntries = Object.entries(ports.storage.getEntries());
    await repository.saveVault(VAULT_WITHOUT_REFRESHED);
    await ports.storage.setItems(committedEntries);

    await reopenVault(ports);

    ports.storage.loseDatabase();
    expect(await reopenVault(ports)).toEqual(RECOVERED_VAULT);
  });

  it('neither blocks a whole database nor is overwritten when its read fails', async () => {
    const { ports } = await storeVault(VAULT);
    const expectedState = readDeviceState(ports);
    ports.recoveryFile.failReads();

    expect(await createVaultRepository(ports).loadVault()).toMatchObject({ vault: { dataLoss: null } });
    expect(readDeviceState(ports)).toEqual(expectedState);
  });

  it('recovers from a lost manifest', async () => {
    const { ports } = await storeVault(VAULT);
    await ports.storage.removeItems([MANIFEST_KEY]);

    expect(await reopenVault(ports)).toEqual(RECOVERED_VAULT);
  });
});

describe('a new installation', () => {
  const addKey = async ({ cryptoProvider, keyStore }) => keyStore.setKey(await cryptoProvider.generateKey());
  const addFile = async ({ recoveryFile }) =>
    recoveryFile.writeText((await storeVault(VAULT)).ports.recoveryFile.getText());

  it.each([
    ['a key that outlived an uninstall', [addKey]],
    ['the recovery file of another phone', [addFile]],
    ['both', [addKey, addFile]],
  ])('opens as empty with %s', async (_description, steps) => {
    const ports = createStoragePorts('ios');
    await Promise.all(steps.map((runStep) => runStep(ports)));

    expect(await reopenVault(ports)).toEqual(EMPTY_VAULT);
  });
});
