// Every form of the web app while it saves, after a failed save, and saved by the retry.
import type { Page } from '@playwright/test';
import { chooseFixtures } from '../support/attachments';
import { selectColleague } from '../support/console';
import { test } from '../support/consoleFixtures';
import { expect } from '../support/fixtures';
import { writeMessage } from '../support/messages';
import { CAPECITABINE_ENTRY, fillPrescriptionForm } from '../support/schedule';
import { captureWeb } from '../support/screenshots';
import type { Web } from '../support/web';
import { WEB_FORMS, type WebForm } from '../support/webForms';
import {
  captureQueryStates,
  captureSaveStates,
  captureSuccessToast,
  clickControls,
  getControl,
  PHONE_VIEWPORT,
  waitForContent,
} from '../support/webStates';

const NEW_PASSWORD = 'blue mountain evening';

async function fillForm(page: Page, { clicks, texts = {}, options = {}, choice }: WebForm) {
  await waitForContent(page);
  await clickControls(page, clicks);
  const form = page.getByRole(clicks ? 'dialog' : 'main');
  await expect(form).toBeVisible();
  for (const [label, text] of Object.entries(texts)) {
    await form.getByLabel(label).first().fill(text);
  }
  for (const [label, option] of Object.entries(options)) {
    await selectColleague(page, label, option);
  }
  if (choice) {
    await form.getByRole('radio', { name: choice }).check();
  }
}

async function captureForm(web: Web, name: string, form: WebForm) {
  const { clicks, submit, reopeningClicks, toast } = form;
  // A dialog's button follows the control of the same name that opened it.
  const submitButton = getControl(web.page, submit ?? clicks.at(-1)).last();
  await captureSaveStates(web, name, submitButton);
  await clickControls(web.page, reopeningClicks);
  await submitButton.click();
  if (toast) {
    await captureSuccessToast(web, name, toast);
  } else {
    await expect(submitButton).toBeHidden();
    await waitForContent(web.page);
    await captureWeb(web, `states/${name}-saved`);
  }
}

for (const [path, forms] of Object.entries(WEB_FORMS)) {
  test(`web forms of ${path}`, async ({ web, pharmacist, patient }) => {
    await web.signIn(pharmacist, path.replace(':patientId', patient.id));
    for (const [name, form] of Object.entries(forms)) {
      await fillForm(web.page, form);
      await captureForm(web, name, form);
      await clickControls(web.page, form.closingClicks);
    }
  });
}

test('web form: prescription', async ({ web, centre, pharmacist }) => {
  const newPatient = await centre.createPatient();
  await captureQueryStates(web, 'prescription', {
    isMatch: pathname => pathname === '/published-content/drug',
    startQuery: async () => {
      await web.signIn(pharmacist, `/patients/${newPatient.id}/treatment?action=prescribe`);
      await expect(web.page.getByRole('dialog')).toBeVisible();
    },
  });
  await fillPrescriptionForm(web, CAPECITABINE_ENTRY);
  await captureForm(web, 'prescription', { submit: 'Prescribe', toast: 'Treatment assigned' });
});

test('web form: assignment', async ({ web, pharmacist, patient }) => {
  await web.signIn(pharmacist, `/patients/${patient.id}/treatment?action=assign`);
  await web.page.getByLabel('What to ask for').selectOption('temperature');
  await clickControls(web.page, ['Cancel']);
  await captureWeb(web, 'states/discard-changes');
  await clickControls(web.page, ['Keep editing']);
  await captureForm(web, 'assignment', { submit: 'Assign', toast: 'Assigned' });
});

test('web form: publication', async ({ web, pharmacist }) => {
  await web.signIn(pharmacist, '/questionnaires/weekly-check-in');
  await fillForm(web.page, { texts: { 'Title (English)': 'Your week' } });
  await clickControls(web.page, ['Publish']);
  await captureForm(web, 'publication', {
    submit: 'Publish',
    reopeningClicks: ['Publish'],
    toast: 'Published',
  });
});

