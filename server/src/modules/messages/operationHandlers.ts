import type { MessageSender } from '@senda/domain';
import { handleEach, type OperationHandlers } from '../sync/operationHandler';
import type { LockedPatient } from '../sync/patientWrite';
import { markMessagesRead, sendMessage } from './service';

function getPatientSender({ id, userId, name }: LockedPatient): MessageSender {
  if (userId === null) {
    throw new Error(`Patient ${id} pushed an operation without having an account`);
  }
  return { senderUserId: userId, senderName: name, senderRole: 'patient' };
}

export const messageOperationHandlers: OperationHandlers = {
  'message.send': handleEach((write, { payload, occurredAt }) =>
    sendMessage(write, getPatientSender(write.patient), { ...payload, sentAt: occurredAt }),
  ),
  'message.read': handleEach((write, { payload, occurredAt }) =>
    markMessagesRead(write, 'patient', { ...payload, readAt: occurredAt }),
  ),
};
