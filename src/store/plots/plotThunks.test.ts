import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';

import { splitCompartment } from '@latvus/domain/compartments/splitCompartment.ts';
import { createPosition, createRectangle, parsePath } from '@latvus/domain/geometry/test/shapes.ts';
import { summarizePlots } from '@latvus/domain/plots/plotSurvey.ts';

import { createCompartmentPayload } from '../../../dev/test/recordPayloads.ts';
import { saveMergedCompartment, saveSplitEdits, selectRelinkableRecords } from '../compartments/boundaryThunks.ts';
import { loadPhotoPath, storePhoto } from '../media/photoThunks.ts';
import { selectPropertyRecords } from '../records/recordSelectors.ts';
import { editConcurrently, SYNC_ORDERS } from '../test/offlineEdits.ts';
import { createPhotoFile, test } from '../test/teamFixture.ts';
import { saveSurvey, selectCompartmentPlots } from './plotThunks.ts';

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
  const { updatedAt, changeId, serverUpdatedAt, fieldVersions } = getCompartment();
  expect(getCompartment()).toEqual({ ...before, note: 'Rocky', updatedAt, changeId, serverUpdatedAt, fieldVersions });
});

describe.for(SYNC_ORDERS)('when the %s edit syncs first', (order) => {
  test("plots follow a colleague's offline split and merge", async ({ server, anna, property, device, benDevice }) => {
    const saveStand = (number, westM, eastM) =>
      anna.save(
        'compartment',
        createCompartmentPayload(property.id, { number, geometry: createRectangle(westM, 0, eastM, 100) }),
      );
    const [large, small, divided] = [
      await saveStand('7', 0, 200),
      await saveStand('8', 200, 300),
      await saveStand('9', 300, 600),
    ];
    const savePlot = (stand, note, eastM?) =>
      device.saveRecord('samplePlot', {
        ...createPlotPayload(stand),
        note,
        observedAt: new Date().toISOString(),
        geometry: eastM ? { type: 'Point', coordinates: createPosition(eastM, 50) } : null,
      });
    await editConcurrently(
      { server, device, benDevice },
      order,
      () =>
        Promise.all([savePlot(small, 'located', 250), savePlot(small, 'unlocated'), savePlot(divided, 'east', 550)]),
      async () => {
        const getStand = ({ id }) => benDevice.getRecord('compartment', id);
        await benDevice.dispatch(saveMergedCompartment([large, small].map(getStand)));
        const records = selectRelinkableRecords(benDevice.state, property.id);
        const line = parsePath('500,-10 500,110');
        await benDevice.dispatch(
          saveSplitEdits(splitCompartment(getStand(divided), line, records, randomUUID, new Date())),
        );
      },
    );
    const placements = selectPropertyRecords(device.state, 'compartment', property.id).flatMap((stand) =>
      selectCompartmentPlots(device.state, stand).map(({ note }) => `${stand.number} ${note}`),
    );
    expect(placements.sort()).toEqual(['10 east', '7 located', '7 unlocated']);
    const storedNumbers = selectPropertyRecords(device.state, 'samplePlot', property.id)
      .filter(({ geometry }) => geometry)
      .map(({ compartmentId }) => device.getRecord('compartment', compartmentId)?.number);
    expect(storedNumbers.sort()).toEqual(['10', '7']);
  });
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
