import { describe, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../test-support/postgres';
import { nextEvent } from '../../../test-support/sockets';
import { addBuilding, caller, leakingTap, PASSWORD } from './testing/building';
import { hasPostgres, newInstall } from './testing/install';

const eventually = (read) => expect.poll(read, { timeout: 60_000, interval: 250 });

/** The desk talks to the first process, and the resident to the second. */
async function twoProcesses(clusterUrl?) {
  const install = await newInstall('PostgreSQL', clusterUrl);
  const servers = await Promise.all([install.serve(), install.serve()]);
  const { admin, addResident } = await addBuilding(install, servers[0]);
  const resident = (await addResident()).on(servers[1]);
  const { id } = await resident.post('/issues', leakingTap);
  return { servers, admin, resident, id, thread: `/requests/${id}/messages` };
}

describe.runIf(hasPostgres)('two processes on one PostgreSQL', () => {
  test('share sessions and sockets, also for an event too long for one NOTIFY', async () => {
    const { admin, resident, id, thread } = await twoProcesses();
    const socket = await resident.openThread(id);

    for (const body of ['A plumber is on the way', '\u0001'.repeat(2000)]) {
      const heard = nextEvent(socket, 'message:new');
      await admin.post(thread, { body });
      expect(await heard).toMatchObject({ recordId: id, body });
    }
  });

  test('both shut out someone whom one of them deactivated', async () => {
    const { admin, resident, id } = await twoProcesses();
    const dropped = nextEvent(await resident.openThread(id), 'disconnect');

    await admin.post(`/users/${resident.user.id}/deactivate`);

    expect(await dropped).toBe('io server disconnect');
    expect(await resident.attempt({ path: '/requests' })).toMatchObject({
      status: 403,
      body: { code: 'inactive' },
    });
  });

  test('count failed sign-ins together', async () => {
    const { servers, resident } = await twoProcesses();
    const signIn = async (turn, password) => {
      const body = { email: resident.user.email, password };
      return (await caller(servers[turn % 2].url).attempt({ path: '/auth/login', body })).status;
    };

    for (let turn = 0; turn < 10; turn++) expect(await signIn(turn, 'not the password')).toBe(401);
    expect([await signIn(0, PASSWORD), await signIn(1, PASSWORD)]).toEqual([429, 429]);
  });

  test('outlive a restart of the database, after which open threads catch up', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const { servers, admin, resident, id, thread } = await twoProcesses(postgres.url);

    // As the app does: listen, and read the thread afresh on every reconnection.
    const shown = new Set();
    const socket = await resident.openThread(id);
    socket.io.reconnection(true);
    socket.on('message:new', ({ body }) => shown.add(body));
    socket.on('connect', async () => {
      await socket.emitWithAck('record:join', { recordId: id });
      for (const { body } of (await resident.get(thread)).items) shown.add(body);
    });

    await postgres.stop();
    for (const server of servers) {
      expect(
        await admin.on(server).attempt({ path: thread, body: { body: 'Lost' } }),
      ).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    await postgres.start();

    // Sent before the other process can be listening again.
    await admin.post(thread, { body: 'Back' });
    await eventually(() => [...shown]).toEqual(['Back']);
    await admin.post(thread, { body: 'And live' });
    await eventually(() => [...shown]).toEqual(['Back', 'And live']);
    expect(servers.map((server) => server.isRunning())).toEqual([true, true]);
  });
});
