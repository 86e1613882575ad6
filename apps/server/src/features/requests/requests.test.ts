import { describe, expect, it } from 'vitest';
import {
  at,
  book,
  idsAt,
  inboxOf,
  openBuilding,
  outcomes,
  reportIssue,
  reserveLift,
  setStatus,
  times,
} from '../../testing/fixtures';

describe('status', () => {
  it('lets a household cancel until exactly the cutoff', async () => {
    const { server, resident, service } = await openBuilding();
    const [first, second] = await times(2, (index) =>
      book(resident, service, at(`03-1${index} 10:00`)),
    );
    server.clock.set(at('03-09 10:00'));
    expect((await setStatus(resident, first, 'cancelled')).open).toBe(false);
    server.clock.set(Date.parse(at('03-10 10:00')) + 1);
    await expect(setStatus(resident, second, 'cancelled')).rejects.toMatchObject({
      status: 409,
      code: 'past_cutoff',
    });
  });

  it('needs a reason from staff who decline or cancel, and passes it on', async () => {
    const { admin, resident, service } = await openBuilding();
    const booking = await book(resident, service);
    for (const to of ['declined', 'cancelled'])
      await expect(setStatus(admin, booking, to)).rejects.toMatchObject({
        status: 400,
        fields: { reason: expect.any(String) },
      });
    expect((await setStatus(admin, booking, 'cancelled', 'Rosa is ill')).timeline[1]).toMatchObject(
      { from: 'requested', to: 'cancelled', reason: 'Rosa is ill', byRole: 'staff' },
    );
    expect((await inboxOf(resident))[0].body).toContain('Rosa is ill');
  });

  it('is confirmed only by staff, and completed only once it has started', async () => {
    const { server, admin, resident, service } = await openBuilding();
    const requested = await book(resident, service);
    await expect(setStatus(resident, requested, 'confirmed')).rejects.toMatchObject({
      status: 403,
    });
    const booking = await setStatus(admin, requested, 'confirmed');
    await expect(setStatus(admin, booking, 'completed')).rejects.toMatchObject({
      code: 'move_not_allowed',
    });
    server.clock.set(booking.start);
    expect((await setStatus(admin, booking, 'completed')).status).toBe('completed');
  });

  it('lets one of several staff act at once, and tells the rest who did what', async () => {
    const { admin, building, resident, service } = await openBuilding();
    const sam = await building.addStaff();
    const booking = await book(resident, service);
    expect(await outcomes([1, 2, 3, 4].map(() => setStatus(sam, booking, 'confirmed')))).toEqual({
      ok: 1,
      stale_request: 3,
    });
    await expect(setStatus(admin, booking, 'declined', 'Full')).rejects.toMatchObject({
      message: 'Sam Lee already confirmed this',
    });
    expect(await inboxOf(resident)).toHaveLength(1);
  });
});

describe('lists', () => {
  it('puts dated requests first for residents, and urgent ones first for staff', async () => {
    const { admin, resident, service } = await openBuilding();
    const later = await book(resident, service, at('03-12 10:00'));
    const issue = await reportIssue(resident, { priority: 'urgent' });
    const sooner = await reserveLift(resident, ['10:00']);
    expect(await idsAt(resident, '/requests?state=open')).toEqual([sooner.id, later.id, issue.id]);
    expect(await idsAt(resident, '/requests?state=upcoming')).toEqual([sooner.id, later.id]);
    expect(await idsAt(admin, '/requests?state=open')).toEqual([issue.id, later.id, sooner.id]);
    expect(await idsAt(admin, '/lift-reservations')).toEqual([sooner.id]);
    expect(await idsAt(admin, '/calendar?date=2027-03-10')).toEqual([sooner.id]);
  });

  it('pages every list without losing or repeating a request', async () => {
    const { admin, resident } = await openBuilding();
    const ids = (
      await times(65, (index) =>
        reportIssue(resident, { priority: index % 2 ? 'urgent' : 'normal' }),
      )
    )
      .map(({ id }) => id)
      .sort();
    for (const [reader, path] of [
      [admin, '/queue'],
      [admin, '/queue?q=1204'],
      [admin, '/requests'],
      [resident, '/requests?state=open'],
    ]) {
      expect((await idsAt(reader, path)).sort()).toEqual(ids);
    }
    expect(await inboxOf(admin)).toHaveLength(65);
    await expect(admin.get('/queue?cursor=nonsense')).rejects.toMatchObject({ status: 400 });
  });

  it('marks a request overdue in the queue, and never changes its status', async () => {
    const { server, admin, resident, service } = await openBuilding();
    const unanswered = await book(resident, service, at('03-01 09:00'));
    const unfinished = await setStatus(
      admin,
      await book(resident, service, at('03-01 10:00')),
      'confirmed',
    );
    expect(await idsAt(admin, '/queue?filter=needs_action')).toEqual([unanswered.id]);
    server.clock.set(at('03-02 08:00'));
    expect((await admin.get('/queue?filter=needs_action')).items).toMatchObject([
      { id: unanswered.id, status: 'requested', overdue: true },
      { id: unfinished.id, status: 'confirmed', overdue: true },
    ]);
  });

  it('keeps a closed request in the queue while it has an unread message', async () => {
    const { admin, resident, service } = await openBuilding();
    await reportIssue(resident);
    const { id } = await setStatus(admin, await book(resident, service), 'declined', 'Full');
    await resident.post(`/requests/${id}/messages`, { body: 'Another day?' });
    expect((await admin.get('/queue')).counts).toEqual({
      all: 2,
      needs_action: 1,
      unread: 1,
      booking: 1,
      lift: 0,
      issue: 1,
    });
    await admin.post(`/requests/${id}/read`);
    expect(await idsAt(admin, '/queue')).not.toContain(id);
  });

  it('finds closed requests by unit, name or reference', async () => {
    const { admin, building, resident, service } = await openBuilding();
    await reportIssue(await building.addResident({ name: 'Tom', unit: '305' }));
    const { id, reference } = await setStatus(
      admin,
      await book(resident, service),
      'declined',
      'Full',
    );
    for (const q of ['1204', 'nair', reference.toLowerCase()])
      expect(await idsAt(admin, `/queue?q=${q}`)).toEqual([id]);
    expect(await idsAt(resident, '/requests?state=closed')).toEqual([id]);
  });
});
