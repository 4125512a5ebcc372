import {
  createEmptyDrugBody,
  drugBodySchema,
  localDateSchema,
  MAX_DRUG_ALIAS_COUNT,
  type DrugBody,
} from '@senda/domain';
import { parseIngredientNames } from './ingredientNames';
import { detectInteractingClasses } from './labelClasses';
import type { LabelRecord } from './labelRecord';

const MAX_COMPONENT_COUNT = 3;
const MAX_EXCERPT_LENGTH = 2000;

/** The table has one entry an ingredient, and a cream's label omits the tablet's interactions. */
const LOCAL_ROUTE = /TOPICAL|^CUTANEOUS|OPHTHALMIC|OTIC|DENTAL|NASAL|VAGINAL/i;
const CANCER_INDICATION = /cancer|carcinoma|leukemia|lymphoma|melanoma|myeloma|sarcoma/i;
const SUPPORTIVE_INDICATION = /nausea|vomiting|\bpain\b|infection/i;

export type LabelConversion = { body: DrugBody } | { skipReason: string };

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).toLowerCase();
}

/** A section opens with the label's own summary, which is what a pharmacist rewrites. */
function createExcerpt(section: string): string {
  if (section.length <= MAX_EXCERPT_LENGTH) {
    return section;
  }
  return `${section.slice(0, section.lastIndexOf('. ', MAX_EXCERPT_LENGTH) + 1)} […]`;
}

function parseEffectiveDate(effectiveTime = ''): string | null {
  const date = effectiveTime.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  return localDateSchema.safeParse(date).data ?? null;
}

function listAliases(names: string[], excludedNames: string[]): string[] {
  const aliases = new Set(names.map(name => name.toLowerCase()));
  return [...aliases].filter(name => !excludedNames.includes(name)).slice(0, MAX_DRUG_ALIAS_COUNT);
}

function buildDraftBody(label: LabelRecord, setId: string, components: string[]): DrugBody {
  const activeIngredient = components.join('/');
  const { generic_name = [], substance_name = [], brand_name = [] } = label.openfda ?? {};
  // A combination's substances are other drugs, not its synonyms.
  const synonyms = listAliases(
    components.length === 1 && substance_name.length === 1
      ? [...generic_name, ...substance_name]
      : generic_name,
    [activeIngredient],
  );
  // An over-the-counter label has no interaction section and names drugs in its pharmacist advice.
  const interactionText = label.drug_interactions || label.ask_doctor_or_pharmacist;
  const indications = label.indications_and_usage;
  const isAnticancer =
    CANCER_INDICATION.test(indications) && !SUPPORTIVE_INDICATION.test(indications);
  const warnings = [label.boxed_warning, label.warnings_and_cautions || label.warnings];
  return {
    ...createEmptyDrugBody(),
    name: { en: capitalizeName(activeIngredient), es: '' },
    activeIngredient,
    synonyms,
    brands: listAliases(brand_name, [activeIngredient, ...synonyms]).map(capitalizeName),
    category: isAnticancer ? 'anticancer' : 'other',
    leaflet: { en: createExcerpt(indications), es: '' },
    recommendations: { en: createExcerpt(label.dosage_and_administration), es: '' },
    precautions: { en: warnings.map(createExcerpt).join('\n'), es: '' },
    interactingClasses: detectInteractingClasses(interactionText),
    sourceLabel: {
      setId,
      effectiveDate: parseEffectiveDate(label.effective_time),
      interactionText,
    },
  };
}

/** The draft lacks its Spanish texts, so it cannot be published until a pharmacist edits it. */
export function convertLabel(label: LabelRecord, setId: string): LabelConversion {
  const { generic_name = [], substance_name = [], route: routes = [] } = label.openfda ?? {};
  const components = parseIngredientNames(generic_name[0] ?? substance_name.join(', '));
  const name = components.join('/');
  if (components.length === 0) {
    return { skipReason: 'openfda.generic_name and openfda.substance_name are empty' };
  }
  if (components.length > MAX_COMPONENT_COUNT) {
    return {
      skipReason: `it has ${components.length} active ingredients; the maximum is ${MAX_COMPONENT_COUNT}`,
    };
  }
  if (routes.length > 0 && routes.every(route => LOCAL_ROUTE.test(route))) {
    return { skipReason: `${name} has the local route ${routes.join(', ')}` };
  }
  const result = drugBodySchema.safeParse(buildDraftBody(label, setId, components));
  if (!result.success) {
    const issues = result.error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
    return { skipReason: `the draft would have an invalid ${issues.join(', ')}` };
  }
  return { body: result.data };
}
