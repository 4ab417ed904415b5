import { expect, it } from 'vitest';

import { type ApiClient, signUpUser } from '../../../../dev/test/apiClient.ts';
import { createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { seedTeamClients } from '../../../../dev/test/seedTeamClients.ts';
import type { ContractFixture } from './contractFixture.ts';

const joinTeam = (client: ApiClient, invitationCode: string) =>
  client.request('POST', '/team/join', { invitationCode });
const getTeam = (client: ApiClient) => client.requestBody('GET', '/team');
const setRole = (client: ApiClient, { user }: ApiClient, role: string) =>
  client.request('PATCH', `/team/members/${user.id}`, { role });
const removeMember = (client: ApiClient, { user }: ApiClient) => client.request('DELETE', `/team/members/${user.id}`);

export function defineTeamContract(fixture: ContractFixture) {
  const inviteUser = async ({ user }: ApiClient) =>
    (await fixture.anna.requestBody('POST', '/team/members', { email: user.email.toUpperCase() })).invitation;

  it('refuses team data until a team is created, then accepts the same token', async () => {
    const client = await signUpUser(fixture.server.url);
    expect(await getTeam(client)).toMatchObject({ team: null, members: [], invitations: [], isInvited: false });
    expect((await client.request('GET', '/sync/pull')).status).toBe(403);
    const replies = await Promise.all(
      [1, 2].map(() => client.request('POST', '/team', { name: 'Skog', currency: 'sek' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getTeam(client)).toMatchObject({
      team: { name: 'Skog', currency: 'SEK' },
      members: [{ role: 'admin' }],
    });
    expect((await client.pullAll()).records).toEqual([]);
  });

  it('changes the name and the currency separately', async () => {
    await fixture.anna.requestBody('PATCH', '/team', { currency: 'NOK' });
    await fixture.anna.requestBody('PATCH', '/team', { name: 'Renamed' });
    expect((await getTeam(fixture.ben)).team).toMatchObject({ name: 'Renamed', currency: 'NOK' });
  });

  it('requires both the invited address and the code, and accepts them once', async () => {
    const [invitee, uninvitedUser] = [await signUpUser(fixture.server.url), await signUpUser(fixture.server.url)];
    const invitation = await inviteUser(invitee);
    const { invitationCode } = invitation;
    expect(await inviteUser(invitee)).toEqual(invitation);
    expect((await getTeam(fixture.anna)).invitations).toEqual([invitation]);
    expect((await getTeam(fixture.ben)).invitations).toEqual([]);
    expect(await getTeam(invitee)).toMatchObject({ isInvited: true, invitations: [] });

    expect((await joinTeam(uninvitedUser, invitationCode)).status).toBe(404);
    expect((await joinTeam(invitee, 'AAAAAAAA')).status).toBe(404);
    const typedCode = ` ${invitationCode.slice(0, 4)}-${invitationCode.slice(4)} `.toLowerCase();
    expect((await joinTeam(invitee, typedCode)).body).toMatchObject({
      team: { id: fixture.anna.user.teamId },
      user: { role: 'member' },
    });
    expect(await invitee.findRecord('property', fixture.property.id)).toEqual(fixture.property);

    await removeMember(fixture.anna, invitee);
    expect((await joinTeam(invitee, invitationCode)).status).toBe(404);
  });

  it('refuses a revoked or expired code, and limits guesses', async () => {
    const invitee = await signUpUser(fixture.server.url);
    const revoked = await inviteUser(invitee);
    expect((await fixture.anna.request('DELETE', `/team/invitations/${revoked.id}`)).status).toBe(204);
    expect((await joinTeam(invitee, revoked.invitationCode)).status).toBe(404);
    const expired = await inviteUser(invitee);
    fixture.clockOffsetDays = 15;
    for (let index = 0; index < 9; index++) expect((await joinTeam(invitee, expired.invitationCode)).status).toBe(404);
    expect((await joinTeam(invitee, expired.invitationCode)).status).toBe(429);
  });

  it('lets the sole member of a team join another only while the team is empty', async () => {
    const [teamCreator] = await seedTeamClients(fixture.server, ['Cecilia']);
    const { invitationCode } = await inviteUser(teamCreator);
    const property = await teamCreator.save('property', createPropertyPayload());
    expect(await joinTeam(teamCreator, invitationCode)).toMatchObject({ status: 409, body: { code: 'teamNotEmpty' } });
    expect((await removeMember(teamCreator, teamCreator)).status).toBe(409);
    await teamCreator.save('property', { ...property, deleted: true });
    expect((await joinTeam(teamCreator, invitationCode)).status).toBe(200);
    expect(await fixture.server.context.repositories.teams.findById(teamCreator.user.teamId)).toBeUndefined();
    const staleRequest = await teamCreator.request('GET', '/sync/pull', undefined, {
      'X-Team-Id': teamCreator.user.teamId,
    });
    expect(staleRequest).toMatchObject({ status: 403, body: { code: 'notTeamMember' } });
  });

  it('does not move a user who has colleagues, or invite a member', async () => {
    const [, colleague] = await seedTeamClients(fixture.server, ['Cecilia', 'David']);
    expect((await joinTeam(colleague, (await inviteUser(colleague)).invitationCode)).body.code).toBe('alreadyInTeam');
    expect((await fixture.anna.request('POST', '/team/members', { email: fixture.ben.user.email })).status).toBe(409);
  });

  it('reserves team management for admins, but lets a member leave', async () => {
    const { anna, ben } = fixture;
    const replies = [
      await ben.request('PATCH', '/team', { name: 'Taken' }),
      await ben.request('POST', '/team/members', { email: 'friend@example.com' }),
      await ben.request('DELETE', `/team/invitations/${anna.user.id}`),
      await setRole(ben, ben, 'admin'),
      await removeMember(ben, anna),
    ];
    for (const reply of replies) expect(reply).toMatchObject({ status: 403, body: { code: 'adminRequired' } });
    expect((await removeMember(ben, ben)).status).toBe(204);
    expect((await getTeam(anna)).members).toEqual([anna.user]);
  });

  it("revokes a removed admin's invitations, and no others", async () => {
    const { anna, ben } = fixture;
    await setRole(anna, ben, 'admin');
    await anna.requestBody('POST', '/team/members', { email: 'cecilia@example.com' });
    await ben.requestBody('POST', '/team/members', { email: 'ben.again@example.com' });
    await removeMember(anna, ben);
    expect((await getTeam(anna)).invitations).toMatchObject([{ email: 'cecilia@example.com' }]);
  });

  it('keeps the last admin, also when two admins step down at once', async () => {
    const { anna, ben } = fixture;
    expect((await setRole(anna, anna, 'member')).body.code).toBe('lastAdmin');
    expect((await removeMember(anna, anna)).body.code).toBe('lastAdmin');
    expect((await setRole(anna, ben, 'admin')).body.member.role).toBe('admin');
    const replies = await Promise.all([setRole(anna, anna, 'member'), setRole(ben, ben, 'member')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
}
