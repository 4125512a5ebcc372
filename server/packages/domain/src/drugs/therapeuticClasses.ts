/**
 * Classes by effect. `members` is a comma-separated list, compiled by a model from the US labels
 * and unsourced general knowledge, and not reviewed by a pharmacist.
 */
export const THERAPEUTIC_CLASSES = {
  aceInhibitor: {
    label: { en: 'ACE inhibitors', es: 'inhibidores de la ECA' },
    members: `benazepril, captopril, enalapril, lisinopril, perindopril, quinapril, ramipril`,
  },
  antacid: {
    label: { en: 'antacids', es: 'antiácidos' },
    members: `almagate, aluminium hydroxide, calcium carbonate, magnesium hydroxide,
      sodium bicarbonate`,
  },
  antidiabetic: {
    label: { en: 'diabetes drugs', es: 'antidiabéticos' },
    members: `dapagliflozin, empagliflozin, gliclazide, glimepiride, glipizide, glyburide,
      insulin, linagliptin, metformin, pioglitazone, repaglinide, sitagliptin`,
  },
  antifolateAntibiotic: {
    label: { en: 'sulfonamides and trimethoprim', es: 'sulfamidas y trimetoprima' },
    members: `sulfadiazine, sulfamethoxazole, sulfasalazine, trimethoprim`,
  },
  antiplatelet: {
    label: { en: 'antiplatelet drugs', es: 'antiagregantes plaquetarios' },
    members: `aspirin, cilostazol, clopidogrel, dipyridamole, prasugrel, ticagrelor, ticlopidine`,
  },
  antipsychotic: {
    label: { en: 'antipsychotics', es: 'antipsicóticos' },
    members: `aripiprazole, chlorpromazine, clozapine, haloperidol, levomepromazine, olanzapine,
      paliperidone, quetiapine, risperidone, sulpiride, ziprasidone`,
  },
  aromataseInhibitor: {
    label: { en: 'aromatase inhibitors', es: 'inhibidores de la aromatasa' },
    members: `anastrozole, exemestane, letrozole`,
  },
  betaBlocker: {
    label: { en: 'beta blockers', es: 'betabloqueantes' },
    members: `atenolol, bisoprolol, carvedilol, metoprolol, nadolol, nebivolol, propranolol,
      sotalol`,
  },
  calciumChannelBlocker: {
    label: { en: 'calcium channel blockers', es: 'antagonistas del calcio' },
    members: `amlodipine, diltiazem, felodipine, lercanidipine, manidipine, nicardipine,
      nifedipine, verapamil`,
  },
  cnsDepressant: {
    label: { en: 'sedatives and sleeping pills', es: 'sedantes y somníferos' },
    members: `alcohol, alprazolam, bromazepam, clonazepam, clorazepate, diazepam, lorazepam,
      lormetazepam, midazolam, temazepam, triazolam, zolpidem, zopiclone`,
  },
  corticosteroid: {
    label: { en: 'corticosteroids', es: 'corticoides' },
    members: `deflazacort, dexamethasone, hydrocortisone, methylprednisolone, prednisolone,
      prednisone`,
  },
  coumarinAnticoagulant: {
    label: { en: 'coumarin anticoagulants', es: 'anticoagulantes cumarínicos' },
    members: `acenocoumarol, phenprocoumon, warfarin`,
  },
  directOralAnticoagulant: {
    label: { en: 'direct oral anticoagulants', es: 'anticoagulantes orales directos' },
    members: `apixaban, dabigatran, edoxaban, rivaroxaban`,
  },
  diuretic: {
    label: { en: 'loop and thiazide diuretics', es: 'diuréticos del asa y tiazidas' },
    members: `bumetanide, chlorthalidone, furosemide, hydrochlorothiazide, indapamide, torasemide`,
  },
  estrogen: {
    label: { en: 'oestrogens', es: 'estrógenos' },
    members: `conjugated estrogens, estradiol, estriol, ethinylestradiol`,
  },
  h2ReceptorAntagonist: {
    label: { en: 'H2 blockers', es: 'antihistamínicos H2' },
    members: `cimetidine, famotidine, nizatidine, ranitidine`,
  },
  hormonalContraceptive: {
    label: { en: 'hormonal contraceptives', es: 'anticonceptivos hormonales' },
    members: `desogestrel, dienogest, drospirenone, ethinylestradiol, etonogestrel,
      levonorgestrel, norethisterone`,
  },
  macrolide: {
    label: { en: 'macrolide antibiotics', es: 'antibióticos macrólidos' },
    members: `azithromycin, clarithromycin, erythromycin, telithromycin`,
  },
  monoamineOxidaseInhibitor: {
    label: { en: 'MAO inhibitors', es: 'inhibidores de la MAO' },
    members: `isocarboxazid, linezolid, methylene blue, phenelzine, selegiline, tranylcypromine`,
  },
  nsaid: {
    label: {
      en: 'anti-inflammatory painkillers (NSAIDs)',
      es: 'antiinflamatorios no esteroideos (AINE)',
    },
    members: `aceclofenac, aspirin, celecoxib, dexketoprofen, diclofenac, diflunisal, etoricoxib,
      fenoprofen, ibuprofen, indomethacin, ketoprofen, ketorolac, mefenamic acid,
      meloxicam, naproxen, oxaprozin, piroxicam, sulindac`,
  },
  opioid: {
    label: { en: 'opioids', es: 'opioides' },
    members: `buprenorphine, codeine, fentanyl, hydrocodone, hydromorphone, methadone, morphine,
      oxycodone, tapentadol, tramadol`,
  },
  penicillin: {
    label: { en: 'penicillins', es: 'penicilinas' },
    members: `amoxicillin, ampicillin, cloxacillin, flucloxacillin, penicillin, piperacillin`,
  },
  protonPumpInhibitor: {
    label: { en: 'proton pump inhibitors', es: 'inhibidores de la bomba de protones' },
    members: `dexlansoprazole, esomeprazole, lansoprazole, omeprazole, pantoprazole, rabeprazole`,
  },
  qtProlonging: {
    label: {
      en: 'drugs that prolong the QT interval',
      es: 'fármacos que prolongan el intervalo QT',
    },
    members: `amiodarone, azithromycin, bepridil, ceritinib, chloroquine, chlorpromazine,
      ciprofloxacin, citalopram, clarithromycin, crizotinib, dasatinib, disopyramide,
      dofetilide, domperidone, dronedarone, droperidol, encorafenib, entrectinib,
      erythromycin, escitalopram, fluconazole, fluoxetine, gatifloxacin, gilteritinib,
      halofantrine, haloperidol, hydroxychloroquine, iloperidone, ivosidenib,
      ketoconazole, lapatinib, lenvatinib, levofloxacin, mefloquine, methadone,
      moxifloxacin, nilotinib, ondansetron, osimertinib, oxaliplatin, pazopanib,
      pentamidine, pimozide, posaconazole, procainamide, quetiapine, quinidine,
      ranolazine, ribociclib, sorafenib, sotalol, sunitinib, tacrolimus, thioridazine,
      toremifene, vandetanib, vemurafenib, voriconazole, ziprasidone`,
  },
  serotonergicDrug: {
    label: { en: 'other serotonergic drugs', es: 'otros fármacos serotoninérgicos' },
    members: `almotriptan, amitriptyline, buspirone, clomipramine, eletriptan, fentanyl,
      imipramine, lithium, methadone, mirtazapine, nortriptyline, pethidine, rizatriptan,
      sumatriptan, tapentadol, tramadol, trazodone, tryptophan, zolmitriptan`,
  },
  serotoninReuptakeInhibitor: {
    label: {
      en: 'serotonin reuptake inhibitors',
      es: 'inhibidores de la recaptación de serotonina',
    },
    members: `citalopram, desvenlafaxine, duloxetine, escitalopram, fluoxetine, fluvoxamine,
      milnacipran, paroxetine, sertraline, venlafaxine, vilazodone`,
  },
  tricyclicAntidepressant: {
    label: { en: 'tricyclic antidepressants', es: 'antidepresivos tricíclicos' },
    members: `amitriptyline, clomipramine, desipramine, doxepin, imipramine, nortriptyline,
      trimipramine`,
  },
};
