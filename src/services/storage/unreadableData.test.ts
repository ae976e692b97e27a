import {
  buildVault,
  listRowKeys,
  readDeviceState,
  reopenVault,
  type StoragePorts,
  storeVault,
} from '../../../test/fixtures/storedDataSetup';
import { EMPTY_VAULT } from '../../domain/vault/vault';
import { buildAssociatedData, FORMAT_VERSION, MANIFEST_KEY } from './storedFormat';
import { createVaultRepository, type UnreadableReason } from './vaultRepository';

type CauseFault = (ports: StoragePorts) => Promise<void> | void;

function getRow(ports: StoragePorts, index: number): { key: string; value: string } {
  const key = listRowKeys(ports).at(index)!;
  return { key, value: ports.storage.getEntries()[key]! };
}

async function changeByte({ storage }: StoragePorts, key: string): Promise<void> {
  const value = storage.getEntries()[key]!;
  const index = Math.floor(value.length / 2);
  await storage.setItem(
    key,
    value.slice(0, index) + (value[index] === 'A' ? 'B' : 'A') + value.slice(index + 1),
  );
}

async function swapRows(ports: StoragePorts): Promise<void> {
  const [left, right] = [getRow(ports, -1), getRow(ports, -2)];
  await ports.storage.setItems([
    [left.key, right.value],
    [right.key, left.value],
  ]);
}

async function storeInvalidCredential(ports: StoragePorts): Promise<void> {
  const { key } = getRow(ports, -1);
  const associatedData = buildAssociatedData(FORMAT_VERSION, key.replace(/\.0$/, ''));
  await ports.storage.setItem(
    key,
    await ports.cryptoProvider.encrypt('[{"id":"1"}]', ports.keyStore.getStoredKey()!, associatedData),
  );
}

async function loseManifestAndRecoveryFile({ recoveryFile, storage }: StoragePorts): Promise<void> {
  await storage.removeItems([MANIFEST_KEY]);
  await recoveryFile.deleteFile();
}

async function createFaultyPorts(causeFault: CauseFault): Promise<StoragePorts> {
  const { ports } = await storeVault(buildVault(3));
  await causeFault(ports);
  return ports;
}

describe.each<[string, UnreadableReason, CauseFault]>([
  ['a changed byte in a row', 'corrupted', (ports) => changeByte(ports, getRow(ports, -1).key)],
  ['a changed byte in the manifest', 'corrupted', (ports) => changeByte(ports, MANIFEST_KEY)],
  ['swapped rows', 'corrupted', swapRows],
  ['a lost manifest and no recovery file', 'corrupted', loseManifestAndRecoveryFile],
  ['a manifest that is not JSON', 'corrupted', ({ storage }) => storage.setItem(MANIFEST_KEY, '{"vers')],
  ['an authentic row with an invalid credential', 'corrupted', storeInvalidCredential],
  [
    'another key',
    'corrupted',
    async (ports) => ports.keyStore.setKey(await ports.cryptoProvider.generateKey()),
  ],
  ['a lost key', 'missingKey', ({ keyStore }) => keyStore.deleteKey()],
  ['a newer format', 'newerFormat', ({ storage }) => storage.setItem(MANIFEST_KEY, '{"version":3}')],
  ['a keystore exception', 'deviceError', ({ keyStore }) => keyStore.failReads()],
  ['a storage exception', 'deviceError', ({ storage }) => storage.failReads()],
])('a storage with %s', (_description, reason, causeFault) => {
  it(`is unreadable with the reason ${reason}`, async () => {
    const ports = await createFaultyPorts(causeFault);

    expect(await createVaultRepository(ports).loadVault()).toEqual({ kind: 'unreadable', reason });
  });

  it('is changed neither by the load nor by a save', async () => {
    const ports = await createFaultyPorts(causeFault);
    const expectedState = readDeviceState(ports);
    const repository = createVaultRepository(ports);

    await repository.loadVault();

    await expect(repository.saveVault(EMPTY_VAULT)).rejects.toThrow('requires a loaded or erased vault');
    expect(readDeviceState(ports)).toEqual(expectedState);
  });
});

describe('recovery from unreadable data', () => {
  it('loads on a retry after a keystore exception ends', async () => {
    const vault = buildVault(1);
    const { ports, repository } = await storeVault(vault);
    ports.keyStore.failReads();
    await repository.loadVault();
    ports.keyStore.restore();

    expect(await repository.loadVault()).toEqual({ kind: 'loaded', vault });
  });

  it.each([
    ['a row', (ports) => getRow(ports, -1).key],
    ['the manifest', () => MANIFEST_KEY],
  ])('salvages a local password after a changed byte in %s', async (_description, getKey) => {
    const vault = buildVault(1, { passwordOrigin: 'local' });
    const { ports, repository } = await storeVault(vault);
    await changeByte(ports, getKey(ports));

    expect(await repository.loadVault('salvage')).toMatchObject({
      vault: { credentials: vault.credentials, dataLoss: { hasRecoveryData: true } },
    });
  });

  it('salvages nothing with another key', async () => {
    const { ports, repository } = await storeVault(buildVault(1));
    await ports.keyStore.setKey(await ports.cryptoProvider.generateKey());

    expect(await repository.loadVault('salvage')).toEqual({ kind: 'unreadable', reason: 'corrupted' });
  });

  it('accepts saves after an erase', async () => {
    const vault = buildVault(1);
    const { ports, repository } = await storeVault(buildVault(3));
    await ports.keyStore.deleteKey();
    await repository.loadVault();
    await repository.eraseVault();

    await repository.saveVault(vault);

    expect(await reopenVault(ports)).toEqual(vault);
  });
});
