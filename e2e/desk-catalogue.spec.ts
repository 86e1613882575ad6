import {
  addPhotos,
  book,
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  openSetting,
  radio,
  samplePhoto,
  sydney,
  test,
  text,
} from './support';

test('an empty building takes the starter catalogue in one tap, and reorders it', async ({
  building,
  visit,
}) => {
  const desk = await visit(await building.addStaff());
  await button(desk, 'Add Starter Catalogue').click();
  await expect(button(desk, 'Add Starter Catalogue')).toBeHidden();
  await openSetting(desk, 'Catalogue');
  await expect(card(desk, 'Everyday help').first()).toBeVisible();
  await expectAccessible(desk);

  const headings = desk.getByRole('heading', { level: 2 });
  const [first, second, ...rest] = await headings.allTextContents();
  await button(desk, `Options for ${first}`).click();
  await button(desk, 'Move down').click();
  await expect(headings).toHaveText([second!, first!, ...rest]);
});

test('a category needs a name, is renamed, and is deleted while empty', async ({
  building,
  visit,
}) => {
  const desk = await visit(building.admin, '/staff/catalogue');
  await button(desk, 'New Category').click();
  await radio(desk, 'Plant').click();
  await button(desk, 'Add Category').click();
  await expect(text(desk, 'Give the category a name')).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Name').fill('Garden');
  await button(desk, 'Add Category').click();

  await button(desk, 'Options for Garden').click();
  await button(desk, 'Edit name and icon').click();
  await expect(radio(desk, 'Plant')).toBeChecked();
  await field(desk, 'Name').fill('Balcony');
  await button(desk, 'Save').click();

  await button(desk, 'Options for Balcony').click();
  await button(desk, 'Delete').click();
  await button(desk, 'Delete Category').click();
  await expect(button(desk, 'Add Starter Catalogue')).toBeVisible();
});

test('bad input is explained beside its field, and nothing typed is lost', async ({
  building,
  visit,
}) => {
  const { id } = await building.admin.post('/categories', { name: 'Home cleaning' });
  const desk = await visit(building.admin, `/staff/edit-service?categoryId=${id}`);
  await field(desk, 'Summary').fill('Top to bottom');
  await field(desk, 'Monday closes').fill('8');
  await field(desk, 'Tuesday opens').fill('soon');
  await button(desk, 'Add Service').click();
  await expect(text(desk, 'Give the service a name')).toBeVisible();
  await expect(text(desk, 'Closing must be after opening')).toBeVisible();
  await expect(text(desk, 'Use a time like 09:30')).toBeVisible();
  await expectAccessible(desk);

  await desk.reload();
  await expect(field(desk, 'Summary')).toHaveValue('Top to bottom');
  await expect(field(desk, 'Tuesday opens')).toHaveValue('soon');
  await field(desk, 'Name').fill('Deep clean');
  await field(desk, 'Tuesday opens').fill('9');
  await field(desk, 'Monday closes').fill('12');
  await field(desk, 'A visit takes').fill('540');
  await button(desk, 'Add Service').click();
  const tooLong = text(desk, 'The visit is longer than every shift, so it could never be booked');
  await expect(tooLong).toBeVisible();

  await field(desk, 'Monday closes').fill('18');
  await expect(tooLong).toBeHidden();
  await button(desk, 'Add Service').click();
  await expect
    .poll(async () => (await building.admin.get('/services')).items)
    .toMatchObject([{ name: 'Deep clean', summary: 'Top to bottom', durationMin: 540 }]);
});

test('the card preview follows the form, and a cover is added and removed', async ({
  building,
  visit,
}) => {
  const { id } = await building.addService();
  const coverOf = async () => (await building.admin.get(`/services/${id}`)).coverPhotoId;
  const desk = await visit(building.admin, '/staff/catalogue');
  await card(desk, 'Standard clean').click();
  const preview = desk.getByRole('group', { name: 'Card preview' });
  await field(desk, 'Price note').fill('$80');
  await field(desk, 'A visit takes').fill('90');
  await field(desk, 'Monday opens').fill('10');
  await expect(preview).toContainText('1 h 30 min · $80');
  await expect(preview).toContainText('Next: Today, 10:00');
  await addPhotos(desk, await samplePhoto());
  await expect(preview.locator('img')).toBeVisible();
  await button(desk, 'Save').click();
  await expect.poll(coverOf).not.toBeNull();

  await card(desk, 'Standard clean').click();
  await expect(button(desk, 'Discard Changes')).toBeHidden();
  await button(desk, 'Remove Cover').click();
  await button(desk, 'Save').click();
  await expect.poll(coverOf).toBeNull();
});

test('unsaved edits are offered again, and can be discarded', async ({ building, visit }) => {
  const { id } = await building.addService();
  const desk = await visit(building.admin, '/staff/catalogue');
  await card(desk, 'Standard clean').click();
  await field(desk, 'Price note').fill('$1');
  await button(desk, 'Back').click();
  await card(desk, 'Standard clean').click();
  await expect(field(desk, 'Price note')).toHaveValue('$1');
  await button(desk, 'Discard Changes').click();
  await expect(field(desk, 'Price note')).toHaveValue('From $95');

  await button(desk, 'Back').click();
  await building.admin.patch(`/services/${id}`, { priceNote: 'From $99' });
  await card(desk, 'Standard clean').click();
  await expect(field(desk, 'Price note')).toHaveValue('From $99');
});

test('an archived service keeps its booking, which can be cancelled, and is restored', async ({
  building,
  visit,
}) => {
  const priya = await building.addResident();
  const { id } = await book(priya, await building.addService(), sydney('2027-03-10', '10:00'));
  const desk = await visit(building.admin, '/staff/catalogue');
  await card(desk, 'Standard clean').click();
  await button(desk, 'Archive').click();
  await button(dialog(desk), 'Archive').click();
  await expect(button(desk, 'Restore Standard clean')).toBeVisible();
  expect((await priya.get('/catalogue')).services).toEqual([]);

  const detail = await visit(building.admin, `/request/${id}`);
  await button(detail, 'Cancel').click();
  await field(detail, 'Reason').fill('No longer offered');
  await button(detail, 'Cancel Booking').click();
  await expect.poll(async () => (await priya.get(`/requests/${id}`)).status).toBe('cancelled');

  await button(desk, 'Restore Standard clean').click();
  await expect(card(desk, 'Next: Today, 09:00')).toBeVisible();
  expect((await priya.get('/catalogue')).services).toHaveLength(1);
});
