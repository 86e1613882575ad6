import { expect, it } from 'vitest';
import {
  allPages,
  at,
  book,
  freeTimes,
  idsAt,
  openBuilding,
  outcomes,
  publishEvent,
  reserveLift,
  times,
} from '../../testing/fixtures';

it('lists apartments in natural order across pages, and finds them by unit or resident', async () => {
  const { admin } = await openBuilding();
  await times(35, (index) => admin.post('/apartments', { unitLabel: String(index + 1) }));
  expect((await allPages(admin, '/apartments')).map(({ unitLabel }) => Number(unitLabel))).toEqual([
    ...Array.from({ length: 35 }, (_, index) => index + 1),
    1204,
  ]);
  expect((await admin.get('/apartments?q=PRIYA')).items).toMatchObject([
    { unitLabel: '1204', residents: [{ name: 'Priya Nair' }] },
  ]);
  expect((await admin.get('/apartments?q=%25')).items).toEqual([]);
  await expect(admin.post('/apartments', { unitLabel: '7' })).rejects.toMatchObject({
    code: 'name_in_use',
    fields: { unitLabel: expect.any(String) },
  });
});

it('finds people whatever the case and accents', async () => {
  const { admin, building } = await openBuilding();
  const zoe = await building.addResident({ name: 'Zoë' });
  expect(await idsAt(admin, '/users?q=ZOE&role=resident&state=active')).toEqual([zoe.id]);
  expect(await idsAt(admin, '/users?role=staff')).toEqual([admin.id]);
});

it('asks whether someone joins or replaces those in an occupied apartment', async () => {
  const { admin, building, resident, service } = await openBuilding();
  const booking = await book(resident, service);
  await expect(
    admin.post('/invites', { email: 'new@example.test', apartmentId: resident.user.apartmentId }),
  ).rejects.toMatchObject({ status: 409, code: 'household_unclear' });

  const partner = await building.addResident({ unit: '1204' });
  expect(await idsAt(partner, '/requests')).toEqual([booking.id]);
  const nextTenant = await building.addResident({ unit: '1204', newHousehold: true });
  expect(await idsAt(nextTenant, '/requests')).toEqual([]);
  await expect(partner.get('/me')).rejects.toMatchObject({ code: 'inactive' });
});

it('starts a new household where nobody is active or invited', async () => {
  const { admin, building, resident, service } = await openBuilding();
  await book(resident, service);
  await admin.post(`/users/${resident.id}/deactivate`);
  expect(await idsAt(await building.addResident({ unit: '1204' }), '/requests')).toEqual([]);
});

it("frees a household's future bookings, lift slots, event places and invites when it moves out", async () => {
  const { server, admin, building, resident, service } = await openBuilding();
  const neighbour = await building.addResident();
  const booking = await book(resident, service, at('03-10 09:00'));
  await reserveLift(resident, ['10:00']);
  const event = await publishEvent(admin);
  for (const person of [resident, neighbour]) await person.post(`/events/${event.id}/signup`);
  const { code } = await admin.post('/invites', {
    email: 'late@example.test',
    unitLabel: '1204',
    newHousehold: false,
  });

  await admin.post(`/apartments/${resident.user.apartmentId}/move-out`);

  expect((await admin.get(`/requests/${booking.id}`)).status).toBe('cancelled');
  expect(await freeTimes(neighbour, service, '03-10')).toContain('09:00');
  expect((await reserveLift(neighbour, ['10:00'])).status).toBe('requested');
  expect((await neighbour.get(`/events/${event.id}`)).myStatus).toBe('going');
  await expect(server.anonymous.post('/auth/check-code', { code })).rejects.toMatchObject({
    code: 'invite_unknown',
  });
  await expect(admin.post(`/users/${resident.id}/reactivate`)).rejects.toMatchObject({
    code: 'moved_out',
  });
});

it('signs a deactivated person out at their next call, until they are reactivated', async () => {
  const { server, admin, resident } = await openBuilding();
  const signIn = () =>
    server.anonymous.post('/auth/login', { email: resident.email, password: resident.password });
  await admin.post(`/users/${resident.id}/deactivate`);
  for (const call of [() => resident.get('/requests'), signIn]) {
    await expect(call()).rejects.toMatchObject({
      status: 403,
      code: 'inactive',
      message: 'Account inactive, contact concierge',
    });
  }

  await admin.post(`/users/${resident.id}/reactivate`);
  await expect(resident.get('/me')).rejects.toMatchObject({ status: 401 });
  expect((await signIn()).user.active).toBe(true);
});

it('always keeps one admin, even when two deactivate each other at once', async () => {
  const { admin, building } = await openBuilding();
  await expect(admin.post(`/users/${admin.id}/deactivate`)).rejects.toMatchObject({
    code: 'last_admin',
  });
  const second = await building.addStaff({ isAdmin: true });
  expect(
    (
      await outcomes([
        admin.post(`/users/${second.id}/deactivate`),
        second.post(`/users/${admin.id}/deactivate`),
      ])
    ).ok,
  ).toBe(1);
});
