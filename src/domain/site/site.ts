import { toASCII } from 'punycode/';

/**
 * `host` is lowercase ASCII (Punycode for an international name), has no leading `www.`, and includes a
 * non-default port. It may be '' for `other`.
 */
export type Site =
  | { kind: 'web'; host: string; openUrl: string }
  | { kind: 'app'; host: string; packageName: string }
  | { kind: 'other'; host: string };

interface UrlParts {
  scheme: string;
  /** Host name and non-default port, without userinfo. */
  authority: string;
  /** Path, query and fragment, not yet percent-encoded. */
  resource: string;
}

// The global URL class is not used: React Native's differs from the standard one that tests would run.
// As in a browser, a backslash ends the authority and the last @ ends the userinfo.
// It has no `i` flag, which is slow on Hermes.
const URL_PATTERN =
  /^(?:([A-Za-z][\w+.-]*):\/\/(?:[^/\\?#]*@)?|\/\/)?([^/\\?#:@[\]]{1,253}|\[[\dA-Fa-f:.]{2,45}\])(?::(\d{0,5}))?([/\\?#].*)?$/;
const APP_URL_PATTERN = /^android(?:app)?:\/\/(?:[^@]*@)?([a-z][\w.]*)\/?$/i;
const ASCII_HOST_NAME_PATTERN = /^(?:[\w-]+(?:\.[\w-]+)*|\[.*\])$/;
/** Excludes the blocks of invisible, bidirectional and full-stop characters, which can disguise a host. */
const INTERNATIONAL_LETTER_PATTERN = /[\u00c0-\u1fff\u3040-\ud7ff]/g;
const UNSAFE_CHARACTERS_PATTERN = /[^\w.~:/?#@!$&'()*+,;=%[\]-]+|%(?![\da-f]{2})/gi;
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

const MAX_URL_LENGTH = 32_768;
const MAX_PORT = 65_535;
const DEFAULT_WEB_PORTS = new Map([
  ['http', 80],
  ['https', 443],
]);

/** Classifies a saved URL. Only http and https give an `openUrl`; a missing scheme means https. */
export function parseSite(url: string): Site {
  const packageName = findPackageName(url);
  if (packageName) return { kind: 'app', host: packageName.toLowerCase(), packageName };

  const parts = splitUrl(url);
  const host = removeWwwPrefix(parts?.authority ?? '');
  if (!parts || !DEFAULT_WEB_PORTS.has(parts.scheme)) return { kind: 'other', host };
  return {
    kind: 'web',
    host,
    openUrl: `${parts.scheme}://${parts.authority}${encodeResource(parts.resource)}`,
  };
}

/** Returns the `host` of `parseSite(url)` without the cost of encoding the URL. */
export function getSiteHost(url: string): string {
  return findPackageName(url)?.toLowerCase() ?? removeWwwPrefix(splitUrl(url)?.authority ?? '');
}

/** Returns the well-known change-password URL of the origin of `url`, or null unless it is a website. */
export function getChangePasswordUrl(url: string): string | null {
  const parts = splitUrl(url);
  if (!parts || !DEFAULT_WEB_PORTS.has(parts.scheme)) return null;
  return `${parts.scheme}://${parts.authority}/.well-known/change-password`;
}

function findPackageName(url: string): string | undefined {
  return APP_URL_PATTERN.exec(url.trim())?.[1];
}

function removeWwwPrefix(authority: string): string {
  return authority.startsWith('www.') ? authority.slice('www.'.length) : authority;
}

function splitUrl(url: string): UrlParts | null {
  if (url.length > MAX_URL_LENGTH) return null;
  const match = URL_PATTERN.exec(url.trim());
  if (!match) return null;

  const explicitScheme = match[1]?.toLowerCase();
  const hostName = normalizeHostName(match[2] ?? '');
  const port = match[3] ? Number(match[3]) : null;
  if (hostName === null || (port !== null && port > MAX_PORT)) return null;
  // Without a scheme, a single word is more likely a label than a host.
  if (!explicitScheme && !/[.:]|^localhost$/.test(hostName)) return null;

  const scheme = explicitScheme ?? 'https';
  const hasCustomPort = port !== null && port !== DEFAULT_WEB_PORTS.get(scheme);
  return { scheme, authority: hasCustomPort ? `${hostName}:${port}` : hostName, resource: match[4] ?? '' };
}

/** Returns `hostName` in lowercase ASCII without a trailing dot, or null when it is not valid. */
function normalizeHostName(hostName: string): string | null {
  const lowercaseName = (hostName.endsWith('.') ? hostName.slice(0, -1) : hostName).toLowerCase();
  if (ASCII_HOST_NAME_PATTERN.test(lowercaseName)) return lowercaseName;

  // A browser applies NFKC too, which turns some characters into delimiters: validate afterwards.
  const normalizedName = lowercaseName.normalize('NFKC').toLowerCase();
  const isValid = /^[\w-]+(?:\.[\w-]+)*$/.test(normalizedName.replace(INTERNATIONAL_LETTER_PATTERN, 'a'));
  return isValid ? toASCII(normalizedName) : null;
}

/** Percent-encodes what a URL may not contain and retains the existing escapes. */
function encodeResource(resource: string): string {
  const rootedResource = resource.startsWith('\\') ? `/${resource.slice(1)}` : resource;
  return rootedResource.replace(UNSAFE_CHARACTERS_PATTERN, (characters) =>
    // encodeURIComponent throws on a lone surrogate.
    encodeURIComponent(characters.split(LONE_SURROGATE_PATTERN).join('\ufffd')),
  );
}
