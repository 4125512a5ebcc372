import type { User } from './support/centre';
import { expect, test } from './support/fixtures';
import { addPrescription, getTaskRow } from './support/schedule';
import {
  answerSymptomQuestions,
  attachFixtureFiles,
  createSymptomPayload,
  GRADE_THREE_RASH_ANSWERS,
  openSymptomWizard,
  sendSymptomReport,
} from './support/symptoms';

const FIVE_EXTRA_STOOLS_ANSWERS = [
  'None of these',
  '4 to 6 more times a day',
  'It only happens by day',
  'Less than 2 days',
];
const STOP_RULE_TEXT = 'Do not take it until they tell you to.';
/** The latitude in the fixtures' metadata. */
const FIXTURE_LATITUDE = '40.4168';

test('acceptance 8: a grade 3 skin rash with 2 photos is an open contact24h report', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await phone.signIn(patient);
  await openSymptomWizard(phone, 'Skin rash');
  await answerSymptomQuestions(phone, GRADE_THREE_RASH_ANSWERS);
  await attachFixtureFiles(phone, ['photo-with-gps.jpg', 'photo.png']);
  await sendSymptomReport(phone);
  await expect(phone.page.getByText('Contact your team within 24 hours')).toBeVisible();

  await web.signIn(pharmacist, '/alerts');
  await web.page.getByRole('link', { name: 'Skin rash, grade 3' }).click();
  await expect(web.page.getByRole('button', { name: /^Photo, \d of 2/ })).toHaveCount(2);
  const { items } = await pharmacist.api.get(`/patients/${patient.id}/symptom-reports`);
  expect(items).toMatchObject([{ grade: 3, status: 'open', action: 'contact24h' }]);

  await web.page.getByRole('button', { name: 'Mark as reviewed' }).click();
  await web.page.getByLabel('Note for the patient').fill('We will call you at noon.');
  await web.page.getByRole('dialog').getByRole('button', { name: 'Mark as reviewed' }).click();
  await expect(phone.page.getByText('Seen by your team')).toBeVisible();
  await phone.page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(phone.page.getByRole('button', { name: 'Skin rash' })).toContainText(
    /Reviewed.*We will call you at noon/,
  );
});

test('fever with chills in flight mode survives a restart and arrives once, before its photo', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  const { page } = phone;
  await phone.signIn(patient);
  await phone.setFlightMode(true);
  await openSymptomWizard(phone, 'Fever');
  await answerSymptomQuestions(phone, ['Chills or shivering']);
  await expect(page.getByText('Call at any hour, day or night.')).toBeVisible();
  await expect(page.getByText('Your team has not received this yet')).toBeVisible();
  await page.getByRole('button', { name: 'After calling, add photos' }).click();
  await attachFixtureFiles(phone, ['photo.png']);
  await page.getByRole('button', { name: 'Add to the report' }).click();
  await expect(page.getByText('Added to the report')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Symptoms');
  await expect(page.getByRole('button', { name: 'Fever' })).toContainText('Not received yet');

  const events: string[] = [];
  page.on('request', request =>
    events.push(`start ${request.method()} ${new URL(request.url()).pathname}`),
  );
  page.on('response', response =>
    events.push(`end ${response.request().method()} ${new URL(response.url()).pathname}`),
  );
  await web.signIn(pharmacist, `/patients/${patient.id}/symptoms`);
  await expect(web.page.getByText('No symptoms reported in this period')).toBeVisible();
  await phone.setFlightMode(false);

  await expect(web.page.getByRole('button', { name: 'Photo, 1 of 1' })).toBeVisible();
  await expect(web.page.getByRole('link', { name: 'Fever: Chills or shivering' })).toHaveCount(1);
  expect(events.slice(0, events.indexOf('start POST /attachments') + 1)).toContain(
    'end POST /sync',
  );
});

test('five extra stools stop capecitabine until the team decides, and not without that drug', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  const { page } = phone;
  const stopRuleBanner = page.getByRole('alert').filter({ hasText: STOP_RULE_TEXT });
  await phone.signIn(patient);
  await openSymptomWizard(phone, 'Diarrhoea');
  await answerSymptomQuestions(phone, FIVE_EXTRA_STOOLS_ANSWERS);
  await sendSymptomReport(phone);
  await expect(page.getByText('Received by your hospital')).toBeVisible();
  await expect(page.getByText('Contact your team within 24 hours')).toBeVisible();
  await expect(stopRuleBanner).toBeHidden();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await addPrescription(pharmacist, patient);
  await phone.openTab('Schedule');
  await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toBeVisible();
  await openSymptomWizard(phone, 'Diarrhoea');
  await answerSymptomQuestions(phone, FIVE_EXTRA_STOOLS_ANSWERS);
  await expect(page.getByText('Call the oncology line now')).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await phone.openTab('Schedule');
  await getTaskRow(phone, '09:00', 'Capecitabine').click();
  await expect(page.getByRole('dialog').getByText(STOP_RULE_TEXT)).toBeVisible();

  await web.signIn(pharmacist, '/alerts');
  const alertRow = web.page.getByRole('row', { name: 'Stop rule: Capecitabine' });
  await alertRow.getByRole('button', { name: 'Close with outcome' }).click();
  await web.page.getByRole('radio', { name: 'Advice given' }).check();
  await web.page.getByRole('radio', { name: 'Continue as prescribed' }).check();
  await web.page.getByLabel('Note for the team').fill('Settled with loperamide.');
  await web.page.getByRole('button', { name: 'Close alert' }).click();
  await expect(alertRow).toBeHidden();
  await expect(page.getByText(STOP_RULE_TEXT)).toHaveCount(0);
});

test('a photo and a video are stored without GPS, out of reach of an unlinked professional', async ({
  phone,
  request,
  server,
  centre,
  patient,
  pharmacist,
}) => {
  async function downloadFile({ email, password }: User, attachmentId: string) {
    const { accessToken } = await server.api.post('/auth/login', { email, password });
    return request.get(`${server.url}/attachments/${attachmentId}/content`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
  }
  await phone.signIn(patient);
  await openSymptomWizard(phone, 'Skin rash');
  await answerSymptomQuestions(phone, GRADE_THREE_RASH_ANSWERS);
  await attachFixtureFiles(phone, ['photo-with-gps.jpg', 'video-with-gps.mov']);
  await sendSymptomReport(phone);
  await expect
    .poll(async () => (await patient.api.get('/sync')).records.attachment ?? [])
    .toHaveLength(2);
  const { items } = await pharmacist.api.get(`/patients/${patient.id}/symptom-reports`);
  const unlinkedProfessional = await centre.createProfessional();

  for (const [index, metadataMarker] of ['Exif', FIXTURE_LATITUDE].entries()) {
    const attachmentId = items[0].attachmentIds[index];
    const response = await downloadFile(pharmacist, attachmentId);
    await expect(response).toBeOK();
    expect((await response.body()).includes(metadataMarker)).toBe(false);
    expect((await downloadFile(unlinkedProfessional, attachmentId)).status()).toBe(404);
  }
});

test('a red alert raised while the console was disconnected is announced on reconnection', async ({
  web,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  await web.signIn(pharmacist, '/alerts');
  await expect(page.getByText('No open alerts')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('No connection to the server')).toBeVisible();

  await patient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
  await page.context().setOffline(false);

  await expect(page.getByText('New red alert')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Fever: Chills or shivering' })).toBeVisible();
  await expect(page).toHaveTitle(/1 red alert/);
});
