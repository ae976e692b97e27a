import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios/scenarios';
import { openScenario, switchToDarkTheme } from './openScenario';

/** React reports each error that a boundary catches, and one scenario exists to throw this one. */
const INJECTED_ERROR_PATTERN = /Injected start-up failure/;

function collectWarnings(page: Page) {
  const warnings: string[] = [];
  page.on('console', (message) => {
    const isWarning = ['warning', 'error'].includes(message.type());
    if (isWarning && !INJECTED_ERROR_PATTERN.test(message.text())) warnings.push(message.text());
  });
  page.on('pageerror', (error) => warnings.push(error.message));
  return warnings;
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

for (const name of Object.keys(SCENARIOS)) {
  test(`${name} opens with no warning and no serious accessibility violation`, async ({ page }) => {
    const warnings = collectWarnings(page);

    await openScenario(page, name);
    const lightViolations = await findSeriousViolations(page);
    await switchToDarkTheme(page);
    const darkViolations = await findSeriousViolations(page);

    expect([...warnings, ...lightViolations, ...darkViolations]).toEqual([]);
  });
}
