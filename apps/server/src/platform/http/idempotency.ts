import { text } from '@foyer/domain';
import * as z from 'zod';
import type { Actor } from '../actor';
import { transact, type Context } from '../context';
import { prepareInsert } from '../database';
import { Refusal } from '../errors';
import { newId, sha256 } from '../ids';

export const IdempotencyHeaders = z.looseObject({ 'idempotency-key': text(200).optional() });

interface CreateCall {
  actor: Actor;
  url: string;
  headers: z.output<typeof IdempotencyHeaders>;
  body: unknown;
}

const claimKey = prepareInsert('idempotencyKeys', { skipDuplicate: true });

/**
 * Runs `create` in a transaction with a new id, and returns that id. If the caller has used this
 * Idempotency-Key before, it returns the id made then. The key commits with the record, so a
 * simultaneous repeat waits for the first call, and a refused call leaves its key unspent.
 */
export function createOnce(
  context: Context,
  { actor, url, headers, body }: CreateCall,
  create: (tx: Context, id: string) => Promise<void>,
): Promise<string> {
  const key = headers['idempotency-key'];
  const recordId = newId();

  return transact(context, async (tx) => {
    if (key) {
      const fingerprint = sha256(JSON.stringify([url, body]));
      const claimed = await claimKey(tx.db, { userId: actor.id, key, fingerprint, recordId });
      if (!claimed) {
        const first = await tx.db
          .selectFrom('idempotencyKeys')
          .select(['fingerprint', 'recordId'])
          .where('userId', '=', actor.id)
          .where('key', '=', key)
          .executeTakeFirstOrThrow();
        if (first.fingerprint === fingerprint) return first.recordId;
        throw new Refusal('key_reused', { recordId: first.recordId });
      }
    }
    await create(tx, recordId);
    return recordId;
  });
}
