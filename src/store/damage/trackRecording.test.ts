import { expect, vi } from 'vitest';

import { expireSession } from '../session/sessionLifecycle.ts';
import { signOut } from '../session/sessionThunks.ts';
import { test } from '../test/teamFixture.ts';
import { appendTrackFixes, selectActiveTrack, selectTrackPositions, startTrack } from './trackRecording.ts';

/** Consecutive values of `index` are 11 m and 10 s apart. */
function createFix(index) {
  return { position: [24, 60 + index / 10_000], accuracyM: 3, timestampMs: index * 10_000 };
}

async function recordTrack(device, propertyId) {
  device.services.location = { startTrackUpdates: vi.fn(), stopTrackUpdates: vi.fn() };
  await device.dispatch(startTrack(propertyId));
  await device.dispatch(appendTrackFixes([0, 1, 2].map(createFix)));
  return selectTrackPositions(device.state);
}

test('a track keeps growing while the session is expired', async ({ anna, property, device }) => {
  const positions = await recordTrack(device, property.id);
  device.dispatch(expireSession());
  await device.dispatch(appendTrackFixes([3, 4].map(createFix)));
  await device.signIn(anna);
  expect(selectTrackPositions(device.state).at(-1)[1]).toBeGreaterThan(positions.at(-1)[1]);
});

test('sign-out stops the GPS, and keeps the track for its user alone', async ({ anna, ben, property, device }) => {
  const positions = await recordTrack(device, property.id);
  await device.dispatch(signOut());
  await device.dispatch(appendTrackFixes([createFix(3)]));
  expect(device.services.location.stopTrackUpdates).toHaveBeenCalled();

  await device.signIn(ben);
  expect([selectActiveTrack(device.state), selectTrackPositions(device.state)]).toEqual([undefined, []]);
  await device.dispatch(signOut());
  await device.signIn(anna);
  expect(selectTrackPositions(device.state)).toEqual(positions);
});
