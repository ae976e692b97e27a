import type { WordRule } from '../wordMatcher';

export const WEBMAIL_WORDS = [
  'mail webmail email owa outlook exchange roundcube zimbra horde sogo correo posta courriel messagerie',
];

export const WORK_WORDS = [
  'sso adfs sts idp shibboleth shib okta vpn sslvpn webvpn globalprotect anyconnect citrix remote rdweb vdi',
  'intranet payroll hr myhr ess peoplesoft remoteaccess hrms hris itrent payslips epayslips',
  'employee employees staff staffportal mitarbeiter mitarbeiterportal personalportal sirh monportailrh',
  'teletravail empleado empleados nominas teletrabajo dipendenti portaledipendenti hrportal cedolini',
  'thuiswerken thuiswerk telewerken werkplek medewerkers colaborador portalrh meurh rh holerite kintai',
];

/** On a university's domain, or on that of a custom email address, these name the central sign-in. */
export const SIGN_IN_WORDS = ['login weblogin signin auth cas id account accounts portal my'];

const PATIENT_PORTAL_WORDS =
  'mychart mychart-* *mychart patientportal* *patientportal patient-portal patientenporta*';
const ONLINE_BANKING_WORDS =
  'onlinebank* online-banking internetbank* netbanking ebanking homebank* digitalbanking ibanking';

/** Each is matched against every label before the registered name. */
export const SUBDOMAIN_RULES: readonly WordRule[] = [
  { category: 'email', words: WEBMAIL_WORDS },
  { category: 'money', words: [ONLINE_BANKING_WORDS, 'banking olb ibank bancaonline bancaelectronica'] },
  {
    category: 'health',
    words: [
      PATIENT_PORTAL_WORDS,
      'patient patients myhealth myhealthonline epicapps paciente pacientes *paciente pazienti referti*',
      'laudos exames fascicolosanitario mijnzorg mijndossier zorgportaal',
    ],
  },
  { category: 'health', words: ['resultados'], suffixes: 'com.br med.br' },
  { category: 'work', words: [...WORK_WORDS, '*empleado *colaborador *vpn vpn-* citrix*'] },
  {
    category: 'work',
    words: SIGN_IN_WORDS,
    suffixes: 'edu edu.au edu.br edu.in edu.sg ac.uk ac.in ac.jp ac.nz ac.at ac.za',
  },
  { category: 'government', words: ['comune regione provincia'], suffixes: 'it' },
  {
    category: 'government',
    words: ['sede sedeelectronica seu seuelectronica egoitza carpetaciudadana'],
    suffixes: 'es cat eus gal org',
  },
  {
    category: 'government',
    words: ['demarches mesdemarches teleservices espace-citoyen*'],
    suffixes: 'fr eu',
  },
  {
    category: 'government',
    words: ['buergerportal buergerservice* servicekonto buergerkonto'],
    suffixes: 'de',
  },
  { category: 'government', words: ['eloket digitaalloket mijngemeente'], suffixes: 'nl' },
  { category: 'government', words: ['city town vill pref'], suffixes: 'jp' },
];

/** Each is matched against the registered name, or its first and last word when it has hyphens. */
export const NAME_RULES: readonly WordRule[] = [
  {
    // Under .org, .nl and a bare .jp, "bank" is mostly a charity, a sofa or a directory.
    category: 'money',
    words: ['*bank *banking *bancorp bankof*'],
    suffixes: 'com net us ca de at ch fr es it ie in co.in co.uk co.jp co.nz com.au com.br',
  },
  {
    category: 'money',
    words: [
      '*creditunion *fcu *buildingsociety *federalsavings *pensionfund *pensions *banque banque* banca*',
      'banco* *sparkasse sparkasse* kreissparkasse* stadtsparkasse* volksbank* raiffeisen* cajarural* *ginko',
      '*shinkin *shinkumi *rokin fondopensione* pensioenfonds* *pensioenfonds *pensioen *pensionskasse',
      'versorgungswerk* sicoob* *previdencia',
    ],
  },
  { category: 'money', words: ['sparda spk ksk voba raiba vr vb psd vrbank* *bausparkasse'], suffixes: 'de' },
  { category: 'money', words: ['caixa caixarural*'], suffixes: 'es com cat gal' },
  { category: 'money', words: ['bcc* cassarurale* cassadirisparmio* creditocooperativo*'], suffixes: 'it' },
  { category: 'money', words: ['caissepop* caisseregionale* caissederetraite*'], suffixes: 'fr ca com' },
  { category: 'money', words: ['*cu'], suffixes: 'org coop ca' },
  { category: 'money', words: ['*super'], suffixes: 'com.au' },
  { category: 'money', words: ['*prev'], suffixes: 'com.br org.br' },
  {
    category: 'health',
    words: [
      PATIENT_PORTAL_WORDS,
      '*healthplan *healthfund *healthsystem *medicalgroup *medicalcenter *medicalcentre bcbs*',
      '*krankenkasse *ziekenhuis huisarts* *zorgverzekering mutuelle* *mutuelle unimed* *kenpo',
    ],
  },
  { category: 'health', words: ['*health *hospital'], suffixes: 'org' },
  { category: 'health', words: ['bkk* *bkk ikk'], suffixes: 'de' },
  { category: 'health', words: ['chu'], suffixes: 'fr' },
  {
    category: 'health',
    words: ['mutuasanitaria* mutualita* asst ausl aulss* fondosanitario*'],
    suffixes: 'it es org',
  },
  {
    category: 'health',
    words: ['hospitalsanta* hospitalsao* hospitaluniversitario*'],
    suffixes: 'com.br org.br med.br es',
  },
  { category: 'government', words: ['cityof* townof* countyof*'], suffixes: 'org us ca com net' },
  { category: 'government', words: ['mairie* ville'], suffixes: 'fr' },
  { category: 'government', words: ['stadt landkreis* kreis gemeinde'], suffixes: 'de' },
  {
    category: 'government',
    words: ['ayto* ayuntamiento* ajuntament* concello*'],
    suffixes: 'es cat gal org',
  },
  { category: 'government', words: ['gemeente*'], suffixes: 'nl' },
  { category: 'government', words: ['prefeitura*'], suffixes: 'com.br org.br' },
];

/** Each is matched against the first segment of the saved URL's path, which names the server's software. */
export const PATH_RULES: readonly WordRule[] = [
  { category: 'email', words: ['owa roundcube webmail sogo zimbra'] },
  { category: 'money', words: [ONLINE_BANKING_WORDS, 'dbank tob banking-private'] },
  { category: 'health', words: [PATIENT_PORTAL_WORDS, 'mychartprd'] },
  {
    category: 'work',
    words: ['adfs idp citrix vpn dana-na global-protect +cscoe+ rdweb my.policy psp psc hrportal'],
  },
];
