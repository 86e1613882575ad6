import { deepStrictEqual } from 'node:assert';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@foyer/domain';
import type { FastifyInstance, FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import { invalidInput, Refusal } from '../errors';
import { anyone, guardRoutes } from './guard';
import type { Api } from './index';
import { publishOpenApi } from './openapi';

const COMPRESS_FROM_BYTES = 16 * 1024;

export interface ApiOptions {
  rateLimitPerMin: number;
  /** Fails any reply that differs from its schema. Tests pay for this so that users needn't. */
  verifyReplies?: boolean;
}

const validate: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? new Refusal('not_found') : invalidInput(error) };
  };

const serialise: FastifySerializerCompiler<z.ZodType> = () => (reply) => JSON.stringify(reply);

const verifyAndSerialise: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (reply) => {
    deepStrictEqual(reply, schema.parse(reply));
    return JSON.stringify(reply);
  };

/** Clients often label every POST as JSON, even one with nothing to say. */
function acceptEmptyJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}

function answerDeclaredStatus(api: FastifyInstance): void {
  api.addHook('onRoute', (route) => {
    const [status = 200] = Object.keys(route.schema?.response ?? {}).map(Number);
    const { handler } = route;
    route.handler = function (request, reply) {
      return handler.call(this, request, reply.code(status).header('cache-control', 'no-store'));
    };
  });
}

/** Gives every route that is added afterwards its guard, validation, limits and documentation. */
export async function prepareApi(api: Api, { db }: Context, options: ApiOptions): Promise<void> {
  api.setValidatorCompiler(validate);
  api.setSerializerCompiler(options.verifyReplies ? verifyAndSerialise : serialise);
  acceptEmptyJson(api);
  answerDeclaredStatus(api);
  guardRoutes(api, db);

  await api.register(rateLimit, {
    max: options.rateLimitPerMin,
    timeWindow: MINUTE,
    // A whole building may share one address, so the public routes count failures instead.
    allowList: (request) => !request.actor,
    keyGenerator: (request) => request.actor?.id ?? '',
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await publishOpenApi(api);

  api.get(
    '/health',
    {
      config: anyone,
      schema: {
        summary: 'Check that the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
}
