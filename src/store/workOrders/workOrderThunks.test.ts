import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

import { iterateRegionTiles, planOfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { createTileCoverage } from '@latvus/domain/layers/tileCoverage.ts';
import { createWorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { createActionPayload } from '../../../dev/test/recordPayloads.ts';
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
      [action],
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
  expect(text).toMatch(/Spruce sawlog 123/);
  expect(text).toContain(anna.user.email);
  expect(text).not.toMatch(/€|77\.77|4,321|9,565/);
  expect(page).not.toContain('<script>');
});

test('the map takes the sharpest downloaded tiles that fit its budget, and skips a missing one', async ({
  device,
  property,
  sharePage,
}) => {
  const bounds = [23.995, 59.998, 24.007, 60.003];
  const layer = {
    id: randomUUID(),
    dataVersion: '1',
    kind: 'basemap',
    attribution: '© Survey',
    bounds,
    minZoom: 14,
    maxZoom: 19,
  };
  const region = planOfflineRegion(layer, createTileCoverage([bounds]));
  const directory = getVersionPath(selectTileDirectory(device.state, property.id), layer);
  for (const { zoom, x, y } of iterateRegionTiles(region))
    if ((x + y) % 7 > 0)
      await device.services.files.writeBytes(`${directory}/${zoom}/${x}/${y}`, Buffer.from(`RIFF${zoom}`));
  await device.dispatch(setStoredValue(defineOfflineMap(property.id), { regions: [region], completedAt: null }));

  const page = await sharePage();
  const tileTexts = [...page.matchAll(/data:image\/webp;base64,([^"]+)/g)].map(([, base64]) => atob(base64));
  expect(new Set(tileTexts)).toEqual(new Set(['RIFF18']));
  expect(tileTexts.length).toBeGreaterThan(30);
  expect(tileTexts.length).toBeLessThanOrEqual(48);
  expect(page).toContain('© Survey');
});
