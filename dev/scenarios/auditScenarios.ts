import { startRerun } from '../../src/domain/audit/audit';
import type { Vault } from '../../src/domain/vault/vault';
import type { FakeAdapters } from '../../test/fakes/createFakeDevice';
import { openTab, releaseResponses } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import { buildOverdueVault, changeItems, findItems, markUnchecked, SCENARIO_CONTEXT } from './vaultVariants';

const LARGE_SAMPLE = 'chrome-400-logins.csv';

/** Longer than the pause that follows repeated failures. */
const PAUSE_MS = 10_000;

async function startFirstAudit(driver: Driver): Promise<void> {
  await driver.selectFile({ name: LARGE_SAMPLE });
  await driver.pressButton('Import CSV');
  await driver.pressButton('Import and check');
}

async function startHeldAudit(driver: Driver, device: FakeAdapters): Promise<void> {
  device.breachSource.holdResponses();
  await startFirstAudit(driver);
  await releaseResponses(device, 48);
}

async function startPausedAudit(driver: Driver, { breachSource }: FakeAdapters): Promise<void> {
  breachSource.failRequests();
  await startFirstAudit(driver);
  await driver.waitForText('Waiting to try again');
}

/** A re-run that the app resumes at launch. The credentials in `names` had no known breach before it. */
function buildRerunVault(vault: Vault, ...names: string[]): Vault {
  const earlierVault = changeItems(vault, findItems(vault, ...names), (credential) => ({
    ...credential,
    checks: { ...credential.checks, breachCount: 0 },
  }));
  return startRerun(earlierVault, SCENARIO_CONTEXT);
}

const buildNewBreachesVault = (vault: Vault): Vault => buildRerunVault(vault, 'Northbank', 'Fastpost Mail');

export const AUDIT_SCENARIOS: Record<string, Scenario> = {
  'audit-running': { runSteps: startHeldAudit, expectedText: /About \d+ \w+ left/ },
  'audit-paused': { runSteps: startPausedAudit, expectedText: 'Waiting to try again' },
  'audit-offline': {
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
    runSteps: startFirstAudit,
    expectedText: 'You’re offline',
  },
  'audit-service-error': {
    async runSteps(driver, device) {
      await startPausedAudit(driver, device);
      device.clock.advanceTime(PAUSE_MS);
    },
    expectedText: 'The breach check didn’t finish',
  },
  'audit-cancelled': {
    async runSteps(driver, device) {
      await startHeldAudit(driver, device);
      await driver.pressButton('Cancel');
    },
    expectedText: /^Results for \d+ of/,
  },
  'audit-save-failed': {
    async runSteps(driver, device) {
      await startHeldAudit(driver, device);
      device.storage.failWrites();
      device.breachSource.releaseResponses();
    },
    expectedText: 'The check didn’t finish',
  },
  'audit-new-breaches': {
    buildVault: buildNewBreachesVault,
    runSteps: (driver) => driver.pressButton('2 new breaches'),
    expectedText: 'Start fixing now',
  },
  'audit-no-new-breaches': {
    buildVault: buildRerunVault,
    runSteps: (driver) => driver.pressButton('No new breaches'),
    expectedText: 'Start fixing now',
  },
  'audit-banner-new-breaches': { buildVault: buildNewBreachesVault, expectedText: '2 new breaches' },
  'audit-banner-plan-ready': {
    async runSteps(driver, device) {
      await startHeldAudit(driver, device);
      await driver.pressButton('Start fixing now');
      device.breachSource.releaseResponses();
    },
    expectedText: 'Your plan is ready',
  },
  'audit-banner-offline': {
    buildVault: markUnchecked,
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
    expectedText: /not checked for breaches/,
  },
  'settings-check-overdue': {
    buildVault: buildOverdueVault,
    runSteps: (driver) => openTab(driver, 'Settings'),
    expectedText: /time to check again/,
  },
  'settings-check-unfinished': {
    buildVault: buildRerunVault,
    configureDevice: ({ networkMonitor }) => networkMonitor.setOnline(false),
    runSteps: (driver) => openTab(driver, 'Settings'),
    expectedText: 'Finish breach check',
  },
};
