import { test as base, type Page } from '@playwright/test';

/** React's development build records a stack and a trace event for each element, which doubles its time. */
function disableReactTracing() {
  Error.stackTraceLimit = 0;
  Reflect.deleteProperty(console, 'createTask');
  Reflect.deleteProperty(console, 'timeStamp');
}

interface WorkerFixtures {
  /** The release bundle renders about twice as fast, and logs no warnings. */
  isReleaseBundle: boolean;
  /**
   * Loaded once for each worker, with Playwright's clock installed. A test replaces its app with
   * `switchScenario`. Playwright starts a new worker after a failed test.
   */
  scenarioPage: Page;
}

export const test = base.extend<object, WorkerFixtures>({
  isReleaseBundle: [false, { scope: 'worker', option: true }],
  scenarioPage: [
    async ({ browser, isReleaseBundle }, provide, { project }) => {
      const context = await browser.newContext({ baseURL: project.use.baseURL });
      const page = await context.newPage();
      await page.clock.install();
      await page.addInitScript(disableReactTracing);
      await page.route('**/index.bundle?*', (route) =>
        route.continue({ url: route.request().url().replace('dev=true', `dev=${!isReleaseBundle}`) }),
      );
      await page.goto('/');
      await page.addStyleTag({ content: '#preview-panel { display: none }' });
      await provide(page);
      await context.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

/** `pauseAt` rejects a time that has passed, so the margin exceeds any delay of a loaded machine. */
const PAUSE_MARGIN_MS = 60_000;

/** Longer than the slowest transition. */
const TRANSITION_MS = 450;

export const waitUntilIdle = (page: Page) => page.evaluate(() => scenarioControls.waitUntilIdle());

/** Moves the paused clock forward, and waits for what its timers start. */
export async function advanceTime(page: Page, durationMs: number) {
  await page.clock.fastForward(durationMs);
  await waitUntilIdle(page);
}

/** Opens the scenario `name` in a new app. Leaves the page's clock paused, with no transition running. */
export async function switchScenario(page: Page, name: string) {
  await page.clock.resume();
  const pageTime = await page.evaluate((name) => scenarioControls.openScenario(name).then(Date.now), name);
  await page.clock.pauseAt(pageTime + PAUSE_MARGIN_MS);
  await waitUntilIdle(page);
  await advanceTime(page, TRANSITION_MS);
}
