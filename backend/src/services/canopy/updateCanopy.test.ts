import { afterAll, expect, it } from 'vitest';

import { createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { importLayer, writeRaster } from '../../../../dev/test/layerFixtures.ts';
import {
  createActionPayload,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
} from '../../../../dev/test/recordPayloads.ts';
import { createTestDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';
import { createBoundsPolygon } from '@latvus/domain/geometry/test/createBoundsPolygon.ts';

const server = await startTestServer({ hasWorker: true });
afterAll(() => server.stop());

/** In 2 m pixels of the fixture raster. The second square crosses the edge of the first 1 km block. */
const SQUARES = [
  { left: 200, top: 100, sizePx: 30 },
  { left: 460, top: 200, sizePx: 100 },
];
const getCanopyM = (column, row) => 18 + 5 * Math.sin(column * 1.3 + Math.sin(row * 0.4) * 3) * Math.cos(row * 0.9);

async function createForest() {
  const admin = await createTeamAdmin(server.url);
  const { id } = await admin.save('property', createPropertyPayload());
  async function addScan(acquiredAt, squares, { getHeightM = getCanopyM, ...fields } = {}) {
    const path = await writeRaster(createTestDirectory(), (column, row) =>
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
  async function getLoss() {
    await server.waitForJobs();
    const reply = await admin.requestBody('GET', `/properties/${id}/canopy-loss`);
    expect(reply.state).toBe('ready');
    reply.features.sort((first, second) => first.properties.areaM2 - second.properties.areaM2);
    return { ...reply, areasHa: reply.features.map(({ properties }) => Math.round(properties.areaM2 / 1000) / 10) };
  }
  const layerId = await addScan('2020-06-15', []);
  const geometry = createBoundsPolygon((await admin.findRecord('mapLayer', layerId)).bounds);
  const compartment = await admin.save('compartment', createCompartmentPayload(id, { geometry }));
  return { admin, id, layerId, compartment, addScan, getLoss };
}

it('finds each loss once from a replaced scan, despite growth and a shift, also after a correction', async () => {
  const { layerId, addScan, getLoss } = await createForest();
  expect(await getLoss()).toMatchObject({ features: [], message: null });
  await addScan('2025-06-15', [], { layerId, getHeightM: (column, row) => 1.5 + getCanopyM(column + 1, row) });
  expect((await getLoss()).areasHa).toEqual([]);
  await addScan('2025-06-15', SQUARES, { layerId, getHeightM: (column, row) => 1.5 + getCanopyM(column + 1, row) });
  expect((await getLoss()).areasHa).toEqual([0.4, 4]);
});

it('keeps ids, and leaves out dismissed ground, recorded damage and cuttings between the dates', async () => {
  const { admin, id, compartment, addScan, getLoss } = await createForest();
  await addScan('2025-06-15', SQUARES);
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
  const { addScan, getLoss } = await createForest();
  await addScan('2024-06-15', [{ left: 0, top: 0, sizePx: 150 }]);
  await addScan('2025-06-15', [{ left: 300, top: 200, sizePx: 150 }]);
  expect(await getLoss()).toMatchObject({ features: [], message: expect.stringContaining('does not line up') });
});
