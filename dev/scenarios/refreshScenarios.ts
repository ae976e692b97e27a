import { copyNewPassword, openCredential } from './commonSteps';
import type { Scenario } from './scenario';
import { addAppLogin, addLongNames, changeGeneratorSettings, getSampleVault } from './vaultVariants';

const ENTRY_NAME = 'Fastpost Mail';

function buildEntryScenario(
  name: string,
  expectedText: Scenario['expectedText'],
  buildVault = getSampleVault,
): Scenario {
  return { buildVault, runSteps: (driver) => openCredential(driver, name), expectedText };
}

function buildRefreshScenario(
  runFirstStep: typeof openCredential,
  runFurtherSteps: Scenario['runSteps'],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault: getSampleVault,
    async runSteps(driver, device) {
      await runFirstStep(driver, ENTRY_NAME);
      await runFurtherSteps?.(driver, device);
    },
    expectedText,
  };
}

export const REFRESH_SCENARIOS: Record<string, Scenario> = {
  'refresh-new': buildEntryScenario(ENTRY_NAME, 'Copy & Open site'),
  'refresh-copied': buildRefreshScenario(
    copyNewPassword,
    async (_driver, { clock }) => clock.advanceTime(18_000),
    'Clears in 42 s',
  ),
  'refresh-copied-android': {
    ...buildRefreshScenario(copyNewPassword, undefined, /when you come back here/),
    platform: 'android',
  },
  'refresh-countdown-ended': buildRefreshScenario(
    copyNewPassword,
    async (_driver, { clock }) => clock.advanceTime(61_000),
    'Clipboard cleared',
  ),
  'refresh-next-with-undo': buildRefreshScenario(
    copyNewPassword,
    (driver) => driver.pressButton('Mark as Updated'),
    'Undo',
  ),
  'refresh-mark-without-copy': buildRefreshScenario(
    openCredential,
    (driver) => driver.pressButton('Mark as Updated'),
    'Not yet',
  ),
  'refresh-already-healthy': buildEntryScenario('Cloudcrate', 'This one is already healthy'),
  'refresh-only-lacks-symbol': buildEntryScenario('FitLoop', 'This one only lacks a symbol'),
  'refresh-other-text-copied': buildRefreshScenario(
    copyNewPassword,
    (driver) => driver.pressButton('Copy current password'),
    'Copy again to paste it',
  ),
  'refresh-used-another': buildRefreshScenario(
    copyNewPassword,
    (driver) => driver.pressButton('I used another'),
    'Save and mark as updated',
  ),
  'refresh-no-website': buildEntryScenario('Garage keypad', 'No website saved'),
  'refresh-app-login': buildEntryScenario('Streamly', 'Change it in the Streamly app', addAppLogin),
  'refresh-own-password': buildRefreshScenario(
    openCredential,
    async (driver) => {
      await driver.pressButton('Use my own');
      await driver.typeText('New password', 'wexqoz-4dibfu-Rynhak');
    },
    'Use this password',
  ),
  'refresh-site-rejected-it': buildRefreshScenario(
    copyNewPassword,
    (driver) => driver.pressButton('The site rejected it'),
    /Made to fit this site/,
  ),
  'refresh-site-rules': buildRefreshScenario(
    copyNewPassword,
    async (driver) => {
      await driver.pressButton('The site rejected it');
      await driver.pressButton('Site rules');
    },
    'What does the site allow?',
  ),
  'refresh-passphrase': buildEntryScenario(ENTRY_NAME, '64 bits', (vault) =>
    changeGeneratorSettings(vault, { mode: 'passphrase' }),
  ),
  'refresh-weak-generator-settings': buildEntryScenario(ENTRY_NAME, /make weak passwords/, (vault) =>
    changeGeneratorSettings(vault, { length: 8, upper: false, symbols: false }),
  ),
  'refresh-generator-settings': buildRefreshScenario(
    openCredential,
    (driver) => driver.pressButton('Generator settings'),
    /apply to every new password/,
  ),
  'refresh-same-account': buildEntryScenario('Streamly', /This also updates/),
  'refresh-long-name': {
    buildVault: addLongNames,
    runSteps: (driver) => driver.pressButton('The Amalgamated'),
    expectedText: 'Copy & Open site',
  },
  'refresh-save-failed': {
    ...buildEntryScenario(ENTRY_NAME, 'Couldn’t save a new password'),
    configureDevice: ({ storage }) => storage.failWrites(),
  },
};
