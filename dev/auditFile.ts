// Runs the app's import and local audit on one file and prints the result as JSON. It makes no request.
// Usage: npm run --silent audit-file -- <path>
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { applyPatternResults } from '../src/domain/audit/checkResults';
import { joinAllNotes } from '../src/domain/credential/savedLogins';
import type { ReadResult } from '../src/domain/import/importError';
import { DEFAULT_IMPORT_CHOICES, importExport } from '../src/domain/import/importExport';
import { findFileSizeError } from '../src/domain/import/importLimits';
import type { ParsedExport } from '../src/domain/import/parsedExport';
import { readExportFile } from '../src/domain/import/readExportFile';
import { buildPlan } from '../src/domain/plan/buildPlan';
import { buildQueue, type QueueItem } from '../src/domain/queue/buildQueue';
import { EMPTY_VAULT } from '../src/domain/vault/vault';
import { loadPatternMatcher } from '../src/services/patternChecker';
import { describeImportError } from '../src/ui/features/importMessages';

async function readExportPath(filePath: string): Promise<ReadResult> {
  let bytes: Uint8Array;
  try {
    const sizeError = findFileSizeError(filePath, (await stat(filePath)).size);
    if (sizeError) return { kind: 'refused', error: sizeError };
    bytes = await readFile(filePath);
  } catch {
    return { kind: 'refused', error: { kind: 'unreadableFile' } };
  }
  return readExportFile(bytes);
}

async function auditExport(parsedExport: ParsedExport): Promise<object> {
  const context = { now: new Date().toISOString(), createId: randomUUID };
  const { credentials } = importExport(EMPTY_VAULT, parsedExport, DEFAULT_IMPORT_CHOICES, context).vault;
  const matchPattern = await loadPatternMatcher();
  const patternResults = credentials.map(({ password }) => ({ password, result: matchPattern(password) }));
  const queue = buildQueue(applyPatternResults(credentials, patternResults));
  const { steps, stageById } = buildPlan(queue);
  const positionByItem = new Map(steps.map(({ item }, index) => [item, index + 1]));
  const { format, rowCount, skippedRows } = parsedExport;
  return {
    format,
    rowCount,
    skippedRows,
    credentials: queue.map((item) => ({
      ...formatQueueItem(item),
      stage: stageById.get(item.credential.id),
      planPosition: positionByItem.get(item) ?? null,
    })),
  };
}

function formatQueueItem({ credential, login, displayName, findings, riskScore }: QueueItem): object {
  const { weak, short, noSpecial, guessable, reusedCount, entropyBits } = findings;
  return {
    name: login.name,
    url: login.url,
    host: login.host,
    username: login.username,
    password: credential.password,
    note: joinAllNotes(credential),
    riskScore,
    savedLogins: credential.savedLogins.map(({ url, username }) => ({ url, username })),
    displayName,
    findings: { weak, short, noSpecial, guessable, reusedCount, entropyBits },
  };
}

/** Returns the exit status. */
async function runCommand(filePath: string | undefined): Promise<number> {
  if (filePath === undefined) {
    console.error('Usage: npm run --silent audit-file -- <path>');
    return 2;
  }
  const result = await readExportPath(filePath);
  if (result.kind === 'refused') {
    const { title, message } = describeImportError(result.error);
    console.log(JSON.stringify({ error: `${title}. ${message}` }));
    return 1;
  }
  console.log(JSON.stringify(await auditExport(result.parsedExport), null, 2));
  return 0;
}

// process.exit() would truncate output that a pipe has not yet accepted.
void runCommand(process.argv[2]).then((exitStatus) => {
  process.exitCode = exitStatus;
});
