import { createMessage } from '../../../server/packages/domain/src/messages/test/factories';
import { createLifecycle } from '../runtime/lifecycle';
import { createTeamOutbox } from './teamOutbox';

/** Returns the function with which the next user's socket sends. */
async function signInAfterForcedSignOut(nextUserId: string) {
  const lifecycle = createLifecycle();
  const sendMessage = jest.fn(async () => createMessage(1));
  const socket = { isConnected: () => true, subscribeToConnection: jest.fn(), sendMessage };
  const connection = { getSocket: () => socket, subscribe: jest.fn() };
  const outbox = createTeamOutbox({ connection, lifecycle, getUserId: () => nextUserId });
  const [[notifySocketChange]] = connection.subscribe.mock.calls;
  outbox.addMessage(createMessage(1, { senderUserId: 'author' }));

  await lifecycle.clearData({ userId: 'author', keepsUnsent: true });
  notifySocketChange();

  return sendMessage;
}

it('sends a held reply when its author signs in again', async () => {
  expect(await signInAfterForcedSignOut('author')).toHaveBeenCalledTimes(1);
});

it('does not send a held reply as another user', async () => {
  expect(await signInAfterForcedSignOut('colleague')).not.toHaveBeenCalled();
});
