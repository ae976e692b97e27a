import { parse } from 'tldts';

export interface RegistrableDomain {
  /** Such as `northbank.co.uk`. */
  domain: string;
  /** The domain without its public suffix, such as `northbank`. */
  label: string;
}

/**
 * Returns null for an IP address or a single-label host. Private suffixes count as public, so two sites on
 * `github.io` have different domains.
 */
export function parseRegistrableDomain(host: string): RegistrableDomain | null {
  const { domain, domainWithoutSuffix } = parse(host, { allowPrivateDomains: true });
  return domain === null || domainWithoutSuffix === null ? null : { domain, label: domainWithoutSuffix };
}
