import { z } from 'zod';
import { professionalRoleSchema } from '../accounts';
import { attachmentIdsSchema } from '../attachments';
import { createTextSchema, instantSchema, uuidSchema } from '../common';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGES_PER_READ = 100;

export const senderRoleSchema = z
  .enum(['patient', ...professionalRoleSchema.options])
  .meta({ id: 'SenderRole' });
export type SenderRole = z.infer<typeof senderRoleSchema>;

export const messageSchema = z
  .object({
    id: uuidSchema,
    patientId: uuidSchema,
    /** Position in the thread, in order of arrival. Client clocks do not affect it. */
    sequence: z.int(),
    senderUserId: uuidSchema,
    senderName: z.string(),
    senderRole: senderRoleSchema,
    body: z.string(),
    attachmentIds: z.array(uuidSchema),
    sentAt: instantSchema,
    /** Null only on the sender's device, until the server has stored the message. */
    receivedAt: instantSchema.nullable(),
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageDraftSchema = z
  .object({
    messageId: uuidSchema,
    body: createTextSchema(MAX_MESSAGE_LENGTH, 0),
    attachmentIds: attachmentIdsSchema,
  })
  .refine(draft => draft.body !== '' || draft.attachmentIds.length > 0, {
    path: ['body'],
    message: 'Expected a body or at least one attachment',
  });
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const messageReadSchema = z.object({
  messageIds: z.array(uuidSchema).min(1).max(MAX_MESSAGES_PER_READ),
});

export const sendMessageEventSchema = messageDraftSchema.safeExtend({
  patientId: uuidSchema,
  sentAt: instantSchema,
});
export type SendMessageEvent = z.infer<typeof sendMessageEventSchema>;

export const readMessagesEventSchema = messageReadSchema.extend({
  patientId: uuidSchema,
  readAt: instantSchema,
});
export type ReadMessagesEvent = z.infer<typeof readMessagesEventSchema>;
