import { DAY, MINUTE } from '@foyer/domain';
import { describe, expect, it } from 'vitest';
import { clientFor, openBuilding, openServer, outcomes, times } from '../../testing/fixtures';
import { issueRescueCode } from './index';

const password = 'a new password';
const redeem = (server, code, extras = {}) =>
  server.anonymous.post('/auth/redeem-invite', { code, password, ...extras });
const signIn = (server, email, password) =>
  server.anonymous.post('/auth/login', { email, password });
const invite = (admin, email = 'new@example.test') =>
  admin.post('/invites', { email, unitLabel: '7', newHousehold: false });

describe('set-up', () => {
  const details = {
    buildingName: 'Harbour House',
    timezone: 'australia/sydney',
    name: 'Alex',
    email: 'alex@example.test',
    password,
  };

  it('starts empty, and makes one building and its admin from the link', async () => {
    const { anonymous, setupToken: token, url } = await openServer();
    expect(await anonymous.get('/setup')).toMatchObject({
      needed: true,
      timezones: expect.arrayContaining(['Australia/Sydney']),
    });
    await expect(anonymous.post('/setup', { ...details, token: 'guess' })).rejects.toMatchObject({
      code: 'setup_closed',
    });
    await expect(
      anonymous.post('/setup', { ...details, token, timezone: 'Mars/Base' }),
    ).rejects.toMatchObject({ status: 400, fields: { timezone: expect.any(String) } });

    const session = await anonymous.post('/setup', { ...details, token });
    expect(session).toMatchObject({
      user: { isAdmin: true, role: 'staff' },
      building: { timezone: 'Australia/Sydney', utcOffsetMin: 660 },
    });
    expect((await clientFor(url, session.token).get('/catalogue')).services).toEqual([]);
    expect((await anonymous.get('/setup')).needed).toBe(false);
  });

  it('works once, however many open the link together', async () => {
    const { anonymous, setupToken: token } = await openServer();
    const tries = [1, 2, 3].map((n) =>
      anonymous.post('/setup', { ...details, token, email: `${n}@example.test` }),
    );
    expect(await outcomes(tries)).toEqual({ ok: 1, setup_closed: 2 });
  });
});

describe('invites', () => {
  it('links a new account to its apartment, however the code is typed', async () => {
    const { server, admin } = await openBuilding();
    const { code } = await invite(admin, 'New@Example.test');
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect(await server.anonymous.post('/auth/check-code', { code: typed })).toEqual({
      kind: 'invite',
      email: 'new@example.test',
      buildingName: 'Harbour House',
      unitLabel: '7',
    });
    expect((await redeem(server, typed, { name: 'Noor' })).user).toMatchObject({
      name: 'Noor',
      unitLabel: '7',
      role: 'resident',
    });
    expect((await signIn(server, 'NEW@example.test', password)).user.name).toBe('Noor');
  });

  it('tells used, revoked and expired codes apart', async () => {
    const { server, admin } = await openBuilding();
    const [used, revoked, expired] = [
      await invite(admin, 'a@x.test'),
      await invite(admin, 'b@x.test'),
      await invite(admin, 'c@x.test'),
    ];
    await redeem(server, used.code);
    await admin.post(`/invites/${revoked.id}/revoke`);
    server.clock.advance(14 * DAY);

    await expect(redeem(server, used.code)).rejects.toMatchObject({
      status: 409,
      message: 'Invite already used',
    });
    await expect(redeem(server, revoked.code)).rejects.toMatchObject({ code: 'invite_unknown' });
    await expect(redeem(server, expired.code)).rejects.toMatchObject({ code: 'invite_expired' });
    expect((await admin.get('/invites')).items).toMatchObject([{ id: expired.id, expired: true }]);

    const reissued = await admin.post(`/invites/${expired.id}/reissue`);
    await expect(redeem(server, expired.code)).rejects.toMatchObject({ code: 'invite_unknown' });
    expect((await redeem(server, reissued.code)).user.email).toBe('c@x.test');
  });

  it('makes one account when a code is redeemed twice at once', async () => {
    const { server, admin } = await openBuilding();
    const { code } = await invite(admin);
    expect(await outcomes([redeem(server, code), redeem(server, code)])).toEqual({
      ok: 1,
      invite_used: 1,
    });
  });

  it('never alters an account, and frees its address once it is inactive', async () => {
    const { server, admin } = await openBuilding();
    const [first, second] = [await invite(admin), await invite(admin)];
    const { user } = await redeem(server, first.code);
    await expect(redeem(server, second.code)).rejects.toMatchObject({ code: 'email_in_use' });
    await expect(invite(admin)).rejects.toMatchObject({ fields: { email: expect.any(String) } });

    await admin.post(`/users/${user.id}/deactivate`);
    const again = await redeem(server, second.code);
    expect((await signIn(server, user.email, password)).user.id).toBe(again.user.id);
    await expect(admin.post(`/users/${user.id}/reactivate`)).rejects.toMatchObject({
      code: 'email_in_use',
    });
  });

  it('allows 20 wrong codes from an address in 15 minutes', async () => {
    const { server, admin } = await openBuilding();
    const { code } = await invite(admin);
    expect(await outcomes(Array.from({ length: 25 }, () => redeem(server, 'WRONG')))).toEqual({
      invite_unknown: 20,
      rate_limited: 5,
    });
    await expect(server.anonymous.post('/auth/check-code', { code })).rejects.toMatchObject({
      status: 429,
    });
    server.clock.advance(15 * MINUTE);
    expect((await redeem(server, code)).token).toBeTruthy();
  });
});

