// Every route in the OpenAPI document, called by everyone who should be turned away.
import { expect, it } from 'vitest';
import {
  at,
  book,
  createBuilding,
  inboxOf,
  openBuilding,
  publishEvent,
  samplePhoto,
  setStatus,
} from './testing/fixtures';

const routesByAccess = {
  public: [
    'GET /health',
    'GET /openapi.json',
    'GET /setup',
    'POST /setup',
    'POST /auth/login',
    'POST /auth/check-code',
    'POST /auth/redeem-invite',
  ],
  member: [
    'GET /me',
    'PATCH /me',
    'POST /me/password',
    'GET /catalogue',
    'GET /categories',
    'GET /services',
    'GET /services/{id}',
    'GET /services/{id}/slots',
    'GET /closures',
    'POST /photos',
    'GET /photos/{id}',
    'GET /requests',
    'GET /bookings',
    'POST /bookings',
    'POST /bookings/{id}/reschedule',
    'GET /lift-reservations',
    'GET /lift-slots',
    'GET /issues',
    'GET /requests/{id}',
    'POST /requests/{id}/status',
    'GET /requests/{id}/messages',
    'POST /requests/{id}/messages',
    'POST /requests/{id}/read',
    'GET /events',
    'GET /events/{id}',
    'GET /groups',
    'GET /groups/{id}',
    'GET /announcements',
    'GET /announcements/{id}',
    'GET /notifications',
    'POST /notifications/{id}/read',
    'POST /notifications/read-all',
    'POST /auth/logout',
  ],
  resident: [
    'POST /lift-reservations',
    'POST /issues',
    'POST /events/{id}/signup',
    'DELETE /events/{id}/signup',
    'POST /groups/{id}/membership',
    'DELETE /groups/{id}/membership',
  ],
  staff: [
    'GET /apartments',
    'GET /users',
    'POST /catalogue/starter',
    'POST /categories',
    'PATCH /categories/{id}',
    'DELETE /categories/{id}',
    'POST /categories/order',
    'GET /teams',
    'POST /teams',
    'PATCH /teams/{id}',
    'POST /services',
    'PATCH /services/{id}',
    'POST /slot-preview',
    'POST /closures',
    'DELETE /closures/{id}',
    'GET /queue',
    'GET /calendar',
    'GET /misfits',
    'POST /bookings/{id}/offer',
    'POST /bookings/{id}/keep',
    'POST /events',
    'PATCH /events/{id}',
    'GET /events/{id}/signups',
    'POST /groups',
    'PATCH /groups/{id}',
    'GET /groups/{id}/members',
    'POST /announcements',
    'PATCH /announcements/{id}',
    'DELETE /announcements/{id}',
  ],
  admin: [
    'PATCH /building',
    'POST /apartments',
    'GET /apartments/{id}',
    'PATCH /apartments/{id}',
    'POST /apartments/{id}/move-out',
    'GET /invites',
    'POST /invites',
    'POST /invites/{id}/reissue',
    'POST /invites/{id}/revoke',
    'POST /users/{id}/deactivate',
    'POST /users/{id}/reactivate',
    'POST /users/{id}/reset-code',
  ],
};
const { member, resident: forResidents, staff: forStaff, admin: forAdmins } = routesByAccess;
const guarded = [...member, ...forResidents, ...forStaff, ...forAdmins];

const collectionOf = (route) => route.split('/')[1];
const takesId = (route) => route.includes('{id}');

// Valid for every route that takes an id, so that only access can refuse the call.
const bodyFor = (route) =>
  route.endsWith('/status')
    ? { from: 'confirmed', to: 'cancelled', reason: 'No' }
    : { from: at('03-10 10:00'), start: at('03-11 10:00'), body: 'Hello', pinned: true };
const query = '?from=2027-03-10&to=2027-03-10&date=2027-03-10&q=';

