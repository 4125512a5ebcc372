import { randomUUID } from 'node:crypto';
import { createDoseConfirmation } from '@senda/domain';
import type { Centre } from '../support/centre';
import {
  confirmAuthenticator,
  continueSetup,
  fillNewPatient,
  saveBackupCodes,
  selectRowAction,
  submitSignIn,
} from '../support/console';
import { expect, START_TIME, test } from '../support/fixtures';
import { captureWeb } from '../support/screenshots';
import { captureSaveStates, getControl, PHONE_VIEWPORT } from '../support/webStates';

const SMALL_WINDOW_VIEWPORT = { width: 1100, height: 800 };
const CYCLE = { type: 'onOff', daysOn: 14, daysOff: 7 };

async function createTreatedPatient(
  centre: Centre,
  details: object,
  drugName: string,
  prescription: object = {},
) {
  const patient = await centre.createPatient(details);
  const medication = await centre.pharmacist.api.post(`/patients/${patient.id}/medications`, {
    drugId: drugName.toLowerCase(),
    name: drugName,
    strength: '100 mg',
    form: 'tablet',
    regimen: { type: 'daily' },
    doseTimes: [{ time: '09:00', quantity: 1 }],
    startDate: '2027-01-12',
    endDate: null,
    notes: '',
    ...prescription,
  });
  return { ...patient, medicationId: medication.id };
}

function createReading(type: string, value1: number, takenAt: string) {
  return { id: randomUUID(), type, value1, value2: null, takenAt, source: 'manual' };
}

