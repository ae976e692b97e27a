import type { LoginFields } from '../credential/credential';
import { splitPassphrase } from './entropy';
import type { GuessableReason } from './findings';
import { hasRandomCase, hasSafariForm } from './generatedForm';
import { normalizeSpelling, truncateForAnalysis } from './normalizeText';

const TERM_PATTERN = /[a-z\u00C0-\uFFFF]{4,}/g;
/** Captures the part of an address before `@`, or a handle without its leading `@`. */
const LOCAL_PART_PATTERN = /^@?([^@]*)/;
/** A shorter term occurs by chance inside random passwords, so it counts only between non-letters. */
const MIN_SUBSTRING_LENGTH = 5;
/** A term of this length does not occur by chance, in any case or with any substitution. */
const MIN_DISTINCTIVE_LENGTH = 7;
/** Parts of names and hosts that do not identify a site. */
const GENERIC_SITE_TERMS: ReadonlySet<string> = new Set([
  'account',
  'accounts',
  'android',
  'auth',
  'http',
  'https',
  'info',
  'login',
  'mobile',
  'online',
  'secure',
  'signin',
]);

function listTerms(text: string): string[] {
  return truncateForAnalysis(text).toLowerCase().match(TERM_PATTERN) ?? [];
}

/** Returns the words of the part before `@`, and that part as a whole, with and without punctuation. */
function listUsernameTerms(username: string): string[] {
  const localPart = LOCAL_PART_PATTERN.exec(truncateForAnalysis(username))?.[1] ?? '';
  const wholeTerm = normalizeSpelling(localPart);
  return listTerms(localPart).concat(wholeTerm, wholeTerm.replace(/[._+-]/g, ''));
}

function listSiteTerms({ name, host }: LoginFields): string[] {
  return listTerms(`${host} ${name}`).filter((term) => !GENERIC_SITE_TERMS.has(term));
}

/** True when `password` looks generated and contains the short `term` only in a spelling other than `Term`. */
function isChanceMatch(password: string, term: string): boolean {
  if (term.length >= MIN_DISTINCTIVE_LENGTH) return false;
  const capitalizedTerm = term.charAt(0).toUpperCase() + term.slice(1);
  return (hasRandomCase(password) || hasSafariForm(password)) && !password.includes(capitalizedTerm);
}

/** Returns the reason when `fullPassword` contains the username or the site's name of `login`. */
export function findAccountTermReason(fullPassword: string, login: LoginFields): GuessableReason | null {
  // The words of a generated passphrase are random, also when one of them equals a name.
  if (splitPassphrase(fullPassword).length > 0) return null;

  const password = truncateForAnalysis(fullPassword);
  const normalizedPassword = normalizeSpelling(password);
  const isInPassword = (term: string): boolean =>
    normalizedPassword.includes(term) &&
    (term.length >= MIN_SUBSTRING_LENGTH || listTerms(password).includes(term)) &&
    !isChanceMatch(password, term);

  if (listUsernameTerms(login.username).some(isInPassword)) return 'containsUsername';
  if (listSiteTerms(login).some(isInPassword)) return 'containsSiteName';
  return null;
}
