import type { CoreServices } from '../services/coreServices';
import type { DataServices } from '../services/dataServices';

export function createNativeDataServices(_core: CoreServices): DataServices {
  return {};
}
