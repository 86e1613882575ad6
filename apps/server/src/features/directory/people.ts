import type { Page, PeopleQuery, Person, ResetCode } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { lockRow, mapPage } from '../../platform/database';
import { found, Refusal } from '../../platform/errors';
import { deactivateUsers, issueResetCode, reactivateUser } from '../accounts';
import { countActiveAdmins, selectPeople, selectPerson, type PersonRow } from './people-queries';

const present = (row: PersonRow): Person => ({
  id: row.id,
  name: row.name,
  email: row.email,
  phone: row.phone,
  role: row.role,
  isAdmin: Boolean(row.isAdmin),
  apartmentId: row.apartmentId,
  unitLabel: row.unitLabel,
  active: Boolean(row.active),
  movedOut: row.movedOutAt !== null,
});

const findPerson = async ({ db }: Context, { building }: Actor, id: string): Promise<PersonRow> =>
  found(await selectPerson(db, building.id, id));

export const listPeople = async (
  { db }: Context,
  { building }: Actor,
  query: PeopleQuery,
): Promise<Page<Person>> => mapPage(await selectPeople(db, building.id, query), present);

export const deactivatePerson = (context: Context, actor: Actor, id: string): Promise<Person> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'buildings', actor.building.id);
    const person = await findPerson(tx, actor, id);
    await deactivateUsers(tx, [id]);
    if ((await countActiveAdmins(tx.db, actor.building.id)) === 0) throw new Refusal('last_admin');
    return present({ ...person, active: 0 });
  });

export const reactivatePerson = (context: Context, actor: Actor, id: string): Promise<Person> =>
  transact(context, async (tx) => {
    const { householdId } = await findPerson(tx, actor, id);
    if (householdId) await lockRow(tx.db, 'households', householdId);
    const person = await findPerson(tx, actor, id);
    if (person.movedOutAt !== null) throw new Refusal('moved_out');
    if (!person.active) await reactivateUser(tx, id);
    return present({ ...person, active: 1 });
  });

export async function resetCodeFor(context: Context, actor: Actor, id: string): Promise<ResetCode> {
  const person = await findPerson(context, actor, id);
  // Not `inactive`, which would sign the admin out.
  if (!person.active)
    throw new Refusal('move_not_allowed', { message: 'Reactivate this account first' });
  return { code: await issueResetCode(context, person) };
}
