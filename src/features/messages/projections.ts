import { createPendingMessage } from '@senda/domain';
import type { Projections } from '../sync/projection';

export const messageProjections: Projections = {
  'message.send': async ({ payload, occurredAt }, { store, patient, userId }) => {
    if (await store.getRecord('message', payload.messageId)) {
      return {};
    }
    const [lastMessage] = await store.listRecords('message', { order: 'desc', limit: 1 });
    const message = createPendingMessage(
      { ...payload, patientId: patient.id, sentAt: occurredAt },
      { senderUserId: userId, senderName: patient.name, senderRole: 'patient' },
      (lastMessage?.sequence ?? 0) + 1,
    );
    return { message: [message] };
  },

  'message.read': async ({ payload, occurredAt }, { store }) => {
    const messages = await Promise.all(
      payload.messageIds.map(messageId => store.getRecord('message', messageId)),
    );
    return {
      message: messages
        .filter(message => message !== null)
        .map(message => ({ ...message, readAt: message.readAt ?? occurredAt })),
    };
  },
};
