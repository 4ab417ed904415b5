import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { runTeamTransaction } from '@latvus/backend/services/teamTransaction.ts';
import { PROTOCOL_VERSION_HEADER } from '@latvus/domain/api/sync.ts';

import { featureVisibilityPreference, unitSystemPreference } from '../../store/core/preferences.ts';
import { selectStoredValue, setStoredValue } from '../../store/core/storedValues.ts';
import { selectVisibleLayers } from '../../store/layers/layerSettings.ts';
import { test } from '../../store/test/teamFixture.ts';

function storeRecords({ context }, { teamId }, records) {
  return runTeamTransaction(context, teamId, ({ saveRecords }) => saveRecords(records));
}

test('a record of an older release gets defaults, and one of a newer release keeps its fields', async ({
  server,
  property,
  compartment,
  device,
}) => {
  const record = { ...compartment, note: undefined, isProtected: undefined, soilType: 'peat' };
  await storeRecords(server, property, [{ entity: 'compartment', record }]);
  await device.completeSync();
  const expected = { note: '', isProtected: false, soilType: 'peat' };
  expect(device.getRecord('compartment', compartment.id)).toMatchObject(expected);
  await device.restartApp();
  expect(device.getRecord('compartment', compartment.id)).toMatchObject(expected);
});

test('an unknown entity and layer kind are stored and not shown', async ({ server, property, device }) => {
  const record = { id: randomUUID(), propertyId: null, deleted: false, updatedAt: property.updatedAt };
  await storeRecords(server, property, [
    { entity: 'road', record },
    { entity: 'mapLayer', record: { ...record, kind: 'soilMoisture' } },
  ]);
  await device.completeSync();
  await device.restartApp();
  expect(selectVisibleLayers(device.state, property.id)).toEqual([]);
  expect(device.getRecord('mapLayer', record.id)).toBeUndefined();
  expect([...device.deviceState.rows.keys()].filter((key) => key.endsWith(record.id))).toHaveLength(2);
});

test('an edit by an app that does not know a field leaves that field as it is', async ({ anna, compartment }) => {
  const stored = await anna.save('compartment', { ...compartment, sourceId: 'stand-7' });
  const saved = await anna.save('compartment', { ...stored, sourceId: undefined, note: 'Wet' });
  expect(saved).toMatchObject({ sourceId: 'stand-7', note: 'Wet' });
});

test('an app that is too old for the server says so and keeps its work pending', async ({
  server,
  anna,
  compartment,
  device,
}) => {
  const headers = { Authorization: `Bearer ${anna.token}`, [PROTOCOL_VERSION_HEADER]: '0' };
  const response = await fetch(`${server.url}/sync/pull`, { headers });
  expect([response.status, (await response.json()).message]).toEqual([426, 'Update Latvus to go on syncing.']);

  device.setConnected(false);
  await device.saveRecord('compartment', { ...compartment, note: 'Unsent' });
  server.faults.add({ type: 'refuse', status: 426 });
  await device.completeSync();
  expect(device.status).toMatchObject({ isAppTooOld: true, pendingCount: 1, rejectedCount: 0 });

  server.faults.clear();
  await device.completeSync();
  expect(device.status).toMatchObject({ isAppTooOld: false, pendingCount: 0 });
  expect(await anna.findRecord('compartment', compartment.id)).toMatchObject({ note: 'Unsent' });
});

test('a stored preference gets its missing members, and an invalid one its default', async ({ device }) => {
  await device.dispatch(setStoredValue(featureVisibilityPreference, { damage: false, actions: 'yes', roads: true }));
  await device.dispatch(setStoredValue(unitSystemPreference, 'nautical'));
  await device.restartApp();
  const visibility = selectStoredValue(device.state, featureVisibilityPreference);
  expect(visibility).toMatchObject({ compartments: true, damage: false, actions: true, roads: true });
  expect(selectStoredValue(device.state, featureVisibilityPreference)).toBe(visibility);
  expect(selectStoredValue(device.state, unitSystemPreference)).toBe('metric');
});
