import type { Notification } from './schemas/notifications';
import type { Message, Status } from './schemas/requests';

/** `push` is false when the person has turned this category off, or has no push token. */
export type LiveNotification = Notification & { push: boolean };

export interface ServerEvents {
  'message:new': (message: Message) => void;
  /** Also sent when a request is made or moves to another time. */
  'status:changed': (change: { recordId: string; status: Status; version: number }) => void;
  'notification:new': (notification: LiveNotification) => void;
  /** Someone on the listener's own side has opened the thread. */
  'thread:read': (thread: { recordId: string }) => void;
}

type RoomRequest = (room: { recordId: string }, ack?: (result: { ok: boolean }) => void) => void;

export interface ClientEvents {
  'record:join': RoomRequest;
  'record:leave': RoomRequest;
}
