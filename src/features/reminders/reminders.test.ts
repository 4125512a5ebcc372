import {
  createAppointmentTask,
  createDoseConfirmation,
  type Content,
  type Task,
} from '@senda/domain';
import { STARTER_DRUGS } from '../../../server/data/drugs';
import { STARTER_SYMPTOM_PROTOCOLS } from '../../../server/data/symptomProtocols';
import { createSymptomPayload } from '../../../server/test/symptoms';
import { setUpReminders } from '../../../test/reminders';
import { SHOWS_DETAILS_KEY } from './reminders';

type Phone = Awaited<ReturnType<typeof setUpReminders>>;

async function confirmFirstDose(phone: Phone): Promise<void> {
  const [task] = await phone.listTasks();
  await phone
    .getRuntime()
    .enqueueOperation(
      'dose.confirm',
      createDoseConfirmation(task as Task, phone.getServices().clock.now().toISOString()),
    );
  await phone.syncReminders();
}

async function postponeDose(phone: Phone, taskIndex = 0): Promise<void> {
  const task = (await phone.listTasks())[taskIndex] as Task;
  await phone.getRuntime().enqueueOperation('dose.postpone', { taskId: task.id, minutes: 60 });
  await phone.syncReminders();
}

describe('the plan', () => {
  it('reminds at each dose, and once more before it turns missed', async () => {
    const phone = await setUpReminders(['09:00', '21:00']);

    expect(phone.listTriggerTimes()).toEqual(['09:00', '11:00', '21:00', '23:00']);
  });

  it('stays within 50 triggers with a test reminder, and ends by asking to open the app', async () => {
    const phone = await setUpReminders(['09:00', '21:00'], ['14:00']);

    await phone.getRuntime().reminders.scheduleTestReminder();
    await phone.syncReminders();

    expect(phone.listTriggers()).toHaveLength(50);
    expect(phone.listTriggers().at(-1)?.notification.title).toBe(
      'Open Senda to keep your reminders',
    );
  });

  it('asks to open the app when the next dose is beyond the planned period', async () => {
    const phone = await setUpReminders();

    phone.prescribeDrug(['09:00'], { startDate: '2027-03-01' });
    await phone.syncReminders();

    expect(phone.listTriggers()).toMatchObject([{ fireAt: '2027-02-11T09:00:00.000Z' }]);
  });

  it('reminds of an appointment a day and two hours before', async () => {
    const phone = await setUpReminders();
    const appointment = {
      kind: 'checkup',
      title: 'Blood test',
      localDate: '2027-01-13',
      localTime: '11:30',
      location: '',
      notes: '',
    } as const;

    phone.server.addRecords({
      task: [
        createAppointmentTask(crypto.randomUUID(), 'prescribed', appointment, 'Europe/Madrid'),
      ],
    });
    await phone.syncReminders();

    expect([phone.listTriggerTimes(), phone.listTriggerTimes('2027-01-13')]).toEqual([
      ['11:30'],
      ['09:30'],
    ]);
  });

  it('drops both reminders of a dose that is taken', async () => {
    const phone = await setUpReminders(['09:00', '21:00']);
    phone.advanceTo('09:05');

    await confirmFirstDose(phone);

    expect(phone.listDisplayed()).toEqual([]);
    expect(phone.listTriggerTimes()).toEqual(['21:00', '23:00']);
  });

  it('leaves one trigger, and none at the due time, for a dose postponed in advance', async () => {
    const phone = await setUpReminders(['16:00']);
    phone.advanceTo('15:50');

    await postponeDose(phone);

    expect(phone.listTriggerTimes()).toEqual(['17:00']);
  });

  it('registers a postponement made offline with the system', async () => {
    const phone = await setUpReminders(['09:00']);
    phone.getServices().flightMode.set(true);
    phone.advanceTo('09:00');

    await postponeDose(phone);

    expect(phone.listTriggerTimes()).toEqual(['10:00']);
  });

  it('answers two doses of one time separately', async () => {
    const phone = await setUpReminders(['09:00'], ['09:00']);
    phone.advanceTo('09:00');

    await confirmFirstDose(phone);
    await postponeDose(phone, 1);

    const tasks = await phone.listTasks();
    expect(tasks.map(task => task.status)).toEqual(['done', 'postponed']);
    expect(phone.listTriggers()[0]?.notification.target?.taskId).toBe(tasks[1]?.id);
  });

  it('is empty for a paused patient', async () => {
    const phone = await setUpReminders(['09:00']);

    phone.server.updatePatient({ status: 'paused' });
    await phone.syncReminders();

    expect(phone.listTriggers()).toEqual([]);
  });
});

