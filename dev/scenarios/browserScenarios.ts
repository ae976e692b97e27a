import { setSavedInBrowser } from '../../src/domain/credential/savedLogins';
import type { PlaintextFile } from '../../src/domain/export/plaintextFiles';
import type { Vault } from '../../src/domain/vault/vault';
import { openTab } from './commonSteps';
import type { ControlQuery, Scenario } from './scenario';
import { changeItems, getSampleVault, listPlanItems, refreshItems } from './vaultVariants';

const IMPORTED_FILE: PlaintextFile = { kind: 'imported', name: 'Chrome Passwords.csv', uri: null };
const SAVED_FILE: PlaintextFile = { kind: 'saved', name: 'Updated passwords 2027-01-10.csv', uri: null };

const SAVE_FOR_CHROME: ControlQuery[] = [
  ['button', 'Save a file for Chrome'],
  ['button', 'Choose a folder'],
];
const OPEN_DELETE_EXPORT: ControlQuery = ['button', 'Delete the file you saved'];

function buildChecklistVault(vault: Vault, confirmedCount = 2, refreshedCount = 5): Vault {
  const items = listPlanItems(vault).slice(0, refreshedCount);
  return changeItems(refreshItems(vault, items), items.slice(0, confirmedCount), (credential) =>
    setSavedInBrowser(credential, true),
  );
}

/** Of the open credentials, one has a formula as its password and one has a list in its note. */
function buildOmissionsVault(vault: Vault): Vault {
  const items = listPlanItems(vault).slice(0, 5);
  const formulaVault = changeItems(buildChecklistVault(vault), items.slice(2, 3), (credential) => ({
    ...credential,
    password: '=8Jq$w2Rm#xH9vLe',
  }));
  return changeItems(formulaVault, items.slice(3, 4), (credential) => ({
    ...credential,
    savedLogins: credential.savedLogins.map((login) => ({ ...login, note: 'Answers:\n- pet: Biscuit' })),
  }));
}

/** Safari has the new password of two open credentials, which Chrome lacks. */
function buildTwoBrowsersVault(vault: Vault): Vault {
  return changeItems(buildChecklistVault(vault), listPlanItems(vault).slice(3, 5), (credential) => ({
    ...credential,
    savedLogins: credential.savedLogins.flatMap((login) => [
      login,
      { ...login, source: 'safari', browserPassword: credential.password },
    ]),
  }));
}

function buildConfirmedVault(vault: Vault, plaintextFiles: PlaintextFile[]): Vault {
  return { ...buildChecklistVault(vault, 5), plaintextFiles };
}

/** Opens Save updated passwords, then presses each of `controls`. */
function buildScenario(
  buildVault: Scenario['buildVault'],
  controls: readonly ControlQuery[],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    sampleFileName: 'chrome-400-logins.csv',
    buildVault,
    async runSteps(driver) {
      await openTab(driver, 'Settings');
      await driver.pressButton('Save updated');
      for (const control of controls) await driver.pressControl(...control);
    },
    expectedText,
  };
}

/** The app has access to the file, as on Android, but its provider refuses the deletion. */
function buildAndroidDeletionScenario(controls: ControlQuery[], expectedText: string): Scenario {
  const files = [{ ...IMPORTED_FILE, uri: 'content://downloads/document/1' }, SAVED_FILE];
  return {
    ...buildScenario(
      (vault) => buildConfirmedVault(vault, files),
      [OPEN_DELETE_EXPORT, ...controls],
      expectedText,
    ),
    platform: 'android',
    configureDevice({ filePicker }) {
      filePicker.canAccessFile = () => Promise.resolve(true);
    },
  };
}

const FILE_SAVED_SCENARIO = buildScenario(buildChecklistVault, SAVE_FOR_CHROME, 'File saved');

export const BROWSER_SCENARIOS: Record<string, Scenario> = {
  'save-passwords-apple': buildScenario(
    buildChecklistVault,
    [['radio', 'Apple Passwords']],
    'Save a copy to keep',
  ),
  'save-passwords-chrome': buildScenario(buildOmissionsVault, [], 'Save a file for Chrome'),
  'save-passwords-firefox': buildScenario(
    buildChecklistVault,
    [['radio', 'Firefox']],
    'Save a file for Firefox',
  ),
  'save-passwords-other-copied': buildScenario(
    buildChecklistVault,
    [
      ['radio', 'Other'],
      ['button', 'Copy password for'],
    ],
    'Clears in 60 s',
  ),
  'save-passwords-two-browsers': buildScenario(buildTwoBrowsersVault, [], '3 out of date in a browser'),
  'save-passwords-file': buildScenario(buildOmissionsVault, SAVE_FOR_CHROME.slice(0, 1), 'A file for Chrome'),
  'save-passwords-copy-to-keep': buildScenario(
    buildOmissionsVault,
    [
      ['radio', 'Apple Passwords'],
      ['button', 'Save a copy to keep'],
    ],
    'A copy to keep',
  ),
  'save-passwords-file-failed': {
    ...buildScenario(buildChecklistVault, SAVE_FOR_CHROME, 'Couldn’t save the file'),
    configureDevice: ({ fileSaver }) => fileSaver.setResult('failed'),
  },
  'save-passwords-file-saved': FILE_SAVED_SCENARIO,
  'save-passwords-tick-together': {
    ...FILE_SAVED_SCENARIO,
    async runSteps(driver, device) {
      await FILE_SAVED_SCENARIO.runSteps?.(driver, device);
      await driver.waitForText(FILE_SAVED_SCENARIO.expectedText);
      await driver.pressButton('I imported the file');
    },
    expectedText: 'Yes, Chrome has them',
  },
  'save-passwords-finished': buildScenario(
    (vault) => buildConfirmedVault(vault, [SAVED_FILE]),
    [],
    'Your browser is up to date',
  ),
  'save-passwords-empty': buildScenario(getSampleVault, [], 'Nothing to bring back yet'),
  'delete-export-steps': buildScenario(
    (vault) => buildConfirmedVault(vault, [SAVED_FILE, IMPORTED_FILE]),
    [OPEN_DELETE_EXPORT],
    'These files aren’t encrypted',
  ),
  'delete-export-button': buildAndroidDeletionScenario([], 'Delete it now'),
  'delete-export-confirmation': buildAndroidDeletionScenario(
    [['button', 'Delete it now']],
    'Delete Chrome Passwords.csv?',
  ),
  'delete-export-refused': buildAndroidDeletionScenario(
    [
      ['button', 'Delete it now'],
      ['button', 'Delete the file'],
    ],
    'This app couldn’t delete it. Follow the steps below.',
  ),
  'delete-export-finished': buildScenario(
    (vault) => buildConfirmedVault(vault, [SAVED_FILE]),
    [OPEN_DELETE_EXPORT, ['button', 'I deleted it']],
    'No file left to delete',
  ),
};
