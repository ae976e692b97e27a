import type { ServiceRow } from './serviceRow';

export const HEALTH_SERVICES: readonly ServiceRow[] = [
  // United States
  ['MyChart', 'mychart.com mychart.org app:epic.mychart.android'],
  ['Kaiser Permanente', 'kaiserpermanente.org kp.org app:org.kp.m'],
  ['UnitedHealthcare', 'uhc.com myuhc.com'],
  ['HealthSafe ID', 'healthsafe-id.com'],
  ['Optum', 'optum.com'],
  ['Aetna', 'aetna.com'],
  ['Cigna', 'cigna.com mycigna.com'],
  ['Anthem', 'anthem.com sydneyhealth.com'],
  ['Humana', 'humana.com'],
  [
    'Blue Cross Blue Shield',
    'bcbs.com bcbsil.com bcbstx.com bcbsm.com bluecrossma.org bluecrossma.com bluecrossnc.com bcbsnc.com bluecrossmn.com bcbst.com fepblue.org horizonblue.com ibx.com',
  ],
  ['Blue Shield of California', 'blueshieldca.com'],
  ['Florida Blue', 'floridablue.com'],
  ['Highmark', 'highmark.com'],
  ['CareFirst', 'carefirst.com'],
  ['Premera', 'premera.com'],
  ['Regence', 'regence.com'],
  ['Oscar', 'hioscar.com'],
  ['Molina Healthcare', 'molinahealthcare.com'],
  ['Medicare', 'medicare.gov mymedicare.gov'],
  ['HealthCare.gov', 'healthcare.gov'],
  ['Covered California', 'coveredca.com'],
  ['My HealtheVet', 'myhealth.va.gov'],
  ['athenahealth', 'athenahealth.com'],
  ['FollowMyHealth', 'followmyhealth.com'],
  ['healow', 'healow.com ecwcloud.com'],
  ['Oracle Health Portal', 'iqhealth.com'],
  ['NextGen Patient Portal', 'nextmd.com'],
  ['Labcorp', 'labcorp.com'],
  ['Quest Diagnostics', 'questdiagnostics.com'],
  ['One Medical', 'onemedical.com'],
  ['Teladoc', 'teladoc.com teladochealth.com'],
  ['Zocdoc', 'zocdoc.com'],
  ['Mayo Clinic', 'mayoclinic.org'],
  ['Cleveland Clinic', 'clevelandclinic.org'],
  ['Sutter Health', 'sutterhealth.org'],
  ['Mass General Brigham', 'massgeneralbrigham.org patientgateway.org'],

  // United Kingdom
  ['NHS login', 'login.nhs.uk nhsapp.service.nhs.uk =nhs.uk app:com.nhs.online.nhsonline'],
  ['Patient Access', 'patientaccess.com'],
  ['SystmOnline', 'tpp-uk.com'],
  ['Patients Know Best', 'patientsknowbest.com'],
  ['Bupa', 'bupa.co.uk bupa.com.au bupa.com'],
  ['AXA Health', 'axahealth.co.uk'],
  ['Vitality', 'vitality.co.uk'],

  // Canada
  ['LifeLabs', 'lifelabs.com'],
  ['Dynacare', 'dynacare.ca'],
  ['MyHealth Records', 'myhealth.alberta.ca'],
  ['Health Gateway', 'healthgateway.gov.bc.ca'],
  ['Carnet santé Québec', 'carnetsante.gouv.qc.ca'],
  ['Blue Cross Canada', 'bluecross.ca medaviebc.ca'],
  ['GreenShield', 'greenshield.ca'],

  // Australia
  ['My Health Record', 'myhealthrecord.gov.au'],
  ['Medibank', 'medibank.com.au'],
  ['HCF', 'hcf.com.au'],
  ['nib', 'nib.com.au'],
  ['ahm', 'ahm.com.au'],
  ['HBF', 'hbf.com.au'],
  ['HotDoc', 'hotdoc.com.au'],
  ['Healthengine', 'healthengine.com.au'],

  // India
  ['ABHA', 'abdm.gov.in'],
  ['Practo', 'practo.com'],
  ['Apollo 24/7', 'apollo247.com'],
  ['Star Health', 'starhealth.in'],
  ['Medi Assist', 'mediassist.in'],
  ['Niva Bupa', 'nivabupa.com'],

  // Germany
  ['Techniker Krankenkasse', 'tk.de app:de.tk.tkapp'],
  ['AOK', 'aok.de'],
  ['BARMER', 'barmer.de'],
  ['DAK-Gesundheit', 'dak.de'],
  ['IKK classic', 'ikk-classic.de'],
  ['KKH', 'kkh.de'],
  ['hkk', 'hkk.de'],
  ['SBK', 'sbk.org'],
  ['Debeka', 'debeka.de'],

  // France
  ['ameli', 'ameli.fr app:fr.cnamts.it.activity'],
  ['Mon espace santé', 'monespacesante.fr'],
  ['Doctolib', 'doctolib.fr doctolib.de doctolib.it app:fr.doctolib.www'],
  ['MGEN', 'mgen.fr'],
  ['Harmonie Mutuelle', 'harmonie-mutuelle.fr'],
  ['Malakoff Humanis', 'malakoffhumanis.com'],
  ['Alan', 'alan.com'],

  // Spain
  ['Sanitas', 'sanitas.es'],
  ['Adeslas', 'segurcaixaadeslas.es'],
  ['ASISA', 'asisa.es'],
  ['DKV', 'dkv.es dkv.com'],
  ['Quirónsalud', 'quironsalud.com quironsalud.es'],
  ['La Meva Salut', 'lamevasalut.gencat.cat'],
  ['Doctoralia', 'doctoralia.es doctoralia.com.br'],

  // Italy
  [
    'Fascicolo Sanitario',
    'fascicolosanitario.gov.it fascicolosanitario.regione.lombardia.it fascicolo-sanitario.it',
  ],
  ['UniSalute', 'unisalute.it'],
  ['MioDottore', 'miodottore.it'],

  // Netherlands
  ['Zilveren Kruis', 'zilverenkruis.nl'],
  ['CZ', 'cz.nl'],
  ['VGZ', 'vgz.nl'],
  ['Menzis', 'menzis.nl'],
  ['DSW Zorgverzekeraar', 'dsw.nl'],
  ['MijnGezondheid.net', 'mijngezondheid.net'],

  // Brazil
  ['Meu SUS Digital', 'meususdigital.saude.gov.br conectesus.saude.gov.br'],
  ['Unimed', 'unimed.coop.br'],
  ['Amil', 'amil.com.br'],
  ['SulAmérica', 'sulamericaseguros.com.br sulamerica.com.br'],
  ['Bradesco Saúde', 'bradescosaude.com.br bradescoseguros.com.br'],
  ['Hapvida', 'hapvida.com.br'],
  ['Fleury', 'fleury.com.br'],

  // Japan
  ['Kyokai Kenpo', 'kyoukaikenpo.or.jp'],
  ['CLINICS', 'clinics-app.com'],
];
