import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

import { iterateRegionTiles, planOfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { createTileCoverage } from '@latvus/domain/layers/tileCoverage.ts';
import { createWorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { createVectorTileEncoder } from '../../../dev/support/encodePmtiles.ts';
import { createActionPayload } from '../../../dev/test/recordPayloads.ts';
import { basemapColors } from '../../theme/theme.ts';
import { setStoredValue } from '../core/storedValues.ts';
import { defineOfflineMap, getVersionPath, selectTileDirectory } from '../layers/offlineMapSelectors.ts';
import { createSiteMarker } from '../markers/markerThunks.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { defineInstructions, shareWorkOrderDocument } from './workOrderThunks.ts';

const MARKUP_TEXT = '<script>20 kV';

const test = teamTest.extend({
  sharePage: async ({ device, property, compartment }, provide) => {
    const assortments = [{ species: 'spruce', grade: 'sawlog', volumeM3: 123, pricePerM3: 77.77 }];
    const action = await device.saveRecord(
      'action',
      createActionPayload(property.id, { compartmentIds: [compartment.id], assortments, cost: 4321 }),
    );
    const placement = {
      geometry: { type: 'Point', coordinates: [24.0005, 60.0004] },
      accuracyM: null,
      observedAt: action.updatedAt,
    };
    const landing = createSiteMarker(randomUUID(), property.id, placement);
    const order = createWorkOrder(
      [action, { ...action, id: randomUUID(), type: 'cleaning', volumeM3: 0, assortments: [] }],
      [compartment],
      [landing, { ...landing, id: randomUUID(), type: 'powerLine', note: MARKUP_TEXT }],
    );
    device.setConnected(false);
    device.services.documents = { sharePdf: vi.fn() };
    await provide(async () => {
      await device.dispatch(shareWorkOrderDocument(property.id, order));
      return device.services.documents.sharePdf.mock.lastCall[0];
    });
  },
});

test('the document starts with the hazards, and has volumes, the landing and contacts but no money', async ({
  anna,
  device,
  property,
  sharePage,
}) => {
  await device.dispatch(setStoredValue(defineInstructions(property.id), MARKUP_TEXT));
  const page = await sharePage();
  const text = page
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
  expect(text).toMatch(
    /Hazards and sites to protect M1 Power line · in the work area .* Volume 123 m³ .* M2 Landing · 60\.00040° N, 24\.00050° E/,
  );
  const [, areaText] = /Area (\S+) ha/.exec(text);
  expect(text, 'Ground under both actions counts once').toContain(`Total ${areaText} 123`);
  expect(text).toMatch(/Spruce sawlog 123/);
  expect(text).toContain(anna.user.email);
  expect(text).not.toMatch(/€|77\.77|4,321|9,565/);
  expect(page).not.toContain('<script>');
});

async function storeRegion(device, property, layerFields, readTile) {
  const bounds = [23.995, 59.998, 24.007, 60.003];
  const layer = {
    id: randomUUID(),
    dataVersion: '1',
    kind: 'basemap',
    attribution: '© Survey',
    bounds,
    minZoom: 14,
    maxZoom: 15,
    ...layerFields,
  };
  const region = planOfflineRegion(layer, createTileCoverage([bounds]));
  const directory = getVersionPath(selectTileDirectory(device.state, property.id), layer);
  for (const { zoom, x, y } of iterateRegionTiles(region)) {
    const bytes = readTile({ zoom, x, y });
    if (bytes) await device.services.files.writeBytes(`${directory}/${zoom}/${x}/${y}`, bytes);
  }
  return region;
}

test('the map takes the sharpest downloaded tiles that fit its budget, and skips a missing one', async ({
  device,
  property,
  sharePage,
}) => {
  const region = await storeRegion(
    device,
    property,
    { maxZoom: 19 },
    ({ zoom, x, y }) => (x + y) % 7 > 0 && Buffer.from(`RIFF${zoom}`),
  );
  await device.dispatch(setStoredValue(defineOfflineMap(property.id), { regions: [region], completedAt: null }));

  const page = await sharePage();
  const tileTexts = [...page.matchAll(/data:image\/webp;base64,([^"]+)/g)].map(([, base64]) => atob(base64));
  expect(new Set(tileTexts)).toEqual(new Set(['RIFF18']));
  expect(tileTexts.length).toBeGreaterThan(30);
  expect(tileTexts.length).toBeLessThanOrEqual(48);
  expect(page).toContain('© Survey');
});

test("a vector basemap is drawn in the map's style, under a raster sheet that was downloaded before it", async ({
  device,
  property,
  sharePage,
}) => {
  const featuresByLayer = {
    roads: [
      {
        properties: { kind_detail: 'track' },
        geometry: {
          type: 'LineString',
          coordinates: [
            [23.99, 60],
            [24.01, 60.001],
          ],
        },
      },
    ],
    places: [{ properties: { name: MARKUP_TEXT }, geometry: { type: 'Point', coordinates: [24.001, 60] } }],
  };
  const regions = [
    await storeRegion(device, property, {}, () => Buffer.from('RIFF')),
    await storeRegion(device, property, { tileFormat: 'vector' }, createVectorTileEncoder(featuresByLayer)),
  ];
  await device.dispatch(setStoredValue(defineOfflineMap(property.id), { regions, completedAt: null }));

  const images = [...(await sharePage()).matchAll(/<image href="data:image\/([^;]+);[^,]+,([^"]+)/g)];
  expect([...new Set(images.map(([, imageType]) => imageType))]).toEqual(['svg+xml', 'webp']);
  const markup = images.map(([, , content]) => decodeURIComponent(content)).join();
  expect(markup).toContain(`stroke="${basemapColors.track}"`);
  expect(markup).toContain('&#60;script&#62;20 kV</text>');
  expect(markup).not.toContain(basemapColors.majorRoad);
});
