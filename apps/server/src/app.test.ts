import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from './platform/config';
import { migrate } from './platform/database/migrations';
import { openBuilding, openServer, outcomes } from './testing/fixtures';

it('answers a body that it cannot read with a 4xx that says why', async () => {
  const { url } = await openServer();
  async function post(body, type = 'application/json') {
    const reply = await fetch(`${url}/api/auth/login`, {
      method: 'POST',
      body,
      headers: { 'content-type': type },
    });
    return { status: reply.status, ...(await reply.json()) };
  }
  expect(await post('{"email":')).toMatchObject({
    status: 400,
    message: expect.stringContaining('JSON'),
  });
  expect(await post('a=b', 'application/xml')).toMatchObject({
    status: 400,
    message: expect.stringContaining('application/json'),
  });
  expect(await post('')).toMatchObject({ status: 400, code: 'invalid_input' });
  expect(await post(`"${'x'.repeat(300_000)}"`)).toMatchObject({ status: 413, code: 'too_large' });
  expect(await post('{"email":"nobody","password":"x"}')).toMatchObject({
    status: 400,
    message: expect.stringMatching(/^email: /),
    fields: { email: expect.any(String) },
  });
});

it('answers a malformed path in the same shape', async () => {
  const { resident } = await openBuilding();
  for (const [path, status] of [
    ['/requests/7', 404],
    ['/nowhere', 404],
    ['/requests/%zz', 400],
  ]) {
    await expect(resident.get(path)).rejects.toMatchObject({ status, code: expect.any(String) });
  }
});

it("limits each person's calls separately", async () => {
  const { admin, resident } = await openBuilding({ rateLimitPerMin: 10 });
  expect(await outcomes(Array.from({ length: 12 }, () => resident.get('/me')))).toEqual({
    ok: 10,
    rate_limited: 2,
  });
  expect((await admin.get('/me')).user.id).toBe(admin.id);
});

it('logs a fault with no password, token or code, and tells the caller nothing of it', async () => {
  const { server, admin } = await openBuilding();
  const { code } = await admin.post('/invites', { email: 'new@example.test', role: 'staff' });
  await sql`alter table sessions rename to gone`.execute(server.context.db);

  await expect(
    server.anonymous.post('/auth/redeem-invite', { code, password: 'open sesame' }),
  ).rejects.toMatchObject({ status: 500, message: expect.not.stringContaining('sessions') });
  await expect(admin.get(`/me?token=${server.setupToken}`)).rejects.toMatchObject({
    code: 'internal',
  });
  expect(server.logs).toHaveLength(2);
  for (const secret of [code, 'open sesame', admin.token, server.setupToken])
    expect(server.logs.join()).not.toContain(secret);
});

it('serves the web app: any screen, lasting assets, and precompressed files', async () => {
  const webRoot = mkdtempSync(join(tmpdir(), 'foyer-web-'));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  const script = '_expo/entry-0123456789abcdef0123456789abcdef.js';
  mkdirSync(join(webRoot, '_expo'));
  writeFileSync(join(webRoot, 'index.html'), 'page');
  writeFileSync(join(webRoot, script), 'code');
  writeFileSync(join(webRoot, `${script}.gz`), gzipSync('code'));
  const { url } = await openServer({ webRoot });

  for (const path of ['/', '/setup?token=a.b', '/request/7']) {
    const page = await fetch(url + path);
    expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([
      200,
      'page',
      'no-cache',
    ]);
    expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  }
  const { headers } = await fetch(`${url}/${script}`);
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'gzip',
    'public, max-age=31536000, immutable',
  ]);
  for (const path of ['/missing.js', '/api/missing'])
    expect((await fetch(url + path)).status).toBe(404);
});

it('refuses a database that a newer version wrote', async () => {
  const { db } = (await openServer()).context;
  await sql`insert into kysely_migration values ('999-future', '2030-01-01')`.execute(db);
  await expect(migrate(db)).rejects.toThrow('newer version');
});

it('has safe default settings, and names a bad one', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    trustProxy: false,
    rateLimitPerMin: 600,
  });
  expect(readConfig({ TRUST_PROXY: '10.0.0.1, 10.1.0.0/16' }).trustProxy).toEqual([
    '10.0.0.1',
    '10.1.0.0/16',
  ]);
  for (const name of ['PORT', 'DATABASE_URL', 'TRUST_PROXY', 'RATE_LIMIT_PER_MIN']) {
    expect(() => readConfig({ [name]: 'nonsense' })).toThrow(new RegExp(`^${name} must `));
  }
});
