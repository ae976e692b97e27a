// Usage: npm run screenshots -- [directory] [Playwright options, such as --grep queue]
import { spawnSync } from 'node:child_process';

const [outputDirectory = 'screenshots', ...playwrightOptions] = process.argv.slice(2);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--project=screenshots', ...playwrightOptions],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory },
  },
);
process.exitCode = status ?? 1;
