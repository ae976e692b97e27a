import { findAccountTermReason } from '../audit/accountTerms';
import { extractBaseWord } from '../audit/baseWord';
import type { GuessableReason } from '../audit/findings';
import { assessPasswordStrength, type PasswordStrength } from '../audit/passwordStrength';
import type { Credential, LoginFields, PasswordChecks } from '../credential/credential';
import { getLoginFields, getPrimaryLogin } from '../credential/savedLogins';
import { findService, type Service } from '../site/catalogue';
import { isAppAddress } from '../site/siteAddress';
import type { SiteCategory } from '../site/siteCategory';
import { inferCategory } from '../site/siteRules';
import { foldText } from '../text';

/** The part of a queue item that depends on the saved logins alone. */
interface SiteAnalysis {
  login: LoginFields;
  displayName: string;
  service: Service | null;
  category: SiteCategory | null;
  searchKey: string;
}

/** The part of a queue item that depends on one credential alone, with the inputs that it is valid for. */
interface CredentialAnalysis {
  password: string;
  patternResult: PasswordChecks['patternResult'];
  site: SiteAnalysis;
  strength: PasswordStrength;
  /** Null while the pattern check is pending. */
  baseWord: string | null;
  /** Any reason but `sharedBaseWord`. Null for a weak password and while the pattern check is pending. */
  guessableReason: GuessableReason | null;
}

/** Keyed by the immutable `savedLogins`, so that a breach result or a re-run repeats no analysis. */
const lastAnalysisBySavedLogins = new WeakMap<Credential['savedLogins'], CredentialAnalysis>();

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

function analyzeSite(credential: Credential): SiteAnalysis {
  const login = getLoginFields(getPrimaryLogin(credential));
  const service = findService(login);
  const category = service?.category ?? inferCategory(login);
  const displayName = getDisplayName(login, service);
  return { login, displayName, service, category, searchKey: createSearchKey(displayName, credential) };
}

export function analyzeCredential(credential: Credential): CredentialAnalysis {
  const { password, savedLogins } = credential;
  const { patternResult } = credential.checks;
  const last = lastAnalysisBySavedLogins.get(savedLogins);
  if (last?.password === password && last.patternResult === patternResult) return last;

  const site = last?.site ?? analyzeSite(credential);
  const strength = last?.password === password ? last.strength : assessPasswordStrength(password);
  const analysis: CredentialAnalysis = {
    password,
    patternResult,
    site,
    strength,
    baseWord: null,
    guessableReason: null,
  };
  // All Guessable work waits for the pattern check, so that it never delays the first queue.
  if (patternResult !== 'pending') {
    const patternReason = patternResult === 'none' ? null : patternResult;
    analysis.baseWord = extractBaseWord(password);
    analysis.guessableReason = strength.weak
      ? null
      : (findAccountTermReason(password, site.login) ?? patternReason);
  }
  lastAnalysisBySavedLogins.set(savedLogins, analysis);
  return analysis;
}
