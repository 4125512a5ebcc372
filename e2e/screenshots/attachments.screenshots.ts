import { chooseFixtures } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { capturePhone, captureWeb } from '../support/screenshots';
import { createSymptomPayload } from '../../server/test/symptoms';

test('files of a message', async ({ phone, web, patient, pharmacist }) => {
  const getButton = (name: string) => phone.page.getByRole('button', { name, exact: true });
  await phone.signIn(patient);
  await phone.openTab('Messages');
  await phone.runCommand('setPermission', 'camera', 'denied');
  await getButton('Attach a file').click();
  await getButton('Take a photo').click();
  await expect(phone.page.getByText('Senda cannot use the camera')).toBeVisible();
  await capturePhone(phone, 'attachments-camera-denied');

  await chooseFixtures(
    getButton('Choose from gallery'),
    'photo.png',
    'photo-with-gps.jpg',
    'video-with-gps.mp4',
  );
  await getButton('Attach a file').click();
  await chooseFixtures(getButton('Choose a PDF'), 'leaflet.pdf');
  await expect(phone.page.getByText('leaflet')).toBeAttached();
  await capturePhone(phone, 'attachments-tray');

  await phone.setFlightMode(true);
  await getButton('Send').click();
  await expect(phone.page.getByText('Waiting to be sent')).toHaveCount(4);
  await capturePhone(phone, 'attachments-waiting');

  await phone.setFlightMode(false);
  await expect(getButton('Photo, 1 of 3')).toBeVisible();
  await capturePhone(phone, 'attachments-sent');

  await getButton('Photo, 1 of 3').click();
  await expect(phone.page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await capturePhone(phone, 'attachments-viewer');

  await web.signIn(pharmacist, `/patients/${patient.id}/messages`);
  await chooseFixtures(web.page.getByRole('button', { name: 'Attach files' }), 'leaflet.pdf');
  await captureWeb(web, 'attachments-thread');

  await web.page.getByRole('button', { name: 'Photo, 1 of 4' }).click();
  await expect(web.page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await captureWeb(web, 'attachments-viewer');
});

test('files added to a report', async ({ phone, patient }) => {
  const getButton = (name: string) => phone.page.getByRole('button', { name });
  await patient.api.pushOperation('symptom.report', createSymptomPayload('mildRash'));
  await phone.signIn(patient);
  await phone.openTab('Symptoms');
  await getButton('Skin rash').click();
  await getButton('Add a photo or video').click();
  await capturePhone(phone, 'attachments-sheet');

  await chooseFixtures(getButton('Choose from gallery'), 'photo.png', 'video-with-gps.mp4');
  await expect(getButton('Video, 9 kB')).toBeVisible();
  await getButton('Add a photo or video').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'attachments-field');
});
