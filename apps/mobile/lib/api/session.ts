import type { Session } from '@foyer/domain';
import { discardAllPhotos } from '../device/photo-files';
import { dismissAlerts } from '../device/push-gateway';
import { tokenVault } from '../device/token-vault';
import { useDraftStore } from '../stores/draft-store';
import { useOverlayStore } from '../stores/overlay-store';
import { setAccount, useSessionStore } from '../stores/session-store';
import { useThemeStore } from '../stores/theme-store';
import { clearCache, restoreCache } from './query-client';

async function wipePersonalData(): Promise<void> {
  useDraftStore.setState({}, true);
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await Promise.all([clearCache(), discardAllPhotos(), dismissAlerts(), tokenVault.clear()]);
}

export async function adoptSession({ token, ...account }: Session): Promise<void> {
  await wipePersonalData();
  await tokenVault.write(token);
  setAccount(account);
  useSessionStore.setState({ token, endedBecause: null });
}

export async function forgetSession(endedBecause: string | null = null): Promise<void> {
  useSessionStore.setState({ token: null, account: null, endedBecause });
  await wipePersonalData();
}

export async function restoreDeviceState(): Promise<void> {
  const [token] = await Promise.all([
    tokenVault.read(),
    useSessionStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
    useThemeStore.persist.rehydrate(),
    restoreCache(),
  ]);
  // The keychain outlives an uninstall, so a token may be there without its account.
  if (token && useSessionStore.getState().account) useSessionStore.setState({ token });
  else await forgetSession();
}
