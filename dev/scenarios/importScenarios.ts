import { OWN_FILE_COLUMN } from '../../src/domain/import/exportFormats';
import type { Vault } from '../../src/domain/vault/vault';
import { waitForever } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import { changeCredential, changeSavedLogin, refreshNamedCredentials } from './vaultVariants';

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

const LASTPASS_FILE: File = {
  name: 'lastpass_export.csv',
  content: [
    'url,username,password,extra,name,grouping,fav',
    'https://accounts.google.com/,sam@gmail.com,Salt&amp;Pepper7,,Google,,0',
    'https://www.youtube.com/,sam@gmail.com,Salt&amp;Pepper7,,YouTube,,0',
    'https://northbank.example/,sam.k,password1,"Branch on Mill Road',
    'https://fitloop.example/,sam,r7Kp2mWq9ZxT4vB,,FitLoop,,0',
    'https://streamly.example/,sam,popcorn-Fri9,,Streamly,,0',
    'Ask for Kim",Northbank,,0',
  ].join('\n'),
};

const OWN_FILE: File = {
  name: 'Updated passwords 2027-01-09.csv',
  content: [
    `name,url,username,password,note,${OWN_FILE_COLUMN}`,
    'Northbank,https://www.northbank.example/,sam.k,password1,,',
    'Daily Lantern,https://www.dailylantern.example/,sam@fastpost.example,bZ3@hY6fJ#c8Ns5wQe2!,,',
    'Railway,https://railway.example/,sam.k,Qd4nVu8sX!e2Lm7pWz9c,,',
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

/** Compared with the Safari sample, this vault has changed, conflicting, out-of-date and missing credentials. */
function buildDivergedVault(sampleVault: Vault): Vault {
  let vault = { ...sampleVault, credentials: sampleVault.credentials.slice(0, 30) };
  for (const name of ['City Library', 'FitLoop', 'Metro Rail', 'Tax Office'])
    vault = changeCredential(vault, name, { password: `${name} 2019` });
  vault = changeSavedLogin(vault, 'Inkwell Books', {
    name: 'Old Bookshop',
    url: 'https://oldbookshop.example/',
  });
  return refreshNamedCredentials(vault, ['Northbank', 'Fastpost Mail', 'Tax Office']);
}

function buildReimportScenario(
  runFurtherSteps: (driver: Driver) => Promise<void>,
  expectedText: Scenario['expectedText'],
  file: File = { name: 'safari-export.zip' },
): Scenario {
  return {
    buildVault: buildDivergedVault,
    async runSteps(driver) {
      await importFile(driver, file, 'Import again');
      await runFurtherSteps(driver);
    },
    expectedText,
  };
}

function buildLastPassScenario(buttonName: string, expectedText: Scenario['expectedText']): Scenario {
  return {
    async runSteps(driver) {
      await importFile(driver, LASTPASS_FILE);
      await driver.pressButton(buttonName);
    },
    expectedText,
  };
}

async function confirmReplaceAll(driver: Driver): Promise<void> {
  await driver.pressControl('radio', 'Replace all');
  await driver.pressButton('Import and check');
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
        file: { name: 'Passwords.csv', uri: null, byteCount: 1, readBytes: waitForever },
      });
    },
    runSteps: (driver) => driver.pressButton('Import CSV'),
    expectedText: 'Reading your file',
  },
  'import-first-preview': {
    runSteps: (driver) => importFile(driver, CHROME_SAMPLE),
    expectedText: 'Chrome export',
  },
  'import-changes': buildReimportScenario(
    (driver) => driver.waitForText('Merge'),
    '1 differs from your refresh',
  ),
  'import-changed-rows': buildReimportScenario(
    (driver) => driver.pressButton('3 changed'),
    /takes the password from the file/,
  ),
  'import-conflicting-rows': buildReimportScenario(async (driver) => {
    await driver.pressButton('1 differs');
    await driver.pressButton('Show passwords');
  }, /has never seen/),
  'import-out-of-date-rows': buildReimportScenario(async (driver) => {
    await driver.pressButton('2 out of date');
    await driver.pressControl('radio', 'Use the one in the file');
  }, /from this login’s history/),
  'import-duplicate-rows': buildReimportScenario(
    (driver) => driver.pressButton('23 duplicates'),
    /isn’t added twice/,
  ),
  'import-missing': buildReimportScenario(
    (driver) => driver.scrollToText('Set it aside'),
    '1 not in this file',
  ),
  'import-missing-logins': buildReimportScenario(
    (driver) => driver.pressButton('1 not in this file'),
    'Old Bookshop',
  ),
  'import-replace-all': buildReimportScenario(async (driver) => {
    await driver.pressControl('radio', 'Replace all');
    await driver.scrollToText('3 stay in this app');
  }, '27 removed'),
  'import-replace-all-confirmation': buildReimportScenario(confirmReplaceAll, 'Keep those logins'),
  'import-replace-all-undo': buildReimportScenario(async (driver) => {
    await confirmReplaceAll(driver);
    await driver.pressButton('Replace and check');
  }, '27 logins replaced'),
  'import-own-file': buildReimportScenario(
    (driver) => driver.waitForText('Merge'),
    'Saved by this app',
    OWN_FILE,
  ),
  'import-file-warnings': {
    runSteps: (driver) => importFile(driver, LASTPASS_FILE),
    expectedText: 'Import them too',
  },
  'import-note-logins': buildLastPassScenario('2 logins found', /look like rows of the file/),
  'import-combined-rows': buildLastPassScenario('1 address combined', /^Addresses with the same sign-in/),
  'import-skipped-rows': {
    async runSteps(driver) {
      await importFile(driver, DAMAGED_FILE);
      await driver.pressButton('3 skipped');
    },
    expectedText: /^Row 4/,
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
