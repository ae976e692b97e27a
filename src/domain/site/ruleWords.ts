import { createWordSet } from './siteAddress';

/** A government host with one of these in its name is for leisure, travel or reference. */
export const EVERYDAY_GOVERNMENT_PATTERN =
  /librar|biblio|mediathe|toshokan|parks|recreation|leisure|camping|reserv|booking|museum|musee|museo|touris|turism|parking|transit|weather|wildlife|archives|lottery|newsletter|petition|catalog|opac|deporte|cultur|theat|teatro|buecherei|volkshoch|(?:^|[.-])(?:lib|register|sports?|vhs|yoyaku|park|rec|data|events?|tickets?|jobs|water|tolls?|waste|bins)[.-]/;

/** Compounds, place names and other businesses with "bank" in the name. It is tested on a name without its hyphens. */
export const NON_FINANCIAL_BANK_PATTERN =
  /(?:food[a-z]{0,8}|grains?|bur|blood|data|daten|seed|milk|baby|time|tool|job|test|question|word|image|photo|foto|sound|music|beeld|kennis|voedsel|vacature|power|piggy|click|river|south|west|left|clyde|sand|fair|brain|gene?|drug|bio|eye|sperm|book|idea|memory|knowledge|resource|energy|furniture|diaper|hygiene|world|werk|recht|spiel|code|name|talent|spank|garten|sitz|eck|fenster|hantel|sonnen|school|akiya|plant|toy|coat|fuel|pet|art|media|video|font|recipe|essay|paper|note|skill|stock|holz|bier|dreh|ofen|wissens|bilder|samen|model|human|jinzai|bike|car|career|soft|sports?|game|ticket|fish|wine|piano|klavier|kuechen|park|fitness|kinder|problem|quiz|exam|sample|beat|loop|texture|icon|quote|story|wool|yarn)bank|banquealimentaire|banque(?:des?|d)?(?:image|photo|donnee|son)|banc[ao](?:de|dat|aliment|rell|lavoro)|bank(?:shop|store|forum|blog|jobs|news)|bankof(?:idea|memor)|banquet/;

/** Words that a look-alike domain adds, with a hyphen, to the name that it imitates. */
export const LURE_WORDS = createWordSet(
  'secure security login logon signin verify verification update account accounts alert alerts support',
  'online kunden cliente clienti client clientes espace accesso acceso inloggen verificatie kyc refund app',
  'confirm unlock recovery auth access help service sicherheit seguro seguridad acesso securite sicurezza',
);

/** A name with one of these words is about an institution, or sells something, and is not the institution. */
export const COMMENTARY_WORDS = createWordSet(
  'blog forum news shop store guide tips tipps vergleich comparateur comparador avis review reviews fans',
  'friends amis amici amigos freunde museum jobs',
);

/** Generic top-level domains where institutions register. Most others are cheap and suit look-alikes. */
export const ESTABLISHED_GENERIC_TLDS = createWordSet('com org net edu coop health cat eus gal');

/** Country codes that are free or sold as generic names. */
export const GENERIC_COUNTRY_TLDS = createWordSet('tk ml ga cf gq cc pw ws su to');

/** The default ports of cPanel's webmail. */
export const WEBMAIL_PORTS = createWordSet('2095 2096');

export const LOCAL_DOMAINS = createWordSet(
  'localhost local localdomain lan home internal intranet corp test home.arpa fritz.box speedport.ip',
  'easy.box routerlogin.net routerlogin.com orbilogin.com orbilogin.net mywifiext.net tplinkwifi.net',
  'tplinklogin.net tplinkrepeater.net tplinkmodem.net tplinkdeco.net router.asus.com asusrouter.com',
  'myrouter.io tendawifi.com miwifi.com mafreebox.freebox.fr mabbox.bytel.fr aterm.me web.setup ntt.setup',
);

/** Catalogued names that many unrelated institutions also use in domains of their own. */
export const SHARED_NAME_WORDS = createWordSet(
  'sparkasse volksbank raiffeisen sparda vr psd bank caixa unimed sicoob sicredi mychart mail email',
);

/** Hosts of user content that the private section of the Public Suffix List lacks. */
export const TENANT_DOMAINS = createWordSet(
  'wordpress.com tumblr.com weebly.com substack.com medium.com squarespace.com livejournal.com free.fr',
  'proboards.com forumotion.com jimdo.com jimdofree.com tripod.com fc2.com zendesk.com slack.com',
  'fandom.com bandcamp.com itch.io godaddysites.com 000webhostapp.com glitch.me altervista.org',
);
