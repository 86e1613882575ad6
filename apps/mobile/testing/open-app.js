import { renderRouter, screen } from 'expo-router/testing-library';
import { account } from './server';
import { adoptSession } from '@/lib/api/session';

export const signIn = () => adoptSession({ ...account, token: 'secret-token' });

/** Starts the whole app, as a phone would, and waits for some text on the screen. */
export async function openApp(initialUrl, text) {
  renderRouter('./app', { initialUrl });
  await screen.findByText(text, {}, { timeout: 20_000 });
}
