import type { ServiceRow } from './serviceRow';

export const EMAIL_SERVICES: readonly ServiceRow[] = [
  [
    'Google',
    'google.com gmail.com googlemail.com google.co.uk google.ca google.com.au google.co.in google.de google.fr google.es google.it google.nl google.com.br google.co.jp app:com.google.android.gm app:com.google.android.gms',
    'google',
  ],
  [
    'Microsoft',
    'live.com microsoft.com outlook.com hotmail.com msn.com app:com.microsoft.office.outlook app:com.microsoft.skydrive',
  ],
  ['Yahoo', 'yahoo.com yahoo.co.uk app:com.yahoo.mobile.client.android.mail'],
  ['AOL', 'aol.com aol.co.uk aol.de app:com.aol.mobile.aolapp'],
  ['Proton', 'proton.me protonmail.com protonmail.ch protonvpn.com app:ch.protonmail.android', 'proton'],
  ['Fastmail', 'fastmail.com fastmail.fm app:com.fastmail.app'],
  ['Tuta', 'tuta.com tutanota.com app:de.tutao.tutanota', 'tuta'],
  ['Zoho', 'zoho.com zoho.eu zoho.in app:com.zoho.mail', 'zoho'],
  ['HEY', 'app.hey.com =hey.com', 'hey'],
  ['mail.com', 'mail.com', 'maildotcom'],
  ['Hushmail', 'hushmail.com'],
  ['Mailfence', 'mailfence.com'],
  ['StartMail', 'startmail.com'],
  ['Runbox', 'runbox.com'],
  ['Yandex', 'yandex.com yandex.ru'],
  ['Mail.ru', 'mail.ru', 'maildotru'],
  ['Naver', 'naver.com', 'naver'],
  ['QQ Mail', 'mail.qq.com', 'qq'],
  ['NetEase Mail', 'mail.163.com mail.126.com'],
  ['Seznam', 'seznam.cz'],
  ['Bluewin', 'bluewin.ch'],
  ['Rackspace Email', 'apps.rackspace.com emailsrvr.com'],
  ['Namecheap Private Email', 'privateemail.com', 'namecheap'],
  ['GoDaddy Email', 'email.godaddy.com email.secureserver.net sso.secureserver.net', 'godaddy'],
  ['one.com', 'one.com'],

  // United States and Canada
  ['Xfinity', 'xfinity.com comcast.net comcast.com app:com.xfinity.digitalhome'],
  ['Spectrum', 'spectrum.net spectrum.com charter.net roadrunner.com twc.com rr.com charter.com'],
  ['Cox', 'cox.com cox.net'],
  ['EarthLink', 'earthlink.net'],
  ['Optimum', 'optimum.net optonline.net'],
  ['CenturyLink Email', 'centurylink.net'],
  ['Juno', 'juno.com'],
  ['NetZero', 'netzero.net'],
  ['Shaw', 'shaw.ca'],
  ['Cogeco', 'cogeco.ca'],

  // United Kingdom
  ['BT', 'bt.com btinternet.com', 'bt'],
  ['Sky', 'sky.com', 'sky'],
  ['Virgin Media', 'virginmedia.com', 'virginmedia'],
  ['TalkTalk', 'talktalk.co.uk'],
  ['Plusnet', 'plus.net'],

  // Australia and India
  ['Telstra Mail', 'bigpond.com email.telstra.com'],
  ['iiNet', 'iinet.net.au'],
  ['Internode', 'internode.on.net'],
  ['TPG', 'tpg.com.au'],
  ['Rediffmail', 'rediff.com rediffmail.com'],

  // Germany
  [
    'GMX',
    'gmx.net gmx.de gmx.com gmx.at gmx.ch gmx.fr gmx.es gmx.co.uk app:de.gmx.mobile.android.mail',
    'gmx',
  ],
  ['WEB.DE', 'web.de app:de.web.mobile.android.mail', 'webdotde'],
  [
    'Telekom',
    'telekom.de telekom.com t-online.de app:de.telekom.mail app:de.telekom.android.customercenter',
    'deutschetelekom',
  ],
  ['freenet', 'freenet.de', 'freenet'],
  ['Posteo', 'posteo.de'],
  ['mailbox.org', 'mailbox.org', 'mailbox'],
  ['mail.de', 'mail.de'],
  ['Vodafone Mail', 'vodafonemail.de mail.vodafone.de arcor.de', 'vodafone'],
  ['IONOS', 'ionos.de ionos.com ionos.co.uk ionos.fr ionos.es ionos.it 1and1.com 1and1.co.uk', 'ionos'],
  ['STRATO', 'strato.de strato.com strato.nl'],

  // France
  ['Orange', 'orange.fr wanadoo.fr sosh.fr app:com.orange.orangeetmoi', 'orange'],
  ['Free', '=free.fr subscribe.free.fr zimbra.free.fr webmail.free.fr adsl.free.fr moncompte.free.fr'],
  ['SFR', 'sfr.fr red-by-sfr.fr app:com.sfr.android.moncompte'],
  ['Laposte.net', 'laposte.net'],
  ['Mailo', 'mailo.com'],

  // Italy
  ['Libero Mail', 'libero.it app:it.italiaonline.mail'],
  ['Virgilio Mail', 'virgilio.it'],
  ['Tiscali', 'tiscali.it'],
  ['Aruba', 'aruba.it pec.it'],
  ['Legalmail', 'legalmail.it'],
  ['Email.it', 'email.it'],

  // Netherlands
  ['Ziggo', 'ziggo.nl', 'ziggo'],
  ['XS4ALL', 'xs4all.nl'],
  ['Freedom Internet', 'freedom.nl'],

  // Brazil
  ['UOL', '=uol.com.br conta.uol.com.br email.uol.com.br mail.uol.com.br acesso.uol.com.br'],
  ['BOL', 'bol.uol.com.br bol.com.br'],
  ['Terra Mail', 'terra.com.br'],
  ['iG Mail', 'ig.com.br'],
  ['Locaweb', 'locaweb.com.br webmail-seguro.com.br'],

  // Japan
  ['Yahoo! JAPAN', 'yahoo.co.jp app:jp.co.yahoo.android.ymail app:jp.co.yahoo.android.yjtop'],
  ['@nifty', 'nifty.com'],
  ['BIGLOBE', 'biglobe.ne.jp'],
  ['OCN', 'ocn.ne.jp'],
  ['So-net', 'so-net.ne.jp'],
  ['Plala', 'plala.or.jp'],
  ['J:COM', 'jcom.co.jp zaq.ne.jp'],
];
