import { sql, type Kysely } from 'kysely';
import { version } from '../../../package.json';
import { openDatabase, type DatabaseLocation } from '../database';
import { inSnapshot } from '../database/dialects';
import { latestMigration, migrate } from '../database/migrations';
import { OperatorError } from '../errors';
import { readBackupFile, writeBackupFile, type Batch } from './file';
import { backedUpTables } from './tables';

type AnyDb = Kysely<Record<string, Batch['rows'][number]>>;

// Bounds the memory used, and the values in one insert.
const batchSize = (table: string): number => (table === 'photoFiles' ? 8 : 500);

async function* everyRow(db: AnyDb): AsyncGenerator<Batch> {
  for (const [table, key] of Object.entries<string[]>(backedUpTables)) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    const first = db.selectFrom(table).selectAll().orderBy(columns).limit(batchSize(table));
    let rows = await first.execute();
    while (rows.length > 0) {
      yield { table, rows };
      const lastKey = sql.join(key.map((column) => rows.at(-1)![column]));
      rows = await first.where(sql<boolean>`(${columns}) > (${lastKey})`).execute();
    }
  }
}

/** Writes the database as it was at one moment, and holds up no writer. Returns the row count. */
export async function backUp(location: DatabaseLocation, path: string): Promise<number> {
  const { db } = await openDatabase(location, { mustExist: true });
  try {
    return await inSnapshot(db as unknown as AnyDb, (snapshot) =>
      writeBackupFile(path, { schema: latestMigration, version }, everyRow(snapshot)),
    );
  } finally {
    await db.destroy();
  }
}

/** Fills an empty database with all of a backup, or with none of it. Returns the row count. */
export async function restore(location: DatabaseLocation, path: string): Promise<number> {
  const backup = await readBackupFile(path);
  if (backup.schema > latestMigration) {
    throw new OperatorError(
      `${path} was written by a newer version. Restore it with version ${backup.version}.`,
    );
  }

  // The rows go into the schema that wrote them, and the next start migrates them from there.
  const { db } = await openDatabase(location, { upTo: backup.schema });
  try {
    const isTooNew = (await migrate(db, backup.schema)) !== backup.schema;
    return await db.transaction().execute(async (tx) => {
      if (await tx.selectFrom('buildings').select('id').executeTakeFirst()) {
        throw new OperatorError('This database already has data. Restore into an empty one.');
      }
      if (isTooNew) {
        throw new OperatorError(
          `${path} is from an older version. Restore it into a database that no server has opened.`,
        );
      }
      await tx.deleteFrom('setupTokens').execute();

      let restored = 0;
      for await (const { table, rows } of backup.batches) {
        await (tx as unknown as AnyDb).insertInto(table).values(rows).execute();
        restored += rows.length;
      }
      return restored;
    });
  } finally {
    await db.destroy();
  }
}
