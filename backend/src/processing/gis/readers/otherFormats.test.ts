import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';

import { hasNativeGdal, runNativeGdal, startGisTestServer } from '../test/gisTestServer.ts';

const { previewFile, requestPreview } = await startGisTestServer();

const readSample = (fileName) => readFileSync(join(import.meta.dirname, '../test/files', fileName));
const previewSample = (fileName) => previewFile(fileName, readSample(fileName));

function expectSampleBoundaries({ features }) {
  expect(features.map(({ geometry }) => calculateAreaHa(geometry))).toEqual([4, 4]);
  expect(features[0].geometry.coordinates.flat(3).slice(0, 2)).toEqual([expect.closeTo(25.08), expect.closeTo(62.22)]);
}

it.each(['stands.gml', 'mapinfo.zip', 'geodatabase.zip'])('reads %s', async (fileName) => {
  const preview = await previewSample(fileName);
  expectSampleBoundaries(preview);
  expect(preview.features[0].properties).toMatchObject({
    kuvio: 1,
    puulaji: 'Mänty',
    huomautus: 'Ojan varsi – 5 €, šakki',
  });
});

it.skipIf(!hasNativeGdal).each([
  ['a.fgb', []],
  ['latitude-first.gml', ['-t_srs', 'EPSG:4258']],
])('reads %s as GDAL writes it', async (fileName, options) => {
  const { directory } = runNativeGdal('ogr2ogr', [...options, fileName, 'in.gml'], {
    'in.gml': readSample('stands.gml'),
  });
  expectSampleBoundaries(await previewFile(fileName, readFileSync(join(directory, fileName))));
});

describe('a spreadsheet', () => {
  function expectSampleTable({ features, rowNumbers, isAttributeTable }) {
    const values = features.map(({ properties }) =>
      ['kuvio', 'ikä', 'tilavuus m3/ha'].map((column) => Number(properties[column])),
    );
    expect(values).toEqual([
      [1, 55, 180.5],
      [2, 65, 260],
    ]);
    expect({ rowNumbers, isAttributeTable }).toEqual({ rowNumbers: [4, 5], isAttributeTable: true });
  }

  it('is read below its title', async () => expectSampleTable(await previewSample('stand-table.xlsx')));

  it.skipIf(!hasNativeGdal)('may be in OpenDocument format', async () => {
    const { directory } = runNativeGdal('ogr2ogr', ['a.ods', 'a.xlsx'], { 'a.xlsx': readSample('stand-table.xlsx') });
    expectSampleTable(await previewFile('A.ODS', readFileSync(join(directory, 'a.ods'))));
  });
});

it('closes GPX tracks into boundaries, and reports a route that goes around nothing', async () => {
  expectSampleBoundaries(await previewSample('walked-boundary.gpx'));
  const points = [0, 1, 2].map((index) => `<rtept lat="62.00${index}" lon="25.000${index % 2}"/>`).join('');
  const { rowErrors } = await previewFile('a.gpx', `<gpx><rte><name>Road</name>${points}</rte></gpx>`);
  expect(rowErrors).toEqual({ 0: expect.stringContaining('223 m from its start') });
});

it('reads the attribute table in a KML description, and leaves no HTML', async () => {
  const { features } = await previewSample('html-description.kmz');
  expect(features[0].properties).toEqual({ name: '14', STAND: '14', SPECIES: 'Spruce', AGE: '62' });
});

it('reads a Windows code page by any name, and asks when the name says nothing', async () => {
  const createArchive = (codePage) =>
    zipSync({ ...unzipSync(readSample('cpg-ansi-1252.zip')), 'stands.cpg': Buffer.from(codePage) });
  for (const codePage of ['ANSI 1252', 'cp1252', 'Windows-1252']) {
    const { features } = await previewFile('a.zip', createArchive(codePage));
    expect(features[0].properties).toMatchObject({ puulaji: 'Mänty', ikä: 50 });
  }
  for (const codePage of ['System', 'OEM']) {
    expect((await requestPreview('a.zip', createArchive(codePage))).body.code).toBe('encodingRequired');
  }
});

it.each([
  ['EPSG:3006', [6_700_000, 500_000], [15, 60.4], 1],
  ['EPSG:3006', [500_000, 6_700_000], [15, 60.4], 0],
  ['EPSG:3301', [6_500_000, 600_000], [25.7, 58.6], 1],
  ['EPSG:4326', [49.5, -117.3], [-117.3, 49.5], 1],
])('places %s %j at %j', async (name, coordinates, expected, warningCount) => {
  const document = { type: 'Feature', crs: { properties: { name } }, geometry: { type: 'Point', coordinates } };
  const { features, warnings } = await previewFile('a.geojson', JSON.stringify(document));
  expect(features[0].geometry.coordinates).toEqual(expected.map((degrees) => expect.closeTo(degrees, 1)));
  expect(warnings).toHaveLength(warningCount);
});
