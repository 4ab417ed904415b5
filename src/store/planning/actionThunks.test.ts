import { expect, onTestFinished, test } from 'vitest';

import { applyEnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';

import { createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { importLayer, writeRaster } from '../../../dev/test/layerFixtures.ts';
import {
  createActionPayload,
  createCompartmentPayload,
  createPropertyPayload,
} from '../../../dev/test/recordPayloads.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { saveActions } from './actionThunks.ts';
import { selectHarvestCandidates } from './timberSelectors.ts';
import { openDevice } from '../test/TestDevice.ts';

test('a scan from before a final felling does not make the stand harvest-ready again', async () => {
  const server = await startTestServer({ hasWorker: true });
  onTestFinished(() => server.stop());
  const admin = await createTeamAdmin(server.url);
  const property = await admin.save('property', createPropertyPayload());
  const { id } = await admin.save('compartment', createCompartmentPayload(property.id, { ageYears: 40 }));
  await importLayer(admin, await writeRaster(server.context.settings.dataDirectory, () => 25));
  await server.waitForJobs();
  const device = await openDevice(admin);
  const listCandidates = () => selectHarvestCandidates(device.state, property.id);
  expect(listCandidates()).toMatchObject([{ qualifyingHeight: { heightM: 25, source: 'raster' } }]);

  const felling = await device.saveRecord('action', createActionPayload(property.id, { compartmentIds: [id] }));
  await device.dispatch(saveActions([{ ...felling, status: 'done' }]));
  await device.completeSync();
  expect(listCandidates()).toEqual([]);

  const felled = device.getRecord('compartment', id);
  await device.saveRecord(
    'compartment',
    applyEnteredAttributes(felled, { ...felled, ageYears: 0, volumeM3Ha: 160 }, new Date()),
  );
  await device.completeSync();
  expect([device.getRecord('compartment', id).rasterHeightM, listCandidates()]).toEqual([25, []]);
});
