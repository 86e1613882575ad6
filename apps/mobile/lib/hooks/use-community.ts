import type { Attendee, CommunityEvent, Group, Member } from '@foyer/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { communityApi } from '../api/community';
import { shortLived } from '../api/query-client';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';

export const useEvents = (): Paged<CommunityEvent> =>
  usePaged([...keys.community, 'events'], communityApi.events);

export const useEvent = (id: string): UseQueryResult<CommunityEvent> =>
  useQuery({
    queryKey: [...keys.community, 'event', id],
    queryFn: () => communityApi.event(id),
    staleTime: 0,
  });

export const useAttendees = (id: string): Paged<Attendee> =>
  usePaged([...keys.community, 'attendees', id], (cursor) => communityApi.attendees(id, cursor));

export const useGroups = (): Paged<Group> =>
  usePaged([...keys.community, 'groups'], communityApi.groups);

/** Never cached: it fills an editor, which must not start from an old copy. */
export const useGroup = (id: string): UseQueryResult<Group> =>
  useQuery({
    queryKey: [...keys.community, 'group', id],
    queryFn: () => communityApi.group(id),
    ...shortLived,
    gcTime: 0,
  });

export const useMembers = (id: string): Paged<Member> =>
  usePaged([...keys.community, 'members', id], (cursor) => communityApi.members(id, cursor));

export const saveEvent = command(communityApi.saveEvent, keys.community);
export const signUp = command(communityApi.signUp, keys.community);
export const cancelSignup = command(communityApi.cancelSignup, keys.community);
export const saveGroup = command(communityApi.saveGroup, keys.community);
export const joinGroup = command(communityApi.joinGroup, keys.community);
export const leaveGroup = command(communityApi.leaveGroup, keys.community);
