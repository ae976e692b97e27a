import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/ui/components/tapGuard';

export const CHROME_SAMPLE_PATH = path.join(__dirname, '../dev/public/samples/chrome-passwords.csv');

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Covered screens and inactive tabs stay in the document, hidden from assistive technology. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));

/** A click that is never the second of a double tap, whatever was at its position before. */
export async function tapControl(control: Locator) {
  await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await control.click();
}

/** Clicks the centre of `control` `tapCount` times, without following it if it moves or disappears. */
export async function tapRepeatedly(control: Locator, tapCount: number, intervalMs: number) {
  const page = control.page();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  for (let index = 0; index < tapCount; index += 1) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(intervalMs);
  }
}

export async function chooseFile(page: Page, buttonName: string, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(getButton(page, buttonName));
  await (await fileChooser).setFiles(filePath);
}

/** Confirms the preview and waits for the audit to lead to the queue. */
export async function confirmImport(page: Page) {
  await tapControl(getButton(page, 'Import and check'));
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
}

export async function importChromeSample(page: Page) {
  await page.goto('/');
  await chooseFile(page, 'Import CSV', CHROME_SAMPLE_PATH);
  await confirmImport(page);
}

export async function openEntry(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Search sites and usernames' }).fill(name);
  await page
    .getByRole('button', { name: `${name}, ` })
    .first()
    .click();
}

export async function readShownPassword(page: Page) {
  return (await page.getByTestId('password').filter({ visible: true }).textContent()) ?? '';
}

/** Copies the new password, marks it as updated and returns it. */
export async function refreshOpenEntry(page: Page) {
  const password = await readShownPassword(page);
  await tapControl(getButton(page, /^(Copy & Open site|Copy new password)$/));
  await markAsUpdated(page);
  return password;
}

export async function markAsUpdated(page: Page) {
  const question = page.getByRole('heading', { name: 'Did the site accept it?' });
  await expect(question).toBeVisible();
  await tapControl(getButton(page, 'Mark as Updated'));
  await expect(question).toBeHidden();
}
