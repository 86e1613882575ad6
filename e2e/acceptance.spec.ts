import {
  book,
  button,
  card,
  dialog,
  expect,
  field,
  leakingTap,
  liftSlot,
  pickLiftSlots,
  radio,
  savedOffline,
  sendMessage,
  sydney,
  tab,
  test,
  text,
  wineTasting,
} from './support';

test('1. Invite sign-up', async ({ building, visit }) => {
  const { code } = await building.admin.post('/invites', {
    email: 'mei@example.test',
    unitLabel: '1204',
  });
  const page = await visit(null);

  await button(page, 'I Have a Code').click();
  await field(page, 'Code').fill(code);
  await button(page, 'Continue').click();
  await field(page, 'Your name').fill('Mei Chen');
  await field(page, 'Password').fill('a long passphrase');
  await button(page, 'Create Account').click();

  await expect(text(page, 'Hello, Mei')).toBeVisible();
  await expect(text(page, 'Unit 1204 · Harbour House')).toBeVisible();
  await expect(text(page, 'Nothing booked yet')).toBeVisible();
});

test('2. Used invite', async ({ server, building, visit }) => {
  const { code } = await building.admin.post('/invites', {
    email: 'mei@example.test',
    unitLabel: '1204',
  });
  await server.anonymous.post('/auth/redeem-invite', { code, password: 'a long passphrase' });
  const page = await visit(null, '/invite');

  await field(page, 'Code').fill(code);
  await button(page, 'Continue').click();

  await expect(text(page, 'Invite already used')).toBeVisible();
});

test('3. Lift booking', async ({ building, visit }) => {
  const page = await visit(await building.addResident());
  await button(page, 'Reserve lift').click();
  await (await pickLiftSlots(page, '09:00', '09:30')).click();

  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  await expect(text(page, 'Lift · Move-in')).toBeVisible();
  await expect(text(page, 'Wed 10 Mar, 09:00–10:00')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Requested');

  const neighbour = await visit(await building.addResident(), '/resident/lift');
  await pickLiftSlots(neighbour);
  await expect(liftSlot(neighbour, '09:00, Taken')).toBeDisabled();
  await expect(liftSlot(neighbour, '09:30, Taken')).toBeDisabled();
  await expect(liftSlot(neighbour, '10:00')).toBeEnabled();
});

test('4. Lift race', async ({ building, visit }) => {
  const pages = [
    await visit(await building.addResident(), '/resident/lift'),
    await visit(await building.addResident(), '/resident/lift'),
  ];
  const submits = await Promise.all(pages.map((page) => pickLiftSlots(page, '09:00')));

  await Promise.all(submits.map((submit) => submit.click()));

  const outcomes = await Promise.all(
    pages.map((page) => text(page, /^(Sent to the concierge|Slot just taken)$/).textContent()),
  );
  expect(outcomes.sort()).toEqual(['Sent to the concierge', 'Slot just taken']);
  expect((await building.admin.get('/requests')).items).toHaveLength(1);
});

test('5. Lift limit', async ({ building, visit }) => {
  await building.admin.patch('/building', { maxLiftSlots: 4 });
  const page = await visit(await building.addResident(), '/resident/lift');
  const submit = await pickLiftSlots(page, '09:00', '09:30', '10:00', '10:30');
  await expect(submit).toBeEnabled();

  await liftSlot(page, '11:00').click();

  await expect(text(page, 'The limit is 4 slots for one reservation')).toBeVisible();
  await expect(submit).toBeDisabled();
});

test('6. Issue tracking', async ({ building, visit }) => {
  const resident = await building.addResident();
  const { id } = await resident.post('/issues', leakingTap);
  const page = await visit(resident);
  await expect.poll(async () => (await resident.get('/me')).user.pushToken).not.toBeNull();
  const desk = await visit(await building.addStaff(), `/request/${id}`);
  const news = 'In progress: Maintenance · Kitchen';

  await button(desk, 'Start Work').click();
  await expect(page.getByRole('alert')).toContainText(news);
  await sendMessage(desk, 'The plumber comes at two.');
  await expect(page.getByRole('alert')).toContainText('The plumber comes at two.');
  await button(page, 'Dismiss').click();

  await tab(page, 'Inbox').click();
  await card(page, news).click();
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /^Submitted/,
    /^In progress/,
  ]);
  await expect(text(page, 'The plumber comes at two.')).toBeVisible();
});

