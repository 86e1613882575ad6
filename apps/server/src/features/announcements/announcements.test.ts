import { expect, it } from 'vitest';
import { idsAt, inboxOf, openBuilding, samplePhoto } from '../../testing/fixtures';

it("lists pinned announcements first, and puts each in every resident's Inbox", async () => {
  const { admin, building, resident } = await openBuilding();
  const neighbour = await building.addResident();
  await neighbour.patch('/me', { prefs: { announcements: false } });
  const pinned = await admin.post('/announcements', {
    title: 'Water off',
    body: 'On Friday',
    pinned: true,
  });
  const newer = await admin.post('/announcements', { title: 'Parcels', body: 'At the desk' });

  expect(await idsAt(resident, '/announcements')).toEqual([pinned.id, newer.id]);
  for (const person of [resident, neighbour])
    expect(await inboxOf(person)).toMatchObject([{ recordId: newer.id }, { recordId: pinned.id }]);
  await admin.patch(`/announcements/${pinned.id}`, { pinned: false });
  expect(await idsAt(resident, '/announcements')).toEqual([newer.id, pinned.id]);
});

it('takes its image and Inbox entries with it when withdrawn', async () => {
  const { admin, resident } = await openBuilding();
  const photo = await admin.upload(await samplePhoto());
  const { id } = await admin.post('/announcements', {
    title: 'Roof',
    body: 'Open',
    photoId: photo.id,
  });
  expect((await resident.send('GET', `/photos/${photo.id}`)).status).toBe(200);
  await admin.delete(`/announcements/${id}`);
  expect(await inboxOf(resident)).toEqual([]);
  expect((await resident.send('GET', `/photos/${photo.id}`)).status).toBe(404);
});
