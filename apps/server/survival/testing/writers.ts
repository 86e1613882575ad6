import { bookingOf } from './building';

const WRITERS = 4;

/** Books and sends messages from several connections at once, noting what was acknowledged. */
export function writeLoad(admin, resident, service) {
  const acknowledged = new Map();
  let started = 0;

  async function writeUntil(server, done) {
    const desk = admin.on(server);
    while (!done()) {
      const booking = await desk.post('/bookings', {
        ...bookingOf(service, 5 * started++),
        userId: resident.user.id,
      });
      acknowledged.set(booking.id, null);
      const message = await desk.post(`/requests/${booking.id}/messages`, { body: 'See you then' });
      acknowledged.set(booking.id, message.id);
    }
  }

  return {
    /** The id of each booking, with that of its message if that too was acknowledged. */
    acknowledged,
    run: (server, done) => Array.from({ length: WRITERS }, () => writeUntil(server, done)),
  };
}