test('7. Defect gate', async ({ building, visit }) => {
  const page = await visit(await building.addResident());
  await button(page, 'Report issue').click();

  await expect(page.getByRole('radiogroup', { name: 'Type' }).getByRole('radio')).toHaveText([
    /^Maintenance/,
  ]);
});

test('8. Waitlist', async ({ building, visit }) => {
  const { id } = await building.admin.post('/events', wineTasting);
  const going = await building.addResident();
  await going.post(`/events/${id}/signup`);
  const second = await visit(await building.addResident(), '/resident/community');
  await button(second, 'Join Waitlist: Wine tasting').click();
  await expect(text(second, 'On the waitlist')).toBeVisible();

  const first = await visit(going, `/event/${id}`);
  await button(first, 'Cancel: Wine tasting').click();
  await button(dialog(first), 'Give Up Place').click();

  await expect(text(second, 'Going')).toBeVisible();
  await tab(second, 'Inbox').click();
  await expect(
    card(second, "You're going: Wine tasting").filter({ hasText: 'Today' }),
  ).toBeVisible();
});

test('9. Cancel cutoff', async ({ server, building, visit }) => {
  await building.admin.patch('/building', { cancelCutoffHours: 24 });
  const resident = await building.addResident();
  const { id } = await book(resident, await building.addService(), sydney('2027-03-10', '16:00'));
  const page = await visit(resident, `/request/${id}`);
  await expect(button(page, 'Cancel')).toBeVisible();

  server.clock.set(sydney('2027-03-10', '06:00'));
  await page.reload();

  await expect(button(page, 'Ask concierge')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeHidden();
});

test('10. Offline', async ({ building, visit }) => {
  const resident = await building.addResident();
  await resident.post('/issues', leakingTap);
  const page = await visit(resident);
  await tab(page, 'Requests').click();
  await savedOffline(page, 'Maintenance · Kitchen');
  await tab(page, 'Home').click();

  await page.context().setOffline(true);
  await tab(page, 'Requests').click();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(card(page, 'Maintenance · Kitchen')).toBeVisible();

  await tab(page, 'Home').click();
  await button(page, 'Report issue').click();
  await radio(page, 'Bathroom').click();
  await field(page, 'Description').fill('The fan rattles');
  await expect(button(page, 'Send Report')).toBeDisabled();

  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('The fan rattles');
  await expect(radio(page, 'Bathroom')).toBeChecked();
  await expect(button(page, 'Send Report')).toBeEnabled();
  expect((await resident.get('/requests')).items).toHaveLength(1);
});

test('11. Announcement', async ({ server, building, visit }) => {
  const residents = [await building.addResident(), await building.addResident()];
  const desk = await visit(await building.addStaff(), '/staff/announce');
  await button(desk, 'New announcement').click();
  await field(desk, 'Title').fill('Water off on Friday');
  await field(desk, 'Message').fill('From nine until noon.');
  await desk.getByRole('switch', { name: 'Pin' }).check();
  await button(desk, 'Publish').click();
  await expect(card(desk, 'Water off on Friday')).toBeVisible();
  server.clock.advance(60_000);
  await building.admin.post('/announcements', { title: 'New gym hours', body: 'Open from five.' });

  for (const resident of residents) {
    const page = await visit(resident);
    const first = page.getByRole('region', { name: 'Announcements' }).getByRole('button').first();
    await expect(first).toContainText('Water off on Friday');
    await expect(first).toBeInViewport({ ratio: 1 });
    await tab(page, 'Inbox').click();
    await expect(card(page, 'Water off on Friday')).toBeVisible();
  }
});
