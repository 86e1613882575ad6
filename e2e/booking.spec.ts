import {
  addPhotos,
  book,
  button,
  card,
  dialog,
  everyDay,
  expect,
  expectAccessible,
  field,
  radio,
  samplePhoto,
  setStatus,
  sydney,
  tab,
  test,
  text,
} from './support';

const tuesday = (time) => sydney('2027-03-09', time);
const pickTuesday = async (page, time) => {
  await radio(page, 'Tuesday 9 March').click();
  await radio(page, time).click();
};
const openBookings = async (person) => (await person.get('/requests?state=open')).items;

test('a returning resident books in five taps, and books again in three', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const [clean, windows] = [
    await building.addService(),
    await building.addService({ name: 'Windows' }),
  ];
  await book(resident, clean, tuesday('09:00'), { access: 'concierge_entry' });
  const page = await visit(resident);
  await page.evaluate(() => {
    window.effort = { taps: 0, keys: 0 };
    addEventListener('pointerdown', () => window.effort.taps++, true);
    addEventListener('keydown', () => window.effort.keys++, true);
  });

  await button(page, 'Book service').click();
  await card(page, 'Home cleaning').click();
  await card(page, 'Windows').click();
  await radio(page, '10:00').click();
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  expect(await page.evaluate(() => window.effort)).toEqual({ taps: 5, keys: 0 });
  await expect(text(page, 'Let concierge in')).toBeVisible();

  await button(page, 'Done').click();
  await tab(page, 'Home').click();
  await page.evaluate(() => (window.effort.taps = 0));
  await button(page, /^Windows Next/).click();
  await radio(page, '14:00').click();
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Today, 14:00–15:00')).toBeVisible();
  expect(await page.evaluate(() => window.effort)).toEqual({ taps: 3, keys: 0 });
  expect(
    (await openBookings(resident)).filter(({ serviceId }) => serviceId === windows.id),
  ).toHaveLength(2);
});

test('search ignores case and accents, and each card says when it is next free', async ({
  building,
  visit,
}) => {
  await building.addService({
    name: 'Café run',
    summary: 'Coffee to your door',
    schedule: { noticeMin: 1440 },
  });
  await building.addService();
  const page = await visit(await building.addResident(), '/resident/services');
  await expect(card(page, 'Home cleaning')).toContainText('2 services');
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('CAFE');
  await expect(card(page, 'Café run')).toContainText(
    /Coffee to your door.*1 h · From \$95.*Next: Tomorrow, 09:00/,
  );
  await expect(card(page, 'Standard clean')).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('yacht');
  await expect(text(page, 'Nothing for “yacht”')).toBeVisible();
});

