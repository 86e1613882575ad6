import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

// Screens under the top one stay in the page, hidden, so everything is found among the visible.
export const text = (scope: Scope, wanted: Name): Locator =>
  scope.getByText(wanted, { exact: true }).filter({ visible: true });
export const button = (scope: Scope, name: Name): Locator =>
  scope.getByRole('button', { name, exact: true });
export const radio = (scope: Scope, name: Name): Locator =>
  scope.getByRole('radio', { name, exact: true });
export const field = (scope: Scope, name: Name): Locator =>
  scope.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });
export const dialog = (page: Page): Locator => page.getByRole('dialog');

/** A card or row, by any part of its text. */
export const card = (scope: Scope, name: string): Locator => scope.getByRole('button', { name });

export async function addPhotos(
  page: Page,
  ...photos: (Buffer | { name: string; mimeType: string; buffer: Buffer })[]
): Promise<void> {
  await button(page, /^Add photo/)
    .first()
    .click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const files = photos.map((photo, index) =>
    Buffer.isBuffer(photo)
      ? { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer: photo }
      : photo,
  );
  await (await chooser).setFiles(files);
}

export async function signIn(
  page: Page,
  person: { email: string; password: string },
): Promise<void> {
  await field(page, 'E-mail').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Sign In').click();
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await field(page, 'Message').fill(body);
  await button(page, 'Send').click();
}

export interface Line {
  /** The page still loads, but the API and the socket don't answer. */
  cut(): Promise<void>;
  restore(): void;
}

/** Puts a switch between the page and the server. It reloads the page, to catch its socket. */
export async function lineTo(page: Page): Promise<Line> {
  let down = false;
  const sockets: WebSocketRoute[] = [];
  await page.route('**/api/**', (route) => (down ? route.abort() : route.fallback()));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    down ? socket.close() : sockets.push(socket, socket.connectToServer()),
  );
  await page.reload();
  return {
    async cut() {
      down = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    restore: () => void (down = false),
  };
}

/** Waits until the offline copy holds this text, as it is written a moment after the screen. */
export const savedOffline = (page: Page, wanted: string): Promise<void> =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('foyer.cache'))).toContain(wanted);

/** axe finds nothing serious or critical on the screen, in dark and in light. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const [colorScheme, ground] of [
    ['dark', '#0F0F0F'],
    ['light', '#F8F9FB'],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator(`[style*="--page: ${ground}"]`).first()).toBeAttached();
    const { violations } = await new AxeBuilder({ page }).analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
    expect(grave).toEqual([]);
  }
}
