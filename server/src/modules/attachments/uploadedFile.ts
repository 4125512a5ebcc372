import { promisify } from 'node:util';
import {
  findAttachmentKind,
  findFileSizeIssue,
  MAX_ATTACHMENT_BYTES,
  MAX_FILE_NAME_LENGTH,
  type AttachmentKind,
  type StoredFile,
} from '@senda/domain';
import type { Request, Response } from 'express';
import { fileTypeFromBuffer } from 'file-type';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { ApiError, parseInput } from '../../http/ApiError';
import { reencodeImage } from './images';
import { stripVideoMetadata } from './videoMetadata';

/** Enough for every accepted type; more would let file-type inflate archives. */
const SIGNATURE_BYTES = 512;

const textFieldsSchema = z.object({ fileName: z.string().optional() });

export const UPLOAD_BODY = {
  contentType: 'multipart/form-data',
  schema: textFieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
};

// Held in memory, so that no unencrypted copy reaches the disk.
const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_ATTACHMENT_BYTES + 1, files: 1, fields: 1, fieldSize: 2048 },
  }).single('file'),
);

export interface UploadedFile {
  content: Buffer;
  metadata: Omit<StoredFile, 'id' | 'createdAt'>;
}

function createSizeError(code: string): ApiError {
  const status = code === 'file_too_large' ? 413 : 400;
  return new ApiError(status, code, `file must have 1 to ${MAX_ATTACHMENT_BYTES} bytes`, 'file');
}

async function readFilePart(request: Request, response: Response): Promise<Express.Multer.File> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? createSizeError('file_too_large')
      : new ApiError(
          400,
          'malformed_request',
          'Expected a multipart body with one file part',
          'file',
        );
  }
  if (!request.file) {
    throw new ApiError(400, 'validation_failed', 'file is required', 'file');
  }
  const sizeIssue = findFileSizeIssue(request.file.size);
  if (sizeIssue) {
    throw createSizeError(sizeIssue);
  }
  return request.file;
}

/** Repairs a name instead of refusing it, and makes its extension match the content. */
function normalizeFileName(fileName: string, extension: string): string {
  const baseName = fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/[\p{C}\\/]/gu, ' ')
    .trim();
  const characters = Array.from(baseName || 'file');
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH - extension.length - 1).join('')}.${extension}`;
}

async function removeMetadata(kind: AttachmentKind, content: Buffer): Promise<Buffer> {
  try {
    if (kind === 'image') {
      return await reencodeImage(content);
    }
    return kind === 'video' ? stripVideoMetadata(content) : content;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(422, 'file_unreadable', `file is not a valid ${kind}`, 'file');
  }
}

/** Reads the request's file, types it by its content and removes its location metadata. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  allowedKinds: readonly AttachmentKind[],
): Promise<UploadedFile> {
  const part = await readFilePart(request, response);
  const fields = parseInput(textFieldsSchema, request.body, 'body');
  const detectedType = await fileTypeFromBuffer(part.buffer.subarray(0, SIGNATURE_BYTES)).catch(
    () => undefined,
  );
  const kind = detectedType && findAttachmentKind(detectedType.mime, allowedKinds);
  if (!detectedType || !kind) {
    throw new ApiError(
      415,
      'file_type_unsupported',
      `file must be one of: ${allowedKinds.join(', ')}`,
      'file',
    );
  }
  const content = await removeMetadata(kind, part.buffer);
  const storedType = kind === 'image' ? { mime: 'image/jpeg', ext: 'jpg' } : detectedType;
  const fileName = normalizeFileName(fields.fileName ?? part.originalname, storedType.ext);
  return {
    content,
    metadata: { kind, fileName, mimeType: storedType.mime, sizeBytes: content.length },
  };
}
