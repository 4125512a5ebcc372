import type { SendMessageEvent } from '@senda/domain';
import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import { ApiError } from './apiError';
import { MessageOutbox } from './messageOutbox';

jest.useFakeTimers();

const [FIRST_MESSAGE, SECOND_MESSAGE] = [createMessage(1), createMessage(2)];

async function sendBothMessages(firstError?: ApiError) {
  const sendMessage = jest.fn(async ({ messageId }: SendMessageEvent) =>
    createMessage(9, { id: messageId }),
  );
  if (firstError) {
    sendMessage.mockRejectedValueOnce(firstError);
  }
  const outbox = new MessageOutbox();
  outbox.addMessage(FIRST_MESSAGE);
  outbox.addMessage(SECOND_MESSAGE);
  outbox.setSocket({
    isConnected: () => true,
    subscribeToConnection: () => () => undefined,
    sendMessage,
  });
  await jest.advanceTimersByTimeAsync(1000);
  return {
    sentIds: sendMessage.mock.calls.map(([event]) => event.messageId),
    statuses: outbox.getEntries().map(entry => entry.status),
  };
}

it('sends held messages in order once it has a socket', async () => {
  expect(await sendBothMessages()).toEqual({
    sentIds: [FIRST_MESSAGE.id, SECOND_MESSAGE.id],
    statuses: ['sent', 'sent'],
  });
});

it('repeats an unacknowledged message, with the same id, before the next one', async () => {
  const { sentIds } = await sendBothMessages(new ApiError(0, 'timeout', 'No acknowledgement'));

  expect(sentIds).toEqual([FIRST_MESSAGE.id, FIRST_MESSAGE.id, SECOND_MESSAGE.id]);
});

it('marks a refused message as failed and goes on', async () => {
  const { statuses } = await sendBothMessages(new ApiError(404, 'not_found', 'No patient'));

  expect(statuses).toEqual(['failed', 'sent']);
});