test('signed-out pages', async ({ web }) => {
  const { page } = web;
  await web.openPath('/');
  await submitSignIn(page, { email: 'nobody@example.org', password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWeb(web, 'console-sign-in', PHONE_VIEWPORT);
  await web.openPath('/invitation');
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureWeb(web, 'console-invitation', PHONE_VIEWPORT);
  await web.openPath('/recovery');
  await page.getByText('Patient', { exact: true }).click();
  await captureWeb(web, 'console-recovery', PHONE_VIEWPORT);
});

test('patient list', async ({ web, centre, pharmacist, setClock }) => {
  const { page } = web;
  await web.signIn(pharmacist);
  await expect(page.getByText('No patients yet')).toBeVisible();
  await captureWeb(web, 'console-patients-empty');
  await page.goto('about:blank');

  const patients = [
    await createTreatedPatient(centre, { name: 'Carmen Ortega' }, 'Capecitabine', {
      regimen: CYCLE,
    }),
    await createTreatedPatient(
      centre,
      { name: 'John Whitfield', recordNumber: '104958', birthDate: '1967-06-02' },
      'Osimertinib',
    ),
    await createTreatedPatient(
      centre,
      { name: 'María del Pilar Fernández de la Torre', recordNumber: '105095' },
      'Sunitinib',
      { regimen: CYCLE },
    ),
    await createTreatedPatient(
      centre,
      { name: 'Amina Haddad', recordNumber: '105232', birthDate: '1963-11-20' },
      'Palbociclib',
      { regimen: CYCLE, endDate: '2027-01-20' },
    ),
    await createTreatedPatient(
      centre,
      { name: 'Luis Romero', recordNumber: '105369', birthDate: '1945-02-09' },
      'Abiraterone',
    ),
  ];
  await centre.createPatient({
    name: 'Teresa Molina',
    recordNumber: '105506',
    lastSyncAt: START_TIME,
  });
  await centre.createUnactivatedPatient({ name: 'Peter Novak', recordNumber: '105643' });
  const now = '2027-01-15T19:30:00.000Z';
  await setClock(now);
  for (const [index, patient] of patients.entries()) {
    const { records } = await patient.api.get('/sync');
    const dueTasks = records.task.filter(task => task.dueAt < now).slice(index === 3 ? 1 : 0);
    for (const task of dueTasks) {
      await patient.api.pushOperation('dose.confirm', createDoseConfirmation(task, task.dueAt));
    }
  }
  for (const alert of (await pharmacist.api.get('/alerts')).items.filter(
    item => item.patient.name !== 'Amina Haddad',
  )) {
    await pharmacist.api.post(`/patients/${alert.patient.id}/alerts/${alert.id}/close`, {
      outcome: 'no_action_needed',
      note: 'Synced late',
      occurrenceCount: alert.occurrences.length,
    });
  }
  const [carmen, john, pilar] = patients;
  await carmen.api.pushOperation('measurement.record', createReading('temperature', 38.4, now));
  await carmen.api.pushOperation('measurement.record', createReading('pain', 8, now));
  await john.api.pushOperation('measurement.record', createReading('heart_rate', 126, now));
  await john.api.pushOperation('message.send', {
    messageId: randomUUID(),
    body: 'Hello',
    attachmentIds: [],
  });
  await pharmacist.api.post(`/patients/${pilar.id}/medications/${pilar.medicationId}/hold`, {
    reason: 'Low platelets',
  });
  await setClock('2027-01-15T19:34:10.000Z');

  await web.signIn(pharmacist);
  await expect(page.getByRole('row', { name: /Carmen Ortega/ })).toBeVisible();
  await captureWeb(web, 'console-patients');
  await page.setViewportSize(SMALL_WINDOW_VIEWPORT);
  await captureWeb(web, 'console-patients-small-window', SMALL_WINDOW_VIEWPORT);
  await web.openPath('/alerts');
  await getControl(page, 'Assign to a colleague').first().click();
  await expect(page.getByRole('menuitem', { name: pharmacist.name })).toBeVisible();
  await captureWeb(web, 'alerts-small-window', SMALL_WINDOW_VIEWPORT);
});

test('patient administration', async ({ web, centre, pharmacist }) => {
  const { page } = web;
  const nurse = await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' });
  const patient = await centre.createPatient({
    careTeam: [pharmacist.id, nurse.id],
    diagnosis: 'Colon cancer, stage III',
    allergies: 'Penicillin',
  });
  await web.signIn(pharmacist, '/access-codes');
  await fillNewPatient(page, {
    name: 'Peter Novak',
    recordNumber: '104821',
    birthDate: '1950-05-04',
  });
  await page.getByRole('button', { name: 'Create and issue code' }).click();
  await expect(page.getByText('Another patient has record number')).toBeVisible();
  await captureWeb(web, 'console-new-patient');
  await page.getByRole('button', { name: 'Use this number anyway' }).click();
  await expect(page.getByRole('button', { name: 'Print handout' })).toBeVisible();
  await captureWeb(web, 'console-issued-code');
  await page.emulateMedia({ media: 'print' });
  await page.screenshot({ path: 'screenshots/web/console-handout.light.png', fullPage: true });
  await page.emulateMedia({ media: 'screen' });
  await centre.createUnactivatedPatient({ name: 'Amina Haddad', recordNumber: '105232' });
  await page.reload();
  await expect(page.getByRole('row', { name: /Amina Haddad/ })).toBeVisible();
  await captureWeb(web, 'console-access-codes');
  await web.openPath(`/patients/${patient.id}/care-team`);
  await expect(page.getByRole('button', { name: 'New recovery code' })).toBeVisible();
  await captureWeb(web, 'console-care-team');
  await page.getByRole('button', { name: 'Discharge' }).click();
  await captureWeb(web, 'console-discharge');
});

test('centre administration', async ({ web, centre, pharmacist, patient }) => {
  const { page } = web;
  const nurse = await centre.createProfessional({ name: 'Iván Costa', role: 'nurse' });
  await centre.createPatient({ name: 'Luis Romero', recordNumber: '105369', careTeam: [nurse.id] });
  await pharmacist.api.post('/staff', {
    name: 'Elena Ruiz',
    role: 'physician',
    isAdministrator: false,
  });
  await pharmacist.api.put(`/patients/${patient.id}/care-team/${nurse.id}`);
  await nurse.api.get(`/patients/${patient.id}`);
  await web.signIn(pharmacist);

  const pages = [
    ['settings', '/centre', '24-hour telephone'],
    ['consent', '/centre/settings/consent', 'Version 1 is in force'],
    ['care-teams', '/centre/care-teams', 'Luis Romero'],
    ['audit-log', '/centre/audit-log', 'Open the folder'],
    ['account', '/account', 'This device'],
    ['not-found', '/no-such-page', 'Page not found'],
    ['staff', '/centre/staff', 'Elena Ruiz'],
  ];
  for (const [name, path, expectedText] of pages) {
    await web.openPath(path);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureWeb(web, `console-${name}`);
  }
  await selectRowAction(page, 'Iván Costa', 'Deactivate');
  await captureWeb(web, 'console-deactivation');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Marta Vidal Demo Hospital' }).click();
  await page.getByRole('menuitem', { name: 'Lock now' }).click();
  await captureWeb(web, 'console-locked');
  await page.getByLabel('Password').fill(pharmacist.password);
  await captureSaveStates(web, 'unlock', getControl(page, 'Unlock'));
});

test('first run steps', async ({ web, server, setClock }) => {
  const { page } = web;
  await setClock(START_TIME);
  const { id } = await server.api.post('/dev/centres', {
    urgentPhone: '',
    emergencyPhone: '',
    contentApprovedAt: null,
  });
  await web.signIn(
    await server.api.post(`/dev/centres/${id}/professionals`, { isAdministrator: true }),
  );
  await page.getByLabel('24-hour telephone').fill('+34 900 000 000');
  await page.getByLabel('Emergency number').fill('112');
  await captureWeb(web, 'console-setup-contact');
  await continueSetup(page, 'Emergency instructions');
  await captureWeb(web, 'console-setup-emergency');
  await continueSetup(page, 'Consent terms');
  await continueSetup(page, 'Staff sign-in');
  await captureWeb(web, 'console-setup-security');
  await continueSetup(page, 'Starter content');
  await page.getByLabel('Approved by').fill('Oncology committee');
  await page.getByLabel('Our centre has reviewed').check();
  await captureWeb(web, 'console-setup-approval');
  await captureSaveStates(web, 'approval', getControl(page, 'Approve and finish'));
  await page.getByRole('button', { name: 'Approve and finish' }).click();
  await expect(page.getByLabel('Authenticator code')).toBeVisible();
  await captureWeb(web, 'console-authenticator');
  await confirmAuthenticator(page, Date.parse(START_TIME));
  await captureWeb(web, 'console-backup-codes');
  await saveBackupCodes(page);
  await expect(page.getByText('Your centre is ready')).toBeVisible();
  await captureWeb(web, 'console-setup-complete');
});
