export { createBuilding, presentBuilding } from './building';
export { anyBuildingExists, selectBuilding } from './queries';
export { buildingRoutes } from './routes';
