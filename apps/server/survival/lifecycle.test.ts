import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { freePort } from '../../../test-support/free-port';
import { addBuilding, leakingTap } from './testing/building';
import { databases, newInstall } from './testing/install';

const oneLine = (pattern) => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${pattern}.*\n$`)),
});

test.each(databases)(
  'SIGTERM finishes a request in flight and exits cleanly, on %s',
  async (database) => {
    const install = await newInstall(database);
    const server = await install.serve();
    const resident = await (await addBuilding(install, server)).addResident();
    await resident.openThread((await resident.post('/issues', leakingTap)).id);

    // "100 Continue" shows that the server has begun the request, whose body we then hold back.
    const headers = {
      authorization: `Bearer ${resident.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const inFlight = request(`${server.url}/api/issues`, { method: 'POST', headers });
    await once(inFlight, 'continue');

    const stopped = server.stop('SIGTERM');
    const answers = () => resident.get('/health').then(Boolean, () => false);
    await expect.poll(answers, { timeout: 30_000 }).toBe(false);
    const [response] = await once(inFlight.end(JSON.stringify(leakingTap)), 'response');

    expect(response.resume().statusCode).toBe(201);
    expect(await stopped).toMatchObject({ code: 0, stderr: '' });
    expect((await resident.on(await install.serve()).get('/requests')).items).toHaveLength(2);
  },
);

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://127.0.0.1/foyer'],
  ['TRUST_PROXY', 'sometimes'],
  ['RATE_LIMIT_PER_MIN', '0'],
])('%s=%s is refused in one line', async (name, value) => {
  const install = await newInstall();
  expect(await install.run(['serve'], { [name]: value })).toMatchObject(oneLine(name));
});

test('a database that is down is reported in one line, without its password', async () => {
  const install = await newInstall();
  const outcome = await install.run(['serve'], {
    DATABASE_URL: `postgres://foyer:hush@127.0.0.1:${await freePort()}/foyer`,
  });
  expect(outcome).toMatchObject(oneLine('DATABASE_URL'));
  expect(outcome.stderr).not.toContain('hush');
});

test('a busy port is reported in one line', async () => {
  const { port } = new URL((await (await newInstall()).serve()).url);
  const second = await newInstall();
  expect(await second.run(['serve'], { PORT: port })).toMatchObject(oneLine(port));
});
