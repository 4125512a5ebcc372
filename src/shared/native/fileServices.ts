import type { CoreServices } from '../services/coreServices';
import type { FileServices } from '../services/fileServices';

export function createNativeFileServices(_core: CoreServices): FileServices {
  return {};
}
