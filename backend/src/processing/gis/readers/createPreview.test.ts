import { unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { applyImport, createCell, createFeatures, UNIT_RING } from '@latvus/domain/imports/test/importFixtures.ts';

import { getTemporaryRoot } from '../../../platform/dataDirectories.ts';
import { hasNativeGdal, runNativeGdal, startGisTestServer } from '../test/gisTestServer.ts';

const { server, requestPreview, previewFile, exportTable } = await startGisTestServer();

const GRID_RING = UNIT_RING.map(([x, y]) => [500_000 + 100 * x, 6_900_000 + 100 * y]);

function createCollection(rows, members = {}) {
  return { type: 'FeatureCollection', name: 'stands', ...members, features: createFeatures(rows) };
}

function createGridGeoJson(members?) {
  return JSON.stringify(createCollection([{ geometry: { type: 'Polygon', coordinates: [GRID_RING] } }], members));
}

async function createShapefileParts(rows) {
  return unzipSync(await exportTable('shp', createCollection(rows)));
}

function expectGridOrigin({ features }) {
  expect(features[0].geometry.coordinates[0][0]).toEqual([expect.closeTo(27, 9), expect.closeTo(62.2317, 3)]);
}

async function expectRefusal(responsePromise, status, code, messagePart = '') {
  expect(await responsePromise).toMatchObject({
    status,
    body: { code, message: expect.stringContaining(messagePart) },
  });
}

describe('formats', () => {
  it('reads GeoJSON with a byte order mark, reports unreadable rows and stores nothing', async () => {
    const label = { type: 'Point', coordinates: [25, 61] };
    const collection = createCollection([
      { Kuvio: 1, tags: { wet: true } },
      { geometry: { type: 'Polygon', coordinates: [['x']] } },
      { geometry: { type: 'Polygon', coordinates: [GRID_RING] } },
      { geometry: { type: 'GeometryCollection', geometries: [label, createCell(3)] } },
    ]);
    const preview = await previewFile('upload', `\uFEFF${JSON.stringify(collection)}`);
    expect(preview).toMatchObject({ columns: ['Kuvio', 'tags'], suggestedMapping: { number: 'Kuvio' }, warnings: [] });
    expect(preview.features.map(({ geometry }) => geometry)).toEqual([createCell(0), null, null, createCell(3)]);
    expect(Object.keys(preview.rowErrors)).toEqual(['1', '2']);
    await expect.poll(() => readdirSync(getTemporaryRoot(server.context.settings.dataDirectory))).toEqual([]);
  });

  it('reads a KMZ with folders, altitudes and schema data in its declared encoding', async () => {
    const coordinates = createCell(0)
      .coordinates[0].map((position) => `${position.join(', ')},0`)
      .join('\n');
    const kml = `<?xml version="1.0" encoding="ISO-8859-1"?><kml><Folder><name>Farm</name><Placemark><name>4</name>
      <description><![CDATA[A & B]]></description>
      <ExtendedData><SchemaData><SimpleData name="Puulaji">Mänty</SimpleData></SchemaData></ExtendedData>
      <MultiGeometry><Point><coordinates>25,61</coordinates></Point><Polygon><outerBoundaryIs><LinearRing>
      <coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon></MultiGeometry>
      </Placemark></Folder></kml>`;
    const { compartments } = applyImport(
      await previewFile('farm.kmz', zipSync({ 'doc.kml': Buffer.from(kml, 'latin1') })),
    );
    expect(compartments).toMatchObject([{ number: '4', species: 'pine', note: 'A & B', geometry: createCell(0) }]);
  });

  it('reads the current tree stand of Finnish standard XML', async () => {
    const createTreeStand = (type, year, age) =>
      `<TreeStandDataDate type="${type}" date="${year}-01-01"><TreeStandSummary><MeanAge>${age}</MeanAge></TreeStandSummary></TreeStandDataDate>`;
    const xml = `<ForestPropertyData><st:Stand id="16687087"><StandBasicData><StandNumber>5</StandNumber>
      <StandNumberExtension>1</StandNumberExtension><MainTreeSpecies>4</MainTreeSpecies>
      <CuttingRestriction>9</CuttingRestriction><gml:Polygon srsName="EPSG:3067"><exterior><LinearRing>
      <posList>${GRID_RING.flat().join(' ')}</posList></LinearRing></exterior></gml:Polygon></StandBasicData>
      ${createTreeStand(2, 2022, 40)}${createTreeStand(3, 2032, 50)}</st:Stand></ForestPropertyData>`;
    const preview = await previewFile('stands.xml', xml);
    expectGridOrigin(preview);
    expect(applyImport(preview).compartments).toMatchObject([
      {
        number: '5.1',
        species: 'birch',
        ageYears: 40,
        inventoryYear: 2022,
        volumeM3Ha: null,
        isProtected: true,
        sourceId: '16687087',
      },
    ]);
  });

  it.each(['gpkg', 'shp'])('prefers the polygon layer of a %s file and reads another on request', async (format) => {
    const bytes = await exportTable(
      format,
      createCollection([{ n: 1, geometry: { type: 'Point', coordinates: [25, 61] } }, { n: 2 }]),
    );
    expect(await previewFile('upload', bytes)).toMatchObject({
      layerName: 'stands_areas',
      layerNames: expect.arrayContaining(['stands_points']),
      warnings: [expect.stringContaining('2 layers')],
    });
    const { features } = await previewFile('upload', bytes, { sourceLayerName: 'stands_points' });
    expect(features).toMatchObject([{ geometry: { type: 'Point', coordinates: [25, 61] } }]);
    await expectRefusal(
      requestPreview('upload', bytes, { sourceLayerName: 'roads' }),
      422,
      'unknownLayer',
      'stands_areas',
    );
  });

  it('finds a Shapefile with upper-case names in a subdirectory', async () => {
    const entries = Object.entries(await createShapefileParts([{ number: '9' }])).flatMap(([name, bytes]) => [
      [`Metsä/${name.toUpperCase()}`, bytes],
      [`__MACOSX/Metsä/._${name}`, new Uint8Array(10)],
    ]);
    const preview = await previewFile('stands.zip', zipSync(Object.fromEntries(entries)));
    expect(applyImport(preview).compartments).toMatchObject([{ number: '9', geometry: createCell(0) }]);
  });

  it.skipIf(!hasNativeGdal).each([
    ['CURVEPOLYGON(CIRCULARSTRING(500000 6900000,500200 6900000,500000 6900000))', 3.14],
    [`POLYGON ZM((${GRID_RING.map((position) => `${position.join(' ')} 5 6`)}))`, 1],
  ])('reads %s from a zipped GeoPackage in WAL mode', async (wkt, areaHa) => {
    const options = ['--config', 'OGR_SQLITE_JOURNAL', 'WAL', '-a_srs', 'EPSG:3067', 'stands.gpkg', 'stands.csv'];
    const { directory } = runNativeGdal('ogr2ogr', options, { 'stands.csv': `WKT,number\n"${wkt}",8\n` });
    const archive = zipSync({ 'stands.gpkg': readFileSync(join(directory, 'stands.gpkg')) });
    expect(applyImport(await previewFile('stands.zip', archive)).compartments).toMatchObject([{ number: '8', areaHa }]);
  });
});

describe('coordinate systems', () => {
  it('reads the crs member of GeoJSON', async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3067' } };
    expectGridOrigin(await previewFile('stands.geojson', createGridGeoJson({ crs })));
  });

  it('asks for the system of projected GeoJSON that names none', async () => {
    await expectRefusal(requestPreview('stands.geojson', createGridGeoJson()), 422, 'crsRequired');
    await expectRefusal(requestPreview('stands.geojson', createGridGeoJson(), { crs: '999999' }), 422, 'crsRequired');
    expect((await requestPreview('stands.geojson', createGridGeoJson(), { crs: '+proj=utm' })).status).toBe(400);
    expectGridOrigin(await previewFile('stands.geojson', createGridGeoJson(), { crs: 'epsg:3067' }));
  });

  it('asks for the system of a Shapefile without .prj, even when its coordinates look like degrees', async () => {
    const { 'stands.prj': projection, ...parts } = await createShapefileParts([{ number: '1' }]);
    await expectRefusal(requestPreview('stands.zip', zipSync(parts)), 422, 'crsRequired');
    const preview = await previewFile('stands.zip', zipSync(parts), { crs: 'EPSG:4326' });
    expect(applyImport(preview).compartments).toMatchObject([{ geometry: createCell(0) }]);
  });

  it.skipIf(!hasNativeGdal).each([2393, 3006, 3021, 27700, 2927])(
    'inverts the projection and datum of EPSG:%i',
    async (code) => {
      const [east, north] = { 2393: [0, 0], 27700: [-27, -9], 2927: [-147, -15] }[code] ?? [-10, 0];
      const ring = createCell(0).coordinates[0].map(([longitude, latitude]) => [longitude + east, latitude + north]);
      const geometry = { type: 'Polygon', coordinates: [ring] };
      const files = { 'stands.geojson': JSON.stringify(createCollection([{ number: '1', geometry }])) };
      const { directory } = runNativeGdal(
        'ogr2ogr',
        ['-t_srs', `EPSG:${code}`, 'stands.shp.zip', 'stands.geojson'],
        files,
      );
      const { features } = await previewFile('stands.zip', readFileSync(join(directory, 'stands.shp.zip')));
      expect(features[0].geometry.coordinates[0][0]).toEqual(ring[0].map((degrees) => expect.closeTo(degrees, 6)));
    },
  );
});

