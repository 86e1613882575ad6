import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import {
  createBuilding,
  startTestServer,
  type Person,
  type TestBuilding,
  type TestServer,
} from '../../apps/server/src/testing';
import { signedInStorage } from '../../test-support/browser-session';

/** An instant by Sydney's summer clock, which holds until 4 April 2027. */
export const sydney = (date: string, time: string): string =>
  new Date(`${date}T${time}+11:00`).toISOString();

interface Fixtures {
  /** An empty install whose clock stands at 07:00 on Monday 8 March 2027 in Sydney. */
  server: TestServer;
  building: TestBuilding;
  /** Opens the app in a browser of its own, signed in as this person or else signed out. */
  visit: (person: Person | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    const server = await startTestServer({
      now: sydney('2027-03-08', '07:00'),
      webRoot: fileURLToPath(new URL('../../dist/web', import.meta.url)),
    });
    await provide(server);
    await server.close();
  },

  building: async ({ server }, provide) => provide(await createBuilding(server)),

  async visit({ browser, server }, provide) {
    const pages: Page[] = [];
    const crashes: Error[] = [];

    await provide(async (person, path = '/', options) => {
      const context = await browser.newContext({
        baseURL: server.url,
        timezoneId: 'Australia/Sydney',
        reducedMotion: 'reduce',
        storageState: person ? await signedInStorage(server.url, person.token) : undefined,
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});
