export {
  attachToRequest,
  discardPhoto,
  photosOfRequest,
  publishPhoto,
  sweepPhotos,
} from './photos';
export { photoRoutes } from './routes';
