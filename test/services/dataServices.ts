import type { DataServices } from '../../src/shared/services/dataServices';
import type { TestCoreServices } from './coreServices';

export interface TestDataServices extends DataServices {}

export async function createTestDataServices(_core: TestCoreServices): Promise<TestDataServices> {
  return {};
}
