import type { Credential } from '../credential/credential';
import { getLoginKey } from './loginKey';
import type { ExportRow } from './parsedExport';

/** The rows of an export and the stored credentials that have one login key. */
export interface LoginMatch {
  rowsByPassword: Map<string, ExportRow>;
  credentials: Credential[];
}

/**
 * Returns a match for each login key that both `credentials` and `rows` contain. An edited credential has
 * two keys, its current and its imported one, so it can be in two matches.
 */
export function findLoginMatches(
  credentials: readonly Credential[],
  rows: readonly ExportRow[],
): LoginMatch[] {
  if (credentials.length === 0) return [];

  const matchesByKey = new Map<string, LoginMatch>();
  function addCredential(key: string, credential: Credential): void {
    const match = matchesByKey.get(key);
    if (match) match.credentials.push(credential);
    else matchesByKey.set(key, { rowsByPassword: new Map(), credentials: [credential] });
  }

  for (const credential of credentials) {
    const { importedLoginKey } = credential;
    const key = getLoginKey(credential);
    addCredential(key, credential);
    if (importedLoginKey !== null && importedLoginKey !== key) addCredential(importedLoginKey, credential);
  }
  for (const row of rows) matchesByKey.get(getLoginKey(row))?.rowsByPassword.set(row.password, row);
  return [...matchesByKey.values()].filter((match) => match.rowsByPassword.size > 0);
}
