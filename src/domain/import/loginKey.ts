import type { ExportRow } from './parsedExport';

/**
 * Returns the identity of a login: its host (its name when it has none) and its case-insensitive username.
 * The parts are length-prefixed, so a password can be appended without ambiguity.
 * Credentials store the result as `importedLoginKey`, so a change to its format needs a migration.
 */
export function getLoginKey(login: Pick<ExportRow, 'host' | 'name' | 'username'>): string {
  // No host starts with a space, so a name never collides with one.
  const site = login.host || ` ${login.name}`;
  const username = login.username.trim().toLowerCase();
  return `${site.length},${username.length},${site}${username}`;
}
