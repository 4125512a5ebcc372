import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import { setUpReminders } from '../../../test/reminders';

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

  it('says that reminders have stopped after a forced sign-out', async () => {
    const phone = await setUpClosedApp();
    phone.server.revokeSessions();

    await phone.getServices().backgroundScheduler.runTask();

    expect(phone.listTriggers()).toEqual([]);
    expect(phone.listTitles()).toEqual(['Your reminders have stopped']);
  });
});
