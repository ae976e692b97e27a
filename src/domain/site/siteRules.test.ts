import { getSiteHost } from './site';
import { inferCategory, isLocalAddress } from './siteRules';

const inferCategoryOfHost = (host) =>
  inferCategory({ url: `https://${host}`, host: getSiteHost(`https://${host}`) });

describe('inferCategory', () => {
  it.each([
    'dmv.virginia.gov',
    'my.state.nj.us',
    'www.gov.uk',
    'qro.qld.gov.au',
    'sede.mjusticia.gob.es',
    'portal.go.jp',
  ])('returns government for the government suffix of %s', (host) => {
    expect(inferCategoryOfHost(host)).toBe('government');
  });

  it.each([
    'library.leeds.gov.uk',
    'parks.ca.gov',
    'lib.city.nagoya.lg.jp',
    'biblioteques.gencat.cat',
    'water.phila.gov',
  ])('returns an everyday category for the public amenity %s', (host) => {
    expect(inferCategoryOfHost(host)).toBe('services');
  });

  it.each([
    'login.frost.bank',
    'indianbank.bank.in',
    'northbank.com',
    'first-valley-bank.com',
    'lakesidecreditunion.org',
    'towerfcu.org',
    'lakesidecu.org',
    'voba-bigge-lenne.de',
    'sparkasse-koelnbonn.de',
    'berliner-volksbank.de',
    'sparda-west.de',
    'vr-bank-sw.de',
    'bancaetica.it',
    'onlinebanking.lakeside.org',
  ])('returns money for the bank %s', (host) => {
    expect(inferCategoryOfHost(host)).toBe('money');
  });

  it.each([
    'foodbank.org',
    'foodgrainsbank.ca',
    'bank-top-farm-cottages.co.uk',
    'gartenbank-shop.de',
    'banque-images-bretagne.fr',
    'tipps-bank-forum.de',
    'city-food-bank.org',
    'burbank.com',
    'visitburbank.com',
    'fairbanks.com',
    'banksy.co.uk',
    'bankrate.com',
    'banquet.com',
    'bancodeimagens.com.br',
    'bank.example.com',
  ])('returns null for the non-bank %s', (host) => {
    expect(inferCategoryOfHost(host)).toBeNull();
  });

  it.each([
    ['mychart.lakesidehealth.org', 'health'],
    ['patientportal.lakeside.com', 'health'],
    ['myhealth.lakeside.org', 'health'],
    ['sso.acme.com', 'work'],
    ['vpn.acme.co.uk', 'work'],
    ['login.state.edu', 'work'],
    ['webmail.acme.de', 'email'],
    ['acme.com:2096', 'email'],
  ])('classifies %s as %s', (host, expected) => {
    expect(inferCategoryOfHost(host)).toBe(expected);
  });

  it.each([
    'login.shop.com',
    'library.state.edu',
    'vpn.com',
    'remote.co.uk',
    'mycharter.com',
    'forum.northbank.com',
    'example.com',
  ])('returns null for the ordinary host %s', (host) => {
    expect(inferCategoryOfHost(host)).toBeNull();
  });

  it.each([
    'gov.example.com',
    'irs.gov.example.com',
    'secure-bank-login.xyz',
    'secure-bank-login.com',
    'northbank.top',
    'chase-bank.com',
    'comnbank.com.au',
    'sparkasse-online.net',
    'chasebank.net',
    'usbank.co',
    'mail.google.com.example.net',
    'sso.paypal-secure.com',
    'northbank.com.example.net',
  ])('returns null for the look-alike %s', (host) => {
    expect(inferCategoryOfHost(host)).toBeNull();
  });

  it.each(['mychart.github.io', 'webmail.wordpress.com', 'sso.myshopify.com', 'northbank.blogspot.com'])(
    'returns null for the tenant %s',
    (host) => {
      expect(inferCategoryOfHost(host)).toBeNull();
    },
  );

  it.each([
    ['servizi.comune.lecco.it', 'government'],
    ['sede.getafe.es', 'government'],
    ['ayto-fuenlabrada.es', 'government'],
    ['mairie-albi.fr', 'government'],
    ['ville-pau.fr', 'government'],
    ['buergerportal.ulm.de', 'government'],
    ['gemeentewestland.nl', 'government'],
    ['city.kawasaki.jp', 'government'],
    ['cityofmadison.com', 'government'],
    ['biblioteca.comune.lecco.it', 'services'],
    ['bccroma.it', 'money'],
    ['caixa-exemple.es', 'money'],
    ['tama-shinkin.jp', 'money'],
    ['mijn.pensioenfondsdetailhandel.nl', 'money'],
    ['member.legalsuper.com.au', 'money'],
    ['bkk-linde.de', 'health'],
    ['adherent.mutuelle-familiale.fr', 'health'],
    ['mijn.martiniziekenhuis.nl', 'health'],
    ['resultados.exemplo.com.br', 'health'],
    ['thuiswerken.voorbeeld.nl', 'work'],
    ['portaldelempleado.ejemplo.es', 'work'],
    ['eu.vpn.acme.com', 'work'],
  ])('classifies the regional word in %s as %s', (host, expected) => {
    expect(inferCategoryOfHost(host)).toBe(expected);
  });

  it.each(['sede.acme.com', 'city.acme.com', 'resultados.futbol.es', 'schoolbank.nl', 'leesbank.nl'])(
    'returns null for %s, whose word has another meaning under that suffix',
    (host) => {
      expect(inferCategoryOfHost(host)).toBeNull();
    },
  );

  it.each([
    ['portal.acme.org/MyChart/Authentication/Login', 'health'],
    ['fs.acme.com/adfs/ls/', 'work'],
    ['gate.acme.com/dana-na/auth/url_default/welcome.cgi', 'work'],
    ['post.acme.com/owa/auth/logon.aspx', 'email'],
    ['secure.lakeside.org/OnlineBanking/Login', 'money'],
    ['acme.top/owa/', null],
    ['acme.com/blog/owa/', null],
    ['192.168.1.4/webmail/', null],
  ])('classifies the path of %s as %s', (url, expected) => {
    expect(inferCategoryOfHost(url)).toBe(expected);
  });

  it.each([
    ['mijn.deventer.nl', 'government'],
    ['mijn.florius.nl', 'money'],
    ['practice.uwzorgonline.nl', 'health'],
    ['transip.nl', 'identity'],
    ['bibliotheek.deventer.nl', 'services'],
    ['forum.transip.nl', null],
    ['deventer.nl.example.com', null],
  ])('classifies %s as %s from the domain lists', (host, expected) => {
    expect(inferCategoryOfHost(host)).toBe(expected);
  });

  it.each([
    ['a substituted letter in a secondary domain', 'bancosantamder.es'],
    ['a transposition', 'bancosnatander.es'],
    ['digits for letters', 'c0mm3rzbank.de'],
    ['a word appended to a brand', 'bancosantanderclientes.es'],
    ['a word prepended to a brand', 'meinecommerzbank.de'],
    ['a misspelled non-financial brand', 'webmail.fastmial.com'],
    ['a country domain in the subdomain', 'banking.dkb.de.example.com'],
    ['"bank" as a middle word', 'north-bank-studio.com'],
    ['a commentary word', 'mutuelle-sante-blog.fr'],
  ])('returns null for %s', (_description, host) => {
    expect(inferCategoryOfHost(host)).toBeNull();
  });

  it('returns null for a local host with a key label', () => {
    expect(inferCategoryOfHost('vpn.nas.local')).toBeNull();
  });

  it('returns null for a package whose name reads as a key host', () => {
    expect(inferCategory({ url: 'androidapp://com.example.bank', host: 'com.example.bank' })).toBeNull();
  });
});

describe('isLocalAddress', () => {
  it.each([
    'localhost:3000',
    '127.0.0.1',
    '10.0.0.1',
    '172.16.0.1',
    '192.168.1.1:8080',
    '169.254.1.1',
    '100.64.0.1',
    '[::1]:8080',
    '[fe80::1]',
    '[fd12:3456::1]',
    'nas',
    'nas.local',
    'printer.lan',
    'fritz.box',
    'routerlogin.net',
  ])('accepts %s', (host) => {
    expect(isLocalAddress(host)).toBe(true);
  });

  it.each([
    '',
    'example.com',
    '172.32.0.1',
    '203.0.113.7',
    '[2001:db8::1]',
    '10.0.0.1.example.com',
    'local.example.com',
  ])('rejects "%s"', (host) => {
    expect(isLocalAddress(host)).toBe(false);
  });
});
