export { issueRoutes } from './routes';
