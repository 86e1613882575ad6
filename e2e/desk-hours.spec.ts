import {
  book,
  button,
  card,
  choose,
  dialog,
  expect,
  expectAccessible,
  field,
  openSetting,
  radio,
  setStatus,
  sydney,
  test,
  text,
  type Person,
} from './support';

const wednesday = (time: string) => sydney('2027-03-10', time);

async function timesOn(person: Person, service: { id: string }, date: string) {
  const { days } = await person.get(`/services/${service.id}/slots?from=${date}&to=${date}`);
  return days[0].slots.map(({ time }: { time: string }) => time);
}

test('when closing moves to 15:00, a confirmed 16:00 stands and is shown to keep', async ({
  building,
  visit,
}) => {
  const priya = await building.addResident();
  const booking = await book(priya, await building.addService(), wednesday('16:00'));
  await setStatus(building.admin, booking, 'confirmed');
  const colleague = await building.addStaff();
  const desk = await visit(building.admin, '/staff/catalogue');
  await card(desk, 'Standard clean').click();
  await field(desk, 'Wednesday closes').fill('15:00');
  await button(desk, 'Save').click();
  await expect(text(desk, "Outside the service's hours")).toBeVisible();

  const queue = await visit(colleague);
  await card(queue, '1 booking no longer fits').click();
  await button(queue, 'Keep: Standard clean for Priya Nair').click();
  await button(queue, 'Done').click();
  await expect(card(queue, 'Wed 10 Mar, 16:00–17:00')).toContainText('Confirmed');
  await expect(card(queue, 'no longer fits')).toBeHidden();
});

test('the preview follows length, step, notice and a closing at midnight', async ({
  building,
  visit,
}) => {
  const { id } = await building.addService({ durationMin: 35 });
  const desk = await visit(building.admin, `/staff/edit-service?id=${id}`);
  const times = desk.getByRole('listitem');
  await expect(times.last()).toHaveText('16:00');

  await field(desk, 'A visit takes').fill('60');
  await field(desk, 'Offer a start every').fill('60');
  await field(desk, 'Monday opens').fill('10 pm');
  await field(desk, 'Monday closes').fill('12 am');
  await expect(times).toHaveText(['22:00', '23:00']);

  await choose(desk, 'Notice needed', '1 day');
  await expect(text(desk, 'Tomorrow · 8 starts · before any bookings')).toBeVisible();
});

test("special dates shorten or close a day, and a removed one gives the day's hours back", async ({
  building,
  visit,
}) => {
  const service = await building.addService({ schedule: { overrides: { '2027-03-12': [] } } });
  const desk = await visit(building.admin, '/staff/catalogue');
  await card(desk, 'Standard clean').click();
  for (const day of ['Wednesday 10 March', 'Thursday 11 March']) {
    await button(desk, 'Add Special Date').click();
    await radio(dialog(desk), day).click();
  }
  await field(desk, 'Wed 10 Mar 2027 closes').fill('11');
  await desk.getByRole('checkbox', { name: 'Open on Thu 11 Mar 2027' }).click();
  await button(desk, 'Remove Fri 12 Mar 2027').click();
  await expect(radio(desk, 'Thursday 11 March, closed')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(text(desk, 'Service saved')).toBeVisible();

  expect(await timesOn(building.admin, service, '2027-03-10')).toEqual(['09:00', '10:00']);
  expect(await timesOn(building.admin, service, '2027-03-11')).toEqual([]);
  expect(await timesOn(building.admin, service, '2027-03-12')).toHaveLength(8);
});

test("services in one team share its time, and a smaller team's bookings are listed", async ({
  building,
  visit,
}) => {
  const standard = await building.addService({ durationMin: 120 });
  const deep = await building.addService({ name: 'Deep clean' });
  const priya = await building.addResident();
  const desk = await visit(building.admin);
  await openSetting(desk, 'Teams');
  await button(desk, 'New Team').click();
  await field(desk, 'Name').fill('Cleaners');
  await field(desk, 'Bookings at once').fill('2');
  await button(desk, 'Add Team').click();
  await button(desk, 'Back').click();
  await openSetting(desk, 'Catalogue');
  for (const { name } of [standard, deep]) {
    await card(desk, name).click();
    await choose(desk, 'Team', 'Cleaners');
    await button(desk, 'Save').click();
  }
  await expect(button(desk, 'New Category')).toBeVisible();
  await book(priya, standard, wednesday('09:00'));
  await book(await building.addResident(), deep, wednesday('09:00'));
  expect(await timesOn(priya, deep, '2027-03-10')).toContain('10:00');

  await button(desk, 'Back').click();
  await openSetting(desk, 'Teams');
  await expect(card(desk, 'Cleaners')).toContainText('Deep clean');
  await expectAccessible(desk);
  await card(desk, 'Cleaners').click();
  await field(desk, 'Bookings at once').fill('1');
  await button(desk, 'Save').click();
  await expect(text(desk, 'More bookings at once than there is room for')).toHaveCount(2);
  expect(await timesOn(priya, deep, '2027-03-10')).not.toContain('10:00');
});

test("a closure can't end before it starts, shows on the Calendar and is lifted", async ({
  building,
  visit,
}) => {
  const service = await building.addService();
  const desk = await visit(building.admin, '/staff/closures');
  const setDay = async (label: string, day: string) => {
    await card(desk, `${label}:`).click();
    await radio(desk, day).click();
  };
  await button(desk, 'New Closure').click();
  await field(desk, 'Reason').fill('Labour Day');
  await setDay('Last day', 'Tuesday 9 March');
  await setDay('First day', 'Friday 12 March');
  await button(desk, 'Close These Days').click();
  await expect(text(desk, "The last day can't be before the first")).toBeVisible();
  await setDay('First day', 'Monday 8 March');
  await expect(text(desk, "The last day can't be before the first")).toBeHidden();
  await button(desk, 'Close These Days').click();
  await expect(text(desk, '2 days · Labour Day')).toBeVisible();
  await expectAccessible(desk);
  expect(await timesOn(building.admin, service, '2027-03-09')).toEqual([]);
  await expect(text(await visit(building.admin, '/staff/calendar'), 'Labour Day')).toBeVisible();

  await card(desk, 'Reopen').click();
  await button(dialog(desk), 'Reopen').click();
  await expect(text(desk, 'No closures ahead')).toBeVisible();
  expect(await timesOn(building.admin, service, '2027-03-09')).toHaveLength(8);
});
