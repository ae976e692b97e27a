/** Mail hosts and registrars, whose accounts control the mail of a custom domain. */
export const MAIL_HOST_DOMAINS: readonly string[] = [
  // International and North America
  'bluehost.com hostgator.com dreamhost.com siteground.com hostinger.com a2hosting.com inmotionhosting.com',
  'networksolutions.com register.com name.com domain.com hover.com porkbun.com dynadot.com namesilo.com',
  'enom.com dnsimple.com easydns.com rebel.ca whc.ca hostpapa.com hostpapa.ca migadu.com mxroute.com',
  'purelymail.com titan.email hostedemail.com secureserver.net improvmx.com forwardemail.net pobox.com',
  'infomaniak.com',
  // United Kingdom, Australia and India
  '123-reg.co.uk fasthosts.co.uk livemail.co.uk names.co.uk heartinternet.uk krystal.uk krystal.io 20i.com',
  'stackmail.com tsohost.com easyspace.com lcn.com mythic-beasts.com ventraip.com.au crazydomains.com.au',
  'netregistry.com.au webcentral.au melbourneit.com.au digitalpacific.com.au bigrock.in hostinger.in',
  'milesweb.in net4.com',
  // Germany and France
  'all-inkl.com kasserver.com df.eu hosteurope.de united-domains.de netcup.de customercontrolpanel.de',
  'inwx.de checkdomain.de alfahosting.de webgo.de mittwald.de manitu.de goneo.de your-server.de o2switch.fr',
  'lws.fr amen.fr bookmyname.com nuxit.com planethoster.com netim.com',
  // Spain and Italy
  'dinahosting.com arsys.es cdmon.com dondominio.com nominalia.com raiolanetworks.es webempresa.com',
  'hostalia.com acens.com piensasolutions.com hostinger.es register.it tophost.it netsons.com',
  'serverplan.com keliweb.it vhosting.com shellrent.com seeweb.it',
  // Netherlands
  'transip.nl transip.email hostnet.nl mijndomein.nl vimexx.nl antagonist.nl versio.nl yourhosting.nl',
  'argeweb.nl neostrada.nl soverin.net soverin.com mijn.host cloud86.nl',
  // Brazil and Japan
  'registro.br kinghost.com.br king.host hostgator.com.br hostinger.com.br umbler.com uolhost.uol.com.br',
  'sakura.ad.jp xserver.ne.jp onamae.com muumuu-domain.com lolipop.jp value-domain.com conoha.jp heteml.jp',
];
