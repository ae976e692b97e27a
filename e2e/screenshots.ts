import path from 'node:path';
import { test } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios/scenarios';
import { COLOR_SCHEMES, openScenario, setColorScheme } from './openScenario';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

for (const name of Object.keys(SCENARIOS)) {
  test(name, async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await openScenario(page, name);

    for (const { viewport, insets } of PHONES) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}-${colorScheme}.png`),
        });
      }
    }
  });
}
