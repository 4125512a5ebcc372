import {
  medicationInputSchema,
  parseDecimalInput,
  type Drug,
  type DrugForm,
  type Medication,
  type MedicationInput,
} from '@senda/domain';
import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';

export const OWN_REGIMEN_TYPES = ['daily', 'weekdays', 'asNeeded'] as const;
export type OwnRegimenType = (typeof OWN_REGIMEN_TYPES)[number];

/** Has the paths of `MedicationInput`, so that the domain schema's errors reach their fields. */
export interface DrugFormValues {
  drugId: string | null;
  name: string;
  strength: string;
  form: DrugForm;
  regimen: { type: OwnRegimenType | null; weekdays: number[]; quantity: string; maxPerDay: number };
  doseTimes: { time: string; quantity: string }[];
  startDate: string;
  endDate: string | null;
  notes: string;
}

export type DrugFormControl = Control<DrugFormValues, unknown, MedicationInput>;

export const DRUG_FORM_STEPS = ['drug', 'product', 'schedule', 'review'] as const;
export type DrugFormStep = (typeof DRUG_FORM_STEPS)[number];

export const STEP_FIELDS: Record<DrugFormStep, FieldPath<DrugFormValues>[]> = {
  drug: ['name'],
  product: ['strength', 'form'],
  schedule: ['regimen', 'doseTimes'],
  review: ['startDate', 'endDate', 'notes'],
};

/** Indexed by the number of doses a day, minus one. */
const SUGGESTED_TIMES = [
  ['09:00'],
  ['09:00', '21:00'],
  ['08:00', '15:00', '22:00'],
  ['08:00', '13:00', '18:00', '23:00'],
  ['07:00', '11:00', '15:00', '19:00', '23:00'],
  ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
  ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00'],
  ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00', '22:00'],
];

function toMedicationInput({ regimen, doseTimes, ...fields }: DrugFormValues): unknown {
  return {
    ...fields,
    // The schema drops the fields that the chosen type does not have.
    regimen: { ...regimen, quantity: parseDecimalInput(regimen.quantity) },
    doseTimes:
      regimen.type === 'asNeeded'
        ? []
        : doseTimes.map(({ time, quantity }) => ({ time, quantity: parseDecimalInput(quantity) })),
  };
}

export const drugFormValuesSchema = z.preprocess(toMedicationInput, medicationInputSchema);

export function createDrugFormValues(today: string): DrugFormValues {
  return {
    drugId: null,
    name: '',
    strength: '',
    form: 'tablet',
    regimen: { type: 'daily', weekdays: [], quantity: '1', maxPerDay: 1 },
    doseTimes: resizeDoseTimes([], 1),
    startDate: today,
    endDate: null,
    notes: '',
  };
}

export function toDrugFormValues(
  medication: Medication,
  formatQuantity: (quantity: number) => string,
): DrugFormValues {
  const { drugId, name, strength, form, regimen, startDate, endDate, notes } = medication;
  const defaults = createDrugFormValues(startDate);
  const doseTimes = medication.doseTimes.map(({ time, quantity }) => ({
    time,
    quantity: formatQuantity(quantity),
  }));
  return {
    drugId,
    name,
    strength,
    form,
    regimen: {
      ...defaults.regimen,
      type: OWN_REGIMEN_TYPES.find(type => type === regimen.type) ?? null,
      ...(regimen.type === 'weekdays' && { weekdays: regimen.weekdays }),
      ...(regimen.type === 'asNeeded' && {
        quantity: formatQuantity(regimen.quantity),
        maxPerDay: regimen.maxPerDay,
      }),
    },
    doseTimes: doseTimes.length > 0 ? doseTimes : defaults.doseTimes,
    startDate,
    endDate,
    notes,
  };
}

/** `drug` is null for free text. */
export function applyDrugChoice(
  values: DrugFormValues,
  drug: Drug | null,
  name: string,
): DrugFormValues {
  const drugId = drug?.id ?? null;
  if (drugId === values.drugId && name === values.name) {
    return values;
  }
  const [presentation, ...otherPresentations] = drug?.presentations ?? [];
  return {
    ...values,
    drugId,
    name,
    strength: presentation && otherPresentations.length === 0 ? presentation.strength : '',
    form: presentation?.form ?? (drug?.category === 'food_or_herb' ? 'other' : 'tablet'),
    // Several anticancer drugs are weekly, and a daily default accepted unread would be an overdose.
    regimen: { ...values.regimen, type: drug?.category === 'anticancer' ? null : 'daily' },
  };
}

/** Spreads untouched times over the day again, and keeps times that the patient chose. */
export function resizeDoseTimes(
  doseTimes: DrugFormValues['doseTimes'],
  count: number,
): DrugFormValues['doseTimes'] {
  const currentTimes = doseTimes.map(({ time }) => time);
  const previousSuggestions = SUGGESTED_TIMES[currentTimes.length - 1] ?? [];
  const isUntouched = currentTimes.every((time, index) => time === previousSuggestions[index]);
  const times = new Set([
    ...(isUntouched ? [] : currentTimes),
    ...(SUGGESTED_TIMES[count - 1] ?? []),
  ]);
  return [...times].slice(0, count).map((time, index) => ({
    time,
    quantity: (doseTimes[index] ?? doseTimes.at(-1))?.quantity ?? '1',
  }));
}
