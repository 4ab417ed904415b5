import { describe, expect, it } from 'vitest';

import { EXPORT_FORMATS } from '@latvus/domain/exports/exportFormats.ts';
import { createExportTable } from '@latvus/domain/exports/exportTables.ts';
import { serializeCsv } from '@latvus/domain/exports/serializeCsv.ts';
import { createExportRecords } from '@latvus/domain/exports/test/exportFixtures.ts';
import { applyImport, NOW } from '@latvus/domain/imports/test/importFixtures.ts';

import { hasNativeGdal, runNativeGdal, startGisTestServer } from '../test/gisTestServer.ts';

const { client, previewFile, exportTable } = await startGisTestServer();
const records = createExportRecords();

async function createFile(content, format) {
  const table = createExportTable(content, records, NOW);
  if (format === 'geojson') return JSON.stringify(table);
  return format === 'csv' ? serializeCsv(table) : exportTable(format, table);
}

describe.each(Object.entries(EXPORT_FORMATS))('%s', (format, { extension }) => {
  const fileName = `export.${extension}`;

  it('imports back unchanged', async () => {
    const preview = await previewFile(fileName, await createFile('compartments', format));
    expect(applyImport(preview, records.compartments)).toMatchObject({
      additions: [],
      updates: [],
      problems: [],
      unchangedCount: 5,
    });
    if (format === 'csv') return;

    const omitProvenance = (compartments) => new Set(compartments.map(({ id, importSnapshot, ...fields }) => fields));
    expect(omitProvenance(applyImport(preview).compartments)).toEqual(omitProvenance(records.compartments));
  });

  it.skipIf(!hasNativeGdal).each(['compartments', 'damage', 'actions'])(
    'opens in ogrinfo with all %s',
    async (content) => {
      const path = format === 'shp' ? `/vsizip/${fileName}` : fileName;
      const { output } = runNativeGdal('ogrinfo', ['-ro', '-al', path], {
        [fileName]: await createFile(content, format),
      });
      expect(output.match(/^OGRFeature/gm)).toHaveLength(records[content].length);
      for (const { id } of records[content]) expect(output).toContain(id);
      if (content === 'compartments') expect(output).toContain('<b>Mänty</b> & "kuusi"; ŠŽ 🌲');
      if (content === 'compartments') expect(output).toMatch(/isProtecte.* = (1|true)$/m);
      if (format !== 'csv') expect(output).toMatch(/WGS 84[^]*POLYGON \(+25\.12/);
    },
  );
});

it('escapes markup in KML', async () => {
  const text = String(await createFile('compartments', 'kml'));
  expect(text).toContain('<name>&lt;b&gt;&amp;</name>');
  expect(text).not.toContain('<b>');
});

it.each(['gpkg', 'shp', 'kml'])('writes an empty collection as %s', async (format) => {
  expect((await exportTable(format, { type: 'FeatureCollection', features: [] })).length).toBeGreaterThan(100);
});

it.each([
  ['dxf', { type: 'FeatureCollection', features: [] }, 'gpkg, shp or kml'],
  ['kml', { type: 'Feature' }, 'FeatureCollection'],
  ['kml', undefined, 'FeatureCollection'],
  [
    'shp',
    { type: 'FeatureCollection', features: [{ geometry: { type: 'Point', coordinates: [500000, 1] } }] },
    'Feature 1',
  ],
  ['gpkg', { type: 'FeatureCollection', features: [{}, { geometry: { type: 'Polygon' } }] }, 'Feature 2'],
])('refuses format %s with body %j', async (format, requestBody, expectedMessage) => {
  const response = await client.request('POST', `/exports?format=${format}`, requestBody);
  expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(expectedMessage) } });
});
