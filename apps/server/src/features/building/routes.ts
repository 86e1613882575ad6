import { Building, BuildingPatch } from '@foyer/domain';
import { adminsOnly, type Routes } from '../../platform/http';
import { changeSettings } from './building';

export const buildingRoutes: Routes = (api, context) => {
  api.patch(
    '/building',
    {
      config: adminsOnly,
      schema: {
        summary: 'Change the name, lift rules or cancel cutoff',
        body: BuildingPatch,
        response: { 200: Building },
      },
    },
    ({ actor, body }) => changeSettings(context, actor.building.id, body),
  );
};
