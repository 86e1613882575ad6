export { eventRoutes, groupRoutes } from './routes';
export { freeEventPlaces } from './signups';
