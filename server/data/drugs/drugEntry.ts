import type {
  DrugCategory,
  DrugClass,
  DrugColor,
  DrugContraindication,
  DrugForm,
  DrugPresentation,
  DrugShape,
  LocalizedText,
} from '@senda/domain';
import type { FOOD_RULES, LATE_DOSE_RULES, USUAL_SCHEDULES } from './texts/dosing';
import type { GENERAL_PRECAUTIONS } from './texts/generalPrecautions';
import type { WARNING_SIGNS } from './texts/warningSigns';

/**
 * The facts about one bundled drug. Rules are keys of the sentences in `texts/`, so that a
 * pharmacist reviews each sentence once. A rule is absent when the source states none.
 */
export interface DrugEntry {
  /** The English name is the active ingredient. */
  name: LocalizedText;
  category: DrugCategory;
  synonyms?: string[];
  brands?: string[];
  purpose: LocalizedText;
  presentations: DrugPresentation[];
  usualSchedule?: keyof typeof USUAL_SCHEDULES;
  foodRule?: keyof typeof FOOD_RULES;
  lateDoseRule?: keyof typeof LATE_DOSE_RULES;
  forbidsRepeatAfterVomiting?: true;
  precautions: (keyof typeof WARNING_SIGNS | keyof typeof GENERAL_PRECAUTIONS)[];
  /** Comma-separated, like `nonInteractingIngredients`. */
  interactingIngredients?: string;
  nonInteractingIngredients?: string;
  interactingClasses?: DrugClass[];
  contraindications?: DrugContraindication[];
  /** The US label that the facts come from. */
  label?: { setId: string; effectiveDate: string | null };
}

export function createPresentation(strength: string, form: DrugForm): DrugPresentation {
  return { strength, form, appearance: null, photoFileId: null };
}

export function createTablet(
  strength: string,
  shape: DrugShape,
  color: DrugColor,
  imprint: string,
): DrugPresentation {
  const appearance = { shape, color, secondColor: null, imprint };
  return { ...createPresentation(strength, 'tablet'), appearance };
}

export function createCapsule(
  strength: string,
  color: DrugColor,
  secondColor: DrugColor | null = null,
): DrugPresentation {
  return {
    ...createPresentation(strength, 'capsule'),
    appearance: { shape: 'oblong', color, secondColor, imprint: '' },
  };
}

/** Both drugs carry the rule, so that it survives a centre's edit of either one. */
export function createBrivudineContraindication(ingredient: string): DrugContraindication {
  return {
    ingredient,
    washoutDays: 28,
    advice: {
      en: 'Brivudine with capecitabine or a related drug can be fatal, even up to four weeks apart. Do not take another dose of either. Call your care team now.',
      es: 'La brivudina con capecitabina o un fármaco similar puede ser mortal, incluso con hasta cuatro semanas de separación. No tomes otra dosis de ninguno de los dos. Llama ahora a tu equipo.',
    },
  };
}
