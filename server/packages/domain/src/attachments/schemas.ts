import { z } from 'zod';
import { instantSchema, uuidSchema } from '../common';

const MAX_ATTACHMENT_MEGABYTES = 25;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_RECORD = 5;
export const MAX_FILE_NAME_LENGTH = 120;

const attachmentKindSchema = z.enum(['image', 'video', 'pdf']).meta({ id: 'AttachmentKind' });
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const attachmentParentTypeSchema = z
  .enum(['symptomReport', 'message'])
  .meta({ id: 'AttachmentParentType' });
export type AttachmentParentType = z.infer<typeof attachmentParentTypeSchema>;

/** Client UUIDs, so that a report or a message can name its files before they are uploaded. */
export const attachmentIdsSchema = z
  .array(uuidSchema)
  .max(MAX_ATTACHMENTS_PER_RECORD)
  .refine(ids => new Set(ids).size === ids.length, 'Expected distinct attachment ids');

export const storedFileSchema = z
  .object({
    id: uuidSchema,
    kind: attachmentKindSchema,
    /** Detected from the content; the uploader's declared type is ignored. */
    mimeType: z.string(),
    fileName: z.string(),
    sizeBytes: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'StoredFile' });
export type StoredFile = z.infer<typeof storedFileSchema>;

/** Exists only once the server holds the file. */
export const attachmentSchema = z
  .object({
    ...storedFileSchema.shape,
    parentType: attachmentParentTypeSchema,
    parentId: uuidSchema,
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;
