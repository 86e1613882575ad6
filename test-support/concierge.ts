// Runs the built `concierge` command as an operator would.
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './free-port.ts';

export type Settings = Record<string, string>;

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningServer {
  url: string;
  pid: number;
  isRunning(): boolean;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

const command = join(import.meta.dirname, '..', 'dist', 'cli.js');

function launch(
  args: string[],
  settings: Settings,
): { child: ChildProcessByStdio<null, Readable, Readable>; outcome: Promise<Outcome> } {
  // A developer's own DATABASE_URL must never reach a test.
  const own = {
    HOST: '127.0.0.1',
    DATABASE_URL: '',
    TRUST_PROXY: '',
    RATE_LIMIT_PER_MIN: '1000000',
  };
  const env = { ...process.env, ...own, ...settings };
  const child = spawn(process.execPath, [command, ...args], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  return { child, outcome: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export const concierge = (args: string[], settings: Settings): Promise<Outcome> =>
  launch(args, settings).outcome;

export async function serve(settings: Settings): Promise<RunningServer> {
  const port = settings.PORT ?? String(await freePort());
  const { child, outcome } = launch(['serve'], { ...settings, PORT: port });
  const server: RunningServer = {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return outcome;
    },
  };

  for (let tries = 0; tries < 1200 && server.isRunning(); tries++) {
    const health = await fetch(`${server.url}/api/health`).catch(() => null);
    if (health?.ok) return server;
    await sleep(50);
  }
  throw new Error(`The server did not start: ${(await server.stop('SIGKILL')).stderr}`);
}
