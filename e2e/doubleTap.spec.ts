import { expect, type Page } from '@playwright/test';
import { listControlLabels, readAppState, revealControl, type Point } from './pageControls';
import { advanceTime, switchScenario, test, waitUntilIdle } from './scenarioPage';

const SCENARIO_NAMES = [
  'welcome-safari-phone',
  'import-first-preview',
  'import-changes',
  'import-replace-all',
  'import-replace-all-confirmation',
  'audit-running',
  'audit-plan-summary',
  'queue-full',
  'queue-keep-strong',
  'queue-select',
  'plan-key-part-way',
  'refresh-new',
  'refresh-copied',
  'refresh-mark-without-copy',
  'refresh-already-healthy',
  'refresh-sign-in-help',
  'refresh-other-options',
  'refresh-digits-only',
  'refresh-site-rules',
  'refresh-own-password',
  'refresh-used-another',
  'refresh-tried-passwords',
  'refresh-cannot-change',
  'refresh-one-account',
  'plan-milestone',
  'detail-masked',
  'detail-history',
  'save-passwords-chrome',
  'generator-password',
  'progress-part-way',
  'settings-default',
];

const VIEWPORTS = [
  { width: 360, height: 800 },
  { width: 390, height: 844 },
];

/** The delay before each later tap, which puts them 200 and 600 ms after the first. */
const TAP_DELAYS_MS = [200, 400];

test.use({ isReleaseBundle: true });

async function tapPoint(page: Page, { x, y }: Point) {
  await page.mouse.click(x, y);
  await waitUntilIdle(page);
}

/** The clock is paused around each later tap, so the state before it is the result of a single tap. */
async function expectSingleTapResult(page: Page, point: Point, label: string) {
  await tapPoint(page, point);
  for (const delayMs of TAP_DELAYS_MS) {
    await advanceTime(page, delayMs);
    // A browser blurs a field on any click outside it, so only a field that gains focus is compared.
    await page.evaluate(() => document.querySelector<HTMLElement>(':focus')?.blur());
    const singleTapState = await readAppState(page);
    await tapPoint(page, point);
    expect.soft(await readAppState(page), `double tap on "${label}"`).toEqual(singleTapState);
  }
}

async function doubleTapEachControl(page: Page, scenarioName: string) {
  await switchScenario(page, scenarioName);
  const labels = await listControlLabels(page);
  expect(labels).not.toEqual([]);
  for (const [index, label] of labels.entries()) {
    if (index > 0) await switchScenario(page, scenarioName);
    await expectSingleTapResult(page, await revealControl(page, index), label);
  }
}

for (const viewport of VIEWPORTS) {
  for (const scenarioName of SCENARIO_NAMES) {
    test(`a double tap in ${scenarioName} at ${viewport.width} acts once`, async ({ scenarioPage: page }) => {
      await page.setViewportSize(viewport);

      await doubleTapEachControl(page, scenarioName);
    });
  }
}

test.describe('a switch that was just tapped', () => {
  const getSwitch = (page: Page) => page.getByRole('switch', { name: 'Digits' });

  test.beforeEach(async ({ scenarioPage: page }) => {
    await page.setViewportSize(VIEWPORTS[1]);
    await switchScenario(page, 'generator-password');
    await getSwitch(page).click();
    await expect(getSwitch(page)).not.toBeChecked();
  });

  test('accepts a second tap 1,000 ms later', async ({ scenarioPage: page }) => {
    await advanceTime(page, 1_000);

    await getSwitch(page).click();

    await expect(getSwitch(page)).toBeChecked();
  });

  test('accepts a screen reader’s activation at once', async ({ scenarioPage: page }) => {
    // A screen reader's default action is a click with no position.
    await getSwitch(page).dispatchEvent('click');

    await expect(getSwitch(page)).toBeChecked();
  });

  test('accepts the Enter key at once', async ({ scenarioPage: page }) => {
    await getSwitch(page).press('Enter');

    await expect(getSwitch(page)).toBeChecked();
  });
});
