// Runs `expo start` with the preview page. A script sets the environment on every operating system alike.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const polyfillUrl = new URL('./polyfillNode20.mjs', import.meta.url).href;

const server = spawn(
  process.execPath,
  ['--import', polyfillUrl, expoCliPath, 'start', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_NO_TELEMETRY: '1' },
  },
);
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());
