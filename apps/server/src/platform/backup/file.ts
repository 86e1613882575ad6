// A backup is gzipped JSON lines: a header, batches of rows, and a last line that counts the rows.
// It holds no SQL, so either database can read what the other wrote.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import { OperatorError } from '../errors';

const Header = z.object({
  format: z.literal('foyer-backup'),
  schema: z.string(),
  version: z.string(),
});
type Origin = Omit<z.infer<typeof Header>, 'format'>;

const Bytes = z
  .object({ base64: z.string() })
  .transform(({ base64 }) => Buffer.from(base64, 'base64'));
const Batch = z.object({
  table: z.string(),
  rows: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null(), Bytes]))),
});
export type Batch = z.infer<typeof Batch>;

const Entry = z.union([Batch, z.object({ totalRows: z.number() })]);

const encodeRow = (row: Batch['rows'][number]): object =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value,
    ]),
  );

const line = (value: object): string => `${JSON.stringify(value)}\n`;

const isFileError = (error: unknown): error is NodeJS.ErrnoException =>
  error instanceof Error &&
  'syscall' in error &&
  ['open', 'read', 'write', 'fsync', 'rename'].includes(String(error.syscall));

/** The file gets its name only once it is whole and on the disk. Returns the number of rows. */
export async function writeBackupFile(
  path: string,
  origin: Origin,
  batches: AsyncIterable<Batch>,
): Promise<number> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);

  let totalRows = 0;
  async function* lines(): AsyncGenerator<string> {
    yield line({ format: 'foyer-backup', ...origin });
    for await (const { table, rows } of batches) {
      totalRows += rows.length;
      yield line({ table, rows: rows.map(encodeRow) });
    }
    yield line({ totalRows });
  }

  const partial = `${path}.${process.pid}.partial`;
  try {
    await pipeline(
      lines,
      createGzip({ level: 1 }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, path);
    return totalRows;
  } catch (error) {
    if (existsSync(partial)) await rm(partial);
    throw isFileError(error) ? new OperatorError(`Can't write ${path} (${error.code}).`) : error;
  }
}

// Not node:readline, which reads a thousand lines ahead: a line here can hold megabytes of photos.
async function* jsonLines(path: string): AsyncGenerator<unknown> {
  // Either stream's error is thrown by the loop, so the callback has nothing to do.
  const unzipped = connect(createReadStream(path), createGunzip(), () => {});
  let unfinished = '';
  for await (const chunk of unzipped.setEncoding('utf8')) {
    const lines = (chunk as string).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    for (const text of lines) yield JSON.parse(text);
  }
}

/** Reading `batches` to the end without an error proves that the file was whole. */
export async function readBackupFile(
  path: string,
): Promise<Origin & { batches: AsyncIterable<Batch> }> {
  const lines = jsonLines(path);
  const damaged = new OperatorError(`${path} is cut short or damaged. Nothing was restored.`);

  async function* batches(): AsyncGenerator<Batch> {
    let rowsRead = 0;
    let totalRows: number | undefined;
    try {
      for await (const json of lines) {
        const entry = Entry.parse(json);
        if ('totalRows' in entry) {
          totalRows = entry.totalRows;
        } else {
          rowsRead += entry.rows.length;
          yield entry;
        }
      }
    } catch {
      throw damaged;
    }
    if (totalRows !== rowsRead) throw damaged;
  }

  try {
    return { ...Header.parse((await lines.next()).value), batches: batches() };
  } catch (error) {
    if (isFileError(error)) throw new OperatorError(`Can't read ${path} (${error.code}).`);
    throw new OperatorError(`${path} is not a Foyer backup, or is damaged.`);
  }
}
