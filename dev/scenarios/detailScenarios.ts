import { copyNewPassword, openDetail, openCredential } from './commonSteps';
import type { Driver, Scenario } from './scenario';
import { changeCredential, getSampleVault, refreshNamedCredentials } from './vaultVariants';

function buildDetailScenario(
  buttonNames: readonly string[],
  expectedText: Scenario['expectedText'],
): Scenario {
  return {
    buildVault: getSampleVault,
    async runSteps(driver) {
      await openDetail(driver, 'Northbank');
      for (const buttonName of buttonNames) await driver.pressButton(buttonName);
    },
    expectedText,
  };
}

function buildEditScenario(buttonName: string, expectedText: Scenario['expectedText']): Scenario {
  return {
    buildVault: getSampleVault,
    async runSteps(driver) {
      await openDetail(driver, 'Northbank');
      await driver.pressButton('Edit');
      await driver.typeText('Website', 'north bank');
      await driver.pressButton(buttonName);
    },
    expectedText,
  };
}

async function openHistory(driver: Driver): Promise<void> {
  await copyNewPassword(driver, 'Northbank');
  await driver.pressButton('The site rejected it');
  await driver.pressButton('Copy & Open site');
  await driver.waitForText('Did the site accept it?');
  await driver.pressButton('Mark as Updated');
  await driver.waitForText('Undo');
  await driver.pressButton('Back to queue');
  await driver.pressButton('Northbank,');
  await driver.pressButton('Password history');
  await driver.pressButton('Show password');
}

export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  'detail-masked': buildDetailScenario([], '••••••••'),
  'detail-revealed': buildDetailScenario(['Show password'], /in known leaks/),
  'detail-editing': buildDetailScenario(['Edit'], 'Edit login'),
  'detail-invalid-url': buildEditScenario('Save', /Enter a web address/),
  'detail-discard-confirmation': buildEditScenario('Back', 'Discard your changes?'),
  'detail-shared-password': {
    buildVault: (vault) => changeCredential(vault, 'FitLoop', { password: 'popcorn-Fri9', breachCount: 3 }),
    async runSteps(driver) {
      await openDetail(driver, 'Streamly');
      await driver.scrollToText(/^Same password/);
    },
    expectedText: /Same account$/,
  },
  'detail-history': { buildVault: getSampleVault, runSteps: openHistory, expectedText: /^Tried today/ },
  'detail-history-empty': buildDetailScenario(['Password history'], 'No other passwords'),
  'detail-restore-confirmation': {
    buildVault: getSampleVault,
    async runSteps(driver) {
      await openHistory(driver);
      await driver.pressButton('Restore');
    },
    expectedText: 'Restore this password?',
  },
  'detail-done': {
    buildVault: (vault) => refreshNamedCredentials(vault, ['Northbank']),
    runSteps: (driver) => openCredential(driver, 'Northbank'),
    expectedText: 'Move back to To do',
  },
  'detail-kept': {
    buildVault: (vault) => changeCredential(vault, 'Garage keypad', { status: 'done', isKept: true }),
    runSteps: (driver) => openCredential(driver, 'Garage keypad'),
    expectedText: /^Kept · /,
  },
  'detail-delete-confirmation': {
    buildVault: (vault) => refreshNamedCredentials(vault, ['Northbank']),
    async runSteps(driver) {
      await openCredential(driver, 'Northbank');
      await driver.pressButton('Delete from this app');
    },
    expectedText: '1 new password exists only in this app',
  },
};
