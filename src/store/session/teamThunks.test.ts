import { expect } from 'vitest';

import { createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { selectIsInvited, selectTeam } from '../core/sessionSelectors.ts';
import { test } from '../test/teamFixture.ts';
import { waitFor } from '../test/TestDevice.ts';
import { updateTeam } from './teamThunks.ts';

test('an invitation from another team, and its revocation, arrive without a poll', async ({ server, anna, device }) => {
  const otherAdmin = await createTeamAdmin(server.url);
  await otherAdmin.requestBody('POST', '/team/members', { email: anna.user.email });
  await waitFor(() => expect(selectIsInvited(device.state)).toBe(true));
  const { invitations } = await otherAdmin.requestBody('GET', '/team');
  await otherAdmin.request('DELETE', `/team/invitations/${invitations[0].id}`);
  await waitFor(() => expect(selectIsInvited(device.state)).toBe(false));
});

test('only a real currency is accepted', async ({ device }) => {
  await expect(device.dispatch(updateTeam({ name: 'Las', currency: 'ERU' }))).rejects.toThrow('real three-letter code');
  await device.dispatch(updateTeam({ name: 'Las', currency: 'pln' }));
  expect(selectTeam(device.state).currency).toBe('PLN');
});
