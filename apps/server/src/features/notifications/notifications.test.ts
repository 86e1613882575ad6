import { expect, it } from 'vitest';
import { connect, inboxOf, openBuilding, publishEvent, times } from '../../testing/fixtures';

it('pushes only with a token and the category on, while everything reaches the Inbox', async () => {
  const { server, admin, resident } = await openBuilding();
  const phone = await connect(server, resident);
  for (const profile of [{}, { pushToken: 'device' }, { prefs: { community: false } }]) {
    await resident.patch('/me', profile);
    await publishEvent(admin);
  }
  expect((await phone.heard('notification:new')).map(({ push }) => push)).toEqual([
    false,
    true,
    false,
  ]);
  expect(await inboxOf(resident)).toHaveLength(3);
});

it('marks one or all as read', async () => {
  const { admin, resident } = await openBuilding();
  await times(3, () => publishEvent(admin));
  await resident.post(`/notifications/${(await inboxOf(resident))[0].id}/read`);
  expect(await resident.get('/notifications')).toMatchObject({
    unreadCount: 2,
    items: [{ readAt: expect.any(String) }, { readAt: null }, { readAt: null }],
  });
  await resident.post('/notifications/read-all');
  expect((await resident.get('/notifications')).unreadCount).toBe(0);
});
