import { expect, vi } from 'vitest';

import { createDamagePayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { selectDrafts, writeDraft } from '../records/drafts.ts';
import { saveImport } from '../exchange/importHistory.ts';
import { storePhoto } from '../media/photoThunks.ts';
import { selectRecords } from '../records/recordSelectors.ts';
import {
  selectAccessToken,
  selectAccountDirectory,
  selectSessionStatus,
  selectTeam,
} from '../core/sessionSelectors.ts';
import { deleteAccount, signOut } from './sessionThunks.ts';
import { runBackgroundSync, startApp } from './startApp.ts';
import { syncImmediately } from '../records/syncThunks.ts';
import { joinTeam } from './teamThunks.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { waitFor } from '../test/TestDevice.ts';

const DAY_MS = 24 * 3600 * 1000;

async function saveOfflineDamage(device, propertyId) {
  device.setConnected(false);
  const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
  return device.saveRecord('damageRecord', createDamagePayload(propertyId, { photoKeys: [photoKey] }));
}

function waitForStatus(device, status) {
  return waitFor(() => expect(selectSessionStatus(device.state)).toBe(status));
}

test('an offline cold start opens the cached data, and sync starts on reconnect', async ({
  anna,
  property,
  compartment,
  device,
}) => {
  const damage = await saveOfflineDamage(device, property.id);
  await device.restartApp();
  expect(selectSessionStatus(device.state)).toBe('ready');
  expect(device.getRecord('compartment', compartment.id)).toEqual(compartment);

  device.setConnected(true);
  await waitFor(() => expect(device.status.pendingCount).toBe(0));
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();
});

test('background sync starts the app and resolves when records and photos are sent', async ({
  anna,
  property,
  device,
}) => {
  const { photoKeys } = await saveOfflineDamage(device, property.id);
  device.createStore();
  device.deviceState.isConnected = true;
  await device.dispatch(runBackgroundSync());
  expect(device.status.pendingCount).toBe(0);
  expect((await anna.request('GET', `/media/${photoKeys[0]}`)).status).toBe(200);
});

test('unsent work is neither shown to nor sent as the next user, and its author gets it back', async ({
  anna,
  ben,
  property,
  device,
}) => {
  const damage = await saveOfflineDamage(device, property.id);
  await device.dispatch(writeDraft({ key: 'note', title: 'Note', route: { name: 'Map' }, value: 'Private' }));
  await device.dispatch(signOut());
  expect(device.deviceState.tokens.size).toBe(0);

  await device.signIn(ben);
  await device.completeSync();
  expect(device.getRecord('damageRecord', damage.id)).toBeUndefined();
  expect(selectDrafts(device.state)).toEqual([]);
  expect(await anna.findRecord('damageRecord', damage.id)).toBeUndefined();

  await device.dispatch(signOut());
  await device.signIn(anna);
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toMatchObject({ createdBy: anna.user.id });
  expect(selectDrafts(device.state)).toHaveLength(1);
});

test('a reply that is in flight at sign-out does not reach the next user’s data', async ({
  server,
  anna,
  ben,
  property,
  device,
}) => {
  server.faults.add({ type: 'delay', delayMs: 300 }, { pathPrefix: '/sync/push' });
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id));
  await device.dispatch(signOut());
  await device.signIn(ben);
  await device.completeSync();
  expect(device.state.data.groups.size).toBe(0);

  await device.dispatch(signOut());
  await device.signIn(anna);
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toMatchObject({ createdBy: anna.user.id });
  expect(device.status).toMatchObject({ pendingCount: 0, noticeCount: 0 });
});

test('an expired token is renewed once for concurrent requests, and a lost refresh reply signs nobody out', async ({
  server,
  device,
}) => {
  const requestTeam = (_dispatch, _getState, { apiClient }) => apiClient.get('/team');
  const expiredToken = selectAccessToken(device.state);
  const tokens = new Set();
  device.store.subscribe(() => tokens.add(selectAccessToken(device.state)));
  server.context.clock.offsetMs = DAY_MS;
  server.faults.add({ type: 'dropReply' }, { pathPrefix: '/auth/refresh', count: 1 });
  await expect(device.dispatch(requestTeam)).rejects.toThrow('Cannot reach the server');
  expect(selectSessionStatus(device.state)).toBe('ready');

  await Promise.all([1, 2, 3].map(() => device.dispatch(requestTeam)));
  tokens.delete(expiredToken);
  expect(tokens.size).toBe(1);
});

test('a session that ended while offline works locally, asks for sign-in on reconnect, and keeps the work', async ({
  anna,
  property,
  device,
}) => {
  device.setConnected(false);
  await anna.requestBody('POST', '/auth/password', { currentPassword: anna.password, newPassword: 'a new password' });
  await device.restartApp();
  const damage = await saveOfflineDamage(device, property.id);

  device.setConnected(true);
  await waitForStatus(device, 'signedOut');
  await device.restartApp();
  expect(selectSessionStatus(device.state)).toBe('signedOut');
  await device.signIn({ ...anna, password: 'a new password' });
  await waitFor(() => expect(device.status.pendingCount).toBe(0));
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();
});

