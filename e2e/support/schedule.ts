import { expect } from '@playwright/test';
import type { User } from './centre';
import type { Phone } from './phone';
import type { Web } from './web';

/** Four tablets at 09:00 and three at 21:00, 14 days on and 7 off, from the tests' first day. */
export const CAPECITABINE = {
  drugId: 'capecitabine',
  name: 'Capecitabine',
  strength: '500 mg',
  form: 'tablet',
  regimen: { type: 'onOff', daysOn: 14, daysOff: 7 },
  doseTimes: [
    { time: '09:00', quantity: 4 },
    { time: '21:00', quantity: 3 },
  ],
  startDate: '2027-01-12',
  endDate: null,
  notes: '',
};

/** What a prescriber types into the console's form. */
export interface PrescriptionEntry {
  drug: string;
  strength: string;
  pattern: string;
  /** Values by field label. */
  patternFields?: Record<string, string>;
  doses: { time: string; amount: string }[];
}

export const CAPECITABINE_ENTRY: PrescriptionEntry = {
  drug: 'Capecitabine',
  strength: '500 mg',
  pattern: 'On and off',
  patternFields: { 'Days on': '14', 'Days off': '7' },
  doses: [
    { time: '09:00', amount: '4' },
    { time: '21:00', amount: '3' },
  ],
};

/** Prescribes through the API. */
export function addPrescription(
  professional: User,
  patient: { id: string },
  overrides: object = {},
) {
  return professional.api.post(`/patients/${patient.id}/medications`, {
    ...CAPECITABINE,
    ...overrides,
  });
}

export async function fillPrescriptionForm({ page }: Web, entry: PrescriptionEntry) {
  const form = page.getByRole('dialog');
  await form.getByLabel('Drug', { exact: true }).fill(entry.drug);
  await page.getByRole('option', { name: entry.drug }).click();
  await form.getByLabel('Strength', { exact: true }).click();
  await page.getByRole('option', { name: new RegExp(`^${entry.strength}`) }).click();
  await form.getByRole('radio', { name: entry.pattern }).check();
  for (const [label, value] of Object.entries(entry.patternFields ?? {})) {
    await form.getByLabel(label).fill(value);
  }
  for (const [index, { time, amount }] of entry.doses.entries()) {
    if (index > 0) {
      await form.getByRole('button', { name: 'Add a time' }).click();
    }
    const row = form.getByRole('group', { name: `Dose ${index + 1}` });
    await row.getByLabel('Time').fill(time);
    await row.getByLabel('Amount').fill(amount);
  }
  if (entry.doses.length > 1) {
    await form.getByLabel('First dose').selectOption({ label: entry.doses[0].time });
  }
  await form.getByRole('radio', { name: 'Until stopped' }).check();
}

/** Prescribes from today's first dose until stopped. The patient's record must be open. */
export async function prescribeInConsole(web: Web, entry = CAPECITABINE_ENTRY) {
  await web.page.getByRole('link', { name: 'Assign treatment' }).click();
  await fillPrescriptionForm(web, entry);
  await web.page.getByRole('button', { name: 'Prescribe', exact: true }).click();
  await expect(web.page.getByRole('dialog')).toBeHidden();
}

/** Finds a row of the Treatment tab's dose table by its due time, such as `Today, 09:00`. */
export function getDoseLogRow({ page }: Web, dueTime: string) {
  return page
    .getByRole('table', { name: 'Doses' })
    .getByRole('row', { name: new RegExp(`^${dueTime}`) });
}

export function getTaskRow({ page }: Phone, time: string, title: string) {
  return page.getByRole('button', { name: `${time}, ${title}` });
}

/** Finds a day of the week strip or month grid, such as `12 January`. */
export function getDayCell({ page }: Phone, day: string) {
  return page.getByRole('radio', { name: new RegExp(`\\b${day}`) });
}

/** Sets a date or time field of the phone. */
export async function pickValue({ page }: Phone, label: string, value: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
  await page.getByTestId('date-time-picker').last().fill(value);
}

export async function confirmNextDose({ page }: Phone) {
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await page.getByRole('button', { name: 'Taken', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
