// Every screen of the phone that saves: while it saves, after a failure, and after a retry succeeds.
import { expect } from '../support/fixtures';
import { chooseAnswer, choosePain } from '../support/measurements';
import { fillBirthDate } from '../support/onboarding';
import type { Phone } from '../support/phone';
import { test as baseTest } from '../support/phoneStates';
import { capturePhone } from '../support/screenshots';
import { answerSymptomQuestions } from '../support/symptoms';

interface SaveRow {
  name: string;
  /** Without it, the row starts on the screen that the previous row ended on. */
  route?: [name: string, params?: object];
  /** Fills the form. */
  prepare?: () => Promise<unknown>;
  buttonName: string;
}

const NEW_PASSWORD = 'blue mountain evening';

const test = baseTest.extend<{ captureSaves: (rows: SaveRow[]) => Promise<void> }>({
  captureSaves: async ({ phone, setIoStatus }, provide) => {
    const { page, runCommand } = phone;
    const busyButton = page.locator('[aria-busy="true"]');
    const errorMessage = page.getByText(/try again/i).last();

    async function captureSave({ name, route, prepare, buttonName }: SaveRow) {
      // A sheet's button can have the name of the button that opened it.
      const button = page.getByRole('button', { name: buttonName, exact: true }).last();
      if (route) {
        await runCommand('openRoute', ...route);
      }
      await prepare?.();
      await expect(button).toBeEnabled();
      await runCommand('setToastsPersistent', true);

      await setIoStatus('stalled');
      await button.click();
      await expect.soft(busyButton, name).toBeVisible();
      await capturePhone(phone, `saving/${name}`);

      await setIoStatus('failing');
      await expect.soft(errorMessage, name).toBeVisible();
      await capturePhone(phone, `save-failed/${name}`);

      await setIoStatus('working');
      await button.click();
      await expect.soft(errorMessage.or(busyButton), name).toHaveCount(0);
      await capturePhone(phone, `saved/${name}`);
      await runCommand('setToastsPersistent', false);
    }

    await provide(async rows => {
      for (const row of rows) {
        await test.step(row.name, () => captureSave(row));
      }
    });
  },
});

async function fillFields({ page }: Phone, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).last().fill(value);
  }
}

