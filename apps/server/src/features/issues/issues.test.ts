import { DAY } from '@foyer/domain';
import { expect, it } from 'vitest';
import { idsAt, inboxOf, openBuilding, reportIssue, setStatus } from '../../testing/fixtures';

it('allows a defect only where the apartment has a settlement date', async () => {
  const { admin, resident } = await openBuilding();
  await expect(reportIssue(resident, { kind: 'defect' })).rejects.toMatchObject({
    code: 'not_settled',
  });
  await admin.patch(`/apartments/${resident.user.apartmentId}`, { settlementDate: '2027-01-15' });
  expect(await reportIssue(resident, { kind: 'defect' })).toMatchObject({
    status: 'submitted',
    title: 'Defect · Kitchen',
  });
});

it('is moved along by staff alone, with a step and a notification each time', async () => {
  const { admin, resident } = await openBuilding();
  const chain = [
    'acknowledged',
    'in_progress',
    'awaiting_resident',
    'in_progress',
    'resolved',
    'closed',
  ];
  let issue = await reportIssue(resident);
  await expect(setStatus(admin, issue, 'resolved')).rejects.toMatchObject({
    code: 'move_not_allowed',
  });
  await expect(setStatus(resident, issue, 'cancelled')).rejects.toMatchObject({
    code: 'move_not_allowed',
  });
  for (const status of chain) {
    await expect(setStatus(resident, issue, status)).rejects.toMatchObject({ status: 403 });
    issue = await setStatus(admin, issue, status);
  }
  expect(issue.timeline.map(({ to }) => to)).toEqual(['submitted', ...chain]);
  expect(await inboxOf(resident)).toHaveLength(chain.length);
});

it('can be reopened for 14 days from the latest resolve, and lists as open until then', async () => {
  const { server, admin, resident } = await openBuilding();
  let issue = await setStatus(admin, await reportIssue(resident), 'in_progress');
  for (const wait of [10 * DAY, 14 * DAY]) {
    issue = await setStatus(admin, issue, 'resolved');
    server.clock.advance(wait);
    expect(await idsAt(resident, '/issues?state=open')).toEqual([issue.id]);
    issue = await setStatus(resident, issue, 'in_progress');
  }

  issue = await setStatus(admin, issue, 'resolved');
  server.clock.advance(14 * DAY + 1);
  await expect(setStatus(resident, issue, 'in_progress')).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('too late'),
  });
  expect(await idsAt(resident, '/issues?state=closed')).toEqual([issue.id]);
});
