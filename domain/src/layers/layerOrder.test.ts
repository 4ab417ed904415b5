import { expect, test } from 'vitest';

import { sortLayers } from './layerOrder.ts';

/** Later entries are added later. */
function sortNames(kind: string, layers: [name: string, sizeDeg: number, fields?: object][]) {
  const records = layers.map(([name, sizeDeg, fields], index) => ({
    name,
    kind,
    bounds: [0, 0, sizeDeg, sizeDeg],
    maxZoom: 16,
    acquiredAt: null,
    dataVersion: `v${index}`,
    ...fields,
  }));
  return sortLayers(records).map(({ name }) => name);
}

test.each(['basemap', 'satellite'])(
  'a detailed %s stays above later overviews, and under its own new edition',
  (kind) => {
    expect(
      sortNames(kind, [
        ['sheet', 0.1],
        ['new sheet', 0.12],
        ['country', 10],
        ['world', 85],
      ]),
    ).toEqual(['world', 'country', 'sheet', 'new sheet']);
  },
);

test('a vector map lies under raster sheets', () => {
  expect(
    sortNames('basemap', [
      ['sheet', 0.1],
      ['extract', 0.01, { tileFormat: 'vector' }],
    ]),
  ).toEqual(['extract', 'sheet']);
});

test('a coarse map hides no detailed one of a similar or larger extent', () => {
  expect(
    sortNames('basemap', [
      ['vector map', 10, { tileFormat: 'vector', maxZoom: 15 }],
      ['tile source', 85],
      ['road atlas', 5, { maxZoom: 10 }],
      ['world', 85, { maxZoom: 4 }],
    ]),
  ).toEqual(['world', 'road atlas', 'vector map', 'tile source']);
});

test('the newest scan is on top whatever its extent, as in the mean heights', () => {
  expect(
    sortNames('treeHeight', [
      ['national', 10, { acquiredAt: '2025' }],
      ['local', 0.1, { acquiredAt: '2012' }],
    ]),
  ).toEqual(['local', 'national']);
});
