/** Smaller mobile carriers. */
export const PHONE_DOMAINS: readonly string[] = [
  // United States and Canada
  'totalwireless.com simplemobile.com net10wireless.com pagepluscellular.com ultramobile.com redpocket.com',
  'h2owireless.com puretalk.com safelinkwireless.com assurancewireless.com credomobile.com cspire.com',
  'gci.com republicwireless.com textnow.com phonebox.com speakout7eleven.ca tbaytel.net',
  // United Kingdom
  'talkmobile.co.uk 1pmobile.com spusu.co.uk honestmobile.co.uk',
  // Australia and India
  'moosemobile.com.au tangerinetelecom.com.au southernphone.com.au exetel.com.au spintel.net.au',
  'colesmobile.com.au mobile.everyday.com.au lebara.com.au superloop.com mtnl.in mtnl.net.in',
  // Germany
  'fraenk.de fonic.de smartmobil.de simplytel.de handyvertrag.de drillisch-online.de lidl-connect.de',
  'edeka-smart.de ayyildiz.de simonmobile.de mobilcom-debitel.de',
  // France
  'reglomobile.fr youprice.fr auchantelecom.fr telecoop.fr',
  // Spain
  'finetwork.com llamaya.com lebara.es mundo-r.com telecable.es avatel.es adamo.es guuk.com parlem.com',
  // Italy
  'postemobile.it spusu.it unomobile.it optimaitalia.com',
  // Netherlands
  'lycamobile.nl 50plusmobiel.nl budgetmobiel.nl',
  // Brazil and Japan
  'correioscelular.com.br nihontsushin.com bmobile.ne.jp aeonmobile.jp libmo.jp',
];
