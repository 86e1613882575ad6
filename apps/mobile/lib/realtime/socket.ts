import type { ClientEvents, ServerEvents } from '@foyer/domain';
import { io, type Socket } from 'socket.io-client';
import { serverAddress } from '../device/server-address';
import { useSessionStore } from '../stores/session-store';

export const socket: Socket<ServerEvents, ClientEvents> = io(serverAddress, {
  autoConnect: false,
  // Long polling would need sticky sessions in front of several server processes.
  transports: ['websocket'],
  auth: (send) => send({ token: useSessionStore.getState().token }),
});

/** Stays in a record's room across reconnects, until the returned function is called. */
export function followRecord(recordId: string): () => void {
  const join = (): void => void socket.emit('record:join', { recordId });
  socket.on('connect', join);
  // Socket.IO would buffer an emit made while disconnected, and nothing may be queued.
  if (socket.connected) join();
  return () => {
    socket.off('connect', join);
    if (socket.connected) socket.emit('record:leave', { recordId });
  };
}
