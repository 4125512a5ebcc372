import { defineRecord } from '../sync/definitions';
import { alertReceiptSchema } from './schemas';

export const alertRecordDefinitions = {
  alertReceipt: defineRecord({
    schema: alertReceiptSchema,
    getSortKey: receipt => receipt.raisedAt,
    getGroupKey: receipt => receipt.sourceId,
  }),
};
