import type { Message, Page } from '@foyer/domain';
import { isoInstant, localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { mapPage, type Row } from '../../platform/database';
import { rooms } from '../../platform/live';
import { excerptOf, markReadAbout } from '../notifications';
import {
  findRequest,
  notifyOtherSide,
  roomsFollowing,
  signature,
  type RequestRow,
} from '../requests';
import {
  addUnread,
  clearUnread,
  insertMessage,
  selectMessage,
  selectThread,
  type MessageRow,
} from './queries';

const present = (row: MessageRow, request: RequestRow, { building }: Actor): Message => ({
  id: row.id,
  recordType: request.kind,
  recordId: request.id,
  senderId: row.senderId,
  senderName: row.name,
  senderRole: row.role,
  body: row.body,
  at: isoInstant(row.at),
  atLocal: localTimeAt(building.timezone, row.at),
  clientKey: row.clientKey,
});

export async function listMessages(
  context: Context,
  actor: Actor,
  requestId: string,
  cursor?: string,
): Promise<Page<Message>> {
  const request = await findRequest(context, actor, requestId);
  return mapPage(await selectThread(context.db, requestId, cursor), (row) =>
    present(row, request, actor),
  );
}

export async function getMessage(context: Context, actor: Actor, id: string): Promise<Message> {
  const row = (await selectMessage(context.db, { id }))[0]!;
  return present(row, await findRequest(context, actor, row.requestId), actor);
}

export async function sendMessage(
  tx: Context,
  actor: Actor,
  draft: Omit<Row<'messages'>, 'senderId' | 'at'>,
): Promise<void> {
  const request = await findRequest(tx, actor, draft.requestId);
  const row = { ...draft, senderId: actor.id, at: tx.now() };
  await insertMessage(tx.db, row);
  await addUnread(tx.db, request.id, actor.role === 'staff' ? 'resident' : 'staff');

  tx.live.emit(
    roomsFollowing(request),
    'message:new',
    present({ ...row, name: actor.name, role: actor.role }, request, actor),
  );
  await notifyOtherSide(tx, actor, request, {
    title: `New message: ${request.title}`,
    body: `${signature(actor, request)}: ${excerptOf(row.body)}`,
  });
}

export const markThreadRead = (context: Context, actor: Actor, requestId: string): Promise<void> =>
  transact(context, async (tx) => {
    await findRequest(tx, actor, requestId);
    await clearUnread(tx.db, requestId, actor.role);
    await markReadAbout(tx, actor, requestId);
    tx.live.emit([rooms.sideOf(actor)], 'thread:read', { recordId: requestId });
  });
