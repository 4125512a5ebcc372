import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { io } from 'socket.io-client';
import type { User } from '../support/centre';
import { expect, test } from '../support/fixtures';
import { SERVER_DIRECTORY } from '../support/locations';
import { getPhoneMessages, getWebMessages, writeMessage } from '../support/messages';
import { capturePhone, captureWeb } from '../support/screenshots';
import type { Server } from '../support/server';

async function sendMessage(server: Server, { email, password }: User, patient: User, body: string) {
  const { accessToken } = await server.api.post('/auth/login', { email, password });
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: accessToken },
    forceNew: true,
  });
  const { now: sentAt } = await server.api.get('/dev/clock');
  await socket.emitWithAck('message:send', {
    messageId: randomUUID(),
    patientId: patient.id,
    body,
    attachmentIds: [],
    sentAt,
  });
  socket.close();
}

test('messages', async ({
  server,
  centre,
  phone,
  addPhone,
  web,
  patient,
  pharmacist,
  setClock,
}) => {
  test.slow();
  await web.signIn(pharmacist, '/messages');
  await expect(web.page.getByText('No conversations yet')).toBeVisible();
  await captureWeb(web, 'messages-empty');
  await phone.signIn(patient);
  await phone.openTab('Messages');

  const nurse = await centre.createProfessional({ name: 'Luis Romero', role: 'nurse' });
  const otherPatient = await centre.createPatient({
    name: 'Antonio García Fernández',
    recordNumber: '104958',
  });
  await pharmacist.api.put(`/patients/${patient.id}/care-team/${nurse.id}`);
  await sendMessage(
    server,
    patient,
    patient,
    'My hands have been red and a little sore since yesterday. Is that expected?',
  );
  await setClock('2027-01-13T09:41:00+01:00');
  await sendMessage(
    server,
    nurse,
    patient,
    'It is common with capecitabine. Could you report it under Symptoms, with a photo?',
  );
  await sendMessage(
    server,
    otherPatient,
    otherPatient,
    'I only have tablets left until Friday. When can I collect the next box?',
  );
  await writeMessage(phone, 'Done, thank you.');
  // A web session does not last overnight.
  await web.signIn(pharmacist, '/messages');
  await web.page.getByRole('link', { name: /Carmen Ortega/ }).click();
  await web.page
    .locator('input[type=file]')
    .setInputFiles(path.join(SERVER_DIRECTORY, 'test/fixtures/leaflet.pdf'));
  await writeMessage(web, 'This explains how to care for your hands.');
  await expect(getWebMessages(web).last()).toContainText('Read');
  await expect(phone.page.getByRole('button', { name: /leaflet/ })).toBeVisible();
  await capturePhone(phone, 'messages-thread');
  await captureWeb(web, 'messages-thread');
  await web.openPath(`/patients/${patient.id}/messages`);
  await expect(getWebMessages(web)).toHaveCount(4);
  await captureWeb(web, 'messages-record-tab');

  await setClock('2027-01-13T20:35:00+01:00');
  await phone.setFlightMode(true);
  await writeMessage(phone, 'The cream is helping.');
  await phone.page
    .getByRole('textbox')
    .fill('Should I go on using it during the rest week as well, or only on treatment days?');
  await capturePhone(phone, 'messages-offline');

  const professionalPhone = await addPhone();
  await professionalPhone.signIn(pharmacist);
  await professionalPhone.openTab('Messages');
  await expect(professionalPhone.page.getByText(/^I only have tablets/)).toBeVisible();
  await capturePhone(professionalPhone, 'messages-professional-list');
  await professionalPhone.page.getByRole('button', { name: /Carmen Ortega/ }).click();
  await expect(getPhoneMessages(professionalPhone)).toHaveCount(4);
  await capturePhone(professionalPhone, 'messages-professional-thread');
  await professionalPhone.setFlightMode(true);
  await writeMessage(professionalPhone, 'Please send a photo tomorrow.');
  await capturePhone(professionalPhone, 'messages-professional-offline');
});
