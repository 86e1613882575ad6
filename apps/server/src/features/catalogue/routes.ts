import {
  Category,
  CategoryInput,
  CategoryOrder,
  CategoryPatch,
  Closure,
  ClosureInput,
  pageOf,
  Service,
  ServiceInput,
  ServicePatch,
  Team,
  TeamInput,
  TeamPatch,
} from '@foyer/domain';
import { wholeList } from '../../platform/database';
import {
  createOnce,
  IdempotencyHeaders,
  IdParams,
  noContent,
  staffOnly,
  type Routes,
} from '../../platform/http';
import {
  categoriesFor,
  changeCategory,
  createCategory,
  getCategory,
  listCategories,
  orderCategories,
  removeCategory,
} from './categories';
import { createClosure, listClosures, removeClosure } from './closures';
import { changeService, createService, getService, listServices } from './services';
import { addStarterCatalogue } from './starter';
import { changeTeam, createTeam, getTeam, listTeams } from './teams';

export const categoryRoutes: Routes = (api, context) => {
  api.get(
    '/categories',
    { schema: { summary: 'List the categories in order', response: { 200: pageOf(Category) } } },
    async ({ actor }) =>
      wholeList(
        categoriesFor(
          actor,
          await listCategories(context, actor),
          await listServices(context, actor),
        ),
      ),
  );

  api.post(
    '/categories',
    {
      config: staffOnly,
      schema: {
        summary: 'Add a category',
        headers: IdempotencyHeaders,
        body: CategoryInput,
        response: { 201: Category },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createCategory(tx, call.actor, id, call.body),
      );
      return getCategory(context, call.actor, id);
    },
  );

  api.patch(
    '/categories/:id',
    {
      config: staffOnly,
      schema: {
        summary: 'Change a category',
        params: IdParams,
        body: CategoryPatch,
        response: { 200: Category },
      },
    },
    ({ actor, params, body }) => changeCategory(context, actor, params.id, body),
  );

  api.delete(
    '/categories/:id',
    {
      config: staffOnly,
      schema: { summary: 'Remove an empty category', params: IdParams, response: noContent },
    },
    ({ actor, params }) => removeCategory(context, actor, params.id),
  );

  api.post(
    '/categories/order',
    {
      config: staffOnly,
      schema: { summary: 'Reorder the categories', body: CategoryOrder, response: noContent },
    },
    ({ actor, body }) => orderCategories(context, actor, body.ids),
  );
};

export const teamRoutes: Routes = (api, context) => {
  api.get(
    '/teams',
    { config: staffOnly, schema: { summary: 'List the teams', response: { 200: pageOf(Team) } } },
    async ({ actor }) => wholeList(await listTeams(context, actor)),
  );

  api.post(
    '/teams',
    {
      config: staffOnly,
      schema: {
        summary: 'Add a team',
        headers: IdempotencyHeaders,
        body: TeamInput,
        response: { 201: Team },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createTeam(tx, call.actor, id, call.body),
      );
      return getTeam(context, call.actor, id);
    },
  );

  api.patch(
    '/teams/:id',
    {
      config: staffOnly,
      schema: {
        summary: 'Change a team',
        params: IdParams,
        body: TeamPatch,
        response: { 200: Team },
      },
    },
    ({ actor, params, body }) => changeTeam(context, actor, params.id, body),
  );
};

export const serviceRoutes: Routes = (api, context) => {
  api.get(
    '/services',
    { schema: { summary: 'List the services', response: { 200: pageOf(Service) } } },
    async ({ actor }) => wholeList(await listServices(context, actor)),
  );

  api.post(
    '/services',
    {
      config: staffOnly,
      schema: {
        summary: 'Add a service',
        headers: IdempotencyHeaders,
        body: ServiceInput,
        response: { 201: Service },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createService(tx, call.actor, id, call.body),
      );
      return getService(context, call.actor, id);
    },
  );

  api.get(
    '/services/:id',
    { schema: { summary: 'Read a service', params: IdParams, response: { 200: Service } } },
    ({ actor, params }) => getService(context, actor, params.id),
  );

  api.patch(
    '/services/:id',
    {
      config: staffOnly,
      schema: {
        summary: 'Change, archive or restore a service',
        params: IdParams,
        body: ServicePatch,
        response: { 200: Service },
      },
    },
    ({ actor, params, body }) => changeService(context, actor, params.id, body),
  );

  api.post(
    '/catalogue/starter',
    { config: staffOnly, schema: { summary: 'Add the starter catalogue', response: noContent } },
    ({ actor }) => addStarterCatalogue(context, actor),
  );
};

export const closureRoutes: Routes = (api, context) => {
  api.get(
    '/closures',
    { schema: { summary: 'List current and future closures', response: { 200: pageOf(Closure) } } },
    async ({ actor }) => wholeList(await listClosures(context, actor)),
  );

  api.post(
    '/closures',
    {
      config: staffOnly,
      schema: {
        summary: 'Close every service for some days',
        headers: IdempotencyHeaders,
        body: ClosureInput,
        response: { 201: Closure },
      },
    },
    async (call) => {
      const id = await createOnce(context, call, (tx, id) =>
        createClosure(tx, call.actor, { id, ...call.body }),
      );
      return { id, ...call.body };
    },
  );

  api.delete(
    '/closures/:id',
    {
      config: staffOnly,
      schema: { summary: 'Lift a closure', params: IdParams, response: noContent },
    },
    ({ actor, params }) => removeClosure(context, actor, params.id),
  );
};
