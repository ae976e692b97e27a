import type { FakePlatform } from '../../../../test/fakes/fakePlatform';
import {
  installFixture,
  listRowKeys,
  reopenVault,
  type StoragePorts,
} from '../../../../test/fixtures/storedDataSetup';
import smallFixture from '../../../../test/fixtures/storedDataVersion1.json';
import largeFixture from '../../../../test/fixtures/storedDataVersion1Large.json';
import { hasLocalPassword } from '../../../domain/credential/passwords';
import type { Vault } from '../../../domain/vault/vault';
import { MANIFEST_KEY } from '../storedFormat';
import { createVaultRepository } from '../vaultRepository';

function getStoredVersion({ storage }: StoragePorts): number {
  return JSON.parse(storage.getEntries()[MANIFEST_KEY]).version;
}

/** Returns one device for each write of the migration, on which the storage failed from that write on. */
async function interruptAtEachWrite(platform: FakePlatform): Promise<StoragePorts[]> {
  const devices: StoragePorts[] = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const ports = await installFixture(largeFixture, platform);
    const initialWriteCount = ports.storage.getWriteCount();
    ports.storage.interruptAfterWrites(writeCount);
    await createVaultRepository(ports).loadVault();
    if (ports.storage.getWriteCount() - initialWriteCount < writeCount) return devices;
    devices.push(ports);
  }
}

let expectedVault: Vault;

beforeAll(async () => {
  expectedVault = await reopenVault(await installFixture(largeFixture));
});

it.each<FakePlatform>(['ios', 'android'])(
  'on %s, reopens whole after an interruption at each write',
  async (platform) => {
    const devices = await interruptAtEachWrite(platform);
    const storedVersions = new Set(devices.map(getStoredVersion));

    const reopenedVaults = await Promise.all(devices.map(reopenVault));

    expect(storedVersions).toEqual(new Set([1, 2]));
    expect(reopenedVaults).toEqual(devices.map(() => expectedVault));
  },
  60_000,
);

describe('a completed migration', () => {
  it('retains no row of format version 1', async () => {
    const ports = await installFixture(largeFixture);

    await reopenVault(ports);

    expect(listRowKeys(ports).filter((key) => key in largeFixture.entries)).toEqual([]);
  });

  it('has written the recovery file', async () => {
    const ports = await installFixture(largeFixture);
    await reopenVault(ports);

    ports.storage.loseDatabase();

    expect((await reopenVault(ports)).credentials).toEqual(
      expectedVault.credentials.filter(hasLocalPassword),
    );
  });
});

describe('with a full disk', () => {
  async function loadWithFullDisk() {
    const ports = await installFixture(largeFixture);
    ports.storage.failWrites();
    ports.recoveryFile.failWrites();
    const repository = createVaultRepository(ports);
    return { ports, repository, result: await repository.loadVault() };
  }

  it('opens the data', async () => {
    const { result } = await loadWithFullDisk();

    expect(result.vault.credentials).toHaveLength(expectedVault.credentials.length);
  });

  it('completes with the first save that has space', async () => {
    const { ports, repository, result } = await loadWithFullDisk();
    ports.storage.restore();
    ports.recoveryFile.restore();

    await repository.saveVault(result.vault);

    expect(getStoredVersion(ports)).toBe(2);
    expect(await reopenVault(ports)).toEqual(expectedVault);
  });
});

it('on ios, never shrinks the manifest to an inline value when it rolls back to format version 1', async () => {
  const ports = await installFixture(smallFixture, 'ios');
  const { setItem } = ports.storage;
  jest.spyOn(ports.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    ports.storage.interruptAfterWrites(1);
    throw new Error('Injected failure after an applied write');
  });

  await createVaultRepository(ports).loadVault();

  expect(getStoredVersion(ports)).toBe(1);
});

it('opens the other rows of format version 1 when one is lost, and reports that it had no recovery data', async () => {
  const ports = await installFixture(smallFixture);
  await ports.storage.removeItems([listRowKeys(ports)[1]]);

  expect(await reopenVault(ports)).toMatchObject({
    credentials: [expect.anything()],
    dataLoss: { isTotal: false, hasRecoveryData: false },
  });
});
