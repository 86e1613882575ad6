import {
  holdingStatuses,
  type Page,
  type QueuePage,
  type QueueQuery,
  type RequestSummary,
} from '@foyer/domain';
import { instantAt } from '@foyer/domain/scheduling';
import type * as z from 'zod';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { mapPage, wholeList } from '../../platform/database';
import { countQueue, selectList, selectQueue, type ListFilter } from './list-queries';
import { presentSummary } from './presenting';
import { selectOverlapping, type RequestRow } from './queries';

const summarise = (page: Page<RequestRow>, actor: Actor, now: number): Page<RequestSummary> =>
  mapPage(page, (row) => presentSummary(row, actor, now));

export async function listRequests(
  { db, now }: Context,
  actor: Actor,
  filter: ListFilter,
): Promise<Page<RequestSummary>> {
  return summarise(await selectList(db, actor, filter, now()), actor, now());
}

export async function listQueue(
  { db, now }: Context,
  actor: Actor,
  query: z.output<typeof QueueQuery>,
): Promise<QueuePage> {
  const buildingId = actor.building.id;
  const page = await selectQueue(db, buildingId, query, now());
  const [counts] = await countQueue(db, { buildingId, now: now() });
  return { ...summarise(page, actor, now()), counts: counts! };
}

export async function listDay(
  { db, now }: Context,
  actor: Actor,
  date: string,
): Promise<Page<RequestSummary>> {
  const { id, timezone } = actor.building;
  const day = {
    start: instantAt(timezone, date, '00:00'),
    end: instantAt(timezone, date, '24:00'),
  };
  const rows = await selectOverlapping(db, id, day, [...holdingStatuses, 'completed']);
  return summarise(wholeList(rows), actor, now());
}
