import {
  QueueFilter,
  type Page,
  type QueuePage,
  type RequestKind,
  type RequestState,
} from '@foyer/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../platform/actor';
import {
  ascending,
  byNumber,
  byText,
  contains,
  descending,
  fetchPage,
  prepared,
  type Db,
  type SortKey,
} from '../../platform/database';
import { NEVER } from './openness';
import { requests, scopeOf, type RequestRow } from './queries';

type Condition = RawBuilder<boolean>;

const byId = byText('id');
const urgentFirst: SortKey = {
  expression: sql`case priority when 'urgent' then 0 else 1 end`,
  type: 'number',
};
const undatedLast: SortKey = {
  expression: sql`coalesce(start, ${sql.lit(NEVER)})`,
  type: 'number',
};

const queueOrder = ascending(urgentFirst, byNumber('createdAt'), byId);
const soonestFirst = ascending(undatedLast, byId);
const newestFirst = descending(byNumber('createdAt'), byId);
const lastClosedFirst = descending(byNumber('closesAt'), byId);

export interface ListFilter {
  state?: RequestState;
  kind?: RequestKind;
  cursor?: string;
}

export function selectList(
  db: Db,
  actor: Actor,
  { state, kind, cursor }: ListFilter,
  now: number,
): Promise<Page<RequestRow>> {
  const [column, owner] = scopeOf(actor);
  const all = requests(db)
    .where(column, '=', owner)
    .$if(kind !== undefined, (query) => query.where('kind', '=', kind!));
  if (!state) return fetchPage(all, newestFirst, cursor);
  if (state === 'closed')
    return fetchPage(all.where('closesAt', '<=', now), lastClosedFirst, cursor);

  const open = all.where('closesAt', '>', now);
  if (state === 'upcoming') return fetchPage(open.where('end', '>', now), soonestFirst, cursor);
  return fetchPage(open, actor.role === 'staff' ? queueOrder : soonestFirst, cursor);
}

// Each side names the building, so that each can use an index of its own.
const inQueue = (buildingId: string, now: number): Condition => sql`(
  ("buildingId" = ${buildingId} and "closesAt" > ${now}) or
  ("buildingId" = ${buildingId} and "unreadByStaff" > 0))`;

const queueFilters = (now: number): Record<QueueFilter, Condition> => ({
  all: sql`true`,
  needs_action: sql`(status = 'submitted'
    or (status = 'requested' and (offered = 0 or start < ${now}))
    or (status = 'confirmed' and kind = 'booking' and "end" < ${now}))`,
  unread: sql`"unreadByStaff" > 0`,
  booking: sql`kind = 'booking'`,
  lift: sql`kind = 'lift'`,
  issue: sql`kind = 'issue'`,
});

const matchesSearch = (buildingId: string, typed: string): Condition => sql`id in (
  select id from requests
    where "buildingId" = ${buildingId} and reference = ${typed.replace(/^#/, '').toUpperCase()}
  union all
  select id from requests where "userId" in (
    select users.id from users join apartments on apartments.id = users."apartmentId"
    where users."buildingId" = ${buildingId}
      and (${contains('users.searchText', typed)} or ${contains('apartments.searchText', typed)})))`;

export function selectQueue(
  db: Db,
  buildingId: string,
  { filter, q, cursor }: { filter: QueueFilter; q?: string; cursor?: string },
  now: number,
): Promise<Page<RequestRow>> {
  const filtered = requests(db).where(queueFilters(now)[filter]);
  return q
    ? fetchPage(filtered.where(matchesSearch(buildingId, q)), newestFirst, cursor)
    : fetchPage(filtered.where(inQueue(buildingId, now)), queueOrder, cursor);
}

export const countQueue = prepared<{ buildingId: string; now: number }, QueuePage['counts']>(
  (db, { buildingId, now }) =>
    db
      .selectFrom('requests')
      .select(
        QueueFilter.options.map((name) =>
          sql<number>`count(*) filter (where ${queueFilters(now)[name]})`.as(name),
        ),
      )
      .where(inQueue(buildingId, now)),
);
