import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { photoUpload } from '../../../test-support/http';
import { addBuilding, bookingOf, leakingTap, nextWeek, plainImage } from './testing/building';
import { databases, newInstall } from './testing/install';
import { writeLoad } from './testing/writers';

const refusal = (message) => ({ code: 1, stderr: expect.stringMatching(message) });
const success = { code: 0, stderr: '' };

async function livedInInstall(database?) {
  const install = await newInstall(database);
  const server = await install.serve();
  const building = await addBuilding(install, server);
  return {
    install,
    server,
    ...building,
    resident: await building.addResident(),
    file: join(install.folder, 'foyer.backup'),
  };
}

const pairs = databases.flatMap((from) => databases.map((to) => [from, to]));

test.each(pairs)(
  'a backup of %s restores into %s, and the API answers as before',
  async (from, to) => {
    const { install, admin, resident, addService, addEvent, file } = await livedInInstall(from);
    const photo = (await resident.attempt(photoUpload(await plainImage(64, 48).png().toBuffer())))
      .body;
    const service = await addService();
    const booking = await resident.post('/bookings', {
      ...bookingOf(service),
      photos: [photo.id],
      note: 'Zoë 🐈\nsays\u2028"hi"',
    });
    await admin.post(`/requests/${booking.id}/messages`, { body: 'Noted' });
    await resident.post('/issues', leakingTap);
    await resident.post('/lift-reservations', {
      date: nextWeek,
      slotStarts: ['09:00'],
      purpose: 'other',
    });
    await resident.post(`/events/${(await addEvent(1)).id}/signup`);
    await resident.post(
      `/groups/${(await admin.post('/groups', { name: 'Runners', description: '' })).id}/membership`,
    );
    await admin.post('/announcements', { title: 'Water off', body: 'On Tuesday' });

    expect(await install.run(['backup', file])).toMatchObject(success);
    const target = await newInstall(to);
    expect(await target.run(['restore', file])).toMatchObject(success);

    const restored = resident.on(await target.serve());
    const lists = [
      '/requests',
      '/services',
      '/events',
      '/groups',
      '/announcements',
      '/notifications',
    ];
    const slots = `/services/${service.id}/slots?from=${nextWeek}&to=${nextWeek}`;
    for (const path of [
      ...lists,
      slots,
      `/requests/${booking.id}`,
      `/requests/${booking.id}/messages`,
    ]) {
      expect(await restored.get(path)).toEqual(await resident.get(path));
    }
    const download = { path: `/photos/${photo.id}` };
    expect(await restored.send(download)).toEqual(await resident.send(download));
  },
);

test.each(databases)(
  'a backup of %s taken under write load is whole as of one moment',
  async (database) => {
    const { install, server, admin, resident, addService, file } = await livedInInstall(database);
    const load = writeLoad(admin, resident, await addService({ capacity: 500 }));
    // More rows than one batch holds.
    await Promise.all(load.run(server, () => load.acknowledged.size > 500));
    const before = [...load.acknowledged.keys()];

    let finished = false;
    const writers = load.run(server, () => finished);
    const outcome = await install.run(['backup', file]);
    finished = true;
    await Promise.all(writers);
    expect(outcome).toMatchObject(success);

    const target = await newInstall();
    expect(await target.run(['restore', file])).toMatchObject(success);
    const desk = admin.on(await target.serve());
    const stored = (await desk.everyPage('/requests')).map(({ id }) => id);
    expect(stored).toEqual(expect.arrayContaining(before));
    for (const id of stored) expect((await desk.get(`/requests/${id}`)).timeline).toHaveLength(1);
  },
);

describe.each(databases)('on %s', (database) => {
  test('backup never creates a database', async () => {
    const install = await newInstall(database);
    expect(await install.run(['backup', join(install.folder, 'foyer.backup')])).toMatchObject(
      refusal(/no database/),
    );
    expect(readdirSync(install.folder)).toEqual([]);
  });

  test('a backup from before a migration is restored, and migrated at the next start', async () => {
    const { install, resident, file } = await livedInInstall();
    const issue = await resident.post('/issues', leakingTap);
    await install.run(['backup', file]);
    const contents = gunzipSync(readFileSync(file)).toString();
    writeFileSync(file, gzipSync(contents.replace(/"schema":"[^"]+"/, '"schema":"003-requests"')));

    const target = await newInstall(database);
    expect(await target.run(['restore', file])).toMatchObject(success);
    const restored = resident.on(await target.serve());
    expect(await restored.get(`/requests/${issue.id}`)).toEqual(issue);
    expect(await restored.get('/events')).toMatchObject({ items: [] });
  });

  test('a damaged file restores nothing, and a database with data is left alone', async () => {
    const { install, file } = await livedInInstall();
    await install.run(['backup', file]);
    const whole = readFileSync(file);
    const lines = gunzipSync(whole).toString().trimEnd().split('\n');
    const target = await newInstall(database);

    for (const damaged of [
      whole.subarray(0, -20),
      gzipSync(`${lines.slice(0, -1).join('\n')}\n`),
    ]) {
      writeFileSync(file, damaged);
      expect(await target.run(['restore', file])).toMatchObject(refusal(/damaged/));
    }

    writeFileSync(file, whole);
    expect(await target.run(['restore', file])).toMatchObject(success);
    expect(await target.run(['restore', file])).toMatchObject(refusal(/already has data/));
  });
});

test('backup overwrites nothing, and says when it cannot write', async () => {
  const { install, file } = await livedInInstall();
  writeFileSync(file, 'precious');
  expect(await install.run(['backup', file])).toMatchObject(refusal(/already exists/));
  expect(readFileSync(file, 'utf8')).toBe('precious');
  expect(await install.run(['backup', join(install.folder, 'missing', 'file')])).toMatchObject(
    refusal(/Can't write/),
  );
});

test.each([
  ['missing', null, /Can't read/],
  ['empty', '', /not a Foyer backup/],
  ['plain text', 'Dear concierge', /not a Foyer backup/],
  ['another archive', gzipSync('{"hello":1}\n'), /not a Foyer backup/],
  [
    'from a newer version',
    gzipSync('{"format":"foyer-backup","schema":"999-later","version":"9.0.0"}\n'),
    /newer version.*9\.0\.0/,
  ],
])('restore refuses a file that is %s, and creates no database', async (_, content, message) => {
  const install = await newInstall();
  const file = join(install.folder, 'foyer.backup');
  if (content !== null) writeFileSync(file, content);
  expect(await install.run(['restore', file])).toMatchObject(refusal(message));
  expect(existsSync(install.settings.DATA_DIR)).toBe(false);
});
