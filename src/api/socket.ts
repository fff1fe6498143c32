import { io, type Socket } from 'socket.io-client';

import { getSession } from '@/stores/session';

import { apiClient } from './client';
import type { Schemas } from './types';

let socket: Socket | undefined;

/** The app's one Socket.IO connection. `useLiveConnection` opens and closes it. */
export function getSocket(): Socket {
  socket ??= io(apiClient.defaults.baseURL, {
    autoConnect: false,
    // WebSocket alone needs no sticky sessions behind a load balancer.
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getSession()?.token }),
  });
  return socket;
}

/** Calls `listener` when a record of `type` changes, and on each connection, since events may have been missed. */
export function subscribeToChanges(type: Schemas['EventType'], listener: () => void): () => void {
  function handleEvent(event: Schemas['LiveEvent']): void {
    if (event.type === type) listener();
  }

  getSocket().on('changed', handleEvent).on('connect', listener);
  return () => void getSocket().off('changed', handleEvent).off('connect', listener);
}
