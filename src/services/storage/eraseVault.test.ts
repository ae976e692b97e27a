import {
  buildVault,
  readDeviceState,
  reopenVault,
  type StoragePorts,
  storeVault,
} from '../../../test/fixtures/storedDataSetup';
import { EMPTY_VAULT } from '../../domain/vault/vault';
import { createVaultRepository } from './vaultRepository';

const VAULT = buildVault(5, { passwordOrigin: 'local' });
const NO_DATA = { entries: {}, key: null, fileText: null };

describe('eraseVault', () => {
  it('deletes the key, the recovery file and every row, including orphans', async () => {
    const { ports, repository } = await storeVault(VAULT);
    await ports.storage.setItem('vault.segment.orphan.0', 'AAAA');

    expect(await repository.eraseVault()).toBe('erased');
    expect(readDeviceState(ports)).toEqual(NO_DATA);
  });

  it('succeeds on a disk that is too full for the marker', async () => {
    const { ports, repository } = await storeVault(VAULT);
    jest.spyOn(ports.recoveryFile, 'writeText').mockRejectedValue(new Error('Injected full disk'));

    expect(await repository.eraseVault()).toBe('erased');
    expect(readDeviceState(ports)).toEqual(NO_DATA);
  });

  it('removes the rows although the key cannot be deleted', async () => {
    const { ports, repository } = await storeVault(VAULT);
    ports.keyStore.failWrites();

    await repository.eraseVault();

    expect(ports.storage.getEntries()).toEqual({});
  });

  it('is followed by saves that write everything under a new key', async () => {
    const vault = buildVault(1);
    const { ports, repository } = await storeVault(vault);
    const previousKey = ports.keyStore.getStoredKey();
    await repository.eraseVault();

    await repository.saveVault(vault);

    expect(ports.keyStore.getStoredKey()).not.toBe(previousKey);
    expect(await reopenVault(ports)).toEqual(vault);
  });
});

describe.each<[string, (ports: StoragePorts) => unknown]>([
  ['the deletion of the key', ({ keyStore }) => keyStore.failWrites()],
  ['the removal of the first row', ({ storage }) => storage.interruptAfterWrites(0)],
  ['the removal of a later row', ({ storage }) => storage.interruptAfterWrites(12)],
  [
    'the deletion of the recovery file',
    ({ recoveryFile }) => {
      const error = new Error('Injected deletion failure');
      jest.spyOn(recoveryFile, 'deleteFile').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    },
  ],
])('an erase that fails at %s', (_description, injectFailure) => {
  async function failErase() {
    const { ports, repository } = await storeVault(VAULT, 'ios');
    injectFailure(ports);
    return { ports, repository, result: await repository.eraseVault() };
  }

  it('reports the failure', async () => {
    expect((await failErase()).result).toBe('failed');
  });

  it('makes later saves fail', async () => {
    const { ports, repository } = await failErase();
    ports.storage.restore();
    ports.keyStore.restore();

    expect(await repository.saveVault(VAULT)).toBe('failed');
  });

  it('is reported as unfinished while the failure lasts', async () => {
    const { repository } = await failErase();

    expect(await repository.loadVault()).toEqual({ kind: 'unreadable', reason: 'unfinishedErase' });
  });

  it('is finished by a load in a later process', async () => {
    const { ports } = await failErase();
    await createVaultRepository(ports).loadVault();

    expect(await reopenVault(ports)).toEqual(EMPTY_VAULT);
    expect(readDeviceState(ports)).toEqual(NO_DATA);
  });
});
