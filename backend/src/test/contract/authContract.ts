import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { addTeamMember, ApiClient, createTeamAdmin, signUpUser } from '../../../../dev/test/apiClient.ts';
import { createDamagePayload } from '../../../../dev/test/recordPayloads.ts';
import { type ContractFixture, TOKEN_LIFETIME_DAYS } from './contractFixture.ts';

export function defineAuthContract(fixture: ContractFixture) {
  const postAnonymously = (path: string, body: object, headers?: Record<string, string>) =>
    new ApiClient(fixture.server.url).request('POST', path, body, headers);
  const requestLogin = (email: string, password: string, clientAddress = '192.0.2.1') =>
    postAnonymously('/auth/login', { email, password }, { 'X-Forwarded-For': clientAddress });
  const refreshTokens = (refreshToken: string) => postAnonymously('/auth/refresh', { refreshToken });
  const getTokenStatus = async (token: string) =>
    (await Object.assign(new ApiClient(fixture.server.url), { token }).request('GET', '/team')).status;

  it('answers /health without a token', async () => {
    expect((await new ApiClient(fixture.server.url).request('GET', '/health')).status).toBe(200);
  });

  it('ignores the case and outer spaces of an address, and the Unicode form of a password', async () => {
    const password = 'metsä ja järvi';
    const { user } = await signUpUser(fixture.server.url, { email: ' Aino@Example.com ', password });
    expect(user).toEqual({ id: user.id, email: 'aino@example.com', displayName: 'aino', teamId: null, role: null });
    expect((await requestLogin('AINO@example.com', password.normalize('NFD'))).body.user).toEqual(user);
    const repeat = await postAnonymously('/auth/signup', { email: 'aino@EXAMPLE.com', password });
    expect(repeat).toMatchObject({ status: 409, body: { code: 'emailTaken' } });
  });

  it('names the invalid field', async () => {
    const reply = await postAnonymously('/auth/signup', { email: 'a@example.com', password: 'short' });
    expect(reply).toMatchObject({ status: 400, body: { message: 'Password must have at least 8 characters.' } });
  });

  it('gives the same reply for a wrong password and an unknown address', async () => {
    const { user } = await signUpUser(fixture.server.url);
    const { status, body } = await requestLogin(user.email, 'wrong');
    expect(status).toBe(401);
    expect(await requestLogin(`${randomUUID()}@example.com`, 'wrong')).toMatchObject({ status, body });
  });

  it('limits parallel password guesses from one address, but not the owner elsewhere', async () => {
    const { user, password } = await signUpUser(fixture.server.url);
    const replies = await Promise.all(
      Array.from({ length: 13 }, (_, index) => requestLogin(user.email, `guess ${index}`)),
    );
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    const blocked = await requestLogin(user.email, password);
    expect(blocked).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
    expect(Number(blocked.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await requestLogin(user.email, password, '192.0.2.2')).status).toBe(200);
  });

  it('does not count successful sign-ins toward any limit', async () => {
    const { user, password } = await signUpUser(fixture.server.url);
    for (let index = 0; index < 11; index++)
      expect((await requestLogin(user.email, password, '192.0.2.3')).status).toBe(200);
    expect((await fixture.server.context.rateLimiters.passwordByAddress.get('192.0.2.3'))?.consumedPoints).toBe(0);
  });

  it('replaces an expired token, and ends a session that is unused for 180 days', async () => {
    const { token, refreshToken } = fixture.anna;
    fixture.clockOffsetDays = TOKEN_LIFETIME_DAYS + 1;
    expect(await getTokenStatus(token)).toBe(401);
    const { body } = await refreshTokens(refreshToken);
    expect(await getTokenStatus(body.token)).toBe(200);
    fixture.clockOffsetDays += 181;
    expect(await refreshTokens(body.refreshToken)).toMatchObject({
      status: 401,
      body: { code: 'invalidRefreshToken' },
    });
  });

  it('keeps a refresh token valid after a lost reply, until its successor is used', async () => {
    const { refreshToken } = fixture.anna;
    fixture.server.faults.add({ type: 'dropReply' }, { pathPrefix: '/auth/refresh', count: 1 });
    await expect(refreshTokens(refreshToken)).rejects.toThrow();
    const { body } = await refreshTokens(refreshToken);
    expect((await refreshTokens(body.refreshToken)).status).toBe(200);
    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('refuses a token of the wrong kind or with a wrong signature', async () => {
    const { anna, ben } = fixture;
    expect(await getTokenStatus(anna.refreshToken)).toBe(401);
    expect((await refreshTokens(anna.token)).status).toBe(401);
    expect(await getTokenStatus(anna.token.replace(/[^.]+$/, ben.token.split('.')[2]))).toBe(401);
  });

  it('ends only the session that logs out', async () => {
    const { user, password, token, refreshToken } = await signUpUser(fixture.server.url);
    const otherSession = (await requestLogin(user.email, password)).body;
    expect((await postAnonymously('/auth/logout', { refreshToken })).status).toBe(204);
    expect((await postAnonymously('/auth/logout', { refreshToken })).status).toBe(204);
    expect((await refreshTokens(refreshToken)).status).toBe(401);
    expect([await getTokenStatus(token), await getTokenStatus(otherSession.token)]).toEqual([401, 200]);
  });

  it('changes the password and ends the other sessions', async () => {
    const client = await signUpUser(fixture.server.url);
    const otherSession = (await requestLogin(client.user.email, client.password)).body;
    const changePassword = (currentPassword: string) =>
      client.request('POST', '/auth/password', { currentPassword, newPassword: 'new password' });
    expect(await changePassword('wrong')).toMatchObject({ status: 403, body: { code: 'wrongPassword' } });
    expect((await changePassword(client.password)).status).toBe(204);
    expect([await getTokenStatus(client.token), await getTokenStatus(otherSession.token)]).toEqual([200, 401]);
    expect((await requestLogin(client.user.email, client.password)).status).toBe(401);
    expect((await requestLogin(client.user.email, 'new password')).status).toBe(200);
  });

  it("deletes an account and leaves the user's records with the team", async () => {
    const member = await addTeamMember(fixture.anna);
    const damage = await member.save('damageRecord', createDamagePayload(fixture.property.id));
    expect((await member.request('DELETE', '/auth/account', { password: 'wrong' })).status).toBe(403);
    expect((await member.request('DELETE', '/auth/account', { password: member.password })).status).toBe(204);
    expect(await getTokenStatus(member.token)).toBe(401);
    expect((await requestLogin(member.user.email, member.password)).status).toBe(401);
    expect(await fixture.anna.findRecord('damageRecord', damage.id)).toEqual(damage);
  });

  it('keeps the account of the last admin of a team with other members', async () => {
    const admin = await createTeamAdmin(fixture.server.url);
    await addTeamMember(admin);
    const reply = await admin.request('DELETE', '/auth/account', { password: admin.password });
    expect(reply).toMatchObject({ status: 409, body: { code: 'lastAdmin' } });
    expect(await getTokenStatus(admin.token)).toBe(200);
  });

  it('logs requests as JSON, without addresses, passwords or tokens', async () => {
    const client = await signUpUser(fixture.server.url);
    await client.request('POST', '/auth/login', `{"password":"${client.password}"`);
    await client.request('GET', `/team?token=${client.token}`);
    await expect
      .poll(() => fixture.logLines.map((line) => JSON.parse(line)))
      .toContainEqual(expect.objectContaining({ method: 'GET', path: '/team', status: 200 }));
    for (const secret of [client.user.email, client.password, client.token, client.refreshToken]) {
      expect(fixture.logLines.join('')).not.toContain(secret);
    }
  });
}
