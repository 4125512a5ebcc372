import type { FileServices } from '../../src/shared/services/fileServices';
import type { TestCoreServices } from './coreServices';

export interface TestFileServices extends FileServices {}

export async function createTestFileServices(_core: TestCoreServices): Promise<TestFileServices> {
  return {};
}
