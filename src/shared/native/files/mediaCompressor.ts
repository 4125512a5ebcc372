import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';
import type { MediaCompressor } from '../../services/fileServices';
import { convertUriToPath, deletePath } from './filePaths';

const MAX_IMAGE_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;
const MAX_VIDEO_SIDE_PIXELS = 1280;

async function deleteSource(sourceUri: string, resultUri: string): Promise<void> {
  const sourcePath = convertUriToPath(sourceUri);
  // The video compressor returns its input when it has nothing to gain.
  if (sourcePath !== convertUriToPath(resultUri)) {
    // The source is in the temporary directory, which the system cleans if this fails.
    await deletePath(sourcePath).catch(() => undefined);
  }
}

async function compressImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can ignore the EXIF orientation.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_IMAGE_SIDE_PIXELS) {
    const isLandscape = original.width >= original.height;
    context.resize(
      isLandscape ? { width: MAX_IMAGE_SIDE_PIXELS } : { height: MAX_IMAGE_SIDE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    await deleteSource(uri, result.uri);
    return result.uri;
  } finally {
    // Five decoded camera photos would exhaust memory before the garbage collector frees them.
    [image, original, context].forEach(sharedObject => sharedObject.release());
  }
}

async function compressVideo(uri: string, onProgress: (fraction: number) => void): Promise<string> {
  const options = { compressionMethod: 'auto', maxSize: MAX_VIDEO_SIDE_PIXELS } as const;
  const resultUri = await Video.compress(uri, options, onProgress);
  await deleteSource(uri, resultUri);
  return resultUri;
}

export const nativeMediaCompressor: MediaCompressor = { compressImage, compressVideo };
