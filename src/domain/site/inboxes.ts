import { getDomain } from 'tldts';
import { findService } from './catalogue';
import { ALIAS_DOMAINS, CUSTOM_DOMAIN_HOST_IDS, MAIL_DOMAINS } from './mailProviders';
import { WEBMAIL_PORTS } from './ruleWords';
import {
  createWordSet,
  getFirstLabel,
  getParentDomain,
  isAppAddress,
  removePort,
  type SiteAddress,
} from './siteAddress';
import { inferCategory } from './siteRules';
import { SIGN_IN_WORDS, WEBMAIL_WORDS, WORK_WORDS } from './tables/wordRules';

type SignInIdentity = SiteAddress & { username: string };

export interface InboxIndex {
  /**
   * Returns how many other usernames are addresses of the inbox that `login` signs in to, or 0 when it is
   * no inbox. `login.username` must be one of the indexed usernames.
   */
  countResettableCredentials(login: SignInIdentity): number;
  /** Returns whether `login` is at the home, webmail, sign-in or a staff system of a username's custom email domain. */
  isCustomEmailDomain(login: SignInIdentity): boolean;
}

interface Mailbox {
  localPart: string;
  /** '' for a username without a domain. */
  domain: string;
}

/** RFC 5321 limits an address to this length. */
const MAX_ADDRESS_LENGTH = 254;
const PROVIDER_DOMAINS = createWordSet(...Object.values(MAIL_DOMAINS));
const WEBMAIL_LABELS = createWordSet(...WEBMAIL_WORDS);
const ACCOUNT_LABELS = createWordSet(...WEBMAIL_WORDS, ...SIGN_IN_WORDS, ...WORK_WORDS);
const UNIVERSITY_PATTERN = /\.(?:edu|(?:edu|ac)\.[a-z]{2})$/;
const GMAIL_DOMAINS = createWordSet('gmail.com googlemail.com');
/** The three domains deliver to one mailbox. */
const ICLOUD_DOMAINS = createWordSet('icloud.com me.com mac.com');

/** Indexes the usernames of all credentials, one for each credential. */
export function createInboxIndex(usernames: readonly string[]): InboxIndex {
  const countByMailbox = new Map<string, number>();
  const customDomains = new Set<string>();

  countOccurrences(usernames).forEach((useCount, username) => {
    const mailbox = parseMailbox(username);
    if (mailbox === null || mailbox.domain === '') return;
    const key = getMailboxKey(mailbox);
    countByMailbox.set(key, (countByMailbox.get(key) ?? 0) + useCount);
    if (!customDomains.has(mailbox.domain) && isCustomDomain(mailbox.domain)) {
      customDomains.add(mailbox.domain);
      // An address at `student.example.edu` signs in at `login.example.edu`.
      customDomains.add(getDomain(mailbox.domain, { allowPrivateDomains: true }) ?? mailbox.domain);
    }
  });

  /** Returns the address domains of the inboxes that `login` can sign in to. */
  function getInboxDomains(login: SignInIdentity, { domain }: Mailbox): string[] {
    const serviceId = findService(login)?.id;
    if (serviceId !== undefined) {
      const providerDomains = MAIL_DOMAINS[serviceId]?.split(' ') ?? [];
      if (domain === '') return providerDomains;
      const isHostedDomain = CUSTOM_DOMAIN_HOST_IDS.has(serviceId) && customDomains.has(domain);
      const isProviderDomain =
        providerDomains.includes(domain) || providerDomains.includes(getParentDomain(domain));
      return isHostedDomain || isProviderDomain ? [domain] : [];
    }
    const webmailDomain = findWebmailDomain(login);
    if (webmailDomain === null) return [];
    if (domain === '' || domain === webmailDomain) return [webmailDomain];
    // The webmail of a hosting company serves its customers' domains.
    return customDomains.has(domain) && inferCategory(login) !== null ? [domain] : [];
  }

  return {
    countResettableCredentials(login) {
      if (!isMailHost(login)) return 0;
      const mailbox = parseMailbox(login.username);
      if (mailbox === null) return 0;
      const keys = getInboxDomains(login, mailbox).map((domain) => getMailboxKey({ ...mailbox, domain }));
      if (keys.length === 0) return 0;
      // A username without a domain names one mailbox: assume the most used of the candidates.
      const useCount = Math.max(...keys.map((key) => countByMailbox.get(key) ?? 0));
      return mailbox.domain === '' ? useCount : Math.max(useCount - 1, 0);
    },

    isCustomEmailDomain(login) {
      if (customDomains.size === 0 || isAppAddress(login)) return false;
      const hostName = removePort(login.host);
      if (customDomains.has(hostName)) return true;
      const parentDomain = getParentDomain(hostName);
      if (!customDomains.has(parentDomain)) return false;
      // Staff sign in with their work address. A university has many more systems, and few of them are key.
      const isStaffSystem =
        login.username.toLowerCase().endsWith(`@${parentDomain}`) && !UNIVERSITY_PATTERN.test(hostName);
      return isStaffSystem || ACCOUNT_LABELS.has(getFirstLabel(hostName));
    },
  };
}

function countOccurrences(values: readonly string[]): Map<string, number> {
  const countByValue = new Map<string, number>();
  values.forEach((value) => countByValue.set(value, (countByValue.get(value) ?? 0) + 1));
  return countByValue;
}

/** Returns whether `address` can be an inbox for some username. */
function isMailHost(address: SiteAddress): boolean {
  const serviceId = findService(address)?.id;
  if (serviceId === undefined) return findWebmailDomain(address) !== null;
  return serviceId in MAIL_DOMAINS || CUSTOM_DOMAIN_HOST_IDS.has(serviceId);
}

/** Returns null for a username that is neither an email address nor the local part of one. */
function parseMailbox(username: string): Mailbox | null {
  if (username.length > MAX_ADDRESS_LENGTH) return null;
  const [localPart = '', domain, extraPart] = username.trim().toLowerCase().split('@');
  if (localPart === '' || extraPart !== undefined) return null;
  if (domain === undefined) return { localPart, domain: '' };
  return domain.includes('.') ? { localPart, domain } : null;
}

/** Returns a key that is equal for the addresses that deliver to one mailbox. */
function getMailboxKey({ localPart, domain }: Mailbox): string {
  const tagIndex = localPart.indexOf('+');
  const name = tagIndex > 0 ? localPart.slice(0, tagIndex) : localPart;
  if (GMAIL_DOMAINS.has(domain)) return `${name.replaceAll('.', '')}@gmail.com`;
  return `${name}@${ICLOUD_DOMAINS.has(domain) ? 'icloud.com' : domain}`;
}

function isCustomDomain(domain: string): boolean {
  if (PROVIDER_DOMAINS.has(domain) || ALIAS_DOMAINS.has(domain)) return false;
  // Some providers put their addresses on subdomains, such as `nyc.rr.com`.
  return findService({ url: '', host: domain })?.category !== 'email';
}

/** Returns `example.com` for `webmail.example.com` or `example.com:2096`, and null for other hosts. */
function findWebmailDomain(address: SiteAddress): string | null {
  if (isAppAddress(address)) return null;
  const hostName = removePort(address.host);
  if (WEBMAIL_LABELS.has(getFirstLabel(hostName))) {
    const parentDomain = getParentDomain(hostName);
    if (parentDomain.includes('.')) return parentDomain;
  }
  return WEBMAIL_PORTS.has(address.host.slice(hostName.length + 1)) ? hostName : null;
}
