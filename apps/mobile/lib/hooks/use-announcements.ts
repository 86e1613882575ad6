import type { Announcement } from '@foyer/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { announcementsApi } from '../api/announcements';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';

/** Pinned first, then the newest. */
export const useAnnouncements = (): Paged<Announcement> =>
  usePaged([...keys.announcements, 'list'], announcementsApi.list);

export const useAnnouncement = (id: string): UseQueryResult<Announcement> =>
  useQuery({ queryKey: [...keys.announcements, id], queryFn: () => announcementsApi.detail(id) });

export const publishAnnouncement = command(announcementsApi.publish, keys.announcements);
export const setPinned = command(announcementsApi.setPinned, keys.announcements);
export const withdrawAnnouncement = command(announcementsApi.withdraw, keys.announcements);
