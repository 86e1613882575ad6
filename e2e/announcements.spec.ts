import {
  addPhotos,
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  samplePhoto,
  tab,
  test,
  text,
} from './support';

test('an announcement with an image reaches an open Home, and can be pinned and withdrawn', async ({
  building,
  visit,
}) => {
  const page = await visit(await building.addResident());
  const carousel = page.getByRole('region', { name: 'Announcements' });
  await expect(text(page, 'Nothing booked yet')).toBeVisible();
  await expect(carousel).toBeHidden();

  const desk = await visit(await building.addStaff());
  await tab(desk, 'Announce').click();
  await button(desk, 'Write One').click();
  await button(desk, 'Publish').click();
  await expect(text(desk, 'Give the announcement a title')).toBeVisible();
  await expect(text(desk, 'Write the announcement')).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Title').fill('Pool reopens');
  await field(desk, 'Message').fill('From Saturday.');
  await addPhotos(desk, await samplePhoto());
  await expect(button(desk, 'Remove photo 1')).toBeVisible();
  await button(desk, 'Publish').click();

  await card(carousel, 'Pool reopens').click();
  await expect(button(page, 'Open image').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await expect(button(page, 'Withdraw')).toBeHidden();
  await expectAccessible(page);

  await card(desk, 'Pool reopens').click();
  await button(desk, 'Pin to Home').click();
  await button(desk, 'Unpin').click();
  await expect(button(desk, 'Pin to Home')).toBeVisible();
  await button(desk, 'Withdraw').click();
  await button(dialog(desk), 'Withdraw').click();
  await expect(text(desk, 'No announcements yet')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Not found')).toBeVisible();
});

test('the carousel turns with the mouse and the keyboard', async ({ server, building, visit }) => {
  for (const title of ['Oldest', 'Middle', 'Newest']) {
    server.clock.advance(60_000);
    await building.admin.post('/announcements', { title, body: 'News.' });
  }
  const page = await visit(await building.addResident());
  await expect(card(page, 'Newest')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Previous announcement')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Next announcement').click();
  await expect(card(page, 'Middle')).toBeInViewport({ ratio: 1 });

  await card(page, 'Middle').focus();
  await page.keyboard.press('Tab');
  await expect(card(page, 'Oldest')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Next announcement')).toBeDisabled();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Oldest' })).toBeVisible();
});

test('publishing again after a lost answer notifies residents once', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const desk = await visit(building.admin, '/staff/new-announcement');
  await desk.route('**/api/announcements', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await field(desk, 'Title').fill('Pool reopens');
  await field(desk, 'Message').fill('From Saturday.');
  await button(desk, 'Publish').click();
  await expect(text(desk, /^Can't reach the server/)).toBeVisible();

  await button(desk, 'Publish').click();
  await expect(text(desk, 'Announcement published')).toBeVisible();
  expect((await resident.get('/notifications')).items).toHaveLength(1);
});
