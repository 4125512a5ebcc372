/**
 * Classes by metabolising enzyme or transporter. `members` is a comma-separated list that follows
 * the FDA's table of example substrates, inhibitors and inducers, and the US labels. It is not
 * exhaustive, so an unlisted drug may still interact.
 */
export const PHARMACOKINETIC_CLASSES = {
  bcrpInhibitor: {
    label: { en: 'BCRP inhibitors', es: 'inhibidores de BCRP' },
    members: `belumosudil, capmatinib, curcumin, cyclosporine, danicopan, darolutamide,
      eltrombopag, febuxostat, fostamatinib, lazertinib, leniolisib, momelotinib,
      oteseconazole, pirtobrutinib, resmetirom, rolapitant, teriflunomide, ticagrelor,
      vadadustat, zongertinib`,
  },
  bcrpSubstrate: {
    label: { en: 'BCRP substrates', es: 'sustratos de BCRP' },
    members: `atorvastatin, fluvastatin, methotrexate, rosuvastatin, sulfasalazine`,
  },
  cyp2c8Substrate: {
    label: { en: 'CYP2C8 substrates', es: 'sustratos de CYP2C8' },
    members: `desloratadine, loperamide, montelukast, pioglitazone, repaglinide, resmetirom,
      rosiglitazone, selexipag, tucatinib`,
  },
  cyp2c9Substrate: {
    label: { en: 'CYP2C9 substrates', es: 'sustratos de CYP2C9' },
    members: `celecoxib, glimepiride, phenytoin, tolbutamide, warfarin`,
  },
  moderateCyp2c19Inducer: {
    label: { en: 'moderate CYP2C19 inducers', es: 'inductores moderados de CYP2C19' },
    members: `apalutamide, efavirenz, enzalutamide, phenytoin`,
  },
  moderateCyp2c19Inhibitor: {
    label: { en: 'moderate CYP2C19 inhibitors', es: 'inhibidores moderados de CYP2C19' },
    members: `cenobamate, felbamate, voriconazole`,
  },
  moderateCyp2c8Inducer: {
    label: { en: 'moderate CYP2C8 inducers', es: 'inductores moderados de CYP2C8' },
    members: `rifampicin`,
  },
  moderateCyp2c8Inhibitor: {
    label: { en: 'moderate CYP2C8 inhibitors', es: 'inhibidores moderados de CYP2C8' },
    members: `clopidogrel, deferasirox, pirtobrutinib, selpercatinib, teriflunomide`,
  },
  moderateCyp2c9Inducer: {
    label: { en: 'moderate CYP2C9 inducers', es: 'inductores moderados de CYP2C9' },
    members: `enzalutamide, rifampicin`,
  },
  moderateCyp2c9Inhibitor: {
    label: { en: 'moderate CYP2C9 inhibitors', es: 'inhibidores moderados de CYP2C9' },
    members: `amiodarone, fluconazole, miconazole, piperine`,
  },
  moderateCyp2d6Inhibitor: {
    label: { en: 'moderate CYP2D6 inhibitors', es: 'inhibidores moderados de CYP2D6' },
    members: `abiraterone, cinacalcet, duloxetine, lorcaserin, mirabegron, rolapitant`,
  },
  moderateCyp3aInducer: {
    label: { en: 'moderate CYP3A inducers', es: 'inductores moderados de CYP3A' },
    members: `bosentan, cenobamate, dabrafenib, efavirenz, etravirine, lorlatinib, pexidartinib,
      phenobarbital, primidone, repotrectinib, sotorasib`,
  },
  moderateCyp3aInhibitor: {
    label: { en: 'moderate CYP3A inhibitors', es: 'inhibidores moderados de CYP3A' },
    members: `aprepitant, ciprofloxacin, conivaptan, crizotinib, diltiazem, dronedarone,
      erythromycin, fluconazole, grapefruit, imatinib, isavuconazole, netupitant,
      nilotinib, ribociclib, verapamil`,
  },
  moderatelySensitiveCyp2c19Substrate: {
    label: {
      en: 'moderately sensitive CYP2C19 substrates',
      es: 'sustratos moderadamente sensibles de CYP2C19',
    },
    members: `diazepam, lansoprazole, rabeprazole, voriconazole`,
  },
  moderatelySensitiveCyp2d6Substrate: {
    label: {
      en: 'moderately sensitive CYP2D6 substrates',
      es: 'sustratos moderadamente sensibles de CYP2D6',
    },
    members: `imipramine, metoprolol, nortriptyline, pimozide, propafenone, propranolol, tramadol,
      trimipramine, venlafaxine`,
  },
  moderatelySensitiveCyp3aSubstrate: {
    label: {
      en: 'moderately sensitive CYP3A substrates',
      es: 'sustratos moderadamente sensibles de CYP3A',
    },
    members: `alprazolam, aprepitant, atorvastatin, brigatinib, colchicine, eliglustat,
      fostamatinib, larotrectinib, leniolisib, loperamide, pimozide, pralsetinib,
      rilpivirine, rivaroxaban, selpercatinib, sevabertinib, tadalafil, taletrectinib,
      tazemetostat, zanubrutinib`,
  },
  narrowTherapeuticIndexCyp3aSubstrate: {
    label: { en: 'narrow-margin CYP3A substrates', es: 'sustratos de CYP3A de margen estrecho' },
    members: `alfentanil, cyclosporine, dihydroergotamine, ergotamine, everolimus, fentanyl,
      pimozide, quinidine, sirolimus, tacrolimus`,
  },
  pgpInducer: {
    label: { en: 'P-gp inducers', es: 'inductores de la gp-P' },
    members: `carbamazepine, phenobarbital, phenytoin, rifampicin, st john's wort`,
  },
  pgpInhibitor: {
    label: { en: 'P-gp inhibitors', es: 'inhibidores de la gp-P' },
    members: `amiodarone, belumosudil, capmatinib, clarithromycin, cobicistat, cyclosporine,
      danicopan, dronedarone, erythromycin, fostamatinib, itraconazole, ketoconazole,
      lapatinib, pirtobrutinib, propafenone, quinidine, ranolazine, ritonavir, rolapitant,
      tucatinib, verapamil`,
  },
  pgpSubstrate: {
    label: { en: 'P-gp substrates', es: 'sustratos de la gp-P' },
    members: `dabigatran, digoxin, edoxaban, fexofenadine, loperamide`,
  },
  sensitiveCyp2c19Substrate: {
    label: { en: 'sensitive CYP2C19 substrates', es: 'sustratos sensibles de CYP2C19' },
    members: `mephenytoin, omeprazole`,
  },
  sensitiveCyp2d6Substrate: {
    label: { en: 'sensitive CYP2D6 substrates', es: 'sustratos sensibles de CYP2D6' },
    members: `atomoxetine, desipramine, dextromethorphan, eliglustat, nebivolol, perphenazine,
      tolterodine, venlafaxine`,
  },
  sensitiveCyp3aSubstrate: {
    label: { en: 'sensitive CYP3A substrates', es: 'sustratos sensibles de CYP3A' },
    members: `alfentanil, avanafil, budesonide, buspirone, conivaptan, darifenacin, darunavir,
      dasatinib, dronedarone, eletriptan, entrectinib, eplerenone, everolimus, felodipine,
      ibrutinib, indinavir, isavuconazole, ivabradine, lemborexant, lomitapide,
      lovastatin, lurasidone, maraviroc, midazolam, mobocertinib, naloxegol, nisoldipine,
      quetiapine, repotrectinib, saquinavir, sildenafil, simvastatin, sirolimus,
      tacrolimus, ticagrelor, tipranavir, tolvaptan, triazolam, vardenafil, venetoclax`,
  },
  strongCyp2c19Inducer: {
    label: { en: 'strong CYP2C19 inducers', es: 'inductores potentes de CYP2C19' },
    members: `rifampicin`,
  },
  strongCyp2c19Inhibitor: {
    label: { en: 'strong CYP2C19 inhibitors', es: 'inhibidores potentes de CYP2C19' },
    members: `fluconazole, fluoxetine, fluvoxamine, ticlopidine`,
  },
  strongCyp2c8Inhibitor: {
    label: { en: 'strong CYP2C8 inhibitors', es: 'inhibidores potentes de CYP2C8' },
    members: `gemfibrozil`,
  },
  strongCyp2d6Inhibitor: {
    label: { en: 'strong CYP2D6 inhibitors', es: 'inhibidores potentes de CYP2D6' },
    members: `bupropion, fluoxetine, paroxetine, quinidine, terbinafine`,
  },
  strongCyp3aInducer: {
    label: { en: 'strong CYP3A inducers', es: 'inductores potentes de CYP3A' },
    members: `apalutamide, carbamazepine, enzalutamide, ivosidenib, mitotane, phenobarbital,
      phenytoin, rifampicin, st john's wort`,
  },
  strongCyp3aInhibitor: {
    label: { en: 'strong CYP3A inhibitors', es: 'inhibidores potentes de CYP3A' },
    members: `adagrasib, boceprevir, ceritinib, clarithromycin, cobicistat, conivaptan,
      grapefruit, idelalisib, indinavir, itraconazole, ketoconazole, nefazodone,
      nelfinavir, posaconazole, ritonavir, saquinavir, telithromycin, tucatinib,
      voriconazole`,
  },
};
