import { randomUUID } from 'node:crypto';
import type { User } from './centre';
import type { Phone } from './phone';

const MEDICATION_DEFAULTS = {
  drugId: null,
  strength: '',
  form: 'tablet',
  regimen: { type: 'daily' },
  doseTimes: [{ time: '18:00', quantity: 1 }],
  startDate: '2027-01-12',
  endDate: null,
  notes: '',
};

export function addOwnDrug(patient: User, medication: object) {
  return patient.api.pushOperation('medication.add', {
    medicationId: randomUUID(),
    medication: { ...MEDICATION_DEFAULTS, ...medication },
  });
}

export async function searchDrug({ page, openTab }: Phone, query: string) {
  await openTab('Treatment');
  await page.getByRole('button', { name: 'Add drug' }).click();
  await page.getByLabel('Drug name').fill(query);
}

/** Accepts the defaults of the strength and schedule steps, and saves. */
export async function finishDrugForm({ page }: Phone) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('When do you take it?').waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}
