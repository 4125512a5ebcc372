import { createDoseConfirmation } from '@senda/domain';
import { addOwnDrug, finishDrugForm, searchDrug } from '../support/drugs';
import { addPrescription } from '../support/schedule';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { capturePhone, captureWeb } from '../support/screenshots';

function scrollToHeading({ page }: Phone, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate(heading => heading.parentElement?.scrollIntoView());
}

test('treatment list and drug detail', async ({ phone, patient, pharmacist, setClock }) => {
  const { page } = phone;
  await addPrescription(pharmacist, patient, {
    startDate: '2027-01-04',
    firstCycleNumber: 3,
    notes: 'After breakfast and after dinner.',
  });
  await addPrescription(pharmacist, patient, {
    drugId: 'ondansetron',
    name: 'Ondansetron',
    strength: '8 mg',
    regimen: { type: 'asNeeded', quantity: 1, maxPerDay: 2 },
    doseTimes: [],
  });
  await addOwnDrug(patient, {
    drugId: 'warfarin',
    name: 'Warfarin',
    strength: '2.5 mg',
    startDate: '2027-01-13',
  });
  await addOwnDrug(patient, { name: 'Valerian drops', form: 'drops' });
  await setClock('2027-01-12T09:10:00+01:00');
  const tasks = await pharmacist.api.get(
    `/patients/${patient.id}/tasks?fromDate=2027-01-12&toDate=2027-01-12`,
  );
  await patient.api.pushOperation(
    'dose.confirm',
    createDoseConfirmation(tasks.items[0], tasks.items[0].dueAt),
  );
  await phone.signIn(patient);
  await phone.openTab('Treatment');
  await page.getByText('100% taken').waitFor();
  await capturePhone(phone, 'treatment');
  await page.getByText('Interactions not checked').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'treatment-own-drugs');

  await page.getByRole('button', { name: /^Capecitabine/ }).click();
  await page.getByRole('heading', { name: 'Your schedule' }).waitFor();
  await capturePhone(phone, 'drug-detail');
  await scrollToHeading(phone, 'Last 30 days');
  await capturePhone(phone, 'drug-detail-advice');
  await scrollToHeading(phone, 'Interactions');
  await capturePhone(phone, 'drug-detail-leaflet');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Valerian/ }).click();
  await capturePhone(phone, 'drug-detail-not-checked');
  await page.getByRole('button', { name: 'Stop taking' }).click();
  await page.getByRole('dialog').waitFor();
  await capturePhone(phone, 'drug-detail-stop');
});

test('held, resting and contraindicated drugs', async ({ phone, patient, pharmacist }) => {
  const { page } = phone;
  await addPrescription(pharmacist, patient, { startDate: '2026-12-27' });
  const held = await addPrescription(pharmacist, patient, {
    drugId: 'temozolomide',
    name: 'Temozolomide',
    strength: '140 mg',
    form: 'capsule',
    regimen: { type: 'onOff', daysOn: 5, daysOff: 23 },
    doseTimes: [{ time: '22:00', quantity: 2 }],
  });
  await pharmacist.api.post(`/patients/${patient.id}/medications/${held.id}/hold`, {
    reason: 'Low platelets',
  });
  await phone.signIn(patient);
  await phone.openTab('Treatment');
  await page.getByTestId('medication-card').getByText('On hold').waitFor();
  await capturePhone(phone, 'treatment-held');

  await searchDrug(phone, 'Nervinex');
  await page.getByRole('button', { name: /^Brivudine/ }).click();
  await finishDrugForm(phone);
  await page.getByRole('heading', { name: 'Your schedule' }).waitFor();
  await capturePhone(phone, 'drug-detail-red');
});

test('drug form', async ({ phone, patient }) => {
  const { page } = phone;
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await phone.signIn(patient);
  await addOwnDrug(patient, { drugId: 'clopidogrel', name: 'Clopidogrel' });
  await searchDrug(phone, '');
  await capturePhone(phone, 'drug-form');
  await page.getByLabel('Drug name').fill('prazol');
  await capturePhone(phone, 'drug-form-search');
  await page.getByRole('button', { name: /^Omeprazole/ }).click();
  await page.getByRole('radio', { name: '10 mg' }).click();
  await capturePhone(phone, 'drug-form-strength');
  await continueButton.click();
  await page.getByRole('button', { name: 'Increase: Times a day' }).click();
  await capturePhone(phone, 'drug-form-schedule');
  await page.getByRole('radio', { name: 'When needed' }).click();
  await capturePhone(phone, 'drug-form-as-needed');
  await page.getByRole('radio', { name: 'Some days' }).click();
  await continueButton.click();
  await capturePhone(phone, 'drug-form-error');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await continueButton.click();
  await capturePhone(phone, 'drug-form-review');
});

test('console drug editor', async ({ web, pharmacist }) => {
  const { page } = web;
  const sections = page.getByRole('radiogroup', { name: 'Part of the entry' });
  await web.signIn(pharmacist, '/drugs');
  await page.getByRole('link', { name: 'Capecitabine' }).waitFor();
  await captureWeb(web, 'drugs');

  await page.getByRole('link', { name: 'Capecitabine' }).click();
  await sections.waitFor();
  await captureWeb(web, 'drug-editor');
  await sections.getByText('Strengths and pictures').click();
  await captureWeb(web, 'drug-editor-pictures');
  await sections.getByText('Advice and leaflet').click();
  await captureWeb(web, 'drug-editor-texts');
  await sections.getByText('Interactions').click();
  await page.getByText('Acenocoumarol').waitFor();
  await captureWeb(web, 'drug-editor-interactions');

  await web.openPath('/drugs');
  await page.getByRole('button', { name: 'New drug' }).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Bosutinib');
  await page.getByRole('button', { name: 'Create draft' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await captureWeb(web, 'drug-editor-issues');
});
