import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';

const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\./;

export async function setSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', 'ws:', 'wss:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    // These assume HTTPS. A building's own network may have none, and a TLS proxy can add them.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}

/** Serves the exported app if it is there. Its router owns every path that names no file. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  const hasWebApp = root !== undefined && existsSync(join(root, 'index.html'));
  if (hasWebApp) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const lasting = HASHED_NAME.test(path.slice(root.length));
        void reply.header(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)/.test(path) && !extname(path);
    if (hasWebApp && isScreen) return reply.sendFile('index.html');
    throw new Refusal('not_found', { message: `There is no route ${request.method} ${path}` });
  });
}
