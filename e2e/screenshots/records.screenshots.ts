import { expect, test } from '../support/fixtures';
import { createPatientHistory } from '../support/patientHistory';
import { captureWeb } from '../support/screenshots';
import { captureSaveStates, getControl, PHONE_VIEWPORT } from '../support/webStates';

test('the patient folder in the console', async ({ web, centre, pharmacist, setClock }) => {
  const { page } = web;
  const patient = await centre.createPatient({
    diagnosis: 'Colon cancer, stage III',
    allergies: 'Penicillin',
    cardiacGroup: true,
  });
  await createPatientHistory({ patient, pharmacist, setClock });
  await web.signIn(pharmacist, `/patients/${patient.id}`);
  await expect(page.getByRole('heading', { name: 'Weight, kg' })).toBeVisible();
  await captureWeb(web, 'records-overview');

  await page.getByText('3 months').click();
  await expect(page.getByText('Each column covers 7 days')).toBeVisible();
  await captureWeb(web, 'records-overview-quarter');

  await page.getByRole('link', { name: 'Timeline' }).click();
  await expect(page.getByText('Capecitabine: dose missed')).toBeVisible();
  await captureWeb(web, 'records-timeline');

  await page.getByRole('button', { name: 'Export' }).click();
  await expect(page.frameLocator('iframe').getByText('All readings')).toBeVisible();
  await captureWeb(web, 'records-export');
});

test('the patient’s own web folder', async ({ web, patient, pharmacist, setClock }) => {
  const { page } = web;
  await createPatientHistory({ patient, pharmacist, setClock });
  await web.signIn(patient);
  await expect(page.getByRole('heading', { name: 'Weight, kg' })).toBeVisible();
  await captureWeb(web, 'records-own-overview', PHONE_VIEWPORT);

  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByText(pharmacist.name).first()).toBeVisible();
  await captureWeb(web, 'records-own-privacy', PHONE_VIEWPORT);

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByLabel('Your password').fill(patient.password);
  await captureWeb(web, 'records-own-deletion', PHONE_VIEWPORT);
  await captureSaveStates(web, 'deletion', getControl(page, 'Request deletion'), PHONE_VIEWPORT);

  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(page.getByText('It will be erased by')).toBeVisible();
  await captureWeb(web, 'records-own-locked', PHONE_VIEWPORT);
});

test('the deletion queue', async ({ web, centre, patient, pharmacist, setClock }) => {
  const { page } = web;
  const otherPatient = await centre.createPatient({ name: 'Luis Ferrer' });
  await otherPatient.api.post('/deletion-requests', { password: otherPatient.password });
  await createPatientHistory({ patient, pharmacist, setClock });
  await patient.api.post('/deletion-requests', { password: patient.password });
  await setClock('2027-02-15T09:00:00Z');

  await web.signIn(pharmacist, `/patients/${patient.id}`);
  await expect(page.getByText('This folder is locked')).toBeVisible();
  await captureWeb(web, 'records-locked');

  await page.getByRole('link', { name: 'See deletion requests' }).click();
  await expect(page.getByRole('row', { name: /Luis Ferrer/ })).toBeVisible();
  await captureWeb(web, 'records-deletion-queue');

  await page.getByRole('row', { name: patient.name }).getByRole('button').click();
  await page.getByLabel('Your password').fill(pharmacist.password);
  await captureWeb(web, 'records-deletion-confirm');
  await captureSaveStates(web, 'erasure', getControl(page, 'Erase permanently'));

  await page.getByRole('button', { name: 'Erase permanently' }).click();
  await expect(page.getByRole('heading', { name: 'Latest erasures' })).toBeVisible();
  await captureWeb(web, 'records-deletion-history');
});
