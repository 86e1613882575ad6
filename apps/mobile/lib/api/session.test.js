import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { readDraft, writeDraft } from '@/lib/stores/draft-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { openApp, signIn } from '@/testing/open-app';
import { files, keychain, notifications } from '@/testing/phone';
import { refusal, routes } from '@/testing/server';
import { forgetSession, restoreDeviceState } from './session';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(signIn);

test('the token rests in the keychain alone, and signs the next start in', async () => {
  expect([...keychain.values()]).toEqual(['secret-token']);
  expect(await everythingStored()).not.toContain('secret-token');

  useSessionStore.setState({ token: null });
  await openApp('/', 'Hello, Ana');
  expect(routes['get /me'].mock.calls[0][0].headers.Authorization).toBe('Bearer secret-token');
});

test('an unreadable offline copy costs neither the session nor the drafts', async () => {
  writeDraft('thread:1', 'Half a sentence');
  await AsyncStorage.setItem('foyer.cache', '{"cut off');
  useSessionStore.setState({ token: null });

  await restoreDeviceState();
  expect(useSessionStore.getState().token).toBe('secret-token');
  expect(readDraft('thread:1')).toBe('Half a sentence');
});

test('signing out wipes the token, drafts, photos and alerts', async () => {
  writeDraft('thread:1', 'Private words');
  files.set('file:///documents/draft-photos/1.jpeg', {});
  files.set('file:///cache/ImagePicker/1.jpeg', {});
  notifications.dismissAllNotificationsAsync.mockClear();

  await forgetSession();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(keychain.size).toBe(0);
  expect(files.size).toBe(0);
  expect(readDraft('thread:1')).toBeUndefined();
  expect(await everythingStored()).not.toMatch(/Private words|Ana Silva/);
});

test('a deactivated person is signed out and told why', async () => {
  routes['get /me'].mockImplementationOnce(
    refusal(403, 'inactive', 'Account inactive, contact concierge'),
  );
  await openApp('/', 'Account inactive, contact concierge');
  expect(screen.getByRole('button', { name: 'Sign In' })).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});
