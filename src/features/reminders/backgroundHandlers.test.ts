import { setImmediate } from 'node:timers/promises';
import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import { recordTemperature } from '../../../test/patientDevice';
import { setUpReminders } from '../../../test/reminders';
import { signInPatient } from '../../../test/server';

async function setUpClosedApp(doseTime = '09:00') {
  const phone = await setUpReminders([doseTime]);
  await phone.closeApp();
  phone.advanceTo(doseTime);
  return {
    ...phone,
    notification: phone.listDisplayed()[0],
    listTitles: () => phone.listDisplayed().map(({ title }) => title),
  };
}

describe('Taken, with the app closed', () => {
  it('records the dose, sends it and clears the notification', async () => {
    const phone = await setUpClosedApp();

    await phone.emitEvent('taken');

    expect(phone.server.appliedOperations).toMatchObject([
      { type: 'dose.confirm', payload: { takenAt: '2027-01-12T08:00:00.000Z' } },
    ]);
    expect(phone.listDisplayed()).toEqual([]);
  });

  it('records one intake when the system delivers the event twice', async () => {
    const phone = await setUpClosedApp();

    await Promise.all([phone.emitEvent('taken'), phone.emitEvent('taken')]);

    expect(phone.server.appliedOperations).toHaveLength(1);
  });

  it("applies after midnight to the notification's own dose", async () => {
    const phone = await setUpClosedApp('22:30');
    phone.getServices().flightMode.set(true);
    phone.advanceTo('01:00', '2027-01-13');

    await phone.emitEvent('taken', phone.notification);

    expect(await phone.listTasks()).toMatchObject([
      { localDate: '2027-01-12', status: 'done' },
      { localDate: '2027-01-13', status: 'pending' },
    ]);
  });

  it('is still recorded when the drug was held meanwhile, and the patient is told of the hold', async () => {
    const phone = await setUpClosedApp();
    phone.holdDrug(phone.medication);

    await phone.emitEvent('taken');

    expect(phone.server.appliedOperations).toHaveLength(1);
    expect(phone.listTitles()).toEqual(['Your team has changed your plan']);
  });

  it('says so when the disk is full', async () => {
    const phone = await setUpClosedApp();
    phone.getServices().sqlDriver.isDiskFull = true;

    await phone.emitEvent('taken');

    expect(phone.listTitles()).toContain('Your answer was not saved');
  });

  it('says so, and cancels no reminder, when the keychain is locked', async () => {
    const phone = await setUpClosedApp();
    phone.getServices().secureStorage.isLocked = true;

    await phone.emitEvent('taken');

    expect(phone.listTitles()).toContain('Your answer was not saved');
    expect(phone.listTriggerTimes()).toEqual(['11:00']);
  });
});

describe('Postpone, with the app closed', () => {
  it('moves the reminder by 15 minutes, once for a repeated event', async () => {
    const phone = await setUpClosedApp();

    await Promise.all([phone.emitEvent('postpone'), phone.emitEvent('postpone')]);

    expect(phone.listTriggerTimes()).toEqual(['09:15']);
    expect(phone.listDisplayed()).toEqual([]);
  });

  it('is not offered a third time', async () => {
    const phone = await setUpClosedApp();
    for (const localTime of ['09:15', '09:30']) {
      await phone.emitEvent('postpone');
      phone.advanceTo(localTime);
    }

    expect(phone.listDisplayed()[0]?.actions).toEqual(['taken']);
  });

  it('says so when it would pass the 3 h limit', async () => {
    const phone = await setUpClosedApp();
    phone.advanceTo('11:50');

    await phone.emitEvent('postpone');

    expect(phone.listTitles()).toContain('This dose could not be postponed');
  });
});

describe('background sync', () => {
  it('replaces the reminders of a held drug with a notice', async () => {
    const phone = await setUpClosedApp();
    phone.holdDrug(phone.medication);

    await phone.getServices().backgroundScheduler.runTask();

    expect(phone.listTriggers()).toEqual([]);
    expect(phone.listTitles()).toEqual(['Your team has changed your plan']);
  });

  it('runs when a reminder is delivered', async () => {
    const phone = await setUpClosedApp();
    phone.holdDrug(phone.medication);

    await phone.emitEvent('delivered');

    expect(phone.listTriggers()).toEqual([]);
  });

  it('runs on a push message', async () => {
    const phone = await setUpReminders(['09:00']);
    phone.holdDrug(phone.medication);

    await phone.getServices().pushGateway.emitMessage();

    expect(phone.listTriggers()).toEqual([]);
  });

  it('announces a message once', async () => {
    const phone = await setUpClosedApp();
    const { backgroundScheduler } = phone.getServices();
    phone.server.addRecords({ message: [createMessage(1)] });
    await backgroundScheduler.runTask();
    expect(phone.listTitles()).toContain('New message from your team');

    await phone.notifications.cancelDisplayed('newMessage');
    await backgroundScheduler.runTask();

    expect(phone.listTitles()).not.toContain('New message from your team');
  });
});

describe('a closed app whose session was revoked', () => {
  async function setUpRevokedPhone() {
    const phone = await setUpReminders(['09:00']);
    phone.getServices().flightMode.set(true);
    await recordTemperature(phone.getRuntime());
    await phone.closeApp();
    phone.getServices().flightMode.set(false);
    phone.server.revokeSessions();
    return phone;
  }

  it('has cancelled its reminders when the background task ends', async () => {
    const phone = await setUpRevokedPhone();
    const { database } = phone.getRuntime();
    const { runTransaction } = database;
    // A native transaction, unlike the fake's, ends in a later turn of the event loop.
    jest
      .spyOn(database, 'runTransaction')
      .mockImplementation(action => setImmediate().then(() => runTransaction(action)));

    await phone.getServices().backgroundScheduler.runTask();

    expect(phone.listTriggers()).toEqual([]);
  });

  it('cancels its reminders also when the records cannot be deleted', async () => {
    const phone = await setUpRevokedPhone();
    jest
      .spyOn(phone.getRuntime().database, 'runTransaction')
      .mockRejectedValue(new Error('Failed'));

    await phone.getServices().backgroundScheduler.runTask();

    expect(phone.listTriggers()).toEqual([]);
  });

  it('replaces a delivered reminder with a notice', async () => {
    const phone = await setUpRevokedPhone();
    phone.advanceTo('09:00');

    await phone.emitEvent('delivered');

    expect(phone.listDisplayed()).toMatchObject([{ title: 'Your reminders have stopped' }]);
  });

  it('keeps its queue, with a dose taken from a reminder, for the next sign-in', async () => {
    const phone = await setUpRevokedPhone();
    phone.advanceTo('09:00');
    await phone.emitEvent('taken');

    await signInPatient(phone.getServices());

    expect(phone.server.appliedOperations).toMatchObject([
      { type: 'measurement.record' },
      { type: 'dose.confirm' },
    ]);
  });
});
