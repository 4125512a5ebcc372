import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativeFilePicker } from './filePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: (error: object) => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
}));

describe('nativeFilePicker', () => {
  it('keeps a captured photo out of the gallery', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    await nativeFilePicker.captureWithCamera('image');

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ mediaType: 'photo', saveToPhotos: false }),
    );
  });

  it('rejects when the library resolves with an errorCode', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(nativeFilePicker.captureWithCamera('video')).rejects.toThrow('camera_unavailable');
  });

  it('recognises a video that has no type by its duration', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        { uri: 'file:///1', type: 'image/jpg' },
        { uri: 'file:///2', duration: 0 },
      ],
    });

    expect(await nativeFilePicker.pickFromGallery(2)).toMatchObject([
      { kind: 'image' },
      { kind: 'video' },
    ]);
  });

  it('returns a local copy of a PDF under its original name', async () => {
    (pick as jest.Mock).mockResolvedValue([{ uri: 'content://1', name: 'Blood test.pdf' }]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'success', sourceUri: 'content://1', localUri: 'file:///copy' },
      ]);

    expect(await nativeFilePicker.pickPdf()).toEqual([
      { uri: 'file:///copy', kind: 'pdf', fileName: 'Blood test.pdf' },
    ]);
  });

  it('returns no file when the document picker is cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeFilePicker.pickPdf()).toEqual([]);
  });
});
