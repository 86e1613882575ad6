import {
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  liftSlot,
  pickLiftSlots,
  radio,
  sydney,
  test,
  text,
} from './support';

test('slots with a gap and a missing purpose are explained, and the draft survives a restart', async ({
  building,
  visit,
}) => {
  const page = await visit(await building.addResident(), '/resident/lift');
  await radio(page, 'Wednesday 10 March').click();
  await field(page, 'Items').fill('A piano');
  await liftSlot(page, '10:00').click();
  await liftSlot(page, '09:00').click();
  await expect(text(page, 'Pick consecutive slots, with no gap between them')).toBeVisible();
  await expect(button(page, 'Request Lift')).toBeDisabled();

  await liftSlot(page, '09:30').click();
  await button(page, 'Request Lift').click();
  await expect(text(page, 'Choose a purpose')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(text(page, 'Wed 10 Mar, 09:00–10:30')).toBeVisible();
  await expect(field(page, 'Items')).toHaveValue('A piano');
});

test('after "Slot just taken", another slot is one tap away', async ({ building, visit }) => {
  const page = await visit(await building.addResident(), '/resident/lift');
  const submit = await pickLiftSlots(page, '09:00');
  await (
    await building.addResident()
  ).post('/lift-reservations', { date: '2027-03-10', slotStarts: ['09:00'], purpose: 'other' });

  await submit.click();
  await expect(text(page, 'Slot just taken')).toBeVisible();
  await expect(liftSlot(page, '09:00, Taken')).toBeDisabled();
  await expectAccessible(page);

  await liftSlot(page, '11:00').click();
  await submit.click();
  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  await expect(text(page, 'Wed 10 Mar, 11:00–11:30')).toBeVisible();
});

test('past slots are not offered, and one inside the cutoff says so', async ({
  server,
  building,
  visit,
}) => {
  server.clock.set(sydney('2027-03-08', '17:45'));
  const page = await visit(await building.addResident(), '/resident/lift');

  await expect(page.getByRole('checkbox')).toHaveText(['18:00', '18:30']);
  await liftSlot(page, '18:00').click();
  await expect(
    text(page, 'Starts within 24 h, so only the concierge can cancel it.'),
  ).toBeVisible();
});

test('a reservation is on Home, and cancelling it frees its slot', async ({ building, visit }) => {
  const page = await visit(await building.addResident());
  await button(page, 'Reserve lift').click();
  await (await pickLiftSlots(page, '09:00')).click();
  await button(page, 'Done').click();
  await card(page, 'Lift · Move-in').click();
  await button(page, 'Cancel').click();
  await button(dialog(page), 'Cancel Reservation').click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Cancelled');

  await button(page, 'Back').click();
  await button(page, 'Reserve lift').click();
  await pickLiftSlots(page);
  await expect(liftSlot(page, '09:00')).toBeEnabled();
  await expect(liftSlot(page, '09:00')).not.toBeChecked();
});
