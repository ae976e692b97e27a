import { findAccountTermReason } from '../audit/accountTerms';
import { extractBaseWord } from '../audit/baseWord';
import type { GuessableReason } from '../audit/findings';
import { assessPasswordStrength, type PasswordStrength } from '../audit/passwordStrength';
import type { Credential, LoginFields } from '../credential/credential';
import { getLoginFields, getPrimaryLogin } from '../credential/savedLogins';
import { foldText } from '../removeAccents';
import { findService, type Service } from '../site/catalogue';
import { isAppAddress } from '../site/siteAddress';
import type { SiteCategory } from '../site/siteCategory';
import { inferCategory } from '../site/siteRules';

/** The part of a queue item that depends on one credential alone. */
interface CredentialAnalysis {
  login: LoginFields;
  displayName: string;
  service: Service | null;
  category: SiteCategory | null;
  searchKey: string;
  strength: PasswordStrength;
  /** Null while the pattern check is pending. */
  baseWord: string | null;
  /** Any reason but `sharedBaseWord`. Null for a weak password and while the pattern check is pending. */
  guessableReason: GuessableReason | null;
}

/** Keyed by the immutable `savedLogins`, so that a breach result or a re-run repeats no analysis. */
const lastAnalysisBySavedLogins = new WeakMap<
  Credential['savedLogins'],
  { password: string; patternResult: Credential['checks']['patternResult']; analysis: CredentialAnalysis }
>();

/** A title that the user wrote wins. Browsers name a login by its host, its domain or its reversed package. */
function getDisplayName(login: LoginFields, service: Service | null): string {
  const hostName = login.name.toLowerCase().replace(/^www\./, '');
  const isBrowserName = hostName.includes('.') && (login.host.includes(hostName) || isAppAddress(login));
  return isBrowserName ? (service?.name ?? hostName) : login.name;
}

/**
 * Returns the folded `displayName`, then the fields of each saved login. The separator sorts before every other
 * character, so comparing two keys compares the names first. `localeCompare` is too slow on Hermes.
 */
function createSearchKey(displayName: string, { savedLogins }: Credential): string {
  let searchKey = foldText(displayName);
  for (const savedLogin of savedLogins) {
    const { username, host, name } = getLoginFields(savedLogin);
    searchKey += foldText(`\0${username}\0${host}\0${name}`);
  }
  return searchKey;
}

function createAnalysis(credential: Credential): CredentialAnalysis {
  const { password, checks } = credential;
  const login = getLoginFields(getPrimaryLogin(credential));
  const service = findService(login);
  const category = service?.category ?? inferCategory(login);
  const displayName = getDisplayName(login, service);
  const searchKey = createSearchKey(displayName, credential);
  const strength = assessPasswordStrength(password);
  // All Guessable work waits for the pattern check, so that it never delays the first queue.
  if (checks.patternResult === 'pending') {
    return {
      login,
      displayName,
      service,
      category,
      searchKey,
      strength,
      baseWord: null,
      guessableReason: null,
    };
  }
  const patternReason = checks.patternResult === 'none' ? null : checks.patternResult;
  const guessableReason = strength.weak ? null : (findAccountTermReason(password, login) ?? patternReason);
  return {
    login,
    displayName,
    service,
    category,
    searchKey,
    strength,
    baseWord: extractBaseWord(password),
    guessableReason,
  };
}

export function analyzeCredential(credential: Credential): CredentialAnalysis {
  const { password, savedLogins } = credential;
  const { patternResult } = credential.checks;
  const last = lastAnalysisBySavedLogins.get(savedLogins);
  if (last?.password === password && last.patternResult === patternResult) return last.analysis;
  const analysis = createAnalysis(credential);
  lastAnalysisBySavedLogins.set(savedLogins, { password, patternResult, analysis });
  return analysis;
}
