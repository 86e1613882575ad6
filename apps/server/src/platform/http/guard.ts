import type { FastifyInstance } from 'fastify';
import { authenticate, type Actor } from '../actor';
import type { Db } from '../database';
import { Refusal } from '../errors';

const admits = {
  member: () => true,
  resident: (actor: Actor) => actor.role === 'resident',
  staff: (actor: Actor) => actor.role === 'staff',
  admin: (actor: Actor) => actor.isAdmin,
};

export type AccessLevel = 'public' | keyof typeof admits;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    actor: Actor;
  }
}

export const anyone = { access: 'public' } as const;
export const residentsOnly = { access: 'resident' } as const;
export const staffOnly = { access: 'staff' } as const;
export const adminsOnly = { access: 'admin' } as const;

export const accessOf = (config?: { access?: AccessLevel }): AccessLevel =>
  config?.access ?? 'member';

/** Runs before the body is read, so a stranger's upload is never parsed. */
export function guardRoutes(api: FastifyInstance, db: Db): void {
  api.decorateRequest('actor');
  api.addHook('onRequest', async (request) => {
    const access = accessOf(request.routeOptions.config);
    if (access === 'public') return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.actor = await authenticate(db, token);
    if (!admits[access](request.actor)) throw new Refusal('forbidden');
  });
}
