import { EventEmitter } from 'node:events';

import { io, type Socket } from 'socket.io-client';

import { provideTestServices } from '@/tests/services';

import { openConnection, RECONNECT_DELAY_MS } from './connection';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

/** `active` is Socket.IO's flag for a socket that reconnects by itself. */
function openFailingConnection({ active }: { active: boolean }) {
  provideTestServices();
  const methods = { connect: jest.fn(), disconnect: jest.fn(), off: jest.fn() };
  const socket = Object.assign(new EventEmitter(), { active, ...methods });
  jest.mocked(io).mockReturnValue(socket as unknown as Socket);
  const onRefusal = jest.fn();
  const close = openConnection('token', { onConnect: jest.fn(), onChange: jest.fn(), onRefusal });
  socket.emit('connect_error');
  return { socket, onRefusal, close };
}

test('a refused connection is tried again', () => {
  const { socket } = openFailingConnection({ active: false });
  jest.advanceTimersByTime(RECONNECT_DELAY_MS);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a network failure is not reported as a refusal', () => {
  expect(openFailingConnection({ active: true }).onRefusal).not.toHaveBeenCalled();
});

test('closing cancels the next attempt', () => {
  const { socket, close } = openFailingConnection({ active: false });
  close();
  jest.advanceTimersByTime(RECONNECT_DELAY_MS);
  expect(socket.connect).not.toHaveBeenCalled();
});
