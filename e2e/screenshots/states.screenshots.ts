// The states that all areas draw with the same components, each on a representative screen.
import type { Page, Route } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { addPrescription, confirmNextDose } from '../support/schedule';
import { capturePhone, captureWeb } from '../support/screenshots';

const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: 'Simulated' } };

/** Leaves requests for `pathname` pending, until the returned function gives their response. */
async function suspendRequests(page: Page, pathname: string) {
  type StubResponse = Parameters<Route['fulfill']>[0];
  let sendResponse: (response: StubResponse) => void;
  const response = new Promise<StubResponse>(resolve => {
    sendResponse = resolve;
  });
  await page.route(
    url => url.pathname === pathname,
    async route => route.fulfill(await response),
  );
  return sendResponse;
}

test('phone states: loading, error, crash and saving', async ({ phone, patient }) => {
  const { page, pressButton } = phone;
  await phone.signIn(patient);
  await pressButton('Personal folder');
  await pressButton('Settings');

  const sendSessions = await suspendRequests(page, '/account/sessions');
  await pressButton('Signed-in devices');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capturePhone(phone, 'state-loading');

  sendSessions(SERVER_ERROR);
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capturePhone(phone, 'state-error');

  await page.route('**/account/sessions', route => route.fulfill({ json: { items: [null] } }));
  await pressButton('Try again');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await capturePhone(phone, 'state-crash');
  await pressButton('Back');

  const sendPasswordResult = await suspendRequests(page, '/account/password');
  await pressButton('Change password');
  await page.getByLabel('Current password', { exact: true }).fill(patient.password);
  await page.getByLabel('New password', { exact: true }).fill('blue mountain evening');
  await pressButton('Save new password');
  await capturePhone(phone, 'state-saving');

  sendPasswordResult(SERVER_ERROR);
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePhone(phone, 'state-save-failed');
});

test('phone states: success and storage errors', async ({ phone, patient, pharmacist }) => {
  const { page, pressButton } = phone;
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await confirmNextDose(phone);
  await capturePhone(phone, 'state-success');

  await phone.openTab('Self-control');
  await pressButton(/^Weight/);
  await page.getByRole('textbox').fill('67.2');
  await phone.runCommand('setDiskFull', true);
  await pressButton('Save');
  await expect(page.getByText(/storage is full/).first()).toBeVisible();
  await phone.runCommand('setDiskFull', false);
  await capturePhone(phone, 'state-disk-full');

  await phone.runCommand('setKeychainLocked', true);
  await phone.restartApp();
  await expect(page.getByText('Senda cannot open its data')).toBeVisible();
  // The Spanish variant stores its language. The screen stays until a retry.
  await phone.runCommand('setKeychainLocked', false);
  await capturePhone(phone, 'state-storage-error');
});

test('phone states: a professional’s empty tabs', async ({ phone, pharmacist }) => {
  await phone.signIn(pharmacist);
  for (const [tab, name, expectedText] of [
    ['Alerts', 'alerts', 'No open alerts'],
    ['Messages', 'messages', 'No conversations yet'],
    ['Access codes', 'codes', 'No codes yet'],
  ]) {
    await phone.openTab(tab);
    await expect(phone.page.getByText(expectedText)).toBeVisible();
    await capturePhone(phone, `professional-${name}-empty`);
  }
});

test('web states: loading, error and crash', async ({ web, patient, pharmacist }) => {
  const { page } = web;
  await web.signIn(pharmacist, '/account');
  await expect(page.getByText('This device')).toBeVisible();
  for (const [name, path] of [
    ['list', '/patients'],
    ['record', `/patients/${patient.id}`],
  ]) {
    const sendResponse = await suspendRequests(page, path);
    const request = page.waitForRequest(request => new URL(request.url()).pathname === path);
    await web.openPath(path);
    await request;
    await captureWeb(web, `state-${name}-loading`);

    sendResponse(SERVER_ERROR);
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await captureWeb(web, `state-${name}-error`);
  }

  await page.route('**/web/assets/*.js', route => route.abort());
  await page.getByRole('link', { name: 'Drugs' }).click();
  await expect(page.getByText('This page could not be shown')).toBeVisible();
  await captureWeb(web, 'state-crash');
});

test('web states: empty and forbidden', async ({ web, centre }) => {
  const nurse = await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' });
  const patient = await centre.createPatient({ careTeam: [nurse.id] });
  const unlinkedPatient = await centre.createPatient({ name: 'Luis Romero' });
  await web.signIn(nurse);
  await expect(web.page.getByText(patient.name)).toBeVisible();
  for (const [name, path, expectedText] of [
    ['symptoms-tab-empty', `/patients/${patient.id}/symptoms`, /^No .*in this period/],
    ['questionnaires-tab-empty', `/patients/${patient.id}/questionnaires`, /^No .*in this period/],
    ['state-record-forbidden', `/patients/${unlinkedPatient.id}`, /^Not available/],
    ['state-administrators-only', '/centre/audit-log', /administrators can open this page/],
  ] as const) {
    await web.openPath(path);
    await expect(web.page.getByText(expectedText)).toBeVisible();
    await captureWeb(web, name);
  }
});

test('web states: short forms', async ({ web, centre, patient, pharmacist }) => {
  const { page } = web;
  await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' });
  await web.signIn(pharmacist);
  await expect(page.getByText(patient.name)).toBeVisible();
  for (const [name, path, buttonName] of [
    ['console-cover', '/patients', 'Arrange cover'],
    ['console-pause', `/patients/${patient.id}/care-team`, 'Pause follow-up'],
    ['console-staff-invitation', '/centre/staff', 'Invite a colleague'],
    ['drugs-new', '/drugs', 'New drug'],
  ]) {
    await web.openPath(path);
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureWeb(web, name);
  }
});
