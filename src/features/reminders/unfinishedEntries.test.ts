import { FAKE_CUFF } from '../../../test/bluetooth/fakeBluetooth';
import { setUpReminders } from '../../../test/reminders';
import { TEST_NOW } from '../../../test/services';
import { forgetMonitor, savePairedMonitor } from '../bluetooth/pairedMonitors';

async function setUpWaitingReading() {
  const phone = await setUpReminders();
  await savePairedMonitor(phone.getRuntime().storedValues, {
    ...FAKE_CUFF,
    patientUserId: null,
    unassignedPayloads: [{ hex: '08b9005f00000001', receivedAt: TEST_NOW }],
  });
  await phone.syncReminders();
  return phone;
}

describe('a reading that waits for its user', () => {
  it('is reminded of after 10 minutes and after an hour', async () => {
    const phone = await setUpWaitingReading();

    expect(phone.listTriggerTimes()).toEqual(['08:10', '09:00']);
  });

  it('is announced without its value while the app is closed', async () => {
    const phone = await setUpWaitingReading();
    await phone.closeApp();

    phone.advanceTo('08:10');

    expect(phone.listDisplayed()).toMatchObject([
      {
        title: 'You left something unfinished',
        body: 'Open Senda to finish it, so that it reaches your team.',
      },
    ]);
  });

  it('has no reminder once it is gone', async () => {
    const phone = await setUpWaitingReading();

    await forgetMonitor(phone.getRuntime().storedValues, FAKE_CUFF.id);
    await phone.syncReminders();

    expect(phone.listTriggers()).toEqual([]);
  });

  it('counts among the entries that a sign-out would lose', async () => {
    const phone = await setUpWaitingReading();

    expect(await phone.getRuntime().session.countUnsent()).toBe(1);
  });
});
