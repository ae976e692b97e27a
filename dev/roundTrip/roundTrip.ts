// Seeds a real browser, refreshes its own export with `refresh-file`, imports the result, and exports again.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import type { ExportTarget } from '../../src/domain/export/exportTargets';
import type { Browser } from './browser';
import { launchChromium } from './chromium';
import { launchFirefox } from './firefox';
import { CHROMIUM_SEED_ROWS, FIREFOX_SEED_ROWS, LONG_NOTE_LOGIN, type CsvRow } from './seedLogins';

interface BrowserCase {
  name: string;
  target: ExportTarget;
  launchBrowser(directory: string): Promise<Browser>;
  seedRows: CsvRow[];
  expectedLoginCount: number;
  /** The exported columns, besides those of `getLoginKey`, that the import must not change. */
  retainedColumns: string[];
}

type RoundTrip = Record<'initialRows' | 'savedRows' | 'finalRows', CsvRow[]> & { version: string };

const BROWSER_CASES: BrowserCase[] = [
  {
    name: 'Chromium',
    target: 'chrome',
    launchBrowser: (directory) => launchChromium(path.join(directory, 'profile'), LONG_NOTE_LOGIN),
    seedRows: CHROMIUM_SEED_ROWS,
    expectedLoginCount: CHROMIUM_SEED_ROWS.length + 1,
    retainedColumns: ['note'],
  },
  {
    name: 'Firefox',
    target: 'firefox',
    launchBrowser: launchFirefox,
    seedRows: FIREFOX_SEED_ROWS,
    expectedLoginCount: FIREFOX_SEED_ROWS.length,
    retainedColumns: ['guid', 'formActionOrigin', 'timeCreated'],
  },
];

function getLoginKey({ url, username, httpRealm = '' }: CsvRow): string {
  return JSON.stringify([url, username, httpRealm]);
}

function indexColumn(rows: CsvRow[], column: string): Map<string, string | undefined> {
  return new Map(rows.map((row) => [getLoginKey(row), row[column]]));
}

async function readRows(filePath: string): Promise<CsvRow[]> {
  return Papa.parse<CsvRow>(await readFile(filePath, 'utf8'), { header: true, skipEmptyLines: true }).data;
}

async function refreshExport(exportPath: string, target: ExportTarget): Promise<string> {
  const npmArguments = ['run', '--silent', 'refresh-file', '--', exportPath, '--target', target];
  return (await promisify(execFile)('npm', npmArguments)).stdout;
}

async function runRoundTrip(browserCase: BrowserCase, directory: string): Promise<RoundTrip> {
  const seedPath = path.join(directory, 'seed.csv');
  const initialPath = path.join(directory, 'initial.csv');
  const savedPath = path.join(directory, 'saved.csv');
  const finalPath = path.join(directory, 'final.csv');
  const browser = await browserCase.launchBrowser(directory);
  try {
    await writeFile(seedPath, Papa.unparse(browserCase.seedRows));
    await browser.importPasswords(seedPath);
    await browser.exportPasswords(initialPath);
    await writeFile(savedPath, await refreshExport(initialPath, browserCase.target));
    await browser.importPasswords(savedPath);
    await browser.exportPasswords(finalPath);
  } finally {
    await browser.close();
  }
  return {
    version: browser.version,
    initialRows: await readRows(initialPath),
    savedRows: await readRows(savedPath),
    finalRows: await readRows(finalPath),
  };
}

for (const browserCase of BROWSER_CASES) {
  void describe(browserCase.name, () => {
    let directory: string;
    let roundTrip: RoundTrip;

    before(async () => {
      directory = await mkdtemp(path.join(tmpdir(), 'round-trip-'));
      roundTrip = await runRoundTrip(browserCase, directory);
      console.log(`${browserCase.name} ${roundTrip.version}: ${roundTrip.initialRows.length} logins`);
    });

    after(() => rm(directory, { recursive: true }));

    void it('exports every seeded login', () => {
      assert.equal(roundTrip.initialRows.length, browserCase.expectedLoginCount);
    });

    void it('has the password of the saved file for every login', () => {
      assert.deepEqual(
        indexColumn(roundTrip.finalRows, 'password'),
        indexColumn(roundTrip.savedRows, 'password'),
      );
    });

    void it('retains no seeded password', () => {
      const seededPasswords = new Set(roundTrip.initialRows.map(({ password }) => password));

      assert.deepEqual(
        roundTrip.finalRows.filter(({ password }) => seededPasswords.has(password)),
        [],
      );
    });

    void it('neither duplicates nor removes a login', () => {
      assert.deepEqual(
        roundTrip.finalRows.map(getLoginKey).sort(),
        roundTrip.initialRows.map(getLoginKey).sort(),
      );
    });

    for (const column of browserCase.retainedColumns) {
      void it(`retains the ${column} of every login`, () => {
        assert.ok(roundTrip.initialRows.some((row) => row[column]));
        assert.deepEqual(
          indexColumn(roundTrip.finalRows, column),
          indexColumn(roundTrip.initialRows, column),
        );
      });
    }
  });
}
