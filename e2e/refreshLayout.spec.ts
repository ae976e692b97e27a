import { expect, test, type Page } from '@playwright/test';
import { openScenario } from './openScenario';
import { getButton, getText, tapControl } from './userSteps';

const VIEWPORT = { width: 360, height: 800 };

/** A tall status bar and the three-button navigation bar. */
const ANDROID_INSETS = { top: 32, bottom: 48 };
const IOS_INSETS = { top: 47, bottom: 34 };

/** Controls are 4 pt higher on Android than in the preview, and at most five rows of them share the height. */
const ANDROID_CONTROL_ALLOWANCE = 20;

async function openAtInsets(page: Page, scenarioName: string, insets: typeof IOS_INSETS) {
  await page.setViewportSize(VIEWPORT);
  await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await openScenario(page, scenarioName);
}

/** Returns the distance from the bottom of the button to the bottom of its scroll view, when not scrolled. */
function measureClearance(page: Page, buttonName: string): Promise<number> {
  return getButton(page, buttonName).evaluate((button) => {
    let scrollView = button.parentElement!;
    while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement!;
    return (
      scrollView.getBoundingClientRect().bottom - button.getBoundingClientRect().bottom - scrollView.scrollTop
    );
  });
}

const CASES = [
  { scenarioName: 'refresh-real-service', insets: IOS_INSETS, minClearance: 0 },
  { scenarioName: 'refresh-next-with-undo', insets: IOS_INSETS, minClearance: 0 },
  {
    scenarioName: 'refresh-next-with-undo-android',
    insets: ANDROID_INSETS,
    minClearance: ANDROID_CONTROL_ALLOWANCE,
  },
];

for (const { scenarioName, insets, minClearance } of CASES) {
  test(`both taps of ${scenarioName} are visible without scrolling at 360 × 800`, async ({ page }) => {
    await openAtInsets(page, scenarioName, insets);

    const copyClearance = await measureClearance(page, 'Copy & Open site');
    await tapControl(getButton(page, 'Copy & Open site'));
    await expect(getText(page, 'Clears in 60 s')).toBeVisible();
    const markClearance = await measureClearance(page, 'Mark as Updated');

    expect(copyClearance).toBeGreaterThanOrEqual(minClearance);
    expect(markClearance).toBeGreaterThanOrEqual(minClearance);
  });
}

for (const [scenarioName, expectedCount] of [
  ['refresh-new', 10],
  ['refresh-copied', 11],
] as const) {
  test(`${scenarioName} has ${expectedCount} controls`, async ({ page }) => {
    await openScenario(page, scenarioName);

    await expect(page.getByRole('button').or(page.getByRole('checkbox'))).toHaveCount(expectedCount);
  });
}

test('the heading stays in view when the steps are scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario(page, 'refresh-new');

  await getButton(page, 'Mark as Updated').scrollIntoViewIfNeeded();

  await expect(getText(page, 'sam@fastpost.example')).toBeInViewport({ ratio: 1 });
});
