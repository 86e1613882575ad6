import type { Page } from '@playwright/test';
import {
  book,
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  pickTime,
  radio,
  requestCards,
  setStatus,
  sydney,
  tab,
  test,
  text,
} from './support';

const wednesday = (time: string) => sydney('2027-03-10', time);
const search = (page: Page) =>
  page.getByRole('searchbox', { name: 'Search unit, name or reference' });
const leak = {
  kind: 'maintenance',
  location: 'kitchen',
  description: 'The tap leaks',
  priority: 'normal',
};

test('a new request and a reply reach an open Queue, where one tap confirms', async ({
  building,
  visit,
}) => {
  const service = await building.addService();
  const priya = await building.addResident();
  const desk = await visit(building.admin);
  await expect(text(desk, 'All clear')).toBeVisible();

  const { id } = await book(priya, service, wednesday('10:00'), { note: 'Mind the cat' });
  await expect(text(desk, '“Mind the cat”')).toBeVisible();
  await expect(radio(desk, 'Needs action 1')).toBeVisible();
  await priya.post(`/requests/${id}/messages`, { body: 'Is there parking?' });
  await expect(card(desk, 'Resident replied')).toBeVisible();
  await expect(tab(desk, 'Queue, 1 unread')).toBeVisible();
  await expectAccessible(desk);

  await button(desk, 'Confirm: Standard clean for Priya Nair').click();
  await expect(radio(desk, 'Needs action 0')).toBeVisible();
  expect((await priya.get(`/requests/${id}`)).status).toBe('confirmed');

  await card(desk, 'Resident replied').click();
  await expect(text(desk, 'Is there parking?')).toBeVisible();
  await button(desk, 'Back').click();
  await expect(radio(desk, 'Unread 0')).toBeVisible();
});

test('the Queue runs by priority then age, filters by chip and marks what is overdue', async ({
  server,
  building,
  visit,
}) => {
  const service = await building.addService();
  const done = await book(
    await building.addResident({ unit: '1' }),
    service,
    sydney('2027-03-08', '09:00'),
  );
  await setStatus(building.admin, done, 'confirmed');
  server.clock.advance(60_000);
  await (await building.addResident({ unit: '2' })).post('/issues', leak);
  server.clock.advance(60_000);
  await (
    await building.addResident({ unit: '3' })
  ).post('/issues', { ...leak, priority: 'urgent' });
  server.clock.set(sydney('2027-03-08', '11:00'));

  const desk = await visit(building.admin);
  await expect(requestCards(desk)).toHaveText([/Unit 3.*Urgent/, /Unit 1.*Overdue/, /Unit 2/]);
  await radio(desk, 'Issues 2').click();
  await expect(requestCards(desk)).toHaveText([/Unit 3/, /Unit 2/]);
  await radio(desk, 'Bookings 1').click();
  await card(desk, 'Mark Completed').click();
  await expect(text(desk, 'No bookings are open.')).toBeVisible();
});

test('search finds closed requests by unit, name and reference, whatever the chip', async ({
  building,
  visit,
}) => {
  const service = await building.addService();
  const zoe = await building.addResident({ name: 'Zoë Ng', unit: '1204' });
  const closed = await setStatus(zoe, await book(zoe, service, wednesday('10:00')), 'cancelled');
  await book(await building.addResident({ unit: '803' }), service, wednesday('11:00'));
  const desk = await visit(building.admin);
  await radio(desk, 'Needs action 1').click();

  for (const typed of ['1204', 'zoe', closed.reference.toLowerCase()]) {
    await search(desk).fill(typed);
    await expect(requestCards(desk)).toHaveText([/Zoë Ng.*Cancelled/]);
    await button(desk, 'Clear').click();
    await expect(requestCards(desk)).toHaveText([/Unit 803/]);
  }
  await search(desk).fill('nobody');
  await expect(text(desk, 'Nothing for “nobody”')).toBeVisible();
});

