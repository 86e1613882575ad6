import { DAY } from '@foyer/domain';
import {
  addPhotos,
  button,
  expect,
  expectAccessible,
  field,
  leakingTap,
  radio,
  samplePhoto,
  setStatus,
  test,
  text,
} from './support';

test('a settled apartment reports an urgent defect with five photos', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident({ settlementDate: '2027-01-15' });
  const page = await visit(resident, '/resident/report');
  await button(page, 'Send Report').click();
  await expect(text(page, 'Say where it is')).toBeVisible();
  await expect(text(page, 'Describe what is wrong')).toBeVisible();
  await expectAccessible(page);

  await radio(page, /^Defect/).click();
  await radio(page, 'Balcony').click();
  await field(page, 'Description').fill('The rail is loose');
  await radio(page, 'Urgent').click();
  await addPhotos(page, ...Array(5).fill(await samplePhoto()));
  await expect(button(page, /^Remove photo/)).toHaveCount(5);
  await expect(button(page, /^Add photo/)).toHaveCount(0);
  await button(page, 'Send Report').click();

  await expect(text(page, 'Sent to the concierge')).toBeVisible();
  await expect(button(page, /^Open photo/)).toHaveCount(5);
  expect((await resident.get('/requests')).items).toMatchObject([
    { title: 'Defect · Balcony', priority: 'urgent', status: 'submitted' },
  ]);
});

test('staff take an issue through every status, and the resident reopens it', async ({
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const { id } = await resident.post('/issues', leakingTap);
  const page = await visit(resident, `/request/${id}`);
  const desk = await visit(await building.addStaff(), `/request/${id}`);
  const steps = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

  for (const [actor, action, step] of [
    [desk, 'Acknowledge', 'Acknowledged'],
    [desk, 'Start Work', 'In progress'],
    [desk, 'Wait for Resident', 'Awaiting resident'],
    [desk, 'Mark Resolved', 'Resolved'],
    [page, 'Reopen', 'Reopened'],
    [desk, 'Mark Resolved', 'Resolved'],
    [desk, 'Close Issue', 'Closed'],
  ] as const) {
    await button(actor, action).click();
    await expect(steps.last()).toContainText(step);
  }
  await expect(button(page, 'Reopen')).toBeHidden();
});

test('Reopen is offered for 14 days after the issue is resolved', async ({
  server,
  building,
  visit,
}) => {
  const resident = await building.addResident();
  const started = await setStatus(
    building.admin,
    await resident.post('/issues', leakingTap),
    'in_progress',
  );
  const { id } = await setStatus(building.admin, started, 'resolved');
  server.clock.advance(13 * DAY);
  const page = await visit(resident, `/request/${id}`);
  await expect(button(page, 'Reopen')).toBeVisible();

  server.clock.advance(2 * DAY);
  await page.reload();
  await expect(text(page, 'Maintenance · Kitchen')).toBeVisible();
  await expect(button(page, 'Reopen')).toBeHidden();
});
