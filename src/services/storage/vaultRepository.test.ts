import { buildCredential, buildHistoryEntry, SKIPPED_STATUS } from '../../../test/fixtures/buildCredential';
import {
  buildVault,
  createStoragePorts,
  listRowKeys,
  openRepository,
  readDeviceState,
  reopenVault,
  sortCredentials,
  storeVault,
} from '../../../test/fixtures/storedDataSetup';
import type { RefreshEvent } from '../../domain/progress/refreshEvent';
import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';
import { createVaultRepository, type VaultRepository } from './vaultRepository';

async function loadReadableVault(repository: VaultRepository): Promise<Vault> {
  const result = await repository.loadVault();
  if (result.kind === 'unreadable') throw new Error(`The vault is unreadable: ${result.reason}`);
  return result.vault;
}

function changeFirstCredential(vault: Vault): Vault {
  const [first, ...others] = vault.credentials;
  return { ...vault, credentials: [buildCredential({ ...first, status: SKIPPED_STATUS }), ...others] };
}

function buildEvent(day: number): RefreshEvent {
  const localDate = `2027-01-${day}`;
  return {
    id: `event-${day}`,
    credentialId: 'credential',
    occurredAt: `${localDate}T12:00:00.000Z`,
    localDate,
    action: 'updated',
  };
}

describe('loadVault', () => {
  it('loads a storage without data as the empty vault', async () => {
    expect(await createVaultRepository(createStoragePorts()).loadVault()).toEqual({
      kind: 'loaded',
      vault: EMPTY_VAULT,
    });
  });

  it('writes nothing and creates no key for a storage without data', async () => {
    const ports = createStoragePorts();

    await createVaultRepository(ports).loadVault();

    expect(ports.storage.getWriteCount()).toBe(0);
    expect(ports.keyStore.getStoredKey()).toBeNull();
  });

  it('returns the events in chronological order', async () => {
    const events = Array.from({ length: 20 }, (_, index) => buildEvent(10 + index));
    const { ports } = await storeVault({ ...EMPTY_VAULT, events });

    expect((await reopenVault(ports)).events).toEqual(events);
  });

  it.each([' padded ', 'päss\u0308🔑', 'quote"back\\slash', 'null\0line\r\n', 'lone\ud83dsurrogate'])(
    'returns the password %j exactly',
    async (password) => {
      const { ports } = await storeVault(buildVault(1, { password }));

      expect((await reopenVault(ports)).credentials).toMatchObject([{ password }]);
    },
  );
});

describe('saveVault', () => {
  it('rejects before a load', async () => {
    await expect(createVaultRepository(createStoragePorts()).saveVault(EMPTY_VAULT)).rejects.toThrow(
      'requires a loaded or erased vault',
    );
  });

  it.each<[string, (vault: Vault) => Vault]>([
    ['a changed credential', changeFirstCredential],
    [
      'an added credential',
      (vault) => ({ ...vault, credentials: [...vault.credentials, buildCredential()] }),
    ],
    ['a deleted credential', (vault) => ({ ...vault, credentials: vault.credentials.slice(0, -1) })],
    ['the deletion of all credentials', (vault) => ({ ...vault, credentials: [] })],
    ['an event', (vault) => ({ ...vault, events: [buildEvent(10)] })],
    [
      'generator settings',
      (vault) => ({ ...vault, generatorSettings: { ...vault.generatorSettings, length: 9 } }),
    ],
    [
      'the generator history',
      (vault) => ({ ...vault, generatorHistory: [{ password: 'copied', createdAt: '' }] }),
    ],
    ['the lock setting', (vault) => ({ ...vault, isLockEnabled: false })],
    ['a clipboard deadline', (vault) => ({ ...vault, clipboardDeadline: { textDigest: 'AB', copiedAt: 1 } })],
  ])('persists %s', async (_description, changeVault) => {
    const vault = buildVault(200);
    const { ports, repository } = await storeVault(vault);
    const changedVault = changeVault(vault);

    await repository.saveVault(changedVault);

    expect(await reopenVault(ports)).toEqual(sortCredentials(changedVault));
  });

  it('replaces one row when one of 5,000 credentials changes', async () => {
    const vault = buildVault(5000);
    const { ports, repository } = await storeVault(vault);
    const previousKeys = listRowKeys(ports);

    await repository.saveVault(changeFirstCredential(vault));

    expect(listRowKeys(ports).filter((key) => !previousKeys.includes(key))).toHaveLength(1);
    expect(listRowKeys(ports)).toHaveLength(previousKeys.length);
  });

  it('replaces one row when one credential changes after a load', async () => {
    const { ports } = await storeVault(buildVault(200));
    const previousKeys = listRowKeys(ports);
    const repository = createVaultRepository(ports);
    const vault = await loadReadableVault(repository);

    await repository.saveVault(changeFirstCredential(vault));

    expect(listRowKeys(ports).filter((key) => !previousKeys.includes(key))).toHaveLength(1);
  });

  it('spreads credentials so that no row holds more than 3% of the data', async () => {
    const { ports } = await storeVault(buildVault(5000));

    const rowLengths = Object.values(ports.storage.getEntries()).map((row) => row.length);

    expect(Math.max(...rowLengths) / rowLengths.reduce((sum, length) => sum + length)).toBeLessThan(0.03);
  });

  it('loads a breachCount of NaN as the fallback of the schema', async () => {
    const { ports } = await storeVault(buildVault(1, { breachCount: NaN }));

    expect((await reopenVault(ports)).credentials).toMatchObject([{ checks: { breachCount: 1 } }]);
  });

  it.each(['Northbank', 'northbank.example', 'sam.kowalski', 'Summer2024', 'recovery code', 'Winter2023'])(
    'stores "%s" neither as text nor as base64',
    async (secret) => {
      const history = [buildHistoryEntry('Winter2023')];
      const { ports } = await storeVault(
        buildVault(1, {
          username: 'sam.kowalski',
          password: 'Summer2024',
          note: 'recovery code',
          history,
          passwordOrigin: 'local',
        }),
      );

      const storedText = JSON.stringify(readDeviceState(ports));
      const decodedText = storedText.replace(/[A-Za-z0-9+/]{16,}/g, (base64) =>
        Buffer.from(base64, 'base64').toString('latin1'),
      );

      expect(storedText + decodedText).not.toContain(secret);
    },
  );
});

describe('the encryption key', () => {
  it('is reused when it outlived an uninstall', async () => {
    const ports = createStoragePorts('ios');
    const existingKey = await ports.cryptoProvider.generateKey();
    await ports.keyStore.setKey(existingKey);
    const repository = await openRepository(ports);

    expect(await repository.saveVault(buildVault(1))).toBe('saved');
    expect(ports.keyStore.getStoredKey()).toBe(existingKey);
  });

  it.each(['failReads', 'failWrites'] as const)(
    'is not created, and nothing is written, after keyStore.%s',
    async (injectFailure) => {
      const ports = createStoragePorts();
      const repository = await openRepository(ports);
      ports.keyStore[injectFailure]();

      expect(await repository.saveVault(buildVault(1))).toBe('failed');
      expect(ports.keyStore.getStoredKey()).toBeNull();
      expect(ports.storage.getEntries()).toEqual({});
    },
  );

  it('is not read again, so a save succeeds while the device is locked', async () => {
    const { ports, repository } = await storeVault(buildVault(1));
    ports.keyStore.failReads();

    expect(await repository.saveVault(buildVault(1))).toBe('saved');
  });
});
