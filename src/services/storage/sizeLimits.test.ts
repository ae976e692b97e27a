import { buildChangeContext } from '../../../test/fixtures/buildChangeContext';
import {
  buildVault,
  createStoragePorts,
  openRepository,
  reopenVault,
  sortCredentials,
  type StoragePorts,
  storeVault,
} from '../../../test/fixtures/storedDataSetup';
import { DEFAULT_IMPORT_CHOICES, importExport } from '../../domain/import/importExport';
import { MAX_CSV_BYTE_COUNT, MAX_ROW_COUNT } from '../../domain/import/importLimits';
import { readExportFile } from '../../domain/import/readExportFile';
import { EMPTY_VAULT, type Vault } from '../../domain/vault/vault';

const HEADER = 'name,url,username,password,note\n';

/** Imports a Chrome export of `rowCount` rows whose notes pad it to the 5 MB limit. */
function importLargestFile(rowCount: number): Vault {
  const rowLength = Math.floor((MAX_CSV_BYTE_COUNT - HEADER.length) / rowCount);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    `Site ${index},https://site${index}.example/,sam@mail.example,secret-${index},`.padEnd(
      rowLength - 1,
      'n',
    ),
  );
  const result = readExportFile(Buffer.from(`${HEADER}${rows.join('\n')}\n`));
  if (result.kind === 'refused') throw new Error(`The export was refused: ${result.error.kind}`);
  return importExport(EMPTY_VAULT, result.parsedExport, DEFAULT_IMPORT_CHOICES, buildChangeContext()).vault;
}

/** Rejects rows beyond `maxLength` characters in all, which is quicker to reach than the configured limit. */
function limitStorageSize({ storage }: StoragePorts, maxLength: number): void {
  const { setItems } = storage;
  jest.spyOn(storage, 'setItems').mockImplementation(async (entries) => {
    const values = [...Object.values(storage.getEntries()), ...entries.map(([, value]) => value)];
    if (values.join('').length > maxLength) throw new Error('Injected storage size limit');
    await setItems(entries);
  });
}

describe('under the Android limits', () => {
  it.each([
    ['50,000 logins', MAX_ROW_COUNT],
    ['one note', 1],
  ])('a 5 MB import of %s is saved and reopened', async (_description, rowCount) => {
    const vault = importLargestFile(rowCount);
    const { ports } = await storeVault(vault, 'android');

    const { credentials } = await reopenVault(ports);

    expect(credentials).toHaveLength(rowCount);
    // Comparing text avoids a deep comparison of 50,000 objects, and a diff of that size on failure.
    expect(JSON.stringify(credentials) === JSON.stringify(sortCredentials(vault).credentials)).toBe(true);
  });

  it('the largest import can replace another, although both are stored during the save', async () => {
    const vault = importLargestFile(MAX_ROW_COUNT);
    const { repository } = await storeVault(vault, 'android');
    const credentials = vault.credentials.map((credential) => ({ ...credential }));

    expect(await repository.saveVault({ ...vault, credentials })).toBe('saved');
  });

  it('no row exceeds 512 KB', async () => {
    const { ports } = await storeVault(importLargestFile(1), 'android');

    const rowLengths = Object.values(ports.storage.getEntries()).map((row) => row.length);

    expect(Math.max(...rowLengths)).toBe(512 * 1024);
  });
});

describe('when the storage is full', () => {
  it('the rows of the failed save are removed', async () => {
    const { ports, repository } = await storeVault(buildVault(1));
    const expectedEntries = ports.storage.getEntries();
    limitStorageSize(ports, 50_000);

    expect(await repository.saveVault(buildVault(200))).toBe('failed');
    expect(ports.storage.getEntries()).toEqual(expectedEntries);
  });

  it('the orphans of an earlier process are removed before the next save needs their space', async () => {
    const { ports } = await storeVault(buildVault(1));
    await ports.storage.setItem('vault.segment.orphan.0', 'A'.repeat(50_000));
    limitStorageSize(ports, 50_000);
    const repository = await openRepository(ports);

    expect(await repository.saveVault(buildVault(10))).toBe('saved');
  });

  it('a failed first save reopens as empty', async () => {
    const ports = createStoragePorts();
    limitStorageSize(ports, 50_000);
    const repository = await openRepository(ports);

    await repository.saveVault(buildVault(200));

    expect(await reopenVault(ports)).toEqual(EMPTY_VAULT);
  });
});
