import { expect, type Page } from '@playwright/test';

/** Longer than the slowest transition, so that what is measured or captured has stopped moving. */
const ANIMATION_TIMEOUT_MS = 450;

export async function openScenario(page: Page, name: string, fontScale?: string) {
  await page.goto(`/?scenario=${name}&paused${fontScale ? `&fontScale=${fontScale}` : ''}`);
  await page.addStyleTag({ content: '#preview-panel { display: none }' });
  await expect(page.locator('html')).toHaveAttribute('data-scenario', /./, { timeout: 90_000 });
  expect(await page.locator('html').getAttribute('data-scenario')).toBe('ready');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

/** Switches the theme of the open page, as the system's setting does. */
export async function switchToDarkTheme(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
