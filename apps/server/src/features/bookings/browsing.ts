import { addDays, type Catalogue, type CatalogueService } from '@foyer/domain';
import { bookableDates, instantAt, localTimeAt, nextFreeSlot } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import {
  categoriesFor,
  listCategories,
  listClosures,
  listEveryService,
  onOfferTo,
  type BookableService,
} from '../catalogue';
import { LONGEST_HOLD } from '../requests';
import { selectHolds, selectRecentBookings } from './queries';
import { holdsByCapacity, loadRules, rulesFor } from './slots';

const NEAR_DAYS = 6;
const RECENT_SERVICES = 4;

/** Most services are free within the week, so one query of its holds serves nearly all of them. */
async function withNextFree(
  context: Context,
  actor: Actor,
  every: BookableService[],
): Promise<CatalogueService[]> {
  const now = context.now();
  const { id: buildingId, timezone } = actor.building;
  const nearDate = addDays(localTimeAt(timezone, now).date, NEAR_DAYS);
  const near = { start: now, end: instantAt(timezone, nearDate, '24:00') + LONGEST_HOLD };
  const holdsOf = holdsByCapacity(
    every,
    await selectHolds(context.db, 'building', buildingId, near),
  );
  const closures = await listClosures(context, actor);

  const listed: CatalogueService[] = [];
  for (const service of every.filter(onOfferTo(actor))) {
    const rules = rulesFor(actor, service, closures, holdsOf(service), now);
    const dates = bookableDates(rules);
    const nextFree = service.active
      ? (nextFreeSlot(rules, nearDate) ??
        nextFreeSlot(await loadRules(context, actor, service, dates)))
      : null;
    const { schedule, capacity, teamId, ...described } = service;
    listed.push({ ...described, nextFree, lastDate: dates.to });
  }
  return listed;
}

export async function browseCatalogue(context: Context, actor: Actor): Promise<Catalogue> {
  const services = await withNextFree(context, actor, await listEveryService(context, actor));
  const { householdId } = actor;
  const recent = householdId ? await selectRecentBookings(context.db, { householdId }) : [];
  const recentIds = [...new Set(recent.map(({ serviceId }) => serviceId))];

  return {
    categories: categoriesFor(actor, await listCategories(context, actor), services),
    services,
    recentServiceIds: recentIds
      .filter((id) => services.some((service) => service.id === id))
      .slice(0, RECENT_SERVICES),
    lastAccess:
      recent.find(({ userId, asksAccess }) => userId === actor.id && asksAccess)?.access ?? null,
  };
}
