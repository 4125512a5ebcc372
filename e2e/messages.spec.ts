import path from 'node:path';
import type { WebSocketRoute } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { SERVER_DIRECTORY } from './support/locations';
import { getPhoneMessages, getWebMessages, writeMessage } from './support/messages';
import type { Phone } from './support/phone';
import type { Web } from './support/web';

/** Call before the page opens its socket, which the browser's offline mode alone does not close. */
async function createOutageSwitch({ page }: Web) {
  const sockets: WebSocketRoute[] = [];
  let isOffline = false;
  await page.routeWebSocket(/socket\.io/, socket =>
    isOffline ? socket.close() : sockets.push(socket, socket.connectToServer()),
  );

  return async function setOffline(value: boolean) {
    isOffline = value;
    await page.context().setOffline(value);
    await Promise.all(sockets.splice(0).map(socket => socket.close()));
  };
}

const FIXTURE_DIRECTORY = path.join(SERVER_DIRECTORY, 'test/fixtures');

async function sendPhoto({ page }: Phone) {
  await page.getByRole('button', { name: 'Attach a file' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(path.join(FIXTURE_DIRECTORY, 'photo-with-gps.jpg'));
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('acceptance 9: a message appears in the open thread without a refresh, and the patient sees it read', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await web.signIn(pharmacist, '/messages');
  await phone.signIn(patient);
  await phone.openTab('Messages');

  await writeMessage(phone, 'My hands are sore');
  const threadLink = web.page.getByRole('link', { name: /Carmen Ortega.*1 unread message/ });
  await expect(threadLink).toBeVisible();
  await expect(getPhoneMessages(phone)).toHaveText([/Sent$/]);

  await threadLink.click();
  await expect(getPhoneMessages(phone)).toHaveText([/Read$/]);

  await writeMessage(phone, '<script>alert(1)</script>');
  await expect(getWebMessages(web)).toContainText([
    'My hands are sore',
    '<script>alert(1)</script>',
  ]);
  await expect(getPhoneMessages(phone)).toHaveText([/Read$/, /Read$/]);
});

test('messages written on both sides during an outage arrive once, in order', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  const setWebOffline = await createOutageSwitch(web);
  await web.signIn(pharmacist, `/patients/${patient.id}/messages`);
  await phone.signIn(patient);
  await phone.openTab('Messages');
  await writeMessage(web, 'Team 1');
  await expect(getWebMessages(web)).toHaveText([/Read$/]);

  await Promise.all([phone.setFlightMode(true), setWebOffline(true)]);
  await writeMessage(phone, 'Patient 1');
  await writeMessage(phone, 'Patient 2');
  await writeMessage(web, 'Team 2');
  await writeMessage(web, 'Team 3');
  await phone.restartApp();
  await phone.openTab('Messages');
  await expect(phone.page.getByText('Waiting to send')).toHaveCount(2);
  await expect(web.page.getByText('Waiting to send')).toHaveCount(2);
  expect((await patient.api.get('/messages')).items).toHaveLength(1);
  await Promise.all([phone.setFlightMode(false), setWebOffline(false)]);

  for (const messages of [getPhoneMessages(phone), getWebMessages(web)]) {
    await expect(messages).toHaveCount(5);
    await expect(messages.filter({ hasText: 'Waiting to send' })).toHaveCount(0);
  }
  await expect(getWebMessages(web)).toContainText(['Team 1', 'Team 2', 'Team 3']);
  await expect(getWebMessages(web)).toContainText(['Patient 1', 'Patient 2']);
});

test('a photo reaches the console and a PDF reaches the phone', async ({
  phone,
  web,
  patient,
  pharmacist,
}) => {
  await web.signIn(pharmacist, `/messages/${patient.id}`);
  await phone.signIn(patient);
  await phone.openTab('Messages');

  await sendPhoto(phone);
  await web.page
    .locator('input[type=file]')
    .setInputFiles(path.join(FIXTURE_DIRECTORY, 'leaflet.pdf'));
  await writeMessage(web, 'Please read this');

  await expect(web.page.getByRole('button', { name: 'Photo, 1 of 1' })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /leaflet/ })).toBeVisible();
});

test("professional mode shows a patient's photo from memory", async ({
  phone,
  addPhone,
  patient,
  pharmacist,
}) => {
  await phone.signIn(patient);
  await phone.openTab('Messages');
  await sendPhoto(phone);
  const professionalPhone = await addPhone();
  const { page } = professionalPhone;
  await professionalPhone.signIn(pharmacist);
  await professionalPhone.openTab('Messages');

  await page.getByRole('button', { name: /Carmen Ortega/ }).click();

  const photo = page.locator('img[src^="data:image/jpeg"]');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
