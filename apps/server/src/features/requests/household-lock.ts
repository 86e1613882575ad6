import type { Context } from '../../platform/context';
import { lockRow, prepared } from '../../platform/database';
import { Refusal } from '../../platform/errors';

const selectMovedOut = prepared((db, { id }: { id: string }) =>
  db.selectFrom('households').select('id').where('id', '=', id).where('movedOutAt', 'is not', null),
);

/** Waits for any move-out under way, which would not see a time that is held after it. */
export async function lockHousehold({ db }: Context, id: string): Promise<void> {
  await lockRow(db, 'households', id);
  const [movedOut] = await selectMovedOut(db, { id });
  if (movedOut) throw new Refusal('moved_out');
}
