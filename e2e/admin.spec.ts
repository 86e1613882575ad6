import type { Page } from '@playwright/test';
import {
  button,
  card,
  dialog,
  expect,
  expectAccessible,
  field,
  liftSlot,
  radio,
  signIn,
  tab,
  test,
  text,
} from './support';

async function invite(page: Page, unit: string, email: string) {
  await field(page, 'Unit').fill(unit);
  await field(page, 'E-mail').fill(email);
  await button(page, 'Create Invite').click();
}

async function choose(page: Page, row: string, action: string) {
  await card(page, row).click();
  await card(dialog(page), action).click();
}

const anyCode = /^\w{4}-\w{4}$/;

test('an admin goes down a list of invites with the keyboard, adding the units', async ({
  building,
  visit,
}) => {
  const page = await visit(building.admin);
  await tab(page, 'Settings').click();
  await button(page, /^Invites/).click();
  await field(page, 'Unit').click();

  for (const unit of ['101', '102']) {
    await expect(field(page, 'Unit')).toBeFocused();
    await page.keyboard.type(unit);
    await page.keyboard.press('Tab');
    await page.keyboard.type(`unit${unit}@example.test\n`);
    await expect(text(page, `unit${unit}@example.test`)).toBeVisible();
  }

  await expectAccessible(page);
  expect((await building.admin.get('/apartments')).items).toMatchObject([
    { unitLabel: '101', openInvites: 1 },
    { unitLabel: '102', openInvites: 1 },
  ]);
});

test('a bad invite is explained beside its field, and a staff invite needs no unit', async ({
  building,
  visit,
}) => {
  const page = await visit(building.admin, '/staff/invites');
  await invite(page, '', 'sam@');
  await expect(text(page, 'Enter the unit, like 1204')).toBeVisible();
  await expect(text(page, 'Enter an e-mail address like name@example.com')).toBeVisible();

  await invite(page, '101', building.admin.email);
  await expect(text(page, 'An active account already uses this e-mail address')).toBeVisible();
  await expect(field(page, 'Unit')).toHaveValue('101');

  await radio(page, 'Staff').click();
  await field(page, 'E-mail').fill('sam@example.test');
  await page.getByRole('switch', { name: 'Admin' }).check();
  await button(page, 'Create Invite').click();
  await expect(text(page, /^Admin · Valid until Mon 22 Mar/)).toBeVisible();

  await radio(page, 'Resident').click();
  await invite(page, '101', 'mei@example.test');
  await expect(text(page, /^Unit 101 · Valid/)).toBeVisible();
});

