import { limits } from '@foyer/domain';
import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { clear, del, get, set } from 'idb-keyval';
import { photoGround } from '../theme/tokens';
import { newKey } from '../utils/new-key';
import type { PhotoFacts } from './photo-files';

// Photos go in IndexedDB, as a few of them would fill localStorage.

export async function savePhoto(
  image: ImageManipulatorContext,
  { width, height }: PhotoFacts,
): Promise<string> {
  const onWhite = await image.extent({ width, height, backgroundColor: photoGround }).renderAsync();
  const { uri } = await onWhite.saveAsync({ compress: limits.photoQuality });
  const name = `${newKey()}.jpeg`;
  await set(name, await (await fetch(uri)).blob());
  return name;
}

export async function photoFormPart(name: string): Promise<Blob> {
  const photo = await get<Blob>(name);
  if (!photo) throw new Error('The browser no longer has this photo. Remove it and add it again');
  return photo;
}

export const photoUri = async (name: string): Promise<string> =>
  URL.createObjectURL(await photoFormPart(name));

export const discardPhoto = (name: string): Promise<void> => del(name);

export const discardAllPhotos = (): Promise<void> => clear();
