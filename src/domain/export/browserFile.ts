import * as v from 'valibot';
import type { Credential } from '../credential/credential';
import { getSavedLoginKey } from '../credential/savedLogins';
import type { PasswordFile } from './buildPasswordFile';
import { EXPORT_TARGETS, type ExportTarget } from './exportTargets';

/** What the latest file for a browser holds, so that its rows can be confirmed together, also after a restart. */
export const browserFileSchema = v.object({
  target: v.picklist(EXPORT_TARGETS),
  /** By credential id. `updatedAt` identifies the password without another stored copy of it. */
  contents: v.record(v.string(), v.object({ updatedAt: v.string(), savedLoginKeys: v.array(v.string()) })),
});

export type BrowserFile = v.InferOutput<typeof browserFileSchema>;

export function describeBrowserFile(
  target: ExportTarget,
  { includedLogins }: PasswordFile,
  credentials: readonly Credential[],
): BrowserFile {
  const contents: BrowserFile['contents'] = {};
  for (const { id, updatedAt } of credentials) {
    const savedLogins = includedLogins.get(id);
    if (savedLogins) contents[id] = { updatedAt, savedLoginKeys: savedLogins.map(getSavedLoginKey) };
  }
  return { target, contents };
}

/**
 * Records that the browser has imported `browserFile`. Returns `credential` itself when the file lacks its
 * current password, or when the saved logins in the file already have it.
 */
export function applyBrowserFile(credential: Credential, { contents }: BrowserFile): Credential {
  const { id, password, updatedAt } = credential;
  const content = contents[id];
  if (content?.updatedAt !== updatedAt) return credential;
  const savedLoginKeys = new Set(content.savedLoginKeys);
  const savedLogins = credential.savedLogins.map((login) =>
    login.browserPassword !== password && savedLoginKeys.has(getSavedLoginKey(login))
      ? { ...login, browserPassword: password }
      : login,
  );
  const isChanged = savedLogins.some((login, index) => login !== credential.savedLogins[index]);
  return isChanged ? { ...credential, savedLogins } : credential;
}
