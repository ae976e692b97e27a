import { copyNewPassword, openEntry } from './commonSteps';
import type { Scenario } from './scenario';
import {
  addAppLogin,
  addLongNames,
  changeGeneratorSettings,
  getSampleVault,
  groupStreamlyEntries,
} from './vaultVariants';

const ENTRY_NAME = 'Fastpost Mail';

function showEntry(
  name: string,
  expectedText: Scenario['expectedText'],
  buildVault = getSampleVault,
): Scenario {
  return { buildVault, runSteps: (driver) => openEntry(driver, name), expectedText };
}

function afterOpening(
  runFurtherSteps: Scenario['runSteps'],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault: getSampleVault,
    async runSteps(driver, device) {
      await openEntry(driver, ENTRY_NAME);
      await runFurtherSteps?.(driver, device);
    },
    expectedText,
  };
}

function afterCopying(
  runFurtherSteps: Scenario['runSteps'],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault: getSampleVault,
    async runSteps(driver, device) {
      await copyNewPassword(driver, ENTRY_NAME);
      await runFurtherSteps?.(driver, device);
    },
    expectedText,
  };
}

export const REFRESH_SCENARIOS: Record<string, Scenario> = {
  'refresh-new': showEntry(ENTRY_NAME, 'Copy & Open site'),
  'refresh-copied': afterCopying(async (_driver, { clock }) => clock.advance(18_000), 'Clears in 42 s'),
  'refresh-copied-android': { ...afterCopying(undefined, /when you come back here/), platform: 'android' },
  'refresh-countdown-ended': afterCopying(
    async (_driver, { clock }) => clock.advance(61_000),
    'Clipboard cleared',
  ),
  'refresh-next-with-undo': afterCopying((driver) => driver.pressButton('Mark as Updated'), 'Undo'),
  'refresh-mark-without-copy': afterOpening((driver) => driver.pressButton('Mark as Updated'), 'Not yet'),
  'refresh-already-healthy': showEntry('Cloudcrate', 'This one is already healthy'),
  'refresh-only-lacks-symbol': showEntry('FitLoop', 'This one only lacks a symbol'),
  'refresh-other-text-copied': afterCopying(
    (driver) => driver.pressButton('Copy current password'),
    'Copy again to paste it',
  ),
  'refresh-used-another': afterCopying(
    (driver) => driver.pressButton('I used another'),
    'Save and mark as updated',
  ),
  'refresh-no-website': showEntry('Garage keypad', 'No website saved'),
  'refresh-app-login': showEntry('Streamly', 'Change it in the Streamly app', addAppLogin),
  'refresh-own-password': afterOpening(async (driver) => {
    await driver.pressButton('Use my own');
    await driver.typeText('New password', 'wexqoz-4dibfu-Rynhak');
  }, 'Use this password'),
  'refresh-site-rejected-it': afterCopying(
    (driver) => driver.pressButton('The site rejected it'),
    /Made to fit this site/,
  ),
  'refresh-site-rules': afterCopying(async (driver) => {
    await driver.pressButton('The site rejected it');
    await driver.pressButton('Site rules');
  }, 'What does the site allow?'),
  'refresh-passphrase': showEntry(ENTRY_NAME, '64 bits', (vault) =>
    changeGeneratorSettings(vault, { mode: 'passphrase' }),
  ),
  'refresh-weak-generator-settings': showEntry(ENTRY_NAME, /make weak passwords/, (vault) =>
    changeGeneratorSettings(vault, { length: 8, upper: false, symbols: false }),
  ),
  'refresh-generator-settings': afterOpening(
    (driver) => driver.pressButton('Generator settings'),
    /apply to every new password/,
  ),
  'refresh-same-account': showEntry('Streamly', /This also updates/, groupStreamlyEntries),
  'refresh-long-name': {
    buildVault: addLongNames,
    runSteps: (driver) => driver.pressButton('The Amalgamated'),
    expectedText: 'Copy & Open site',
  },
  'refresh-save-failed': {
    ...showEntry(ENTRY_NAME, 'Couldn’t save a new password'),
    configureDevice: ({ storage }) => storage.failWrites(),
  },
};
