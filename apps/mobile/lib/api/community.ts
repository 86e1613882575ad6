import type {
  Attendee,
  CommunityEvent,
  Created,
  EventInput,
  Group,
  GroupInput,
  Member,
  Page,
  SignupResult,
} from '@foyer/domain';
import { http, once } from './client';

export const communityApi = {
  events: (cursor?: string) => http.get<Page<CommunityEvent>>('/events', { cursor }),
  event: (id: string) => http.get<CommunityEvent>(`/events/${id}`),
  saveEvent: (id: string | undefined, input: EventInput, key: string) =>
    id
      ? http.patch<Created>(`/events/${id}`, input)
      : http.post<Created>('/events', input, once(key)),
  signUp: (id: string) => http.post<SignupResult>(`/events/${id}/signup`),
  cancelSignup: (id: string) => http.delete(`/events/${id}/signup`),
  attendees: (id: string, cursor?: string) =>
    http.get<Page<Attendee>>(`/events/${id}/signups`, { cursor }),
  groups: (cursor?: string) => http.get<Page<Group>>('/groups', { cursor }),
  group: (id: string) => http.get<Group>(`/groups/${id}`),
  saveGroup: (id: string | undefined, input: GroupInput, key: string) =>
    id
      ? http.patch<Created>(`/groups/${id}`, input)
      : http.post<Created>('/groups', input, once(key)),
  joinGroup: (id: string) => http.post(`/groups/${id}/membership`),
  leaveGroup: (id: string) => http.delete(`/groups/${id}/membership`),
  members: (id: string, cursor?: string) =>
    http.get<Page<Member>>(`/groups/${id}/members`, { cursor }),
};
