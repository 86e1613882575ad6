import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { photosApi, type PhotoSize } from '../api/photos';
import { photoUri } from '../device/photo-files';
import { useSessionStore } from '../stores/session-store';

/** A photo on the server, or one in a draft on this device. */
export type PhotoRef = { id: string } | { file: string };

export function usePhotoSource(photo: PhotoRef, size: PhotoSize): ImageSource | undefined {
  const token = useSessionStore((session) => session.token);
  const file = 'file' in photo ? photo.file : undefined;
  const id = 'file' in photo ? undefined : photo.id;
  const [local, setLocal] = useState<ImageSource>();

  useEffect(() => {
    if (file)
      photoUri(file).then(
        (uri) => setLocal({ uri }),
        () => setLocal(undefined),
      );
  }, [file]);

  return useMemo(() => (id ? photosApi.source(id, size, token) : local), [id, size, token, local]);
}
