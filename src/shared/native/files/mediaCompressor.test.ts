import { Video } from 'react-native-compressor';
import { paths } from '../../../../test/fakes/fakeBlobUtil';
import { nativeMediaCompressor } from './mediaCompressor';

const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn(async () => ({ uri: 'file:///tmp/result.jpg' })),
};
const mockContext = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => mockImage };

jest.mock('react-native-blob-util', () => ({
  ...jest.requireActual<object>('../../../../test/fakes/fakeBlobUtil'),
}));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function compressImage(width: number, height: number): Promise<void> {
  Object.assign(mockImage, { width, height });
  await nativeMediaCompressor.compressImage('file:///tmp/source');
}

beforeEach(() => {
  jest.clearAllMocks();
  paths.add('/tmp/source');
});

describe('nativeMediaCompressor', () => {
  it('limits the longer side of a photo', async () => {
    await compressImage(3000, 4000);

    expect(mockContext.resize).toHaveBeenCalledWith({ height: 2048 });
  });

  it('converts a small photo to JPEG without enlarging it', async () => {
    await compressImage(800, 600);

    expect(mockContext.resize).not.toHaveBeenCalled();
    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('deletes the original photo, which still holds its location', async () => {
    await compressImage(800, 600);

    expect(paths.has('/tmp/source')).toBe(false);
  });

  it('keeps a video that the compressor returns unchanged', async () => {
    jest.mocked(Video).compress.mockResolvedValue('file:///tmp/source');

    await nativeMediaCompressor.compressVideo('file:///tmp/source', jest.fn());

    expect(paths.has('/tmp/source')).toBe(true);
  });
});
