import * as Linking from 'expo-linking';

export const openSystemSettings = (): Promise<void> => Linking.openSettings();

export const dial = (phone: string): Promise<unknown> =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
