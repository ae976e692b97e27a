import type { GeneratorSettings } from '../../src/domain/generator/generatorSettings';
import { openTab, releaseResponses } from './commonSteps';
import type { Scenario } from './scenario';
import { buildPartWayVault, changeGeneratorSettings } from './vaultVariants';

/** Opens the tab, then presses each of `buttonNames`. */
function buildTabScenario(
  tabName: string,
  buildVault: Scenario['buildVault'],
  buttonNames: readonly string[],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault,
    async runSteps(driver) {
      await openTab(driver, tabName);
      for (const buttonName of buttonNames) await driver.pressButton(buttonName);
    },
    expectedText,
  };
}

function buildGeneratorScenario(
  settings: Partial<GeneratorSettings>,
  expectedText: Scenario['expectedText'],
): Scenario {
  return buildTabScenario('Generator', (vault) => changeGeneratorSettings(vault, settings), [], expectedText);
}

const HISTORY_STEPS = [
  'Copy',
  'Regenerate',
  'Copy',
  'Regenerate',
  'Copy',
  'Copied passwords',
  'Show password',
];

export const TAB_SCENARIOS: Record<string, Scenario> = {
  'generator-password': buildGeneratorScenario({}, '131 bits'),
  'generator-64-characters': buildGeneratorScenario({ length: 64, symbolSet: 'all' }, '420 bits'),
  'generator-passphrase': buildGeneratorScenario({ mode: 'passphrase' }, '64 bits'),
  'generator-weak': buildGeneratorScenario({ length: 8, upper: false, symbols: false }, 'Weak'),
  'generator-long-passphrase': buildGeneratorScenario({ mode: 'passphrase', words: 10 }, '129 bits'),
  'generator-digits-only': buildGeneratorScenario(
    { lower: false, upper: false, symbols: false },
    'Only digits',
  ),
  'generator-symbols-only': buildGeneratorScenario(
    { length: 12, lower: false, upper: false, digits: false },
    'Too little variety',
  ),
  'generator-last-toggle': buildGeneratorScenario(
    { upper: false, digits: false, symbols: false },
    /has to stay on/,
  ),
  'generator-copied': buildTabScenario('Generator', undefined, ['Copy'], 'Clears in 60 s'),
  'generator-copied-on-android': {
    ...buildTabScenario('Generator', undefined, ['Copy'], 'Clears in 60 s'),
    platform: 'android',
  },
  'generator-history': buildTabScenario('Generator', undefined, HISTORY_STEPS, /^Copied today/),
  'generator-history-empty': buildTabScenario(
    'Generator',
    undefined,
    ['Copied passwords'],
    'Nothing copied yet',
  ),
  'generator-history-clear-confirmation': buildTabScenario(
    'Generator',
    undefined,
    [...HISTORY_STEPS, 'Clear history'],
    'Clear 3 passwords?',
  ),
  'settings-default': buildTabScenario('Settings', buildPartWayVault, [], /^Last run /),
  'settings-lock-unavailable': {
    ...buildTabScenario('Settings', undefined, [], 'App lock is off'),
    platform: 'android',
    configureDevice: ({ authenticator }) => authenticator.setHasScreenLock(false),
  },
  'settings-re-running': {
    buildVault: buildPartWayVault,
    configureDevice: ({ breachSource }) => breachSource.holdResponses(),
    async runSteps(driver, device) {
      await openTab(driver, 'Settings');
      await driver.pressButton('Re-run breach check');
      await releaseResponses(device, 12);
    },
    expectedText: 'Checking for breaches',
  },
  'settings-privacy-and-credits': buildTabScenario(
    'Settings',
    undefined,
    ['Privacy policy and credits'],
    'Pwned Passwords',
  ),
  'settings-typed-confirmation': buildTabScenario(
    'Settings',
    (vault) => ({
      ...buildPartWayVault(vault),
      plaintextFiles: [{ kind: 'imported', name: 'Chrome Passwords.csv', uri: null }],
    }),
    ['Delete all data'],
    'Type DELETE to confirm',
  ),
};
