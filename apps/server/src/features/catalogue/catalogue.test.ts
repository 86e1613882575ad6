import { expect, it } from 'vitest';
import {
  at,
  book,
  createBuilding,
  everyDay,
  idsAt,
  openBuilding,
  openServer,
  setStatus,
  times,
} from '../../testing/fixtures';

it('adds a bookable starter catalogue once, however often it is tapped', async () => {
  const { admin } = await createBuilding(await openServer());
  await times(3, () => admin.post('/catalogue/starter'));
  const { categories, services } = await admin.get('/catalogue');
  expect(categories).toHaveLength(6);
  expect(new Set(services.map(({ name }) => name)).size).toBe(services.length);
  expect(services.filter(({ nextFree }) => !nextFree)).toEqual([]);
  expect(services.filter(({ noteRequired }) => noteRequired)).toMatchObject([
    { name: 'Everyday help' },
  ]);
});

it('hides archived services and empty categories from residents only', async () => {
  const { admin, resident, service } = await openBuilding();
  await admin.patch(`/services/${service.id}`, { active: false });
  expect(await resident.get('/catalogue')).toMatchObject({ categories: [], services: [] });
  expect(await idsAt(resident, '/services')).toEqual([]);
  expect(await idsAt(resident, '/categories')).toEqual([]);
  await expect(resident.get(`/services/${service.id}`)).rejects.toMatchObject({ status: 404 });
  expect((await admin.get('/catalogue')).services).toMatchObject([
    { active: false, nextFree: null },
  ]);
});

it('still opens and cancels a booking whose service was archived', async () => {
  const { admin, resident, service } = await openBuilding();
  const booking = await book(resident, service, at('03-10 09:00'));
  await admin.patch(`/services/${service.id}`, { active: false, name: 'Renamed', priceNote: '$1' });
  await expect(book(resident, service, at('03-10 11:00'))).rejects.toMatchObject({
    code: 'service_archived',
  });
  expect(await setStatus(resident, booking, 'cancelled')).toMatchObject({
    status: 'cancelled',
    title: 'Standard clean',
    priceNote: 'From $95',
  });
});

it('gives each service its next free time, even weeks away', async () => {
  const { building, resident, service } = await openBuilding();
  const rare = await building.addService({
    schedule: { weeklyHours: {}, overrides: { '2027-03-25': [['09:00', '11:00']] } },
  });
  await book(resident, service, at('03-01 09:00'), { access: 'concierge_entry' });
  await book(resident, rare, at('03-25 09:00'), { access: 'concierge_entry' });
  expect(await resident.get('/catalogue')).toMatchObject({
    services: [
      { nextFree: { date: '2027-03-01', time: '10:00' }, lastDate: '2027-04-30' },
      { nextFree: { date: '2027-03-25', time: '10:00' } },
    ],
    recentServiceIds: [rare.id, service.id],
    lastAccess: 'concierge_entry',
  });
});

it('explains a schedule that could never be booked beside its field', async () => {
  const { admin, service } = await openBuilding();
  const refusedAt = async (patch) =>
    Object.keys((await admin.send('PATCH', `/services/${service.id}`, patch)).body.fields);
  expect(await refusedAt({ schedule: { weeklyHours: { mon: [['12:00', '09:00']] } } })).toEqual([
    'schedule.weeklyHours.mon.0',
  ]);
  expect(await refusedAt({ schedule: { weeklyHours: everyDay('09:00', '09:30') } })).toEqual([
    'durationMin',
  ]);
  expect(await refusedAt({ name: ' ' })).toEqual(['name']);
  expect(await admin.get(`/services/${service.id}`)).toEqual(service);
});

it('orders, renames and removes categories, but not one in use', async () => {
  const { admin, service } = await openBuilding();
  const pets = await admin.post('/categories', { name: 'Pets' });
  await admin.post('/categories/order', { ids: [pets.id] });
  expect(await idsAt(admin, '/categories')).toEqual([pets.id, service.categoryId]);
  await expect(
    admin.patch(`/categories/${pets.id}`, { name: 'HOME CLEANING' }),
  ).rejects.toMatchObject({ code: 'name_in_use' });
  await expect(admin.delete(`/categories/${service.categoryId}`)).rejects.toMatchObject({
    code: 'category_in_use',
  });
  await admin.delete(`/categories/${pets.id}`);
  expect(await idsAt(admin, '/categories')).toEqual([service.categoryId]);
});

it("refuses another building's category or team", async () => {
  const { server, admin, service } = await openBuilding();
  const other = (await createBuilding(server)).admin;
  const links = {
    categoryId: await other.post('/categories', { name: 'Pets' }),
    teamId: await other.post('/teams', { name: 'Walkers', capacity: 1 }),
  };
  for (const [field, { id }] of Object.entries(links)) {
    await expect(admin.patch(`/services/${service.id}`, { [field]: id })).rejects.toMatchObject({
      status: 404,
      fields: { [field]: expect.any(String) },
    });
  }
});
