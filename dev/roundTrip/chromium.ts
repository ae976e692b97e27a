import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { findProgram, type Browser } from './browser';

type TypedLogin = Record<'url' | 'username' | 'password' | 'note', string>;

const PASSWORDS_URL = 'chrome://password-manager/passwords';
const SETTINGS_URL = 'chrome://password-manager/settings';
const MAX_IMPORT_COUNT = 5;
const TIMEOUT_MS = 60_000;

async function runXdotool(...commandArguments: string[]): Promise<string> {
  const programPath = findProgram('XDOTOOL_PATH', 'xdotool');
  const { stdout } = await promisify(execFile)(programPath, commandArguments, { timeout: TIMEOUT_MS });
  return stdout.trim();
}

/** Answers the system's file dialog, which is outside the page. */
async function chooseFile(dialogTitle: string, filePath: string, acceptKey: string): Promise<void> {
  const windowId = await runXdotool('search', '--sync', '--onlyvisible', '--name', dialogTitle);
  // The dialog drops keys while it loads its directory, and reports no event when it has.
  await runXdotool('windowfocus', '--sync', windowId, 'sleep', '2');
  await runXdotool('key', 'ctrl+l', 'ctrl+a', 'type', filePath);
  // Return would cancel: Chromium makes Cancel the default button.
  await runXdotool('sleep', '1', 'key', acceptKey);
}

async function addLogin(page: Page, { url, username, password, note }: TypedLogin): Promise<void> {
  await page.goto(PASSWORDS_URL);
  await page.getByRole('button', { name: /^Add/ }).first().click();
  await page.locator('#websiteInput input').fill(url);
  await page.locator('#usernameInput input').fill(username);
  await page.locator('#passwordInput input').fill(password);
  await page.locator('#noteInput textarea').fill(note);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText(new URL(url).host).first().waitFor();
}

/** Imports `filePath` once, and returns the number of existing passwords that it replaced. */
async function importAndReplace(page: Page, filePath: string): Promise<number> {
  await page.goto(SETTINGS_URL);
  await page.getByRole('button', { name: 'Select file' }).click();
  await chooseFile('Import passwords', filePath, 'alt+o');
  const replaceButton = page.getByRole('button', { name: 'Replace' });
  const successTitle = page.getByText('Import successful');
  await replaceButton.or(successTitle).waitFor();
  if (!(await replaceButton.isVisible())) return 0;
  const checkboxes = await page.locator('passwords-importer').getByRole('checkbox').all();
  for (const checkbox of checkboxes) await checkbox.check();
  await replaceButton.click();
  await successTitle.waitFor();
  return checkboxes.length;
}

/**
 * Starts Chromium and enters `typedLogin` in its form, for a login that its import refuses.
 * Playwright's default flags turn background networking off, and no host name resolves.
 */
export async function launchChromium(profileDirectory: string, typedLogin: TypedLogin): Promise<Browser> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findProgram('CHROMIUM_PATH', 'chromium', 'chromium-browser'),
    // The password manager is not available in headless mode.
    headless: false,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND', '--no-proxy-server', '--lang=en-US'],
  });
  const page = await context.newPage();
  page.setDefaultTimeout(TIMEOUT_MS);
  await addLogin(page, typedLogin).catch(async (error: unknown) => {
    await context.close();
    throw error;
  });

  return {
    version: context.browser()?.version() ?? 'unknown',

    // Chromium shows the addresses of a site that share a username and a password as one entry, and an import
    // replaces the password of only one of them. So the app's steps say to repeat it until no conflict is left.
    async importPasswords(filePath) {
      for (let importCount = 0; importCount < MAX_IMPORT_COUNT; importCount += 1) {
        if ((await importAndReplace(page, filePath)) === 0) return;
      }
      throw new Error(`Chromium still lists conflicts after ${MAX_IMPORT_COUNT} imports of ${filePath}`);
    },

    async exportPasswords(filePath) {
      await page.goto(SETTINGS_URL);
      await page.getByRole('button', { name: /Download file/i }).click();
      await chooseFile('Export passwords', filePath, 'alt+s');
      await page.getByText('Export successful').waitFor();
    },

    close: () => context.close(),
  };
}
