import { expect, test } from '../support/fixtures';
import { addPrescription } from '../support/schedule';
import { capturePhone, captureWeb } from '../support/screenshots';
import {
  answerSymptomQuestions,
  attachFixtureFiles,
  createSymptomPayload,
  GRADE_THREE_RASH_ANSWERS,
  openSymptomWizard,
  sendSymptomReport,
} from '../support/symptoms';

test('symptom wizard, results and report', async ({
  phone,
  web,
  patient,
  pharmacist,
  setClock,
}) => {
  const { page } = phone;
  await phone.signIn(patient);
  await phone.openTab('Symptoms');
  await page.getByRole('button', { name: 'Report symptom' }).click();
  await expect(page.getByText('What have you noticed?')).toBeVisible();
  await capturePhone(phone, 'symptoms-categories');
  await page.getByRole('button', { name: 'Skin rash' }).click();
  await capturePhone(phone, 'symptoms-red-flags');
  await answerSymptomQuestions(phone, ['None of these']);
  await page.getByRole('radio', { name: 'A larger area' }).click();
  await capturePhone(phone, 'symptoms-question');
  await answerSymptomQuestions(phone, ['A small area', 'The skin is dry', 'I can do everything']);
  await page.getByRole('textbox').fill('It started on my forearm after gardening.');
  await attachFixtureFiles(phone, ['photo.png']);
  await capturePhone(phone, 'symptoms-details');
  await sendSymptomReport(phone);
  await expect(page.getByText('Received by your hospital')).toBeVisible();
  await capturePhone(phone, 'symptoms-result-selfcare');
  await page.getByRole('button', { name: 'Done' }).click();

  await setClock('2027-01-14T10:15:00+01:00');
  await openSymptomWizard(phone, 'Skin rash');
  await answerSymptomQuestions(phone, GRADE_THREE_RASH_ANSWERS);
  await page.getByRole('textbox').fill('It has spread to my chest and back.');
  await attachFixtureFiles(phone, ['photo-with-gps.jpg', 'photo.png']);
  await sendSymptomReport(phone);
  await expect(page.getByRole('button', { name: 'Photo, 2 of 2' })).toBeVisible();
  await capturePhone(phone, 'symptoms-result-contact');
  await page.getByRole('button', { name: 'Done' }).click();

  await web.signIn(pharmacist, `/patients/${patient.id}/symptoms`);
  await expect(web.page.getByRole('button', { name: /^Photo/ })).toHaveCount(3);
  await captureWeb(web, 'symptoms-tab');

  await openSymptomWizard(phone, 'Nausea');
  await answerSymptomQuestions(phone, [
    'None of these',
    'I eat much less',
    'It helps',
    'I take every dose',
  ]);
  await expect(page.getByText('You also reported')).toBeVisible();
  await capturePhone(phone, 'symptoms-result-concurrent');
});

test('stop rule, urgent result and history', async ({ phone, patient, pharmacist, setClock }) => {
  const { page } = phone;
  const rash = createSymptomPayload('gradeTwoRash');
  const nausea = createSymptomPayload('mildNausea');
  await patient.api.pushOperation('symptom.report', rash, '2027-01-08T09:40:00Z');
  await patient.api.pushOperation('symptom.report', nausea, '2027-01-05T17:05:00Z');
  await patient.api.pushOperation('symptom.retract', { reportId: nausea.reportId });
  await pharmacist.api.post(`/patients/${patient.id}/symptom-reports/${rash.reportId}/close`, {
    teamNote: 'Use the cream twice a day, and send a new photo on Thursday.',
  });
  await addPrescription(pharmacist, patient);
  await setClock('2027-01-12T20:35:00+01:00');
  await phone.signIn(patient);

  await openSymptomWizard(phone, 'Sore hands or feet');
  await answerSymptomQuestions(phone, ['None of these', 'Red or swollen', 'I can do everything']);
  await sendSymptomReport(phone);
  await expect(page.getByText('Received by your hospital')).toBeVisible();
  await capturePhone(phone, 'symptoms-result-stop-rule');
  await page.getByRole('button', { name: 'Done' }).click();
  await capturePhone(phone, 'symptoms-list');

  await page.getByRole('button', { name: 'Skin rash' }).click();
  await expect(page.getByText('Closed by')).toBeVisible();
  await capturePhone(phone, 'symptoms-report');
  await page.getByRole('button', { name: 'I entered this by mistake' }).click();
  await expect(page.getByRole('button', { name: 'Mark as a mistake' })).toBeInViewport();
  await capturePhone(phone, 'symptoms-retraction');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'emergency help' }).click();
  await capturePhone(phone, 'symptoms-emergency');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await phone.setFlightMode(true);
  await openSymptomWizard(phone, 'Fever');
  await answerSymptomQuestions(phone, ['Chills or shivering']);
  await expect(page.getByText('Your team has not received this yet')).toBeVisible();
  await capturePhone(phone, 'symptoms-urgent');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await phone.setFlightMode(false);
  await openSymptomWizard(phone, 'Chest pain');
  await answerSymptomQuestions(phone, ['I have it now']);
  await expect(page.getByText('Received by your hospital')).toBeVisible();
  await capturePhone(phone, 'symptoms-urgent-emergency-services');
  await page.getByRole('button', { name: 'After calling, add photos' }).click();
  await capturePhone(phone, 'symptoms-report-urgent');
});