describe('reconciliation', () => {
  it('shows at most one notification for each unanswered task', async () => {
    const phone = await setUpReminders(['09:00', '11:00']);
    for (const localTime of ['09:00', '09:10', '09:20', '11:00']) {
      phone.advanceTo(localTime);
      await phone.syncReminders();
    }

    const taskIds = phone.listDisplayed().map(notification => notification.target?.taskId);

    expect(taskIds.sort()).toEqual((await phone.listTasks()).map(task => task.id).sort());
  });

  it('makes no native call for a trigger that has not changed', async () => {
    const phone = await setUpReminders(['09:00']);
    const scheduleNotification = jest.spyOn(phone.notifications, 'scheduleNotification');

    await phone.syncReminders();

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('recreates every trigger at launch, because a force-stop leaves their ids listed', async () => {
    const phone = await setUpReminders(['09:00']);
    await phone.closeApp();
    const scheduleNotification = jest.spyOn(phone.notifications, 'scheduleNotification');

    await phone.syncReminders();

    expect(scheduleNotification).toHaveBeenCalledTimes(49);
  });

  it('rebuilds the triggers offline when an update has deleted them', async () => {
    const phone = await setUpReminders(['09:00', '14:00', '21:00']);
    const expectedTriggers = phone.listTriggers();
    await phone.closeApp();
    await phone.notifications.cancelAll();
    phone.getServices().flightMode.set(true);

    await phone.syncReminders();

    expect(phone.listTriggers()).toEqual(expectedTriggers);
  });

  it.each([
    ['2027-01-12T10:00:00+01:00', ['Your 09:00 dose is due']],
    ['2027-01-12T12:01:00+01:00', []],
  ])(
    'at %s, a 09:00 trigger that never fired leaves %j in the tray',
    async (now, expectedTitles) => {
      const phone = await setUpReminders(['09:00']);

      phone.getServices().clock.setNow(now);
      await phone.syncReminders();

      expect(phone.listDisplayed().map(notification => notification.title)).toEqual(expectedTitles);
    },
  );

  it('falls back to inexact alarms when exact ones are denied', async () => {
    const phone = await setUpReminders(['09:00']);

    phone.notifications.isExactAlarmDenied.set(true);
    await phone.syncReminders();

    expect(phone.listTriggers().map(trigger => trigger.isExact)).toEqual(Array(49).fill(false));
  });

  it('cancels everything at a chosen sign-out', async () => {
    const phone = await setUpReminders(['09:00']);
    phone.advanceTo('09:00');

    await phone.getRuntime().session.signOut();

    expect([...phone.listTriggers(), ...phone.listDisplayed()]).toEqual([]);
  });
});

describe('the Taken button', () => {
  const getFirstActions = (phone: Phone) => phone.listTriggers()[0]?.notification.actions;

  it('is offered for a single due dose', async () => {
    expect(getFirstActions(await setUpReminders(['09:00']))).toEqual(['taken', 'postpone']);
  });

  it('is withheld when two doses share the time', async () => {
    expect(getFirstActions(await setUpReminders(['09:00'], ['09:00']))).toEqual([]);
  });

  it('is withheld until an earlier due dose is answered', async () => {
    const phone = await setUpReminders(['09:00'], ['10:00']);
    phone.advanceTo('09:00');
    expect(getFirstActions(phone)).toEqual([]);

    await confirmFirstDose(phone);

    expect(getFirstActions(phone)).toEqual(['taken', 'postpone']);
  });

  it('is withheld when the previous dose was taken shortly before', async () => {
    const phone = await setUpReminders(['09:00', '21:00']);
    phone.advanceTo('19:00');

    await confirmFirstDose(phone);

    expect(getFirstActions(phone)).toEqual([]);
  });

  it('is withheld while a change is unacknowledged', async () => {
    const phone = await setUpReminders(['09:00']);

    phone.addChange(phone.medication, phone.medication, 'changed');
    await phone.syncReminders();

    expect(phone.listTriggers()[0]?.notification).toMatchObject({
      title: 'Your team has changed your plan',
      actions: [],
    });
  });

  it("gives way to the centre's stop rule offline, also in the tray", async () => {
    const phone = await setUpReminders(['09:00']);
    phone.server.publishContent([
      ...STARTER_SYMPTOM_PROTOCOLS.map((protocol): Content => ({
        ...protocol,
        kind: 'symptomProtocol',
        version: 1,
      })),
      ...STARTER_DRUGS.map((drug): Content => ({ ...drug, version: 1 })),
    ]);
    await phone.syncReminders();
    phone.getServices().flightMode.set(true);
    phone.advanceTo('09:00');

    await phone
      .getRuntime()
      .enqueueOperation('symptom.report', createSymptomPayload('fiveExtraStools'));
    await phone.syncReminders();

    const expectedNotification = {
      body: expect.stringContaining('Call your team before your next dose'),
      actions: [],
    };
    expect([phone.listDisplayed()[0], phone.listTriggers()[0]?.notification]).toMatchObject([
      expectedNotification,
      expectedNotification,
    ]);
  });
});

describe('the text', () => {
  it('names no drug by default', async () => {
    const phone = await setUpReminders(['09:00']);

    expect(JSON.stringify(phone.listTriggers())).not.toMatch(/capecitabine/i);
  });

  it('names the drug and dose once the patient allows it', async () => {
    const phone = await setUpReminders(['09:00']);

    await phone.getRuntime().storedValues.setValue('user', SHOWS_DETAILS_KEY, true);
    await phone.syncReminders();

    expect(phone.listTriggers()[0]?.notification.body).toBe('Capecitabine: 3 tablets · 1,500 mg');
  });

  it("follows the app's language", async () => {
    const phone = await setUpReminders(['09:00']);

    await phone.getRuntime().storedValues.setValue('device', 'language', 'es');
    await phone.syncReminders();

    expect(phone.listTriggers()[0]?.notification.title).toBe('Te toca la toma de las 09:00');
  });
});
