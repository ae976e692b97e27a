/** Health funds, hospital groups, laboratories and the platforms that host patient portals. */
export const HEALTH_DOMAINS: readonly string[] = [
  // United States
  'myhealthrecord.com eclinicalweb.com patientfusion.com myupdox.com onpatient.com elationpassport.com',
  'ema.md intelichart.com medfusion.net patientally.com clientsecure.me therapyportal.com mychartonline.com',
  'healtheintent.com meditech.cloud myhealthone.com adventhealth.com hcahealthcare.com ascension.org',
  'commonspirit.org dignityhealth.org bannerhealth.com intermountainhealthcare.org northwell.edu',
  'mountsinai.org nyp.org myconnectnyc.org hopkinsmedicine.org pennmedicine.org mypennmedicine.org nm.org',
  'aah.org advocatehealth.com novantmychart.org myatriumhealth.org inova.org sentara.com geisinger.org',
  'mercy.net mymercy.net ochsner.org houstonmethodist.org memorialhermann.org mybswhealth.com',
  'texashealth.org cedars-sinai.org scripps.org sharp.com uclahealth.org henryford.com allina.com',
  'fairview.org piedmont.org wellstar.org mskcc.org mdanderson.org capbluecross.com excellusbcbs.com',
  'empireblue.com azblue.com bcidaho.com hmsa.com geha.com healthnet.com wellcare.com caresource.com',
  'healthfirst.org fideliscare.org mvphealthcare.com cdphp.com hap.org pacificsource.com meritain.com',
  'tuftshealthplan.com lacare.org mdlive.com amwell.com doctorondemand.com sonoraquest.com bioreference.com',
  // United Kingdom
  'nhs.uk nhs.scot nhs.wales hscni.net patient-services.co.uk evergreen-life.co.uk accurx.com econsult.net',
  'askmygp.uk patchs.ai drdoctor.co.uk zesty.co.uk engage.gp livi.co.uk pushdoctor.co.uk',
  'spirehealthcare.com hcahealthcare.co.uk wpa.org.uk simplyhealth.co.uk benenden.co.uk westfieldhealth.com',
  'medicash.org healthshield.co.uk the-exeter.com medichecks.com thriva.co',
  // Canada
  'healthmyself.net pomelohealth.io avaconnect.ca',
  'toh.ca sunnybrook.ca uhn.ca sickkids.ca albertahealthservices.ca nshealth.ca yourhealthns.ca',
  'sharedhealthmb.ca myehealth.ca medavie.ca gms.ca ssq.ca gsceverywhere.ca otip.com janeapp.com',
  'inputhealth.com myhealthaccess.ca pomelo.health cognisantmd.com bonjour-sante.ca biron.com dialogue.co',
  'tiahealth.com connectmyhealth.ca',
  // Australia
  'nmhealth.com.au policehealth.com.au navyhealth.com.au peoplecare.com.au latrobehealth.com.au',
  'rthealth.com.au tuh.com.au stlukes.com.au phoenixhealthfund.com.au qldcountryhealth.com.au',
  'guhealth.com.au doctorshealthfund.com.au instantscripts.com.au medadvisor.com.au i-med.com.au snp.com.au',
  'dhm.com.au clinicallabs.com.au halaxy.com cliniko.com',
  // India
  'careinsurance.com manipalcigna.com hdfcergo.com icicilombard.com mediassisttpa.in medibuddy.in',
  'paramounttpa.com vidalhealthtpa.com fhpl.net mdindiaonline.com healthindiatpa.com plumhq.com',
  'apollohospitals.com askapollo.com maxhealthcare.in fortishealthcare.com manipalhospitals.com',
  'narayanahealth.org medanta.org asterhospitals.in metropolisindia.com thyrocare.com agilusdiagnostics.com',
  'srlworld.com redcliffelabs.com healthians.com eka.care',
  // Germany
  'ikk-suedwest.de ikkbb.de ikk-gesundplus.de mhplus-krankenkasse.de bahn-bkk.de audibkk.de',
  'meine-krankenkasse.de securvita.de salus-bkk.de vividabkk.de bkkgs.de ukv.de hansemerkur.de',
  'signal-iduna.de sdk.de ottonova.de pbeakk.de jameda.de samedi.de teleclinic.com arzt-direkt.de',
  'clickdoc.de helios-gesundheit.de asklepios.com charite.de',
  // France
  'mgp.fr mgefi.fr mfp.fr interiale.fr macsf.fr apivia.fr mutuelle-viasante.fr viasante.fr ociane.fr',
  'mercernet.fr gerep.fr vivinter.fr helium.fr almerys.com viamedis.net isante.fr noveocare.com april.fr',
  'alptis.org swisslife.fr heyme.care smerra.fr ircem.com audiens.org lourmel.com camieg.fr cprpsncf.fr',
  'aphp.fr chu-lyon.fr ap-hm.fr ramsaysante.fr ramsayservices.fr elsan.care synlab.fr inovie.fr unilabs.fr',
  'eurofins-biologie-medicale.com mesanalyses.fr mesresultats.fr laboconnect.com keldoc.com medadom.com',
  // Spain
  'adeslas.es divinaseguros.com fiatc.es caser.es asc.es assistencia.cat imq.es aegon.es cignasalud.es',
  'agrupacio.es mgc.es fremap.es asepeyo.es ibermutua.es mutuauniversal.net mc-mutual.com fraternidad.com',
  'hmhospitales.com vithas.es hospitaleshla.com grupohla.com viamedsalud.com cun.es riberasalud.com',
  'synlab.es megalab.es laboratorioechevarne.com sergas.es sergas.gal osakidetza.eus saludcastillayleon.es',
  'astursalud.es murciasalud.es ibsalut.es saludinforma.es scsalud.es saludsavia.com',
  // Italy
  'mutuacesarepozzo.org fondometasalute.it fondoest.it fasi.it fasdac.it faschim.it sanimoda.it sanarti.it',
  'fondofasa.it casagitsalute.it casagit.it quas.it cadiprof.it previmedical.it intesasanpaolorbmsalute.com',
  'myassistance.it blueassistance.it salutelazio.it salutepiemonte.it sanitakmzero.it sanita.puglia.it',
  'sanita.toscana.it synlab.it cdi.it humanitas.it grupposandonato.it hsr.it santagostino.it auxologico.it',
  'lifebrain.it cerbahealthcare.it bianalisi.it policlinicogemelli.it multimedica.it ieo.it atlasmedica.com',
  // Netherlands
  'salland.nl defriesland.nl unive.nl izz.nl iza.nl umczorgverzekering.nl anderzorg.nl ditzo.nl just.nl',
  'vinkvink.nl zekur.nl interpolis.nl stadholland.nl dechristelijkezorgverzekeraar.nl hemaverzekeringen.nl',
  'aevitae.com uwzorgonline.nl pharmeon.nl medgemak.nl ivido.nl quli.nl zorgdomein.nl volgjezorg.nl',
  'infomedics.nl amsterdamumc.nl erasmusmc.nl umcutrecht.nl umcg.nl lumc.nl radboudumc.nl mijnradboud.nl',
  'mumc.nl olvg.nl mijnolvg.nl isala.nl mijnisala.nl dz.nl mst.nl zgt.nl rijnstate.nl cwz.nl etz.nl',
  'amphia.nl mmc.nl antoniusziekenhuis.nl mijnantonius.nl meandermc.nl spaarnegasthuis.nl haaglandenmc.nl',
  'franciscus.nl zuyderland.nl viecuri.nl tergooi.nl nwz.nl mcl.nl gelreziekenhuizen.nl',
  'jeroenboschziekenhuis.nl reinierdegraaf.nl diakonessenhuis.nl saltro.nl star-shl.nl certe.nl',
  // Brazil
  'weinmann.com.br lavoisier.com.br altadiagnosticos.com.br salomaozoppi.com.br sergiofranco.com.br',
  'bronstein.com.br labsamais.com.br amaissaude.com.br richet.com.br laboratorioexame.com.br hcor.com.br',
  'bp.org.br hospitaloswaldocruz.org.br hospitalmoinhos.org.br materdei.com.br accamargo.org.br',
  'drconsulta.com alice.com.br careplus.com.br omint.com.br assim.com.br medsenior.com.br qualicorp.com.br',
  'goldencross.com.br conexasaude.com.br memed.com.br',
  // Japan
  'digikar-smart.jp pepup.life kencom.jp kenpos.jp its-kenpo.or.jp kenpo.or.jp kenpo.gr.jp curon.co',
  'melmo-app.com doctorqube.com 489map.com mdja.jp mrso.jp fastdoctor.jp medicalpass.jp',
];
