import type { DataServices } from '../../src/shared/services/dataServices';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';

export async function createDataGroup(
  _environment: PreviewEnvironment,
): Promise<PreviewGroup<DataServices>> {
  return { services: {} };
}
