import { defineRecord } from '../sync/definitions';
import { attachmentSchema } from './schemas';

export const attachmentRecordDefinitions = {
  attachment: defineRecord({
    schema: attachmentSchema,
    getSortKey: attachment => attachment.createdAt,
    getGroupKey: attachment => attachment.parentId,
  }),
};