test('an unreadable token store is not a sign-out', async ({ anna, property, device }) => {
  device.createStore();
  const readToken = vi.spyOn(device.services.tokenStore, 'getItem').mockRejectedValue(new Error('Keychain is locked'));
  await device.dispatch(startApp());
  const damage = await device.saveRecord('damageRecord', createDamagePayload(property.id));
  await device.dispatch(syncImmediately());
  expect(selectSessionStatus(device.state)).toBe('ready');

  readToken.mockRestore();
  await device.completeSync();
  expect(await anna.findRecord('damageRecord', damage.id)).toBeDefined();
});

test('removal clears the team’s data but keeps unsent work, which is sent after rejoining', async ({
  anna,
  ben,
  property,
  benDevice,
}) => {
  const damage = await saveOfflineDamage(benDevice, property.id);
  await benDevice.services.files.writeBytes(`${selectAccountDirectory(benDevice.state)}/tiles/0`, new Uint8Array(1));
  await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);

  benDevice.setConnected(true);
  await waitForStatus(benDevice, 'needsTeam');
  await waitFor(() =>
    expect([...benDevice.deviceState.files.keys()]).toEqual([expect.stringContaining(damage.photoKeys[0])]),
  );
  expect([...benDevice.deviceState.rows.values()].join()).not.toContain(property.ownerName);
  expect(benDevice.state.session.formerTeam).toMatchObject({ unsentCount: 1 });

  const { invitation } = await anna.requestBody('POST', '/team/members', { email: ben.user.email });
  await benDevice.dispatch(joinTeam(invitation.invitationCode));
  await benDevice.completeSync();
  expect(benDevice.getRecord('property', property.id)).toBeDefined();
  expect((await anna.request('GET', `/media/${damage.photoKeys[0]}`)).status).toBe(200);
  expect(benDevice.services.crashReporter.recordedErrors).toEqual([]);
});

test('removal clears the values that an import has replaced', async ({ anna, ben, property, benDevice }) => {
  const edit = { entity: 'property', record: { ...property, ownerName: 'Imported owner' }, previous: property };
  await benDevice.dispatch(saveImport(property.id, 'estate.geojson', [edit]));
  await benDevice.completeSync();
  const readStorage = () => [...benDevice.deviceState.rows.values()].join();
  expect(readStorage()).toContain(property.ownerName);
  await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
  await waitFor(() => expect(readStorage()).not.toContain(property.ownerName));
});

test('a removal takes effect at once on a connected device', async ({ anna, ben, benDevice }) => {
  await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
  await waitForStatus(benDevice, 'needsTeam');
  await waitFor(() => expect(selectRecords(benDevice.state, 'property')).toEqual([]));
});

test('a removal that happened while signed out clears the team’s data at the next sign-in', async ({
  anna,
  ben,
  property,
  benDevice,
}) => {
  await benDevice.dispatch(signOut());
  await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
  benDevice.services.clearMapCache = vi.fn();
  await benDevice.signIn(ben);
  expect(benDevice.services.clearMapCache).toHaveBeenCalledOnce();
  expect([...benDevice.deviceState.rows.values()].join()).not.toContain(property.ownerName);
});

test('work queued for one team is not sent to the team that the user has moved to', async ({
  anna,
  ben,
  benDevice,
}) => {
  benDevice.setConnected(false);
  await benDevice.saveRecord('property', createPropertyPayload());
  await anna.requestBody('DELETE', `/team/members/${ben.user.id}`);
  await ben.requestBody('POST', '/team', { name: 'Competitor' });

  benDevice.setConnected(true);
  await waitFor(() => expect(selectTeam(benDevice.state)?.name).toBe('Competitor'));
  await benDevice.completeSync();
  expect((await ben.pullAll()).records).toEqual([]);
  expect(selectRecords(benDevice.state, 'property')).toEqual([]);
});

test('deleting the account removes its data from the device', async ({ anna, property, device }) => {
  await saveOfflineDamage(device, property.id);
  await expect(device.dispatch(deleteAccount({ password: 'wrong' }))).rejects.toMatchObject({ code: 'wrongPassword' });
  expect(selectSessionStatus(device.state)).toBe('ready');

  await device.dispatch(deleteAccount({ password: anna.password }));
  const { rows, files, tokens } = device.deviceState;
  expect([...rows].flat().join()).not.toContain(anna.user.id);
  expect([files.size, tokens.size, selectSessionStatus(device.state)]).toEqual([0, 0, 'signedOut']);
});
