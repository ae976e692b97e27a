import { createWordSet } from './siteAddress';

/** Only public bodies can register a name under these domains. */
export const GOVERNMENT_DOMAINS = createWordSet(
  'gov mil fed.us gov.uk gov.scot gov.wales gc.ca canada.ca gouv.qc.ca gov.bc.ca gov.ab.ca gov.on.ca',
  'gov.mb.ca gov.sk.ca gov.ns.ca gov.nl.ca gnb.ca gov.au gov.in nic.in bund.de gouv.fr gob.es gov.it',
  'overheid.nl gov.br jus.br go.jp lg.jp govt.nz gov.ie gov.sg gov.za gov.pl gov.pt gv.at admin.ch',
  'fgov.be gob.mx gob.ar gob.cl gob.pe gov.co go.kr gov.hk gov.tw gov.my gov.ph go.id gov.il gov.tr gov.ae',
  'ontario.ca quebec.ca alberta.ca saskatchewan.ca novascotia.ca gencat.cat gva.es juntadeandalucia.es',
  'comunidad.madrid madrid.org madrid.es euskadi.eus xunta.gal jcyl.es bayern.de nrw.de',
);

/** US states, and Italian regions. */
export const REGIONAL_GOVERNMENT_PATTERN =
  /(?:^|\.)(?:state\.[a-z]{2}\.us|regione\.(?:lombardia|lazio|veneto|piemonte|toscana|emilia-romagna|campania|puglia|sicilia|liguria)\.it)$/;

/** Only banks can register a name under these domains. */
export const BANK_DOMAINS = createWordSet('bank creditunion bank.in b.br');

/** A government host with one of these in its name is for leisure, travel or reference. */
export const EVERYDAY_GOVERNMENT_PATTERN =
  /librar|biblio|mediathe|toshokan|parks|recreation|leisure|camping|reserv|booking|museum|musee|museo|touris|turism|parking|transit|weather|wildlife|archives|lottery|newsletter|petition|(?:^|[.-])(?:lib|park|rec|data|events?|tickets?|jobs|water|tolls?|waste|bins)[.-]/;

/** Matches one hyphen-separated word of a registered name. */
export const BANK_WORD_PATTERN =
  /(?:bank|banking|bancorp|banque|creditunion|fcu|[a-z]{4}cu|buildingsociety|sparkasse|ginko|shinkin)$|^(?:banc[ao](?!de|dat)|banque(?!t)|sparkasse|kreissparkasse|stadtsparkasse|volksbank|raiffeisen|cajarural)|^(?:sparda|spk|ksk|voba|raiba)$/;

/** Compounds, place names and other businesses with "bank" in the name. It is tested on a name without its hyphens. */
export const NON_FINANCIAL_BANK_PATTERN =
  /(?:food|bur|blood|data|daten|seed|milk|baby|time|tool|job|test|question|word|image|photo|foto|sound|music|beeld|kennis|voedsel|vacature|power|piggy|click|river|south|west|left|clyde|sand|fair|brain|gene?|drug|bio|eye|sperm|book|idea|memory|knowledge|resource|energy|furniture|diaper|hygiene|world|werk|recht|spiel|code|name|talent|spank|garten|sitz|eck|fenster|hantel|sonnen)bank|banquealimentaire|banque(?:des?|d)?(?:image|photo|donnee|son)|banc[ao](?:de|aliment)|bank(?:shop|store|forum|blog|jobs|news)/;

/** Words that a look-alike domain adds, with a hyphen, to the name that it imitates. */
export const LURE_WORDS = createWordSet(
  'secure security login logon signin verify verification update account accounts alert alerts support',
  'online kunden',
  'confirm unlock recovery auth access help service sicherheit seguro seguridad acesso securite sicurezza',
);

/** Generic top-level domains where institutions register. Most others are cheap and suit look-alikes. */
export const ESTABLISHED_GENERIC_TLDS = createWordSet('com org net edu coop health');

/** Country codes that are free or sold as generic names. */
export const GENERIC_COUNTRY_TLDS = createWordSet('tk ml ga cf gq cc pw ws su to');

export const WEBMAIL_LABELS = createWordSet(
  'mail webmail email owa outlook exchange roundcube zimbra horde sogo correo posta courriel messagerie',
);

/** The default ports of cPanel's webmail. */
export const WEBMAIL_PORTS = createWordSet('2095 2096');

export const WORK_LABELS = createWordSet(
  'sso adfs sts idp shibboleth shib okta vpn sslvpn webvpn globalprotect anyconnect citrix remote rdweb',
  'vdi intranet payroll hr myhr ess peoplesoft',
);

/** On a university's domain, or on that of a custom email address, these name the central sign-in. */
export const SIGN_IN_LABELS = createWordSet('login weblogin signin auth cas id account accounts portal my');

export const BANKING_LABELS = createWordSet(
  'onlinebanking online-banking internetbanking netbanking ebanking homebanking digitalbanking banking ibanking',
);

export const PATIENT_LABELS = createWordSet(
  'patient patients myhealth myhealthonline paciente portalpaciente portaldelpaciente',
);

/** Excludes "mycharts" and "mycharter". */
export const PATIENT_PORTAL_PATTERN = /mychart(?!s|er)|patient(?:en)?-?portal|patientenportaal/;

export const LOCAL_DOMAINS = createWordSet(
  'localhost local localdomain lan home internal intranet corp test home.arpa fritz.box speedport.ip',
  'easy.box routerlogin.net routerlogin.com orbilogin.com orbilogin.net mywifiext.net tplinkwifi.net',
  'tplinklogin.net tplinkrepeater.net tplinkmodem.net tplinkdeco.net router.asus.com asusrouter.com',
  'myrouter.io tendawifi.com miwifi.com mafreebox.freebox.fr mabbox.bytel.fr aterm.me web.setup ntt.setup',
);

/** Brands that hundreds of independent banks use in domains of their own. */
export const REGIONAL_BANK_WORDS = createWordSet('sparkasse volksbank raiffeisen sparda vr psd bank');

/** Hosts of user content that the private section of the Public Suffix List lacks. */
export const TENANT_DOMAINS = createWordSet(
  'wordpress.com tumblr.com weebly.com substack.com medium.com squarespace.com livejournal.com free.fr',
  'proboards.com forumotion.com jimdo.com jimdofree.com tripod.com fc2.com zendesk.com slack.com',
  'fandom.com bandcamp.com itch.io godaddysites.com 000webhostapp.com glitch.me altervista.org',
);
