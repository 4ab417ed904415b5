import { expect } from 'vitest';

import { EDITING_HINT_TTL_MS, HEARTBEAT_INTERVAL_MS } from '@latvus/domain/api/sync.ts';

import { selectTeam } from '../../store/core/sessionSelectors.ts';
import { selectEditorName } from '../../store/records/syncSelectors.ts';
import { announceEditing } from '../../store/records/syncThunks.ts';
import { test } from '../../store/test/teamFixture.ts';
import { waitFor } from '../../store/test/TestDevice.ts';

test('a colleague’s change arrives over the socket and does not advance the cursor', async ({
  compartment,
  benDevice,
  device,
}) => {
  await device.completeSync();
  const { cursors } = device.state.data;
  await benDevice.saveRecord('compartment', { ...compartment, ageYears: 71 });
  await waitFor(() => expect(device.getRecord('compartment', compartment.id).ageYears).toBe(71));
  expect(device.state.data.cursors).toBe(cursors);
});

test('a silent connection is replaced, and the missed changes are pulled', async ({ anna, compartment, device }) => {
  const [silentSocket] = device.sockets;
  silentSocket.pause();
  await anna.save('compartment', { ...compartment, ageYears: 72 });

  device.advanceTime(3 * HEARTBEAT_INTERVAL_MS);
  await waitFor(() => expect(device.getRecord('compartment', compartment.id).ageYears).toBe(72));
  expect(device.sockets).toHaveLength(1);
  silentSocket.terminate();
  device.advanceTime(1000);
  await anna.requestBody('PATCH', '/team', { name: 'Renamed' });
  await waitFor(() => expect(selectTeam(device.state).name).toBe('Renamed'));
  expect(device.sockets).toHaveLength(2);
});

test('the lock hint names the colleague until the editor closes or the hint expires', async ({
  compartment,
  device,
  benDevice,
}) => {
  const getEditorName = ({ state }) => selectEditorName(state, compartment.id);
  const endEditing = benDevice.dispatch(announceEditing('compartment', compartment.id));
  await waitFor(() => expect(getEditorName(device)).toBe('Ben'));
  expect(getEditorName(benDevice)).toBeUndefined();
  endEditing();
  await waitFor(() => expect(getEditorName(device)).toBeUndefined());

  benDevice.dispatch(announceEditing('compartment', compartment.id));
  await waitFor(() => expect(getEditorName(device)).toBe('Ben'));
  device.advanceTime(EDITING_HINT_TTL_MS);
  expect(getEditorName(device)).toBeUndefined();
});
