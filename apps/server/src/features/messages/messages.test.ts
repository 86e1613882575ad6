import { expect, it } from 'vitest';
import { allPages, book, inboxOf, openBuilding, times } from '../../testing/fixtures';

it('counts unread messages for the other side until it opens the thread', async () => {
  const { admin, resident, service } = await openBuilding();
  const path = `/requests/${(await book(resident, service)).id}`;
  await times(2, () => admin.post(`${path}/messages`, { body: 'Which key?' }));
  expect([(await resident.get(path)).unreadCount, (await admin.get(path)).unreadCount]).toEqual([
    2, 0,
  ]);
  expect((await inboxOf(resident))[0]).toMatchObject({
    body: 'Alex Morgan: Which key?',
    readAt: null,
  });

  await resident.post(`${path}/read`);
  expect((await resident.get(path)).unreadCount).toBe(0);
  expect((await resident.get('/notifications')).unreadCount).toBe(0);
  expect((await admin.get('/notifications')).unreadCount).toBe(1);
});

it('stores one message however often its send is retried', async () => {
  const { resident, service } = await openBuilding();
  const path = `/requests/${(await book(resident, service)).id}/messages`;
  await times(5, () => resident.post(path, { body: 'Hello' }, { 'idempotency-key': 'bubble-1' }));
  expect(await allPages(resident, path)).toMatchObject([{ body: 'Hello', clientKey: 'bubble-1' }]);
});

it('pages from the newest to the oldest', async () => {
  const { resident, service } = await openBuilding();
  const path = `/requests/${(await book(resident, service)).id}/messages`;
  const bodies = Array.from({ length: 35 }, (_, index) => `Message ${index}`);
  for (const body of bodies) await resident.post(path, { body });
  expect((await allPages(resident, path)).map(({ body }) => body)).toEqual(bodies.toReversed());
});

it('keeps markup and SQL as text, and refuses what it could not store', async () => {
  const { resident, service } = await openBuilding();
  const path = `/requests/${(await book(resident, service)).id}/messages`;
  const body = `<b>bold</b> '); drop table messages; -- 🐈`;
  expect((await resident.post(path, { body })).body).toBe(body);
  for (const body of [' ', 'x'.repeat(2001), 'a\0b']) {
    await expect(resident.post(path, { body })).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(/^body: /),
    });
  }
});
