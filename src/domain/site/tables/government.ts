import type { ServiceRow } from './serviceRow';

export const GOVERNMENT_SERVICES: readonly ServiceRow[] = [
  // United States
  ['IRS', 'irs.gov'],
  ['Social Security', 'ssa.gov'],
  ['EFTPS', 'eftps.gov'],
  ['Federal Student Aid', 'studentaid.gov fafsa.ed.gov'],
  ['USCIS', 'uscis.gov'],
  ['Veterans Affairs', 'va.gov'],
  ['myPay', 'mypay.dfas.mil'],
  ['Trusted Traveler Programs', 'ttp.dhs.gov ttp.cbp.dhs.gov'],
  ['California DMV', 'dmv.ca.gov'],
  ['California EDD', 'edd.ca.gov'],
  ['California Franchise Tax Board', 'ftb.ca.gov'],
  ['NY.gov ID', 'my.ny.gov'],

  ['RITA', 'ritaohio.com'],
  // United Kingdom
  ['Government Gateway', 'access.service.gov.uk gateway.gov.uk'],
  ['HMRC', 'tax.service.gov.uk hmrc.gov.uk app:uk.gov.hmrc.ptcalc'],
  ['Universal Credit', 'universal-credit.service.gov.uk'],
  ['DVLA', 'dvla.gov.uk'],
  ['Student Finance', 'student-finance.service.gov.uk slc.co.uk'],
  ['mygovscot myaccount', 'mygovscot.org'],

  // Canada
  ['Canada Revenue Agency', 'cra-arc.gc.ca'],
  ['Service Canada', 'servicecanada.gc.ca'],
  ['IRCC', 'cic.gc.ca'],
  ['Revenu Québec', 'revenuquebec.ca'],
  ['NSLSC', 'csnpe-nslsc.canada.ca'],

  ['ICBC', 'icbc.com'],
  ['WorkSafeBC', 'worksafebc.com'],
  ['WSIB', 'wsib.ca'],
  ['StudentAid BC', 'studentaidbc.ca'],
  // Australia
  ['ATO', 'ato.gov.au'],
  ['Services Australia', 'servicesaustralia.gov.au centrelink.gov.au'],
  ['ImmiAccount', 'immi.gov.au immi.homeaffairs.gov.au'],
  ['Service NSW', 'service.nsw.gov.au'],
  ['Service Victoria', 'service.vic.gov.au'],
  ['VicRoads', 'vicroads.vic.gov.au'],

  // India
  ['Income Tax e-Filing', 'incometax.gov.in incometaxindiaefiling.gov.in'],
  ['EPFO', 'epfindia.gov.in'],
  ['GST Portal', 'gst.gov.in'],
  ['Passport Seva', 'passportindia.gov.in'],
  ['Parivahan', 'parivahan.gov.in'],
  ['UMANG', 'umang.gov.in'],

  // Germany
  ['ELSTER', 'elster.de elsteronline.de'],
  ['Bundesagentur für Arbeit', 'arbeitsagentur.de'],
  ['Deutsche Rentenversicherung', 'deutsche-rentenversicherung.de eservice-drv.de'],
  ['BAföG Digital', 'bafoeg-digital.de'],
  ['Serviceportal Baden-Württemberg', 'service-bw.de'],
  ['BayernID', 'bayernid.freistaat.bayern'],

  // France
  ['impots.gouv.fr', 'impots.gouv.fr'],
  ['Caf', 'caf.fr'],
  ['France Travail', 'francetravail.fr pole-emploi.fr'],
  ['Urssaf', 'urssaf.fr'],
  ['France Titres', 'ants.gouv.fr'],
  ['Service-Public', 'service-public.fr service-public.gouv.fr'],
  ['L’Assurance retraite', 'lassuranceretraite.fr'],
  ['Info Retraite', 'info-retraite.fr'],
  ['Agirc-Arrco', 'agirc-arrco.fr'],
  ['Mon Compte Formation', 'moncompteformation.gouv.fr'],
  ['MSA', 'msa.fr'],

  ['Mes services étudiant', 'etudiant.gouv.fr'],
  ['Ircantec', 'ircantec.retraites.fr'],
  ['net-entreprises', 'net-entreprises.fr'],
  // Spain
  ['Agencia Tributaria', 'agenciatributaria.gob.es agenciatributaria.es'],
  ['Seguridad Social', 'seg-social.es seg-social.gob.es'],
  ['SEPE', 'sepe.es sepe.gob.es'],
  ['DGT', 'dgt.es dgt.gob.es'],

  // Italy
  ['Agenzia delle Entrate', 'agenziaentrate.gov.it'],
  ['INPS', 'inps.it'],
  ['INAIL', 'inail.it'],
  ['Portale dell’Automobilista', 'ilportaledellautomobilista.it'],
  ['NoiPA', 'noipa.mef.gov.it'],

  // Netherlands
  ['Belastingdienst', 'belastingdienst.nl toeslagen.nl'],
  ['MijnOverheid', 'mijn.overheid.nl'],
  ['UWV', 'uwv.nl werk.nl'],
  ['DUO', 'duo.nl'],
  ['SVB', 'svb.nl'],
  ['KVK', 'kvk.nl'],

  // Brazil
  ['Receita Federal', 'receita.fazenda.gov.br receita.economia.gov.br'],
  ['Meu INSS', 'inss.gov.br'],
  ['Detran-SP', 'detran.sp.gov.br'],
  ['eSocial', 'esocial.gov.br'],

  // Japan
  ['e-Tax', 'e-tax.nta.go.jp'],
  ['eLTAX', 'eltax.lta.go.jp'],
  ['Nenkin Net', 'nenkin.go.jp'],
  ['Hello Work', 'hellowork.mhlw.go.jp'],

  // Ireland
  ['Revenue', 'revenue.ie ros.ie'],
];
