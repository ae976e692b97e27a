import type { FakePlatform } from '../../../test/fakes/fakePlatform';
import {
  buildVault,
  createStoragePorts,
  listRowKeys,
  openRepository,
  reopenVault,
  SETTING_COUNT,
  sortCredentials,
  type StoragePorts,
  storeVault,
} from '../../../test/fixtures/storedDataSetup';
import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import type { VaultRepository } from './vaultRepository';

/** Each note needs two rows, so that an interruption can fall inside a segment on iOS. */
const LONG_NOTE = 'n'.repeat(400_000);
const OLD_VAULT = sortCredentials(buildVault(2, { note: LONG_NOTE }));
const NEW_VAULT = sortCredentials({
  ...EMPTY_VAULT,
  credentials: [...OLD_VAULT.credentials.slice(1), ...buildVault(2, { note: LONG_NOTE }).credentials],
  isLockEnabled: true,
});

interface InterruptedSave {
  ports: StoragePorts;
  repository: VaultRepository;
  result: 'saved' | 'failed';
}

async function prepareStorage(
  platform: FakePlatform,
  initialVault: Vault | null,
): Promise<Omit<InterruptedSave, 'result'>> {
  if (initialVault !== null) return storeVault(initialVault, platform);
  const ports = createStoragePorts(platform);
  return { ports, repository: await openRepository(ports) };
}

/** Saves `NEW_VAULT` once for each write that the save makes, on a new storage that fails from that write on. */
async function interruptAtEachWrite(
  platform: FakePlatform,
  initialVault: Vault | null,
): Promise<InterruptedSave[]> {
  const saves: InterruptedSave[] = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const { ports, repository } = await prepareStorage(platform, initialVault);
    const initialWriteCount = ports.storage.getWriteCount();
    ports.storage.interruptAfterWrites(writeCount);
    const result = await repository.saveVault(NEW_VAULT);
    ports.storage.restore();
    if (ports.storage.getWriteCount() - initialWriteCount < writeCount) return saves;
    saves.push({ ports, repository, result });
  }
}

/** Makes the next manifest write reject after it is applied. `afterWrite` can inject further failures. */
function rejectAfterManifestWrite({ storage }: StoragePorts, afterWrite?: () => void): void {
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    afterWrite?.();
    throw new Error('Injected failure after an applied write');
  });
}

describe.each<[FakePlatform, string, Vault | null]>([
  ['ios', 'a first save', null],
  ['ios', 'a later save', OLD_VAULT],
  ['android', 'a first save', null],
  ['android', 'a later save', OLD_VAULT],
])('on %s, %s interrupted at each write', (platform, _description, initialVault) => {
  const expectedVaultByResult = { failed: initialVault ?? EMPTY_VAULT, saved: NEW_VAULT };

  it('reopens as the old state when it failed and as the new state when it succeeded', async () => {
    const saves = await interruptAtEachWrite(platform, initialVault);

    const reopenedVaults = await Promise.all(saves.map(({ ports }) => reopenVault(ports)));

    expect(new Set(saves.map(({ result }) => result))).toEqual(new Set(['failed', 'saved']));
    expect(reopenedVaults).toEqual(saves.map(({ result }) => expectedVaultByResult[result]));
  });

  it('succeeds on a retry in the same process', async () => {
    const saves = await interruptAtEachWrite(platform, initialVault);

    await Promise.all(saves.map(({ repository }) => repository.saveVault(NEW_VAULT)));

    expect(await Promise.all(saves.map(({ ports }) => reopenVault(ports)))).toEqual(
      saves.map(() => NEW_VAULT),
    );
  });

  it('leaves no orphaned row after a restart and another save', async () => {
    const saves = await interruptAtEachWrite(platform, initialVault);

    await Promise.all(saves.map(async ({ ports }) => (await openRepository(ports)).saveVault(EMPTY_VAULT)));

    expect(saves.map(({ ports }) => listRowKeys(ports).length)).toEqual(saves.map(() => SETTING_COUNT));
  });
});

describe('a manifest write that rejects although it was applied', () => {
  it('is rolled back, so the failed save keeps the previous state', async () => {
    const { ports, repository } = await storeVault(OLD_VAULT);
    rejectAfterManifestWrite(ports);

    expect(await repository.saveVault(NEW_VAULT)).toBe('failed');
    expect(await reopenVault(ports)).toEqual(OLD_VAULT);
  });

  it('reopens as the new state when the rollback is interrupted', async () => {
    const { ports, repository } = await storeVault(OLD_VAULT);
    rejectAfterManifestWrite(ports, ports.storage.failWrites);

    await repository.saveVault(NEW_VAULT);

    expect(await reopenVault(ports)).toEqual(NEW_VAULT);
  });

  it('retains its rows while only the manifest cannot be written', async () => {
    const { ports, repository } = await storeVault(OLD_VAULT);
    rejectAfterManifestWrite(ports);
    jest.spyOn(ports.storage, 'setItem').mockRejectedValue(new Error('Injected manifest write failure'));
    await repository.saveVault(NEW_VAULT);

    await repository.saveVault(buildVault(1));

    expect(await reopenVault(ports)).toEqual(NEW_VAULT);
  });

  it('does not affect a later save that reuses the previous segments', async () => {
    const laterVault = { ...OLD_VAULT, isLockEnabled: false };
    const { ports, repository } = await storeVault(OLD_VAULT);
    rejectAfterManifestWrite(ports, ports.storage.failWrites);
    await repository.saveVault(NEW_VAULT);
    ports.storage.restore();

    await repository.saveVault(laterVault);

    expect(await reopenVault(ports)).toEqual(laterVault);
  });
});

describe('a failing clean-up', () => {
  it('does not fail the save or the next one', async () => {
    const { ports, repository } = await storeVault(buildVault(1));
    jest.spyOn(ports.storage, 'removeItems').mockRejectedValue(new Error('Injected removal failure'));

    const results = [await repository.saveVault(OLD_VAULT), await repository.saveVault(NEW_VAULT)];

    expect(results).toEqual(['saved', 'saved']);
    expect(await reopenVault(ports)).toEqual(NEW_VAULT);
  });

  it('is completed by the next save', async () => {
    const { ports, repository } = await storeVault(OLD_VAULT);
    jest.spyOn(ports.storage, 'removeItems').mockRejectedValueOnce(new Error('Injected removal failure'));
    await repository.saveVault(EMPTY_VAULT);

    await repository.saveVault(EMPTY_VAULT);

    expect(listRowKeys(ports)).toHaveLength(SETTING_COUNT);
  });
});
