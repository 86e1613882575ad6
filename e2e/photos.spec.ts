import sharp from 'sharp';
import {
  addPhotos,
  button,
  dialog,
  expect,
  expectAccessible,
  field,
  radio,
  samplePhoto,
  test,
  text,
} from './support';

async function openForm(building, visit) {
  const resident = await building.addResident();
  const page = await visit(resident, `/service/${(await building.addService()).id}`);
  await radio(page, '10:00').click();
  return { resident, page };
}

async function submitAndFetchPhotos(page, resident) {
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  const [{ id }] = (await resident.get('/requests')).items;
  const { photos } = await resident.get(`/requests/${id}`);
  return Promise.all(
    photos.map(async (photoId) => sharp(await resident.get(`/photos/${photoId}`))),
  );
}

test('photos arrive upright, shrunk and on white, and open full screen', async ({
  building,
  visit,
}) => {
  const { resident, page } = await openForm(building, visit);
  const sideways = await sharp(await samplePhoto(2400, 1600))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const inkOnNothing = await sharp(
    Buffer.from('<svg width="200" height="100"><rect width="100" height="100"/></svg>'),
  )
    .png()
    .toBuffer();
  await addPhotos(page, sideways, inkOnNothing);
  await expect(button(page, 'Open photo 2')).toBeVisible();

  const [portrait, drawing] = await submitAndFetchPhotos(page, resident);
  expect(await portrait.metadata()).toMatchObject({ width: 1067, height: 1600, format: 'jpeg' });
  const pixels = await drawing.greyscale().raw().toBuffer();
  expect(pixels[50 * 200 + 50]).toBeLessThan(10);
  expect(pixels[50 * 200 + 150]).toBeGreaterThan(245);

  await button(page, 'Open photo 1').click();
  await button(page, 'Next photo').click();
  await expect(dialog(page).getByRole('img', { name: 'Photo 2 of 2' })).toHaveJSProperty(
    'naturalWidth',
    200,
  );
  await expectAccessible(page);
});

test('no photo is dropped silently: too many, unreadable or not uploaded', async ({
  building,
  visit,
}) => {
  const { resident, page } = await openForm(building, visit);
  const photo = await samplePhoto();

  await addPhotos(page, Buffer.from('not a picture'));
  await expect(text(page, /can't read 0\.jpg/)).toBeVisible();

  await addPhotos(page, photo, photo, photo, photo);
  await expect(text(page, "The limit is 3 photos, so 1 of those didn't fit")).toBeVisible();
  await button(page, 'Remove photo 3').click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await page.route('**/api/photos', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await addPhotos(page, photo);
  await expect(text(page, /A photo wasn't uploaded/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retry uploading photo 3').click();
  expect(await submitAndFetchPhotos(page, resident)).toHaveLength(3);
});

test("a format that the browser doesn't know is named, and the photos beside it are kept", async ({
  building,
  visit,
}) => {
  const { page } = await openForm(building, visit);
  await addPhotos(
    page,
    {
      name: 'IMG_0001.HEIC',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from('ftypheic'),
    },
    await samplePhoto(),
  );
  await expect(text(page, /can't read IMG_0001.HEIC \(HEIC\)/)).toBeVisible();
  await expect(button(page, 'Open photo 1')).toBeVisible();
});

test('a restart with the picker open restores the slot, note and photos', async ({
  building,
  visit,
}) => {
  const { resident, page } = await openForm(building, visit);
  await field(page, 'Anything we should know?').fill('Mind the cat');
  await addPhotos(page, await samplePhoto());
  await button(page, 'Add photo 2').click();
  await Promise.all([page.waitForEvent('filechooser'), button(page, 'Take a photo').click()]);

  await page.reload();
  await expect(radio(page, '10:00')).toBeChecked();
  await expect(field(page, 'Anything we should know?')).toHaveValue('Mind the cat');
  await expect(button(page, 'Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 800);
  expect(await submitAndFetchPhotos(page, resident)).toHaveLength(1);
});
