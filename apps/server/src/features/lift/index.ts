export { liftRoutes } from './routes';
