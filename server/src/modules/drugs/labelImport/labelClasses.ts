import { DRUG_CLASSES, type DrugClass } from '@senda/domain';

/** Matches `strong CYP3A inhibitors` and `strong or moderate CYP3A4 inhibitors or inducers`. */
function createEnzymePattern(potency: string, enzyme: string, effect: string): RegExp {
  return new RegExp(
    `${potency}( (and|or) \\w+)? ${enzyme}( \\w+ (and|or))? ${effect}|${potency} ${effect}s? of ${enzyme}`,
    'i',
  );
}

const CLASS_PATTERNS: Partial<Record<DrugClass, RegExp>> = {
  strongCyp3aInhibitor: createEnzymePattern('strong', 'CYP3A4?', 'inhibitor'),
  moderateCyp3aInhibitor: createEnzymePattern('moderate', 'CYP3A4?', 'inhibitor'),
  strongCyp3aInducer: createEnzymePattern('strong', 'CYP3A4?', 'inducer'),
  moderateCyp3aInducer: createEnzymePattern('moderate', 'CYP3A4?', 'inducer'),
  strongCyp2c8Inhibitor: createEnzymePattern('strong', 'CYP2C8', 'inhibitor'),
  strongCyp2c19Inhibitor: createEnzymePattern('strong', 'CYP2C19', 'inhibitor'),
  strongCyp2d6Inhibitor: createEnzymePattern('strong', 'CYP2D6', 'inhibitor'),
  sensitiveCyp3aSubstrate: /sensitive CYP3A4? substrates/i,
  narrowTherapeuticIndexCyp3aSubstrate: /CYP3A4? substrates/i,
  cyp2c9Substrate: /CYP2C9 substrates/i,
  pgpInhibitor: /P-gp\)? inhibitors/i,
  pgpInducer: /P-gp\)? inducers/i,
  pgpSubstrate: /P-gp\)? substrates/i,
  bcrpInhibitor: /BCRP\)? inhibitors/i,
  bcrpSubstrate: /BCRP\)? substrates/i,
  qtProlonging: /prolong(s|ing)? (the )?QT|QTc?[ -]prolonging/i,
  protonPumpInhibitor: /proton[ -]pump inhibitors/i,
  h2ReceptorAntagonist: /H ?2 ?-? ?(receptor antagonists|blockers)/i,
  antacid: /antacids/i,
  coumarinAnticoagulant: /coumarin|vitamin K antagonist|anticoagulants|warfarin/i,
  directOralAnticoagulant: /other anticoagulants/i,
  antiplatelet: /antiplatelet (agents|drugs)|platelet aggregation inhibitors/i,
  nsaid: /NSAID/,
  monoamineOxidaseInhibitor: /MAOI|monoamine oxidase inhibitors/i,
  serotoninReuptakeInhibitor: /SSRIs|serotonin reuptake inhibitors/i,
  serotonergicDrug: /serotonergic (drugs|agents)/i,
  hormonalContraceptive: /(hormonal|oral) contraceptives/i,
};

/** A sentence that denies an interaction, or that classifies the labelled drug itself. */
const IGNORED_SENTENCE =
  /\bno (clinically|significant|dos(e|age) adjustment)|\bis an? (strong|moderate) /i;

/** Proposes classes from a label's wording, for the pharmacist to review in the draft. */
export function detectInteractingClasses(interactionText: string): DrugClass[] {
  const sentences = interactionText
    .split('. ')
    .filter(sentence => !IGNORED_SENTENCE.test(sentence));
  return DRUG_CLASSES.filter(drugClass =>
    sentences.some(sentence => CLASS_PATTERNS[drugClass]?.test(sentence)),
  );
}