test('unfinished reports', async ({ phone, patient, setClock }) => {
  const { page } = phone;
  await phone.signIn(patient);
  await openSymptomWizard(phone, 'Skin rash');
  await answerSymptomQuestions(phone, GRADE_THREE_RASH_ANSWERS);
  await page.getByRole('textbox').fill('It has spread to my chest and back.');
  await attachFixtureFiles(phone, ['photo.png']);
  await expect(page.getByText(/\d kB/i)).toBeVisible();
  await phone.restartApp();
  await expect(page.getByText('Skin rash: report not sent')).toBeVisible();
  await capturePhone(phone, 'symptoms-draft-on-schedule');
  await phone.pressButton('Finish report');
  await expect(page.getByRole('button', { name: 'Remove Photo' })).toBeVisible();
  await capturePhone(phone, 'symptoms-draft-resumed');

  await setClock('2027-01-12T10:15:00+01:00');
  await phone.restartApp();
  await openSymptomWizard(phone, 'Fever');
  await page.getByRole('radio', { name: 'Chills or shivering' }).click();
  await capturePhone(phone, 'symptoms-red-flag-selected');
  await phone.restartApp();
  await phone.openTab('Symptoms');
  await expect(page.getByRole('button', { name: 'Finish report' })).toHaveCount(2);
  await capturePhone(phone, 'symptoms-drafts');
  await page.getByRole('button', { name: 'Discard' }).first().click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await capturePhone(phone, 'symptoms-draft-discard');
});

test('alert queue', async ({ web, centre, patient, pharmacist, setClock }) => {
  const { page } = web;
  await web.signIn(pharmacist, '/alerts');
  await expect(page.getByText('No open alerts')).toBeVisible();
  await captureWeb(web, 'alerts-empty');

  const secondPatient = await centre.createPatient({ name: 'Andrés Molina Ferrer' });
  const thirdPatient = await centre.createPatient({ name: 'Rosa Ibáñez' });
  await addPrescription(pharmacist, patient);
  await patient.api.pushOperation('symptom.report', createSymptomPayload('fiveExtraStools'));
  await secondPatient.api.pushOperation('symptom.report', createSymptomPayload('gradeTwoRash'));
  await setClock('2027-01-12T08:42:00+01:00');
  await secondPatient.api.pushOperation('symptom.report', createSymptomPayload('gradeThreeRash'));
  await thirdPatient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
  await page.reload();
  await page
    .getByRole('row', { name: 'Skin rash' })
    .getByRole('button', { name: 'Assign to me' })
    .click();
  await expect(page.getByRole('button', { name: 'Assigned to' })).toBeEnabled();
  await captureWeb(web, 'alerts-queue');

  await page.getByRole('button', { name: 'Close with outcome' }).first().click();
  await page.getByRole('button', { name: 'Close alert' }).click();
  await captureWeb(web, 'alerts-closure');
  await page.getByRole('radio', { name: 'Treatment changed' }).check();
  await page.getByRole('radio', { name: 'Hold' }).check();
  await page.getByLabel('Note for the team').fill('Called. Loperamide started; review tomorrow.');
  await page.getByRole('button', { name: 'Close alert' }).click();
  await expect(page.getByText('Alert closed')).toBeVisible();
  await web.openPath('/alerts?view=closed');
  await expect(page.getByText('Treatment changed')).toBeVisible();
  await captureWeb(web, 'alerts-closed');

  await setClock('2027-01-12T09:30:00+01:00');
  await web.openPath('/alerts?view=overdue');
  await expect(page.getByText('18 min overdue')).toBeVisible();
  await captureWeb(web, 'alerts-overdue');

  await page.getByRole('button', { name: pharmacist.name }).click();
  await page.getByRole('menuitem', { name: 'Lock now' }).click();
  await expect(page.getByText('Unlock to open the queue')).toBeVisible();
  await captureWeb(web, 'alerts-locked');
});

test('protocol editor', async ({ web, pharmacist }) => {
  const { page } = web;
  await web.signIn(pharmacist, '/protocols/symptoms');
  await expect(page.getByRole('link', { name: 'Diarrhoea' })).toBeVisible();
  await captureWeb(web, 'symptoms-protocols');

  await page.getByRole('link', { name: 'Diarrhoea' }).click();
  await page
    .getByRole('region', { name: 'Preview' })
    .getByRole('button', { name: 'None of these' })
    .click();
  await captureWeb(web, 'symptoms-editor');

  await page
    .getByRole('region', { name: 'Question 3' })
    .getByRole('button', { name: 'Edit' })
    .click();
  await page.getByLabel('Question text (Español)').clear();
  await page.getByRole('button', { name: 'Write this text' }).click();
  await page.getByRole('button', { name: '7 or more' }).click();
  await page.evaluate(() => scrollTo(0, 0));
  await captureWeb(web, 'symptoms-editor-question');

  await page.getByText('Advice', { exact: true }).click();
  await captureWeb(web, 'symptoms-editor-advice');
});

test('a safety question in the protocol editor', async ({ web, pharmacist }) => {
  const { page } = web;
  const question = page.getByRole('region', { name: 'Question 2' });
  await web.signIn(pharmacist, '/protocols/symptoms/fever');
  await question.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Answer text (English)').nth(2).fill('37.5 to 38.4 °C');
  await expect(page.getByRole('button', { name: 'Restore question' })).toBeVisible();
  await captureWeb(web, 'symptoms-editor-safety-question');

  await question.getByRole('button', { name: 'Collapse' }).click();
  await captureWeb(web, 'symptoms-editor-laxer-draft');
});
