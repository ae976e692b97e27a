/** Payroll, personnel and sign-in platforms of employers. */
export const WORK_DOMAINS: readonly string[] = [
  // International
  'oktapreview.com cloudflareaccess.com awsapps.com vmwareidentity.com workspaceoneaccess.com',
  'service-now.com sapsf.com sapsf.eu concursolutions.com expensify.com remote.com oysterhr.com',
  'papayaglobal.com',
  // United States
  'saashr.com ceridian.com surepayroll.com onpay.com namely.com patriotsoftware.com prismhr.com',
  'paystubportal.com mytaxform.com theworknumber.com benefitsolver.com bswift.com benefitfocus.com',
  'employeenavigator.com ease.com plansource.com frontlineeducation.com neogov.com',
  // United Kingdom
  'webitrent.com zellis.com ciphr.com cezannehr.com cezanneondemand.com breathehr.com brighthr.com',
  'peoplehr.net iris.co.uk irisopenspace.co.uk epayslips.com paydashboard.com moorepay.co.uk moorepayhr.com',
  'brightpay.com allocate-cloud.co.uk charliehr.com',
  // Canada and Australia
  'risepeople.com knitpeople.com paymentevolution.com employeurd.com collage.co yourpayroll.io tanda.co',
  'deputy.com humanforce.com foundu.com.au flarehr.com microkeeper.com.au maxxia.com.au smartsalary.com.au',
  'remserv.com.au',
  // India
  'peoplestrong.com zinghr.com hrone.cloud sumhr.com hrmantra.com pockethrms.com factohr.com',
  'excelityglobal.com allsechro.com hgsbs.com ultimatix.net myhcl.com',
  // Germany
  'hrworks.de rexx-systems.com pi-asp.de atoss.com kenjo.io lohnag.de agenda-software.de edlohn.de',
  // France
  'lucca.fr eurecia.com kelio.com kelio.io cegedim-srh.com cegid.com talentsoft.com people-doc.com',
  'mysilae.fr primobox.net primobox.com openpaye.co combohr.com skello.io',
  // Spain
  'a3innuva-portalempleado.wolterskluwer.es a3hrgo.com sesametime.com bizneo.com bizneohr.com woffu.com',
  'meta4.com meta4globalhr.com endalia.com',
  // Italy
  'hrzucchetti.it zucchetti.com inaz.it teamsystemhr.com dipendentincloud.it jethr.com fluida.io',
  // Netherlands
  'ioservice.net',
  'afas.online raet.com youforce.biz visma.net employes.nl buddee.nl exactonline.nl',
  // Brazil
  'totvscloud.com.br cloudtotvs.com.br lugardegente.com.br solides.com.br tangerino.com.br ahgora.com.br',
  'feedz.com.br metadados.com.br apdata.com.br',
  // Japan
  'hdems.com trustlogin.com cloudgate.jp ieyasu.co hrmos.co kaonavi.jp jinjer.biz officestation.jp obc.jp',
  'teamspirit.com touchontime.com ak4.jp worksmobile.com talent-p.net rakurakuseisan.jp',
];
