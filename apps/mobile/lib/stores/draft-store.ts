import { persistedStore } from './persisted';
import { useSessionStore } from './session-store';

/** The signed-in person's unfinished input, by name. Signing out empties it. */
export const useDraftStore = persistedStore<Record<string, unknown>>('drafts', {});

export const readDraft = <Value>(name: string): Value | undefined =>
  useDraftStore.getState()[name] as Value | undefined;

export function writeDraft(name: string, value: unknown): void {
  // Work that finishes after sign-out must not leave anything for the next person.
  if (useSessionStore.getState().token) useDraftStore.setState({ [name]: value });
}

export const discardDraft = (name: string): void => writeDraft(name, undefined);

export const useDraft = <Value>(name: string): Value | undefined =>
  useDraftStore((drafts) => drafts[name] as Value | undefined);
