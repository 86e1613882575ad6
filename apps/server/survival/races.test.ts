import { expect, test } from 'vitest';
import { addBuilding, bookingOf, nextWeek } from './testing/building';
import { databases, newInstall } from './testing/install';

const CLAIMS = 200;

test.each(databases)(
  '200 claims at once across two processes fill each capacity exactly, on %s',
  async (database) => {
    const install = await newInstall(database);
    const servers = [await install.serve(), await install.serve()];
    const { admin, addResident, addService, addEvent } = await addBuilding(install, servers[0]);
    const residents = await Promise.all(Array.from({ length: CLAIMS }, addResident));

    async function tally(claim) {
      const counts = {};
      await Promise.all(
        residents.map(async (resident, index) => {
          const { body } = await resident.on(servers[index % 2]).attempt(claim(index >> 1));
          const outcome = body.code ?? body.status;
          counts[outcome] = (counts[outcome] ?? 0) + 1;
        }),
      );
      return counts;
    }

    const service = await addService({ capacity: 3 });
    expect(await tally(() => ({ path: '/bookings', body: bookingOf(service) }))).toEqual({
      requested: 3,
      slot_taken: CLAIMS - 3,
    });

    // Two services and staggered starts, all of which overlap.
    const team = await admin.post('/teams', { name: 'Cleaners', capacity: 2 });
    const shared = [
      await addService({ teamId: team.id, capacity: 9 }),
      await addService({ teamId: team.id, capacity: 9 }),
    ];
    const teamClaim = (turn) => ({
      path: '/bookings',
      body: bookingOf(shared[turn % 2], 600 + 5 * (turn % 5)),
    });
    expect(await tally(teamClaim)).toEqual({ requested: 2, slot_taken: CLAIMS - 2 });

    const liftClaim = (turn) => ({
      path: '/lift-reservations',
      body: {
        date: nextWeek,
        purpose: 'move_in',
        slotStarts: turn % 2 ? ['09:00', '09:30'] : ['10:00', '09:30'],
      },
    });
    expect(await tally(liftClaim)).toEqual({ requested: 1, slot_taken: CLAIMS - 1 });

    const event = await addEvent(12);
    expect(await tally(() => ({ method: 'POST', path: `/events/${event.id}/signup` }))).toEqual({
      going: 12,
      waitlist: CLAIMS - 12,
    });
  },
);
