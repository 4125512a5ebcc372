import { selectColleague, selectRowAction } from '../support/console';
import { expect, test } from '../support/fixtures';
import { addPrescription } from '../support/schedule';
import { capturePhone, captureWeb } from '../support/screenshots';

test('a change of phone', async ({ phone, addPhone, patient, pharmacist }) => {
  await addPrescription(pharmacist, patient);
  await phone.signIn(patient);
  const newPhone = await addPhone();
  await newPhone.signIn(patient);
  await newPhone.page.getByRole('button', { name: 'I use both' }).scrollIntoViewIfNeeded();
  await capturePhone(newPhone, 'older-phone-prompt');

  await newPhone.pressButton('Sign it out');
  await expect(newPhone.page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await capturePhone(newPhone, 'older-phone-sign-out');

  await newPhone.pressButton('Sign out of that device');
  await expect(phone.page.getByText('This phone no longer reminds you')).toBeVisible();
  await capturePhone(phone, 'older-phone-signed-out');
});

test('holiday cover', async ({ web, centre, patient, pharmacist }) => {
  const { page } = web;
  const nurse = await centre.createProfessional({ name: 'Elena Ruiz', role: 'nurse' });
  const physician = await centre.createProfessional({ name: 'Iván Costa', role: 'physician' });
  await centre.createPatient({ name: 'Luis Mora', careTeam: [physician.id] });
  await physician.api.post('/colleagues/cover', {
    successorId: pharmacist.id,
    endDate: '2027-01-12',
  });
  await web.signIn(pharmacist);
  await expect(page.getByRole('link', { name: patient.name })).toBeVisible();

  await page.getByRole('button', { name: 'Arrange cover' }).click();
  await selectColleague(page, 'Colleague', nurse.name);
  await page.getByLabel('Last day of cover').fill('2027-01-24');
  await captureWeb(web, 'cover-form');

  await page.getByRole('button', { name: 'Start cover' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWeb(web, 'cover-in-force');

  await page.getByRole('button', { name: 'End cover' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureWeb(web, 'cover-end');
  await page.getByRole('dialog').getByRole('button', { name: 'End cover' }).click();
  await expect(page.getByRole('button', { name: 'Arrange cover' })).toBeVisible();

  await web.openPath('/centre/staff');
  await expect(page.getByText('Covered by Marta Vidal')).toBeVisible();
  await captureWeb(web, 'cover-staff-list');
  await selectRowAction(page, physician.name, 'Change cover');
  await captureWeb(web, 'cover-change');
  await page.getByLabel('Last day of cover').fill('2027-01-15');
  await page.getByRole('button', { name: 'Save cover' }).click();
  await expect(page.getByText('Covered by Marta Vidal until 15 Jan')).toBeVisible();
});
