import {
  DayQuery,
  pageOf,
  QueuePage,
  QueueQuery,
  RequestDetail,
  RequestsQuery,
  RequestSummary,
  StatusInput,
} from '@foyer/domain';
import { IdParams, staffOnly, type Routes } from '../../platform/http';
import { listDay, listQueue, listRequests } from './lists';
import { changeStatus } from './moves';
import { getRequest } from './presenting';

const lists = [
  { path: '/requests', summary: 'List requests of every kind', kind: undefined },
  { path: '/bookings', summary: 'List bookings', kind: 'booking' },
  { path: '/lift-reservations', summary: 'List lift reservations', kind: 'lift' },
  { path: '/issues', summary: 'List issues', kind: 'issue' },
] as const;

export const requestRoutes: Routes = (api, context) => {
  for (const { path, summary, kind } of lists) {
    api.get(
      path,
      {
        schema: { summary, querystring: RequestsQuery, response: { 200: pageOf(RequestSummary) } },
      },
      ({ actor, query }) => listRequests(context, actor, { ...query, kind }),
    );
  }

  api.get(
    '/requests/:id',
    {
      schema: {
        summary: 'Read a request and its timeline',
        params: IdParams,
        response: { 200: RequestDetail },
      },
    },
    ({ actor, params }) => getRequest(context, actor, params.id),
  );

  api.post(
    '/requests/:id/status',
    {
      schema: {
        summary: "Change a request's status",
        params: IdParams,
        body: StatusInput,
        response: { 200: RequestDetail },
      },
    },
    ({ actor, params, body }) => changeStatus(context, actor, params.id, body),
  );

  api.get(
    '/queue',
    {
      config: staffOnly,
      schema: {
        summary: "List or search the desk's work",
        querystring: QueueQuery,
        response: { 200: QueuePage },
      },
    },
    ({ actor, query }) => listQueue(context, actor, query),
  );

  api.get(
    '/calendar',
    {
      config: staffOnly,
      schema: {
        summary: "List a day's bookings and lift reservations",
        querystring: DayQuery,
        response: { 200: pageOf(RequestSummary) },
      },
    },
    ({ actor, query }) => listDay(context, actor, query.date),
  );
};
