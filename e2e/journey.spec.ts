import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import {
  chooseFile,
  confirmImport,
  getButton,
  getText,
  importChromeSample,
  markAsUpdated,
  openEntry,
  readShownPassword,
  refreshOpenEntry,
} from './userSteps';

/** Refreshes one entry after another until Refresh reaches the healthy ones. Returns the new passwords. */
async function refreshUntilHealthy(page: Page) {
  const passwords = [];
  await expect(getButton(page, 'Regenerate')).toBeVisible();
  while (await getText(page, 'This one is already healthy').isHidden()) {
    passwords.push(await refreshOpenEntry(page));
    await expect(getButton(page, 'Regenerate')).toBeVisible();
  }
  return passwords;
}

test('the sample export reaches the celebration and the browser', async ({ page }, testInfo) => {
  const newPasswords: string[] = [];
  await importChromeSample(page);

  await test.step('refresh an app login after a reload in mid-refresh', async () => {
    await getButton(page, /^1 account saved more than once/).click();
    await getButton(page, 'Group 1 account').click();
    await openEntry(page, 'Streamly');
    const password = await readShownPassword(page);
    await getButton(page, 'Copy new password').click();
    await expect(getText(page, /^Clears in/)).toBeVisible();

    await page.reload();
    await getButton(page, /^Continue with/).click();

    expect(await readShownPassword(page)).toBe(password);
    await markAsUpdated(page);
    newPasswords.push(password);
  });

  await test.step('replace a password that the site rejects', async () => {
    await getButton(page, 'Copy & Open site').click();
    await getButton(page, 'The site rejected it').click();
    await expect(getText(page, /^Made to fit this site/)).toBeVisible();

    const password = await refreshOpenEntry(page);

    expect(password).toMatch(/^[A-Za-z0-9!]{12}$/);
    newPasswords.push(password);
  });

  await test.step('keep a PIN', async () => {
    await getButton(page, 'Back to queue').click();
    await openEntry(page, 'Garage keypad');

    await getButton(page, 'Keep the current password').click();

    await expect(getText(page, 'Garage keypad kept as it is')).toBeVisible();
  });

  await test.step('finish the queue', async () => {
    newPasswords.push(...(await refreshUntilHealthy(page)));

    await getButton(page, /^Keep \d+ healthy passwords$/).click();

    await expect(page.getByRole('heading', { name: 'You did it' })).toBeVisible();
    await expect(getText(page, '37 of 37')).toBeVisible();
  });

  const savedFilePath = testInfo.outputPath('saved.csv');
  await test.step('save the updated passwords', async () => {
    await getButton(page, /^Save updated passwords/).click();
    const download = page.waitForEvent('download');

    await getButton(page, 'Choose a folder and save').click();
    await (await download).saveAs(savedFilePath);

    const csvText = await readFile(savedFilePath, 'utf8');
    expect(newPasswords.filter((password) => !csvText.includes(password))).toEqual([]);
  });

  await test.step('import the saved file', async () => {
    await getButton(page, 'Done').click();
    await page.getByRole('tab', { name: 'Queue' }).click();
    await chooseFile(page, 'Import again', savedFilePath);
    await confirmImport(page);

    await page.getByRole('tab', { name: 'Settings' }).click();

    await expect(getText(page, 'None waiting for your browser')).toBeVisible();
  });
});
