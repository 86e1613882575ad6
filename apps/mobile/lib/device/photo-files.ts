import { limits } from '@foyer/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { newKey } from '../utils/new-key';

export interface PhotoFacts {
  width: number;
  height: number;
  mimeType?: string;
}

// Drafts hold names and not paths, since iOS moves the documents folder with each app update.
const folder = (): Directory => new Directory(Paths.document, 'draft-photos');
const fileNamed = (name: string): File => new File(folder(), name);

export async function savePhoto(
  image: ImageManipulatorContext,
  { mimeType = '' }: PhotoFacts,
): Promise<string> {
  // On phones the JPEG encoder can turn transparency black and offers no background, so a picture
  // that may have some stays PNG, and the server lays it on white.
  const format = /png|webp|gif/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const rendered = await image.renderAsync();
  const { uri } = await rendered.saveAsync({ format, compress: limits.photoQuality });
  const name = `${newKey()}.${format}`;
  folder().create({ idempotent: true });
  await new File(uri).move(fileNamed(name));
  return name;
}

export const photoUri = async (name: string): Promise<string> => fileNamed(name).uri;

/** React Native's XMLHttpRequest, which axios uses, streams a form part of this shape from disk. */
export const photoFormPart = async (name: string): Promise<Blob> =>
  ({ uri: fileNamed(name).uri, name, type: `image/${name.split('.')[1]}` }) as unknown as Blob;

export async function discardPhoto(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

export async function discardAllPhotos(): Promise<void> {
  // The picker and the manipulator leave their own copies in the cache.
  const copies = ['ImagePicker', 'ImageManipulator'].map(
    (name) => new Directory(Paths.cache, name),
  );
  for (const directory of [folder(), ...copies]) if (directory.exists) directory.delete();
}
