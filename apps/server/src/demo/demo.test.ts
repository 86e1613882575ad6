import { expect, it } from 'vitest';
import { allPages, at, openServer, personFrom } from '../testing/fixtures';
import { DEMO_PASSWORD, seedDemo, signIns } from './index';

// Every day of a week that holds a clock change, early and late.
const moments = [
  '03-31 00:05',
  '04-01 09:00',
  '04-02 23:55',
  '04-03 12:00',
  '04-04 02:30',
  '04-05 06:00',
  '04-06 18:00',
];

it.each(moments)('makes a whole building when started at %s', async (moment) => {
  const server = await openServer({ now: at(moment) });
  await seedDemo(server.context, server.clock.now());
  const desk = personFrom(
    server,
    await server.anonymous.post('/auth/login', { email: signIns.desk, password: DEMO_PASSWORD }),
  );

  expect((await desk.get('/catalogue')).services.length).toBeGreaterThanOrEqual(15);
  const statuses = new Set((await allPages(desk, '/bookings')).map(({ status }) => status));
  expect([...statuses].sort()).toEqual([
    'cancelled',
    'completed',
    'confirmed',
    'declined',
    'requested',
  ]);
  for (const path of ['/lift-reservations', '/issues', '/events', '/groups', '/announcements'])
    expect(await allPages(desk, path)).not.toEqual([]);
});
