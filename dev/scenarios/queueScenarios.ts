import { copyNewPassword, releaseResponses } from './commonSteps';
import type { Scenario } from './scenario';
import {
  addAppLogin,
  addLongNames,
  buildFinishedVault,
  buildPartWayVault,
  getSampleVault,
  markUnchecked,
  refreshNamedCredentials,
} from './vaultVariants';

function buildFilterScenario(
  filterLabel: string,
  expectedText: string,
  buildVault = getSampleVault,
): Scenario {
  return { buildVault, runSteps: (driver) => driver.pressControl('radio', filterLabel), expectedText };
}

export const QUEUE_SCENARIOS: Record<string, Scenario> = {
  'queue-full': { buildVault: buildPartWayVault, expectedText: 'Breached ×52' },
  'queue-start-here': { buildVault: getSampleVault, expectedText: /This inbox can reset/ },
  'queue-empty-to-do': buildFilterScenario('To do', 'Nothing to do', buildFinishedVault),
  'queue-empty-skipped': buildFilterScenario('Skipped', 'Nothing skipped'),
  'queue-empty-done': buildFilterScenario('Done', 'Nothing done yet'),
  'queue-no-search-match': {
    buildVault: getSampleVault,
    runSteps: (driver) => driver.typeText('Search', 'zebra'),
    expectedText: 'No matches',
  },
  'queue-retry-banner': { buildVault: markUnchecked, expectedText: 'Retry breach check' },
  'queue-check-running': {
    buildVault: markUnchecked,
    configureDevice: ({ breachSource }) => breachSource.holdResponses(),
    async runSteps(driver, device) {
      await driver.pressButton('Retry breach check');
      await releaseResponses(device, 12);
    },
    expectedText: /s left/,
  },
  'queue-swipe-open': {
    buildVault: buildPartWayVault,
    runSteps: (driver) => driver.swipeRow('Northbank,'),
    expectedText: 'Delete',
  },
  'queue-undo': {
    buildVault: buildPartWayVault,
    async runSteps(driver) {
      await driver.swipeRow('Northbank,');
      await driver.pressButton('Delete');
    },
    expectedText: 'Undo',
  },
  'queue-refresh-to-continue': {
    buildVault: buildPartWayVault,
    async runSteps(driver) {
      await copyNewPassword(driver, 'Northbank');
      await driver.pressButton('Back to queue');
      await driver.pressButton('Clear search');
    },
    expectedText: 'Continue with Northbank',
  },
  'queue-keep-healthy': {
    buildVault: (vault) => refreshNamedCredentials(vault, ['Fastpost Mail', 'Streamly']),
    expectedText: /Keep \d+ healthy passwords/,
  },
  'queue-same-account': {
    buildVault: addAppLogin,
    runSteps: (driver) => driver.pressButton('1 account saved'),
    expectedText: 'Group 1 account',
  },
  'queue-all-clear': { buildVault: buildFinishedVault, expectedText: 'All clear' },
  'queue-long-and-right-to-left-names': {
    buildVault: (vault) => addLongNames(refreshNamedCredentials(vault, ['Streamly'])),
    runSteps: (driver) => driver.pressControl('radio', 'To do'),
    expectedText: /Amalgamated/,
  },
};
