import type { Credential, ExportFormat } from '../credential/credential';
import { countByKey } from '../groupByKey';
import { applyBrowserFile, type BrowserFile } from './browserFile';
import { EXPORT_TARGETS, getTargetOfSource, type ExportTarget } from './exportTargets';

/** True when the password of `credential` has changed since its first import, or was made here. */
export function hasChangedPassword({ passwordOrigin, history }: Credential): boolean {
  return passwordOrigin === 'local' || history.some(({ kind }) => kind === 'previous');
}

/** Returns the sources that are known to hold another password than the current one of `credential`. */
export function listOutOfDateSources({ password, savedLogins }: Credential): ExportFormat[] {
  const outOfDateLogins = savedLogins.filter(
    ({ browserPassword }) => browserPassword !== null && browserPassword !== password,
  );
  return [...new Set(outOfDateLogins.map(({ source }) => source))];
}

export function countSources(credentials: readonly Credential[]): number {
  return new Set(credentials.flatMap(({ savedLogins }) => savedLogins.map(({ source }) => source))).size;
}

/** Returns the number of `credentials` that `browserFile` would confirm. */
export function countUnconfirmedInFile(credentials: readonly Credential[], browserFile: BrowserFile): number {
  return credentials.filter((credential) => applyBrowserFile(credential, browserFile) !== credential).length;
}

/**
 * Returns the target of a file that still waits for its import; or else the one with the most saved logins
 * that lack their password; or else the one with the most of any.
 */
export function getDefaultTarget(
  credentials: readonly Credential[],
  browserFile: BrowserFile | null,
): ExportTarget {
  if (browserFile && countUnconfirmedInFile(credentials, browserFile) > 0) return browserFile.target;
  const outOfDateLogins = credentials.flatMap(({ password, savedLogins }) =>
    savedLogins.filter(({ browserPassword }) => browserPassword !== password),
  );
  const logins =
    outOfDateLogins.length > 0 ? outOfDateLogins : credentials.flatMap(({ savedLogins }) => savedLogins);
  const countByTarget = countByKey(logins, ({ source }) => getTargetOfSource(source));
  const maxCount = Math.max(...countByTarget.values());
  return EXPORT_TARGETS.find((target) => countByTarget.get(target) === maxCount) ?? 'other';
}
