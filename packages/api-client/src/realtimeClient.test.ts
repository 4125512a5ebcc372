import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createRealtimeClient } from './realtimeClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

const READ_EVENT = {
  patientId: 'patient',
  messageIds: ['message'],
  readAt: '2027-01-12T07:00:00.000Z',
};

function setUpClient() {
  const emitWithAck = jest.fn();
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connected: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
    timeout: () => ({ emitWithAck }),
  });
  const createSocket = (io as jest.Mock).mockClear().mockReturnValue(socket);
  const api = {
    getAccessToken: jest.fn().mockReturnValue('first-token'),
    refreshAccessToken: jest.fn().mockResolvedValue('second-token'),
  };
  const client = createRealtimeClient({ url: 'https://senda.test', api });
  return { client, socket, api, emitWithAck, options: createSocket.mock.calls[0][1] };
}

it('sends the token of the moment in each handshake', () => {
  const { api, options } = setUpClient();
  const sendCredentials = jest.fn();
  api.getAccessToken.mockReturnValue('second-token');

  options.auth(sendCredentials);

  expect(sendCredentials).toHaveBeenCalledWith({ token: 'second-token' });
});

it.each(['connect_error', 'disconnect'])(
  'refreshes the token and reconnects after a %s from the server',
  async event => {
    const { socket, api } = setUpClient();

    socket.emit(event);
    await jest.runOnlyPendingTimersAsync();

    expect(api.refreshAccessToken).toHaveBeenCalledTimes(1);
    expect(socket.connect).toHaveBeenCalledTimes(1);
  },
);

it('leaves a lost connection to Socket.IO', async () => {
  const { socket, api } = setUpClient();
  socket.active = true;

  socket.emit('disconnect');
  await jest.runOnlyPendingTimersAsync();

  expect(api.refreshAccessToken).not.toHaveBeenCalled();
});

it('tries again when the refresh fails', async () => {
  const { socket, api } = setUpClient();
  api.refreshAccessToken.mockRejectedValueOnce(new Error('Offline'));

  socket.emit('connect_error');
  await jest.advanceTimersByTimeAsync(1001);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('does not reconnect once closed', async () => {
  const { client, socket } = setUpClient();

  socket.emit('connect_error');
  client.close();
  await jest.runOnlyPendingTimersAsync();

  expect(socket.connect).not.toHaveBeenCalled();
});

it('refuses an event while disconnected instead of buffering it', async () => {
  const { client, socket, emitWithAck } = setUpClient();
  socket.connected = false;

  await expect(client.markMessagesRead(READ_EVENT)).rejects.toMatchObject({
    code: 'network_error',
  });

  expect(emitWithAck).not.toHaveBeenCalled();
});

it('rejects with the error of an acknowledgement', async () => {
  const { client, emitWithAck } = setUpClient();
  emitWithAck.mockResolvedValue({
    error: { status: 404, code: 'not_found', message: 'No patient' },
  });

  await expect(client.markMessagesRead(READ_EVENT)).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});
