import type { z } from 'zod';
import { measurementOperationPayloads } from '../measurements/sync';
import { messageOperationPayloads } from '../messages/sync';
import { patientOperationPayloads } from '../patients/sync';
import { questionnaireOperationPayloads } from '../questionnaires/sync';
import { scheduleOperationPayloads } from '../schedule/sync';
import { symptomOperationPayloads } from '../symptoms/sync';

export const MAX_OPERATIONS_PER_PUSH = 100;

const payloadSchemas = {
  ...patientOperationPayloads,
  ...scheduleOperationPayloads,
  ...measurementOperationPayloads,
  ...questionnaireOperationPayloads,
  ...symptomOperationPayloads,
  ...messageOperationPayloads,
};

export type OperationType = keyof typeof payloadSchemas;
type PayloadByType = { [Type in OperationType]: z.infer<(typeof payloadSchemas)[Type]> };
export type PayloadOf<Type extends OperationType> = PayloadByType[Type];

/** One patient write. `id` is a client UUID that makes a replay harmless. */
export interface OperationOf<Type extends OperationType> {
  id: string;
  type: Type;
  occurredAt: string;
  payload: PayloadOf<Type>;
}

export type Operation = { [Type in OperationType]: OperationOf<Type> }[OperationType];

export const operationPayloadSchemas: { [Type in OperationType]: z.ZodType<PayloadOf<Type>> } =
  payloadSchemas;
export const OPERATION_TYPES = Object.keys(payloadSchemas) as OperationType[];
