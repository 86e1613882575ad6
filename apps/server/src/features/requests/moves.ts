import {
  allowedMoves,
  Reason,
  statusLabels,
  type RequestDetail,
  type RequestFacts,
  type StatusInput,
  type Transition,
} from '@foyer/domain';
import * as z from 'zod';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { parseInput, Refusal } from '../../platform/errors';
import { applyMove, staleRefusal } from './lifecycle';
import { findRequest, getRequest, presentSummary } from './presenting';
import type { RequestRow } from './queries';

const WithReason = z.object({ reason: Reason });
const LONG_AGO = 0;

type Wanted = (move: Transition) => boolean;

function whyNot(facts: RequestFacts, { role }: Actor, wanted: Wanted, now: number): Refusal {
  if (role === 'resident' && allowedMoves(facts, role, LONG_AGO).some(wanted)) {
    return facts.recordType === 'issue'
      ? new Refusal('move_not_allowed', {
          message: 'It is too late to reopen this. Report it as a new issue',
        })
      : new Refusal('past_cutoff');
  }
  if (role === 'resident' && allowedMoves(facts, 'staff', now).some(wanted)) {
    return new Refusal('forbidden', { message: 'Only the concierge can do this' });
  }
  if (facts.offered)
    return new Refusal('move_not_allowed', {
      message: 'The resident has yet to answer the offered time',
    });
  const status = statusLabels[facts.status].toLowerCase();
  return new Refusal('move_not_allowed', {
    message: `This request is ${status}, and can't be changed in that way now`,
  });
}

/** The transition that the caller means, provided that their screen was current and it is theirs to make. */
export async function permitMove(
  context: Context,
  actor: Actor,
  request: RequestRow,
  seen: Partial<Pick<RequestRow, 'status' | 'start' | 'version'>>,
  wanted: Wanted,
): Promise<Transition> {
  const { status = request.status, start = request.start, version = request.version } = seen;
  if (status !== request.status || start !== request.start || version !== request.version) {
    throw await staleRefusal(context, request.id);
  }
  const now = context.now();
  const facts = presentSummary(request, actor, now);
  const move = allowedMoves(facts, actor.role, now).find(wanted);
  if (!move) throw whyNot(facts, actor, wanted, now);
  return move;
}

export const changeStatus = (
  context: Context,
  actor: Actor,
  id: string,
  { from, to, reason, version }: StatusInput,
): Promise<RequestDetail> =>
  transact(context, async (tx) => {
    const request = await findRequest(tx, actor, id);
    const { action, needsReason } = await permitMove(
      tx,
      actor,
      request,
      { status: from, version },
      (move) => move.to === to && !move.movesTime,
    );
    if (needsReason) parseInput(WithReason, { reason });
    await applyMove(tx, actor, request, { action, to, reason });
    return getRequest(tx, actor, id);
  });
