import { createDoseConfirmation, setMedicationStatus } from '@senda/domain';
import {
  createDoseTimes,
  createMedicationInput,
} from '../../../server/packages/domain/src/schedule/test/factories';
import { setUpReminders } from '../../../test/reminders';

type Phone = Awaited<ReturnType<typeof setUpReminders>>;

async function setUpTakenDose(): Promise<Phone> {
  const phone = await setUpReminders(['09:00']);
  phone.advanceTo('09:00');
  const [task] = await phone.listTasks();
  await phone
    .getRuntime()
    .enqueueOperation('dose.confirm', createDoseConfirmation(task, task.dueAt));
  await phone.syncReminders();
  return phone;
}

async function addOwnCapecitabine(phone: Phone): Promise<void> {
  await phone.getRuntime().enqueueOperation('medication.add', {
    medicationId: crypto.randomUUID(),
    medication: createMedicationInput({ doseTimes: createDoseTimes(['10:00']) }),
  });
  await phone.syncReminders();
}

describe('an hour after a dose, a reminder has no Taken button', () => {
  it('for the prescription that replaces its own', async () => {
    const phone = await setUpTakenDose();
    const now = phone.getServices().clock.now();
    phone.addChange(
      phone.medication,
      setMedicationStatus(phone.medication, 'stopped', now),
      'stopped',
    );

    phone.prescribeDrug(['10:00']);
    await phone.syncReminders();

    expect(phone.listTriggers()[0]?.notification.actions).toEqual([]);
  });

  it('for the patient’s own entry of the prescribed drug', async () => {
    const phone = await setUpTakenDose();

    await addOwnCapecitabine(phone);

    expect(phone.listTriggers()[0]?.notification.actions).toEqual([]);
  });
});

it('a hold also silences the patient’s own entry of the held drug', async () => {
  const phone = await setUpReminders(['09:00']);
  await addOwnCapecitabine(phone);

  phone.holdDrug(phone.medication);
  await phone.syncReminders();

  expect(phone.listTriggerTimes()).toEqual([]);
});
