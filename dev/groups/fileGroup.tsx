import type { FileServices } from '../../src/shared/services/fileServices';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';

export async function createFileGroup(
  _environment: PreviewEnvironment,
): Promise<PreviewGroup<FileServices>> {
  return { services: {} };
}
