import type { MediaCompressor } from '../../../src/shared/services/fileServices';
import { readBlob } from './indexedDbFileStorage';

const MAX_SIDE_PIXELS = 2048;

async function compressImage(uri: string): Promise<string> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

/** Videos pass through unchanged, metadata included. */
export const canvasMediaCompressor: MediaCompressor = {
  compressImage,
  compressVideo: uri => Promise.resolve(uri),
};
