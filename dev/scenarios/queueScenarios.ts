import { listRisks } from '../../src/domain/audit/findings';
import type { Stage } from '../../src/domain/plan/buildPlan';
import { buildQueue, type QueueItem } from '../../src/domain/queue/buildQueue';
import { closeCredential, setPendingPassword, skipCredential } from '../../src/domain/refresh/transitions';
import type { Vault } from '../../src/domain/vault/vault';
import { openTab, releaseResponses } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import {
  addLongNames,
  buildFinishedVault,
  buildOverdueVault,
  changeItems,
  getSampleVault,
  keepStrongItems,
  listPlanItems,
  markUnchecked,
  refreshItems,
  skipItems,
} from './vaultVariants';

/** Records that the browser has every current password, so that the queue has no reminder of them. */
function syncBrowser(vault: Vault): Vault {
  return changeItems(vault, buildQueue(vault.credentials), (credential) => ({
    ...credential,
    savedLogins: credential.savedLogins.map((login) => ({ ...login, browserPassword: credential.password })),
  }));
}

/** The second and third key accounts are refreshed, the strong ones kept, and the plan's last three skipped. */
function buildStartedVault(vault: Vault): Vault {
  const items = listPlanItems(vault);
  return syncBrowser(skipItems(keepStrongItems(refreshItems(vault, items.slice(1, 3))), items.slice(-3)));
}

function finishStages(vault: Vault, ...stages: Stage[]): Vault {
  return syncBrowser(keepStrongItems(refreshItems(vault, listPlanItems(vault, ...stages))));
}

function copyPendingPasswords(vault: Vault, items: readonly QueueItem[]): Vault {
  return changeItems(vault, items, (credential, now) =>
    setPendingPassword(
      credential,
      { kind: 'entered', value: `bZ3@hY6f${credential.id}`, isCopied: true },
      now,
    ),
  );
}

function buildUnfinishedVault(vault: Vault): Vault {
  const items = listPlanItems(vault);
  return changeItems(copyPendingPasswords(vault, items.slice(0, 2)), items.slice(4, 5), (credential) =>
    skipCredential(credential, 'awaitingEmail'),
  );
}

function buildKeptBreachedVault(vault: Vault): Vault {
  const keptVault = listPlanItems(vault, 'other')
    .filter(({ findings }) => findings.breachCount > 0)
    .slice(0, 3)
    .reduce(
      (changedVault, item) =>
        changeItems(changedVault, [item], (credential, now) =>
          closeCredential(credential, 'kept', listRisks(item.findings), now),
        ),
      vault,
    );
  return syncBrowser(buildFinishedVault(keptVault));
}

/** The first rows were kept before their breach was known. */
function buildReopenedVault(vault: Vault): Vault {
  return changeItems(buildStartedVault(vault), buildQueue(vault.credentials).slice(0, 2), (credential, now) =>
    closeCredential(credential, 'kept', ['reused'], now),
  );
}

async function selectMatches(driver: Driver, query: string): Promise<void> {
  await driver.typeText('Search', query);
  await driver.pressButton('Select logins');
  await driver.pressButton('Select all');
}

async function swipeFirstMatch(driver: Driver): Promise<void> {
  await driver.typeText('Search', 'air');
  await driver.swipeRow('Airbnb,');
}

function buildFilterScenario(
  filterLabel: string,
  expectedText: string,
  buildVault = getSampleVault,
): Scenario {
  return { buildVault, runSteps: (driver) => driver.pressControl('radio', filterLabel), expectedText };
}

const CARD_SCENARIOS: Record<string, Scenario> = {
  'queue-full': { buildVault: buildStartedVault, expectedText: 'Start with Google' },
  'queue-stage-everyday': {
    buildVault(vault) {
      const skippedItems = listPlanItems(vault, 'key').slice(-2);
      return syncBrowser(
        skipItems(
          keepStrongItems(refreshItems(vault, listPlanItems(vault, 'key').slice(0, -2))),
          skippedItems,
        ),
      );
    },
    expectedText: '2 key accounts are still skipped',
  },
  'queue-stage-other': {
    buildVault: (vault) => finishStages(vault, 'key', 'everyday'),
    expectedText: 'Everything else',
  },
  'queue-only-skipped': {
    buildVault(vault) {
      const items = listPlanItems(vault);
      return syncBrowser(skipItems(keepStrongItems(refreshItems(vault, items.slice(7))), items.slice(0, 7)));
    },
    expectedText: 'Only skipped logins are left',
  },
  'queue-checks-unfinished': {
    buildVault: (vault) => markUnchecked(finishStages(vault)),
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
    expectedText: 'Nothing to change so far',
  },
  'queue-only-strong': {
    buildVault: (vault) => syncBrowser(refreshItems(vault, listPlanItems(vault))),
    expectedText: 'Nothing left to change',
  },
  'queue-all-clear': { buildVault: finishStages, expectedText: 'All clear' },
  'queue-kept-breached': {
    buildVault: buildKeptBreachedVault,
    expectedText: '3 kept passwords are still breached',
  },
};

