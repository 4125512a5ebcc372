import { createElement, type ReactElement } from 'react';
import { View } from 'react-native';
import type {
  FileServices,
  FileSharing,
  FileViewProps,
} from '../../src/shared/services/fileServices';
import { createFakeFilePicker, type FakeFilePicker } from '../fakes/fakeFilePicker';
import { createInMemoryFileStorage, type InMemoryFileStorage } from '../fakes/inMemoryFileStorage';

interface SharedFile {
  content: string;
  fileName: string;
}

export interface TestFileServices extends FileServices {
  filePicker: FakeFilePicker;
  fileStorage: InMemoryFileStorage;
  fileSharing: FileSharing & { sharedFiles: SharedFile[] };
}

function FakeFileView({ label }: FileViewProps): ReactElement {
  return createElement(View, { accessibilityLabel: label, testID: 'file-view' });
}

export function createTestFileServices(): TestFileServices {
  const fileStorage = createInMemoryFileStorage();
  const sharedFiles: SharedFile[] = [];

  function recordSharedFile(content: string, fileName: string): Promise<void> {
    sharedFiles.push({ content, fileName });
    return Promise.resolve();
  }

  return {
    fileStorage,
    filePicker: createFakeFilePicker(fileStorage),
    mediaCompressor: {
      compressImage: uri => Promise.resolve(uri),
      compressVideo: uri => Promise.resolve(uri),
    },
    fileSharing: { sharedFiles, shareHtmlAsPdf: recordSharedFile, shareJson: recordSharedFile },
    PdfView: FakeFileView,
    VideoView: FakeFileView,
  };
}
