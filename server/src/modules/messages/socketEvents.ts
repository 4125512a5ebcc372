import { readMessagesEventSchema, sendMessageEventSchema } from '@senda/domain';
import { defineSocketEvent, type SocketEvent } from '../../realtime/socketEvent';
import { writePatientData } from '../sync/patientWrite';
import { getMessageSender, markMessagesRead, sendMessage } from './service';

export const messageSocketEvents: SocketEvent[] = [
  defineSocketEvent({
    name: 'message:send',
    payload: sendMessageEventSchema,
    isWrite: true,
    handle: ({ services, actor, payload }) =>
      writePatientData(services, payload.patientId, write =>
        sendMessage(write, getMessageSender(actor), payload),
      ),
  }),
  defineSocketEvent({
    name: 'message:read',
    payload: readMessagesEventSchema,
    isWrite: false,
    handle: ({ services, actor, payload }) =>
      writePatientData(services, payload.patientId, write =>
        markMessagesRead(write, actor.kind === 'patient' ? 'patient' : 'team', payload),
      ),
  }),
];
