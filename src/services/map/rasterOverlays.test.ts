import { expect, test } from 'vitest';

import { planOfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { createTileCoverage } from '@latvus/domain/layers/tileCoverage.ts';

import { listRasterOverlays } from './rasterOverlays.ts';

const storedLayer = { kind: 'treeHeight', dataVersion: 'v1', bounds: [23, 59, 25, 61], minZoom: 8, maxZoom: 16 };
const region = planOfflineRegion(storedLayer, createTileCoverage([[24, 60, 24.01, 60.01]]));

test.each([
  ['no download', 'v1', { region: undefined }, ['remote v1']],
  ['an opaque layer', 'v2', { opacity: 1 }, ['downloaded v1', 'remote v2']],
  ['a translucent layer inside its download', 'v1', {}, ['downloaded v1']],
  ['a translucent layer outside its download', 'v1', { center: [24.5, 60] }, ['remote v1']],
  ['a newer version online', 'v2', {}, ['remote v2']],
  ['a newer version offline', 'v2', { isOnline: false }, ['downloaded v1']],
])('chooses the sources for %s', (_name, dataVersion, overrides, expected) => {
  const conditions = { region, opacity: 0.5, isOnline: true, center: [24.005, 60.005], ...overrides };
  const overlays = listRasterOverlays({ ...storedLayer, dataVersion }, conditions);
  expect(
    overlays.map(({ isDownloaded, layer }) => `${isDownloaded ? 'downloaded' : 'remote'} ${layer.dataVersion}`),
  ).toEqual(expected);
});
