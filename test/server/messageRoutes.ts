import { ApiError, type Schemas } from '@senda/api-client';
import {
  createPendingMessage,
  isMessageUnread,
  type Message,
  type SendMessageEvent,
} from '@senda/domain';
import type { InMemoryServer } from './inMemoryServer';
import type { SocketHandlers } from './inMemorySocket';

const DEFAULT_PAGE_SIZE = 50;

function createMessage(
  server: InMemoryServer,
  sender: Schemas['Account'],
  event: SendMessageEvent,
): Message {
  const messages = server.listRecords('message');
  const senderRole = sender.kind === 'patient' ? 'patient' : sender.role;
  const newMessage = {
    ...createPendingMessage(
      event,
      { senderUserId: sender.userId, senderName: sender.name, senderRole },
      messages.length + 1,
    ),
    receivedAt: server.clock.now().toISOString(),
  };
  return messages.find(message => message.id === event.messageId) ?? newMessage;
}

export function createSocketHandlers(
  server: InMemoryServer,
  getAccount: () => Schemas['Account'],
): SocketHandlers {
  return {
    sendMessage: event => {
      const outcome = server.forcedOutcomes.get('message.send');
      if (outcome) {
        throw new ApiError(
          outcome.status === 'failed' ? 500 : 400,
          outcome.code ?? '',
          'message:send was refused',
        );
      }
      const message = createMessage(server, getAccount(), event);
      server.data.saveRecords({ message: [message] });
      server.emitEvent('message:new', { patientId: event.patientId, messageId: message.id });
      return message;
    },

    markMessagesRead: event => {
      const side = getAccount().kind === 'patient' ? 'patient' : 'team';
      const messages = server
        .listRecords('message')
        .filter(message => event.messageIds.includes(message.id) && isMessageUnread(message, side));
      server.data.saveRecords({
        message: messages.map(message => ({ ...message, readAt: event.readAt })),
      });
      server.emitEvent('message:read', event);
      return null;
    },
  };
}

export function addMessageRoutes(server: InMemoryServer): void {
  server.operationHandlers['message.send'] = ({ payload, occurredAt }, { patient }) => {
    const event = { ...payload, patientId: patient.id, sentAt: occurredAt };
    return { message: [createMessage(server, server.accounts.patient, event)] };
  };

  server.addRoute('get', '/messages', ({ query }) => {
    const { since, before = Infinity, limit = DEFAULT_PAGE_SIZE } = query;
    const changedIds = new Set(server.data.listChangesSince(since ?? 0).map(record => record.id));
    const messages = server
      .listRecords('message')
      .filter(message => changedIds.has(message.id) && message.sequence < before);
    const items = since === undefined ? messages.slice(-limit) : messages;
    return { items, hasMore: items.length < messages.length, cursor: server.data.version };
  });

  server.addRoute('get', '/messages/unread-count', () => ({
    unreadCount: server.listRecords('message').filter(message => isMessageUnread(message, 'team'))
      .length,
  }));

  server.addRoute('get', '/message-threads', () => {
    const { id: patientId, name: patientName, recordNumber } = server.getPatient();
    const messages = server.listRecords('message');
    const unreadCount = messages.filter(message => isMessageUnread(message, 'team')).length;
    const items = messages
      .slice(-1)
      .map(lastMessage => ({ patientId, patientName, recordNumber, unreadCount, lastMessage }));
    return { items, hasMore: false };
  });
}
