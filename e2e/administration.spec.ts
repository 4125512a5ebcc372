import {
  acceptInvitation,
  fillNewPatient,
  inviteColleague,
  readIssuedCode,
  selectColleague,
  selectRowAction,
  submitSignIn,
} from './support/console';
import { expect, test } from './support/fixtures';
import { createSymptomPayload } from './support/symptoms';

const NEW_PATIENT = { name: 'Luis Romero', recordNumber: '204417', birthDate: '1949-11-02' };

test("acceptance 12: the patient's record is closed to a professional outside the care team", async ({
  web,
  centre,
  patient,
}) => {
  const { page } = web;
  const unlinked = await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' });
  await patient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));

  await web.signIn(unlinked);
  await expect(page.getByText('No patients yet')).toBeVisible();
  await expect(page.getByRole('button', { name: '0 Red alerts' })).toBeVisible();
  await web.openPath(`/patients/${patient.id}`);

  await expect(page.getByText('you do not have access')).toBeVisible();
  await expect(page.getByText(/Carmen|Fever/)).toHaveCount(0);
  await expect(unlinked.api.get(`/patients/${patient.id}/timeline`)).rejects.toThrow('404');
});

test("an administrator's changes to a care team open and close the folder in an open console", async ({
  web,
  addWeb,
  centre,
  patient,
}) => {
  const { page } = web;
  const nurseWeb = await addWeb();
  await nurseWeb.signIn(await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' }));
  await web.signIn(
    await centre.createProfessional({ name: 'Ana Gil', isAdministrator: true }),
    '/centre/care-teams',
  );

  await page.getByRole('button', { name: `Edit the care team of ${patient.name}` }).click();
  await selectColleague(page, 'Add a colleague', 'Iván Costa');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await nurseWeb.page.getByRole('link', { name: patient.name }).click();
  await expect(nurseWeb.page.getByRole('heading', { name: patient.name })).toBeVisible();

  await page.getByRole('button', { name: 'Remove Iván Costa' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(nurseWeb.page.getByText(patient.name)).toHaveCount(0);

  await web.openPath('/centre/audit-log');
  await expect(
    page.getByRole('row', { name: /Iván Costa.*Open the folder.*Carmen Ortega/ }).first(),
  ).toBeVisible();
});

test('deactivation signs an invited colleague out at once and hands their patients over', async ({
  web,
  addWeb,
  pharmacist,
}) => {
  const { page } = web;
  const { page: nursePage } = await addWeb();
  const login = { email: 'ivan.costa@hospital.example', password: 'orange harbour window' };
  await web.signIn(pharmacist, '/centre/staff');
  await acceptInvitation(nursePage, await inviteColleague(page, 'Iván Costa', 'Nurse'), login);
  await fillNewPatient(nursePage, NEW_PATIENT);
  await nursePage.getByRole('button', { name: 'Create and issue code' }).click();
  await readIssuedCode(nursePage);

  await page.reload();
  await selectRowAction(page, 'Iván Costa', 'Deactivate');
  await expect(page.getByText('1 patient has no other professional')).toBeVisible();
  await selectColleague(page, 'Hand their patients over to', 'Marta Vidal');
  await page.getByRole('button', { name: 'Deactivate' }).click();

  await expect(nursePage.getByText('Your session has ended')).toBeVisible();
  await submitSignIn(nursePage, login);
  await expect(nursePage.getByText('This account has been deactivated')).toBeVisible();
  await web.openPath('/patients');
  await expect(page.getByRole('link', { name: NEW_PATIENT.name })).toBeVisible();
});

test("a colleague sets a new password with an administrator's recovery code", async ({
  web,
  addWeb,
  centre,
  pharmacist,
}) => {
  await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' });
  await web.signIn(pharmacist, '/centre/staff');
  await selectRowAction(web.page, 'Iván Costa', 'New recovery code');
  await web.page.getByRole('button', { name: 'Issue code' }).click();
  const code = await readIssuedCode(web.page);

  const { page, openPath } = await addWeb();
  await openPath('/');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await page.getByLabel('Recovery code').fill(code.toLowerCase());
  await page.getByLabel('New password').fill('orange harbour window');
  await page.getByRole('button', { name: 'Set password and sign in' }).click();

  await expect(page.getByRole('button', { name: 'Iván Costa Demo Hospital' })).toBeVisible();
});

test("a duplicate record number warns, and the handout prints in the patient's language", async ({
  web,
  centre,
  pharmacist,
}) => {
  const { page } = web;
  await centre.createPatient({ recordNumber: NEW_PATIENT.recordNumber });
  await web.signIn(pharmacist);
  await fillNewPatient(page, NEW_PATIENT);
  await page.getByLabel('Language').selectOption('Spanish');

  await page.getByRole('button', { name: 'Create and issue code' }).click();
  await expect(page.getByText('Another patient has record number 204417')).toBeVisible();
  await page.getByRole('button', { name: 'Use this number anyway' }).click();
  const code = await page.getByRole('status', { name: 'Code' }).innerText();
  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('article')).toContainText(`Código de acceso para Luis Romero${code}`);
  await expect(page.getByText('Carmen Ortega')).toBeHidden();
});

test('an access code is revoked and reissued', async ({ web, server, centre, pharmacist }) => {
  const { page } = web;
  const { name, birthDate, code: firstCode } = await centre.createUnactivatedPatient();
  const startActivation = (code: string) =>
    server.api.post('/activation', { code, birthDate, deviceId: code });
  await web.signIn(pharmacist, '/access-codes');

  await selectRowAction(page, name, 'Revoke code');
  await page.getByRole('button', { name: 'Revoke code' }).click();
  await expect(page.getByRole('row', { name: /Revoked/ })).toBeVisible();
  await expect(startActivation(firstCode)).rejects.toThrow('code_invalid');

  await selectRowAction(page, name, 'New access code');
  await page.getByRole('button', { name: 'Issue code' }).click();
  expect(await startActivation(await readIssuedCode(page))).toMatchObject({
    centreName: 'Demo Hospital',
  });
});

test('a discharged patient leaves the list and is still found by search', async ({
  web,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  await web.signIn(pharmacist, `/patients/${patient.id}/care-team`);

  await page.getByRole('button', { name: 'Discharge' }).click();
  await page.getByRole('radio', { name: 'Treatment ended' }).check();
  await page.getByRole('dialog').getByRole('button', { name: 'Discharge' }).click();
  await page.getByRole('link', { name: 'Patients' }).click();
  await expect(page.getByText('No patients yet')).toBeVisible();
  await page.getByRole('searchbox').fill('ortega');

  await expect(page.getByRole('row', { name: /Carmen Ortega.*Discharged/ })).toBeVisible();
});

test('new consent terms reach a patient whose app is open', async ({
  web,
  phone,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  const terms = 'We now keep these data for five years.';
  await phone.signIn(patient);
  await web.signIn(pharmacist, '/centre/settings/consent');

  await page.getByLabel('Terms (English)').fill(terms);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Publish terms' }).click();
  await expect(page.getByText('Version 2 is in force')).toBeVisible();

  await expect(phone.page.getByText(terms)).toBeVisible();
});

test('a withdrawn protocol leaves the phone, and returns when it is restored', async ({
  web,
  phone,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  await phone.signIn(patient);
  await phone.openTab('Symptoms');
  await phone.page.getByRole('button', { name: 'Report symptom' }).click();
  const category = phone.page.getByRole('button', { name: 'Constipation' });
  await expect(category).toBeVisible();
  await web.signIn(pharmacist, '/protocols/symptoms/constipation');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(category).toBeHidden();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(category).toBeVisible();
});
