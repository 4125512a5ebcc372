import { createTestBluetoothServices, type TestBluetoothServices } from './bluetoothServices';
import { createTestCoreServices, type TestCoreServices } from './coreServices';
import { createTestDataServices, type TestDataServices } from './dataServices';
import { createTestFileServices, type TestFileServices } from './fileServices';
import { createTestReminderServices, type TestReminderServices } from './reminderServices';

export { TEST_NOW } from './coreServices';

export type TestServices = TestCoreServices &
  TestDataServices &
  TestReminderServices &
  TestBluetoothServices &
  TestFileServices;

export async function createTestServices({
  now,
}: { now?: Date | string } = {}): Promise<TestServices> {
  const core = createTestCoreServices(now);
  return {
    ...core,
    ...(await createTestDataServices(core)),
    ...createTestReminderServices(core),
    ...createTestBluetoothServices(),
    ...createTestFileServices(),
  };
}
