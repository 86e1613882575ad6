import {
  button,
  dialog,
  expect,
  expectAccessible,
  field,
  lineTo,
  radio,
  signIn,
  test,
  text,
} from './support';

test('a wrong password is explained inline, and with no server Sign In is disabled', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const page = await visit(null);
  const line = await lineTo(page);
  await signIn(page, { email: resident.email.toUpperCase(), password: 'not the password' });
  await expect(text(page, 'Wrong e-mail or password')).toBeVisible();
  await expectAccessible(page);

  await line.cut();
  await button(page, 'Sign In').click();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Sign In')).toBeDisabled();

  line.restore();
  await field(page, 'Password').fill(resident.password);
  await button(page, 'Sign In').click();
  await expect(text(page, 'Hello, Priya')).toBeVisible();
});

test('Profile changes the details, the password and the theme', async ({
  server,
  building,
  visit,
}) => {
  const resident = await building.addResident({ unit: '1204' });
  const page = await visit(resident, '/profile');
  await expect(text(page, 'Unit 1204 · Harbour House')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit details').click();
  await field(page, 'Phone').fill('call me');
  await button(page, 'Save').click();
  await expect(text(page, /Enter a phone number/)).toBeVisible();
  await field(page, 'Phone').fill('0412 345 678');
  await page.keyboard.press('Enter');
  await expect(text(page, '0412 345 678')).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a wrong one');
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Change').click();
  await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Current password').fill(resident.password);
  await button(page, 'Change').click();
  await expect(dialog(page)).toBeHidden();
  const login = await server.anonymous.send('POST', '/auth/login', {
    email: resident.email,
    password: 'a brand new one',
  });
  expect(login.status).toBe(200);

  await radio(page, 'Dark').click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 15)');
});

test("a resident can't open the desk's screens or a neighbour's request", async ({
  building,
  visit,
}) => {
  const [resident, neighbour] = [await building.addResident(), await building.addResident()];
  const { id } = await neighbour.post('/issues', {
    kind: 'maintenance',
    location: 'Kitchen',
    description: 'Drip',
    priority: 'normal',
  });
  const page = await visit(resident, '/staff/settings');
  await expect(text(page, 'Hello, Priya')).toBeVisible();
  await page.goto(`/request/${id}`);
  await expect(text(page, 'Not found')).toBeVisible();
});
