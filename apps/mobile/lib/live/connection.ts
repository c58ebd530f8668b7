import { io } from 'socket.io-client';

import { getServices } from '@/lib/services';

import type { Change } from './changes';

export const RECONNECT_DELAY_MS = 15_000;

type ConnectionListeners = {
  /** Also called after each reconnect. Changes are not replayed. */
  onConnect: () => void;
  onChange: (change: Change) => void;
  /** The server refused or closed the connection, possibly because `token` was revoked. */
  onRefusal: () => void;
};

/** Stays connected to the user's change events until the returned function is called. */
export function openConnection(token: string, listeners: ConnectionListeners): () => void {
  const socket = io(getServices().apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: RECONNECT_DELAY_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself after a network failure, but not after a refusal.
  function handleInterruption() {
    if (socket.active) return;
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    listeners.onRefusal();
  }

  socket.on('connect', listeners.onConnect);
  socket.on('change', listeners.onChange);
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', handleInterruption);

  return () => {
    clearTimeout(reconnectTimer);
    socket.off();
    socket.disconnect();
  };
}
