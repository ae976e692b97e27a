import path from 'node:path';
import { expect, type Page } from '@playwright/test';

export const CHROME_SAMPLE_PATH = path.join(__dirname, '../dev/public/samples/chrome-passwords.csv');

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Covered screens and inactive tabs stay in the document, hidden from assistive technology. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));

export async function chooseFile(page: Page, buttonName: string, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(filePath);
}

/** Confirms the preview and waits for the audit to lead to the queue. */
export async function confirmImport(page: Page) {
  await getButton(page, 'Import and check').click();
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
  await getButton(page, /^(Copy & Open site|Copy new password)$/).click();
  await markAsUpdated(page);
  return password;
}

export async function markAsUpdated(page: Page) {
  const question = page.getByRole('heading', { name: 'Did the site accept it?' });
  await expect(question).toBeVisible();
  await getButton(page, 'Mark as Updated').click();
  await expect(question).toBeHidden();
}
