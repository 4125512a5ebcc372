import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import {
  calculateCycleEndDate,
  changeReasonSchema,
  formatDoseDays,
  getRegimenCycle,
  localDateSchema,
  MAX_CYCLE_NUMBER,
  parseDoseDays,
  regimenSchema,
  type DrugForm,
  type Medication,
  type Regimen,
} from '@senda/domain';
import { z } from 'zod';
import { parseNumberField } from '../parseNumberField';

export interface DoseTimeValues {
  /** Identifies the row while its time is edited. */
  key: string;
  time: string;
  quantity: string;
  extraUnits: { quantity: string; strength: string } | null;
}

interface RegimenValues {
  type: Regimen['type'] | '';
  daysOn: string;
  daysOff: string;
  lengthDays: string;
  doseDays: string;
  weekdays: string[];
  quantity: string;
  maxPerDay: string;
}

/** Mirrors the paths of `MedicationInput`, so that the schema's issues land on their fields. */
export interface PrescriptionValues {
  drugId: string | null;
  name: string;
  strength: string;
  form: DrugForm;
  regimen: RegimenValues;
  doseTimes: DoseTimeValues[];
  startDate: string;
  firstDoseKey: string;
  firstCycleNumber: string;
  endType: 'date' | 'cycles' | 'open' | '';
  endDate: string;
  cycleCount: string;
  notes: string;
  reason: string;
}

export type PrescriptionForm = UseFormReturnType<PrescriptionValues>;

const EMPTY_REGIMEN: RegimenValues = {
  type: '',
  daysOn: '',
  daysOff: '',
  lengthDays: '',
  doseDays: '',
  weekdays: [],
  quantity: '',
  maxPerDay: '',
};

const cycleCountSchema = z.int().min(1).max(MAX_CYCLE_NUMBER);

/** The answers that the form asks for besides `MedicationInput`; see `toRequiredAnswers`. */
export const requiredAnswersSchema = z.object({
  // A number of tablets is no dose without it, although a patient's own drug may omit it.
  strength: z.string().trim().min(1),
  endType: z.string().min(1),
  cycleCount: cycleCountSchema.optional(),
  firstDoseKey: z.string().min(1).optional(),
  reason: changeReasonSchema.optional(),
});

export function createDoseTimeValues(): DoseTimeValues {
  return { key: randomId(), time: '', quantity: '', extraUnits: null };
}

/** No pattern, dose or end is preselected: a default that is left in place would be prescribed. */
export function createEmptyValues(today: string): PrescriptionValues {
  return {
    drugId: null,
    name: '',
    strength: '',
    form: 'tablet',
    regimen: EMPTY_REGIMEN,
    doseTimes: [createDoseTimeValues()],
    startDate: today,
    firstDoseKey: '',
    firstCycleNumber: '1',
    endType: '',
    endDate: '',
    cycleCount: '',
    notes: '',
    reason: '',
  };
}

function toRegimenValues(regimen: Regimen): RegimenValues {
  const values = { ...EMPTY_REGIMEN, type: regimen.type };
  switch (regimen.type) {
    case 'daily':
      return values;
    case 'onOff':
      return { ...values, daysOn: String(regimen.daysOn), daysOff: String(regimen.daysOff) };
    case 'cycleDays':
      return {
        ...values,
        lengthDays: String(regimen.lengthDays),
        doseDays: formatDoseDays(regimen.doseDays),
      };
    case 'weekdays':
      return { ...values, weekdays: regimen.weekdays.map(String) };
    case 'asNeeded':
      return {
        ...values,
        quantity: String(regimen.quantity),
        maxPerDay: String(regimen.maxPerDay),
      };
  }
}

