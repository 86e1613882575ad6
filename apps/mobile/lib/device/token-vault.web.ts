import { storage } from './storage';

const key = 'foyer.token';

export const tokenVault = {
  read: (): Promise<string | null> => storage.getItem(key),
  write: (token: string): Promise<void> => storage.setItem(key, token),
  clear: (): Promise<void> => storage.removeItem(key),
};
