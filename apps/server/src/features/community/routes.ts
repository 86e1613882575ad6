import {
  Attendee,
  CommunityEvent,
  EventInput,
  EventPatch,
  Group,
  GroupInput,
  GroupPatch,
  Member,
  pageOf,
  PageQuery,
  SignupResult,
} from '@foyer/domain';
import {
  createOnce,
  IdempotencyHeaders,
  IdParams,
  residentsOnly,
  staffOnly,
  type Routes,
} from '../../platform/http';
import { changeEvent, createEvent, getEvent, listEvents } from './events';
import {
  changeGroup,
  createGroup,
  getGroup,
  joinGroup,
  leaveGroup,
  listGroups,
  listMembers,
} from './groups';
import { joinEvent, leaveEvent, listAttendees } from './signups';

export const eventRoutes: Routes = (api, context) => {
  api.get(
    '/events',
    {
      schema: {
        summary: 'List events that have not ended',
        querystring: PageQuery,
        response: { 200: pageOf(CommunityEvent) },
      },
    },
    ({ actor, query }) => listEvents(context, actor, query.cursor),
  );

  api.post(
    '/events',
    {
      config: staffOnly,
      schema: {
        summary: 'Publish an event',
        headers: IdempotencyHeaders,
        body: EventInput,
        response: { 201: CommunityEvent },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createEvent(tx, call.actor, id, call.body),
      );
      return getEvent(context, call.actor, id);
    },
  );

  api.get(
    '/events/:id',
    { schema: { summary: 'Read an event', params: IdParams, response: { 200: CommunityEvent } } },
    ({ actor, params }) => getEvent(context, actor, params.id),
  );

  api.patch(
    '/events/:id',
    {
      config: staffOnly,
      schema: {
        summary: 'Change an event',
        params: IdParams,
        body: EventPatch,
        response: { 200: CommunityEvent },
      },
    },
    ({ actor, params, body }) => changeEvent(context, actor, params.id, body),
  );

  api.post(
    '/events/:id/signup',
    {
      config: residentsOnly,
      schema: {
        summary: 'Join an event or its waitlist',
        params: IdParams,
        response: { 200: SignupResult },
      },
    },
    ({ actor, params }) => joinEvent(context, actor, params.id),
  );

  api.delete(
    '/events/:id/signup',
    {
      config: residentsOnly,
      schema: { summary: 'Give up your place', params: IdParams, response: { 200: SignupResult } },
    },
    ({ actor, params }) => leaveEvent(context, actor, params.id),
  );

  api.get(
    '/events/:id/signups',
    {
      config: staffOnly,
      schema: {
        summary: 'List who is going or waiting',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(Attendee) },
      },
    },
    ({ actor, params, query }) => listAttendees(context, actor, params.id, query.cursor),
  );
};

export const groupRoutes: Routes = (api, context) => {
  const oneGroup = { params: IdParams, response: { 200: Group } };

  api.get(
    '/groups',
    {
      schema: {
        summary: 'List the groups',
        querystring: PageQuery,
        response: { 200: pageOf(Group) },
      },
    },
    ({ actor, query }) => listGroups(context, actor, query.cursor),
  );

  api.post(
    '/groups',
    {
      config: staffOnly,
      schema: {
        summary: 'Add a group',
        headers: IdempotencyHeaders,
        body: GroupInput,
        response: { 201: Group },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createGroup(tx, call.actor, id, call.body),
      );
      return getGroup(context, call.actor, id);
    },
  );

  api.get(
    '/groups/:id',
    { schema: { summary: 'Read a group', ...oneGroup } },
    ({ actor, params }) => getGroup(context, actor, params.id),
  );

  api.patch(
    '/groups/:id',
    { config: staffOnly, schema: { summary: 'Change a group', body: GroupPatch, ...oneGroup } },
    ({ actor, params, body }) => changeGroup(context, actor, params.id, body),
  );

  api.post(
    '/groups/:id/membership',
    { config: residentsOnly, schema: { summary: 'Join a group', ...oneGroup } },
    ({ actor, params }) => joinGroup(context, actor, params.id),
  );

  api.delete(
    '/groups/:id/membership',
    { config: residentsOnly, schema: { summary: 'Leave a group', ...oneGroup } },
    ({ actor, params }) => leaveGroup(context, actor, params.id),
  );

  api.get(
    '/groups/:id/members',
    {
      config: staffOnly,
      schema: {
        summary: "List a group's members",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(Member) },
      },
    },
    ({ actor, params, query }) => listMembers(context, actor, params.id, query.cursor),
  );
};
