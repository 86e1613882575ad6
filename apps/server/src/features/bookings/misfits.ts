import { MINUTE, type Misfit, type Page } from '@foyer/domain';
import { findMisfits } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { mapPage, wholeList } from '../../platform/database';
import { listClosures, listEveryService } from '../catalogue';
import { presentSummary } from '../requests';
import { findBooking } from './bookings';
import { selectHolds, selectPageOf, selectUpcomingVisits, updateKept } from './queries';
import { holdsByCapacity, rulesFor } from './slots';

/** By booking id, without those that staff have chosen to keep. */
async function misfitCauses(context: Context, actor: Actor): Promise<Map<string, Misfit['cause']>> {
  const { db } = context;
  const now = context.now();
  const services = await listEveryService(context, actor);
  const closures = await listClosures(context, actor);
  const future = { start: now, end: Number.MAX_SAFE_INTEGER };
  const holdsOf = holdsByCapacity(
    services,
    await selectHolds(db, 'building', actor.building.id, future),
  );
  const visits = await selectUpcomingVisits(db, actor.building.id, now);

  const misfits = services.flatMap((service) =>
    findMisfits(
      rulesFor(actor, service, closures, holdsOf(service), now),
      visits
        .filter(({ serviceId }) => serviceId === service.id)
        .map((visit) => ({ ...visit, bufferMin: (visit.heldUntil - visit.end) / MINUTE })),
    ),
  );
  return new Map(
    misfits
      .filter(
        ({ booking, cause }) => booking.keptStart !== booking.start || booking.keptCause !== cause,
      )
      .map(({ booking, cause }) => [booking.id, cause]),
  );
}

export async function listMisfits(
  context: Context,
  actor: Actor,
  cursor?: string,
): Promise<Page<Misfit>> {
  const causes = await misfitCauses(context, actor);
  if (causes.size === 0) return wholeList([]);
  const page = await selectPageOf(context.db, [...causes.keys()], cursor);
  return mapPage(page, (row) => ({
    ...presentSummary(row, actor, context.now()),
    cause: causes.get(row.id)!,
  }));
}

export async function keepBooking(context: Context, actor: Actor, id: string): Promise<void> {
  const { start } = await findBooking(context, actor, id);
  const cause = (await misfitCauses(context, actor)).get(id);
  if (cause) await updateKept(context.db, id, { keptStart: start, keptCause: cause });
}
