import type { User } from './support/centre';
import { selectColleague } from './support/console';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { addPrescription, confirmNextDose, getTaskRow } from './support/schedule';
import { answerSymptomQuestions, openSymptomWizard, sendSymptomReport } from './support/symptoms';
import type { Web } from './support/web';

const STOP_RULE_TITLE = 'Capecitabine: call first';

/** Confirms every pending dose of the period on time, through the API, one evening at a time. */
async function confirmRoutineDoses(
  patient: User,
  setClock: (time: string) => Promise<void>,
  period: { fromDate: string; toDate: string },
) {
  const search = new URLSearchParams(period);
  const { items } = await patient.api.get(`/patients/${patient.id}/tasks?${search}`);
  const doses = items.filter(task => task.status === 'pending');
  for (const localDate of new Set(doses.map(task => task.localDate))) {
    const dosesOfDay = doses.filter(task => task.localDate === localDate);
    await setClock(dosesOfDay.at(-1).dueAt);
    for (const { refId: medicationId, doseIndex, dueAt, dose } of dosesOfDay) {
      const confirmation = { medicationId, localDate, doseIndex, dueAt, dose, takenAt: dueAt };
      await patient.api.pushOperation('dose.confirm', confirmation, dueAt);
    }
  }
}

async function listReminderTitles(phone: Phone) {
  const { triggers } = await phone.runCommand('getNotifications');
  return triggers.map(trigger => trigger.notification.title);
}

