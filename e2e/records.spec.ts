import { text } from 'node:stream/consumers';
import { CAPECITABINE_PRESCRIPTION } from '../server/test/symptoms';
import { chooseFixtures } from './support/attachments';
import { expect, test } from './support/fixtures';

const MARKUP = '<script>alert(1)</script>';

test('a PDF from the console opens on the phone', async ({ phone, web, patient, pharmacist }) => {
  await web.signIn(pharmacist, `/patients/${patient.id}/messages`);
  await chooseFixtures(web.page.getByRole('button', { name: 'Attach files' }), 'leaflet.pdf');
  await web.page.getByRole('button', { name: 'Send' }).click();

  await phone.signIn(patient);
  await phone.openTab('Messages');
  await phone.page.getByRole('button', { name: 'leaflet, PDF' }).click();

  await expect(phone.page.getByTitle('leaflet')).toHaveAttribute('src', /^blob:/);
});

test('the patient’s web export shows markup in a drug name as text', async ({
  web,
  patient,
  pharmacist,
}) => {
  await pharmacist.api.post(`/patients/${patient.id}/medications`, {
    ...CAPECITABINE_PRESCRIPTION,
    drugId: null,
    name: MARKUP,
  });
  await web.signIn(patient);

  await web.page.getByRole('button', { name: 'Export' }).click();

  await expect(web.page.frameLocator('iframe').getByText(`${MARKUP} 500 mg`)).toBeVisible();
});

test('a professional downloads the FHIR Bundle', async ({ web, patient, pharmacist }) => {
  await web.signIn(pharmacist, `/patients/${patient.id}`);
  await web.page.getByRole('button', { name: 'Export' }).click();
  const download = web.page.waitForEvent('download');

  await web.page.getByRole('button', { name: 'Download all data' }).click();

  const bundle = JSON.parse(await text(await (await download).createReadStream()));
  expect(bundle.entry[0].resource).toMatchObject({ resourceType: 'Patient', id: patient.id });
});

test('a deletion locks every client, and its confirmation erases the phone', async ({
  phone,
  web,
  addWeb,
  patient,
  pharmacist,
}) => {
  await phone.signIn(patient);
  await web.signIn(pharmacist, `/patients/${patient.id}`);
  await expect(web.page.getByRole('heading', { name: patient.name })).toBeVisible();
  const patientWeb = await addWeb();
  await patientWeb.signIn(patient, `/patients/${patient.id}/privacy`);

  await patientWeb.page.getByRole('button', { name: 'Request data deletion' }).click();
  await patientWeb.page.getByLabel('Your password').fill(patient.password);
  await patientWeb.page.getByRole('button', { name: 'Request deletion' }).click();

  await expect(patientWeb.page.getByText('It will be erased by 11 Feb 2027')).toBeVisible();
  await expect(phone.page.getByText('Your folder is locked')).toBeVisible();
  await expect(web.page.getByText('This folder is locked')).toBeVisible();

  await web.page.getByRole('link', { name: 'See deletion requests' }).click();
  await web.page.getByRole('button', { name: 'Erase data' }).click();
  await web.page.getByLabel('Your password').fill(pharmacist.password);
  await web.page.getByRole('button', { name: 'Erase permanently' }).click();

  await expect(web.page.getByText('No requests are waiting')).toBeVisible();
  await expect(phone.page.getByText('Your data has been deleted')).toBeVisible();
});
