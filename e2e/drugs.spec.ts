import path from 'node:path';
import { addOwnDrug, finishDrugForm, searchDrug } from './support/drugs';
import { addPrescription } from './support/schedule';
import { expect, test } from './support/fixtures';
import { ROOT_DIRECTORY } from './support/locations';

test("acceptance 3: a drug added for 09:00 and 21:00 gives two doses in today's view", async ({
  phone,
  patient,
}) => {
  const { page } = phone;
  await phone.signIn(patient);

  await searchDrug(phone, 'metformina');
  await page.getByRole('button', { name: /^Metformin/ }).click();
  await page.getByRole('radio', { name: '850 mg' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Increase: Times a day' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await phone.openTab('Schedule');

  await expect(page.getByRole('button', { name: /^\d\d:\d\d.*Metformin/ })).toHaveText([
    /09:00/,
    /21:00/,
  ]);
});

test('acceptance 11: adding a drug that interacts with an active one shows a warning', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  const { page } = phone;
  await addOwnDrug(patient, { drugId: 'warfarin', name: 'Warfarin' });
  await phone.signIn(patient);

  await searchDrug(phone, 'ibuprofen');
  await page.getByRole('button', { name: /^Ibuprofen/ }).click();
  await expect(page.getByRole('alert')).toContainText('May interact with Warfarin');
  await finishDrugForm(phone);

  await expect(page.getByRole('alert')).toContainText('Your pharmacist has been told.');
  await web.signIn(pharmacist, '/alerts');
  await expect(web.page.getByText('Added Ibuprofen: interaction with Warfarin')).toBeVisible();
});

test('brivudine added offline to capecitabine says to call, and alerts in red after reconnecting', async ({
  phone,
  patient,
  pharmacist,
}) => {
  const { page } = phone;
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await phone.setFlightMode(true);

  await searchDrug(phone, 'nervinex');
  await page.getByRole('button', { name: /^Brivudine/ }).click();
  await finishDrugForm(phone);
  await expect(page.getByRole('heading', { name: 'Brivudine 125 mg' })).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Dangerous with Capecitabine' }),
  ).toContainText('Call your care team now.');
  await phone.setFlightMode(false);

  await expect
    .poll(async () => (await pharmacist.api.get('/alerts')).items)
    .toMatchObject([{ level: 'red' }]);
});

test("a pharmacist's new text, photograph and PDF leaflet reach the phone", async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  const uploadFile = async (groupName: string, fileName: string) => {
    const group = web.page.getByRole('group', { name: groupName }).last();
    await group
      .locator('input[type=file]')
      .setInputFiles(path.join(ROOT_DIRECTORY, 'server/test/fixtures', fileName));
    await expect(group.getByRole('button', { name: 'Remove' })).toBeVisible();
  };
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  await phone.openTab('Treatment');
  await phone.page.getByRole('button', { name: /^Capecitabine/ }).click();

  await web.signIn(pharmacist, '/drugs/capecitabine');
  await web.page.getByText('Strengths and pictures').click();
  await uploadFile('Photograph', 'photo.png');
  await web.page.getByText('Advice and leaflet').click();
  await web.page.getByLabel('Recommendations (English)').fill('Return leftover tablets to us.');
  await uploadFile('PDF in English', 'leaflet.pdf');
  await web.page.getByRole('button', { name: 'Publish' }).click();
  await web.page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();

  await expect(phone.page.getByText('Return leftover tablets to us.')).toBeVisible();
  await expect(phone.page.getByText('Photograph from your hospital.')).toBeVisible();
  await phone.page.getByRole('button', { name: /Capecitabine leaflet/ }).click();
  await expect(phone.page.getByRole('heading', { name: 'Capecitabine leaflet' })).toBeVisible();
});
