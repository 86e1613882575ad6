import type { Created } from '@foyer/domain';
import { authorization, http } from './client';
import { apiAddress } from './connection';

export type PhotoSize = 'thumb' | 'full';

export const photosApi = {
  upload(file: Blob, onProgress: (fraction: number) => void): Promise<Created> {
    const form = new FormData();
    form.append('file', file);
    return http.post('/photos', form, {
      timeout: 120_000,
      // Without this, axios labels the form as URL-encoded on Android, which OkHttp refuses.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
  },

  source: (id: string, size: PhotoSize, token: string | null) => ({
    uri: `${apiAddress}/photos/${id}${size === 'thumb' ? '?size=thumb' : ''}`,
    headers: authorization(token),
  }),
};
