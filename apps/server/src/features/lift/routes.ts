import { DayQuery, LiftDay, LiftInput, RequestDetail } from '@foyer/domain';
import { createOnce, IdempotencyHeaders, residentsOnly, type Routes } from '../../platform/http';
import { getRequest } from '../requests';
import { listLiftSlots, reserveLift } from './lift';

export const liftRoutes: Routes = (api, context) => {
  api.get(
    '/lift-slots',
    {
      schema: {
        summary: "List a day's lift slots",
        querystring: DayQuery,
        response: { 200: LiftDay },
      },
    },
    ({ actor, query }) => listLiftSlots(context, actor, query.date),
  );

  api.post(
    '/lift-reservations',
    {
      config: residentsOnly,
      schema: {
        summary: 'Reserve the lift',
        headers: IdempotencyHeaders,
        body: LiftInput,
        response: { 201: RequestDetail },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        reserveLift(tx, call.actor, id, call.body),
      );
      return getRequest(context, call.actor, id);
    },
  );
};