async function furnishedBuilding() {
  const scene = await openBuilding();
  const { admin, resident, service } = scene;
  const photo = await resident.upload(await samplePhoto());
  const booking = await setStatus(
    admin,
    await book(resident, service, at('03-10 10:00'), { photos: [photo.id] }),
    'confirmed',
  );
  const household = {
    photos: photo,
    requests: booking,
    bookings: booking,
    notifications: (await inboxOf(resident))[0],
  };
  const records = {
    ...household,
    users: resident,
    services: service,
    apartments: { id: resident.user.apartmentId },
    categories: { id: service.categoryId },
    invites: await admin.post('/invites', { email: 'new@example.test', role: 'staff' }),
    teams: await admin.post('/teams', { name: 'Cleaners', capacity: 1 }),
    closures: await admin.post('/closures', { from: '2027-03-10', to: '2027-03-10' }),
    events: await publishEvent(admin),
    groups: await admin.post('/groups', { name: 'Book club', description: '' }),
    announcements: await admin.post('/announcements', { title: 'Water off', body: 'Friday' }),
  };

  function call(person, route) {
    const [method, template] = route.split(' ');
    const path = template.replace('{id}', () => records[collectionOf(route)].id);
    return method === 'GET'
      ? person.send(method, path + query)
      : person.send(method, path, bodyFor(route));
  }
  async function expectRefused(person, routes, code) {
    for (const route of routes) expect((await call(person, route)).body.code, route).toBe(code);
  }
  async function expectNoneListed(person, hidden) {
    for (const route of guarded.filter((route) => route.startsWith('GET') && !takesId(route))) {
      const reply = JSON.stringify((await call(person, route)).body);
      for (const { id } of Object.values(hidden)) expect(reply, route).not.toContain(id);
    }
  }
  return { ...scene, household, records, call, expectRefused, expectNoneListed };
}

it('covers every documented route, at the access that it documents', async () => {
  const { server } = await openBuilding();
  const documented = Object.entries((await server.anonymous.get('/openapi.json')).paths).flatMap(
    ([path, methods]) =>
      Object.entries(methods).map(
        ([method, operation]) => `${operation['x-access']} ${method.toUpperCase()} ${path}`,
      ),
  );
  const covered = Object.entries(routesByAccess).flatMap(([access, routes]) =>
    routes.map((route) => `${access} ${route}`),
  );
  expect(documented.sort()).toEqual(covered.sort());
});

it('turns away the signed out and the deactivated everywhere', async () => {
  const { server, admin, building, expectRefused } = await furnishedBuilding();
  const formerAdmin = await building.addStaff({ isAdmin: true });
  await admin.post(`/users/${formerAdmin.id}/deactivate`);
  await expectRefused(server.anonymous, guarded, 'signed_out');
  await expectRefused(formerAdmin, guarded, 'inactive');
});

it('keeps each role to its own routes', async () => {
  const { admin, building, resident, expectRefused } = await furnishedBuilding();
  await expectRefused(resident, [...forStaff, ...forAdmins], 'forbidden');
  await expectRefused(await building.addStaff(), [...forResidents, ...forAdmins], 'forbidden');
  await expectRefused(admin, forResidents, 'forbidden');
});

it.each([
  ['resident', [...forResidents, ...member]],
  ['staff', [...forStaff, ...member]],
  ['admin', [...forAdmins, ...forStaff, ...member]],
])('lets the %s role into its own routes', async (role, routes) => {
  const { building, call, ...people } = await furnishedBuilding();
  const person = people[role] ?? (await building.addStaff());
  // Removals go late, and signing out last, since they take away what other routes need.
  const lateness = (route) => (route.endsWith('logout') ? 2 : Number(route.startsWith('DELETE')));
  const anotherInbox = (route) => role !== 'resident' && route === 'POST /notifications/{id}/read';
  for (const route of routes
    .filter((route) => !anotherInbox(route))
    .sort((a, b) => lateness(a) - lateness(b))) {
    expect([200, 201, 204, 400, 409], route).toContain((await call(person, route)).status);
  }
});

it.each([
  ['another household', { unit: '305' }],
  ['the next tenant', { unit: '1204', newHousehold: true }],
])("hides a household's records from %s", async (_, tenancy) => {
  const { building, household, expectRefused, expectNoneListed } = await furnishedBuilding();
  const outsider = await building.addResident(tenancy);
  await expectRefused(
    outsider,
    member.filter((route) => takesId(route) && collectionOf(route) in household),
    'not_found',
  );
  await expectNoneListed(outsider, household);
});

it('hides everything from another building', async () => {
  const { server, records, resident, service, expectRefused, expectNoneListed } =
    await furnishedBuilding();
  const other = await createBuilding(server);
  const stranger = await other.addResident({ unit: '1204' });
  await expectRefused(stranger, [...member, ...forResidents].filter(takesId), 'not_found');
  await expectRefused(
    other.admin,
    [...member, ...forStaff, ...forAdmins].filter(takesId),
    'not_found',
  );
  for (const person of [stranger, other.admin]) await expectNoneListed(person, records);

  expect((await other.admin.get('/queue?q=priya')).items).toEqual([]);
  const borrowedIds = [
    () => book(stranger, service, at('03-11 10:00')),
    async () =>
      book(other.admin, await other.addService(), at('03-11 10:00'), { userId: resident.id }),
    () =>
      other.admin.post('/invites', {
        email: 'x@example.test',
        apartmentId: records.apartments.id,
        newHousehold: false,
      }),
  ];
  for (const attempt of borrowedIds) await expect(attempt()).rejects.toMatchObject({ status: 404 });
});
