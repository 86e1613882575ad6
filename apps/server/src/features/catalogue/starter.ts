import { foldForSearch, ServiceInput } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { lockRow } from '../../platform/database';
import { newId } from '../../platform/ids';
import { createCategory, listCategories } from './categories';
import { createService, listServices } from './services';
import { starterCatalogue, starterTeam } from './starter-catalogue';
import { createTeam, listTeams } from './teams';

async function idByName(
  existing: { id: string; name: string }[],
  name: string,
  create: (id: string) => Promise<void>,
): Promise<string> {
  const match = existing.find((item) => foldForSearch(item.name) === foldForSearch(name));
  if (match) return match.id;
  const id = newId();
  await create(id);
  return id;
}

/** Adds whatever the building doesn't have by that name yet. */
export const addStarterCatalogue = (context: Context, actor: Actor): Promise<void> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'buildings', actor.building.id);
    const categories = await listCategories(tx, actor);
    const services = await listServices(tx, actor);
    const teamId = await idByName(await listTeams(tx, actor), starterTeam.name, (id) =>
      createTeam(tx, actor, id, starterTeam),
    );

    for (const category of starterCatalogue) {
      const categoryId = await idByName(categories, category.name, (id) =>
        createCategory(tx, actor, id, category),
      );
      for (const { sharesTeam, ...service } of category.services) {
        const fields = ServiceInput.parse({
          ...service,
          categoryId,
          teamId: sharesTeam ? teamId : null,
        });
        await idByName(services, service.name, (id) => createService(tx, actor, id, fields));
      }
    }
  });
