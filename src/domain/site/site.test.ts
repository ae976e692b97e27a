import * as fc from 'fast-check';
import { getChangePasswordUrl, getSiteHost, parseSite } from './site';

describe('parseSite', () => {
  it.each([
    ['HTTPS://WWW.Shop.Example/Login', 'shop.example', 'https://www.shop.example/Login'],
    ['http://shop.example', 'shop.example', 'http://shop.example'],
    ['  shop.example/login\n', 'shop.example', 'https://shop.example/login'],
    ['shop.example:8080', 'shop.example:8080', 'https://shop.example:8080'],
    ['https://shop.example:443/', 'shop.example', 'https://shop.example/'],
    ['https://shop.example./', 'shop.example', 'https://shop.example/'],
    ['localhost:3000', 'localhost:3000', 'https://localhost:3000'],
    ['http://router', 'router', 'http://router'],
    ['192.0.2.1', '192.0.2.1', 'https://192.0.2.1'],
    ['http://[2001:DB8::1]:8080/', '[2001:db8::1]:8080', 'http://[2001:db8::1]:8080/'],
    ['https://BÜCHER.example/', 'xn--bcher-kva.example', 'https://xn--bcher-kva.example/'],
    ['https://bu\u0308cher.example/', 'xn--bcher-kva.example', 'https://xn--bcher-kva.example/'],
    ['https://xn--bcher-kva.example/', 'xn--bcher-kva.example', 'https://xn--bcher-kva.example/'],
    ['https://bank.example:p@ss@shop.example/', 'shop.example', 'https://shop.example/'],
    ['https://bank.example\\@shop.example/', 'bank.example', 'https://bank.example/@shop.example/'],
    ['https://shop.example/a b/é?q="x"', 'shop.example', 'https://shop.example/a%20b/%C3%A9?q=%22x%22'],
    ['https://shop.example/a%20b/100%', 'shop.example', 'https://shop.example/a%20b/100%25'],
    ['https://shop.example/\ud800', 'shop.example', 'https://shop.example/%EF%BF%BD'],
  ])('reads %j as a website', (url, host, openUrl) => {
    expect(parseSite(url)).toEqual({ kind: 'web', host, openUrl });
  });

  it.each([
    'android://aGFzaA-_==@example.Streamly.android/',
    'android://aGFzaA==@example.Streamly.android',
    'androidapp://example.Streamly.android',
  ])('reads %j as an app', (url) => {
    expect(parseSite(url)).toEqual({
      kind: 'app',
      host: 'example.streamly.android',
      packageName: 'example.Streamly.android',
    });
  });

  it.each([
    '',
    'https://',
    'My bank',
    'bank',
    'sam@fastpost.example',
    'mailto:sam@fastpost.example',
    'tel:12345',
    'javascript:alert(1)',
    'java\nscript:alert(1)',
    'file:///passwords.csv',
    'https://shop .example',
    'https://shop..example',
    'https://shop.example:65536',
    'https://bank.example\u2100.shop.example',
    'https://shop\u202e.example',
  ])('finds no host in %j', (url) => {
    expect(parseSite(url)).toEqual({ kind: 'other', host: '' });
  });

  it.each(['ftp://files.example/', 'javascript://files.example/%0Aalert(1)'])(
    'gives %j a host but no URL to open',
    (url) => {
      expect(parseSite(url)).toEqual({ kind: 'other', host: 'files.example' });
    },
  );

  it('retains the host whatever text follows it', () => {
    const property = fc.property(fc.constantFrom('/', '\\', '?', '#'), fc.string(), (delimiter, text) => {
      expect(parseSite(`https://shop.example${delimiter}${text}`)).toEqual({
        kind: 'web',
        host: 'shop.example',
        openUrl: expect.stringMatching(/^https:\/\/shop\.example[/?#][^\s"<>\\]*$/),
      });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getSiteHost', () => {
  it.each([
    ['https://WWW.shop.example:8443/login', 'shop.example:8443'],
    ['android://aGFzaA==@example.Streamly.android/', 'example.streamly.android'],
    ['https://www.пример.рф:8443/', 'xn--e1afmkfd.xn--p1ai:8443'],
    ['My bank', ''],
  ])('maps %j to %j', (url, expected) => {
    expect(getSiteHost(url)).toBe(expected);
  });
});

describe('getChangePasswordUrl', () => {
  it.each([
    ['https://sam@www.shop.example/login?a=1', 'https://www.shop.example/.well-known/change-password'],
    ['shop.example:8443', 'https://shop.example:8443/.well-known/change-password'],
    ['android://aGFzaA==@example.streamly.android/', null],
    ['ftp://files.example', null],
    ['', null],
  ])('maps %j to %j', (url, expected) => {
    expect(getChangePasswordUrl(url)).toBe(expected);
  });
});
