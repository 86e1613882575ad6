import { describe, expect, it } from 'vitest';
import {
  at,
  book,
  freeTimes,
  idsAt,
  inboxOf,
  openBuilding,
  outcomes,
  setStatus,
  times,
} from '../../testing/fixtures';

const move = (person, route, { id, start, version }, to) =>
  person.post(`/bookings/${id}/${route}`, { from: start, start: at(to), version });

describe('booking', () => {
  it('starts as requested, with a timeline, and tells the desk', async () => {
    const { admin, resident, service } = await openBuilding();
    const booking = await book(resident, service, at('03-10 09:00'), { note: 'Mind the cat' });
    expect(booking).toMatchObject({
      status: 'requested',
      end: at('03-10 10:00'),
      cancelBy: at('03-09 09:00'),
      note: 'Mind the cat',
      unitLabel: '1204',
      timeline: [{ action: 'create', byName: 'Priya Nair' }],
    });
    expect(await inboxOf(admin)).toMatchObject([
      { title: 'New request: Standard clean', recordId: booking.id },
    ]);
    expect(await inboxOf(resident)).toEqual([]);
  });

  it('demands a note and an access choice only where the service does', async () => {
    const { building, resident } = await openBuilding();
    const help = await building.addService({ noteRequired: true });
    const { body } = await resident.send('POST', '/bookings', {
      serviceId: help.id,
      start: at('03-10 09:00'),
    });
    expect(Object.keys(body.fields).sort()).toEqual(['access', 'note']);
    const yoga = await building.addService({ asksAccess: false });
    expect(await book(resident, yoga, at('03-10 09:00'), { access: undefined })).toMatchObject({
      access: 'home',
      asksAccess: false,
    });
  });

  it('lets a household wait on 10 bookings at most, even sent together', async () => {
    const { admin, building, resident } = await openBuilding();
    const services = await times(12, () => building.addService());
    expect(
      await outcomes(services.map((service) => book(resident, service, at('03-10 09:00')))),
    ).toEqual({ ok: 10, too_many_unconfirmed: 2 });
    const { id, start } = await setStatus(admin, (await admin.get('/queue')).items[0], 'confirmed');
    expect((await book(resident, services[0], at('03-11 09:00'))).status).toBe('requested');
    await expect(
      resident.post(`/bookings/${id}/reschedule`, { from: start, start: at('03-12 09:00') }),
    ).rejects.toMatchObject({ code: 'too_many_unconfirmed' });
  });

  it('lets staff book for a resident inside the notice, but not over capacity', async () => {
    const { admin, building, resident } = await openBuilding();
    const service = await building.addService({ schedule: { noticeMin: 600, stepMin: 30 } });
    const neighbour = await building.addResident();
    expect(await book(admin, service, at('03-01 10:00'), { userId: resident.id })).toMatchObject({
      status: 'confirmed',
      userId: resident.id,
      timeline: [{ byUserId: admin.id }],
    });
    expect(await inboxOf(resident)).toHaveLength(1);

    await expect(
      book(admin, service, at('03-01 10:30'), { userId: neighbour.id }),
    ).rejects.toMatchObject({ code: 'slot_taken' });
    await expect(book(admin, service, at('03-02 10:00'))).rejects.toMatchObject({
      fields: { userId: expect.any(String) },
    });
    await expect(
      book(resident, service, at('03-02 10:00'), { userId: neighbour.id }),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describe('races', () => {
  it('gives 50 simultaneous bookings exactly as many winners as there are places', async () => {
    const { building } = await openBuilding();
    const residents = await times(50, () => building.addResident());
    for (const capacity of [1, 3]) {
      const service = await building.addService({ schedule: { capacity } });
      expect(
        await outcomes(residents.map((resident) => book(resident, service, at('03-10 10:00')))),
      ).toEqual({ ok: capacity, slot_taken: 50 - capacity });
    }
  });

  it("shares a team's places between its services", async () => {
    const { admin, building } = await openBuilding();
    const team = await admin.post('/teams', { name: 'Cleaners', capacity: 2 });
    const services = await times(10, () => building.addService({ teamId: team.id }));
    const residents = await times(10, () => building.addResident());
    expect(
      await outcomes(
        residents.map((resident, index) => book(resident, services[index], at('03-10 10:00'))),
      ),
    ).toEqual({ ok: 2, slot_taken: 8 });
  });

  it('gives one person one place, though there are six', async () => {
    const { building, resident } = await openBuilding();
    const service = await building.addService({ schedule: { capacity: 6 } });
    expect(await outcomes([1, 2].map(() => book(resident, service, at('03-10 10:00'))))).toEqual({
      ok: 1,
      already_booked: 1,
    });
  });

  it('lets one of several moves into the same slot', async () => {
    const { resident, building, service } = await openBuilding();
    const people = [resident, ...(await times(4, () => building.addResident()))];
    const bookings = await times(5, (index) =>
      book(people[index], service, at(`03-10 1${index}:00`)),
    );
    expect(
      await outcomes(
        bookings.map((booking, index) => move(people[index], 'reschedule', booking, '03-11 10:00')),
      ),
    ).toEqual({ ok: 1, slot_taken: 4 });
  });
});

describe('an Idempotency-Key', () => {
  const send = (person, service, start) =>
    person.post(
      '/bookings',
      { serviceId: service.id, start: at(start), access: 'home' },
      { 'idempotency-key': 'draft-1' },
    );

  it('makes one booking of simultaneous repeats, and of a retry after a restart', async () => {
    const { server, resident, service } = await openBuilding();
    const replies = await times(10, () => send(resident, service, '03-10 10:00'));
    await server.restart();
    replies.push(await send(resident, service, '03-10 10:00'));
    expect([...new Set(replies.map(({ id }) => id))]).toEqual(await idsAt(resident, '/bookings'));
  });

  it("is unspent by a refusal, is each person's own, and names its record if the body differs", async () => {
    const { building, resident, service } = await openBuilding();
    await expect(send(resident, service, '03-10 03:00')).rejects.toMatchObject({
      code: 'slot_not_offered',
    });
    const { id } = await send(resident, service, '03-10 10:00');
    await expect(send(resident, service, '03-10 11:00')).rejects.toMatchObject({
      code: 'key_reused',
      recordId: id,
    });
    expect((await send(await building.addResident(), service, '03-10 11:00')).id).not.toBe(id);
  });
});

describe('moving', () => {
  it('may overlap its own old time, keeps id and thread, and needs confirming again', async () => {
    const { admin, building, resident } = await openBuilding();
    const service = await building.addService({ schedule: { stepMin: 15 } });
    const booking = await setStatus(
      admin,
      await book(resident, service, at('03-10 11:30')),
      'confirmed',
    );
    await resident.post(`/requests/${booking.id}/messages`, { body: 'Running late' });
    expect(await freeTimes(resident, service, '03-10', `&movingId=${booking.id}`)).toContain(
      '11:45',
    );

    expect(await move(resident, 'reschedule', booking, '03-10 11:45')).toMatchObject({
      id: booking.id,
      status: 'requested',
      end: at('03-10 12:45'),
      version: booking.version + 1,
    });
    expect((await resident.get(`/requests/${booking.id}/messages`)).items).toHaveLength(1);
  });

  it('obeys the cutoff for residents, while staff keep it confirmed', async () => {
    const { admin, resident, service } = await openBuilding();
    const booking = await setStatus(
      admin,
      await book(resident, service, at('03-01 16:00')),
      'confirmed',
    );
    await expect(move(resident, 'reschedule', booking, '03-10 10:00')).rejects.toMatchObject({
      code: 'past_cutoff',
    });
    expect((await move(admin, 'reschedule', booking, '03-10 10:00')).status).toBe('confirmed');
  });

  it('refuses to confirm a time that has since changed', async () => {
    const { admin, resident, service } = await openBuilding();
    const seen = await book(resident, service, at('03-10 10:00'));
    await move(resident, 'reschedule', seen, '03-11 10:00');
    await expect(setStatus(admin, seen, 'confirmed')).rejects.toMatchObject({
      code: 'stale_request',
      message: 'Priya Nair already moved this to another time',
    });
  });

  it('moves the hold to an offered time, which only the household can accept', async () => {
    const { admin, resident, service } = await openBuilding();
    const offer = await move(
      admin,
      'offer',
      await book(resident, service, at('03-01 10:00')),
      '03-01 12:00',
    );
    expect((await freeTimes(resident, service, '03-01')).slice(0, 4)).toEqual([
      '09:00',
      '10:00',
      '11:00',
      '13:00',
    ]);
    const moved = await move(admin, 'reschedule', offer, '03-01 13:00');
    expect(moved.offered).toBe(true);
    await expect(setStatus(admin, moved, 'confirmed')).rejects.toMatchObject({
      code: 'move_not_allowed',
    });
    expect(await setStatus(resident, moved, 'confirmed')).toMatchObject({
      status: 'confirmed',
      offered: false,
    });
  });

  it('lets the household pick another time after an offer, whatever the cutoff', async () => {
    const { admin, resident, service } = await openBuilding();
    const offer = await move(
      admin,
      'offer',
      await book(resident, service, at('03-01 10:00')),
      '03-01 12:00',
    );
    expect(await move(resident, 'reschedule', offer, '03-01 15:00')).toMatchObject({
      status: 'requested',
      offered: false,
    });
  });
});
