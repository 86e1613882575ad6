import type { Role } from '../schemas/accounts';
import type { Action, RequestKind, RequestSummary, Status } from '../schemas/requests';

export type RequestFacts = Pick<
  RequestSummary,
  'recordType' | 'status' | 'offered' | 'start' | 'cancelBy' | 'reopenUntil'
>;

type Condition = (request: RequestFacts, now: number) => boolean;

export interface Transition {
  action: Action;
  by: Role;
  from: Status[];
  to: Status;
  when?: Condition;
  needsReason?: true;
  /** Takes a new start, so it has a route of its own and is not a plain change of status. */
  movesTime?: true;
}

const until = (deadline: string | null, now: number): boolean =>
  deadline !== null && now <= Date.parse(deadline);

const notOffered: Condition = (request) => !request.offered;
const started: Condition = ({ start }, now) => start !== null && now >= Date.parse(start);
const offerStands: Condition = (request, now) => request.offered && !started(request, now);
const reopenable: Condition = ({ reopenUntil }, now) => until(reopenUntil, now);
// The household never chose an offered time, so the cutoff doesn't bind them to it.
const inTime: Condition = (request, now) => request.offered || until(request.cancelBy, now);

/** A booking or lift reservation in one of these holds its time. */
export const holdingStatuses: Status[] = ['requested', 'confirmed'];

// prettier-ignore
const lift: Transition[] = [
  { action: 'confirm', by: 'staff',    from: ['requested'],   to: 'confirmed', when: notOffered },
  { action: 'decline', by: 'staff',    from: ['requested'],   to: 'declined',  needsReason: true },
  { action: 'cancel',  by: 'staff',    from: holdingStatuses, to: 'cancelled', needsReason: true },
  { action: 'cancel',  by: 'resident', from: holdingStatuses, to: 'cancelled', when: inTime },
];

// prettier-ignore
const booking: Transition[] = [
  { action: 'accept',     by: 'resident', from: ['requested'],   to: 'confirmed', when: offerStands },
  { action: 'complete',   by: 'staff',    from: ['confirmed'],   to: 'completed', when: started },
  { action: 'offer',      by: 'staff',    from: ['requested'],   to: 'requested', movesTime: true },
  { action: 'reschedule', by: 'staff',    from: ['requested'],   to: 'requested', movesTime: true },
  { action: 'reschedule', by: 'staff',    from: ['confirmed'],   to: 'confirmed', movesTime: true },
  { action: 'reschedule', by: 'resident', from: holdingStatuses, to: 'requested', movesTime: true, when: inTime },
  ...lift,
];

// prettier-ignore
const issue: Transition[] = [
  { action: 'acknowledge',    by: 'staff',    from: ['submitted'],   to: 'acknowledged' },
  { action: 'start',          by: 'staff',    from: ['submitted', 'acknowledged', 'awaiting_resident'], to: 'in_progress' },
  { action: 'resolve',        by: 'staff',    from: ['in_progress', 'awaiting_resident'], to: 'resolved' },
  { action: 'await_resident', by: 'staff',    from: ['in_progress'], to: 'awaiting_resident' },
  { action: 'close',          by: 'staff',    from: ['resolved'],    to: 'closed' },
  { action: 'reopen',         by: 'resident', from: ['resolved'],    to: 'in_progress', when: reopenable },
];

export const transitions: Record<RequestKind, Transition[]> = { booking, lift, issue };

/** What someone in this role may do now. The app draws its buttons from it; the server enforces it. */
export const allowedMoves = (request: RequestFacts, role: Role, now: number): Transition[] =>
  transitions[request.recordType].filter(
    ({ by, from, when }) =>
      by === role && from.includes(request.status) && (when?.(request, now) ?? true),
  );

/** Whether only the cutoff keeps the household from cancelling. */
export const isPastCutoff = (request: RequestFacts, now: number): boolean =>
  holdingStatuses.includes(request.status) && !inTime(request, now);
