import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CONFIG_PATHS = ['app.json', 'package.json', 'assets', 'plugins'];

function runExpoScript(scriptName: string, scriptArguments: string[], workingDirectory: string): string {
  const scriptPath = require.resolve(`expo/bin/${scriptName}`);
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates both native projects in a temporary directory, which it returns and the caller deletes. */
export function prebuildProject(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const configPath of CONFIG_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, configPath), path.join(outputDirectory, configPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpoScript('cli', ['prebuild', '--no-install'], outputDirectory);
  return outputDirectory;
}

/** Returns the manifests of the autolinked Android libraries, which Gradle merges into the app's manifest. */
export function findLibraryManifestPaths(): string[] {
  const resolveLibraries = (command: string) =>
    JSON.parse(runExpoScript('autolinking', [command, '--platform', 'android', '--json'], PROJECT_DIRECTORY));
  const expoLibraries = resolveLibraries('resolve').modules.flatMap((module) => module.projects);
  const reactNativeLibraries = Object.values(resolveLibraries('react-native-config').dependencies).map(
    (dependency) => dependency.platforms.android,
  );
  return [...expoLibraries, ...reactNativeLibraries]
    .map((library) => path.join(library.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}
