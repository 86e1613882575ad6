import { execFile, execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.ts';

export interface ThrowawayPostgres {
  /** Connects as the superuser. */
  url: string;
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Stops the server and deletes its data. */
  remove(): Promise<void>;
}

const outputOf = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' }).trim();

/** The folder of PostgreSQL's server programs. `pg_config` also comes with the client alone. */
export function postgresBinaries(): string | null {
  try {
    const folder = outputOf('pg_config', '--bindir');
    return ['initdb', 'initdb.exe'].some((name) => existsSync(join(folder, name))) ? folder : null;
  } catch {
    return null;
  }
}

// PostgreSQL refuses to run as root.
const unprivilegedUser = (): { uid: number; gid: number } | undefined =>
  process.getuid?.() === 0
    ? {
        uid: Number(outputOf('id', '-u', 'postgres')),
        gid: Number(outputOf('id', '-g', 'postgres')),
      }
    : undefined;

/** Starts a new cluster on a free loopback port. Unless `durable`, it never waits for the disk. */
export async function startPostgres({ durable = false } = {}): Promise<ThrowawayPostgres> {
  const binaries = postgresBinaries();
  if (!binaries) throw new Error("PostgreSQL's server programs were not found through pg_config.");

  const user = unprivilegedUser();
  const folder = await mkdtemp(join(tmpdir(), 'foyer-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(join(binaries, program), ['-D', data, ...args], {
      cwd: folder,
      ...user,
    });
  };

  const port = await freePort();
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await appendFile(
    join(data, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'
     port = ${port}
     unix_socket_directories = ''
     max_connections = 300
     fsync = ${durable}\n`,
  );

  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'));
  const stop = () => run('pg_ctl', 'stop', '--wait', '--mode', 'fast');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(data, 'postmaster.pid'))) await stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
