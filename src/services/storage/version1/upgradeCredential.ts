import type {
  Credential,
  HistoryEntry,
  LoginFields,
  PasswordPolicy,
  PendingPassword,
  RefreshStatus,
} from '../../../domain/credential/credential';
import { getSiteHost } from '../../../domain/site/site';
import type { Version1Credential } from './version1Format';

const LOGIN_KEY_PATTERN = /^(\d+),\d+,([^]*)$/;

/** The policies that format version 1 applied by itself after a refusal. */
const FALLBACK_LENGTH = 12;
const FALLBACK_SYMBOLS = ['!', ''];

/** Format version 1 overwrote the exported URL, so after an edit of the site it is rebuilt from the host. */
function upgradeLoginFields({ name, url, host, username, importedLoginKey }: Version1Credential): {
  exportedFields: LoginFields;
  edit: LoginFields | null;
} {
  // Format version 1 did not convert a host to Punycode.
  const shownFields = { name, url, host: getSiteHost(url), username };
  const [, siteLength, siteAndUsername] = LOGIN_KEY_PATTERN.exec(importedLoginKey ?? '') ?? [];
  if (siteAndUsername === undefined) return { exportedFields: shownFields, edit: null };

  const site = siteAndUsername.slice(0, Number(siteLength));
  const keyUsername = siteAndUsername.slice(site.length);
  const exportedHost = site.startsWith(' ') ? '' : site;
  const rebuiltUrl = exportedHost === '' ? '' : `https://${exportedHost}/`;
  const exportedUrl = exportedHost === host ? url : rebuiltUrl;
  const exportedUsername = keyUsername === username.toLowerCase() ? username : keyUsername;
  return {
    exportedFields: { name, url: exportedUrl, host: getSiteHost(exportedUrl), username: exportedUsername },
    edit: exportedUrl === url && exportedUsername === username ? null : shownFields,
  };
}

function upgradeStatus({ status, isKept }: Version1Credential): RefreshStatus {
  if (status === 'done') return { kind: 'done', outcome: isKept ? 'kept' : 'refreshed', acceptedRisks: [] };
  return status === 'skipped' ? { kind: 'skipped', reason: 'later' } : { kind: 'todo' };
}

function upgradePendingPassword({ pendingPassword }: Version1Credential): PendingPassword | null {
  if (pendingPassword === null) return null;
  const { value, optionsKey, isCopied } = pendingPassword;
  return optionsKey === null
    ? { kind: 'entered', value, isCopied }
    : { kind: 'generated', value, isCopied, optionsKey };
}

function upgradePolicy({ passwordPolicy }: Version1Credential): PasswordPolicy | null {
  if (passwordPolicy === null) return null;
  const isFallback =
    passwordPolicy.maxLength === FALLBACK_LENGTH && FALLBACK_SYMBOLS.includes(passwordPolicy.symbols);
  return { kind: isFallback ? 'fallback' : 'siteRules', ...passwordPolicy };
}

function upgradeHistory(
  { history, pendingPassword }: Version1Credential,
  localPasswords: ReadonlySet<string>,
): HistoryEntry[] {
  return history
    .filter(({ password, kind }) => kind !== 'candidate' || password !== pendingPassword?.value)
    .map(({ password, kind, at }) => ({
      password,
      kind,
      origin: kind !== 'previous' || localPasswords.has(password) ? 'local' : 'imported',
      breachCount: 0,
      recordedAt: at,
    }));
}

/** Returns `credential` in the current format, with one saved login and no accepted risk. */
export function upgradeCredential(
  credential: Version1Credential,
  localPasswords: ReadonlySet<string>,
): Credential {
  const { id, password, source, note, isSavedInBrowser, importedAt, updatedAt } = credential;
  const { breachState, breachCount, breachCheckedAt, patternResult } = credential;
  const { exportedFields, edit } = upgradeLoginFields(credential);
  const history = upgradeHistory(credential, localPasswords);
  // With no history, the password is the one that was imported, even if it was entered for another credential.
  const isLocal = history.length > 0 && localPasswords.has(password);
  // For a password made in the app, `isSavedInBrowser` may come from the app's own file, so it proves nothing.
  const replacedEntry = isSavedInBrowser ? undefined : history.find(({ origin }) => origin === 'imported');
  const browserPassword = isLocal ? (replacedEntry?.password ?? null) : password;
  return {
    id,
    password,
    passwordOrigin: isLocal ? 'local' : 'imported',
    checks: { breachState, breachCount, breachCheckedAt, patternResult },
    savedLogins: [{ source, ...exportedFields, note, httpRealm: '', browserPassword, edit }],
    status: upgradeStatus(credential),
    pendingPassword: upgradePendingPassword(credential),
    history,
    passwordPolicy: upgradePolicy(credential),
    importanceOverride: null,
    isAccountConfirmed: credential.accountGroupId !== null,
    importedAt,
    updatedAt,
  };
}
