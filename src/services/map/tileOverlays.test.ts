import { expect, test } from 'vitest';

import { planOfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { createTileCoverage } from '@latvus/domain/layers/tileCoverage.ts';

import { listTileOverlays } from './tileOverlays.ts';

const storedLayer = { kind: 'treeHeight', dataVersion: 'v1', bounds: [23, 59, 25, 61], minZoom: 8, maxZoom: 16 };
const region = planOfflineRegion(storedLayer, createTileCoverage([[24, 60, 24.01, 60.01]]));
const INSIDE = { visibleBounds: [24.002, 60.002, 24.008, 60.008], zoom: 15 };
/** Its centre is still inside the download. */
const EDGE = { visibleBounds: [23.99, 60.002, 24.028, 60.008], zoom: 14 };

test.each([
  ['no download', 'v1', { region: undefined }, ['remote v1']],
  ['a view inside the download', 'v1', { opacity: 1 }, ['downloaded v1']],
  ['a view inside the download, offline', 'v1', { opacity: 1, isOnline: false }, ['downloaded v1']],
  ['an opaque layer at the edge', 'v1', { ...EDGE, opacity: 1 }, ['downloaded v1', 'remote v1']],
  [
    'an opaque layer at the edge, offline',
    'v1',
    { ...EDGE, opacity: 1, isOnline: false },
    ['remote v1', 'downloaded v1'],
  ],
  ['a translucent layer inside its download', 'v1', {}, ['downloaded v1']],
  ['a translucent layer at the edge', 'v1', EDGE, ['remote v1']],
  ['a zoom that the download omits', 'v1', { region: { ...region, maxZoom: 15 } }, ['remote v1']],
  ['a newer opaque version', 'v2', { opacity: 1 }, ['downloaded v1', 'remote v2']],
  ['a newer version online', 'v2', {}, ['remote v2']],
  ['a newer version offline', 'v2', { isOnline: false }, ['downloaded v1']],
])('chooses the sources for %s', (_name, dataVersion, overrides, expected) => {
  const overlays = listTileOverlays(
    { ...storedLayer, dataVersion },
    { region, opacity: 0.5, isOnline: true, ...INSIDE, ...overrides },
  );
  expect(
    overlays
      .filter(({ isVisible }) => isVisible)
      .map(({ isDownloaded, layer }) => `${isDownloaded ? 'downloaded' : 'remote'} ${layer.dataVersion}`),
  ).toEqual(expected);
});
