import { buildCredential } from '../../../test/fixtures/buildCredential';
import {
  buildVault,
  createStoragePorts,
  listRowKeys,
  openRepository,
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
  return { ...vault, credentials: [buildCredential({ ...first, status: 'skipped' }), ...others] };
}

function buildEvent(day: number): RefreshEvent {
  const localDate = `2027-01-${day}`;
  return {
    id: `event-${day}`,
    credentialId: 'credential',
    at: `${localDate}T12:00:00.000Z`,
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
    ['the generator history', (vault) => ({ ...vault, generatorHistory: [{ password: 'copied', at: '' }] })],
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

    expect((await reopenVault(ports)).credentials).toMatchObject([{ breachCount: 1 }]);
  });

  it.each(['Northbank', 'northbank.example', 'sam.kowalski', 'Summer2024', 'recovery code', 'Winter2023'])(
    'stores "%s" neither as text nor as base64',
    async (secret) => {
      const history = [{ password: 'Winter2023', kind: 'previous' as const, at: '' }];
      const { ports } = await storeVault(
        buildVault(1, { username: 'sam.kowalski', password: 'Summer2024', note: 'recovery code', history }),
      );

      const storedText = JSON.stringify(ports.storage.getEntries());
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

describe('eraseVault', () => {
  it('deletes the key and every row, including orphans', async () => {
    const { ports, repository } = await storeVault(buildVault(20));
    await ports.storage.setItem('vault.segment.orphan.0', 'AAAA');

    expect(await repository.eraseVault()).toBe('erased');
    expect(ports.storage.getEntries()).toEqual({});
    expect(ports.keyStore.getStoredKey()).toBeNull();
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

  it('leaves the data intact when the key cannot be deleted', async () => {
    const vault = buildVault(1);
    const { ports, repository } = await storeVault(vault);
    ports.keyStore.failWrites();

    expect(await repository.eraseVault()).toBe('failed');
    expect(await reopenVault(ports)).toEqual(vault);
  });

  it('makes saves fail after it deleted the key but not the rows', async () => {
    const { ports, repository } = await storeVault(buildVault(1));
    ports.storage.failWrites();
    await repository.eraseVault();
    ports.storage.restore();

    expect(await repository.saveVault(buildVault(1))).toBe('failed');
  });

  it('completes on a retry after an interruption', async () => {
    const { ports, repository } = await storeVault(buildVault(5), 'ios');
    ports.storage.interruptAfterWrites(2);
    await repository.eraseVault();
    ports.storage.restore();

    expect(await repository.eraseVault()).toBe('erased');
    expect(ports.storage.getEntries()).toEqual({});
  });
});
