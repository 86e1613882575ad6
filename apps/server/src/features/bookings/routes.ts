import {
  BookingInput,
  Catalogue,
  Misfit,
  pageOf,
  PageQuery,
  RequestDetail,
  RescheduleInput,
  SlotDays,
  SlotPreviewInput,
  SlotsQuery,
} from '@foyer/domain';
import {
  createOnce,
  IdempotencyHeaders,
  IdParams,
  noContent,
  staffOnly,
  type Routes,
} from '../../platform/http';
import { getRequest } from '../requests';
import { createBooking, moveBooking } from './bookings';
import { browseCatalogue } from './browsing';
import { keepBooking, listMisfits } from './misfits';
import { listServiceSlots, previewSlots } from './slots';

export const bookingRoutes: Routes = (api, context) => {
  api.get(
    '/catalogue',
    {
      schema: { summary: 'Read the catalogue, with next free times', response: { 200: Catalogue } },
    },
    ({ actor }) => browseCatalogue(context, actor),
  );

  api.get(
    '/services/:id/slots',
    {
      schema: {
        summary: "List a service's free slots",
        params: IdParams,
        querystring: SlotsQuery,
        response: { 200: SlotDays },
      },
    },
    ({ actor, params, query }) => listServiceSlots(context, actor, params.id, query),
  );

  api.post(
    '/slot-preview',
    {
      config: staffOnly,
      schema: {
        summary: 'See the slots that a schedule would give',
        body: SlotPreviewInput,
        response: { 200: SlotDays },
      },
    },
    ({ actor, body }) => previewSlots(context, actor, body),
  );

  api.post(
    '/bookings',
    {
      schema: {
        summary: 'Book a service',
        headers: IdempotencyHeaders,
        body: BookingInput,
        response: { 201: RequestDetail },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createBooking(tx, call.actor, id, call.body),
      );
      return getRequest(context, call.actor, id);
    },
  );

  const move = { params: IdParams, body: RescheduleInput, response: { 200: RequestDetail } };

  api.post(
    '/bookings/:id/reschedule',
    { schema: { summary: 'Move a booking to another time', ...move } },
    ({ actor, params, body }) => moveBooking(context, actor, params.id, 'reschedule', body),
  );

  api.post(
    '/bookings/:id/offer',
    { config: staffOnly, schema: { summary: 'Offer the household another time', ...move } },
    ({ actor, params, body }) => moveBooking(context, actor, params.id, 'offer', body),
  );

  api.get(
    '/misfits',
    {
      config: staffOnly,
      schema: {
        summary: 'List bookings that no longer fit the hours or capacity',
        querystring: PageQuery,
        response: { 200: pageOf(Misfit) },
      },
    },
    ({ actor, query }) => listMisfits(context, actor, query.cursor),
  );

  api.post(
    '/bookings/:id/keep',
    {
      config: staffOnly,
      schema: {
        summary: 'Keep a booking that no longer fits',
        params: IdParams,
        response: noContent,
      },
    },
    ({ actor, params }) => keepBooking(context, actor, params.id),
  );
};
