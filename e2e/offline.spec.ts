import {
  book,
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  lineTo,
  radio,
  savedOffline,
  signIn,
  sydney,
  tab,
  test,
  text,
} from './support';

const requestsOf = async (person) => (await person.get('/requests')).items;

test('a cold start with no server shows lists, opened records and search, with their age', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const booking = await book(resident, await building.addService());
  await building.admin.post(`/requests/${booking.id}/messages`, { body: 'Noted, thanks' });
  const page = await visit(resident, '/resident/requests');
  const line = await lineTo(page);
  await card(page, booking.reference).click();
  await savedOffline(page, '"body":"Noted, thanks","at"');
  await savedOffline(page, 'Kitchen, bathrooms and floors.');

  await line.cut();
  await page.clock.setSystemTime(Date.now() + 5.5 * 60_000);
  await page.goto('/resident/requests');
  await expect(text(page, 'Offline · updated 5 min ago')).toBeVisible();
  await expectAccessible(page);
  await card(page, booking.reference).click();
  await expect(text(page, 'Noted, thanks')).toBeVisible();
  await field(page, 'Message').fill('Later');
  await expect(button(page, 'Send')).toBeDisabled();

  await button(page, 'Back').click();
  await radio(page, 'Closed').click();
  await expect(text(page, 'No connection')).toBeVisible();
  await tab(page, 'Services').click();
  await page.getByRole('searchbox').fill('kitchen');
  await expect(card(page, 'Standard clean')).toBeVisible();
});

test('offline, the booking form keeps its draft, blocks Submit and queues nothing', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const page = await visit(resident, `/service/${(await building.addService()).id}`);
  const line = await lineTo(page);
  await radio(page, '10:00').click();
  await savedOffline(page, 'Standard clean');

  await line.cut();
  await field(page, 'Anything we should know?').fill('Mind the cat');
  await expect(button(page, 'Request Booking')).toBeDisabled();
  await page.reload();
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(field(page, 'Anything we should know?')).toHaveValue('Mind the cat');
  await expect(button(page, 'Request Booking')).toBeDisabled();

  line.restore();
  await expect(radio(page, '10:00')).toBeChecked();
  expect(await requestsOf(resident)).toEqual([]);
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Sent to the concierge')).toBeVisible();
});

async function killedDuringSubmit(building, visit) {
  const resident = await building.addResident();
  const service = await building.addService({ schedule: { capacity: 6 } });
  const page = await visit(resident, `/service/${service.id}`);
  await radio(page, '10:00, 6 left').click();
  // The server gets the booking, and the app never gets the answer.
  await page.route('**/api/bookings', (route) => void route.fetch(), { times: 1 });
  await button(page, 'Request Booking').click();
  await expect.poll(() => requestsOf(resident)).toHaveLength(1);
  await page.reload();
  await expect(radio(page, '10:00, 5 left')).toBeChecked();
  return { resident, page };
}

test('a retry after the app was killed during Submit gives one booking', async ({
  building,
  visit,
}) => {
  const { resident, page } = await killedDuringSubmit(building, visit);
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  expect(await requestsOf(resident)).toHaveLength(1);
});

test('an edited retry of a booking that did arrive points to the first', async ({
  building,
  visit,
}) => {
  const { resident, page } = await killedDuringSubmit(building, visit);
  await radio(page, '11:00, 6 left').click();
  await button(page, 'Request Booking').click();
  await button(page, 'View the First').click();
  await expect(text(page, 'Today, 10:00–11:00')).toBeVisible();
  expect(await requestsOf(resident)).toMatchObject([{ start: sydney('2027-03-08', '10:00') }]);
});

test('a server error is shown as one, with a retry, and not as an empty list', async ({
  building,
  visit,
}) => {
  const page = await visit(await building.addResident());
  await page.route('**/api/requests?state=open', (route) => route.fulfill({ status: 500 }));
  await tab(page, 'Requests').click();
  await expect(text(page, "This didn't load")).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Try Again').click();
  await expect(text(page, 'Nothing open')).toBeVisible();
});

test('a late answer for the person who signed out is never drawn or stored', async ({
  building,
  visit,
}) => {
  const [first, second] = [
    await building.addResident(),
    await building.addResident({ name: 'Ben Okafor' }),
  ];
  const { reference } = await book(first, await building.addService());
  const page = await visit(first);
  let deliverLate;
  await page.route(
    '**/api/requests?state=open',
    async (route) => {
      const response = await route.fetch();
      deliverLate = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await expect(card(page, reference)).toBeVisible();
  await tab(page, 'Requests').click();
  await expect.poll(() => deliverLate).toBeDefined();

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign Out').click();
  await signIn(page, second);
  await tab(page, 'Requests').click();
  await deliverLate();

  await expect(text(page, 'Nothing open')).toBeVisible();
  await radio(page, 'Closed').click();
  await savedOffline(page, '"closed"');
  expect(await page.content()).not.toContain(reference);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(reference);
  expect((await first.send('GET', '/me')).status).toBe(401);
});