/** Tabs that are not shown stay mounted, so a plain text locator would match them too. */
function getVisibleText({ page }: Phone | Web, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function closeAlert({ page }: Web, outcome: string, decision: string) {
  await page.getByRole('radio', { name: outcome }).check();
  await page.getByRole('radio', { name: decision }).check();
  await page.getByLabel('Note for the team').fill('Spoke to the oncologist.');
  await page.getByRole('button', { name: 'Close alert' }).click();
}

test('a month on capecitabine: toxicity, admission, a lower dose, travel and a new phone', async ({
  addPhone,
  addWeb,
  centre,
  setClock,
}) => {
  test.slow();
  const pharmacist = await centre.createProfessional({ name: 'Pablo Reyes' });
  const nurse = await centre.createProfessional({ name: 'Elena Ruiz', role: 'nurse' });
  const patient = await centre.createPatient({ careTeam: [pharmacist.id] });
  const treatmentPath = `/patients/${patient.id}/treatment`;
  const pharmacistWeb = await addWeb({ locale: 'es-ES' });
  const nurseWeb = await addWeb();
  // A context's `timezoneId` is permanent, so the travelling phone gets its zone through CDP.
  const phone = await addPhone({ timezoneId: undefined });
  const newPhone = await addPhone();
  const cdpSession = await phone.page.context().newCDPSession(phone.page);
  const setPhoneTimeZone = (timezoneId: string) =>
    cdpSession.send('Emulation.setTimezoneOverride', { timezoneId });

  await test.step('she takes the first eleven days as prescribed', async () => {
    await addPrescription(pharmacist, patient);
    await setPhoneTimeZone('Europe/Madrid');
    await phone.signIn(patient);
    await setClock('2027-01-12T09:00:00+01:00');
    await confirmNextDose(phone);
    await confirmRoutineDoses(patient, setClock, { fromDate: '2027-01-12', toDate: '2027-01-22' });
    await expect(getTaskRow(phone, '21:00', 'Capecitabine')).toContainText('Taken at 21:00');
  });

  await test.step('her only professional arranges cover for a holiday', async () => {
    const { page } = pharmacistWeb;
    await pharmacistWeb.signIn(pharmacist, '/patients');
    await expect(page.getByRole('row', { name: patient.name })).toContainText('Capecitabina');
    await page.getByRole('button', { name: 'Cubrir mi ausencia' }).click();
    await selectColleague(page, 'Profesional', nurse.name);
    await page.getByLabel('Último día').fill('2027-02-07');
    await page.getByRole('button', { name: 'Iniciar sustitución' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.goto('about:blank');
  });

  await test.step('on Friday night sore hands put a warning on her next doses', async () => {
    await openSymptomWizard(phone, 'Sore hands or feet');
    await answerSymptomQuestions(phone, [
      'None of these',
      'Red or swollen, and painful',
      'I can do everything as usual',
    ]);
    await sendSymptomReport(phone);
    await expect(getVisibleText(phone, 'Received by your hospital')).toBeVisible();
    await phone.pressButton('Done');
    await expect.poll(() => listReminderTitles(phone)).toContain('Before your next dose');
  });

  await test.step('the morning dose that she leaves, as told, is not a missed one', async () => {
    await setClock('2027-01-23T13:00:00+01:00');
    await phone.openTab('Schedule');
    await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('Withheld on advice');
  });

  await test.step('on Saturday she is told to call about diarrhoea, and the nurse is alerted', async () => {
    await nurseWeb.signIn(nurse, '/alerts');
    await expect(nurseWeb.page.getByRole('row', { name: 'Sore hands or feet' })).toBeVisible();
    await openSymptomWizard(phone, 'Diarrhoea');
    await answerSymptomQuestions(phone, ['None of these', '7 or more extra times a day']);
    await expect(getVisibleText(phone, 'Call the oncology line now')).toBeVisible();
    await expect(getVisibleText(phone, 'Nobody is watching the app now.')).toBeVisible();
    await expect(nurseWeb.page).toHaveTitle(/1 red alert/);
    await phone.pressButton('Close');
  });

  await test.step('one form records the admission, holds the drug and stops the reminders', async () => {
    const alertRow = nurseWeb.page.getByRole('row', { name: 'Diarrhoea' });
    await alertRow.getByRole('button', { name: 'Close with outcome' }).click();
    await closeAlert(nurseWeb, 'Admitted', 'Hold until');
    await phone.openTab('Schedule');
    await expect(getVisibleText(phone, 'Your schedule is paused')).toBeVisible();
    await expect(getTaskRow(phone, '21:00', 'Capecitabine')).toContainText('On hold: do not take');
    await expect.poll(() => listReminderTitles(phone)).toEqual([]);
    await phone.pressButton('I understand');
  });

  await test.step('back home, the nurse is shown what still blocks the treatment', async () => {
    const { page } = nurseWeb;
    await setClock('2027-01-29T11:00:00+01:00');
    await nurseWeb.signIn(nurse, treatmentPath);
    await page.getByRole('link', { name: 'Resume', exact: true }).click();
    await expect(page.getByRole('dialog')).toContainText('until you close the alert “Sore hands');
    await expect(page.getByRole('dialog')).toContainText('Follow-up is paused');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.getByRole('button', { name: 'Close with outcome' }).click();
    await closeAlert(nurseWeb, 'Treatment changed', 'Continue as prescribed');
    await expect(getVisibleText(nurseWeb, 'must not be told to continue')).toBeVisible();
    await closeAlert(nurseWeb, 'Treatment changed', 'Hold until');
    await page.getByRole('button', { name: 'Resume follow-up' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Resume follow-up' }).click();
    await expect(phone.page.getByText('Your schedule is paused')).toHaveCount(0);
    await expect(phone.page.getByText(STOP_RULE_TITLE)).toHaveCount(0);
    await expect(getVisibleText(phone, 'It will not start again by itself')).toBeVisible();
  });

  await test.step('she resumes on a lower dose, shown beside the one that she knew', async () => {
    const { page } = nurseWeb;
    await page.getByRole('link', { name: 'Resume', exact: true }).click();
    await page.getByRole('link', { name: 'Resume at another dose' }).click();
    await page.getByRole('group', { name: 'Dose 1' }).getByLabel('Amount').fill('3');
    await page.getByRole('group', { name: 'Dose 2' }).getByLabel('Amount').fill('2');
    await page.getByLabel('Reason').fill('A lower dose after the diarrhoea.');
    await page.getByRole('button', { name: 'Save and resume' }).click();
    await expect(getVisibleText(phone, 'Capecitabine starts again with a new dose')).toBeVisible();
    await expect(getVisibleText(phone, '3 tablets at 09:00')).toBeVisible();
    await expect(getVisibleText(phone, '4 tablets at 09:00')).toBeVisible();
    await phone.pressButton('I understand');
    await setClock('2027-02-02T09:00:00+01:00');
    await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText(/Due now.*3 tablets/);
    await confirmNextDose(phone);
    await confirmRoutineDoses(patient, setClock, { fromDate: '2027-02-02', toDate: '2027-02-05' });
  });

  await test.step('her schedule follows her to the Canary Islands and back', async () => {
    await setPhoneTimeZone('Atlantic/Canary');
    await setClock('2027-02-05T22:00:00Z');
    await expect(getTaskRow(phone, '20:00', 'Capecitabine')).toContainText('21:00 in Madrid');
    await phone.pressButton('Use Canary Islands time');
    await phone.pressButton('Move my schedule');
    await expect
      .poll(() => nurse.api.get(`/patients/${patient.id}`))
      .toMatchObject({ timeZone: 'Atlantic/Canary' });
    await confirmRoutineDoses(patient, setClock, { fromDate: '2027-02-06', toDate: '2027-02-10' });

    await setPhoneTimeZone('Europe/Madrid');
    await setClock('2027-02-11T08:00:00+01:00');
    await phone.pressButton('Use Madrid time');
    await expect(getVisibleText(phone, '11 h apart instead of 12 h')).toBeVisible();
    await phone.pressButton('Move my schedule');
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });

  await test.step('a new phone knows the morning dose and reminds from the evening on', async () => {
    await setClock('2027-02-11T09:05:00+01:00');
    await confirmNextDose(phone);
    await newPhone.signIn(patient);
    await expect(getTaskRow(newPhone, '09:00', 'Capecitabine')).toContainText('Taken at 09:05');
    await expect(getTaskRow(newPhone, '21:00', 'Capecitabine')).toContainText('2 tablets');
    await expect(newPhone.page.getByRole('button', { name: 'I understand' })).toBeHidden();
    await expect.poll(() => listReminderTitles(newPhone)).toContain('Your 21:00 dose is due');
    await expect
      .poll(() => newPhone.runCommand('getNotifications'))
      .toMatchObject({ displayed: [] });
  });

  await test.step('she signs the old phone out from the new one, which stops its reminders', async () => {
    await newPhone.pressButton('Sign it out');
    await newPhone.pressButton('Sign out of that device');
    await expect(getVisibleText(phone, 'You have been signed out')).toBeVisible();
    await expect.poll(() => listReminderTitles(phone)).toEqual([]);
  });

  await test.step('the cover has ended by itself', async () => {
    expect(await nurse.api.get('/patients')).toMatchObject({ items: [] });
  });

  await test.step('the pharmacist reads the month in Spanish', async () => {
    const { page } = pharmacistWeb;
    await pharmacistWeb.signIn(pharmacist, treatmentPath);
    await expect(page.getByText('Capecitabina: 11 h entre dosis por un viaje')).toBeVisible();
    await expect(page.getByText('Capecitabina: reanudación')).toBeVisible();
    await expect(page.getByText('Antes: 4 comprimidos a las 09:00')).toBeVisible();
    await expect(page.getByRole('table', { name: 'Tomas' })).toContainText('Capecitabina');
    await expect(page.getByText('Capecitabine')).toHaveCount(0);
  });
});
