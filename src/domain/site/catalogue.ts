import { CHANGE_PASSWORD_URLS } from './changePasswordUrls';
import { SHARED_SIGN_INS } from './sharedSignIns';
import { createWordSet, isAppAddress, getFirstLabel, matchAddress, type SiteAddress } from './siteAddress';
import type { SiteCategory } from './siteCategory';
import { SERVICE_TABLES } from './tables/allServices';

export interface Service {
  /** The first pattern of the service's row, such as `google.com`. */
  id: string;
  name: string;
  category: SiteCategory;
  iconSlug?: string;
  changePasswordUrl?: string;
  /** Whether the password is often typed on a phone, television or console without autofill. */
  isTypedOnDevices?: boolean;
}

export const TYPED_ON_DEVICES_IDS = createWordSet(
  'apple.com google.com live.com microsoftonline.com account.samsung.com netflix.com disneyplus.com',
  'playstation.com nintendo.com xbox.com roku.com 1password.com bitwarden.com lastpass.com dashlane.com',
);

/** Hosts under a catalogued domain whose pages are written by its users. */
const USER_CONTENT_DOMAINS = createWordSet(
  'sites.google.com script.google.com docs.google.com groups.google.com forms.office.com',
  'forms.microsoft.com home.comcast.net members.cox.net home.earthlink.net members.aol.com',
  'members.shaw.ca members.iinet.net.au users.tpg.com.au home.t-online.de home.arcor.de',
  'perso.orange.fr perso.wanadoo.fr perso.sfr.fr digilander.libero.it xoomer.virgilio.it web.tiscali.it',
  'members.ziggo.nl home.xs4all.nl blog.naver.com',
);

/** A subdomain with one of these first labels has accounts of its own, apart from the customer's. */
const SIDE_SITE_LABELS = createWordSet(
  'forum forums community communities communaute comunidad comunidade careers career jobs karriere',
);

let serviceByPattern: Map<string, Service | null> | undefined;
let sharedSignInIdByPattern: Map<string, string> | undefined;

/** Returns the catalogued service that owns `address`, matched on whole labels from the right. */
export function findService(address: SiteAddress): Service | null {
  serviceByPattern ??= indexServices();
  const service = matchAddress(serviceByPattern, address);
  return service && !isSideSite(address) ? service : null;
}

/** Returns an identifier that is equal for addresses that are certainly one account, or null. */
export function getSharedSignInId(address: SiteAddress): string | null {
  sharedSignInIdByPattern ??= indexSharedSignIns();
  const id = matchAddress(sharedSignInIdByPattern, address);
  return id !== undefined && findService(address) !== null ? id : null;
}

/** Returns whether `address` is the forum or the careers site of a domain. */
export function isSideSite(address: SiteAddress): boolean {
  return SIDE_SITE_LABELS.has(getFirstLabel(address.host)) && !isAppAddress(address);
}

function indexServices(): Map<string, Service | null> {
  const index = new Map<string, Service | null>();
  for (const [category, rows] of SERVICE_TABLES) {
    for (const [name, patternList, iconSlug] of rows) {
      const patterns = patternList.split(' ');
      const id = patterns[0] ?? '';
      const service: Service = {
        id,
        name,
        category,
        iconSlug,
        changePasswordUrl: CHANGE_PASSWORD_URLS[id],
        isTypedOnDevices: TYPED_ON_DEVICES_IDS.has(id),
      };
      for (const pattern of patterns) index.set(pattern, service);
    }
  }
  USER_CONTENT_DOMAINS.forEach((domain) => index.set(domain, null));
  return index;
}

function indexSharedSignIns(): Map<string, string> {
  const index = new Map<string, string>();
  for (const patternList of SHARED_SIGN_INS) {
    const patterns = patternList.split(' ');
    for (const pattern of patterns) index.set(pattern, patterns[0] ?? '');
  }
  return index;
}
