import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns/milliseconds';
import { expect } from 'vitest';

import { importRows } from '@latvus/domain/imports/test/importFixtures.ts';
import { PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';

import {
  createCompartmentPayload,
  createDamagePayload,
  createSuggestionPayload,
} from '../../../dev/test/recordPayloads.ts';
import { selectOpenSuggestions } from '../damage/suggestionThunks.ts';
import { countUndoEdits, saveImport, undoLastImport } from '../exchange/importHistory.ts';
import { storePhoto } from '../media/photoThunks.ts';
import { runBackgroundSync } from '../session/startApp.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { waitFor } from '../test/TestDevice.ts';
import { loadProperties, selectIsScopeLoaded } from './propertyLoading.ts';
import { selectRecords } from './recordSelectors.ts';

const PAYLOAD_FACTORIES = {
  compartment: createCompartmentPayload,
  damageRecord: createDamagePayload,
  samplePlot: (propertyId) => createDamagePayload(propertyId, { geometry: null, strata: [] }),
  siteMarker: (propertyId) => createDamagePayload(propertyId, { type: 'landing' }),
};

test.for(PHOTO_ENTITIES)(
  'background sync sends the photo of a synced %s two months and a restart later',
  async (entity, { server, anna, device, property }) => {
    server.faults.add({ type: 'fail' }, { pathPrefix: '/media', count: 1 });
    const photoKey = await device.dispatch(storePhoto(await createPhotoFile()));
    await device.saveRecord(entity, { ...PAYLOAD_FACTORIES[entity](property.id), photoKeys: [photoKey] });
    await waitFor(() => expect(device.state.sync.tasks.upload.state).toBe('waiting'));
    device.setConnected(false);
    device.clockErrorMs = milliseconds({ months: 2 });
    await device.restartOnPropertyList();
    expect([device.state.data.groups.size, device.status.pendingCount]).toEqual([0, 1]);

    device.clockErrorMs = 0;
    device.createStore();
    device.setConnected(true);
    await device.dispatch(runBackgroundSync());
    expect([(await anna.request('GET', `/media/${photoKey}`)).status, device.status.pendingCount]).toEqual([200, 0]);
  },
);

test('a suggestion that arrives for a property that is not loaded is there offline', async ({
  anna,
  device,
  property,
}) => {
  await device.restartOnPropertyList();
  const { id } = await anna.save('damageSuggestion', createSuggestionPayload(property.id));
  await device.completeSync();
  device.setConnected(false);
  expect(selectIsScopeLoaded(device.state, [property.id])).toBe(false);
  await device.dispatch(loadProperties([property.id]));
  expect(selectOpenSuggestions(device.state, property.id)).toMatchObject([{ id }]);
});

test('undoing an import sees later work in the properties that are not loaded', async ({ anna, device, property }) => {
  const rows = [1, 2, 3, 4].map(() => ({ estate: randomUUID() }));
  const plan = importRows(rows, [], { propertyId: property.id, propertyColumn: 'estate' }, new Date());
  await device.dispatch(saveImport(property.id, 'estates.geojson', [...plan.properties, ...plan.additions]));
  await device.completeSync();
  const [{ record: usedProperty }] = plan.properties;
  await anna.save('siteMarker', PAYLOAD_FACTORIES.siteMarker(usedProperty.id));
  await device.restartOnPropertyList();
  await device.completeSync();
  expect(device.state.data.unloadedPropertyIds.size).toBe(5);

  expect(await device.dispatch(countUndoEdits(property.id))).toEqual({ revertedCount: 7, keptCount: 1 });
  await device.dispatch(undoLastImport(property.id));
  await device.completeSync();
  const propertyIds = selectRecords(device.state, 'property').map(({ id }) => id);
  expect(new Set(propertyIds)).toEqual(new Set([property.id, usedProperty.id]));
  expect(device.status).toMatchObject({ pendingCount: 0, rejectedCount: 0, noticeCount: 0 });
});
