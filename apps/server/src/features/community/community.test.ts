import { expect, it } from 'vitest';
import { at, idsAt, inboxOf, openBuilding, publishEvent, times } from '../../testing/fixtures';

async function fullEvent(waiting) {
  const scene = await openBuilding();
  const event = await publishEvent(scene.admin);
  const people = [scene.resident, ...(await times(waiting, () => scene.building.addResident()))];
  const path = `/events/${event.id}`;
  for (const person of people) await person.post(`${path}/signup`);
  const statuses = () =>
    Promise.all(people.map(async (person) => (await person.get(path)).myStatus));
  return { ...scene, event, path, people, statuses };
}

it('promotes and tells the longest waiting when someone cancels', async () => {
  const { path, people, statuses } = await fullEvent(2);
  expect(await statuses()).toEqual(['going', 'waitlist', 'waitlist']);
  await people[0].delete(`${path}/signup`);
  expect(await statuses()).toEqual(['cancelled', 'going', 'waitlist']);
  expect((await inboxOf(people[1]))[0]).toMatchObject({
    category: 'community',
    title: "You're going: Rooftop drinks",
  });
});

it('passes over a deactivated resident when a place comes free', async () => {
  const { admin, path, people } = await fullEvent(3);
  await admin.post(`/users/${people[1].id}/deactivate`);
  await people[0].delete(`${path}/signup`);
  expect(await people[2].get(path)).toMatchObject({ myStatus: 'going', goingCount: 1 });
});

it('sends someone who rejoins to the back, but not someone who taps twice', async () => {
  const { admin, path, people } = await fullEvent(3);
  await people[1].delete(`${path}/signup`);
  await people[1].post(`${path}/signup`);
  await people[2].post(`${path}/signup`);
  expect((await admin.get(`${path}/signups`)).items.map(({ userId }) => userId)).toEqual(
    [0, 2, 3, 1].map((index) => people[index].id),
  );
});

it('promotes when capacity rises, and refuses to drop below those going', async () => {
  const { admin, path, statuses } = await fullEvent(2);
  expect(await admin.patch(path, { capacity: 2 })).toMatchObject({
    goingCount: 2,
    waitlistCount: 1,
  });
  expect(await statuses()).toEqual(['going', 'going', 'waitlist']);
  await expect(admin.patch(path, { capacity: 1 })).rejects.toMatchObject({
    code: 'capacity_below_going',
    fields: { capacity: expect.any(String) },
  });
});

it('gives the last place to one of many who tap at once', async () => {
  const { admin, building } = await openBuilding();
  const event = await publishEvent(admin);
  const residents = await times(12, () => building.addResident());
  const replies = await Promise.all(
    residents.map((resident) => resident.post(`/events/${event.id}/signup`)),
  );
  expect(replies.filter(({ status }) => status === 'going')).toHaveLength(1);
});

it('closes signup at the start, and lists the event until its end', async () => {
  const { server, admin, resident } = await openBuilding();
  const event = await publishEvent(admin);
  server.clock.set(event.start);
  await expect(resident.post(`/events/${event.id}/signup`)).rejects.toMatchObject({
    code: 'signup_closed',
  });
  expect(await idsAt(resident, '/events')).toEqual([event.id]);
  server.clock.set(event.end);
  expect(await idsAt(resident, '/events')).toEqual([]);
});

it("takes times on the building's clock, and tells residents of a new event", async () => {
  const { admin, resident } = await openBuilding();
  expect((await publishEvent(admin, { start: { date: '2027-03-12', time: '17:00' } })).start).toBe(
    at('03-12 17:00'),
  );
  expect(await inboxOf(resident)).toMatchObject([
    { recordType: 'event', body: 'Fri 12 Mar, 17:00 · Terrace' },
  ]);
  await expect(publishEvent(admin, { end: at('03-12 18:00') })).rejects.toMatchObject({
    fields: { end: expect.any(String) },
  });
});

it("counts a group's active members once each", async () => {
  const { admin, building, resident } = await openBuilding();
  const neighbour = await building.addResident();
  const path = `/groups/${(await admin.post('/groups', { name: 'Book club', description: '' })).id}`;
  for (const person of [resident, resident, neighbour]) await person.post(`${path}/membership`);
  expect(await resident.get(path)).toMatchObject({ memberCount: 2, isMember: true });
  await admin.post(`/users/${neighbour.id}/deactivate`);
  expect((await admin.get(`${path}/members`)).items).toEqual([
    { userId: resident.id, name: resident.name, unitLabel: '1204' },
  ]);
  expect(await resident.delete(`${path}/membership`)).toMatchObject({
    memberCount: 0,
    isMember: false,
  });
});
