import * as SecureStore from 'expo-secure-store';

const key = 'foyer.token';

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(key, token),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(key),
};