describe('encodings', () => {
  it.each([
    ['windows-1252', Buffer.from('Kuvio;Note\n1;M\xE4nty \x80\x9A', 'latin1')],
    ['utf-16le', Buffer.from('\uFEFFKuvio\tNote\n1\tMänty €š', 'utf16le')],
  ])('asks for the encoding of a CSV in %s', async (encoding, bytes) => {
    await expectRefusal(requestPreview('stands.csv', bytes), 422, 'encodingRequired', 'UTF-8');
    expect((await previewFile('stands.csv', bytes, { encoding })).features[0].properties.Note).toBe('Mänty €š');
  });

  it('asks for the encoding of a Shapefile unless its .cpg fits', async () => {
    const { 'stands.cpg': codePage, ...parts } = await createShapefileParts([{ species: 'M#nty' }]);
    parts['stands.dbf'][parts['stands.dbf'].lastIndexOf('#'.charCodeAt(0))] = 0xe4;
    await expectRefusal(requestPreview('a.zip', zipSync(parts)), 422, 'encodingRequired');
    await expectRefusal(
      requestPreview('a.zip', zipSync({ ...parts, 'stands.cpg': codePage })),
      422,
      'encodingRequired',
    );
    for (const preview of [
      await previewFile('a.zip', zipSync(parts), { encoding: 'latin1' }),
      await previewFile('a.zip', zipSync(parts), { encoding: 'windows-1257' }),
      await previewFile('a.zip', zipSync({ ...parts, 'stands.cpg': Buffer.from('1252') })),
    ]) {
      expect(preview.features[0].properties).toEqual({ species: 'Mänty' });
    }
  });

  it('asks for the encoding of a Shapefile in which only a column name is not UTF-8', async () => {
    const parts = await createShapefileParts([{ IKQ: 5 }]);
    parts['stands.dbf'][parts['stands.dbf'].lastIndexOf('Q'.charCodeAt(0))] = 0xc4;
    await expectRefusal(requestPreview('a.zip', zipSync(parts)), 422, 'encodingRequired');
    expect((await previewFile('a.zip', zipSync(parts), { encoding: 'windows-1252' })).columns).toEqual(['IKÄ']);
  });
});

