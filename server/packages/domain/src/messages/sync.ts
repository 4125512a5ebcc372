import { defineRecord } from '../sync/definitions';
import { messageDraftSchema, messageReadSchema, messageSchema } from './schemas';
import { isMessageUnread } from './thread';

const SEQUENCE_DIGIT_COUNT = 10;

/** Group key of the team's messages that the patient has not read. */
export const UNREAD_MESSAGE_GROUP = 'unread';

export const messageRecordDefinitions = {
  message: defineRecord({
    schema: messageSchema,
    getSortKey: message => String(message.sequence).padStart(SEQUENCE_DIGIT_COUNT, '0'),
    getGroupKey: message => (isMessageUnread(message, 'patient') ? UNREAD_MESSAGE_GROUP : ''),
  }),
};

export const messageOperationPayloads = {
  'message.send': messageDraftSchema.meta({ id: 'MessageDraft' }),
  'message.read': messageReadSchema.meta({ id: 'MessageRead' }),
};
