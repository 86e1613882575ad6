import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'fileName' | 'mimeType'>;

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
