import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { summarizePlots } from '@latvus/domain/plots/plotSurvey.ts';

import { loadPhotoPath, storePhoto } from '../media/photoThunks.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { saveSurvey } from './plotThunks.ts';

const STRATA = [{ species: 'pine', basalAreaM2Ha: 14, meanDiameterCm: 26, meanHeightM: 21 }];

function createPlotPayload({ id, propertyId }) {
  return { id: randomUUID(), propertyId, compartmentId: id, strata: STRATA, updatedAt: new Date().toISOString() };
}

test('the server computes the volumes of a plot that has only its required fields', async ({ anna, compartment }) => {
  await anna.save('compartment', { ...compartment, fertilityClass: 7, updatedAt: new Date().toISOString() });
  expect(await anna.save('samplePlot', { ...createPlotPayload(compartment), volumeM3Ha: 999 })).toMatchObject({
    volumeM3Ha: 138.2,
    sawlogM3Ha: 32.5,
    pulpwoodM3Ha: expect.closeTo(105, 0),
    compartmentId: compartment.id,
    createdBy: anna.user.id,
    observedAt: expect.any(String),
  });
});

test('undoing "Use these figures" restores the measurement, and keeps a later note', async ({
  device,
  compartment,
}) => {
  const getCompartment = () => device.getRecord('compartment', compartment.id);
  const before = getCompartment();
  const plot = await device.saveRecord('samplePlot', {
    ...createPlotPayload(compartment),
    observedAt: new Date().toISOString(),
  });
  const undoSurvey = await device.dispatch(saveSurvey(before, summarizePlots([plot])));
  expect(getCompartment()).toMatchObject({ volumeM3Ha: 138.2, meanHeightM: 21, species: 'pine' });

  await device.saveRecord('compartment', { ...getCompartment(), note: 'Rocky' });
  await device.dispatch(undoSurvey);
  await device.completeSync();
  const { updatedAt, changeId, serverUpdatedAt } = getCompartment();
  expect(getCompartment()).toEqual({ ...before, note: 'Rocky', updatedAt, changeId, serverUpdatedAt });
});

test('the photos of a plot, a marker and a compartment reach a colleague', async ({
  device,
  benDevice,
  compartment,
}) => {
  device.setConnected(false);
  const createFields = () => ({ ...createPlotPayload(compartment), observedAt: new Date().toISOString() });
  const fieldsByEntity = {
    samplePlot: createFields(),
    siteMarker: { ...createFields(), type: 'landing', geometry: compartment.geometry },
    compartment,
  };
  for (const [entity, fields] of Object.entries(fieldsByEntity))
    await device.saveRecord(entity, {
      ...fields,
      photoKeys: [await device.dispatch(storePhoto(await createPhotoFile()))],
    });
  await device.completeSync();
  await benDevice.completeSync();
  for (const [entity, { id }] of Object.entries(fieldsByEntity)) {
    const path = await benDevice.dispatch(loadPhotoPath(benDevice.getRecord(entity, id).photoKeys[0]));
    expect(benDevice.deviceState.files.get(path).length).toBeGreaterThan(1000);
  }
});
