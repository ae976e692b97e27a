import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios/scenarios';
import { switchScenario, test, waitUntilIdle } from './scenarioPage';

/** React reports each error that a boundary catches, and one scenario exists to throw this one. */
const INJECTED_ERROR_PATTERN = /Injected start-up failure/;

/**
 * A swipe moves some of a row's words off the screen, and axe then expects the others to be adjacent in its
 * label. The other queue scenarios apply the rule to whole rows.
 */
const DISABLED_RULES: Record<string, string[]> = { 'queue-swipe-open': ['label-content-name-mismatch'] };

/** Returns what the page has logged since the previous call, or since it loaded. */
async function takeWarnings(page: Page) {
  const messages = await page.consoleMessages();
  const errors = await page.pageErrors();
  await page.clearConsoleMessages();
  await page.clearPageErrors();
  return messages
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !INJECTED_ERROR_PATTERN.test(text))
    .concat(errors.map(({ message }) => message));
}

/** The legacy mode does not open a second page, which only cross-origin frames need. */
const createAxeBuilder = (page: Page) =>
  new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude('#preview-panel');

async function findSeriousViolations(builder: AxeBuilder) {
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

for (const name of Object.keys(SCENARIOS)) {
  test(`${name} opens with no warning and no serious accessibility violation`, async ({
    scenarioPage: page,
  }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await switchScenario(page, name);
    // axe uses timers.
    await page.clock.resume();

    const lightViolations = await findSeriousViolations(
      createAxeBuilder(page).disableRules(DISABLED_RULES[name] ?? []),
    );
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilIdle(page);
    const darkViolations = await findSeriousViolations(createAxeBuilder(page).withRules('color-contrast'));

    expect([...(await takeWarnings(page)), ...lightViolations, ...darkViolations]).toEqual([]);
  });
}
