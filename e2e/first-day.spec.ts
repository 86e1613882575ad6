import {
  addPhotos,
  button,
  card,
  expect,
  expectAccessible,
  field,
  radio,
  samplePhoto,
  sendMessage,
  tab,
  test,
  text,
} from './support';

test('from an empty install to a confirmed booking with a photo and a reply', async ({
  server,
  visit,
}) => {
  const desk = await visit(null, `/setup?token=${server.setupToken}`, {
    timezoneId: 'Europe/London',
  });
  await field(desk, 'Building name').fill('Wharf Lane');
  await button(desk, /^Time zone/).click();
  await desk.getByRole('searchbox').fill('sydney');
  await button(desk, 'Australia/Sydney').click();
  await field(desk, 'Your name').fill('Sam Lee');
  await field(desk, 'E-mail').fill('sam@example.test');
  await field(desk, 'Password').fill('a long password');
  await expectAccessible(desk);
  await button(desk, 'Create Building').click();

  await button(desk, 'Add Starter Catalogue').click();
  await tab(desk, 'Settings').click();
  await card(desk, 'Invites').click();
  await field(desk, 'Unit').fill('1204');
  await field(desk, 'E-mail').fill('priya@example.test');
  await button(desk, 'Create Invite').click();
  const code = (await text(desk, /^Unit 1204: /).textContent()).split(': ')[1];
  await button(desk, 'Back').click();
  await tab(desk, 'Queue').click();

  const home = await visit(null);
  await button(home, 'I Have a Code').click();
  await field(home, 'Code').fill(code.toLowerCase());
  await button(home, 'Continue').click();
  await field(home, 'Your name').fill('Priya Nair');
  await field(home, 'Password').fill('another long one');
  await button(home, 'Create Account').click();

  await button(home, 'Book service').click();
  await card(home, 'Home cleaning').click();
  await card(home, 'Standard clean').click();
  await radio(home, 'Wednesday 10 March').click();
  await radio(home, /^10:00/).click();
  await radio(home, /Let concierge in/).click();
  await addPhotos(home, await samplePhoto());
  await expect(button(home, 'Open photo 1')).toBeVisible();
  await button(home, 'Request Booking').click();
  await expect(text(home, 'Sent to the concierge')).toBeVisible();
  await expectAccessible(home);

  await card(desk, 'Unit 1204 · Priya Nair').click();
  await expect(text(desk, 'Concierge may enter')).toBeVisible();
  await expect(button(desk, 'Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await button(desk, 'Confirm').click();
  await sendMessage(desk, 'Rosa will be there at ten.');

  await expect(home.getByRole('list', { name: 'Timeline' })).toContainText(/Confirmed\s*Sam Lee/);
  await expect(text(home, 'Rosa will be there at ten.')).toBeVisible();

  const latecomer = await visit(null, `/setup?token=${server.setupToken}`);
  await expect(text(latecomer, 'This set-up link no longer works')).toBeVisible();
});
