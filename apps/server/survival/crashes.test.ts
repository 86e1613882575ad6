import { expect, test } from 'vitest';
import { addBuilding } from './testing/building';
import { databases, newInstall } from './testing/install';
import { writeLoad } from './testing/writers';

const ROUNDS = 20;

test.each(databases)(
  'SIGKILL under write load loses nothing acknowledged, on %s',
  async (database) => {
    const install = await newInstall(database);
    let server = await install.serve();
    const { admin, addResident, addService } = await addBuilding(install, server);
    const load = writeLoad(admin, await addResident(), await addService({ capacity: 500 }));

    for (let round = 0; round < ROUNDS; round++) {
      // One writer pulls the plug while the others are somewhere in the middle of their calls.
      const enough = load.acknowledged.size + 5 + round;
      const writers = load.run(server, () => load.acknowledged.size >= enough);
      await Promise.race(writers);
      await Promise.all([server.stop('SIGKILL'), Promise.allSettled(writers)]);
      server = await install.serve();
    }

    const desk = admin.on(server);
    const stored = (await desk.everyPage('/requests')).map(({ id }) => id);
    expect(stored).toEqual(expect.arrayContaining([...load.acknowledged.keys()]));
    for (const id of stored) {
      expect((await desk.get(`/requests/${id}`)).timeline).toMatchObject([{ to: 'confirmed' }]);
      const messageId = load.acknowledged.get(id);
      if (messageId)
        expect((await desk.get(`/requests/${id}/messages`)).items).toMatchObject([
          { id: messageId },
        ]);
    }
  },
);
