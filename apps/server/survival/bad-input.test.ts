import { limits } from '@foyer/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { photoUpload } from '../../../test-support/http';
import {
  addBuilding,
  bookingOf,
  caller,
  leakingTap,
  nextWeek,
  PASSWORD,
  plainImage,
} from './testing/building';
import { inputFor, trickyTexts } from './testing/inputs';
import { databases, newInstall } from './testing/install';

const CALLS_PER_ROUTE = 80;

async function runningBuilding(database) {
  const install = await newInstall(database);
  const server = await install.serve();
  const building = await addBuilding(install, server);
  return { server, ...building, resident: await building.addResident() };
}

/** One record of each kind, under the names that paths and fields give it. */
async function realIds({ admin, resident, addResident, addService, addEvent }) {
  const service = await addService({ capacity: 5 });
  const neighbour = (await addResident()).user;
  const booking = await resident.post('/bookings', bookingOf(service));
  const upload = photoUpload(await plainImage(8, 8).png().toBuffer());
  const records = {
    service: [service],
    categor: [{ id: service.categoryId }],
    user: [neighbour],
    apartment: [{ id: neighbour.apartmentId }],
    'booking|moving': [booking],
    request: [
      booking,
      await resident.post('/issues', leakingTap),
      await resident.post('/lift-reservations', {
        date: nextWeek,
        slotStarts: ['12:00'],
        purpose: 'other',
      }),
    ],
    photo: [(await resident.attempt(upload)).body, (await admin.attempt(upload)).body],
    team: [await admin.post('/teams', { name: 'Cleaners', capacity: 2 })],
    event: [await addEvent(1)],
    group: [await admin.post('/groups', { name: 'Runners', description: '' })],
    announcement: [await admin.post('/announcements', { title: 'Water off', body: 'On Tuesday' })],
    invite: [await admin.post('/invites', { email: 'porter@example.com', role: 'staff' })],
    notification: (await resident.get('/notifications')).items,
  };
  return (name) => {
    const [, matching = [service]] =
      Object.entries(records).find(([kind]) => new RegExp(kind, 'i').test(name)) ?? [];
    return matching.map(({ id }) => id);
  };
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function callsTo(method, template, { parameters = [], requestBody }, idsFor) {
  const query = parameters.filter((parameter) => parameter.in === 'query');
  const queryFields = query.map(({ name, schema }) => [name, inputFor(schema, name, idsFor)]);
  const bodySchema = requestBody?.content['application/json']?.schema;
  const notJson = fc
    .constantFrom('', '{', '{"__proto__":{}}', '['.repeat(50_000))
    .map((text) => Buffer.from(text));
  const body = bodySchema ? inputFor(bodySchema, 'body', idsFor) : fc.constant(undefined);

  return fc
    .record({
      id: inputFor({ type: 'string', format: 'uuid' }, template.split('/')[1], idsFor),
      query: fc.record(Object.fromEntries(queryFields), {
        requiredKeys: query.filter(({ required }) => required).map(({ name }) => name),
      }),
      body:
        method === 'get'
          ? body
          : fc.oneof({ weight: 15, arbitrary: body }, { weight: 1, arbitrary: notJson }),
      key: fc.oneof(fc.constantFrom('', 'used again', 'k'.repeat(300)), fc.uuid(), fc.uuid()),
    })
    .map(({ id, query, body, key }) => ({
      method,
      path: `${template.replace(/\{\w+\}/g, inUrl(id))}?${Object.entries(query)
        .map(([name, value]) => `${name}=${inUrl(value)}`)
        .join('&')}`,
      body,
      headers: { 'idempotency-key': key },
    }));
}

describe.each(databases)('on %s', (database) => {
  test('generated input never gets a 5xx from any route', async () => {
    const building = await runningBuilding(database);
    const { admin, resident, server } = building;
    const idsFor = await realIds(building);
    const routes = Object.entries((await admin.get('/openapi.json')).paths)
      .flatMap(([template, methods]) =>
        Object.entries(methods).map(([method, operation]) => ({ method, template, operation })),
      )
      // Last come the routes that take away what the others work on.
      .sort((a, b) => destroys(a) - destroys(b));

    const failures = new Map();
    const reached = new Set();
    for (const [seed, { method, template, operation }] of routes.entries()) {
      const callers = { admin: [admin], staff: [admin], resident: [resident] }[
        operation['x-access']
      ] ?? [resident, admin];
      for (const [turn, call] of fc
        .sample(callsTo(method, template, operation, idsFor), { seed, numRuns: CALLS_PER_ROUTE })
        .entries()) {
        const { status } = await callers[turn % callers.length].send(call);
        if (status >= 500)
          failures.set(`${method} ${template}`, JSON.stringify(call).slice(0, 500));
        if (status < 300) reached.add(`${method} ${template}`);
      }
    }

    expect(Object.fromEntries(failures)).toEqual({});
    // Input that validation always stopped would have tested little.
    expect(reached.size).toBeGreaterThan(routes.length * 0.75);
    await caller(server.url).post('/auth/login', { email: admin.user.email, password: PASSWORD });
  });

  test('markup and SQL stay text', async () => {
    const { admin, resident } = await runningBuilding(database);
    for (const text of trickyTexts) {
      const { id } = await resident.post('/issues', {
        ...leakingTap,
        location: text,
        description: text,
      });
      await admin.post(`/requests/${id}/messages`, { body: text });
      await admin.post('/announcements', { title: text, body: text });

      expect(await admin.get(`/requests/${id}`)).toMatchObject({
        location: text,
        description: text,
      });
      expect((await resident.get(`/requests/${id}/messages`)).items).toMatchObject([
        { body: text },
      ]);
      expect((await resident.get('/announcements')).items[0]).toMatchObject({
        title: text,
        body: text,
      });
      expect((await admin.get(`/users?q=${inUrl(text)}`)).items).toEqual([]);
    }
  });
});

const destroys = ({ method, template }) =>
  /logout/.test(template) ? 2 : Number(method === 'delete' || /deactivate|move-out/.test(template));

test('oversized bodies and images are refused with the limit that they broke', async () => {
  const { resident } = await runningBuilding('SQLite');
  const refusedAs = (message) => ({
    status: 413,
    body: { code: 'too_large', message: expect.stringMatching(message) },
  });

  const essay = { ...leakingTap, description: 'drip '.repeat(250_000) };
  expect(await resident.attempt({ path: '/issues', body: essay })).toMatchObject(
    refusedAs(/too large/),
  );

  expect(await resident.attempt(photoUpload(Buffer.alloc(limits.photoBytes + 1)))).toMatchObject(
    refusedAs(/10 MB/),
  );

  const smallFileOfManyPixels = await plainImage(8000, 7000)
    .png({ compressionLevel: 1 })
    .toBuffer();
  expect(await resident.attempt(photoUpload(smallFileOfManyPixels))).toMatchObject(
    refusedAs(/50 megapixels/),
  );
});
