import type { Server as HttpServer } from 'node:http';
import { Id, type ClientEvents, type ServerEvents } from '@foyer/domain';
import type { FastifyBaseLogger } from 'fastify';
import { Server, type Socket } from 'socket.io';
import * as z from 'zod';
import { authenticate, type Actor } from './actor';
import type { Database } from './database';
import { Refusal } from './errors';
import { rooms, type Live } from './live';
import { relayThrough } from './relay';

type Client = Socket<ClientEvents, ServerEvents, object, { actor: Actor }>;

const MAX_PACKET_BYTES = 4096;
const RoomRequest = z.object({ recordId: Id });

interface SocketOptions {
  database: Database;
  log: FastifyBaseLogger;
  mayRead: (actor: Actor, recordId: string) => Promise<boolean>;
}

export function openSockets(
  server: HttpServer,
  { database: { db, pool }, log, mayRead }: SocketOptions,
): Live & { close(): Promise<void> } {
  const io = new Server<ClientEvents, ServerEvents, object, { actor: Actor }>(server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const report = (err: unknown): void => log.warn({ err }, 'A live update failed');
  // Closing the transports, unlike disconnecting, tells clients to come back and then refetch.
  const bounceClients = (): void => io.of('/').sockets.forEach((socket) => socket.conn.close());
  if (pool) io.adapter(relayThrough(pool, { onError: report, onGap: bounceClients }));

  const identify = (socket: Client): Promise<Actor> =>
    authenticate(db, socket.handshake.auth.token);

  io.use(async (socket, next) => {
    try {
      socket.data.actor = await identify(socket);
      next();
    } catch (error) {
      const { body } = error instanceof Refusal ? error : new Refusal('unavailable');
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on('connection', (socket) => {
    const { actor } = socket.data;
    void socket.join([rooms.session(actor.sessionId), rooms.user(actor.id), rooms.sideOf(actor)]);
    // A session that ended during the handshake was in no room to be dropped from.
    identify(socket).catch((error) => error instanceof Refusal && socket.disconnect(true));

    const answer = (
      event: keyof ClientEvents,
      act: (recordId: string) => Promise<boolean>,
    ): void => {
      socket.on(event, async (payload: unknown, acknowledge?: unknown) => {
        const recordId = RoomRequest.safeParse(payload).data?.recordId;
        const ok = recordId !== undefined && (await act(recordId).catch(report)) === true;
        if (typeof acknowledge === 'function') acknowledge({ ok });
      });
    };
    answer('record:join', async (recordId) => {
      if (!(await mayRead(actor, recordId))) return false;
      await socket.join(rooms.record(recordId));
      return true;
    });
    answer('record:leave', async (recordId) => {
      await socket.leave(rooms.record(recordId));
      return true;
    });
  });

  // To Socket.IO, no rooms means everyone.
  return {
    emit(to, event, ...payload) {
      if (to.length > 0) io.to(to).emit(event, ...(payload as never));
    },
    disconnect(from) {
      if (from.length > 0) io.in(from).disconnectSockets(true);
    },
    async close() {
      io.engine.close();
      await io.of('/').adapter.close();
    },
  };
}
