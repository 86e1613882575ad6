import type { LiveNotification, Notification } from '@foyer/domain';

type Handler = (notification: Notification) => void;
type Unsubscribe = () => void;

export interface PushGateway {
  /** The token to save on the account, or null when permission is denied. */
  register(): Promise<string | null>;
  /** A push that arrived while the app is in view. */
  onReceive(handler: Handler): Unsubscribe;
  /** A push that the person opened from the system's own alert. */
  onOpen?(handler: Handler): Unsubscribe;
}

export interface PushSource {
  on(event: 'notification:new', listener: (notification: LiveNotification) => void): unknown;
  off(event: 'notification:new', listener: (notification: LiveNotification) => void): unknown;
}

/** Push with no vendor: the server's own events, for as long as the socket is up. */
export const localPushGateway = (source: PushSource): PushGateway => ({
  register: async () => 'local',
  onReceive(handler) {
    const deliver = (notification: LiveNotification): void => {
      if (notification.push) handler(notification);
    };
    source.on('notification:new', deliver);
    return () => source.off('notification:new', deliver);
  },
});
