import {
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  openSetting,
  pickTime,
  radio,
  tab,
  test,
  text,
} from './support';

test("a desk's morning, from an empty catalogue to a closed day", async ({ building, visit }) => {
  const priya = await visit(await building.addResident({ name: 'Priya Nair', unit: '1204' }));
  const tom = await building.addResident({ name: 'Tom Becker', unit: '803' });
  const desk = await visit(await building.addStaff());

  await test.step('create a category and a service with split hours', async () => {
    await openSetting(desk, 'Catalogue');
    await button(desk, 'New Category').click();
    await field(desk, 'Name').fill('Pet services');
    await radio(desk, 'Paw').click();
    await button(desk, 'Add Category').click();
    await button(desk, 'Add Service to Pet services').click();
    await field(desk, 'Name').fill('Dog walk');
    await field(desk, 'Price note').fill('$25');
    await field(desk, 'Monday closes').fill('11');
    await button(desk, 'Add a shift on Monday').click();
    await field(desk, 'Monday shift 2 opens').fill('2 pm');
    await field(desk, 'Monday shift 2 closes').fill('1600');
    await button(desk, 'Copy Monday to other days').click();
    await button(desk, 'Monday to Friday').click();
    await field(desk, 'Offer a start every').fill('60');
    await radio(desk, 'Wednesday 10 March').click();
    await expect(desk.getByRole('listitem')).toHaveText(['09:00', '10:00', '14:00', '15:00']);
    await button(desk, 'Add Service').click();
    await expect(card(desk, 'Dog walk')).toContainText('1 h · $25');
    await button(desk, 'Back').click();
    await tab(desk, 'Queue').click();
  });

  await test.step('a resident books', async () => {
    await priya.reload();
    await tab(priya, 'Services').click();
    await card(priya, 'Pet services').click();
    await card(priya, 'Dog walk').click();
    await pickTime(priya, 'Wednesday 10 March', '09:00');
    await button(priya, 'Request Booking').click();
    await expect(text(priya, 'Sent to the concierge')).toBeVisible();
  });

  await test.step('the desk offers another time, and the resident accepts', async () => {
    await card(desk, 'Unit 1204').click();
    await button(desk, 'Offer Another Time').click();
    await pickTime(desk, 'Wednesday 10 March', '14:00');
    await button(desk, 'Send Offer').click();
    await button(priya, 'Accept New Time').click();
    await expect(text(desk, 'New time accepted')).toBeVisible();
    await button(desk, 'Back').click();
    await expect(card(desk, 'Unit 1204')).toContainText('Confirmed');
    await expect(card(desk, 'Unit 1204')).toContainText('Wed 10 Mar, 14:00–15:00');
  });

  await test.step('book for a second resident', async () => {
    await button(desk, 'Book for a resident').click();
    await desk.getByRole('searchbox', { name: 'Search name or unit' }).fill('803');
    await expect(card(desk, 'Priya Nair')).toBeHidden();
    await expectAccessible(desk);
    await card(desk, 'Tom Becker').click();
    await expectAccessible(desk);
    await card(desk, 'Dog walk').click();
    await pickTime(desk, 'Wednesday 10 March', '10:00');
    await expect(radio(desk, '14:00')).toBeHidden();
    await button(desk, 'Book and Confirm').click();
    await button(desk, 'Done').click();
    await expect(card(desk, 'Unit 803')).toContainText('Confirmed');
  });

  await test.step('close the day', async () => {
    await openSetting(desk, 'Closures');
    await button(desk, 'New Closure').click();
    await card(desk, 'First day:').click();
    await radio(desk, 'Wednesday 10 March').click();
    await expect(button(desk, 'Last day: Wed 10 Mar 2027')).toBeVisible();
    await button(desk, 'Close These Days').click();
    await expect(text(desk, 'That day is now closed')).toHaveCount(2);
    await expectAccessible(desk);
  });

  await test.step('move one booking and cancel the other', async () => {
    await button(desk, 'Move: Dog walk for Priya Nair').click();
    await pickTime(desk, 'Thursday 11 March', '14:00');
    await button(desk, 'Move Booking').click();
    await button(desk, 'Cancel: Dog walk for Tom Becker').click();
    await field(dialog(desk), 'Reason').fill('The building is closed that day');
    await button(dialog(desk), 'Cancel Booking').click();
    await expect(text(desk, 'Nothing to review')).toBeVisible();
  });

  await expect(text(priya, 'Thu 11 Mar, 14:00–15:00')).toBeVisible();
  const toms = await visit(tom);
  await tab(toms, 'Inbox').click();
  await card(toms, 'Cancelled').click();
  await expect(text(toms, 'The building is closed that day').first()).toBeVisible();
});
