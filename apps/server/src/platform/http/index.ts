// What a feature needs to declare its routes.
import type { IncomingMessage, ServerResponse } from 'node:http';
import { Id } from '@foyer/domain';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';

export { adminsOnly, anyone, residentsOnly, staffOnly } from './guard';
export { createOnce, IdempotencyHeaders } from './idempotency';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A route needs a session unless its `config` says otherwise, and answers its one 2xx status. */
export type Routes = (api: Api, context: Context) => void;

export const IdParams = z.object({ id: Id });
export const noContent = { 204: z.void() };
