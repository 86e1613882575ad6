import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { watchNetwork } from '../device/network';
import { serverAddress } from '../device/server-address';

export const apiAddress = `${serverAddress}/api`;

const retryAfter = 2000;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

/** Being online means that our server answers. While it doesn't, keep asking. */
export function setReachable(reachable: boolean): void {
  clearTimeout(nextCheck);
  onlineManager.setOnline(reachable);
  if (!reachable) nextCheck = setTimeout(checkConnection, retryAfter);
}

export const checkConnection = (): Promise<void> =>
  axios.get(`${apiAddress}/health`, { timeout: 5000 }).then(
    () => setReachable(true),
    () => setReachable(false),
  );

export function watchConnection(): void {
  // Either way, ask: the server may be reachable on a device that reports no network.
  onlineManager.setEventListener(() => watchNetwork(() => void checkConnection()));
  void checkConnection();
}
