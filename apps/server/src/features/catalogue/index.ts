export { categoriesFor, listCategories } from './categories';
export { listClosures } from './closures';
export { categoryRoutes, closureRoutes, serviceRoutes, teamRoutes } from './routes';
export { findService, listEveryService, onOfferTo, type BookableService } from './services';
export { hoursOnEach } from './starter-catalogue';
