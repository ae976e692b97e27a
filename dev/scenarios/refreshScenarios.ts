import { createCredential, type Credential } from '../../src/domain/credential/credential';
import { closeCredential, skipCredential } from '../../src/domain/refresh/transitions';
import { getSiteHost } from '../../src/domain/site/site';
import type { Vault } from '../../src/domain/vault/vault';
import { copyNewPassword, openCredential } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import {
  addAppCredential,
  addLongNames,
  changeCredential,
  changeGeneratorSettings,
  changeItems,
  changeSavedLogin,
  findItems,
  getSampleVault,
  refreshNamedCredentials,
  SCENARIO_CONTEXT,
} from './vaultVariants';

const INBOX_NAME = 'Fastpost Mail';
const LONG_HOST = 'secure.customer-self-service.eu-west.northbank.example';
const SHOP_NAME = 'Riverside';
const SHOP_URLS = [
  'https://login.riverside.example/',
  'https://m.riverside.example/',
  'android://c2FtcGxl@example.riverside.android/',
  'https://library.riverside.example/',
  'https://checkout.riverside.example/',
];
const MANY_SHOP_URLS = Array.from(
  { length: 59 },
  (_, index) => `https://shop${index + 1}.riverside.example/`,
);

function buildShopCredential(name: string, url: string): Credential {
  const password = 'Tabby1958!';
  const login = { name, url, host: getSiteHost(url), username: 'sam.k', note: '', httpRealm: '', edit: null };
  const savedLogins = [{ ...login, source: 'chrome' as const, browserPassword: password }];
  const { createId, now } = SCENARIO_CONTEXT;
  return {
    ...createCredential({ password, passwordOrigin: 'imported', savedLogins }, createId(), now),
    checks: { breachState: 'checked', breachCount: 0, breachCheckedAt: now, patternResult: 'decoratedWord' },
  };
}

/** Adds one shop's username and password, saved for its main address and for each of `otherUrls`. */
function addShop(vault: Vault, otherUrls: readonly string[]): Vault {
  const others = otherUrls.map((url) =>
    buildShopCredential(url.startsWith('android') ? 'Riverside Shop' : getSiteHost(url), url),
  );
  const main = buildShopCredential(SHOP_NAME, 'https://www.riverside.example/');
  return { ...vault, credentials: [...vault.credentials, main, ...others] };
}

function buildOpenedScenario(
  name: string,
  expectedText: Scenario['expectedText'],
  buildVault = getSampleVault,
): Scenario {
  return { buildVault, runSteps: (driver) => openCredential(driver, name), expectedText };
}

/** Runs `runFirstStep` on the sample inbox, then presses each of `buttonNames`, then runs `runLastSteps`. */
function buildInboxScenario(
  runFirstStep: typeof openCredential,
  buttonNames: readonly string[],
  expectedText: Scenario['expectedText'],
  runLastSteps?: Scenario['runSteps'],
): Scenario {
  return {
    buildVault: getSampleVault,
    async runSteps(driver, device) {
      await runFirstStep(driver, INBOX_NAME);
      for (const name of buttonNames) await driver.pressButton(name);
      await runLastSteps?.(driver, device);
    },
    expectedText,
  };
}

const typePassword = (driver: Driver, password: string): Promise<void> =>
  driver.typeText('New password', password);

function buildOwnPasswordScenario(
  expectedText: Scenario['expectedText'],
  runSteps: Scenario['runSteps'],
): Scenario {
  return buildInboxScenario(openCredential, ['Other options', 'Use my own'], expectedText, runSteps);
}

/** A second key account follows the inbox, so that the stage does not end. */
const copyAndMark: Scenario = {
  ...buildInboxScenario(copyNewPassword, ['Mark as Updated'], 'Change it on Northbank'),
  buildVault: (vault) => changeCredential(vault, 'Northbank', { importanceOverride: 'key' }),
};

