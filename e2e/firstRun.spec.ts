import { test as baseTest, expect, type Page } from '@playwright/test';
import {
  acceptInvitation,
  confirmAuthenticator,
  continueSetup,
  fillNewPatient,
  inviteColleague,
  readIssuedCode,
  saveBackupCodes,
  selectColleague,
} from './support/console';
import { acceptConsent, createAccount, submitAccessCode } from './support/onboarding';
import { createProductionPhone, startProductionServer } from './support/productionServer';
import {
  answerSymptomQuestions,
  GRADE_THREE_RASH_ANSWERS,
  openSymptomWizard,
  sendSymptomReport,
} from './support/symptoms';
import { createWeb } from './support/web';

const ADMINISTRATOR_LOGIN = {
  email: 'ana.gil@hospital.example',
  password: 'seven quiet mountains',
};
const NURSE_LOGIN = { email: 'ivan.costa@hospital.example', password: 'orange harbour window' };
const PATIENT = { name: 'Luis Romero', recordNumber: '204417', birthDate: '1949-11-02' };
const CONSENT_TERMS = 'Hospital del Norte keeps these data for five years.';
const EDITED_ADVICE = 'Stay out of the sun. Our dermatology nurse will call you within a day.';

const test = baseTest.extend<{
  productionServer: Awaited<ReturnType<typeof startProductionServer>>;
}>({
  productionServer: async ({ browser }, provide) => {
    const server = await startProductionServer();
    await provide(server);
    for (const context of browser.contexts()) {
      await Promise.all(context.pages().map(page => page.unrouteAll({ behavior: 'ignoreErrors' })));
      await context.close();
    }
    await server.stop();
  },
});

async function completeSetup(page: Page) {
  await page.getByLabel('24-hour telephone').fill('+34 900 111 222');
  await page.getByLabel('Emergency number').fill('112');
  await continueSetup(page, 'Emergency instructions');
  await continueSetup(page, 'Consent terms');
  await page.getByLabel('Terms (English)').fill(CONSENT_TERMS);
  await continueSetup(page, 'Staff sign-in');
  await expect(page.getByRole('switch', { name: 'authenticator code' })).toBeChecked();
  await continueSetup(page, 'Starter content');
  await page.getByLabel('Approved by').fill('Oncology committee');
  await page.getByLabel('Our centre has reviewed').check();
  await page.getByRole('button', { name: 'Approve and finish' }).click();
}

async function publishRashAdvice(page: Page) {
  await page.getByRole('link', { name: 'Protocols' }).click();
  await page.getByRole('link', { name: 'Skin rash' }).click();
  await page.getByText('Advice', { exact: true }).click();
  await page.getByLabel('Contact advice (English)').fill(EDITED_ADVICE);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Published, version 2')).toBeVisible();
}

test.slow();

test('first run: from an empty database to edited advice offline and a closed alert', async ({
  browser,
  productionServer: server,
}) => {
  const { page, openPath } = await createWeb(browser, server.url);

  await test.step('the administrator enrols and sets the centre up', async () => {
    const output = await server.runScript('centre:create', [
      '--name=Hospital del Norte',
      '--time-zone=Europe/Madrid',
      '--administrator=Ana Gil',
    ]);
    await acceptInvitation(page, output.match(/Ana Gil: (\w{4}-\w{4})/)[1], ADMINISTRATOR_LOGIN);
    await completeSetup(page);
    await confirmAuthenticator(page);
    await saveBackupCodes(page);
  });

  const [nurseBackupCode] = await test.step('a nurse joins', async () => {
    await page.getByRole('link', { name: 'Invite your team' }).click();
    const invitationCode = await inviteColleague(page, 'Iván Costa', 'Nurse');
    const { page: nursePage } = await createWeb(browser, server.url);
    await acceptInvitation(nursePage, invitationCode, NURSE_LOGIN);
    await confirmAuthenticator(nursePage);
    return saveBackupCodes(nursePage);
  });

  await test.step('the administrator publishes a protocol', () => publishRashAdvice(page));

  const code = await test.step('the administrator issues an access code', async () => {
    await openPath('/patients');
    await fillNewPatient(page, PATIENT);
    await selectColleague(page, 'Care team', 'Iván Costa');
    await page.getByLabel('Full name').press('Enter');
    return readIssuedCode(page);
  });

  await test.step('the phone gives the edited advice offline', async () => {
    const phone = await createProductionPhone(browser, server.url);
    await phone.openApp();
    await submitAccessCode(phone.page, { code, birthDate: PATIENT.birthDate });
    await createAccount(phone.page);
    await expect(phone.page.getByText(CONSENT_TERMS)).toBeVisible();
    await acceptConsent(phone.page);
    await expect(phone.page.getByRole('tab', { name: 'Symptoms' })).toBeVisible();
    await phone.setFlightMode(true);
    await openSymptomWizard(phone, 'Skin rash');
    await answerSymptomQuestions(phone, GRADE_THREE_RASH_ANSWERS);
    await sendSymptomReport(phone);
    await expect(phone.page.getByText(EDITED_ADVICE)).toBeVisible();
    await phone.setFlightMode(false);
    await expect(page.getByRole('row', { name: /Luis Romero.*Skin rash/ })).toBeVisible();
  });

  await test.step('the nurse closes the alert in professional mode', async () => {
    const { page: nursePhone, openApp, openTab } = await createProductionPhone(browser, server.url);
    await openApp();
    await nursePhone.getByRole('button', { name: 'Sign in' }).click();
    await nursePhone.getByLabel('E-mail', { exact: true }).fill(NURSE_LOGIN.email);
    await nursePhone.getByLabel('Password', { exact: true }).fill(NURSE_LOGIN.password);
    await nursePhone.getByRole('button', { name: 'Sign in' }).click();
    await nursePhone.getByRole('textbox', { name: 'Authenticator code' }).fill(nurseBackupCode);
    await nursePhone.getByRole('button', { name: 'Sign in' }).click();
    await openTab('Alerts');
    await nursePhone.getByRole('button', { name: /Amber.*Luis Romero/ }).click();
    await nursePhone.getByRole('radio', { name: 'Advice given' }).click();
    await nursePhone
      .getByRole('textbox', { name: 'Note for the team' })
      .fill('Called him; cream prescribed.');
    await nursePhone.getByRole('button', { name: 'Close alert' }).click();
    await expect(page.getByRole('row', { name: /Luis Romero.*None/ })).toBeVisible();
  });
});
