import { expect, it } from 'vitest';
import {
  at,
  book,
  everyDay,
  freeTimes,
  inboxOf,
  openBuilding,
  setStatus,
} from '../../testing/fixtures';

it('keeps opening at 09:00 across a clock change, in slots, detail, Inbox and calendar', async () => {
  const { server, admin, resident, service } = await openBuilding();
  server.clock.set(at('04-01 10:00'));
  const { days } = await resident.get(
    `/services/${service.id}/slots?from=2027-04-03&to=2027-04-04`,
  );
  expect(days.map(({ slots }) => slots[0].start)).toEqual([
    '2027-04-02T22:00:00.000Z',
    '2027-04-03T23:00:00.000Z',
  ]);

  const booking = await setStatus(
    admin,
    await book(resident, service, days[1].slots[0].start),
    'confirmed',
  );
  const startLocal = { date: '2027-04-04', time: '09:00' };
  expect(booking.startLocal).toEqual(startLocal);
  expect((await inboxOf(resident))[0].body).toContain('Sun 4 Apr, 09:00');
  expect((await admin.get('/calendar?date=2027-04-04')).items).toMatchObject([{ startLocal }]);
});

it('offers starts up to a midnight closing, and none that would end after closing', async () => {
  const { building, resident } = await openBuilding();
  const late = await building.addService({ schedule: { weeklyHours: everyDay('22:00', '24:00') } });
  expect(await freeTimes(resident, late, '03-10')).toEqual(['22:00', '23:00']);
  expect(
    (await freeTimes(resident, await building.addService({ durationMin: 35 }), '03-10')).at(-1),
  ).toBe('16:00');
});

it('holds a requested time against others until it is declined', async () => {
  const { admin, building, resident, service } = await openBuilding();
  const neighbour = await building.addResident();
  const booking = await book(resident, service, at('03-10 10:00'));
  await expect(book(neighbour, service, booking.start)).rejects.toMatchObject({
    status: 409,
    message: 'Slot just taken',
  });
  await setStatus(admin, booking, 'declined', 'Away');
  expect((await book(neighbour, service, booking.start)).status).toBe('requested');
});

it("counts a booking against its service's present team", async () => {
  const { admin, building, resident } = await openBuilding();
  const team = await admin.post('/teams', { name: 'Cleaner', capacity: 1 });
  const standard = await building.addService({ durationMin: 120 });
  const deep = await building.addService({ name: 'Deep clean', teamId: team.id });
  await book(resident, standard, at('03-10 09:00'));
  expect(await freeTimes(resident, deep, '03-10')).toContain('10:00');
  await admin.patch(`/services/${standard.id}`, { teamId: team.id });
  expect((await freeTimes(resident, deep, '03-10'))[0]).toBe('11:00');
});

it('holds the buffer after a visit', async () => {
  const { building, resident } = await openBuilding();
  const service = await building.addService({ schedule: { bufferMin: 30 } });
  await book(resident, service, at('03-10 10:00'));
  await expect(book(resident, service, at('03-10 11:00'))).rejects.toMatchObject({
    code: 'slot_taken',
  });
});

it('names why a start is refused', async () => {
  const { server, building, resident } = await openBuilding();
  const service = await building.addService({
    schedule: {
      weeklyHours: everyDay('07:00', '17:00'),
      stepMin: 30,
      noticeMin: 120,
      horizonDays: 7,
    },
  });
  server.clock.set(at('03-01 07:59'));
  expect((await freeTimes(resident, service, '03-01'))[0]).toBe('10:00');
  server.clock.set(at('03-01 08:01'));
  const refusals = {
    '03-01 10:00': 'slot_too_soon',
    '03-01 07:30': 'slot_past',
    '03-09 10:00': 'slot_too_far',
    '03-02 10:10': 'slot_not_offered',
  };
  for (const [start, code] of Object.entries(refusals)) {
    await expect(book(resident, service, at(start))).rejects.toMatchObject({ status: 409, code });
  }
});

it('closes every service for a closure, in the preview too', async () => {
  const { server, admin, resident, service } = await openBuilding();
  const closure = await admin.post('/closures', { from: '2027-03-02', to: '2027-03-03' });
  const { days } = await admin.post('/slot-preview', {
    durationMin: 60,
    schedule: { ...service.schedule, noticeMin: 180 },
  });
  expect(days).toHaveLength(14);
  expect(days.slice(0, 4).map(({ state }) => state)).toEqual(['open', 'closed', 'closed', 'open']);
  expect(days[0].slots[0].time).toBe('11:00');
  expect(await freeTimes(resident, service, '03-03')).toEqual([]);

  await admin.delete(`/closures/${closure.id}`);
  expect(await freeTimes(resident, service, '03-03')).toHaveLength(8);
  await admin.post('/closures', { from: '2027-03-02', to: '2027-03-02' });
  server.clock.set(at('03-03 00:00'));
  expect((await admin.get('/closures')).items).toEqual([]);
});

it('shows staff the bookings that no longer fit, and changes none', async () => {
  const { admin, resident, service } = await openBuilding();
  const booking = await setStatus(
    admin,
    await book(resident, service, at('03-10 16:00')),
    'confirmed',
  );
  await book(resident, service, at('03-11 09:00'));
  await admin.patch(`/services/${service.id}`, {
    schedule: { weeklyHours: everyDay('09:00', '15:00') },
  });
  const misfits = async () => (await admin.get('/misfits')).items;
  expect(await misfits()).toMatchObject([
    { id: booking.id, status: 'confirmed', start: booking.start, cause: 'outside_hours' },
  ]);

  await admin.post(`/bookings/${booking.id}/keep`);
  expect(await misfits()).toEqual([]);
  await admin.post('/closures', { from: '2027-03-10', to: '2027-03-10' });
  expect(await misfits()).toMatchObject([{ id: booking.id, cause: 'closed' }]);
});

it('shows staff the bookings over a lowered capacity', async () => {
  const { admin, building, resident } = await openBuilding();
  const team = await admin.post('/teams', { name: 'Cleaners', capacity: 2 });
  for (const name of ['Standard', 'Deep'])
    await book(resident, await building.addService({ name, teamId: team.id }), at('03-10 09:00'));
  await admin.patch(`/teams/${team.id}`, { capacity: 1 });
  expect((await admin.get('/misfits')).items).toMatchObject([
    { cause: 'over_capacity' },
    { cause: 'over_capacity' },
  ]);
});
