import type { FilePicker, PickedFile } from '../../src/shared/services/fileServices';
import type { InMemoryFileStorage } from './inMemoryFileStorage';

type FileChoice = Partial<Pick<PickedFile, 'kind' | 'fileName'>> & { sizeBytes?: number };

export interface FakeFilePicker extends FilePicker {
  /** Sets what the user picks next, by default small photos. Without it the user cancels. */
  setNextFiles: (choices: FileChoice[]) => void;
}

export function createFakeFilePicker(storage: InMemoryFileStorage): FakeFilePicker {
  let nextFiles: PickedFile[] = [];
  let fileCount = 0;

  function createFile({
    kind = 'image',
    fileName = 'IMG_1.jpg',
    sizeBytes = 204_800,
  }: FileChoice): PickedFile {
    fileCount += 1;
    const uri = `file:///temporary/${fileCount}`;
    storage.sizeBytesByUri.set(uri, sizeBytes);
    return { uri, kind, fileName };
  }

  function takeNextFiles(): Promise<PickedFile[]> {
    return Promise.resolve(nextFiles.splice(0));
  }

  return {
    setNextFiles: choices => {
      nextFiles = choices.map(createFile);
    },
    captureWithCamera: takeNextFiles,
    pickFromGallery: takeNextFiles,
    pickPdf: takeNextFiles,
  };
}