test('the Queue fetches one page, the next on scrolling, and keeps its place', async ({
  server,
  building,
  visit,
}) => {
  const resident = await building.addResident();
  for (let made = 0; made < 70; made++) await resident.post('/issues', leak);
  server.clock.advance(60_000);
  await (await building.addResident({ name: 'Last Inline' })).post('/issues', leak);

  const desk = await visit(building.admin);
  const laterPages: string[] = [];
  desk.on(
    'request',
    (request) => request.url().includes('cursor=') && laterPages.push(request.url()),
  );
  await expect(radio(desk, 'All 71')).toBeVisible();
  expect(laterPages).toEqual([]);

  await desk.mouse.move(200, 500);
  await expect(async () => {
    await desk.mouse.wheel(0, 3000);
    await expect(card(desk, 'Last Inline')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(laterPages).not.toEqual([]);

  await card(desk, 'Last Inline').click();
  await expect(text(desk, leak.description)).toBeVisible();
  await button(desk, 'Back').click();
  await expect(card(desk, 'Last Inline')).toBeInViewport();
});

test('of two staff acting at once, the second is told who did what', async ({
  building,
  visit,
}) => {
  const priya = await building.addResident();
  const { id } = await book(priya, await building.addService(), wednesday('10:00'));
  const sam = await visit(await building.addStaff({ name: 'Sam Lee' }));
  const alex = await visit(building.admin, `/request/${id}`);

  await button(alex, 'Decline').click();
  await field(alex, 'Reason').fill('No cleaner that day');
  await card(sam, 'Confirm:').click();
  await expect(radio(sam, 'Needs action 0')).toBeVisible();
  await button(alex, 'Decline Booking').click();

  await expect(dialog(alex)).toContainText('Sam Lee already confirmed');
  await expect(field(alex, 'Reason')).toHaveValue('No cleaner that day');
  expect((await priya.get(`/requests/${id}`)).status).toBe('confirmed');
});

test('a Confirm that arrives just after a colleague declined is refused by name', async ({
  building,
  visit,
}) => {
  const booking = await book(
    await building.addResident(),
    await building.addService(),
    wednesday('10:00'),
  );
  const desk = await visit(await building.addStaff());
  await desk.route('**/status', async (route) => {
    await setStatus(building.admin, booking, 'declined', 'No cleaner that day');
    await route.continue();
  });

  await card(desk, 'Confirm:').click();
  await expect(text(desk, /^Alex Morgan already declined/)).toBeVisible();
  await expect(text(desk, 'All clear')).toBeVisible();
});

test('the desk books inside the notice, but never over another booking', async ({
  building,
  visit,
}) => {
  const service = await building.addService({ schedule: { stepMin: 30, noticeMin: 1440 } });
  const priya = await building.addResident({ name: 'Priya Nair' });
  const tom = await building.addResident({ name: 'Tom Becker' });
  const desk = await visit(building.admin, '/staff/book');
  await card(desk, 'Tom Becker').click();
  await card(desk, 'Standard clean').click();
  await pickTime(desk, 'Monday 8 March', '10:30');

  await book(building.admin, service, sydney('2027-03-08', '10:00'), { userId: priya.id });
  await button(desk, 'Book and Confirm').click();
  await expect(text(desk, 'Slot just taken')).toBeVisible();
  expect((await tom.get('/requests')).items).toEqual([]);

  await radio(desk.getByRole('radiogroup', { name: 'Nearest free times' }), '11:00').click();
  await button(desk, 'Book and Confirm').click();
  await expect(text(desk, 'Booking made')).toBeVisible();
  expect((await tom.get('/requests')).items).toMatchObject([
    { status: 'confirmed', startLocal: { time: '11:00' } },
  ]);
});

test("Settings shows the admin's rows to admins alone", async ({ building, visit }) => {
  const staff = await visit(await building.addStaff(), '/staff/settings');
  await expect(card(staff, 'Closures')).toBeVisible();
  await expect(card(staff, 'Invites')).toBeHidden();

  const admin = await visit(building.admin, '/staff/settings');
  for (const name of ['Apartments', 'Invites', 'People', 'Building']) {
    await button(admin, new RegExp(`^${name}`)).click();
    await expect(admin.getByRole('heading', { name, level: 1 })).toBeVisible();
    await button(admin, 'Back').click();
  }
  await expectAccessible(admin);
});
