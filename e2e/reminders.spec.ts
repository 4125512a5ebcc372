import { expect, test } from './support/fixtures';
import { getTaskRow, addPrescription } from './support/schedule';

test('a due dose takes one tap from its notification, and a hold then removes the reminders', async ({
  phone,
  patient,
  pharmacist,
  setClock,
}) => {
  const medication = await addPrescription(pharmacist, patient);
  const getNotifications = () => phone.runCommand('getNotifications');
  const listTodaysTasks = () =>
    pharmacist.api.get(`/patients/${patient.id}/tasks?fromDate=2027-01-12&toDate=2027-01-12`);
  await phone.signIn(patient);
  await expect.poll(async () => (await getNotifications()).triggers.length).toBe(49);

  await setClock('2027-01-12T09:02:00+01:00');
  await expect.poll(getNotifications).toMatchObject({
    displayed: [{ title: 'Your 09:00 dose is due', actions: ['taken', 'postpone'] }],
  });
  await phone.runCommand('emitNotificationEvent', 'taken');

  await expect(getTaskRow(phone, '09:00', 'Capecitabine')).toContainText('Taken at 09:02');
  await expect
    .poll(listTodaysTasks)
    .toMatchObject({ items: [{ status: 'done' }, { status: 'pending' }] });

  await pharmacist.api.post(`/patients/${patient.id}/medications/${medication.id}/hold`, {
    reason: 'Diarrhoea',
  });
  await expect.poll(getNotifications).toMatchObject({ triggers: [] });
});
