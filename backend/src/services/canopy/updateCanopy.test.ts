import { afterAll, expect, it } from 'vitest';

import { getConfirmedDamageId } from '@latvus/domain/damage/suggestionReview.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { createBoundsPolygon } from '@latvus/domain/geometry/test/createBoundsPolygon.ts';

import { createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { importLayer, writeRaster } from '../../../../dev/test/layerFixtures.ts';
import {
  createActionPayload,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
} from '../../../../dev/test/recordPayloads.ts';
import { createSuiteDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';

const directory = createSuiteDirectory();
const server = await startTestServer({ hasWorker: true });
afterAll(() => server.stop());

/** In 2 m pixels of the fixture raster. The second square crosses the edge of the first 1 km block. */
const SQUARES = [
  { left: 200, top: 100, sizePx: 30 },
  { left: 460, top: 200, sizePx: 100 },
];
const getCanopyM = (column, row) => 18 + 5 * Math.sin(column * 1.3 + Math.sin(row * 0.4) * 3) * Math.cos(row * 0.9);

/** A team with a scan of 2020. */
async function createForest() {
  const admin = await createTeamAdmin(server.url);
  async function addScan(acquiredAt, squares, { getHeightM = getCanopyM, ...fields } = {}) {
    const path = await writeRaster(directory, (column, row) =>
      squares.some(
        ({ left, top, sizePx }) => column >= left && column < left + sizePx && row >= top && row < top + sizePx,
      )
        ? 0.5
        : getHeightM(column, row),
    );
    const result = await importLayer(admin, path, { acquiredAt, ...fields });
    expect(result.state).toBe('ready');
    return result.layerId;
  }
  return { admin, addScan, layerId: await addScan('2020-06-15', []) };
}

async function addProperty({ admin, layerId }) {
  const { id } = await admin.save('property', createPropertyPayload());
  const geometry = createBoundsPolygon((await admin.findRecord('mapLayer', layerId)).bounds);
  const compartment = await admin.save('compartment', createCompartmentPayload(id, { geometry }));
  async function getLoss() {
    await server.waitForJobs();
    const reply = await admin.requestBody('GET', `/properties/${id}/canopy-loss`);
    expect(reply.state).toBe('ready');
    reply.features.sort((first, second) => first.properties.areaM2 - second.properties.areaM2);
    return { ...reply, areasHa: reply.features.map(({ properties }) => Math.round(properties.areaM2 / 1000) / 10) };
  }
  return { admin, id, compartment, getLoss };
}

const stormForest = await createForest();
await stormForest.addScan('2025-06-15', SQUARES);

it('finds each loss once from a replaced scan, despite growth and a shift, also after a correction', async () => {
  const { admin, layerId, addScan } = await createForest();
  const { getLoss } = await addProperty({ admin, layerId });
  expect(await getLoss()).toMatchObject({ features: [], message: null });
  await addScan('2025-06-15', [], { layerId, getHeightM: (column, row) => 1.5 + getCanopyM(column + 1, row) });
  expect((await getLoss()).areasHa).toEqual([]);
  await addScan('2025-06-15', SQUARES, { layerId, getHeightM: (column, row) => 1.5 + getCanopyM(column + 1, row) });
  expect((await getLoss()).areasHa).toEqual([0.4, 4]);
});

it('keeps ids, and leaves out dismissed ground, recorded damage and cuttings between the dates', async () => {
  const { admin, id, compartment, getLoss } = await addProperty(stormForest);
  const [small, large] = (await getLoss()).features;
  const cutting = createActionPayload(id, {
    compartmentIds: [compartment.id],
    status: 'done',
    completedAt: '2015-01-01T00:00:00Z',
  });
  await admin.save('damageSuggestion', {
    ...(await admin.findRecord('damageSuggestion', small.id)),
    isDismissed: true,
  });
  const savedCutting = await admin.save('action', cutting);
  expect((await getLoss()).features).toEqual([large]);

  const damage = await admin.save('damageRecord', createDamagePayload(id, { geometry: large.geometry }));
  expect((await getLoss()).areasHa).toEqual([]);
  await admin.save('damageRecord', { ...damage, deleted: true });
  expect((await getLoss()).areasHa).toEqual([4]);
  await admin.save('action', { ...savedCutting, completedAt: '2023-01-01T00:00:00Z' });
  expect((await getLoss()).areasHa).toEqual([]);
});

it('says so, and suggests nothing, when the scans show different ground', async () => {
  const { admin, layerId, addScan } = await createForest();
  const { getLoss } = await addProperty({ admin, layerId });
  await addScan('2020-06-15', [{ left: 0, top: 0, sizePx: 150 }], { layerId });
  await addScan('2025-06-15', [{ left: 300, top: 200, sizePx: 150 }]);
  expect(await getLoss()).toMatchObject({ features: [], message: expect.stringContaining('does not line up') });
});

function cropWidth(geometry, firstFraction, lastFraction) {
  const [west, south, east, north] = calculateBounds(geometry);
  const [first, last] = [firstFraction, lastFraction].map((fraction) => west + fraction * (east - west));
  return createBoundsPolygon([first, south, last, north]);
}

it('shrinks and divides a suggestion when a cutting across it is recorded, and joins it when that is undone', async () => {
  const { admin, id, compartment, getLoss } = await addProperty(stormForest);
  const [small, large] = (await getLoss()).features;
  const fields = { compartmentIds: [compartment.id], status: 'done', completedAt: '2023-01-01T00:00:00Z' };
  const area = cropWidth(large.geometry, 0.17, 0.72);
  const cutting = await admin.save('action', createActionPayload(id, { ...fields, area }));
  expect(await getLoss()).toMatchObject({ areasHa: [0.4, 0.6, 1.1], features: [small, {}, { id: large.id }] });
  await admin.save('action', { ...cutting, status: 'planned', completedAt: null });
  expect((await getLoss()).features).toEqual([small, large]);
});

it('keeps a confirmed suggestion, and does not offer the ground that the user trimmed from it', async () => {
  const { admin, id, getLoss } = await addProperty(stormForest);
  const [small, large] = (await getLoss()).features;
  const fields = { id: getConfirmedDamageId(large), geometry: cropWidth(large.geometry, 0.3, 0.7) };
  const damage = await admin.save('damageRecord', createDamagePayload(id, fields));
  expect((await getLoss()).features).toEqual([small]);
  await admin.save('damageRecord', { ...damage, deleted: true });
  expect((await getLoss()).features).toEqual([small, large]);
});

it('suggests the loss of trees that still stood after damage was recorded there', async () => {
  const { admin, id, compartment, getLoss } = await addProperty(stormForest);
  const fields = { geometry: compartment.geometry, severity: 1, observedAt: '2019-08-01T00:00:00.000Z' };
  await admin.save('damageRecord', createDamagePayload(id, fields));
  expect((await getLoss()).areasHa).toEqual([0.4, 4]);
});

it('keeps unreviewed suggestions when a newer scan arrives', async () => {
  const forest = await createForest();
  await forest.addScan('2025-06-15', [SQUARES[0]]);
  const { getLoss } = await addProperty(forest);
  const [small] = (await getLoss()).features;
  expect(small.properties).toMatchObject({ earlierAt: '2020-06-15T12:00:00.000Z' });
  await forest.addScan('2025-06-20', SQUARES);
  expect(await getLoss()).toMatchObject({ areasHa: [0.4, 4], features: [small, {}] });
});

it('compares again when only the boundary of a property is drawn or changed', async () => {
  const { admin, layerId } = stormForest;
  const boundary = createBoundsPolygon((await admin.findRecord('mapLayer', layerId)).bounds);
  const property = await admin.save('property', createPropertyPayload({ boundary }));
  const getLoss = () =>
    server.waitForJobs().then(() => admin.requestBody('GET', `/properties/${property.id}/canopy-loss`));
  expect(await getLoss()).toMatchObject({ state: 'ready', features: [{}, {}] });
  await admin.save('property', { ...property, boundary: cropWidth(boundary, 0, 0.1) });
  expect(await getLoss()).toMatchObject({ state: 'ready', features: [] });
});