const SUGGESTION_SCENARIOS: Record<string, Scenario> = {
  'queue-refresh-to-continue': {
    buildVault: (vault) => copyPendingPasswords(vault, listPlanItems(vault).slice(0, 1)),
    expectedText: 'Continue with Google',
  },
  'queue-refreshes-to-continue': { buildVault: buildUnfinishedVault, expectedText: 'See all 3 unfinished' },
  'queue-retry-banner': {
    buildVault: markUnchecked,
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
    expectedText: 'Retry breach check',
  },
  'queue-check-running': {
    buildVault: (vault) => ({
      ...markUnchecked(vault),
      audit: { id: 'audit', kind: 'newPasswords', status: 'unfinished', newlyBreachedIds: [] },
    }),
    configureDevice: ({ breachSource }) => breachSource.holdResponses(),
    runSteps: (_driver, device) => releaseResponses(device, 30),
    expectedText: /left/,
  },
  'queue-save-reminder': {
    buildVault: (vault) => refreshItems(vault, listPlanItems(vault).slice(0, 6)),
    expectedText: 'Bring 6 passwords to your browser',
  },
  'queue-delete-export': {
    buildVault: (vault) => ({
      ...vault,
      plaintextFiles: [{ kind: 'imported', name: 'Chrome Passwords.csv', uri: null }],
    }),
    expectedText: 'Delete the exported file',
  },
  'queue-check-overdue': { buildVault: buildOverdueVault, expectedText: 'Checked 45 days ago' },
  'queue-keep-strong': { buildVault: getSampleVault, expectedText: /^Keep \d+ strong passwords/ },
};

const ROW_SCENARIOS: Record<string, Scenario> = {
  'queue-reopened': { buildVault: buildReopenedVault, expectedText: /^Back because/ },
  'queue-done': buildFilterScenario('Done', 'Kept', buildStartedVault),
  'queue-empty-to-do': buildFilterScenario('To do', 'Nothing to do', finishStages),
  'queue-empty-skipped': buildFilterScenario('Skipped', 'Nothing skipped', keepStrongItems),
  'queue-empty-done': buildFilterScenario('Done', 'Nothing done yet'),
  'queue-no-search-match': {
    buildVault: buildStartedVault,
    runSteps: (driver) => driver.typeText('Search', 'zebra'),
    expectedText: 'No matches',
  },
  'queue-matches-in-other-filter': {
    buildVault: buildStartedVault,
    async runSteps(driver) {
      await driver.typeText('Search', 'chase');
      await driver.pressControl('radio', 'Skipped');
    },
    expectedText: 'No matches in Skipped',
  },
  'queue-swipe-open': { buildVault: buildStartedVault, runSteps: swipeFirstMatch, expectedText: 'Delete' },
  'queue-undo': {
    buildVault: buildStartedVault,
    async runSteps(driver) {
      await swipeFirstMatch(driver);
      await driver.pressButton('Delete');
    },
    expectedText: 'Undo',
  },
  'queue-select': {
    buildVault: buildStartedVault,
    runSteps: (driver) => selectMatches(driver, 'forum'),
    expectedText: 'Select none',
  },
  'queue-select-hidden': {
    buildVault: buildStartedVault,
    async runSteps(driver) {
      await selectMatches(driver, 'forum');
      await driver.typeText('Search', '192.168');
    },
    expectedText: /not shown here/,
  },
  'queue-set-aside': {
    buildVault: buildStartedVault,
    async runSteps(driver) {
      await selectMatches(driver, 'forum');
      await driver.pressButton('Set aside');
    },
    expectedText: 'It isn’t mine',
  },
};

const LIST_SCENARIOS: Record<string, Scenario> = {
  'list-finding': {
    buildVault: buildStartedVault,
    async runSteps(driver) {
      await openTab(driver, 'Progress');
      await driver.pressControl('button', /^\d+ Breached$/);
    },
    expectedText: 'Breached passwords',
  },
  'list-unfinished': {
    buildVault: buildUnfinishedVault,
    runSteps: (driver) => driver.pressButton('See all'),
    expectedText: 'Unfinished',
  },
  'list-kept-breached': {
    buildVault: buildKeptBreachedVault,
    runSteps: (driver) => driver.pressButton('3 kept passwords'),
    expectedText: 'Kept, still breached',
  },
  'list-strong': {
    buildVault: getSampleVault,
    runSteps: (driver) => driver.pressButton('Already strong'),
    expectedText: /^Not breached, reused/,
  },
  'list-empty': {
    buildVault: getSampleVault,
    async runSteps(driver) {
      await driver.pressButton('Already strong');
      await driver.pressButton('Keep');
    },
    expectedText: 'None left to keep',
  },
};

const LARGE_SAMPLE_SCENARIOS = Object.entries({
  ...CARD_SCENARIOS,
  ...SUGGESTION_SCENARIOS,
  ...ROW_SCENARIOS,
  ...LIST_SCENARIOS,
}).map(([name, scenario]): [string, Scenario] => [
  name,
  { ...scenario, sampleFileName: 'chrome-400-logins.csv' },
]);

export const QUEUE_SCENARIOS: Record<string, Scenario> = {
  ...Object.fromEntries(LARGE_SAMPLE_SCENARIOS),
  'queue-long-and-right-to-left-names': {
    buildVault: addLongNames,
    runSteps: (driver) => driver.typeText('Search', 'e'),
    expectedText: /Amalgamated/,
  },
};
