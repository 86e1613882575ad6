// The only code that writes a request's status, so every change has its step and its notice.
import { holdingStatuses, type Action, type Status } from '@foyer/domain';
import type { Actor, Resident } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { flag, type Row } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import { newId, readableCode } from '../../platform/ids';
import { excerptOf } from '../notifications';
import { attachToRequest } from '../photos';
import { closesAt } from './openness';
import { findRequest } from './presenting';
import {
  deleteLiftHolds,
  insertRequest,
  insertStep,
  selectFutureHolds,
  selectTimeline,
  updateIfUnchanged,
  type RequestRow,
} from './queries';
import { notifyOtherSide, roomsFollowing } from './telling';
import { alreadyDone, describeStep, type Step } from './wording';

const REFERENCE_LENGTH = 6;

export interface HeldTime {
  start: number;
  end: number;
  heldUntil: number;
}

interface NewRequest
  extends
    Pick<Row<'requests'>, 'id' | 'kind' | 'title' | 'status'>,
    Partial<Pick<Row<'requests'>, 'serviceId' | 'priority'>> {
  resident: Resident;
  /** The note or description. */
  text: string;
  time?: HeldTime;
  photos?: string[];
}

interface Move {
  action: Action;
  to: Status;
  reason?: string;
  time?: HeldTime;
}

async function recordStep(
  tx: Context,
  actor: Actor,
  request: RequestRow,
  step: Step,
  time?: HeldTime,
): Promise<void> {
  const { id, status, version, updatedAt } = request;
  await insertStep(tx.db, {
    ...step,
    id: newId(),
    requestId: id,
    version,
    to: status,
    start: time?.start ?? null,
    byUserId: actor.id,
    at: updatedAt,
  });
  await notifyOtherSide(tx, actor, request, describeStep(actor, request, step));
  tx.live.emit(roomsFollowing(request), 'status:changed', { recordId: id, status, version });
}

/** The caller adds the row of its own kind, in the same transaction. */
export async function openRequest(tx: Context, actor: Actor, draft: NewRequest): Promise<void> {
  const {
    resident,
    text,
    time,
    photos = [],
    serviceId = null,
    priority = 'normal',
    ...identity
  } = draft;
  const now = tx.now();
  const fields = {
    ...identity,
    ...(time ?? { start: null, end: null, heldUntil: null }),
    buildingId: actor.building.id,
    apartmentId: resident.apartmentId,
    householdId: resident.householdId,
    userId: resident.id,
    serviceId,
    priority,
    excerpt: excerptOf(text),
    version: 1,
    offered: 0 as const,
    unreadByStaff: 0,
    unreadByHousehold: 0,
    createdAt: now,
    updatedAt: now,
  };

  let inserted = false;
  while (!inserted) {
    inserted = await insertRequest(tx.db, {
      ...fields,
      closesAt: closesAt(fields),
      reference: readableCode(REFERENCE_LENGTH),
    });
  }
  await attachToRequest(tx, actor, photos, fields);
  await recordStep(
    tx,
    actor,
    await findRequest(tx, actor, draft.id),
    { action: 'create', from: null, reason: null },
    time,
  );
}

export async function staleRefusal({ db }: Context, id: string): Promise<Refusal> {
  const [, ...changes] = await selectTimeline(db, { id });
  const latest = changes.at(-1);
  return new Refusal('stale_request', latest && { message: alreadyDone(latest) });
}

export async function applyMove(
  tx: Context,
  actor: Actor,
  request: RequestRow,
  { action, to, reason, time }: Move,
): Promise<void> {
  const offerStands = action === 'reschedule' && actor.role === 'staff' && request.offered === 1;
  const changes = {
    ...time,
    status: to,
    version: request.version + 1,
    offered: flag(action === 'offer' || offerStands),
    updatedAt: tx.now(),
  };
  const moved = { ...request, ...changes };
  if (!(await updateIfUnchanged(tx.db, request, { ...changes, closesAt: closesAt(moved) }))) {
    throw await staleRefusal(tx, request.id);
  }
  if (request.kind === 'lift' && !holdingStatuses.includes(to))
    await deleteLiftHolds(tx.db, request.id);
  await recordStep(
    tx,
    actor,
    moved,
    { action, from: request.status, reason: reason || null },
    time,
  );
}

export async function cancelFutureRequests(
  tx: Context,
  actor: Actor,
  householdId: string,
  reason: string,
): Promise<void> {
  for (const request of await selectFutureHolds(tx.db, householdId, tx.now())) {
    await applyMove(tx, actor, request, { action: 'cancel', to: 'cancelled', reason });
  }
}
