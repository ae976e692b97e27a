import { distance } from 'fastest-levenshtein';
import { parse } from 'tldts';
import {
  COMMENTARY_WORDS,
  ESTABLISHED_GENERIC_TLDS,
  GENERIC_COUNTRY_TLDS,
  LURE_WORDS,
  SHARED_NAME_WORDS,
  TENANT_DOMAINS,
} from './ruleWords';
import { isUnderDomains, splitHostName } from './siteAddress';
import { isKeyCategory } from './siteCategory';
import { SERVICE_TABLES } from './tables/allServices';
import { appendToGroup } from './wordMatcher';

/** The registered names, without hyphens, of all domains of the catalogued key services. */
interface BrandIndex {
  brands: Set<string>;
  /** Each long brand under its first and its last `KEY_LENGTH` letters. One typo leaves one of the two. */
  longBrandsByKey: Map<string, string[]>;
}

const EMBEDDED_DOMAIN_PATTERN =
  /\.(?:com|net|org|gov|gouv|gob|co\.[a-z]{2})(?:\.|$)|\.(?:de|fr|es|it|nl|ca|jp)$/;
/** Shorter names of unrelated institutions often differ by one letter. */
const MIN_LONG_BRAND_LENGTH = 8;
const KEY_LENGTH = 3;
const LETTER_BY_HOMOGLYPH: Readonly<Record<string, string>> = { 0: 'o', 1: 'l', 3: 'e', 4: 'a', 5: 's' };

let brandIndex: BrandIndex | undefined;

/** Returns whether the uncatalogued `hostName` is a tenant of a hosting service or has a mark of a look-alike. */
export function isUntrustedHost(hostName: string): boolean {
  const {
    subdomain,
    domainWithoutSuffix: name,
    isIcann,
    isPrivate,
  } = parse(hostName, { allowPrivateDomains: true });
  if (name === null || isPrivate || isUnderDomains(hostName, TENANT_DOMAINS)) return true;

  const words = name.split('-');
  return (
    (isIcann === true && !hasEstablishedTld(hostName)) ||
    EMBEDDED_DOMAIN_PATTERN.test(subdomain ?? '') ||
    name.startsWith('xn--') ||
    (words.length > 1 && words.some((word) => LURE_WORDS.has(word) || COMMENTARY_WORDS.has(word))) ||
    imitatesBrand(words)
  );
}

function hasEstablishedTld(hostName: string): boolean {
  const tld = hostName.slice(hostName.lastIndexOf('.') + 1);
  return tld.length === 2 ? !GENERIC_COUNTRY_TLDS.has(tld) : ESTABLISHED_GENERIC_TLDS.has(tld);
}

function imitatesBrand(words: readonly string[]): boolean {
  const { brands, longBrandsByKey } = (brandIndex ??= indexBrands());
  const name = words.join('').replace(/\d/g, (digit) => LETTER_BY_HOMOGLYPH[digit] ?? digit);
  const nameWithoutBankWord = name.replace(/^(?:banc[ao]|banque)|(?:net)?bank(?:ing)?$/, '');
  if ([name, nameWithoutBankWord, ...words].some((word) => brands.has(word))) return true;

  return getKeys(name).some((key) =>
    longBrandsByKey.get(key)?.some((brand) => name.includes(brand) || isMisspelling(name, brand)),
  );
}

/** Returns whether `name` differs from `brand` by one edit or one exchange of two letters. */
function isMisspelling(name: string, brand: string): boolean {
  if (Math.abs(name.length - brand.length) > 1) return false;
  const editCount = distance(name, brand);
  return editCount === 1 || (editCount === 2 && sortLetters(name) === sortLetters(brand));
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

function getKeys(name: string): string[] {
  return [name.slice(0, KEY_LENGTH), name.slice(-KEY_LENGTH)];
}

function indexBrands(): BrandIndex {
  const brands = new Set(
    SERVICE_TABLES.filter(([category]) => isKeyCategory(category))
      .flatMap(([, rows]) => rows.flatMap((row) => row[1].split(' ')))
      .filter((pattern) => !pattern.startsWith('app:'))
      .map((pattern) => splitHostName(pattern.replace('=', '')).name.replaceAll('-', ''))
      .filter((brand) => !SHARED_NAME_WORDS.has(brand)),
  );
  const longBrandsByKey = new Map<string, string[]>();
  brands.forEach((brand) => {
    if (brand.length < MIN_LONG_BRAND_LENGTH) return;
    getKeys(brand).forEach((key) => appendToGroup(longBrandsByKey, key, brand));
  });
  return { brands, longBrandsByKey };
}
