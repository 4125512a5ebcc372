import { randomUUID } from 'node:crypto';
import { createSymptomPayload } from '../../server/test/symptoms';
import type { User } from '../support/centre';
import { expect, test } from '../support/fixtures';
import {
  addPrescription,
  CAPECITABINE,
  confirmNextDose,
  getDoseLogRow,
  getTaskRow,
} from '../support/schedule';
import { capturePhone, captureWeb } from '../support/screenshots';

async function addOwnBrivudine(patient: User) {
  await patient.api.pushOperation('medication.add', {
    medicationId: randomUUID(),
    medication: {
      ...CAPECITABINE,
      drugId: 'brivudine',
      name: 'Brivudine',
      strength: '125 mg',
      regimen: { type: 'daily' },
      doseTimes: [{ time: '08:00', quantity: 1 }],
    },
  });
}

test('a stop rule, a hold and a resumption', async ({
  phone,
  web,
  patient,
  pharmacist,
  setClock,
}) => {
  const recordPath = `/patients/${patient.id}`;
  const report = createSymptomPayload('painfulHands');
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await confirmNextDose(phone);
  await setClock('2027-01-12T21:00:00+01:00');
  await patient.api.pushOperation('symptom.report', report, '2027-01-12T20:00:00.000Z');
  await phone.pressButton('Open');
  await expect(phone.page.getByText(/You do not need to record it/)).toBeVisible();
  await capturePhone(phone, 'dose-call-first');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await setClock('2027-01-13T13:00:00+01:00');
  const withheldRow = getTaskRow(phone, '09:00', 'Capecitabine');
  await expect(withheldRow).toContainText('Withheld on advice');
  await getTaskRow(phone, '21:00', 'Capecitabine').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'schedule-withheld');
  await withheldRow.click();
  await expect(phone.page.getByText(/do not take it now/)).toBeVisible();
  await capturePhone(phone, 'dose-withheld');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pharmacist.api.post(`${recordPath}/symptom-reports/${report.reportId}/close`, {
    stopRuleDecision: 'hold',
  });
  await phone.pressButton('I understand');
  await web.signIn(pharmacist, recordPath);
  await expect(web.page.getByRole('img', { name: 'Withheld on advice' })).toHaveCount(2);
  await captureWeb(web, 'record-withheld');
  await web.page.getByRole('link', { name: 'Treatment', exact: true }).click();
  await expect(getDoseLogRow(web, 'Today, 09:00')).toContainText('Withheld on advice');
  await captureWeb(web, 'treatment-withheld');

  await setClock('2027-01-28T10:00:00+01:00');
  await expect(phone.page.getByText('Nothing planned for today')).toBeVisible();
  await capturePhone(phone, 'schedule-held-rest-day');

  await web.signIn(pharmacist, recordPath);
  await web.page.getByRole('link', { name: 'Resume', exact: true }).click();
  await web.page.getByLabel('Reason').fill('Your hands have healed.');
  await expect(web.page.getByText('First dose: Tue 2 Feb, 09:00')).toBeVisible();
  await captureWeb(web, 'treatment-resume-rest-day');
  await web.page.getByRole('button', { name: 'Resume treatment' }).click();
  await expect(phone.page.getByText('Your next dose is on 2 February')).toBeVisible();
  await capturePhone(phone, 'schedule-resumed-rest-day');
  await phone.pressButton('I understand');
  await expect(phone.page.getByText('Your next dose is on')).toBeHidden();
  await capturePhone(phone, 'schedule-empty-rest-day');
});

test('a drug added by mistake', async ({ phone, web, patient, pharmacist }) => {
  await addPrescription(pharmacist, patient);
  await addOwnBrivudine(patient);
  await phone.signIn(patient);
  await expect(phone.page.getByText(/ and \w+: call first/)).toBeVisible();
  await capturePhone(phone, 'schedule-red-interaction');
  await phone.pressButton('Open');
  await phone.pressButton('I have already taken it');
  await phone.openTab('Treatment');
  await phone.pressButton(/Brivudine 125 mg/);
  await expect(phone.page.getByText('Did you add it by mistake?')).toBeVisible();
  await capturePhone(phone, 'drug-detail-red-interaction');

  await web.signIn(pharmacist, `/patients/${patient.id}/treatment`);
  const retractLink = web.page.getByRole('link', { name: 'Mark as a mistake' });
  await expect(retractLink).toBeVisible();
  await captureWeb(web, 'treatment-red-interaction');
  await web.page.getByRole('button', { name: 'Close with outcome' }).click();
  await expect(web.page.getByText(/does not end the warning/)).toBeVisible();
  await captureWeb(web, 'alert-closure-red-interaction');
  await web.page.getByRole('button', { name: 'Cancel' }).click();
  await retractLink.click();
  await web.page.getByLabel('Reason').fill('You chose the wrong name in the list.');
  await expect(web.page.getByText(/recorded 1 dose of it/)).toBeVisible();
  await captureWeb(web, 'treatment-retract');
  await web.page.getByRole('button', { name: 'Mark as a mistake' }).click();
  await expect(web.page.getByText('Brivudine entered by mistake')).toBeVisible();
  await captureWeb(web, 'treatment-retracted');

  await expect(phone.page.getByText('Brivudine was added by mistake').last()).toBeVisible();
  await capturePhone(phone, 'drug-detail-retracted');
});

test('a red interaction on a professional’s phone', async ({ phone, patient, pharmacist }) => {
  await addPrescription(pharmacist, patient);
  await addOwnBrivudine(patient);
  await phone.signIn(pharmacist);
  await phone.openTab('Alerts');
  await phone.pressButton(/Added Brivudine/);
  await phone.page.getByText(/does not end the warning/).scrollIntoViewIfNeeded();
  await capturePhone(phone, 'professional-red-interaction');
});

test('a wrong clock', async ({ phone, patient, pharmacist }) => {
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await phone.runCommand('setClockSkewed', true);
  await expect(phone.page.getByText('Your phone’s clock is 3 h ahead')).toBeVisible();
  await capturePhone(phone, 'schedule-wrong-clock');
});
