import type { Category } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { lockRow, uniqueName, unlessNameInUse } from '../../platform/database';
import { found, invalid, Refusal } from '../../platform/errors';
import {
  deleteCategory,
  insertCategory,
  selectCategories,
  selectServices,
  updateCategory,
} from './queries';

type CategoryFields = Pick<Category, 'name' | 'icon'>;

export const listCategories = ({ db }: Context, { building }: Actor): Promise<Category[]> =>
  selectCategories(db, { buildingId: building.id });

/** Residents see only those that hold a service on offer. */
export const categoriesFor = (
  { role }: Actor,
  categories: Category[],
  services: { categoryId: string }[],
): Category[] =>
  role === 'staff'
    ? categories
    : categories.filter(({ id }) => services.some(({ categoryId }) => categoryId === id));

export const getCategory = async (context: Context, actor: Actor, id: string): Promise<Category> =>
  found((await listCategories(context, actor)).find((category) => category.id === id));

export async function createCategory(
  context: Context,
  actor: Actor,
  id: string,
  { name, icon }: CategoryFields,
): Promise<void> {
  const sort = ((await listCategories(context, actor)).at(-1)?.sort ?? -1) + 1;
  await unlessNameInUse(
    insertCategory(context.db, {
      id,
      buildingId: actor.building.id,
      ...uniqueName(name),
      icon,
      sort,
    }),
  );
}

export async function changeCategory(
  context: Context,
  actor: Actor,
  id: string,
  patch: Partial<CategoryFields>,
): Promise<Category> {
  const category = { ...(await getCategory(context, actor, id)), ...patch };
  await unlessNameInUse(
    updateCategory(context.db, id, { ...uniqueName(category.name), icon: category.icon }),
  );
  return category;
}

export const removeCategory = (context: Context, actor: Actor, id: string): Promise<void> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'categories', id);
    await getCategory(tx, actor, id);
    const services = await selectServices(tx.db, { buildingId: actor.building.id });
    if (services.some(({ categoryId }) => categoryId === id)) throw new Refusal('category_in_use');
    await deleteCategory(tx.db, id);
  });

/** Any that `ids` leaves out follow in their present order. */
export const orderCategories = (context: Context, actor: Actor, ids: string[]): Promise<void> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'buildings', actor.building.id);
    const known = (await listCategories(tx, actor)).map(({ id }) => id);
    if (ids.some((id) => !known.includes(id)))
      throw invalid('ids', "One of these categories doesn't exist");
    for (const [sort, id] of [...new Set([...ids, ...known])].entries())
      await updateCategory(tx.db, id, { sort });
  });
