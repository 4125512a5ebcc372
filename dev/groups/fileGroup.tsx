import type { FileServices } from '../../src/shared/services/fileServices';
import { browserFilePicker } from '../fakes/files/browserFilePicker';
import { browserFileSharing } from '../fakes/files/browserFileSharing';
import { BrowserPdfView, BrowserVideoView } from '../fakes/files/browserFileViews';
import { canvasMediaCompressor } from '../fakes/files/canvasMediaCompressor';
import { indexedDbFileStorage } from '../fakes/files/indexedDbFileStorage';
import type { PreviewGroup } from '../preview/previewGroup';

export function createFileGroup(): PreviewGroup<FileServices> {
  return {
    services: {
      filePicker: browserFilePicker,
      mediaCompressor: canvasMediaCompressor,
      fileStorage: indexedDbFileStorage,
      fileSharing: browserFileSharing,
      PdfView: BrowserPdfView,
      VideoView: BrowserVideoView,
    },
  };
}
