import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../../services/fileServices';

/** A compressed video of this length stays well under the upload limit. */
const MAX_VIDEO_SECONDS = 45;
const PDF_FILE_NAME = 'document.pdf';

function convertResponse(response: ImagePickerResponse): PickedFile[] {
  if (response.errorCode) {
    throw new Error(`Image picker failed with errorCode ${response.errorCode}`);
  }
  return (response.assets ?? []).flatMap(({ uri, type, duration, fileName }): PickedFile[] => {
    // `type` can be missing, but only a video has a duration.
    const kind = type?.startsWith('video/') || duration !== undefined ? 'video' : 'image';
    return uri ? [{ uri, kind, fileName: fileName ?? kind }] : [];
  });
}

async function pickPdf(): Promise<PickedFile[]> {
  try {
    const [document] = await pick({ mode: 'import', type: [types.pdf] });
    // Android returns a content URI that stops working when the activity ends.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: PDF_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return [{ uri: copy.localUri, kind: 'pdf', fileName: document.name ?? PDF_FILE_NAME }];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export const nativeFilePicker: FilePicker = {
  captureWithCamera: async kind =>
    convertResponse(
      await launchCamera({
        mediaType: kind === 'image' ? 'photo' : 'video',
        durationLimit: MAX_VIDEO_SECONDS,
        // A clinical picture must not reach the gallery, which often syncs to a cloud account.
        saveToPhotos: false,
      }),
    ),
  pickFromGallery: async maxFileCount =>
    convertResponse(await launchImageLibrary({ mediaType: 'mixed', selectionLimit: maxFileCount })),
  pickPdf,
};
