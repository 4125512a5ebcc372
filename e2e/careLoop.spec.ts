import { expect, test } from './support/fixtures';
import { acceptConsent, createAccount, submitAccessCode } from './support/onboarding';
import {
  confirmNextDose,
  getDoseLogRow,
  getTaskRow,
  addPrescription,
  prescribeInConsole,
} from './support/schedule';

const BIRTH_DATE = '1960-05-14';

test('acceptance 5: a dose confirmed in flight mode reaches the professional with its original time', async ({
  phone,
  web,
  patient,
  pharmacist,
  setClock,
}) => {
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await setClock('2027-01-12T09:05:00+01:00');
  await phone.setFlightMode(true);

  await confirmNextDose(phone);

  await expect(phone.page.getByText('Offline – will sync')).toBeVisible();
  await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('Taken at 09:05');

  await setClock('2027-01-12T13:00:00+01:00');
  await web.signIn(pharmacist, `/patients/${patient.id}/treatment`);
  await expect(getDoseLogRow(web, 'Today, 09:00')).toContainText('Missed');
  await phone.setFlightMode(false);

  await expect(getDoseLogRow(web, 'Today, 09:00')).toContainText('09:05');
});

test('care loop: from a new access code to a closed red alert', async ({
  phone,
  web,
  addWeb,
  centre,
  pharmacist,
  setClock,
}) => {
  test.slow();
  const { page } = web;

  const code = await test.step('the pharmacist creates a patient and a code', async () => {
    await web.signIn(pharmacist, '/patients');
    await page.getByRole('button', { name: 'New patient' }).first().click();
    await page.getByLabel('Full name').fill('Lucía Herrera');
    await page.getByRole('dialog').getByLabel('Record number').fill('107000');
    await page.getByLabel('Date of birth').fill(BIRTH_DATE);
    await page.getByRole('button', { name: 'Create and issue code' }).click();
    return page.getByRole('status', { name: 'Code' }).innerText();
  });

  await test.step('the patient activates, consents and sees an empty Home', async () => {
    await phone.openApp();
    await submitAccessCode(phone.page, { code, birthDate: BIRTH_DATE });
    await createAccount(phone.page);
    await acceptConsent(phone.page);
    await expect(phone.page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
    await expect(phone.page.getByText('Capecitabine')).toBeHidden();
  });

  await test.step('a prescription appears on the phone', async () => {
    await page.getByRole('link', { name: 'Open folder' }).click();
    await prescribeInConsole(web);
    await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toBeVisible();
    await expect(getTaskRow(phone, '21:00', 'Capecitabine')).toBeVisible();
  });
  const treatmentUrl = page.url();

  await test.step('a dose confirmed in flight mode survives a restart and keeps its time', async () => {
    await setClock('2027-01-12T09:05:00+01:00');
    await phone.setFlightMode(true);
    await confirmNextDose(phone);
    await phone.restartApp();
    await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('Taken at 09:05');
    await expect(getDoseLogRow(web, 'Today, 09:00')).not.toContainText('09:05');
    await setClock('2027-01-12T09:25:00+01:00');
    await phone.setFlightMode(false);
    await expect(getDoseLogRow(web, 'Today, 09:00')).toContainText('09:05');
  });

  await test.step('38,4 °C shows in the Patient List without a refresh', async () => {
    await page.getByRole('link', { name: 'Patients' }).first().click();
    await expect(page.getByRole('row', { name: /Lucía Herrera/ })).toBeVisible();
    await phone.openTab('Self-control');
    await phone.page.getByRole('button', { name: 'Add reading' }).click();
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Temperature' }).click();
    await phone.page.getByRole('textbox', { name: 'Temperature' }).fill('38,4');
    await phone.page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('row', { name: /Lucía Herrera/ })).toContainText('Fever 38.4 °C');
  });

  await test.step('an unlinked professional sees nothing', async () => {
    const unlinkedWeb = await addWeb();
    await unlinkedWeb.signIn(await centre.createProfessional({ name: 'Pablo Reyes' }), '/patients');
    await expect(unlinkedWeb.page.getByText('No patients yet')).toBeVisible();
    await unlinkedWeb.page.goto(treatmentUrl);
    await expect(unlinkedWeb.page.getByText('you do not have access to it')).toBeVisible();
    await expect(unlinkedWeb.page.getByText('Lucía Herrera')).toBeHidden();
  });

  await test.step('the pharmacist closes the alert, and the patient sees that the team knows', async () => {
    await page.goto(treatmentUrl);
    await page.getByRole('button', { name: 'Close with outcome' }).click();
    await page.getByRole('radio', { name: 'Advice given' }).check();
    await page.getByLabel('Note for the team').fill('Telephoned; coming to the day hospital.');
    await page.getByRole('button', { name: 'Close alert' }).click();
    await expect(phone.page.getByText('Seen by your team').last()).toBeVisible();
  });
});