export const REFRESH_SCENARIOS: Record<string, Scenario> = {
  'refresh-new': buildOpenedScenario(INBOX_NAME, 'Copy & Open site'),
  'refresh-real-service': {
    sampleFileName: 'chrome-400-logins.csv',
    buildVault: getSampleVault,
    runSteps: (driver) => driver.pressButton('Start with'),
    expectedText: /this inbox can reset/,
  },
  'refresh-copied': buildInboxScenario(copyNewPassword, [], 'Clears in 42 s', async (_driver, { clock }) =>
    clock.advanceTime(18_000),
  ),
  'refresh-copied-android': {
    ...buildInboxScenario(copyNewPassword, [], /when you come back here/),
    platform: 'android',
  },
  'refresh-countdown-ended': buildInboxScenario(
    copyNewPassword,
    [],
    'Copy expired',
    async (_driver, { clock }) => clock.advanceTime(61_000),
  ),
  'refresh-copy-failed': {
    ...buildInboxScenario(openCredential, ['Copy & Open site'], 'Not copied'),
    configureDevice: ({ clipboard }) => clipboard.failWrites(),
  },
  'refresh-other-text-copied': buildInboxScenario(
    copyNewPassword,
    ['Need help signing in?', 'Copy current password', 'Close'],
    'Other text was copied',
  ),
  'refresh-next-with-undo': copyAndMark,
  'refresh-next-with-undo-android': { ...copyAndMark, platform: 'android' },
  'refresh-mark-without-copy': buildInboxScenario(openCredential, ['Mark as Updated'], 'Not yet'),
  'refresh-already-healthy': buildOpenedScenario('Cloudcrate', 'This password is already strong'),
  'refresh-only-lacks-symbol': buildOpenedScenario('FitLoop', /It only lacks a symbol/),
  'refresh-no-website': buildOpenedScenario('Garage keypad', 'No website saved'),
  'refresh-app-login': buildOpenedScenario('Streamly', 'Change it in the Streamly app', (vault) =>
    changeItems(addAppCredential(vault), findItems(vault, 'Streamly'), (credential) => ({
      ...credential,
      isAccountConfirmed: true,
    })),
  ),
  'refresh-sign-in-help': buildInboxScenario(
    openCredential,
    ['Need help signing in?', 'Copy username'],
    'Copied',
  ),
  'refresh-other-options': buildInboxScenario(openCredential, ['Other options'], 'For this account only.'),
  'refresh-easy-to-type': buildInboxScenario(
    openCredential,
    ['Other options', 'Easy to type'],
    /^Easy to type\./,
  ),
  'refresh-digits-only': buildInboxScenario(openCredential, ['Other options', 'Digits only'], 'Make a PIN'),
  'refresh-site-rules': buildInboxScenario(
    openCredential,
    ['Other options', 'The site’s rules'],
    'What does the site allow?',
  ),
  'refresh-own-password': buildOwnPasswordScenario('Looks good', (driver) =>
    typePassword(driver, 'wexqoz-4dibfu-Rynhak'),
  ),
  'refresh-own-password-flagged': buildOwnPasswordScenario('Too close to your old password', (driver) =>
    typePassword(driver, 'Summer2025!'),
  ),
  'refresh-own-password-breached': buildOwnPasswordScenario('It’s in known leaks', async (driver) => {
    await typePassword(driver, 'password1');
    await driver.pressButton('Use mine anyway');
  }),
  'refresh-used-another': buildInboxScenario(
    copyNewPassword,
    ['I used another'],
    /^You already use it/,
    (driver) => typePassword(driver, 'k9#Vq2!mZ'),
  ),
  'refresh-refused': buildInboxScenario(copyNewPassword, ['It refused the new one'], /^A simpler one to try/),
  'refresh-tried-passwords': buildInboxScenario(
    copyNewPassword,
    ['It refused the new one'],
    'Which one did it take?',
    async (driver) => {
      await driver.waitForText(/for symbols\.$/);
      await driver.pressButton('Copy & Open site');
      await driver.pressButton('It refused the new one');
      await driver.waitForText(/with no symbols\.$/);
      await driver.pressButton('It took an earlier one');
    },
  ),
  'refresh-cannot-change': buildInboxScenario(copyNewPassword, ['I can’t change it'], 'What’s in the way?'),
  'refresh-awaiting-email': buildOpenedScenario(INBOX_NAME, /^You were waiting/, (vault) =>
    changeItems(vault, findItems(vault, INBOX_NAME), (credential) =>
      skipCredential(credential, 'awaitingEmail'),
    ),
  ),
  'refresh-reopened': buildOpenedScenario('Northbank', /^Back in To do/, (vault) =>
    changeItems(vault, findItems(vault, 'Northbank'), (credential, now) =>
      closeCredential(credential, 'kept', [], now),
    ),
  ),
  'refresh-passphrase': buildOpenedScenario(INBOX_NAME, 'Copy & Open site', (vault) =>
    changeGeneratorSettings(vault, { mode: 'passphrase' }),
  ),
  'refresh-weak-generator-settings': buildOpenedScenario(INBOX_NAME, /make weak passwords/, (vault) =>
    changeGeneratorSettings(vault, { length: 8, upper: false, symbols: false }),
  ),
  'refresh-generator-settings': buildInboxScenario(
    openCredential,
    ['Generator settings'],
    /apply to every new password/,
  ),
  'refresh-one-account': buildOpenedScenario(SHOP_NAME, 'Is this one account?', (vault) =>
    addShop(vault, SHOP_URLS),
  ),
  'refresh-one-account-sixty': buildOpenedScenario(
    'shop1.riverside.example',
    'Change these 60 together',
    (vault) => addShop(vault, MANY_SHOP_URLS),
  ),
  'refresh-one-account-refreshed': buildOpenedScenario(SHOP_NAME, 'Use that new password', (vault) =>
    refreshNamedCredentials(addShop(vault, SHOP_URLS.slice(0, 2)), ['m.riverside.example']),
  ),
  'refresh-long-name': {
    buildVault: addLongNames,
    runSteps: (driver) => driver.pressButton('The Amalgamated'),
    expectedText: 'Copy & Open site',
  },
  'refresh-long-host': buildOpenedScenario(LONG_HOST, /^….*\.northbank\.example$/, (vault) =>
    changeSavedLogin(vault, 'Northbank', { name: LONG_HOST, url: `https://${LONG_HOST}/` }),
  ),
  'refresh-done-meanwhile': buildInboxScenario(
    openCredential,
    ['Details', 'Keep'],
    'This one is done',
    async (driver) => {
      await driver.waitForText(`${INBOX_NAME} kept`);
      await driver.pressButton('Back');
    },
  ),
  'refresh-save-failed': {
    ...buildOpenedScenario(INBOX_NAME, 'Couldn’t save a new password'),
    configureDevice: ({ storage }) => storage.failWrites(),
  },
};
