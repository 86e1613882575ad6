import { DAY, limits } from '@foyer/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { at, book, idsAt, openBuilding, samplePhoto, times } from '../../testing/fixtures';

const canvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });
const statusFor = async (person, { id }) => (await person.send('GET', `/photos/${id}`)).status;

it('stores a sideways photo upright, at 1600 px, with no metadata and a thumbnail', async () => {
  const { resident } = await openBuilding();
  const { id } = await resident.upload(
    await canvas(3000, 2000, 'teal').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const { body, headers } = await resident.send('GET', `/photos/${id}`);
  const stored = await sharp(body).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 1067, height: 1600 });
  expect(stored.exif).toBeUndefined();
  expect(headers.get('cache-control')).toMatch(/private.*immutable/);
  expect(headers.get('vary')).toContain('Authorization');
  expect((await sharp(await resident.get(`/photos/${id}?size=thumb`)).metadata()).height).toBe(480);
});

it('puts a transparent picture on white', async () => {
  const { resident } = await openBuilding();
  const { id } = await resident.upload(await canvas(40, 40, 'transparent').png().toBuffer());
  expect([
    ...(
      await sharp(await resident.get(`/photos/${id}`))
        .raw()
        .toBuffer()
    ).subarray(0, 3),
  ]).toEqual([255, 255, 255]);
});

it('says what is wrong with a file that it refuses', async () => {
  const { resident } = await openBuilding();
  const refusals = [
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'), 400, 'HEIC'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      'JPEG, PNG or WebP',
    ],
    [(await samplePhoto()).subarray(0, 400), 400, 'damaged'],
    [Buffer.alloc(limits.photoBytes + 1), 413, '10 MB'],
    [await samplePhoto(7100, 7100), 413, '50 megapixels'],
  ];
  for (const [file, status, cause] of refusals)
    await expect(resident.upload(file)).rejects.toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  await expect(resident.post('/photos', {})).rejects.toMatchObject({
    status: 400,
    fields: { file: expect.any(String) },
  });
});

it('is seen by its uploader alone, and then by whoever can read its record', async () => {
  const { admin, building, resident, service } = await openBuilding();
  const viewers = [
    resident,
    await building.addResident({ unit: '1204' }),
    admin,
    await building.addResident(),
  ];
  const photo = await resident.upload(await samplePhoto());
  const seenBy = () => Promise.all(viewers.map((viewer) => statusFor(viewer, photo)));
  expect(await seenBy()).toEqual([200, 404, 404, 404]);
  await expect(book(viewers[3], service, undefined, { photos: [photo.id] })).rejects.toMatchObject({
    code: 'photo_missing',
  });
  await book(resident, service, undefined, { photos: [photo.id] });
  expect(await seenBy()).toEqual([200, 200, 200, 404]);
});

it('keeps up to three on a booking, in order', async () => {
  const { resident, service } = await openBuilding();
  const photos = (await times(4, async () => resident.upload(await samplePhoto())))
    .map(({ id }) => id)
    .reverse();
  await expect(book(resident, service, undefined, { photos })).rejects.toMatchObject({
    fields: { photos: 'Attach at most 3 photos' },
  });
  expect((await book(resident, service, undefined, { photos: photos.slice(1) })).photos).toEqual(
    photos.slice(1),
  );
});

it('shows a cover to the building until it is replaced', async () => {
  const { admin, resident, service } = await openBuilding();
  const covers = await times(2, async () => admin.upload(await samplePhoto()));
  for (const { id } of [...covers, covers[1]])
    await admin.patch(`/services/${service.id}`, { coverPhotoId: id });
  expect(await Promise.all(covers.map((cover) => statusFor(resident, cover)))).toEqual([404, 200]);
});

it('sweeps unattached photos after a week, and books nothing with one that is gone', async () => {
  const { server, resident, service } = await openBuilding();
  const [attached, abandoned] = await times(2, async () => resident.upload(await samplePhoto()));
  const booking = await book(resident, service, undefined, { photos: [attached.id] });
  server.clock.advance(7 * DAY + 1);
  await server.restart();
  expect(await statusFor(resident, attached)).toBe(200);
  await expect(
    book(resident, service, at('03-10 10:00'), { photos: [abandoned.id] }),
  ).rejects.toMatchObject({ status: 400, code: 'photo_missing' });
  expect(await idsAt(resident, '/requests')).toEqual([booking.id]);
});
