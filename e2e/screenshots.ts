import path from 'node:path';
import { test } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios/scenarios';
import { openScenario, switchToDarkTheme } from './openScenario';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const FONT_SCALE = process.env.SCREENSHOT_FONT_SCALE;

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

for (const name of Object.keys(SCENARIOS)) {
  for (const { viewport, insets } of PHONES) {
    test(`${name} at ${viewport.width}`, async ({ page, context }) => {
      await page.setViewportSize(viewport);
      await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openScenario(page, name, FONT_SCALE);

      const filePrefix = path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}`);
      await page.screenshot({ path: `${filePrefix}-light.png` });
      await switchToDarkTheme(page);
      await page.screenshot({ path: `${filePrefix}-dark.png` });
    });
  }
}
