import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  chooseAnswer,
  choosePain,
  openMeasurementEntry,
  pressButton,
  saveMeasurementValue,
} from './support/measurements';

async function publishDraft(page: Page, version: number) {
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText(`Published, version ${version}`)).toBeVisible();
}

test("acceptance 6: 38.4 °C creates a red alert in the professional's Patient List", async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await web.signIn(pharmacist, '/patients');
  await phone.signIn(patient);
  await phone.openTab('Self-control');

  await openMeasurementEntry(phone, 'Temperature');
  await saveMeasurementValue(phone, 'Temperature', '38.4');

  await expect(
    phone.page.getByRole('heading', { name: 'Call the oncology line now' }),
  ).toBeVisible();
  await expect(web.page.getByRole('row', { name: /Carmen Ortega/ })).toContainText('Fever 38.4 °C');
  expect((await pharmacist.api.get('/alerts')).items).toMatchObject([{ level: 'red' }]);
});

test('acceptance 7: 400 kg is refused with a field error and is not stored', async ({
  phone,
  patient,
  pharmacist,
}) => {
  await phone.signIn(patient);
  await phone.openTab('Self-control');

  await openMeasurementEntry(phone, 'Weight');
  await saveMeasurementValue(phone, 'Weight', '400');

  await expect(phone.page.getByText('Enter a value between 20 and 300 kg.')).toBeVisible();
  // The queue keeps its order, so a queued 400 would reach the server before this weight.
  await saveMeasurementValue(phone, 'Weight', '72,5');
  await expect
    .poll(async () => (await pharmacist.api.get(`/patients/${patient.id}/measurements`)).items)
    .toMatchObject([{ value1: 72.5 }]);
});

test('acceptance 10: "Pair device" is absent until the patient joins the cardiac group', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await phone.signIn(patient);
  await phone.openTab('Self-control');
  await expect(phone.page.getByRole('button', { name: /^Heart rate/ })).toBeVisible();
  await expect(phone.page.getByText('Pair device')).toHaveCount(0);

  await web.signIn(pharmacist, `/patients/${patient.id}/measurements`);
  await web.page.getByRole('switch', { name: /Cardiac group/ }).click();

  await expect(phone.page.getByRole('button', { name: 'Pair device' })).toBeVisible();
});

test('a monitor reading of 185/95 reaches the console as a red alert', async ({
  phone,
  web,
  centre,
  pharmacist,
}) => {
  const patient = await centre.createPatient({ cardiacGroup: true });
  await web.signIn(pharmacist, `/patients/${patient.id}/measurements`);
  await phone.signIn(patient);
  await phone.openTab('Self-control');
  await pressButton(phone, 'Pair device');
  await pressButton(phone, 'Search for monitors');
  await pressButton(phone, /Arm Cuff 300/);

  await phone.runCommand('sendMonitorPayloads', [
    '00780050005d00',
    '00820055006400',
    '00b9005f007d00',
  ]);

  await expect(phone.page.getByText(/You recorded 185\/95 mmHg/)).toBeVisible();
  await expect(web.page.getByText('High blood pressure 185/95 mmHg').first()).toBeVisible();
  await expect(web.page.getByRole('row', { name: /Monitor/ })).toHaveText([
    /185\/95/,
    /130\/85/,
    /120\/80/,
  ]);
  expect((await pharmacist.api.get('/alerts')).items).toMatchObject([{ level: 'red' }]);
});

test('a questionnaire goes from assignment to score, answered offline', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await web.signIn(pharmacist, `/patients/${patient.id}/questionnaires`);
  await web.page.getByRole('link', { name: 'Assign questionnaire' }).click();
  const assignmentDialog = web.page.getByRole('dialog');
  await assignmentDialog
    .getByRole('combobox', { name: 'What to ask for' })
    .selectOption('Weekly check-in');
  await assignmentDialog.getByRole('button', { name: 'Assign' }).click();
  await expect(assignmentDialog).toBeHidden();
  await phone.signIn(patient);
  await pressButton(phone, /Weekly check-in/);
  await phone.setFlightMode(true);

  await pressButton(phone, 'Start');
  await chooseAnswer(phone, 'No');
  await chooseAnswer(phone, 'Yes, and I eat less');
  await phone.page.getByRole('textbox', { name: 'Your answer' }).fill('0');
  await pressButton(phone, 'Continue');
  await chooseAnswer(phone, 'A little tender');
  await chooseAnswer(phone, 'As usual');
  await chooseAnswer(phone, '2');
  await choosePain(phone, 2);
  await pressButton(phone, 'Finish');

  await expect(phone.page.getByRole('img', { name: 'Score: 7 of 23' })).toBeVisible();
  await phone.setFlightMode(false);
  await web.openPath(`/patients/${patient.id}/questionnaires`);
  await expect(web.page.getByRole('row', { name: /Weekly check-in/ })).toContainText('7 of 23');
  await web.page.getByRole('link', { name: 'Weekly check-in' }).click();
  await expect(web.page.getByRole('dialog')).toContainText('Yes, and I eat less');
  const tasks = await pharmacist.api.get(
    `/patients/${patient.id}/tasks?fromDate=2027-01-12&toDate=2027-01-12`,
  );
  expect(tasks.items).toMatchObject([{ kind: 'questionnaire', status: 'done' }]);
});

test('a stricter threshold and a new questionnaire from the editors work on an offline phone', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  await web.signIn(pharmacist, '/protocols/measurements');
  await page.getByLabel('Fever from (°C)').fill('37.4');
  await publishDraft(page, 2);

  await web.openPath('/questionnaires');
  await page.getByRole('button', { name: 'New questionnaire' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Sleep');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Add question' }).click();
  await page.getByRole('menuitem', { name: /Pain slider/ }).click();
  for (const label of [
    'Title',
    'Description',
    'Question',
    'Name',
    'Advice',
    'Amber alert',
    'Red alert',
  ]) {
    await page.getByLabel(`${label} (English)`).fill(`Night pain ${label}`);
    await page.getByLabel(`${label} (Español)`).fill(`Dolor nocturno ${label}`);
  }
  await publishDraft(page, 1);

  await phone.signIn(patient);
  await phone.setFlightMode(true);
  await phone.openTab('Self-control');
  await pressButton(phone, /^Questionnaires/);
  await expect(phone.page.getByRole('button', { name: /Night pain Title/ })).toBeVisible();
  await pressButton(phone, 'Back');
  await openMeasurementEntry(phone, 'Temperature');
  await saveMeasurementValue(phone, 'Temperature', '37,4');
  await expect(phone.page.getByText(/You recorded 37\.4 °C/)).toBeVisible();
});