async function pressButtons({ pressButton }: Phone, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

test('saves of a new account', async ({ phone, centre, captureSaves }) => {
  const { code, birthDate } = await centre.createUnactivatedPatient();
  await phone.openApp();
  await phone.pressButton('Enter access code');
  await captureSaves([
    {
      name: 'Activation',
      prepare: async () => {
        await fillFields(phone, { 'Access code': code });
        await fillBirthDate(phone.page, birthDate);
      },
      buttonName: 'Continue',
    },
    {
      name: 'Registration',
      prepare: () => fillFields(phone, { 'E-mail': 'carmen@example.org', Password: NEW_PASSWORD }),
      buttonName: 'Create account',
    },
    {
      name: 'Consent',
      prepare: () => phone.page.getByRole('checkbox').click(),
      buttonName: 'Accept and continue',
    },
  ]);
});

test('saves of an existing account', async ({ phone, patient, pharmacist, captureSaves }) => {
  const { birthDate } = await pharmacist.api.get(`/patients/${patient.id}`);
  const { code } = await pharmacist.api.post(`/patients/${patient.id}/codes`, { kind: 'recovery' });
  await phone.openApp();
  await pressButtons(phone, 'Sign in', 'Forgot password');
  await captureSaves([
    {
      name: 'PasswordRecovery',
      prepare: async () => {
        await fillFields(phone, { 'Recovery code': code, 'New password': NEW_PASSWORD });
        await fillBirthDate(phone.page, birthDate);
      },
      buttonName: 'Save and sign in',
    },
    {
      name: 'ChangePassword',
      prepare: async () => {
        await pressButtons(phone, 'Personal folder', 'Settings', 'Change password');
        await fillFields(phone, {
          'Current password': NEW_PASSWORD,
          'New password': patient.password,
        });
      },
      buttonName: 'Save new password',
    },
    {
      name: 'Devices',
      prepare: async () => {
        // This request signs in, which adds a second device.
        await patient.api.get('/account');
        await pressButtons(phone, 'Signed-in devices', /Last used/);
      },
      buttonName: 'Sign out of that device',
    },
    {
      name: 'PatientRecord',
      route: ['PatientRecord'],
      prepare: () => pressButtons(phone, 'Export PDF summary'),
      buttonName: 'Export all my data',
    },
    {
      name: 'DeletionRequest',
      route: ['DeletionRequest'],
      prepare: async () => {
        await pressButtons(phone, 'Continue to deletion');
        await fillFields(phone, { Password: patient.password });
      },
      buttonName: 'Lock and delete my data',
    },
  ]);
});

test('saves of doses, visits and drugs', async ({ phone, patient, recordIds, captureSaves }) => {
  const dose = { taskId: recordIds.doseId };
  const visit = { taskId: recordIds.visitId };
  const ownDrug = { medicationId: recordIds.ownDrugId };
  const asNeededDrug = { medicationId: recordIds.asNeededDrugId };
  await phone.signIn(patient);
  await captureSaves([
    { name: 'DoseConfirm', route: ['DoseConfirm', dose], buttonName: 'Taken' },
    { name: 'AsNeededIntake', route: ['AsNeededIntake', asNeededDrug], buttonName: 'Taken' },
    { name: 'AppointmentForm', route: ['AppointmentForm', visit], buttonName: 'Save' },
    { name: 'Appointment', route: ['Appointment', visit], buttonName: 'I attended' },
    {
      name: 'DrugForm',
      route: ['DrugDetail', ownDrug],
      prepare: () => pressButtons(phone, 'Edit', 'Continue', 'Continue'),
      buttonName: 'Save',
    },
    {
      name: 'DrugDetail',
      prepare: () => pressButtons(phone, 'Stop taking'),
      buttonName: 'Stop this drug',
    },
  ]);
});

test('saves of readings, reports and messages', async ({
  phone,
  patient,
  recordIds,
  captureSaves,
}) => {
  const retraction = {
    prepare: () => pressButtons(phone, 'I entered this by mistake'),
    buttonName: 'Mark as a mistake',
  };
  await phone.signIn(patient);
  await captureSaves([
    {
      name: 'MeasurementEntry',
      route: ['MeasurementHistory', { type: 'weight' }],
      prepare: async () => {
        await pressButtons(phone, 'Add reading');
        await phone.page.getByRole('textbox').fill('67.4');
      },
      buttonName: 'Save',
    },
    { name: 'MeasurementDetail', route: ['MeasurementDetail', recordIds], ...retraction },
    {
      name: 'Questionnaire',
      route: ['Questionnaire', recordIds],
      prepare: async () => {
        await pressButtons(phone, 'Start');
        await chooseAnswer(phone, 'No');
        await chooseAnswer(phone, 'Not at all');
        await fillFields(phone, { 'Your answer': '0' });
        await pressButtons(phone, 'Continue');
        for (const answer of ['A little tender', 'As usual', '2']) {
          await chooseAnswer(phone, answer);
        }
        await choosePain(phone, 0);
      },
      buttonName: 'Finish',
    },
    { name: 'QuestionnaireResult', ...retraction },
    {
      name: 'SymptomWizard',
      route: ['SymptomWizard'],
      prepare: async () => {
        await pressButtons(phone, 'Skin rash');
        await answerSymptomQuestions(phone, ['None of these', 'A small area', 'dry', 'as usual']);
      },
      buttonName: 'Send and see what to do',
    },
    { name: 'SymptomReport', route: ['SymptomReport', recordIds], ...retraction },
    {
      name: 'Messages',
      route: ['Messages'],
      prepare: () => fillFields(phone, { Message: 'Can I take the tablets with juice?' }),
      buttonName: 'Send',
    },
  ]);
});

test('saves of a professional', async ({ phone, pharmacist, recordIds, captureSaves }) => {
  const { page } = phone;
  await phone.openApp();
  await phone.pressButton('Sign in');
  await captureSaves([
    {
      name: 'SignIn',
      prepare: () =>
        fillFields(phone, { 'E-mail': pharmacist.email, Password: pharmacist.password }),
      buttonName: 'Sign in',
    },
    {
      name: 'Alert',
      route: ['Alert', recordIds],
      prepare: async () => {
        await page.getByRole('radio', { name: 'Advice given' }).click();
        await fillFields(phone, { 'Note for the team': 'Called. She is on her way in.' });
      },
      buttonName: 'Close alert',
    },
    {
      name: 'NewPatient',
      route: ['NewPatient'],
      prepare: async () => {
        await fillFields(phone, { 'Full name': 'Luis Serrano', 'Record number': '204417' });
        await fillBirthDate(page, '1949-11-02');
      },
      buttonName: 'Create and issue code',
    },
    {
      name: 'AccessCodes',
      route: ['AccessCodes'],
      prepare: () => pressButtons(phone, 'Revoke'),
      buttonName: 'Revoke code',
    },
    {
      name: 'ProfessionalPatient',
      route: ['ProfessionalPatient', recordIds],
      prepare: () => pressButtons(phone, 'New recovery code'),
      buttonName: 'Issue code',
    },
  ]);
});
