import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';
import { photosApi } from '../api/photos';
import { discardPhoto, photoFormPart } from '../device/photo-files';
import {
  photosPickedBeforeRestart,
  pickPhotos,
  type PhotoSource,
  type PickedPhoto,
} from '../device/photo-picker';
import { shrinkAndKeep } from '../device/photo-shrinking';
import { discardDraft, readDraft, useDraft, writeDraft } from '../stores/draft-store';
import { counted } from '../utils/format';
import { isRefusal, messageOf } from '../utils/refusal';

export interface DraftPhoto {
  /** The shrunk picture on this device. */
  file: string;
  /** The server's id for it, once uploaded. */
  id: string | null;
}

export interface PhotoDraft {
  photos: DraftPhoto[];
  max: number;
  /** How many picked photos are still being shrunk. */
  preparing: number;
  /** The form is on its way, so its photos can't change. */
  sending: boolean;
  denied: PhotoSource | null;
  problem: string | null;
  add: (source: PhotoSource) => Promise<void>;
  retry: (file: string) => Promise<void>;
  remove: (file: string) => void;
  /** Sends the form once every photo is on the server, then forgets the photos. */
  submit: <Result>(send: (photoIds: string[]) => Promise<Result>) => Promise<Result>;
}

interface Upload {
  progress: number;
  done: Promise<string>;
}

const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

/** From 0 to 1, or undefined when this photo is not being uploaded. */
export const useUploadProgress = (file: string): number | undefined =>
  useUploads((uploads) => uploads[file]?.progress);

const none: DraftPhoto[] = [];
const pickerOwner = 'photo-picker';

const unreadable = ({ fileName, mimeType }: PickedPhoto): string => {
  const format = (fileName?.match(/\.(\w+)$/)?.[1] ?? mimeType?.split('/')[1])?.toUpperCase();
  return `This device can't read ${fileName ?? 'that photo'}${format ? ` (${format})` : ''}. Use a JPEG or PNG picture`;
};

/** The photos of one form: picked, shrunk, kept on the device and uploaded ahead of Submit. */
export function usePhotoDraft(formName: string, max: number): PhotoDraft {
  const name = `${formName}:photos`;
  const photos = useDraft<DraftPhoto[]>(name) ?? none;
  const [preparing, setPreparing] = useState(0);
  const [sending, setSending] = useState(false);
  const [denied, setDenied] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const current = (): DraftPhoto[] => readDraft<DraftPhoto[]>(name) ?? none;

  function upload(file: string): Promise<string> {
    const running = useUploads.getState()[file];
    if (running) return running.done;
    const report = (progress: number): void =>
      useUploads.setState((uploads) => ({ [file]: uploads[file] && { progress, done } }));
    const done: Promise<string> = photoFormPart(file)
      .then((part) => photosApi.upload(part, report))
      .then(({ id }) => {
        writeDraft(
          name,
          current().map((photo) => (photo.file === file ? { file, id } : photo)),
        );
        return id;
      })
      .finally(() => useUploads.setState({ [file]: undefined }));
    useUploads.setState({ [file]: { progress: 0, done } });
    return done;
  }

  const uploadAndReport = (file: string): Promise<unknown> =>
    upload(file).catch((error) => setProblem(`A photo wasn't uploaded. ${messageOf(error)}`));

  async function keep(picked: PickedPhoto[]): Promise<void> {
    const fitting = picked.slice(0, max - current().length);
    const leftOut = picked.length - fitting.length;
    if (leftOut > 0)
      setProblem(`The limit is ${counted(max, 'photo')}, so ${leftOut} of those didn't fit`);
    setPreparing(fitting.length);
    for (const photo of fitting) {
      try {
        const file = await shrinkAndKeep(photo);
        writeDraft(name, [...current(), { file, id: null }]);
        void uploadAndReport(file);
      } catch {
        setProblem(unreadable(photo));
      }
      setPreparing((count) => count - 1);
    }
  }

  const keepRecovered = useEffectEvent(keep);
  useEffect(() => {
    if (readDraft(pickerOwner) !== name) return;
    discardDraft(pickerOwner);
    void photosPickedBeforeRestart().then((picked) => keepRecovered(picked));
  }, [name]);

  async function sendWithPhotos<Result>(send: (ids: string[]) => Promise<Result>): Promise<Result> {
    const ids = await Promise.all(current().map(({ file, id }) => id ?? upload(file)));
    return send(ids).catch(async (error) => {
      // The server sweeps photos that stay unattached for a week.
      if (!isRefusal(error, 'photo_missing')) throw error;
      return send(await Promise.all(current().map(({ file }) => upload(file))));
    });
  }

  function remove(file: string): void {
    setProblem(null);
    writeDraft(
      name,
      current().filter((photo) => photo.file !== file),
    );
    void discardPhoto(file);
  }

  return {
    photos,
    max,
    preparing,
    sending,
    denied,
    problem,
    remove,

    async add(source) {
      setProblem(null);
      writeDraft(pickerOwner, name);
      const picked = await pickPhotos(source, max - current().length).finally(() =>
        discardDraft(pickerOwner),
      );
      setDenied(picked === 'denied' ? source : null);
      if (picked !== 'denied') await keep(picked);
    },

    async retry(file) {
      setProblem(null);
      await uploadAndReport(file);
    },

    async submit(send) {
      if (preparing > 0) throw new Error('A photo is still being prepared. Try again in a moment');
      setSending(true);
      const result = await sendWithPhotos(send).finally(() => setSending(false));
      current().forEach(({ file }) => remove(file));
      return result;
    },
  };
}
