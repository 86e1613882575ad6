import type { Closure } from '@foyer/domain';
import { localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { deleteClosure, insertClosure, selectClosures } from './queries';

/** Those that are not over yet. */
export const listClosures = ({ db, now }: Context, { building }: Actor): Promise<Closure[]> =>
  selectClosures(db, {
    buildingId: building.id,
    since: localTimeAt(building.timezone, now()).date,
  });

export const createClosure = (
  { db }: Context,
  { building }: Actor,
  closure: Closure,
): Promise<void> => insertClosure(db, { ...closure, buildingId: building.id });

export async function removeClosure(
  { db }: Context,
  { building }: Actor,
  id: string,
): Promise<void> {
  found(await deleteClosure(db, building.id, id));
}