test('an invite is copied, reissued once expired, and revoked', async ({
  server,
  building,
  visit,
}) => {
  const { code } = await building.admin.post('/invites', {
    email: 'mei@example.test',
    unitLabel: '101',
  });
  server.clock.set('2027-03-30');
  const page = await visit(building.admin, '/staff/invites', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(text(page, 'Expired')).toBeVisible();

  await choose(page, 'Manage invite for mei@example.test', 'Reissue');
  await button(page, 'Copy code for mei@example.test').click();
  await expect(text(page, 'Code copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied.replace('-', '')).not.toBe(code);
  expect(await server.anonymous.post('/auth/check-code', { code: copied })).toMatchObject({
    unitLabel: '101',
  });

  await choose(page, 'Manage invite for mei@example.test', 'Revoke');
  await button(page.getByRole('dialog', { name: 'Revoke this invite?' }), 'Revoke').click();
  await expect(text(page, 'No open invites')).toBeVisible();
});

test('inviting to an occupied apartment needs a choice, which is never carried to another unit', async ({
  building,
  visit,
}) => {
  const [stays, leaves] = [
    await building.addResident({ unit: '101' }),
    await building.addResident({ unit: '102' }),
  ];
  const page = await visit(building.admin, '/staff/apartments');
  await choose(page, 'Unit 102', 'Invite a resident');
  await expect(field(page, 'Unit')).toHaveValue('102');
  await invite(page, '102', 'mei@example.test');
  await radio(page, /^Move them out/).click();
  await expectAccessible(page);

  await invite(page, '101', 'mei@example.test');
  await expect(text(page, 'Choose what happens to the current household')).toBeVisible();
  await expect(radio(page, /^Move them out/)).not.toBeChecked();
  await expect(radio(page, /^Join them/)).not.toBeChecked();
  await radio(page, /^Join them/).click();
  await button(page, 'Create Invite').click();
  await expect(text(page, 'mei@example.test')).toBeVisible();

  await invite(page, '102', 'tom@example.test');
  await radio(page, /^Move them out/).click();
  await button(page, 'Move Out and Invite').click();
  await expect(text(page, 'tom@example.test')).toBeVisible();

  expect((await stays.get('/me')).user.active).toBe(true);
  await expect(leaves.get('/me')).rejects.toMatchObject({ code: 'inactive' });
});

test('an apartment is added, given a settlement date, searched for and moved out of', async ({
  building,
  visit,
}) => {
  await building.addResident({ unit: '101' });
  const page = await visit(building.admin, '/staff/apartments');
  await button(page, 'Add apartment').click();
  await field(page, 'Unit').fill('101');
  await button(page, 'Save').click();
  await expect(text(page, 'This unit is already in the building')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Unit').fill('202');
  await button(page, /^Settlement date/).click();
  await radio(page, 'Monday 1 March').click();
  await button(page, 'Save').click();
  await expect(card(page, 'Unit 202')).toContainText('Settlement Mon 1 Mar 2027');
  await expectAccessible(page);

  await choose(page, 'Unit 202', 'Edit');
  await button(page, 'Remove date').click();
  await button(page, 'Save').click();
  await expect(card(page, 'Unit 202')).toContainText('No settlement date');

  await page.getByRole('searchbox').fill('101');
  await expect(card(page, 'Unit 202')).toBeHidden();
  await choose(page, 'Unit 101', 'Move out');
  await button(page, 'Move Out').click();
  await expect(card(page, 'Unit 101')).toContainText('Vacant');

  await page.goto('/staff/people');
  await radio(page, 'Inactive').click();
  await expect(text(page, 'Moved out')).toBeVisible();
});

test('a deactivated resident is signed out at once, and can sign in once reactivated', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const phone = await visit(resident);
  await expect(text(phone, 'Nothing booked yet')).toBeVisible();
  const page = await visit(building.admin, '/staff/people');
  await expect(card(page, 'Priya Nair')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Priya Nair', 'Deactivate');
  await button(page.getByRole('dialog', { name: 'Deactivate Priya Nair?' }), 'Deactivate').click();
  await expect(text(phone, 'Account inactive, contact concierge')).toBeVisible();

  await radio(page, 'Inactive').click();
  await choose(page, 'Priya Nair', 'Reactivate');
  await expect(text(page, 'Priya Nair can sign in again')).toBeVisible();
  await signIn(phone, resident);
  await expect(text(phone, 'Hello, Priya')).toBeVisible();
});

test('the last admin is told why they cannot be deactivated', async ({ building, visit }) => {
  const page = await visit(building.admin, '/staff/people');
  await radio(page, 'Staff').click();
  await choose(page, 'Alex Morgan', 'Deactivate');
  await button(page.getByRole('dialog', { name: 'Deactivate Alex Morgan?' }), 'Deactivate').click();

  await expect(text(page, "The last active admin can't be deactivated")).toBeVisible();
});

test('a reset code from the desk sets a new password', async ({ building, visit }) => {
  await building.addResident();
  const page = await visit(building.admin, '/staff/people');
  await choose(page, 'Priya Nair', 'Issue reset code');
  const code = await text(page, anyCode).innerText();

  const phone = await visit(null, '/invite');
  await field(phone, 'Code').fill(code);
  await button(phone, 'Continue').click();
  await field(phone, 'Password').fill('another passphrase');
  await button(phone, 'Set Password').click();
  await expect(text(phone, 'Hello, Priya')).toBeVisible();
});

test("building rules are checked, then change the residents' lift grid", async ({
  building,
  visit,
}) => {
  const page = await visit(building.admin, '/staff/building');
  await field(page, 'Slot length').fill('half an hour');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole number from 5 to 240')).toBeVisible();
  await field(page, 'Slot length').fill('60');
  await field(page, 'Opens').fill('9');
  await field(page, 'Closes').fill('8');
  await button(page, 'Save').click();
  await expect(text(page, 'Closing must be at least one slot after opening')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Closes').fill('12 pm');
  await button(page, 'Save').click();
  await expect(text(page, 'Building saved')).toBeVisible();

  const phone = await visit(await building.addResident(), '/resident/lift');
  await expect(liftSlot(phone, '09:00')).toBeVisible();
  await expect(phone.getByRole('checkbox')).toHaveText(['09:00', '10:00', '11:00']);
});

test("staff who aren't admins are sent to their queue", async ({ building, visit }) => {
  const page = await visit(await building.addStaff(), '/staff/invites');

  await expect(tab(page, 'Queue')).toHaveAttribute('aria-selected', 'true');
});