describe('bad input', () => {
  const VRT =
    '<OGRVRTDataSource><OGRVRTLayer name="a"><SrcDataSource>a.csv</SrcDataSource></OGRVRTLayer></OGRVRTDataSource>';

  it.each([
    ['a.geojson', '', 'emptyFile'],
    ['a.geojson', '{"type":"FeatureCollection","features":[]}', 'emptyFile'],
    ['a.geojson', '{"type":"FeatureCollection","features":[{', 'invalidFile'],
    ['a.json', '[1]', 'invalidFile'],
    ['a.kml', '<kml><Placemark></Placemark><Placemark>', 'invalidFile'],
    ['a.kml', '<!DOCTYPE kml [<!ENTITY e "text">]><kml><Placemark><name>&e;</name></Placemark></kml>', 'invalidFile'],
    ['a.gpkg', 'SQLite format 3\0 truncated', 'invalidFile'],
    ['a.zip', 'PK\x03\x04 truncated', 'invalidFile'],
    ['a.gpkg', VRT, 'unsupportedFormat'],
    ['a.zip', zipSync({ 'a.shp': Buffer.from(VRT) }), 'invalidFile'],
    ['a.shp', 'any content', 'unsupportedFormat'],
    ['a.xls', 'any content', 'unsupportedFormat'],
    ['a.xlsx', 'any content', 'invalidFile'],
  ])('refuses %s (case %#)', async (fileName, content, expectedCode) => {
    await expectRefusal(requestPreview(fileName, content), 422, expectedCode);
  });

  it.each(['shp', 'shx', 'dbf'])('refuses a Shapefile whose .%s is truncated', async (extension) => {
    const parts = await createShapefileParts([{ number: '1' }, { number: '2' }]);
    const fileName = `stands.${extension}`;
    const archive = zipSync({ ...parts, [fileName]: parts[fileName].slice(0, -8) });
    await expectRefusal(requestPreview('a.zip', archive), 422, 'invalidFile');
  });

  it.each([
    ['a.csv', (rowCount) => `number,age\n${'1,2\n'.repeat(rowCount)}`],
    ['a.kml', (rowCount) => `<kml>${'<Placemark/>'.repeat(rowCount)}</kml>`],
    ['a.geojson', (rowCount) => JSON.stringify(createCollection(Array(rowCount).fill({})))],
    ['a.gpkg', (rowCount) => exportTable('gpkg', createCollection(Array(rowCount).fill({ geometry: null })))],
    ['a.zip', (rowCount) => exportTable('shp', createCollection(Array(rowCount).fill({ geometry: null })))],
  ])('reads 5,000 rows of %s and refuses 5,001', async (fileName, createContent) => {
    expect((await previewFile(fileName, await createContent(5000))).features).toHaveLength(5000);
    await expectRefusal(requestPreview(fileName, await createContent(5001)), 413, 'fileTooLarge', '5,000');
  });

  it.each([
    [2 ** 30 + 1, 413, 'fileTooLarge'],
    [10, 422, 'invalidFile'],
  ])('refuses an archive entry that declares %i bytes', async (declaredByteCount, status, code) => {
    const archive = Buffer.from(zipSync({ 'a.csv': new Uint8Array(100_000) }));
    archive.writeUInt32LE(declaredByteCount, archive.lastIndexOf('PK\x01\x02') + 24);
    await expectRefusal(requestPreview('a.zip', archive), status, code);
  });

  it.each([
    ['a.geojson', '{"coordinates":[[', '[1,2],', '20,000 points'],
    ['a.csv', '"', '1\n2\n3\n4\n', '5,000 rows'],
  ])('refuses a very long %s before parsing it', async (fileName, prefix, repeatedText, expectedMessage) => {
    const responsePromise = requestPreview(fileName, prefix + repeatedText.repeat(600_000));
    await expectRefusal(responsePromise, 413, 'fileTooLarge', expectedMessage);
  });

  it('does not send a geometry that is far past the vertex limit', async () => {
    const geometry = { type: 'Polygon', coordinates: [Array(50_000).fill([25, 61])] };
    const preview = await previewFile('a.geojson', JSON.stringify(createCollection([{ geometry }])));
    expect(preview).toMatchObject({
      features: [{ geometry: null }],
      rowErrors: { 0: expect.stringContaining('20,000') },
    });
  });
});