describe('sessions', () => {
  it('answers a wrong password and an unknown address alike', async () => {
    const { server, resident } = await openBuilding();
    for (const email of [resident.email, 'nobody@example.test']) {
      await expect(signIn(server, email, 'wrong')).rejects.toMatchObject({
        status: 401,
        code: 'wrong_credentials',
      });
    }
  });

  it('locks one address after 10 failures, and nobody else', async () => {
    const { server, resident, admin } = await openBuilding();
    await times(10, () => signIn(server, resident.email, 'wrong').catch(() => {}));
    await expect(signIn(server, resident.email, resident.password)).rejects.toMatchObject({
      status: 429,
    });
    expect((await signIn(server, admin.email, admin.password)).user.id).toBe(admin.id);
  });

  it('ends only that session at sign-out, and forgets the push token', async () => {
    const { server, resident } = await openBuilding();
    const other = clientFor(
      server.url,
      (await signIn(server, resident.email, resident.password)).token,
    );
    await resident.patch('/me', { pushToken: 'device' });
    await resident.post('/auth/logout');
    await expect(resident.get('/me')).rejects.toMatchObject({ status: 401 });
    expect((await other.get('/me')).user.pushToken).toBeNull();
  });

  it('ends the other sessions when the password changes', async () => {
    const { server, resident } = await openBuilding();
    const other = clientFor(
      server.url,
      (await signIn(server, resident.email, resident.password)).token,
    );
    await expect(
      resident.post('/me/password', { currentPassword: 'wrong', password }),
    ).rejects.toMatchObject({ status: 400, fields: { currentPassword: expect.any(String) } });
    await resident.post('/me/password', { currentPassword: resident.password, password });

    await expect(other.get('/me')).rejects.toMatchObject({ status: 401 });
    expect((await resident.get('/me')).user.id).toBe(
      (await signIn(server, resident.email, password)).user.id,
    );
  });

  it('redeems the latest reset code into the same account, and ends its sessions', async () => {
    const { server, resident, admin } = await openBuilding();
    const superseded = await admin.post(`/users/${resident.id}/reset-code`);
    const { code } = await admin.post(`/users/${resident.id}/reset-code`);
    await expect(redeem(server, superseded.code)).rejects.toMatchObject({ code: 'invite_unknown' });
    expect((await admin.get('/invites')).items).toEqual([]);

    expect((await redeem(server, code, { name: 'Ignored' })).user).toMatchObject({
      id: resident.id,
      name: resident.name,
    });
    await expect(resident.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('lets an operator rescue a lost password or a lost invite', async () => {
    const { server, admin } = await openBuilding();
    await invite(admin);
    for (const email of [admin.email, 'new@example.test']) {
      expect((await redeem(server, await issueRescueCode(server.context, email))).user.email).toBe(
        email,
      );
    }
    await expect(issueRescueCode(server.context, 'nobody@example.test')).rejects.toThrow(
      'No active account',
    );
  });

  it('changes only the parts of a profile that are sent', async () => {
    const { resident } = await openBuilding();
    await resident.patch('/me', { phone: '0491 570 156', prefs: { community: false } });
    expect(
      (await resident.patch('/me', { prefs: { requests: false }, isAdmin: true })).user,
    ).toMatchObject({
      phone: '0491 570 156',
      isAdmin: false,
      prefs: { requests: false, community: false, announcements: true },
    });
    expect((await resident.patch('/me', { phone: '' })).user.phone).toBeNull();
  });
});
