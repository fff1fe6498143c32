import { EventEmitter } from 'node:events';

/** Replaces the Socket.IO client. It stays disconnected; `emit` delivers an event to the app's listeners. */
export const standInSocket = Object.assign(new EventEmitter(), {
  connected: false,
  connect: () => standInSocket,
  disconnect: () => standInSocket,
});
