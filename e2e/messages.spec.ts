import {
  book,
  button,
  card,
  expect,
  expectAccessible,
  field,
  lineTo,
  sendMessage,
  setStatus,
  sydney,
  tab,
  test,
  text,
} from './support';

async function withBooking(building) {
  const resident = await building.addResident();
  const booking = await book(resident, await building.addService(), sydney('2027-03-10', '10:00'));
  const path = `/requests/${booking.id}/messages`;
  return {
    resident,
    booking,
    screen: `/request/${booking.id}`,
    reply: (body) => building.admin.post(path, { body }),
    stored: async () => (await resident.get(path)).items.map(({ body }) => body),
  };
}

const thread = (page) => page.getByRole('log', { name: 'Messages' });

test('a thread shows names, times and days, and counts towards its limit', async ({
  server,
  building,
  visit,
}) => {
  const { resident, screen, reply } = await withBooking(building);
  await reply('Is the oven included?');
  server.clock.set(sydney('2027-03-09', '08:15'));
  const page = await visit(resident, screen);
  await sendMessage(page, 'Yes please');
  await expect(thread(page)).toContainText(
    /Yesterday.*Is the oven included\?.*Alex Morgan · Concierge · 07:00.*Today.*Yes please.*You · 08:15 · Sent/,
  );
  await expectAccessible(page);

  await field(page, 'Message').fill('a'.repeat(2001));
  await expect(text(page, 'Use at most 2000 characters · 2001/2000')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('a'.repeat(2001));
});

test('an unread reply is marked, one tap away, and earlier ones load on scrolling up', async ({
  server,
  building,
  visit,
}) => {
  const { resident, reply } = await withBooking(building);
  for (let number = 1; number <= 70; number++) {
    server.clock.advance(1000);
    await reply(`Reply ${number}`);
  }
  const page = await visit(resident, '/resident/requests');
  await card(page, '70 new messages').click();
  await expect(text(page, 'Reply 70')).toBeVisible();
  await button(page, '70 new messages').click();
  await expect(text(page, 'Reply 70')).toBeInViewport();
  await expect(text(page, 'Reply 1')).toBeHidden();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(text(page, 'Reply 1')).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0] });

  await button(page, 'Back').click();
  await expect(card(page, 'Standard clean')).not.toContainText('new message');
});

test('a reply appears after the server restarts with the thread open', async ({
  server,
  building,
  visit,
}) => {
  const { resident, screen, reply } = await withBooking(building);
  const page = await visit(resident, screen);
  await expect(text(page, /No messages yet/)).toBeVisible();
  await server.restart();
  await reply('We are back');
  await expect(text(page, 'We are back')).toBeVisible();
});

test('after three reconnects in two threads, one message is one row and one bubble', async ({
  building,
  visit,
}) => {
  const { resident, booking, reply, stored } = await withBooking(building);
  const other = await book(resident, await building.addService({ name: 'Windows' }));
  const page = await visit(resident, `/request/${other.id}`);
  const line = await lineTo(page);
  await button(page, 'Back').click();
  await card(page, booking.reference).click();

  for (const round of [1, 2, 3]) {
    await line.cut();
    await expect(text(page, /^Offline/)).toBeVisible();
    await reply(`Missed ${round}`);
    line.restore();
    await expect(text(page, `Missed ${round}`)).toBeVisible();
  }
  await sendMessage(page, 'Only once');
  await reply('Understood');
  await expect(text(page, 'Understood')).toHaveCount(1);
  await expect(text(page, 'Only once')).toHaveCount(1);
  expect((await stored()).filter((body) => body === 'Only once')).toHaveLength(1);
});

test('a message cut off at Send is kept as unsent, and a retry stores one', async ({
  building,
  visit,
}) => {
  const { resident, screen, stored } = await withBooking(building);
  const page = await visit(resident, screen);
  await expect(text(page, /No messages yet/)).toBeVisible();
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await sendMessage(page, 'Are you there?');
  await expect(text(page, /^Not sent/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(text(page, 'Not sent')).toBeVisible();
  expect(await stored()).toEqual([]);
  await button(page, 'Retry').click();
  await expect(text(page, /· Sent$/)).toBeVisible();
  await expect(text(page, 'Are you there?')).toHaveCount(1);
  expect(await stored()).toEqual(['Are you there?']);
});

test('the Inbox gets everything, a tap opens the record, and the toggle stops only alerts', async ({
  building,
  visit,
}) => {
  const { resident, booking, reply } = await withBooking(building);
  const page = await visit(resident);
  await expect.poll(async () => (await resident.get('/me')).user.pushToken).not.toBeNull();
  await expect(card(page, booking.reference)).toContainText('Requested');
  await expectAccessible(page);

  await setStatus(building.admin, booking, 'confirmed');
  await expect(page.getByRole('alert')).toContainText(/confirmed/i);
  await button(page, 'Dismiss').click();

  await button(page, 'Profile').click();
  await page.getByRole('switch', { name: 'Requests' }).click();
  await expect(page.getByRole('switch', { name: 'Requests' })).not.toBeChecked();
  await button(page, 'Back').click();
  await reply('See you Wednesday');
  await tab(page, 'Inbox, 2 unread').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await expectAccessible(page);

  await card(page, 'See you Wednesday').click();
  await expect(thread(page)).toContainText('See you Wednesday');
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});
