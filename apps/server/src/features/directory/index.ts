export { apartmentRoutes, inviteRoutes, peopleRoutes } from './routes';
