import type { Db, Row } from '../../platform/database';

export async function hasSettlementDate(db: Db, apartmentId: string): Promise<boolean> {
  const { settlementDate } = await db
    .selectFrom('apartments')
    .select('settlementDate')
    .where('id', '=', apartmentId)
    .executeTakeFirstOrThrow();
  return settlementDate !== null;
}

export async function insertIssue(db: Db, issue: Row<'issues'>): Promise<void> {
  await db.insertInto('issues').values(issue).execute();
}
