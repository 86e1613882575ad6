import type { NotificationCategory } from '@foyer/domain';
import type { QueryKey } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { checkConnection } from '../api/connection';
import { queryClient, refresh } from '../api/query-client';
import { socket } from '../realtime/socket';
import { keys } from './query-keys';
import { useOnline } from './use-online';
import { afterRequestChange } from './use-requests';
import { receiveMessage } from './use-thread';

const everything: QueryKey = [];

const outdatedBy: Record<NotificationCategory, QueryKey[]> = {
  requests: [keys.inbox],
  community: [keys.inbox, keys.community],
  announcements: [keys.inbox, keys.announcements],
};

// Events sent while the socket was down are gone, so every connection starts by refetching.
socket.on('connect', () => void refresh(everything));
socket.on('notification:new', ({ category }) => void refresh(...outdatedBy[category]));
socket.on(
  'status:changed',
  ({ recordId }) => void refresh(keys.request(recordId), ...afterRequestChange),
);
socket.on('thread:read', ({ recordId }) => void refresh(keys.request(recordId), keys.requestLists));
socket.on('message:new', (message) => {
  receiveMessage(message);
  void refresh(keys.request(message.recordId), keys.requestLists);
});

/**
 * Tabs stay mounted, and no event tells of an edited service, a pin or a request turning overdue. So
 * whatever has grown old is refetched once a new screen is drawn, and every minute.
 */
export function useRefreshOfOldData(): void {
  const pathname = usePathname();
  useEffect(() => {
    const refetchOld = (): Promise<void> =>
      queryClient.refetchQueries(
        { type: 'active', predicate: (query) => query.isStaleByTime(30_000) },
        { cancelRefetch: false },
      );
    const timer = setTimeout(refetchOld, 300);
    const repeat = setInterval(refetchOld, 60_000);
    return () => {
      clearTimeout(timer);
      clearInterval(repeat);
    };
  }, [pathname]);
}

/** Keeps the socket up while signed in and online. */
export function useLiveUpdates(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function onLost(): void {
      if (socket.active) return void checkConnection();
      // The server hung up on purpose, and Socket.IO won't retry. If it ended the session, this
      // call signs us out and says why.
      void refresh(keys.account);
      retry = setTimeout(() => socket.connect(), 3000);
    }

    socket.on('disconnect', onLost).on('connect_error', onLost).connect();
    return () => {
      clearTimeout(retry);
      socket.off('disconnect', onLost).off('connect_error', onLost).disconnect();
    };
  }, [online]);
}
