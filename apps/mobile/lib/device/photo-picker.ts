import { limits } from '@foyer/domain';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { savePhoto } from './photo-files';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = ImagePicker.ImagePickerAsset;

/** The photos that the person picked (none if they backed out), or `denied`. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<PickedPhoto[] | 'denied'> {
  const permission = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!permission.granted) return 'denied';

  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  return assets ?? [];
}

/** What was picked just before Android ended the app to make room for the camera. */
export async function photosPickedBeforeRestart(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}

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
