import { expect, test, type Page } from '@playwright/test';
import { openScenario } from './openScenario';
import { getButton, getText, readShownPassword, selectTab, tapControl, tapRepeatedly } from './userSteps';

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

for (const width of [320, 360, 390]) {
  test.describe(`at a width of ${width}`, () => {
    test.use({ viewport: { width, height: 800 } });

    test('eleven taps on one spot decrease the length from 32 to 21', async ({ page }) => {
      await openScenario(page, 'generator-password');
      await tapControl(page.getByRole('radio', { name: 'Max' }));
      await tapControl(getButton(page, 'Copy'));

      await tapRepeatedly(getButton(page, 'Decrease length'), 11, 100);

      expect(await readShownPassword(page)).toHaveLength(21);
    });

    test('seven taps on one spot increase the word count to 10 without moving the button', async ({
      page,
    }) => {
      await openScenario(page, 'generator-passphrase');
      const button = getButton(page, 'Increase words');
      await tapRepeatedly(getButton(page, 'Decrease words'), 2, 100);
      const initialBox = await button.boundingBox();

      await tapRepeatedly(button, 7, 100);

      expect((await readShownPassword(page)).split('-')).toHaveLength(10);
      expect(await button.boundingBox()).toEqual(initialBox);
    });
  });
}

test.describe('the clipboard of the preview', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await selectTab(page, 'Generator');
    await tapControl(getButton(page, 'Copy'));
    await expect(getText(page, /^Clears in/)).toBeVisible();
  });

  test('is empty 61 seconds after a copy', async ({ page }) => {
    await page.clock.fastForward(61_000);

    await expect.poll(() => readClipboard(page)).toBe('');
  });

  test('retains other text that was copied since', async ({ page }) => {
    await page.evaluate(() => navigator.clipboard.writeText('shopping list'));

    await page.clock.fastForward(61_000);

    await expect(getButton(page, 'Copy')).toBeVisible();
    expect(await readClipboard(page)).toBe('shopping list');
  });
});
