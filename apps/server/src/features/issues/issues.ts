import { issueKindLabels, type IssueInput } from '@foyer/domain';
import { asResident, type Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { refusalAt } from '../../platform/errors';
import { openRequest } from '../requests';
import { hasSettlementDate, insertIssue } from './queries';

export async function reportIssue(
  tx: Context,
  actor: Actor,
  id: string,
  { kind, location, description, priority, photos }: IssueInput,
): Promise<void> {
  const resident = asResident(actor);
  if (kind === 'defect' && !(await hasSettlementDate(tx.db, resident.apartmentId)))
    throw refusalAt('kind', 'not_settled');

  const place = location.charAt(0).toUpperCase() + location.slice(1);
  await openRequest(tx, actor, {
    id,
    kind: 'issue',
    title: `${issueKindLabels[kind]} · ${place}`,
    status: 'submitted',
    priority,
    resident,
    text: description,
    photos,
  });
  await insertIssue(tx.db, { requestId: id, kind, location, description });
}
