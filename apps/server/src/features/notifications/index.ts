export { excerptOf } from './excerpt';
export { markReadAbout, notify, retractNotices } from './notifications';
export type { Audience } from './queries';
export { notificationRoutes } from './routes';
