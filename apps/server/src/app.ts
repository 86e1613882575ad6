import { HOUR, MINUTE } from '@foyer/domain';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { accountRoutes } from './features/accounts';
import { announcementRoutes } from './features/announcements';
import { bookingRoutes } from './features/bookings';
import { buildingRoutes } from './features/building';
import { categoryRoutes, closureRoutes, serviceRoutes, teamRoutes } from './features/catalogue';
import { eventRoutes, groupRoutes } from './features/community';
import { apartmentRoutes, inviteRoutes, peopleRoutes } from './features/directory';
import { issueRoutes } from './features/issues';
import { liftRoutes } from './features/lift';
import { messageRoutes } from './features/messages';
import { notificationRoutes } from './features/notifications';
import { photoRoutes, sweepPhotos } from './features/photos';
import { mayReadRequest, requestRoutes } from './features/requests';
import type { Clock, Context } from './platform/context';
import type { Database } from './platform/database';
import type { Api, Routes } from './platform/http';
import { prepareApi, type ApiOptions } from './platform/http/api';
import { sendFailure } from './platform/http/failures';
import { serveWebApp, setSecurityHeaders } from './platform/http/web';
import { openSockets } from './platform/sockets';

const features: Routes[] = [
  accountRoutes,
  buildingRoutes,
  apartmentRoutes,
  inviteRoutes,
  peopleRoutes,
  categoryRoutes,
  teamRoutes,
  serviceRoutes,
  closureRoutes,
  photoRoutes,
  requestRoutes,
  messageRoutes,
  bookingRoutes,
  liftRoutes,
  issueRoutes,
  eventRoutes,
  groupRoutes,
  announcementRoutes,
  notificationRoutes,
];

const MAX_JSON_BYTES = 256 * 1024;

export interface AppOptions extends ApiOptions {
  database: Database;
  now?: Clock;
  webRoot?: string;
  trustProxy?: boolean | string[];
  log?: { write(line: string): void };
}

export interface App {
  http: FastifyInstance;
  context: Context;
}

/** The whole server, not yet listening. Closing it leaves the database to whoever opened it. */
export async function buildApp({
  database,
  now = Date.now,
  webRoot,
  trustProxy = false,
  log = process.stderr,
  ...apiOptions
}: AppOptions): Promise<App> {
  const http = fastify({
    logger: { level: 'warn', stream: log },
    logController: new LogController({ disableRequestLogging: true }),
    // Only the nearest proxy's word counts: a client can write any earlier hop itself.
    trustProxy: trustProxy === true ? (_address, hop) => hop === 0 : trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: sendFailure,
  });

  const sockets = openSockets(http.server, {
    database,
    log: http.log,
    mayRead: (actor, id) => mayReadRequest(context, actor, id),
  });
  const context: Context = { db: database.db, now, live: sockets };

  const sweep = (): Promise<void> =>
    sweepPhotos(context).catch((err) =>
      http.log.warn({ err }, 'Sweeping unattached photos failed'),
    );
  const sweeper = setInterval(sweep, HOUR).unref();
  http.addHook('onReady', sweep);
  http.addHook('preClose', async () => {
    clearInterval(sweeper);
    await sockets.close();
  });

  http.setErrorHandler(sendFailure);
  await setSecurityHeaders(http);
  await serveWebApp(http, webRoot);
  await http.register(
    async (api: Api) => {
      await prepareApi(api, context, apiOptions);
      for (const addRoutes of features) addRoutes(api, context);
    },
    { prefix: '/api' },
  );
  return { http, context };
}
