import type { Locator } from '@playwright/test';
import { book, button, card, expect, field, radio, sydney, tab, test, text } from './support';

/** Presses Tab until the control has the focus, then the key. */
async function reach(control: Locator, key?: string) {
  const { keyboard } = control.page();
  await expect(control).toBeVisible();
  const focused = () => control.evaluate((element) => element.matches(':focus'));
  for (let presses = 0; presses < 120 && !(await focused()); presses++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  if (key) await keyboard.press(key);
}

const monitor = { viewport: { width: 1280, height: 800 } };

test('the Queue and the Calendar are worked by keyboard', async ({ building, visit }) => {
  await book(
    await building.addResident(),
    await building.addService(),
    sydney('2027-03-09', '10:00'),
  );
  const desk = await visit(building.admin, '/', monitor);

  await reach(radio(desk, 'Needs action 1'), 'Space');
  await reach(card(desk, 'Confirm:'), 'Enter');
  await expect(text(desk, 'Nothing is waiting for the desk.')).toBeVisible();

  await reach(tab(desk, 'Calendar'), 'Enter');
  await expect(text(desk, 'Nothing is waiting for the desk.')).toBeHidden();
  await reach(card(desk, 'go to a date'), 'Enter');
  await reach(radio(desk, 'Tuesday 9 March'), 'Enter');
  await reach(card(desk, '10:00–11:00'), 'Enter');
  await reach(field(desk, 'Message'));
  await desk.keyboard.type('See you at ten');
  await reach(button(desk, 'Send'), 'Enter');
  await expect(field(desk, 'Message')).toHaveValue('');
  await expect(text(desk, 'See you at ten')).toBeVisible();
});

test('a category and a service are added by keyboard', async ({ building, visit }) => {
  const desk = await visit(building.admin, '/staff/catalogue', monitor);
  await reach(button(desk, 'New Category'), 'Enter');
  await reach(field(desk, 'Name'));
  await desk.keyboard.type('Wellbeing\n');

  await reach(button(desk, 'Add Service to Wellbeing'), 'Enter');
  await reach(field(desk, 'Name'));
  await desk.keyboard.type('Massage');
  await reach(desk.getByRole('checkbox', { name: 'Open on Saturday' }), 'Space');
  await desk.keyboard.press('Tab');
  await desk.keyboard.insertText('10');
  await reach(button(desk, 'Add Service'), 'Enter');

  await expect(card(desk, 'Massage')).toBeVisible();
  const [service] = (await building.admin.get('/services')).items;
  expect(service.schedule.weeklyHours.sat).toEqual([['10:00', '17:00']]);
});
