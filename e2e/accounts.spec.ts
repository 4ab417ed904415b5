import { randomUUID } from 'node:crypto';

import { addTeamMember, createTeamAdmin, signUpUser } from '../dev/test/apiClient.ts';
import { createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  fillFields,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  receiveSharedFile,
  signIn,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const SMALL_PHONE = { viewport: SMALL_PHONE_VIEWPORT };

test('acceptance check 1: a new account creates a team and sees the empty properties state', async ({ openDevice }) => {
  const page = await openDevice(SMALL_PHONE);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await pressButton(page, 'Create an account');
  await fillFields(page, { Name: 'Aino Mäkelä', 'E-mail': ` ${randomUUID()}@Example.com`, Password: 'short' });
  await pressButton(page, 'Sign up');
  await expect(getText(page, 'Password must have at least 8 characters.')).toBeVisible();
  await checkScreen(page, 'sign-up');
  await fillFields(page, { Password: 'a long password' });
  await pressButton(page, 'Sign up');

  await fillFields(page, { 'Team name': 'Pohjolan Puu' });
  await checkScreen(page, 'team-setup');
  await pressButton(page, 'Create team');
  await expect(getText(page, 'No properties yet — create one')).toBeVisible();
  await expect(getByTestId(page, 'sync-card')).toContainText('Up to date');
  await checkScreen(page, 'new-account');
});

test('an admin invites, promotes and removes a colleague', async ({ admin, apiUrl, openDevice }) => {
  await admin.save('property', createPropertyPayload());
  const colleague = await signUpUser(apiUrl, {
    displayName: 'Ben',
    email: `ben.${randomUUID().slice(0, 6)}@example.com`,
  });
  const page = await openDevice({ account: admin, ...SMALL_PHONE });
  await openTab(page, 'Team');

  await fillFields(page, { 'Colleague’s e-mail': 'mistyped@example.com' });
  await pressButton(page, 'Add member');
  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke invitation');
  await expect(getByTestId(page, 'invitation-card')).toHaveCount(0);

  await fillFields(page, { 'Colleague’s e-mail': colleague.user.email });
  await pressButton(page, 'Add member');
  const invitationCode = await getByTestId(page, 'invitation-code').innerText();
  expect((await receiveSharedFile(page, 'Share code')).bytes.toString()).toContain(invitationCode);
  await checkScreen(page, 'team-invitation');

  const colleaguePage = await openDevice({ account: colleague });
  await fillFields(colleaguePage, { 'Invitation code': invitationCode.toLowerCase() });
  await checkScreen(colleaguePage, 'team-join');
  await pressButton(colleaguePage, 'Join team');
  await expect(getText(colleaguePage, 'Kuusela')).toBeVisible();

  await pressButton(page, 'Manage Ben');
  await pressButton(page, 'Make admin');
  await expect(getText(colleaguePage, 'Admin')).toBeVisible();
  await checkScreen(page, 'team');
  await pressButton(page, 'Manage Ben');
  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove');
  await expect(getText(colleaguePage, 'You are no longer in Metsätiimi.')).toBeVisible();
  await expect(getByTestId(page, 'member-card')).toHaveCount(1);
});

test('a member changes the password, signs out and in, leaves the team and deletes the account', async ({
  admin,
  openDevice,
}) => {
  const member = await addTeamMember(admin);
  const page = await openDevice({ account: member });
  await openTab(page, 'Settings');
  await checkScreen(page, 'settings');
  await pressButton(page, 'Change password');
  await fillFields(page, { 'Current password': member.password, 'New password': 'a new password' });
  await checkScreen(page, 'change-password');
  await pressButton(page, 'Save new password');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await fillFields(page, { 'E-mail': member.user.email, Password: member.password });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert').filter({ hasText: /e-mail.*password/i })).toBeVisible();
  await signIn(page, { user: member.user, password: 'a new password' });

  await openTab(page, 'Team');
  await expect(getButton(page, 'Add member')).toHaveCount(0);
  await pressButton(page, 'Leave team');
  await pressButton(page, 'Leave');
  await pressButton(page, 'Delete account');
  await fillFields(page, { Password: 'a new password' });
  await checkScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(getField(page, 'E-mail')).toHaveValue('');
  expect(
    (await member.request('POST', '/auth/login', { email: member.user.email, password: 'a new password' })).status,
  ).toBe(401);
});

test('a sole member sees an invitation at once, and is told what leaving or joining erases', async ({
  admin,
  apiUrl,
  openDevice,
}) => {
  await admin.save('property', createPropertyPayload({ name: 'Vanha tila', deleted: true }));
  const page = await openDevice({ account: admin, ...SMALL_PHONE });
  await expect(getByTestId(page, 'sync-card')).toContainText('Up to date');
  await openTab(page, 'Team');
  await pressButton(page, 'Leave team');
  await expect(getText(page, /erased for good.*Vanha tila is erased too/)).toBeVisible();
  await pressButton(page, 'Cancel');

  const otherAdmin = await createTeamAdmin(apiUrl);
  await otherAdmin.requestBody('POST', '/team/members', { email: admin.user.email });
  const { invitations } = await otherAdmin.requestBody('GET', '/team');
  await fillFields(page, { 'Invitation code': invitations[0].invitationCode });
  await pressButton(page, 'Join team');
  await expect(getText(page, /erased for good.*Vanha tila is erased too/)).toBeVisible();
  await captureScreen(page, 'team-erasure');
  await pressButton(page, 'Erase and join');
  await expect.poll(async () => (await otherAdmin.requestBody('GET', '/team')).members.length).toBe(2);
});

test('a user whose session has ended works on after an offline restart', async ({ admin, openDevice }) => {
  await admin.save('property', createPropertyPayload());
  const page = await openDevice({ account: admin, ...SMALL_PHONE });
  await expect(getByTestId(page, 'sync-card')).toContainText('Up to date');
  await admin.requestBody('POST', '/auth/password', { currentPassword: admin.password, newPassword: 'a new password' });
  await expect(getButton(page, 'Work offline for now')).toBeVisible();
  await captureScreen(page, 'session-ended');

  await goOffline(page);
  await page.reload();
  await pressButton(page, 'New property');
  await fillFields(page, { Name: 'Rajala' });
  await pressButton(page, 'Create property');
  await expect(getByTestId(page, 'sync-banner')).toHaveText(/Sign in to sync · 1 pending/);
  await pressButton(page, 'Back');
  await captureScreen(page, 'session-ended-offline');
  await goOnline(page);
  await pressButton(getByTestId(page, 'sync-card'), 'Sign in');
  await signIn(page, { user: admin.user, password: 'a new password' });
  await expect(getByTestId(page, 'property-card').filter({ hasText: 'Rajala' })).toContainText('Synced');
});
