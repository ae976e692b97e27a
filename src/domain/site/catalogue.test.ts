import { findService, getSharedSignInId } from './catalogue';
import { getSiteHost } from './site';

const buildAddress = (url) => ({ url, host: getSiteHost(url) });

describe('findService', () => {
  it.each([
    ['https://www.paypal.com/signin', 'PayPal', 'money'],
    ['https://idmsa.apple.com/appleauth', 'Apple Account', 'identity'],
    ['https://secure07ea.chase.com:8443/', 'Chase', 'money'],
    ['https://cfspart.impots.gouv.fr/', 'impots.gouv.fr', 'government'],
    ['https://acme.okta.com/', 'Okta', 'work'],
    ['https://www.cvs.com/', 'CVS', 'services'],
    ['https://www.recreation.gov/', 'Recreation.gov', 'travel'],
    ['android://aGFzaA==@com.chase.sig.android/', 'Chase', 'money'],
    ['androidapp://com.Slack', 'Slack', 'cloud'],
  ])('resolves %s to %s', (url, name, category) => {
    expect(findService(buildAddress(url))).toMatchObject({ name, category });
  });

  it('prefers the row of a subdomain to that of its parent', () => {
    expect(findService(buildAddress('https://signin.aws.amazon.com/'))?.name).toBe('Amazon Web Services');
  });

  it('returns the change-password URL for any host of the service', () => {
    expect(findService(buildAddress('https://twitter.com/'))?.changePasswordUrl).toBe(
      'https://x.com/settings/password',
    );
  });

  it.each([
    ['https://appleid.apple.com/', true],
    ['https://www.etsy.com/', false],
  ])('sets isTypedOnDevices of %s to %s', (url, expected) => {
    expect(findService(buildAddress(url))?.isTypedOnDevices).toBe(expected);
  });

  it.each([
    'https://paypal.com.example.net/',
    'https://paypal.xyz/',
    'https://paypal-secure.com/',
    'https://mypaypal.com/',
    'https://paypal.com@example.net/',
    'https://p\u0430ypal.com/',
  ])('returns null for the look-alike %s', (url) => {
    expect(findService(buildAddress(url))).toBeNull();
  });

  it.each([
    'https://sites.google.com/view/paypal',
    'https://paypal.github.io/',
    'https://shop.myshopify.com/',
    'https://blog.wordpress.com/',
    'https://blog.tumblr.com/',
    'https://sam.free.fr/',
  ])('returns null for the user content at %s', (url) => {
    expect(findService(buildAddress(url))).toBeNull();
  });

  it('matches an exact-host pattern on the domain itself', () => {
    expect(findService(buildAddress('https://wordpress.com/log-in'))?.name).toBe('WordPress.com');
  });

  it.each(['https://forums.att.com/', 'https://careers.chase.com/'])(
    'returns null for the side site %s',
    (url) => {
      expect(findService(buildAddress(url))).toBeNull();
    },
  );

  it.each([
    'androidapp://paypal.com',
    'android://aGFzaA==@evil.paypal.com/',
    'https://com.venmo/',
    'androidapp://com.venmo.clone',
  ])('does not mix packages and domains in %s', (url) => {
    expect(findService(buildAddress(url))).toBeNull();
  });

  it.each(['', 'constructor', 'https://[::1]:3000/'])('returns null for "%s"', (url) => {
    expect(findService(buildAddress(url))).toBeNull();
  });
});

describe('getSharedSignInId', () => {
  it.each([
    ['https://twitter.com/', 'https://x.com/'],
    ['https://accounts.google.com/', 'https://www.youtube.com/'],
    ['https://www.netflix.com/', 'android://aGFzaA==@com.netflix.mediaclient/'],
  ])('is equal for %s and %s', (firstUrl, secondUrl) => {
    const ids = [firstUrl, secondUrl].map((url) => getSharedSignInId(buildAddress(url)));

    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  it('differs between services', () => {
    expect(getSharedSignInId(buildAddress('https://x.com/'))).not.toBe(
      getSharedSignInId(buildAddress('https://www.etsy.com/')),
    );
  });

  it.each([
    ['a tenant', 'https://acme.okta.com/'],
    ['user content', 'https://sites.google.com/'],
    ['a country site with separate accounts', 'https://www.amazon.co.jp/'],
    ['an unlisted subdomain', 'https://sandbox.paypal.com/'],
    ['a side site', 'https://community.pinterest.com/'],
    ['an unknown site', 'https://example.com/'],
  ])('is null for %s', (_description, url) => {
    expect(getSharedSignInId(buildAddress(url))).toBeNull();
  });
});
