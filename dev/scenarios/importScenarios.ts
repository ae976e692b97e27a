import { waitForever } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import { refreshNamedCredentials } from './vaultVariants';

type File = Parameters<Driver['selectFile']>[0];

const CHROME_SAMPLE: File = { name: 'chrome-passwords.csv' };

const DAMAGED_FILE: File = {
  name: 'Edited passwords.csv',
  content: [
    'name,url,username,password',
    'Northbank,https://northbank.example/,sam.k,password1',
    'Quick Quotes,https://quickquotes.example/,sam,',
    'Streamly,https://streamly.example/,sam,"popcorn',
    'FitLoop,https://fitloop.example/,sam,r7Kp2mWq9ZxT4vB',
    'Survey Hub,https://surveyhub.example/,sam,',
  ].join('\n'),
};

async function importFile(driver: Driver, file: File, buttonName = 'Import CSV'): Promise<void> {
  await driver.selectFile(file);
  await driver.pressButton(buttonName);
}

async function startAudit(driver: Driver): Promise<void> {
  await importFile(driver, CHROME_SAMPLE);
  await driver.pressButton('Import and check');
}

function buildReimportScenario(
  runFurtherSteps: (driver: Driver) => Promise<void>,
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault: (vault) =>
      refreshNamedCredentials({ ...vault, credentials: vault.credentials.slice(0, 24) }, [
        'Northbank',
        'Fastpost Mail',
      ]),
    async runSteps(driver) {
      await importFile(driver, { name: 'safari-export.zip' }, 'Import again');
      await runFurtherSteps(driver);
    },
    expectedText,
  };
}

export const IMPORT_SCENARIOS: Record<string, Scenario> = {
  'import-choosing': {
    runSteps: (driver) => driver.pressButton('Import CSV'),
    expectedText: 'Choose your export',
  },
  'import-reading': {
    configureDevice({ filePicker }) {
      filePicker.pickFile = async () => ({
        kind: 'picked',
        file: { name: 'Passwords.csv', byteCount: 1, readBytes: waitForever },
      });
    },
    runSteps: (driver) => driver.pressButton('Import CSV'),
    expectedText: 'Reading your file',
  },
  'import-first-preview': {
    runSteps: (driver) => importFile(driver, CHROME_SAMPLE),
    expectedText: 'Chrome export',
  },
  'import-duplicates-and-stale': buildReimportScenario(
    (driver) => driver.waitForText('Merge'),
    '2 out of date in your browser',
  ),
  'import-duplicate-rows': buildReimportScenario(
    (driver) => driver.pressButton('22 duplicates'),
    /^Row 2 · /,
  ),
  'import-stale-rows': buildReimportScenario(
    (driver) => driver.pressButton('2 out of date'),
    /Merge keeps the newer ones/,
  ),
  'import-replace-all-confirmation': buildReimportScenario(async (driver) => {
    await driver.pressControl('radio', 'Replace all');
    await driver.pressButton('Import and check');
  }, 'Keep those logins'),
  'import-skipped-rows': {
    async runSteps(driver) {
      await importFile(driver, DAMAGED_FILE);
      await driver.pressButton('3 skipped');
    },
    expectedText: 'Row 4',
  },
  'import-unrecognised': {
    runSteps: (driver) => importFile(driver, { name: 'a.csv', content: 'a,b\n1,2' }),
    expectedText: 'Unrecognised file format',
  },
  'import-empty': {
    runSteps: (driver) => importFile(driver, { name: 'a.csv', content: '' }),
    expectedText: 'This file is empty',
  },
  'import-too-large': {
    runSteps: (driver) => importFile(driver, { ...CHROME_SAMPLE, byteCount: 9_000_000 }),
    expectedText: 'This file is too large',
  },
  'import-save-failed': {
    configureDevice: ({ storage }) => storage.failWrites(),
    runSteps: startAudit,
    expectedText: 'Couldn’t save these logins',
  },
};
