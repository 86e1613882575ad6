import type { Account } from '@foyer/domain';
import { persistedStore } from './persisted';

interface SessionState {
  /** Kept at rest by the token vault, never with the rest of this store. */
  token: string | null;
  account: Account | null;
  /** What to add to this device's clock to get the server's. */
  clockSkew: number;
  /** Why the server ended the last session, for the sign-in screen to show. */
  endedBecause: string | null;
}

export const useSessionStore = persistedStore<SessionState>(
  'session',
  { token: null, account: null, clockSkew: 0, endedBecause: null },
  ({ account, clockSkew }) => ({ account, clockSkew }),
);

export function setAccount({ user, building }: Account): void {
  const clockSkew = Date.parse(building.now) - Date.now();
  useSessionStore.setState({ account: { user, building }, clockSkew });
}
