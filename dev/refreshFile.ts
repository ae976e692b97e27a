// Imports an export through the real stores on fakes, refreshes every credential, merges each later export with
// the default choices, and prints the CSV that Save updated passwords would write. It makes no request.
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { EXPORT_TARGETS, type ExportTarget } from '../src/domain/export/exportTargets';
import { findCredential } from '../src/domain/vault/vault';
import { describeImportError } from '../src/ui/features/importMessages';
import { createFakeAdapters } from '../test/fakes/createFakeAdapters';
import { launchApp, waitUntilIdle, type TestApp } from '../test/stores/testApp';

const USAGE = `Usage: npm run --silent refresh-file -- <path> [<laterPath>...] --target <${EXPORT_TARGETS.join('|')}>`;

/** Throws the message that the user would see when the file is refused. */
async function importFile({ adapters, importStore }: TestApp, filePath: string): Promise<void> {
  const content = await readFile(filePath).catch(() => null);
  if (content) adapters.filePicker.setNextFile({ name: basename(filePath), content });
  else adapters.filePicker.failNextPick();
  await importStore.getState().chooseFile();
  const { step, confirmImport } = importStore.getState();
  if (step.kind === 'refused') {
    const { title, message } = describeImportError(step.error);
    throw new Error(`${filePath}: ${title}. ${message}`);
  }
  if ((await confirmImport()).kind === 'failed') throw new Error(`The import of ${filePath} was not stored`);
  await waitUntilIdle();
}

async function refreshAllCredentials({ refreshActions, vaultStore }: TestApp): Promise<void> {
  for (const { id } of vaultStore.getState().vault.credentials) {
    await refreshActions.preparePassword(id);
    const pendingPassword = findCredential(vaultStore.getState().vault, id)?.pendingPassword;
    if (!pendingPassword) throw new Error(`The credential ${id} has no pendingPassword`);
    await refreshActions.markAsUpdated(id, pendingPassword.value);
  }
}

async function refreshFile(filePath: string, laterPaths: string[], target: ExportTarget): Promise<string> {
  const app = await launchApp(createFakeAdapters({ platform: 'android' }));
  const { clock, fileSaver } = app.adapters;
  // Firefox compares the time in the file with that of its own login.
  clock.setTime(Date.now());
  await importFile(app, filePath);
  await refreshAllCredentials(app);
  for (const laterPath of laterPaths) await importFile(app, laterPath);
  const result = await app.exportActions.savePasswordFile(target);
  const [savedFile] = fileSaver.getSavedFiles();
  if (!savedFile) throw new Error(`Expected a saved file, received ${result.kind}`);
  return savedFile.text;
}

/** Returns the exit status. */
async function runCommand(): Promise<number> {
  const { values, positionals } = parseArgs({
    options: { target: { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath, ...laterPaths] = positionals;
  const target = EXPORT_TARGETS.find((name) => name === values.target);
  if (filePath === undefined || target === undefined) {
    console.error(USAGE);
    return 2;
  }
  process.stdout.write(await refreshFile(filePath, laterPaths, target));
  return 0;
}

// process.exit() would truncate output that a pipe has not yet accepted.
runCommand().then(
  (exitStatus) => {
    process.exitCode = exitStatus;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
