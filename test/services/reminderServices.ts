import { FakeBackgroundScheduler } from '../../dev/fakes/fakeBackgroundScheduler';
import { FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { FakePushGateway } from '../../dev/fakes/fakePushGateway';
import type { ReminderServices } from '../../src/shared/services/reminderServices';
import type { TestCoreServices } from './coreServices';

export interface TestReminderServices extends ReminderServices {
  notifications: FakeNotifications;
  backgroundScheduler: FakeBackgroundScheduler;
  pushGateway: FakePushGateway;
}

export function createTestReminderServices(core: TestCoreServices): TestReminderServices {
  return {
    notifications: new FakeNotifications(core),
    backgroundScheduler: new FakeBackgroundScheduler(),
    pushGateway: new FakePushGateway(),
  };
}
