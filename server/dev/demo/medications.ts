import type { DrugForm, Regimen } from '@senda/domain';
import type { DemoMedication } from './scenario';

const DAILY: Regimen = { type: 'daily' };

function createOnOffRegimen(daysOn: number, daysOff: number): Regimen {
  return { type: 'onOff', daysOn, daysOff };
}

function defineMedication(
  name: string,
  strength: string,
  form: DrugForm,
  regimen: Regimen,
  quantityByTime: Record<string, number> = {},
): DemoMedication {
  const doseTimes = Object.entries(quantityByTime).map(([time, quantity]) => ({ time, quantity }));
  return {
    drugId: name.toLowerCase().replace('/', '-'),
    name,
    strength,
    form,
    regimen,
    doseTimes,
    notes: '',
  };
}

export const MEDICATIONS = {
  abiraterone: defineMedication('Abiraterone', '500 mg', 'tablet', DAILY, { '07:30': 2 }),
  capecitabine: defineMedication('Capecitabine', '500 mg', 'tablet', createOnOffRegimen(14, 7), {
    '09:00': 4,
    '21:00': 3,
  }),
  imatinib: defineMedication('Imatinib', '400 mg', 'tablet', DAILY, { '14:00': 1 }),
  ixazomib: defineMedication(
    'Ixazomib',
    '4 mg',
    'capsule',
    { type: 'cycleDays', lengthDays: 28, doseDays: [1, 8, 15] },
    { '11:00': 1 },
  ),
  lenalidomide: defineMedication('Lenalidomide', '25 mg', 'capsule', createOnOffRegimen(21, 7), {
    '21:00': 1,
  }),
  letrozole: defineMedication('Letrozole', '2.5 mg', 'tablet', DAILY, { '09:00': 1 }),
  olaparib: defineMedication('Olaparib', '150 mg', 'tablet', DAILY, { '08:00': 2, '20:00': 2 }),
  ondansetron: defineMedication('Ondansetron', '8 mg', 'tablet', {
    type: 'asNeeded',
    quantity: 1,
    maxPerDay: 2,
  }),
  osimertinib: defineMedication('Osimertinib', '80 mg', 'tablet', DAILY, { '10:00': 1 }),
  palbociclib: defineMedication('Palbociclib', '125 mg', 'capsule', createOnOffRegimen(21, 7), {
    '14:00': 1,
  }),
  sunitinib: defineMedication('Sunitinib', '50 mg', 'capsule', createOnOffRegimen(28, 14), {
    '09:00': 1,
  }),
  trifluridine: defineMedication(
    'Trifluridine/tipiracil',
    '20 mg/8.19 mg',
    'tablet',
    { type: 'cycleDays', lengthDays: 28, doseDays: [1, 2, 3, 4, 5, 8, 9, 10, 11, 12] },
    { '09:00': 3, '21:00': 3 },
  ),
  warfarin: defineMedication('Warfarin', '2.5 mg', 'tablet', DAILY, { '18:00': 1 }),
};
