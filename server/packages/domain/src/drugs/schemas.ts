import { z } from 'zod';
import {
  contentKeySchema,
  createTextSchema,
  localDateSchema,
  localizedTextSchema,
  uuidSchema,
} from '../common';
import { DRUG_CLASSES, drugClassSchema } from './drugClasses';

export const MAX_DRUG_NAME_LENGTH = 120;
export const MAX_DRUG_STRENGTH_LENGTH = 40;
export const MAX_DRUG_IMPRINT_LENGTH = 8;
export const MAX_DRUG_ALIAS_COUNT = 40;
export const MAX_DRUG_PRESENTATION_COUNT = 30;
const MAX_LABEL_INTERACTION_TEXT_LENGTH = 100_000;
export const MAX_WASHOUT_DAYS = 365;
const MAX_NAMED_INGREDIENT_COUNT = 400;

const nameSchema = createTextSchema(MAX_DRUG_NAME_LENGTH);
const classListSchema = z.array(drugClassSchema).max(DRUG_CLASSES.length);

export const drugFormSchema = z
  .enum([
    'tablet',
    'capsule',
    'liquid',
    'drops',
    'sachet',
    'injection',
    'patch',
    'cream',
    'inhaler',
    'other',
  ])
  .meta({ id: 'DrugForm' });
export type DrugForm = z.infer<typeof drugFormSchema>;

export const drugCategorySchema = z
  .enum(['anticancer', 'other', 'food_or_herb'])
  .meta({ id: 'DrugCategory' });
export type DrugCategory = z.infer<typeof drugCategorySchema>;

export const drugShapeSchema = z
  .enum(['round', 'oval', 'oblong', 'triangle', 'square', 'trapezoid'])
  .meta({ id: 'DrugShape' });
export type DrugShape = z.infer<typeof drugShapeSchema>;

export const drugColorSchema = z
  .enum([
    'white',
    'beige',
    'yellow',
    'peach',
    'orange',
    'brown',
    'red',
    'pink',
    'purple',
    'blue',
    'green',
    'grey',
  ])
  .meta({ id: 'DrugColor' });
export type DrugColor = z.infer<typeof drugColorSchema>;

const drugAppearanceSchema = z
  .object({
    /** Applies to tablets only. */
    shape: drugShapeSchema,
    color: drugColorSchema,
    /** The other half of a two-colour capsule. */
    secondColor: drugColorSchema.nullable(),
    imprint: createTextSchema(MAX_DRUG_IMPRINT_LENGTH, 0),
  })
  .meta({ id: 'DrugAppearance' });
export type DrugAppearance = z.infer<typeof drugAppearanceSchema>;

/** Strengths of one drug look different, so each has its own picture. */
const drugPresentationSchema = z
  .object({
    strength: createTextSchema(MAX_DRUG_STRENGTH_LENGTH, 0),
    form: drugFormSchema,
    appearance: drugAppearanceSchema.nullable(),
    photoFileId: uuidSchema.nullable(),
  })
  .meta({ id: 'DrugPresentation' });
export type DrugPresentation = z.infer<typeof drugPresentationSchema>;

/** A combination that raises a red alert, also while the two are `washoutDays` or fewer apart. */
const drugContraindicationSchema = z
  .object({
    ingredient: createTextSchema(MAX_DRUG_NAME_LENGTH, 0),
    washoutDays: z.int().min(0).max(MAX_WASHOUT_DAYS),
    advice: localizedTextSchema,
  })
  .meta({ id: 'DrugContraindication' });
export type DrugContraindication = z.infer<typeof drugContraindicationSchema>;

export const drugBodySchema = z
  .object({
    name: localizedTextSchema,
    /** English nonproprietary name. A slash separates the components of a combination. */
    activeIngredient: createTextSchema(MAX_DRUG_NAME_LENGTH, 0),
    /** Other nonproprietary names and salts. */
    synonyms: z.array(nameSchema).max(MAX_DRUG_ALIAS_COUNT),
    brands: z.array(nameSchema).max(MAX_DRUG_ALIAS_COUNT),
    category: drugCategorySchema,
    presentations: z.array(drugPresentationSchema).max(MAX_DRUG_PRESENTATION_COUNT),

    leaflet: localizedTextSchema,
    leafletFileIds: z.object({ en: uuidSchema.nullable(), es: uuidSchema.nullable() }),
    /** One item a line, like `precautions` and `interactionText`. */
    recommendations: localizedTextSchema,
    precautions: localizedTextSchema,
    /** Empty when the source states no rule, like `intakeAdvice` and `lateDoseAdvice`. */
    usualSchedule: localizedTextSchema,
    intakeAdvice: localizedTextSchema,
    lateDoseAdvice: localizedTextSchema,

    interactionText: localizedTextSchema,
    /** Compared like `interactionText`, but too many to show to a patient. */
    interactingIngredients: z.array(nameSchema).max(MAX_NAMED_INGREDIENT_COUNT),
    /** Studied without effect: they never match this drug's own text or classes. */
    nonInteractingIngredients: z.array(nameSchema).max(MAX_NAMED_INGREDIENT_COUNT),
    interactingClasses: classListSchema,
    /** Memberships in addition to the built-in class lists. */
    additionalClasses: classListSchema,
    contraindications: z.array(drugContraindicationSchema).max(30),

    sourceLabel: z
      .object({
        setId: createTextSchema(64),
        effectiveDate: localDateSchema.nullable(),
        /** The imported label's own wording; compared like `interactionText`. */
        interactionText: createTextSchema(MAX_LABEL_INTERACTION_TEXT_LENGTH, 0),
      })
      .nullable(),
  })
  .meta({ id: 'DrugBody' });
export type DrugBody = z.infer<typeof drugBodySchema>;

export const drugSchema = drugBodySchema.extend({ id: contentKeySchema }).meta({ id: 'Drug' });
export type Drug = z.infer<typeof drugSchema>;

/** Identifies the drug of a medication: an entry of the table, or free text when `drugId` is null. */
export interface DrugReference {
  drugId: string | null;
  name: string;
}

/** The fields of a medication that select its picture. */
export interface DrugProduct extends DrugReference {
  strength: string;
  form: DrugForm;
}
