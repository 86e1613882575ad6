import { limits } from '@foyer/domain';
import { ImageManipulator } from 'expo-image-manipulator';
import { savePhoto } from './photo-files';
import type { PickedPhoto } from './photo-picker';

/** Shrinks a photo and keeps it on the device. Returns the name of its file. */
export async function shrinkAndKeep({ uri, mimeType }: PickedPhoto): Promise<string> {
  // The picker's own width and height may be from before the photo was turned upright.
  const image = ImageManipulator.manipulate(uri);
  const { width, height } = await image.renderAsync();
  const scale = Math.min(1, limits.photoLongEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  const size = { width: scaled(width), height: scaled(height) };
  return savePhoto(scale < 1 ? image.resize(size) : image, { ...size, mimeType });
}
