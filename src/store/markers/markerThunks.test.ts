import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { createExclusion } from '@latvus/domain/actions/exclusions.ts';

import { createActionPayload, createDamagePayload } from '../../../dev/test/recordPayloads.ts';
import { createPrefilledAction, saveActions } from '../planning/actionThunks.ts';
import { selectActions } from '../planning/planSelectors.ts';
import { test } from '../test/teamFixture.ts';
import { saveExclusion } from './exclusionThunks.ts';
import { saveMarkerLocation } from './markerThunks.ts';

test('a moved marker takes its exclusion along, and Undo brings it back', async ({ device, property, compartment }) => {
  const marker = await device.saveRecord('siteMarker', createDamagePayload(property.id, { type: 'natureSite' }));
  const action = await device.saveRecord(
    'action',
    createActionPayload(property.id, { compartmentIds: [compartment.id] }),
  );
  await device.dispatch(saveExclusion([action], createExclusion(marker, 15)));
  const { exclusions, volumeM3 } = device.getRecord('action', action.id);
  expect(volumeM3).toBe(93);

  const location = { geometry: { type: 'Point', coordinates: [24.01, 60.01] }, accuracyM: null };
  const undo = await device.dispatch(saveMarkerLocation(marker, location));
  expect(device.getRecord('action', action.id)).toMatchObject({ exclusions: [], volumeM3: 100 });
  await device.dispatch(undo);
  expect(device.getRecord('action', action.id)).toMatchObject({ exclusions, volumeM3 });
});

test('a thinning and a final felling each leave their own share in a zone', async ({ device, compartment }) => {
  const { id, propertyId } = compartment;
  const listActions = () => selectActions(device.state, propertyId);
  for (const type of ['thinning', 'finalFelling']) {
    const fields = { id: randomUUID(), propertyId, compartmentIds: [id], type };
    await device.dispatch(saveActions([createPrefilledAction(device.state, fields)]));
  }
  const listVolumes = () =>
    listActions()
      .map(({ volumeM3 }) => volumeM3)
      .sort((first, second) => first - second);
  const marker = await device.saveRecord('siteMarker', createDamagePayload(propertyId, { type: 'natureSite' }));
  await device.dispatch(saveExclusion(listActions(), createExclusion(marker, 30)));
  expect(listVolumes()).toEqual([43, 102]);
  const location = { geometry: { type: 'Point', coordinates: [24.01, 60.01] }, accuracyM: null };
  const undo = await device.dispatch(saveMarkerLocation(marker, location));
  expect(listVolumes()).toEqual([60, 141]);
  await device.dispatch(undo);
  expect(listVolumes()).toEqual([43, 102]);
});
