import type { BrowserContextOptions } from '@playwright/test';
import { succeed } from './http';

/** What the web app keeps in a browser that has signed in with this token. */
export async function signedInStorage(
  url: string,
  token: string,
): Promise<BrowserContextOptions['storageState']> {
  const session = { state: { account: await succeed(url, { token, path: '/me' }) }, version: 0 };
  const localStorage = [
    { name: 'foyer.token', value: token },
    { name: 'foyer.session', value: JSON.stringify(session) },
  ];
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}
