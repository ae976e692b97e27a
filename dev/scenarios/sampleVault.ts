import { applyBreachResults, applyPatternResults } from '../../src/domain/audit/checkResults';
import { DEFAULT_IMPORT_CHOICES, importExport } from '../../src/domain/import/importExport';
import { readExportFile } from '../../src/domain/import/readExportFile';
import { EMPTY_VAULT, type ChangeContext, type Vault } from '../../src/domain/vault/vault';
import { loadPatternMatcher } from '../../src/services/patternChecker';
import { SAMPLE_BREACH_COUNTS } from '../standIns/sampleBreaches';

export async function fetchSampleExport(fileName: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(`/samples/${fileName}`)).arrayBuffer());
}

/** Returns the sample export `fileName` as it is stored after a complete audit. */
export async function loadSampleVault(fileName: string, context: ChangeContext): Promise<Vault> {
  const result = readExportFile(await fetchSampleExport(fileName));
  if (result.kind === 'refused') throw new Error(`The sample export was refused: ${result.error.kind}`);
  const { vault } = importExport(EMPTY_VAULT, result.parsedExport, DEFAULT_IMPORT_CHOICES, context);
  const matchPattern = await loadPatternMatcher();
  const credentials = applyBreachResults(
    vault.credentials,
    vault.credentials.map(({ password }) => ({
      password,
      kind: 'checked',
      count: SAMPLE_BREACH_COUNTS.get(password) ?? 0,
    })),
    context.now,
  );
  const patternResults = credentials.map(({ password }) => ({ password, result: matchPattern(password) }));
  return { ...vault, credentials: applyPatternResults(credentials, patternResults), isLockEnabled: true };
}
