import { expect, it } from 'vitest';
import {
  at,
  book,
  clientFor,
  connect,
  openBuilding,
  openServer,
  patiently,
  setStatus,
} from '../testing/fixtures';

it('tells the household and the desk once each, and nobody else', async () => {
  const { server, admin, building, resident, service } = await openBuilding();
  const [home, desk, neighbour] = await Promise.all(
    [resident, admin, await building.addResident()].map((person) => connect(server, person)),
  );
  const booking = await book(resident, service);
  expect(
    await Promise.all([home, home, desk, neighbour].map(({ join }) => join(booking.id))),
  ).toEqual([true, true, true, false].map((ok) => ({ ok })));
  await setStatus(admin, booking, 'confirmed');
  const message = await admin.post(`/requests/${booking.id}/messages`, { body: 'See you then' });
  await resident.post(`/requests/${booking.id}/read`);

  for (const { heard } of [home, desk]) {
    await expect.poll(() => heard('message:new'), patiently).toEqual([message]);
    expect((await heard('status:changed')).map(({ status }) => status)).toEqual([
      'requested',
      'confirmed',
    ]);
  }
  await expect.poll(() => home.heard('thread:read'), patiently).toEqual([{ recordId: booking.id }]);
  expect(await desk.heard('thread:read')).toEqual([]);
  for (const event of ['message:new', 'status:changed', 'notification:new'])
    expect(await neighbour.heard(event)).toEqual([]);
});

it('tells nobody of a change that was rolled back', async () => {
  const { server, admin, building, resident, service } = await openBuilding();
  await book(resident, service, at('03-10 10:00'));
  const { email } = await building.addResident();
  const home = await connect(server, resident);
  await expect(
    admin.post('/invites', { email, unitLabel: '1204', newHousehold: true }),
  ).rejects.toMatchObject({ code: 'email_in_use' });
  expect(await home.heard('status:changed')).toEqual([]);
});

it('delivers one reply after the server has restarted three times', async () => {
  const { server, admin, resident, service } = await openBuilding();
  const booking = await book(resident, service);
  const home = await connect(server, resident);
  for (let round = 0; round < 3; round++) {
    const reconnected = new Promise((resolve) => home.socket.once('connect', resolve));
    await server.restart();
    await reconnected;
    await home.join(booking.id);
  }
  await admin.post(`/requests/${booking.id}/messages`, { body: 'Still here' });
  await expect.poll(() => home.heard('message:new'), patiently).toHaveLength(1);
});

it('drops sockets at sign-out and deactivation, and lets neither back', async () => {
  const { server, admin, building, resident } = await openBuilding();
  const leaver = await building.addResident();
  const sockets = [
    await connect(server, resident),
    await connect(server, leaver),
    await connect(server, admin),
  ];
  await resident.post('/auth/logout');
  await admin.post(`/users/${leaver.id}/deactivate`);
  await expect
    .poll(() => sockets.map(({ socket }) => socket.connected), patiently)
    .toEqual([false, false, true]);
  await expect(connect(server, resident)).rejects.toMatchObject({ data: { code: 'signed_out' } });
  await expect(connect(server, leaver)).rejects.toMatchObject({ data: { code: 'inactive' } });
});

it('survives malformed requests to join', async () => {
  const { server, resident } = await openBuilding();
  const { socket, join } = await connect(server, resident);
  socket.emit('record:join');
  socket.emit('record:join', 7, 'not a callback');
  for (const recordId of [null, {}, 'a\0b']) expect(await join(recordId)).toEqual({ ok: false });
});

it.runIf(process.env.TEST_POSTGRES_URL)(
  'shares sessions, events and deactivation between servers on one PostgreSQL',
  async () => {
    const { server, admin, resident, service } = await openBuilding();
    const second = await openServer({ databaseUrl: server.databaseUrl });
    const home = await connect(second, resident);
    const booking = await book(clientFor(second.url, resident.token), service);

    // The second server may not be listening to the first yet, so keep talking until it is.
    await expect
      .poll(async () => {
        await admin.post(`/requests/${booking.id}/messages`, { body: '🐈'.repeat(1000) });
        return home.heard('message:new');
      }, patiently)
      .not.toEqual([]);
    await admin.post(`/users/${resident.id}/deactivate`);
    await expect.poll(() => home.socket.connected, patiently).toBe(false);
  },
);
