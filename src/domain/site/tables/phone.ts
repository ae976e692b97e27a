import type { ServiceRow } from './serviceRow';

export const PHONE_SERVICES: readonly ServiceRow[] = [
  // United States
  ['Verizon', 'verizon.com verizonwireless.com vzw.com app:com.vzw.hss.myverizon', 'verizon'],
  ['AT&T', 'att.com att.net app:com.att.mywireless', 'atandt'],
  ['T-Mobile', 't-mobile.com sprint.com app:com.tmobile.pr.mytmobile'],
  ['Metro by T-Mobile', 'metrobyt-mobile.com metropcs.com'],
  ['Mint Mobile', 'mintmobile.com'],
  ['Visible', 'visible.com'],
  ['Cricket Wireless', 'cricketwireless.com'],
  ['Boost Mobile', 'boostmobile.com'],
  ['UScellular', 'uscellular.com'],
  ['US Mobile', 'usmobile.com'],
  ['Consumer Cellular', 'consumercellular.com'],
  ['Straight Talk', 'straighttalk.com'],
  ['Tracfone', 'tracfone.com'],
  ['Tello', 'tello.com'],
  ['Ting', 'ting.com'],

  // Several countries
  [
    'Vodafone',
    'vodafone.co.uk vodafone.de vodafone.es vodafone.it vodafone.nl vodafone.com.au vodafone.ie vodafone.com vodafone.in',
    'vodafone',
  ],
  ['O2', 'o2.co.uk o2online.de o2online.es', 'o2'],
  ['Lebara', 'lebara.com lebara.co.uk lebara.de lebara.fr lebara.nl'],
  ['Lycamobile', 'lycamobile.co.uk lycamobile.de lycamobile.fr lycamobile.es lycamobile.it'],
  ['Simyo', 'simyo.nl simyo.es'],

  // United Kingdom
  ['EE', 'ee.co.uk orange.co.uk t-mobile.co.uk app:uk.co.ee.myee'],
  ['Three', 'three.co.uk three.ie'],
  ['giffgaff', 'giffgaff.com'],
  ['Tesco Mobile', 'tescomobile.com', 'tesco'],
  ['SMARTY', 'smarty.co.uk'],
  ['VOXI', 'voxi.co.uk'],
  ['iD Mobile', 'idmobile.co.uk'],

  // Canada
  ['Rogers', 'rogers.com'],
  ['Bell', 'bell.ca bell.net sympatico.ca'],
  ['TELUS', 'telus.com telus.net'],
  ['Fido', 'fido.ca'],
  ['Koodo', 'koodomobile.com'],
  ['Freedom Mobile', 'freedommobile.ca'],
  ['Virgin Plus', 'virginplus.ca virginmobile.ca'],
  ['Public Mobile', 'publicmobile.ca'],
  ['Vidéotron', 'videotron.com'],
  ['Fizz', 'fizz.ca', 'fizz'],
  ['Lucky Mobile', 'luckymobile.ca'],
  ['chatr', 'chatrwireless.com'],
  ['SaskTel', 'sasktel.com'],

  ['Eastlink', 'eastlink.ca'],
  // Australia
  ['Telstra', 'telstra.com.au telstra.com'],
  ['Optus', 'optus.com.au optusnet.com.au'],
  ['amaysim', 'amaysim.com.au'],
  ['Belong', 'belong.com.au'],
  ['Boost Mobile Australia', 'boost.com.au'],
  ['ALDI Mobile', 'aldimobile.com.au'],

  ['Aussie Broadband', 'aussiebroadband.com.au'],
  ['Dodo', 'dodo.com dodo.com.au'],
  ['felix', 'felixmobile.com.au'],
  ['Kogan Mobile', 'koganmobile.com.au'],
  // India
  ['Jio', 'jio.com app:com.jio.myjio', 'jio'],
  ['Airtel', 'airtel.in app:com.myairtelapp', 'airtel'],
  ['Vi', 'myvi.in'],
  ['BSNL', 'bsnl.co.in bsnl.in'],

  // Germany
  ['1&1', '1und1.de', '1and1'],
  ['congstar', 'congstar.de'],
  ['ALDI TALK', 'alditalk.de alditalk-kundenportal.de alditalk-kundenbetreuung.de'],
  ['Blau', 'blau.de'],
  ['otelo', 'otelo.de'],
  ['klarmobil', 'klarmobil.de'],
  ['winSIM', 'winsim.de'],
  ['PremiumSIM', 'premiumsim.de'],
  ['sim.de', 'sim.de'],
  ['freenet Mobilfunk', 'freenet-mobilfunk.de'],

  // France
  ['Free Mobile', 'mobile.free.fr'],
  ['Bouygues Telecom', 'bouyguestelecom.fr bbox.fr'],
  ['La Poste Mobile', 'lapostemobile.fr'],
  ['Prixtel', 'prixtel.com'],

  ['NRJ Mobile', 'nrjmobile.fr'],
  ['Coriolis', 'coriolis.com'],
  ['Syma', 'symamobile.com'],
  // Spain
  ['Movistar', 'movistar.es', 'movistar'],
  ['Orange España', 'orange.es', 'orange'],
  ['Yoigo', 'yoigo.com'],
  ['MásMóvil', 'masmovil.es'],
  ['DIGI', 'digimobil.es'],
  ['Pepephone', 'pepephone.com'],
  ['Lowi', 'lowi.es'],
  ['Jazztel', 'jazztel.com'],
  ['Euskaltel', 'euskaltel.com'],

  // Italy
  ['TIM', 'tim.it alice.it tim.com.br'],
  ['WINDTRE', 'windtre.it wind.it tre.it'],
  ['iliad', 'iliad.it'],
  ['Fastweb', 'fastweb.it'],
  ['ho. Mobile', 'ho-mobile.it'],
  ['Kena Mobile', 'kenamobile.it'],
  ['Very Mobile', 'verymobile.it'],
  ['CoopVoce', 'coopvoce.it'],

  // Netherlands
  ['KPN', 'kpn.com kpnmail.nl'],
  ['Odido', 'odido.nl t-mobile.nl tele2.nl', 'odido'],
  ['Ben', 'ben.nl'],
  ['hollandsnieuwe', 'hollandsnieuwe.nl'],
  ['Simpel', 'simpel.nl'],
  ['Youfone', 'youfone.nl'],

  // Brazil
  ['Vivo Brasil', 'vivo.com.br'],
  ['Claro', 'claro.com.br net.com.br'],
  ['Oi', 'oi.com.br'],

  ['Algar', 'algartelecom.com.br'],
  ['Meu TIM', 'meutim.tim.com.br'],
  // Japan
  ['docomo', 'docomo.ne.jp nttdocomo.co.jp ahamo.com'],
  ['au', 'au.com auone.jp'],
  ['SoftBank', 'softbank.jp'],
  ['Y!mobile', 'ymobile.jp'],
  ['UQ mobile', 'uqwimax.jp uqmobile.jp'],
  ['Rakuten Mobile', 'mobile.rakuten.co.jp', 'rakuten'],
  ['LINEMO', 'linemo.jp'],
  ['povo', 'povo.jp'],
  ['IIJmio', 'iijmio.jp'],
  ['mineo', 'mineo.jp'],
];
