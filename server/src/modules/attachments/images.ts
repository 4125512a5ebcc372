import sharp from 'sharp';
import { ApiError } from '../../http/ApiError';

/** A small file can declare a picture that needs gigabytes of memory to decode. */
const MAX_INPUT_PIXELS = 65_000_000;
const STORED_SIDE_PIXELS = 2560;
const THUMBNAIL_SIDE_PIXELS = 480;
const JPEG_QUALITY = 85;

// The cache would keep decoded patient photographs in memory after an erasure.
sharp.cache(false);

/** sharp writes no metadata, so the EXIF orientation is applied to the pixels first. */
function encodeJpeg(image: Buffer, maxSidePixels: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns a JPEG that holds the pixels of `image` and none of its metadata. */
export async function reencodeImage(image: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(image, { limitInputPixels: false }).metadata();
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      413,
      'image_too_large',
      `file has more than ${MAX_INPUT_PIXELS} pixels`,
      'file',
    );
  }
  return encodeJpeg(image, STORED_SIDE_PIXELS);
}

export function createThumbnail(image: Buffer): Promise<Buffer> {
  return encodeJpeg(image, THUMBNAIL_SIDE_PIXELS);
}