test('web form: draft removal', async ({ web, pharmacist }) => {
  await web.signIn(pharmacist, '/protocols/symptoms/fatigue');
  await clickControls(web.page, ['Remove: Question 2']);
  await captureWeb(web, 'states/question-removal');
  await clickControls(web.page, ['Remove question', 'Save draft', 'Discard draft']);
  await captureForm(web, 'draft-removal', {
    submit: 'Discard draft',
    reopeningClicks: ['Discard draft'],
    toast: 'Draft discarded',
  });
});

test('web form: consent terms', async ({ web, pharmacist }) => {
  await web.signIn(pharmacist, '/centre/settings/consent');
  await fillForm(web.page, { texts: { 'Terms (English)': 'Your care team reads your entries.' } });
  await clickControls(web.page, ['Save']);
  await captureWeb(web, 'states/consent-terms-confirmation');
  await captureForm(web, 'consent-terms', {
    submit: 'Publish terms',
    reopeningClicks: ['Save'],
    toast: 'Settings saved',
  });
});

test('web form: authenticator', async ({ web, pharmacist }) => {
  const { page } = web;
  await web.signIn(pharmacist, '/centre/settings/security');
  await page.getByRole('switch').check();
  await clickControls(page, ['Save']);
  await captureWeb(web, 'states/security-confirmation');
  await captureSaveStates(web, 'security', getControl(page, 'Turn on'));
  await captureQueryStates(web, 'authenticator', {
    isMatch: pathname => pathname.includes('totp'),
    startQuery: () => clickControls(page, ['Save', 'Turn on']),
    narrowViewport: PHONE_VIEWPORT,
  });
  await page.getByLabel('Authenticator code').fill('123456');
  await captureSaveStates(web, 'authenticator', getControl(page, 'Turn on'), PHONE_VIEWPORT);
});

test('web form: password', async ({ web, pharmacist }) => {
  await web.signIn(pharmacist, '/account');
  await fillForm(web.page, {
    texts: { 'Current password': pharmacist.password, 'New password': NEW_PASSWORD },
  });
  await captureForm(web, 'password', { submit: 'Change password', toast: 'Password changed' });
});

test('web form: signed-out pages', async ({ web }) => {
  const email = { 'E-mail': 'marta.vidal@example.org' };
  const newPassword = { 'New password': NEW_PASSWORD };
  for (const [name, submit, texts] of [
    ['sign-in', 'Sign in', { ...email, Password: NEW_PASSWORD }],
    ['invitation', 'Create account', { 'Invitation code': 'ACDE3467', ...email, ...newPassword }],
    ['recovery', 'Set password and sign in', { 'Recovery code': 'ACDE3467', ...newPassword }],
  ] as const) {
    await web.openPath(`/${name}`);
    await fillForm(web.page, { texts });
    await captureSaveStates(web, name, getControl(web.page, submit), PHONE_VIEWPORT);
  }
});

test('web form: message with a file', async ({ web, pharmacist, patient }) => {
  const { page } = web;
  await web.signIn(pharmacist, `/messages/${patient.id}`);
  await chooseFixtures(getControl(page, 'Attach files'), 'photo.png');
  await captureSaveStates(web, 'message', getControl(page, 'Send'));
  await clickControls(page, ['Send']);
  const thumbnail = page.getByRole('log').getByRole('button', { name: /^Photo/ });
  await expect(thumbnail.locator('img')).toBeVisible();
  await captureQueryStates(web, 'file-viewer', {
    isMatch: pathname => pathname.endsWith('/content'),
    startQuery: () => thumbnail.click(),
  });
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await writeMessage(web, 'Please take them with water.');
  await captureWeb(web, 'states/message-offline');
});

test('web dialogs that load their content', async ({ web, pharmacist, patient }) => {
  const { page } = web;
  await web.signIn(pharmacist, `/patients/${patient.id}/questionnaires`);
  await expect(page.getByRole('table')).toBeVisible();
  await captureQueryStates(web, 'response', {
    isMatch: pathname => pathname.includes('/questionnaire-responses/'),
    startQuery: () => page.getByRole('table').getByRole('link').click(),
  });
  await page.keyboard.press('Escape');
  await captureQueryStates(web, 'export', {
    isMatch: pathname => pathname === '/export/summary',
    startQuery: () => clickControls(page, ['Export']),
  });
});
