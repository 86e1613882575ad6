// Feeds the slot engine from the database. The engine alone decides what is free.
import { addDays, type Closure, type SlotDays, type SlotsQuery } from '@foyer/domain';
import {
  holdsSpan,
  judgeStart,
  listSlots,
  localTimeAt,
  type SlotRules,
  type Span,
} from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { lockRow } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import { findService, listClosures, type BookableService } from '../catalogue';
import { findRequest } from '../requests';
import { selectHolds, type Hold } from './queries';

const PREVIEW_DAYS = 14;

type Bookable = Pick<BookableService, 'schedule' | 'durationMin' | 'capacity'>;

export const rulesFor = (
  { building, role }: Actor,
  { schedule, durationMin, capacity }: Bookable,
  closures: Closure[],
  holds: Span[],
  now: number,
): SlotRules => ({
  zone: building.timezone,
  schedule,
  durationMin,
  capacity,
  closures,
  holds,
  now,
  ignoreNotice: role === 'staff',
});

/** Sorts a building's holds by the team or service whose capacity they draw on. */
export function holdsByCapacity(
  services: BookableService[],
  holds: Hold[],
): (service: BookableService) => Hold[] {
  const ownerOf = new Map(services.map(({ id, teamId }) => [id, teamId ?? id]));
  const byOwner = new Map([...ownerOf.values()].map((owner) => [owner, [] as Hold[]]));
  for (const hold of holds) byOwner.get(ownerOf.get(hold.serviceId)!)?.push(hold);
  return ({ id }) => byOwner.get(ownerOf.get(id)!)!;
}

export async function loadRules(
  context: Context,
  actor: Actor,
  service: BookableService,
  { from, to, movingId }: SlotsQuery,
): Promise<SlotRules> {
  const rules = rulesFor(actor, service, await listClosures(context, actor), [], context.now());
  const holds = await selectHolds(
    context.db,
    service.teamId ? 'team' : 'service',
    service.teamId ?? service.id,
    holdsSpan(rules, from, to),
  );
  return { ...rules, holds: holds.filter(({ id }) => id !== movingId) };
}

export async function listServiceSlots(
  context: Context,
  actor: Actor,
  serviceId: string,
  query: SlotsQuery,
): Promise<SlotDays> {
  const service = await findService(context, actor, serviceId);
  const moving = query.movingId ? await findRequest(context, actor, query.movingId) : undefined;
  if (!service.active && moving?.serviceId !== serviceId) throw new Refusal('service_archived');

  const rules = await loadRules(context, actor, service, query);
  return { days: listSlots(rules, query.from, query.to), capacity: service.capacity };
}

export async function previewSlots(
  context: Context,
  actor: Actor,
  draft: Omit<Bookable, 'capacity'>,
): Promise<SlotDays> {
  const { capacity } = draft.schedule;
  const rules = rulesFor(
    actor,
    { ...draft, capacity },
    await listClosures(context, actor),
    [],
    context.now(),
  );
  const today = localTimeAt(rules.zone, rules.now).date;
  return {
    days: listSlots({ ...rules, ignoreNotice: false }, today, addDays(today, PREVIEW_DAYS - 1)),
    capacity,
  };
}

/** Until the transaction ends, nobody else can claim the capacity that this service draws on. */
export async function lockService(tx: Context, actor: Actor, id: string): Promise<BookableService> {
  await lockRow(tx.db, 'services', id);
  const service = await findService(tx, actor, id);
  if (service.teamId) await lockRow(tx.db, 'teams', service.teamId);
  return service;
}

export async function requireFreeStart(
  tx: Context,
  actor: Actor,
  service: BookableService,
  start: number,
  movingId?: string,
): Promise<void> {
  const { date } = localTimeAt(actor.building.timezone, start);
  const refusal = judgeStart(
    await loadRules(tx, actor, service, { from: date, to: date, movingId }),
    start,
  );
  if (refusal) throw new Refusal(refusal);
}
