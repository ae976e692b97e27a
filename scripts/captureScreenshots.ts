// Usage: npm run screenshots -- [directory] [--font-scale=2] [Playwright options, such as --grep queue]
import { spawnSync } from 'node:child_process';

const FONT_SCALE_PREFIX = '--font-scale=';

const commandArguments = process.argv.slice(2);
const fontScaleOption = commandArguments.find((argument) => argument.startsWith(FONT_SCALE_PREFIX));
const [outputDirectory = 'screenshots', ...playwrightOptions] = commandArguments.filter(
  (argument) => argument !== fontScaleOption,
);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--project=screenshots', ...playwrightOptions],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: outputDirectory,
      SCREENSHOT_FONT_SCALE: fontScaleOption?.slice(FONT_SCALE_PREFIX.length),
    },
  },
);
process.exitCode = status ?? 1;
