import { listRisks } from '../../src/domain/audit/findings';
import { buildPlan, type Stage } from '../../src/domain/plan/buildPlan';
import { listOpenSteps } from '../../src/domain/progress/progress';
import { buildQueue, type QueueItem } from '../../src/domain/queue/buildQueue';
import { closeCredential } from '../../src/domain/refresh/transitions';
import type { Vault } from '../../src/domain/vault/vault';
import { CHROME_HEADER } from '../../test/fixtures/exportFiles';
import { copyNewPassword, openCredential, openTab } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import {
  buildFinishedVault,
  buildPartWayVault,
  changeItems,
  getSampleVault,
  keepStrongItems,
  refreshItems,
  skipItems,
} from './vaultVariants';

const SAMPLE_FILE_NAME = 'chrome-400-logins.csv';
const DAY_MS = 24 * 60 * 60 * 1000;

/** For each stage, the step that a scenario leaves open and then finishes through Refresh. */
const LAST_STEP_NAMES: Record<Stage, string> = {
  key: 'Venmo',
  everyday: 'Duolingo',
  other: 'couponbarn.example',
};

const STRONG_ROWS = [
  'Etsy,https://www.etsy.com/signin,sam.k,tK7$wq2Rm#xH9vLe,',
  'Strava,https://www.strava.com/login,sam.k,Qd4nVu8sX!e2Lm7p,',
];

const WEAK_ROWS = [
  'Netflix,https://www.netflix.com/login,sam.k,password1,',
  'Spotify,https://accounts.spotify.com/login,sam.k,password1,',
  'allotment.example,https://allotment.example/,greensam,zq4kd,',
];

function listStageItems(vault: Vault, stage: Stage): QueueItem[] {
  return listOpenSteps(buildPlan(buildQueue(vault.credentials)), stage).map(({ item }) => item);
}

function listItemsButLast(vault: Vault, stage: Stage): QueueItem[] {
  return listStageItems(vault, stage).filter(({ displayName }) => displayName !== LAST_STEP_NAMES[stage]);
}

function keepItems(vault: Vault, items: readonly QueueItem[]): Vault {
  return items.reduce(
    (keptVault, item) =>
      changeItems(keptVault, [item], (credential, now) =>
        closeCredential(credential, 'kept', listRisks(item.findings), now),
      ),
    vault,
  );
}

/** Of `items`, skips the first, keeps the second, sets the third aside and refreshes the rest. */
function applyEveryOutcome(vault: Vault, items: readonly QueueItem[]): Vault {
  const keptVault = keepItems(skipItems(vault, items.slice(0, 1)), items.slice(1, 2));
  const setAsideVault = changeItems(keptVault, items.slice(2, 3), (credential, now) =>
    closeCredential(credential, 'siteGone', [], now),
  );
  return refreshItems(setAsideVault, items.slice(3));
}

function addImportedFile(vault: Vault): Vault {
  return { ...vault, plaintextFiles: [{ kind: 'imported', name: 'Chrome Passwords.csv', uri: null }] };
}

/** Every step is refreshed except the last one of the key stage. The strong credentials stay open. */
function refreshAllButLastStep(vault: Vault): Vault {
  const laterItems = [...listStageItems(vault, 'everyday'), ...listStageItems(vault, 'other')];
  return addImportedFile(refreshItems(vault, [...listItemsButLast(vault, 'key'), ...laterItems]));
}

async function refreshLastStep(driver: Driver, stage: Stage): Promise<void> {
  await copyNewPassword(driver, LAST_STEP_NAMES[stage]);
  await driver.pressButton('Mark as Updated');
}

/** Imports `rows`, or else the sample export. */
async function importRows(driver: Driver, rows?: readonly string[]): Promise<void> {
  await driver.selectFile({ name: SAMPLE_FILE_NAME, content: rows && [CHROME_HEADER, ...rows].join('\n') });
  await driver.pressButton('Import CSV');
  await driver.pressButton('Import and check');
}

function buildSummaryScenario(expectedText: Scenario['expectedText'], rows?: readonly string[]): Scenario {
  return { runSteps: (driver) => importRows(driver, rows), expectedText };
}

function buildOfflineSummaryScenario(
  expectedText: Scenario['expectedText'],
  rows?: readonly string[],
): Scenario {
  return {
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
    async runSteps(driver) {
      await importRows(driver, rows);
      await driver.pressButton('See your plan');
    },
    expectedText,
  };
}

function buildProgressScenario(
  buildVault: Scenario['buildVault'],
  expectedText: Scenario['expectedText'],
  buttonName?: string,
): Scenario {
  return {
    sampleFileName: SAMPLE_FILE_NAME,
    buildVault,
    async runSteps(driver) {
      await openTab(driver, 'Progress');
      if (buttonName !== undefined) await driver.pressButton(buttonName);
    },
    expectedText,
  };
}