export function toPrescriptionValues(medication: Medication): PrescriptionValues {
  const { drugId, name, strength, form, startDate, endDate, notes } = medication;
  const doseTimes = medication.doseTimes.map(({ time, quantity, extraUnits }) => ({
    key: time,
    time,
    quantity: String(quantity),
    extraUnits: extraUnits && { ...extraUnits, quantity: String(extraUnits.quantity) },
  }));
  return {
    ...createEmptyValues(startDate),
    drugId,
    name,
    strength,
    form,
    notes,
    regimen: toRegimenValues(medication.regimen),
    doseTimes: doseTimes.length > 0 ? doseTimes : [createDoseTimeValues()],
    firstDoseKey: medication.firstDoseTime ?? doseTimes[0]?.key ?? '',
    firstCycleNumber: String(medication.firstCycleNumber),
    endType: endDate === null ? 'open' : 'date',
    endDate: endDate ?? '',
  };
}

export function hasCycles({ regimen }: PrescriptionValues): boolean {
  return regimen.type === 'onOff' || regimen.type === 'cycleDays';
}

export function needsFirstDose(values: PrescriptionValues, today: string): boolean {
  return (
    values.regimen.type !== 'asNeeded' && values.doseTimes.length > 1 && values.startDate >= today
  );
}

function findFirstDoseTime({ doseTimes, firstDoseKey }: PrescriptionValues): string | null {
  return doseTimes.find(({ key }) => key === firstDoseKey)?.time ?? null;
}

function parseRegimen(regimen: RegimenValues): unknown {
  return {
    type: regimen.type,
    daysOn: parseNumberField(regimen.daysOn),
    daysOff: parseNumberField(regimen.daysOff),
    lengthDays: parseNumberField(regimen.lengthDays),
    doseDays: parseDoseDays(regimen.doseDays) ?? regimen.doseDays,
    weekdays: regimen.weekdays.map(Number).sort(),
    quantity: parseNumberField(regimen.quantity),
    maxPerDay: parseNumberField(regimen.maxPerDay),
  };
}

function resolveEndDate(values: PrescriptionValues): string | null {
  if (values.endType !== 'cycles') {
    return values.endType === 'date' ? values.endDate : null;
  }
  const { data: regimen } = regimenSchema.safeParse(parseRegimen(values.regimen));
  const { data: startDate } = localDateSchema.safeParse(values.startDate);
  const { data: cycleCount } = cycleCountSchema.safeParse(parseNumberField(values.cycleCount));
  const cycle = regimen && getRegimenCycle(regimen);
  return cycle && startDate && cycleCount
    ? calculateCycleEndDate(startDate, cycle, cycleCount)
    : null;
}

/** Returns the candidate for `medicationInputSchema`, which drops the fields that do not apply. */
export function toMedicationInput(values: PrescriptionValues): unknown {
  const isAsNeeded = values.regimen.type === 'asNeeded';
  const doseTimes = values.doseTimes.map(({ time, quantity, extraUnits }) => ({
    time,
    quantity: parseNumberField(quantity),
    extraUnits: extraUnits && { ...extraUnits, quantity: parseNumberField(extraUnits.quantity) },
  }));
  return {
    ...values,
    regimen: parseRegimen(values.regimen),
    doseTimes: isAsNeeded ? [] : doseTimes,
    firstDoseTime: isAsNeeded ? null : findFirstDoseTime(values),
    firstCycleNumber: hasCycles(values) ? parseNumberField(values.firstCycleNumber) : 1,
    endDate: resolveEndDate(values),
  };
}

/** Returns the candidate for `requiredAnswersSchema`, without the questions that are not shown. */
export function toRequiredAnswers(
  values: PrescriptionValues,
  { today, isChange }: { today: string; isChange: boolean },
): unknown {
  const isCountedInCycles = values.endType === 'cycles';
  return {
    strength: values.strength,
    // A cycle count chosen before the pattern lost its cycles must not become "until stopped".
    endType: isCountedInCycles && !hasCycles(values) ? '' : values.endType,
    cycleCount: isCountedInCycles ? parseNumberField(values.cycleCount) : undefined,
    firstDoseKey: needsFirstDose(values, today) ? (findFirstDoseTime(values) ?? '') : undefined,
    reason: isChange ? values.reason : undefined,
  };
}
