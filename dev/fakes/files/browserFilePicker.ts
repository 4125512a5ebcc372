import type { AttachmentKind } from '@senda/domain';
import type { FilePicker, PickedFile } from '../../../src/shared/services/fileServices';

function getKind(file: File): AttachmentKind {
  if (file.type === 'application/pdf') {
    return 'pdf';
  }
  return file.type.startsWith('video/') ? 'video' : 'image';
}

function chooseFiles(accept: string, maxFileCount: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxFileCount > 1,
  });
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () =>
      resolve(
        Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          kind: getKind(file),
          fileName: file.name,
        })),
      ),
    );
    input.click();
  });
}

/** The browser's file chooser plays the camera, the gallery and the document picker. */
export const browserFilePicker: FilePicker = {
  captureWithCamera: kind => chooseFiles(`${kind}/*`, 1),
  pickFromGallery: maxFileCount => chooseFiles('image/*,video/*', maxFileCount),
  pickPdf: () => chooseFiles('application/pdf', 1),
};