test('the form opens on the first free day, and says which days are full or closed', async ({
  building,
  visit,
}) => {
  const morning = [['09:00', '10:00']];
  const service = await building.addService({
    asksAccess: false,
    schedule: {
      weeklyHours: { mon: morning, wed: [...morning, ['13:00', '14:00'], ['18:00', '19:00']] },
      capacity: 2,
    },
  });
  for (const start of [
    sydney('2027-03-08', '09:00'),
    sydney('2027-03-08', '09:00'),
    sydney('2027-03-10', '13:00'),
  ]) {
    await book(await building.addResident(), service, start);
  }
  const page = await visit(await building.addResident(), `/service/${service.id}`);

  await expect(radio(page, 'Wednesday 10 March')).toBeChecked();
  await expect(radio(page, 'Monday 8 March, full')).toBeVisible();
  await expect(radio(page, 'Tuesday 9 March, closed')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Afternoon' })).toHaveText(/13:00\s*1 left/);
  await expect(page.getByRole('radiogroup', { name: 'Evening' })).toHaveText(/18:00\s*2 left/);
  await expect(text(page, 'How do we get in?')).toBeHidden();
  await expectAccessible(page);

  await button(page, /whole month/).click();
  await expect(radio(page, 'Tuesday 30 March, closed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next month').click();
  await radio(page, 'Monday 19 April').click();
  await radio(page, '09:00, 2 left').click();
  await expect(text(page, 'Mon 19 Apr, 09:00 for 1 h')).toBeVisible();
});

test('a service that needs a note asks for it in its own words', async ({ building, visit }) => {
  const service = await building.addService({
    noteRequired: true,
    notePrompt: 'What can we do for you?',
  });
  const page = await visit(await building.addResident(), `/service/${service.id}`);
  await pickTuesday(page, '10:00');
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Tell the concierge what you need')).toBeVisible();

  await field(page, 'What can we do for you?').fill('<b>Hang</b> a picture');
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  await expect(text(page, '<b>Hang</b> a picture')).toBeVisible();
});

test('a clash and a slot inside the cutoff are pointed out before Submit', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  await book(resident, await building.addService({ name: 'Massage' }), tuesday('10:00'));
  const page = await visit(resident, `/service/${(await building.addService()).id}`);

  await radio(page, '09:00').click();
  await expect(page.getByRole('alert')).toContainText('Starts within 24 h');
  await pickTuesday(page, '10:00');
  await expect(page.getByRole('alert')).toHaveText('Overlaps your Massage at 10:00.');
  await radio(page, '11:00').click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('slots refresh while the form is open', async ({ building, visit }) => {
  const service = await building.addService();
  const page = await visit(await building.addResident(), `/service/${service.id}`);
  await expect(radio(page, '09:00')).toBeVisible();
  await book(await building.addResident(), service);
  await expect(radio(page, '09:00')).toBeHidden({ timeout: 30_000 });
});

test('the loser of a race keeps note and photo, and is offered the nearest times', async ({
  building,
  visit,
}) => {
  const service = await building.addService();
  const [resident, rival] = [await building.addResident(), await building.addResident()];
  const page = await visit(resident, `/service/${service.id}`);
  await pickTuesday(page, '12:00');
  await field(page, 'Anything we should know?').fill('Mind the cat');
  await addPhotos(page, await samplePhoto());
  await expect(button(page, 'Open photo 1')).toBeVisible();

  await book(rival, service, tuesday('12:00'));
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Slot just taken')).toBeVisible();
  await expectAccessible(page);
  await radio(page.getByRole('radiogroup', { name: 'Nearest free times' }), '13:00').click();
  await button(page, 'Request Booking').click();

  await expect(text(page, 'Tomorrow, 13:00–14:00')).toBeVisible();
  const [{ id }] = await openBookings(resident);
  expect(await resident.get(`/requests/${id}`)).toMatchObject({
    note: 'Mind the cat',
    photos: [expect.any(String)],
  });
});

for (const { name, schedule, time, meanwhile, refusal } of [
  {
    name: "falls in another booking's buffer",
    schedule: { bufferMin: 30 },
    time: '11:00',
    meanwhile: async ({ building, service }) =>
      book(await building.addResident(), service, sydney('2027-03-08', '10:00')),
    refusal: 'Slot just taken',
  },
  {
    name: 'is now inside the notice',
    schedule: { noticeMin: 120 },
    time: '10:00',
    meanwhile: ({ server }) => server.clock.set(sydney('2027-03-08', '08:01')),
    refusal: /too soon/,
  },
]) {
  test(`a time that ${name} is refused, and the draft is kept`, async ({
    server,
    building,
    visit,
  }) => {
    const service = await building.addService({ schedule });
    const resident = await building.addResident();
    const page = await visit(resident, `/service/${service.id}`);
    await radio(page, time).click();
    await field(page, 'Anything we should know?').fill('Ring twice');

    await meanwhile({ server, building, service });
    await button(page, 'Request Booking').click();
    await expect(text(page, refusal)).toBeVisible();
    await expect(field(page, 'Anything we should know?')).toHaveValue('Ring twice');
    expect(await openBookings(resident)).toEqual([]);
  });
}

test('a phone in Los Angeles books the day that was tapped, in building time', async ({
  building,
  visit,
}) => {
  const service = await building.addService();
  const resident = await building.addResident();
  const page = await visit(resident, `/service/${service.id}`, {
    timezoneId: 'America/Los_Angeles',
  });
  await button(page, /whole month/).click();
  await radio(page, 'Wednesday 10 March').click();
  await radio(page, '09:00').click();
  await expect(
    text(page, "Wed 10 Mar, 09:00 for 1 h · building time · I'll be home"),
  ).toBeVisible();
  await button(page, 'Request Booking').click();

  await expect(text(page, 'Wed 10 Mar, 09:00–10:00 building time')).toBeVisible();
  expect(await openBookings(resident)).toMatchObject([{ start: sydney('2027-03-10', '09:00') }]);
});

test('09:00 on the day that the clocks go back reads 09:00 everywhere', async ({
  server,
  building,
  visit,
}) => {
  server.clock.set(sydney('2027-04-01', '08:00'));
  const service = await building.addService({
    schedule: { weeklyHours: everyDay('02:00', '10:00') },
  });
  const resident = await building.addResident();
  const page = await visit(resident, `/service/${service.id}`);
  await radio(page, 'Sunday 4 April').click();
  await expect(radio(page, '02:00, again')).toBeVisible();
  await radio(page, '09:00').click();
  await expect(text(page, "Sun 4 Apr, 09:00 for 1 h · I'll be home")).toBeVisible();
  await button(page, 'Request Booking').click();
  await expect(text(page, 'Sun 4 Apr, 09:00–10:00')).toBeVisible();

  const [booking] = await openBookings(resident);
  expect(booking.start).toBe('2027-04-03T23:00:00.000Z');
  await page.goto('/resident/inbox');
  await setStatus(building.admin, booking, 'confirmed');
  await expect(page.getByRole('main').getByText('Sun 4 Apr, 09:00')).toBeVisible();
});

test('rescheduling moves a booking in place, over its own time, with its thread', async ({
  building,
  visit,
}) => {
  const service = await building.addService({ schedule: { stepMin: 15 } });
  const resident = await building.addResident();
  const booking = await setStatus(
    building.admin,
    await book(resident, service, tuesday('11:30')),
    'confirmed',
  );
  await resident.post(`/requests/${booking.id}/messages`, { body: 'Key is with the desk' });
  const page = await visit(resident, `/request/${booking.id}`);

  await button(page, 'Reschedule').click();
  await radio(page, '11:45').click();
  await expectAccessible(page);
  await button(page, 'Move Booking').click();
  await expect(text(page, 'Tomorrow, 11:45–12:45')).toBeVisible();
  await expect(text(page, 'Rescheduled · Tue 9 Mar, 11:45')).toBeVisible();
  await expect(text(page, 'Key is with the desk')).toBeVisible();
  expect(await openBookings(resident)).toMatchObject([{ id: booking.id, status: 'requested' }]);
});

test('a booking of an archived service opens and can be cancelled', async ({ building, visit }) => {
  const service = await building.addService();
  const resident = await building.addResident();
  await book(resident, service, tuesday('10:00'));
  await building.admin.patch(`/services/${service.id}`, { active: false });
  const page = await visit(resident, '/resident/requests');

  await card(page, 'Standard clean').click();
  await button(page, 'Cancel').click();
  await expectAccessible(page);
  await button(dialog(page), 'Cancel Booking').click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Cancelled');
  await expect(button(page, 'Book Again')).toBeHidden();

  await button(page, 'Back').click();
  await expect(text(page, 'Nothing open')).toBeVisible();
  await radio(page, 'Closed').click();
  await expect(card(page, 'Standard clean')).toContainText('Cancelled');
  await expectAccessible(page);
});

test('after the cutoff, "Ask concierge" starts a message that can be edited', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const booking = await book(resident, await building.addService(), sydney('2027-03-08', '16:00'));
  const page = await visit(resident, `/request/${booking.id}`);
  await button(page, 'Ask concierge').click();
  await expect(field(page, 'Message')).toHaveValue(/cancel this.*Mon 8 Mar, 16:00/);
  await expect(field(page, 'Message')).toBeFocused();
});
