import { expect, test } from '@playwright/test';
import { openScenario } from './openScenario';
import { getButton, getText, tapControl, tapRepeatedly } from './userSteps';

test('a double tap leaves open the sheet that its first tap opened', async ({ page }) => {
  await openScenario(page, 'generator-history');

  await tapRepeatedly(getButton(page, 'Clear history'), 2, 250);

  await expect(page.getByRole('heading', { name: /^Clear \d+ passwords?\?$/ })).toBeVisible();
});

test('a double tap on the backdrop does not reach the control below it', async ({ page }) => {
  await openScenario(page, 'generator-history');
  const { x, y, width, height } = (await getButton(page, 'Back').boundingBox())!;
  await tapControl(getButton(page, 'Clear history'));

  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(getText(page, 'Copied passwords')).toBeVisible();
});
