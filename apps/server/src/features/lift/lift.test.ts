import { expect, it } from 'vitest';
import {
  at,
  idsAt,
  openBuilding,
  outcomes,
  reserveLift,
  setStatus,
  times,
} from '../../testing/fixtures';

const slotsIn = async (person, state, date = '2027-03-10') =>
  (await person.get(`/lift-slots?date=${date}`)).slots
    .filter((slot) => slot.state === state)
    .map(({ time }) => time);

it('takes consecutive slots from everyone else until they are released', async () => {
  const { admin, building, resident } = await openBuilding();
  const neighbour = await building.addResident();
  const reservation = await reserveLift(resident, ['10:30', '10:00']);
  expect(reservation).toMatchObject({
    status: 'requested',
    title: 'Lift · Move-in',
    slotStarts: ['10:00', '10:30'],
    end: at('03-10 11:00'),
  });
  expect(await slotsIn(neighbour, 'taken')).toEqual(['10:00', '10:30']);

  await expect(reserveLift(neighbour, ['10:30', '11:00'])).rejects.toMatchObject({
    status: 409,
    message: 'Slot just taken',
  });
  expect(await slotsIn(neighbour, 'free')).toContain('11:00');
  await setStatus(admin, reservation, 'declined', 'Servicing');
  expect((await reserveLift(neighbour, ['10:30', '11:00'])).status).toBe('requested');
});

it('refuses slots with a gap, outside the hours, repeated or over the limit', async () => {
  const { resident } = await openBuilding();
  for (const slots of [
    ['10:00', '11:00'],
    ['06:30'],
    ['19:00'],
    ['10:00', '10:00'],
    ['10:00', '10:30', '11:00', '11:30', '12:00'],
  ]) {
    await expect(reserveLift(resident, slots)).rejects.toMatchObject({
      code: 'lift_selection',
      fields: { slotStarts: expect.any(String) },
    });
  }
});

it('refuses a slot in the past, or over a year away', async () => {
  const { server, resident } = await openBuilding();
  server.clock.set(at('03-01 08:05'));
  expect(await slotsIn(resident, 'past', '2027-03-01')).toEqual(['07:00', '07:30', '08:00']);
  await expect(reserveLift(resident, ['07:30'], '2027-03-01')).rejects.toMatchObject({
    code: 'slot_past',
  });
  await expect(reserveLift(resident, ['07:30'], '2029-03-01')).rejects.toMatchObject({
    code: 'slot_too_far',
  });
});

it('gives overlapping simultaneous claims one winner', async () => {
  const { building } = await openBuilding();
  const residents = await times(12, () => building.addResident());
  expect(
    await outcomes(
      residents.map((resident, index) =>
        reserveLift(resident, index % 2 ? ['09:30', '10:00'] : ['10:00', '10:30']),
      ),
    ),
  ).toEqual({ ok: 1, slot_taken: 11 });
});

it('allows no overlap after the slot length changes', async () => {
  const { admin, resident } = await openBuilding();
  await reserveLift(resident, ['10:00']);
  await admin.patch('/building', { liftSlotMinutes: 20 });
  expect(await slotsIn(resident, 'taken')).toEqual(['10:00', '10:20']);
  await expect(reserveLift(resident, ['10:20'])).rejects.toMatchObject({ code: 'slot_taken' });
  await expect(admin.patch('/building', { liftClose: '06:00' })).rejects.toMatchObject({
    fields: { liftClose: expect.any(String) },
  });
});

it('offers no slot in the hour that a clock change skips', async () => {
  const { admin, resident } = await openBuilding();
  await admin.patch('/building', { liftOpen: '01:00', liftClose: '04:00' });
  expect(await slotsIn(resident, 'free', '2027-10-03')).toEqual([
    '01:00',
    '01:30',
    '03:00',
    '03:30',
  ]);
});

it('obeys the cutoff, and counts as closed once it is confirmed and past', async () => {
  const { server, admin, resident } = await openBuilding();
  const reservation = await setStatus(
    admin,
    await reserveLift(resident, ['18:00'], '2027-03-01'),
    'confirmed',
  );
  await expect(setStatus(resident, reservation, 'cancelled')).rejects.toMatchObject({
    code: 'past_cutoff',
  });
  server.clock.set(reservation.end);
  expect(await idsAt(resident, '/requests?state=closed')).toEqual([reservation.id]);
  expect(await idsAt(admin, '/queue')).toEqual([]);
});
