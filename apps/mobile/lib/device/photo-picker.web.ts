import type { PhotoSource, PickedPhoto } from './photo-picker';

// expo-image-picker's web version fails a whole selection, naming no file, when the browser doesn't
// know one file's type. That is what most browsers do with an iPhone's HEIC.
export function pickPhotos(source: PhotoSource, most: number): Promise<PickedPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: most > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      const files = [...(input.files ?? [])];
      resolve(
        files.map((file) => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          mimeType: file.type,
        })),
      );
    };
    // Safari sends no events from an input that is outside the page.
    document.body.appendChild(input).click();
  });
}

export const photosPickedBeforeRestart = async (): Promise<PickedPhoto[]> => [];
