import type { Locator } from '@playwright/test';
import {
  book,
  button,
  card,
  expect,
  expectAccessible,
  radio,
  requestCards,
  sydney,
  test,
  text,
} from './support';

const today = (time: string) => sydney('2027-03-08', time);
const boxOf = async (block: Locator) => (await block.boundingBox())!;

test('overlapping bookings and lift slots stand side by side, and open on a tap', async ({
  building,
  visit,
}) => {
  const clean = await building.addService({ durationMin: 120 });
  const tom = await building.addResident({ name: 'Tom Becker', unit: '803' });
  await book(await building.addResident({ unit: '1204' }), clean, today('09:00'));
  const desk = await visit(building.admin, '/staff/calendar');
  const booking = button(desk, 'Standard clean · 09:00–11:00 · Unit 1204 · Priya Nair · Requested');
  await expect(booking).toBeVisible();

  await tom.post('/lift-reservations', {
    date: '2027-03-08',
    slotStarts: ['10:00', '10:30'],
    purpose: 'move_in',
  });
  const lift = card(desk, '10:00–11:00 · Unit 803');
  await expect(text(desk, '1 booking · 1 for the lift')).toBeVisible();
  const [left, right] = [await boxOf(booking), await boxOf(lift)];
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
  expect(right.x + right.width).toBeLessThanOrEqual(390);
  expect(right.y + right.height).toBeCloseTo(left.y + left.height, 0);
  await expectAccessible(desk);

  await lift.click();
  await expect(text(desk, '10:00, 10:30')).toBeVisible();
});

test('a full class stays readable, sideways or as a list', async ({ building, visit }) => {
  const yoga = await building.addService({
    name: 'Yoga',
    durationMin: 15,
    schedule: { capacity: 8 },
  });
  for (let place = 0; place < 8; place++)
    await book(await building.addResident(), yoga, today('09:00'));
  const desk = await visit(building.admin, '/staff/calendar');

  await expect(requestCards(desk)).toHaveCount(8);
  const { width, height } = await boxOf(requestCards(desk).last());
  expect(width).toBeGreaterThan(100);
  expect(height).toBeGreaterThanOrEqual(44);
  await radio(desk, 'List').click();
  await expect(text(desk, 'Today, 09:00–09:15')).toHaveCount(8);
});

test('a jump to the day that the clocks go back shows building time in Los Angeles', async ({
  building,
  visit,
}) => {
  await book(await building.addResident(), await building.addService(), '2027-04-03T23:00:00Z');
  const desk = await visit(building.admin, '/staff/calendar', {
    timezoneId: 'America/Los_Angeles',
  });
  await expect(text(desk, 'Nothing on this day')).toBeVisible();

  await button(desk, 'Mon 8 Mar 2027, go to a date').click();
  await button(desk, 'Next month').click();
  await expectAccessible(desk);
  await radio(desk, 'Sunday 4 April').click();
  await expect(text(desk, '1 booking · building time')).toBeVisible();
  const block = await boxOf(card(desk, 'Standard clean · 09:00–10:00'));
  const nine = await boxOf(text(desk, '09:00'));
  expect(Math.abs(block.y - (nine.y + nine.height / 2))).toBeLessThan(3);

  await button(desk, 'Today').click();
  await expect(card(desk, 'Mon 8 Mar 2027')).toBeVisible();
});

test('a visit past midnight shows on both its days', async ({ building, visit }) => {
  const sitting = await building.addService({
    durationMin: 120,
    schedule: {
      stepMin: 60,
      weeklyHours: { mon: [['22:00', '24:00']], tue: [['00:00', '02:00']] },
    },
  });
  await book(await building.addResident(), sitting, today('23:00'));
  const desk = await visit(building.admin, '/staff/calendar');

  await expect(card(desk, '23:00–01:00')).toBeVisible();
  await expect(text(desk, '24:00')).toBeVisible();
  await button(desk, 'Next day').click();
  await expect(text(desk, '00:00')).toBeVisible();
  await expect(card(desk, '23:00–01:00')).toBeVisible();
});
