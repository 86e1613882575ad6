import {
  Apartment,
  ApartmentInput,
  ApartmentPatch,
  Invite,
  InviteInput,
  pageOf,
  PageQuery,
  PeopleQuery,
  Person,
  ResetCode,
  SearchQuery,
} from '@foyer/domain';
import {
  adminsOnly,
  createOnce,
  IdempotencyHeaders,
  IdParams,
  noContent,
  staffOnly,
  type Routes,
} from '../../platform/http';
import { changeApartment, createApartment, getApartment, listApartments } from './apartments';
import { moveOut } from './households';
import { createInvite, getInvite, listInvites, reissueInvite, revokeInvite } from './invites';
import { deactivatePerson, listPeople, reactivatePerson, resetCodeFor } from './people';

export const apartmentRoutes: Routes = (api, context) => {
  api.get(
    '/apartments',
    {
      config: staffOnly,
      schema: {
        summary: 'List or search the apartments',
        querystring: SearchQuery,
        response: { 200: pageOf(Apartment) },
      },
    },
    ({ actor, query }) => listApartments(context, actor, query),
  );

  api.post(
    '/apartments',
    {
      config: adminsOnly,
      schema: {
        summary: 'Add an apartment',
        headers: IdempotencyHeaders,
        body: ApartmentInput,
        response: { 201: Apartment },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createApartment(tx, call.actor, id, call.body),
      );
      return getApartment(context, call.actor, id);
    },
  );

  api.get(
    '/apartments/:id',
    {
      config: adminsOnly,
      schema: { summary: 'Read an apartment', params: IdParams, response: { 200: Apartment } },
    },
    ({ actor, params }) => getApartment(context, actor, params.id),
  );

  api.patch(
    '/apartments/:id',
    {
      config: adminsOnly,
      schema: {
        summary: 'Change an apartment',
        params: IdParams,
        body: ApartmentPatch,
        response: { 200: Apartment },
      },
    },
    ({ actor, params, body }) => changeApartment(context, actor, params.id, body),
  );

  api.post(
    '/apartments/:id/move-out',
    {
      config: adminsOnly,
      schema: { summary: 'Move the household out', params: IdParams, response: noContent },
    },
    ({ actor, params }) => moveOut(context, actor, params.id),
  );
};

export const inviteRoutes: Routes = (api, context) => {
  api.get(
    '/invites',
    {
      config: adminsOnly,
      schema: {
        summary: 'List unused invites',
        querystring: PageQuery,
        response: { 200: pageOf(Invite) },
      },
    },
    ({ actor, query }) => listInvites(context, actor, query.cursor),
  );

  api.post(
    '/invites',
    {
      config: adminsOnly,
      schema: {
        summary: 'Invite a resident or a member of staff',
        headers: IdempotencyHeaders,
        body: InviteInput,
        response: { 201: Invite },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createInvite(tx, call.actor, id, call.body),
      );
      return getInvite(context, call.actor, id);
    },
  );

  api.post(
    '/invites/:id/reissue',
    {
      config: adminsOnly,
      schema: {
        summary: 'Give an invite a fresh code',
        params: IdParams,
        response: { 200: Invite },
      },
    },
    ({ actor, params }) => reissueInvite(context, actor, params.id),
  );

  api.post(
    '/invites/:id/revoke',
    {
      config: adminsOnly,
      schema: { summary: 'Revoke an invite', params: IdParams, response: noContent },
    },
    ({ actor, params }) => revokeInvite(context, actor, params.id),
  );
};

export const peopleRoutes: Routes = (api, context) => {
  api.get(
    '/users',
    {
      config: staffOnly,
      schema: {
        summary: 'List or search the people',
        querystring: PeopleQuery,
        response: { 200: pageOf(Person) },
      },
    },
    ({ actor, query }) => listPeople(context, actor, query),
  );

  api.post(
    '/users/:id/deactivate',
    {
      config: adminsOnly,
      schema: { summary: 'Deactivate an account', params: IdParams, response: { 200: Person } },
    },
    ({ actor, params }) => deactivatePerson(context, actor, params.id),
  );

  api.post(
    '/users/:id/reactivate',
    {
      config: adminsOnly,
      schema: { summary: 'Reactivate an account', params: IdParams, response: { 200: Person } },
    },
    ({ actor, params }) => reactivatePerson(context, actor, params.id),
  );

  api.post(
    '/users/:id/reset-code',
    {
      config: adminsOnly,
      schema: {
        summary: 'Issue a one-time reset code',
        params: IdParams,
        response: { 201: ResetCode },
      },
    },
    ({ actor, params }) => resetCodeFor(context, actor, params.id),
  );
};
