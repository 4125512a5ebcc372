import type { MessageSender } from '@senda/domain';
import {
  handleEach,
  createSingleOperationPlanner,
  type OperationHandlers,
  type OperationPlanners,
} from '../sync/operationHandler';
import type { PatientReader } from '../sync/patientStatements';
import { markMessagesRead, planMessage, sendMessage } from './service';

function getPatientSender({ id, userId, name }: PatientReader['patient']): MessageSender {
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

export const messageOperationPlanners: OperationPlanners = {
  'message.send': createSingleOperationPlanner(({ patient, now }, { payload, occurredAt }) =>
    Promise.resolve(
      planMessage(getPatientSender(patient), { ...payload, sentAt: occurredAt }, now),
    ),
  ),
};
