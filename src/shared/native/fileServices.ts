import type { FileServices } from '../services/fileServices';
import { nativeFilePicker } from './files/filePicker';
import { nativeFileSharing } from './files/fileSharing';
import { nativeFileStorage } from './files/fileStorage';
import { nativeMediaCompressor } from './files/mediaCompressor';
import { NativePdfView } from './files/NativePdfView';
import { NativeVideoView } from './files/NativeVideoView';

export function createNativeFileServices(): FileServices {
  return {
    filePicker: nativeFilePicker,
    mediaCompressor: nativeMediaCompressor,
    fileStorage: nativeFileStorage,
    fileSharing: nativeFileSharing,
    PdfView: NativePdfView,
    VideoView: NativeVideoView,
  };
}