function buildLastStepScenario(
  stage: Stage,
  buildVault: Scenario['buildVault'],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    sampleFileName: SAMPLE_FILE_NAME,
    buildVault,
    runSteps: (driver) => refreshLastStep(driver, stage),
    expectedText,
  };
}

function buildMilestoneScenario(stage: Stage, expectedText: Scenario['expectedText']): Scenario {
  const buildVault = (vault: Vault): Vault =>
    addImportedFile(refreshItems(vault, listItemsButLast(vault, stage)));
  return buildLastStepScenario(stage, buildVault, expectedText);
}

function buildCelebrationVault(vault: Vault): Vault {
  return addImportedFile(buildFinishedVault(vault, [LAST_STEP_NAMES.key]));
}

export const PLAN_SCENARIOS: Record<string, Scenario> = {
  'audit-plan-summary': buildSummaryScenario(/^Start with \d+ key accounts$/),
  'audit-no-key-account': buildSummaryScenario('3 passwords to change', [...WEAK_ROWS, ...STRONG_ROWS]),
  'audit-nothing-to-change': buildSummaryScenario('Nothing to change', STRONG_ROWS),
  'audit-plan-summary-offline': buildOfflineSummaryScenario(/^Start with \d+ key accounts$/),
  'audit-nothing-found-offline': buildOfflineSummaryScenario('The check isn’t finished', STRONG_ROWS),

  'plan-key': buildProgressScenario(getSampleVault, 'Email and sign-in', 'Key accounts'),
  'plan-key-part-way': buildProgressScenario(
    (vault) => applyEveryOutcome(vault, listStageItems(vault, 'key').slice(1, 7)),
    'Skipped',
    'Key accounts',
  ),
  'plan-everyday': buildProgressScenario(getSampleVault, 'To change', 'Everyday accounts'),
  'plan-other': buildProgressScenario(getSampleVault, 'To change', 'Everything else'),
  'plan-empty-stage': buildProgressScenario(
    (vault) => {
      const items = [...listStageItems(vault, 'everyday'), ...listStageItems(vault, 'other')];
      return { ...vault, credentials: items.map(({ credential }) => credential) };
    },
    'No key accounts to change',
    'Key accounts',
  ),
  'plan-milestone': buildMilestoneScenario('key', 'Key accounts done'),
  'plan-milestone-everyday': buildLastStepScenario(
    'everyday',
    (vault) => refreshItems(vault, [...listStageItems(vault, 'key'), ...listItemsButLast(vault, 'everyday')]),
    'Everyday accounts done',
  ),
  'plan-milestone-other': buildMilestoneScenario('other', 'Other accounts done'),
  'plan-milestone-kept-and-skipped': buildLastStepScenario(
    'key',
    (vault) => applyEveryOutcome(vault, listItemsButLast(vault, 'key')),
    /1 was skipped/,
  ),
  'plan-two-step': buildProgressScenario(
    (vault) => ({
      ...vault,
      twoStepCredentialIds: listStageItems(vault, 'key')
        .slice(0, 1)
        .map(({ credential }) => credential.id),
    }),
    'Add a second step',
    'Turn on two-step sign-in',
  ),

  'progress-empty': buildProgressScenario(undefined, 'Nothing to track yet'),
  'progress-zero': buildProgressScenario(getSampleVault, 'Start with one'),
  'progress-part-way': buildProgressScenario(buildPartWayVault, '4-day streak'),
  'progress-counts': {
    ...buildProgressScenario(buildPartWayVault, 'Still to fix'),
    async runSteps(driver) {
      await openTab(driver, 'Progress');
      await driver.scrollToText('Still to fix');
    },
  },
  'progress-broken-streak': {
    ...buildProgressScenario(buildPartWayVault, 'Start a new streak'),
    configureDevice: ({ clock }) => clock.advanceTime(2 * DAY_MS),
  },
  'progress-only-strong-left': buildLastStepScenario('key', refreshAllButLastStep, 'Nothing left to change'),
  'progress-last-check': {
    ...buildLastStepScenario('key', buildCelebrationVault, 'One last check'),
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
  },
  'progress-celebration': buildLastStepScenario('key', buildCelebrationVault, 'You did it'),
  'progress-end-with-kept-breached': buildLastStepScenario(
    'key',
    (vault) => {
      const keptVault = keepItems(vault, listStageItems(vault, 'other').slice(0, 3));
      return keepStrongItems(refreshAllButLastStep(keptVault));
    },
    'You’ve been through every password.',
  ),
  'progress-end-with-skipped': {
    ...buildLastStepScenario('key', buildCelebrationVault, 'End of the queue'),
    async runSteps(driver) {
      await openCredential(driver, LAST_STEP_NAMES.key);
      await driver.pressButton('Skip for now');
    },
  },
  'progress-all-clear': buildProgressScenario(buildFinishedVault, 'All clear'),
};
