import type {
  BookingInput,
  IssueInput,
  LiftDay,
  LiftInput,
  Message,
  Page,
  RequestDetail,
  RequestState,
  RequestSummary,
  RescheduleInput,
  StatusInput,
} from '@foyer/domain';
import { http, once } from './client';

export type TimeMove = 'reschedule' | 'offer';

export const requestsApi = {
  list: (state: RequestState, cursor?: string) =>
    http.get<Page<RequestSummary>>('/requests', { state, cursor }),
  detail: (id: string) => http.get<RequestDetail>(`/requests/${id}`),
  book: (input: BookingInput, key: string) =>
    http.post<RequestDetail>('/bookings', input, once(key)),
  liftDay: (date: string) => http.get<LiftDay>('/lift-slots', { date }),
  reserveLift: (input: LiftInput, key: string) =>
    http.post<RequestDetail>('/lift-reservations', input, once(key)),
  reportIssue: (input: IssueInput, key: string) =>
    http.post<RequestDetail>('/issues', input, once(key)),
  changeStatus: (id: string, input: StatusInput) =>
    http.post<RequestDetail>(`/requests/${id}/status`, input),
  changeTime: (id: string, move: TimeMove, input: RescheduleInput) =>
    http.post<RequestDetail>(`/bookings/${id}/${move}`, input),
  markRead: (id: string) => http.post(`/requests/${id}/read`),
  messages: (id: string, cursor?: string) =>
    http.get<Page<Message>>(`/requests/${id}/messages`, { cursor }),
  sendMessage: (id: string, body: string, key: string) =>
    http.post<Message>(`/requests/${id}/messages`, { body }, once(key)),
};
