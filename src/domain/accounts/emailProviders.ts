import { parseRegistrableDomain } from './registrableDomain';

interface EmailProvider {
  /** Matches the registrable domain of the provider's addresses. */
  addressDomainPattern: RegExp;
  signInDomains: readonly string[];
}

/** The providers whose users sign in on another domain than the one in their address. */
const EMAIL_PROVIDERS: readonly EmailProvider[] = [
  { addressDomainPattern: /^(gmail|googlemail)\.com$/, signInDomains: ['google.com'] },
  {
    addressDomainPattern: /^(outlook|hotmail|live|msn)\./,
    signInDomains: ['live.com', 'microsoft.com', 'microsoftonline.com', 'outlook.com'],
  },
  { addressDomainPattern: /^(icloud|me|mac)\.com$/, signInDomains: ['apple.com', 'icloud.com'] },
  { addressDomainPattern: /^(yahoo|ymail|rocketmail)\./, signInDomains: ['yahoo.com'] },
  {
    addressDomainPattern: /^(proton\.me|pm\.me|protonmail\.(com|ch))$/,
    signInDomains: ['proton.me', 'protonmail.com'],
  },
  { addressDomainPattern: /^(aol|aim)\./, signInDomains: ['aol.com'] },
  { addressDomainPattern: /^fastmail\./, signInDomains: ['fastmail.com'] },
  { addressDomainPattern: /^gmx\./, signInDomains: ['gmx.net', 'gmx.com'] },
  { addressDomainPattern: /^(tuta|tutanota|tutamail)\./, signInDomains: ['tuta.com', 'tutanota.com'] },
  { addressDomainPattern: /^(yandex\.|ya\.ru$)/, signInDomains: ['yandex.ru', 'yandex.com'] },
  { addressDomainPattern: /^zohomail\./, signInDomains: ['zoho.com', 'zoho.eu'] },
  { addressDomainPattern: /^comcast\.net$/, signInDomains: ['xfinity.com'] },
];

/** Returns the registrable domains where the owner of an address at `addressHost` signs in to the inbox. */
export function getSignInDomains(addressHost: string): string[] {
  const addressDomain = parseRegistrableDomain(addressHost)?.domain ?? addressHost;
  const provider = EMAIL_PROVIDERS.find(({ addressDomainPattern }) =>
    addressDomainPattern.test(addressDomain),
  );
  return [addressDomain, ...(provider?.signInDomains ?? [])];
}
