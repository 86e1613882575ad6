// For the server's own tests: each helper cleans up when the running test ends.
import { instantAt, isoInstant } from '@foyer/domain/scheduling';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import {
  createBuilding,
  startTestServer,
  type Client,
  type Json,
  type TestServerOptions,
} from './index';

export * from './index';

/** A time on the building's clock in 2027, such as `at('03-10 09:00')`. */
export const at = (wallTime: string): string =>
  isoInstant(instantAt('Australia/Sydney', `2027-${wallTime.slice(0, 5)}`, wallTime.slice(6)));

export async function openServer(options?: TestServerOptions) {
  const server = await startTestServer({ now: at('03-01 08:00'), ...options });
  onTestFinished(() => server.close());
  return server;
}

/** A building with its admin, a resident of 1204 and one service, at 08:00 on Monday 1 March. */
export async function openBuilding(options?: TestServerOptions) {
  const server = await openServer(options);
  const building = await createBuilding(server);
  const resident = await building.addResident({ unit: '1204' });
  return {
    server,
    building,
    admin: building.admin,
    resident,
    service: await building.addService(),
  };
}

export const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** How many calls succeeded, as `ok`, and how many were refused with each code. */
export async function outcomes(calls: Promise<unknown>[]) {
  const tally: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

export async function allPages(client: Client, path: string) {
  const items: Json[] = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const idsAt = async (client: Client, path: string) =>
  (await allPages(client, path)).map(({ id }) => id);

export const inboxOf = (client: Client) => allPages(client, '/notifications');

export const freeTimes = async (client: Client, service: { id: string }, day: string, query = '') =>
  (
    await client.get(`/services/${service.id}/slots?from=2027-${day}&to=2027-${day}${query}`)
  ).days[0].slots.map(({ time }: Json) => time);

export const reportIssue = (client: Client, details = {}) =>
  client.post('/issues', {
    kind: 'maintenance',
    location: 'Kitchen',
    description: 'The tap drips',
    priority: 'normal',
    ...details,
  });

export const reserveLift = (client: Client, slotStarts: string[], date = '2027-03-10') =>
  client.post('/lift-reservations', { date, slotStarts, purpose: 'move_in' });

export const publishEvent = (client: Client, details = {}) =>
  client.post('/events', {
    title: 'Rooftop drinks',
    description: '',
    venue: 'Terrace',
    capacity: 1,
    start: at('03-12 18:00'),
    end: at('03-12 20:00'),
    ...details,
  });

export async function connect({ url }: { url: string }, { token }: { token: string }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 20,
  });
  onTestFinished(() => void socket.close());
  const events: [string, Json][] = [];
  socket.onAny((event, payload) => events.push([event, payload]));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  const ask = (event: string, recordId: unknown) => socket.emitWithAck(event, { recordId });
  return {
    socket,
    join: (recordId: unknown) => ask('record:join', recordId),
    /** Waits for a round trip first, so whatever was sent before it has arrived. */
    async heard(event: string) {
      await ask('record:leave', null);
      return events.filter(([name]) => name === event).map(([, payload]) => payload);
    },
  };
}

/** For `expect.poll` on a busy machine. */
export const patiently = { timeout: 30_000 };
