import type {
  Apartment,
  ApartmentInput,
  Building,
  BuildingSettings,
  Invite,
  InviteInput,
  Page,
  PeopleQuery,
  Person,
  ResetCode,
} from '@foyer/domain';
import { http } from './client';

export const directoryApi = {
  apartments: (q: string, cursor?: string) =>
    http.get<Page<Apartment>>('/apartments', { q, cursor }),
  addApartment: (input: ApartmentInput) => http.post('/apartments', input),
  editApartment: (id: string, input: ApartmentInput) => http.patch(`/apartments/${id}`, input),
  moveOut: (id: string) => http.post(`/apartments/${id}/move-out`),
  invites: (cursor?: string) => http.get<Page<Invite>>('/invites', { cursor }),
  invite: (input: InviteInput) => http.post<Invite>('/invites', input),
  reissueInvite: (id: string) => http.post<Invite>(`/invites/${id}/reissue`),
  revokeInvite: (id: string) => http.post(`/invites/${id}/revoke`),
  people: (query: PeopleQuery) => http.get<Page<Person>>('/users', query),
  deactivate: (id: string) => http.post(`/users/${id}/deactivate`),
  reactivate: (id: string) => http.post(`/users/${id}/reactivate`),
  issueResetCode: (id: string) => http.post<ResetCode>(`/users/${id}/reset-code`),
  editBuilding: (settings: BuildingSettings) => http.patch<Building>('/building', settings),
};
