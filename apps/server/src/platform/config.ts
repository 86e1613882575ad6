import { resolve } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { OperatorError } from './errors';

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const TrustProxy = z.union(
  [
    z.stringbool(),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  "must be on, off or a list of the proxies' addresses",
);

const Environment = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('foyer', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  TRUST_PROXY: TrustProxy.default(false),
  RATE_LIMIT_PER_MIN: wholeNumber(1, 1_000_000_000).default(600),
});

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  trustProxy: boolean | string[];
  rateLimitPerMin: number;
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = Environment.safeParse(given);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new OperatorError(`${String(path[0])} ${message}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    rateLimitPerMin: data.RATE_LIMIT_PER_MIN,
  };
}
