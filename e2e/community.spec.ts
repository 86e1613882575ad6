import {
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  radio,
  test,
  text,
  wineTasting,
} from './support';

test('staff publish an event, with each mistake explained beside its field', async ({
  building,
  visit,
}) => {
  const page = await visit(await building.addStaff(), '/staff/community');
  await button(page, 'New event').click();
  await field(page, 'Capacity').fill('0');
  await button(page, 'Publish Event').click();
  await expect(text(page, 'Give the event a title')).toBeVisible();
  await expect(text(page, 'Say where it takes place')).toBeVisible();
  await expect(text(page, 'Use a time like 09:30')).toHaveCount(2);
  await expect(text(page, 'Enter a whole number from 1 to 10000')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Title').fill('Wine tasting');
  await field(page, 'Venue').fill('Rooftop terrace');
  await field(page, 'Capacity').fill('12');
  await button(page, /^Start date/).click();
  await radio(page, 'Friday 12 March').click();
  await expect(button(page, 'End date: Fri 12 Mar 2027')).toBeVisible();
  await field(page, 'Start time').fill('6 pm');
  await field(page, 'End time').fill('8');
  await page.getByRole('switch', { name: 'Exclusive' }).check();
  await button(page, 'Publish Event').click();
  await expect(text(page, 'The end must be after the start')).toBeVisible();

  await field(page, 'End time').fill('8 pm');
  await button(page, 'Publish Event').click();
  await expect(card(page, 'Wine tasting')).toContainText(
    /Fri 12 Mar, 18:00–20:00.*Rooftop terrace.*Exclusive/,
  );
  await expect(text(page, '12 places left')).toBeVisible();

  await button(page, 'New event').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('staff see who is going, and a higher capacity takes in the waitlist', async ({
  building,
  visit,
}) => {
  const { id } = await building.admin.post('/events', { ...wineTasting, capacity: 2 });
  for (const name of ['Priya Nair', 'Mei Chen', 'Tom Hale'])
    await (await building.addResident({ name })).post(`/events/${id}/signup`);
  const page = await visit(building.admin, '/staff/community');
  await card(page, 'Wine tasting').click();
  await expect(text(page, 'Tom Hale')).toBeVisible();
  await expect(text(page, 'Waitlist')).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Edit event').click();
  await field(page, 'Capacity').fill('1');
  await button(page, 'Save').click();
  await expect(text(page, 'More people than that are already going')).toBeVisible();
  await field(page, 'Capacity').fill('3');
  await button(page, 'Save').click();

  await expect(text(page, '3 of 3 going')).toBeVisible();
  await expect(text(page, 'Waitlist')).toHaveCount(0);
});

test("an editor that was only looked at doesn't hide a colleague's later change", async ({
  building,
  visit,
}) => {
  const { id } = await building.admin.post('/events', wineTasting);
  const page = await visit(await building.addStaff(), `/event/${id}`);
  await button(page, 'Edit event').click();
  await field(page, 'Start time').click();
  await button(page, 'Back').click();

  await building.admin.patch(`/events/${id}`, { venue: 'Library' });
  await page.reload();
  await expect(text(page, 'Library')).toBeVisible();
  await button(page, 'Edit event').click();
  await expect(field(page, 'Venue')).toHaveValue('Library');
});

test('a resident joins and leaves an event, until it starts', async ({
  server,
  building,
  visit,
}) => {
  await building.admin.post('/events', wineTasting);
  const page = await visit(await building.addResident(), '/resident/community');
  await button(page, 'Join: Wine tasting').click();
  await expect(text(page, 'Going')).toBeVisible();
  await expectAccessible(page);

  await card(page, 'Rooftop terrace').click();
  await expect(text(page, wineTasting.description)).toBeVisible();
  await button(page, 'Cancel: Wine tasting').click();
  await button(dialog(page), 'Give Up Place').click();
  await expect(text(page, '1 place left')).toBeVisible();

  server.clock.set(wineTasting.start);
  await page.reload();
  await expect(text(page, 'Signup closed')).toBeVisible();
  await expect(button(page, 'Join: Wine tasting')).toBeHidden();
});

test('staff create and rename a group, which a resident joins and leaves', async ({
  building,
  visit,
}) => {
  await building.admin.post('/groups', { name: 'Runners', description: '' });
  const desk = await visit(building.admin, '/staff/community');
  await radio(desk, 'Groups').click();
  await button(desk, 'New group').click();
  await field(desk, 'Name').fill('runners');
  await button(desk, 'Create Group').click();
  await expect(text(desk, 'This name is already in use')).toBeVisible();
  await field(desk, 'Name').fill('Book club');
  await button(desk, 'Create Group').click();
  await expect(button(desk, 'Manage: Book club')).toBeVisible();

  const page = await visit(await building.addResident(), '/resident/community');
  await radio(page, 'Groups').click();
  await button(page, 'Join: Book club').click();
  await expect(text(page, '1 member · Joined')).toBeVisible();
  await expectAccessible(page);

  await button(desk, 'Manage: Book club').click();
  await expect(text(desk, 'Priya Nair')).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Name').fill('Readers');
  await button(desk, 'Save').click();
  await expect(button(desk, 'Manage: Readers')).toBeVisible();

  await button(page, 'Leave: Book club').click();
  await expect(button(page, 'Join: Readers')).toBeVisible();
});
