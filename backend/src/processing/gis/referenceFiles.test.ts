import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, it } from 'vitest';

import { createExportTable } from '@latvus/domain/exports/exportTables.ts';
import { applyImport, NOW } from '@latvus/domain/imports/test/importFixtures.ts';

import { getReferencePath, hasReferenceData } from '../../../../dev/test/referenceData.ts';
import { startGisTestServer } from './test/gisTestServer.ts';

const { previewFile, exportTable } = await startGisTestServer();

function previewReference(path) {
  return previewFile(basename(path), readFileSync(getReferencePath(path)));
}

function readCsvRows(path) {
  return readFileSync(getReferencePath(path), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));
}

function expectAreas(compartments, expectedAreasHa) {
  expect(compartments.map(({ areaM2 }) => areaM2 / 10_000)).toEqual(
    expectedAreasHa.map((areaHa) => expect.closeTo(areaHa, 5)),
  );
}

describe.skipIf(!hasReferenceData)('reference stand files', () => {
  it.each([
    ['evo/forest_stands.zip', 22, []],
    ['kootenay/blocks.zip', 3, []],
    ['stands/british-columbia.zip', 189, ['The area must be at least 0.01 ha.']],
    ['stands/estonia.geojson', 10, ['The boundary overlaps another compartment by more than 1%.']],
    ['stands/finnish-standard.xml', 60, []],
  ])('imports %s with the expected areas, and once only', async (path, unchangedCount, expectedMessages) => {
    const { compartments, problems } = applyImport(await previewReference(path));
    const areasHa = readCsvRows('expected-areas.csv')
      .filter(([file]) => file === path)
      .map((row) => Number(row[2]));
    expectAreas(
      compartments,
      areasHa.filter((areaHa) => areaHa >= 0.01),
    );
    expect(problems.map(({ message }) => message)).toEqual(expectedMessages);
    expect(applyImport(await previewReference(path), compartments)).toMatchObject({
      additions: [],
      updates: [],
      unchangedCount,
    });
  });

  it.each([
    ['estate', 120],
    ['sheet', 1840],
  ])('imports Nuuksio %s.geojson with the expected areas', async (name, rowCount) => {
    const { compartments } = applyImport(await previewReference(`nuuksio/${name}.geojson`));
    expectAreas(
      compartments,
      readCsvRows('nuuksio/expected.csv')
        .slice(0, rowCount)
        .map((row) => Number(row[2])),
    );
  });

  it("gives the Forest Centre's GeoPackage the attributes and boundaries of sheet.geojson", async () => {
    const { compartments } = applyImport(await previewReference('nuuksio/MV_L4132D.gpkg'));
    const sheet = await previewReference('nuuksio/sheet.geojson');
    const expectedRows = readCsvRows('nuuksio/expected.csv');
    const sheetOrder = expectedRows.map(([, standId]) => compartments.find(({ sourceId }) => sourceId === standId));
    expectAreas(
      sheetOrder,
      expectedRows.map((row) => Number(row[2])),
    );
    expect(sheetOrder).toMatchObject(
      sheet.features.map(({ properties: { number, siteClass, ...attributes } }) => ({
        ...attributes,
        siteClass: siteClass ?? 6,
      })),
    );
    expect(
      compartments.filter(({ fertilityClass, siteClass }) => fertilityClass === 7 && siteClass === 6),
    ).toHaveLength(205);
    expect(applyImport(sheet, compartments).additions).toHaveLength(0);
  });

  it.each(['gpkg', 'shp', 'kml'])('imports the estate back unchanged from %s', async (format) => {
    const { compartments } = applyImport(await previewReference('nuuksio/estate.geojson'));
    const preview = await previewFile(
      'export',
      await exportTable(format, createExportTable('compartments', { compartments, actions: [] }, NOW)),
    );
    const omitProvenance = ({ id, importSnapshot, ...fields }) => fields;
    expect(applyImport(preview).compartments.map(omitProvenance)).toEqual(compartments.map(omitProvenance));
  });

  it.each(['gpkg', 'shp', 'kml'])('finds no edit in a whole plan that was exported as %s', async (format) => {
    const { compartments } = applyImport(await previewReference('nuuksio/second-schema.gpkg'));
    const file = await exportTable(format, createExportTable('compartments', { compartments, actions: [] }, NOW));
    expect(applyImport(await previewFile('export', file), compartments)).toMatchObject({
      unchangedCount: 120,
      problems: [],
    });
  });

  it('matches the estate again after rounding to 6 decimals, and after moving a vertex by 0.5 m', async () => {
    const preview = await previewReference('nuuksio/estate.geojson');
    const { compartments } = applyImport(preview);
    const rounded = JSON.parse(JSON.stringify(preview), (_key, value) =>
      typeof value === 'number' ? Number(value.toFixed(6)) : value,
    );
    expect(applyImport(rounded, compartments).unchangedCount).toBe(120);
    const moved = structuredClone(preview);
    moved.features[28].geometry.coordinates[0][3][1] += 0.5 / 111_400;
    expect(applyImport(moved, compartments)).toMatchObject({ additions: [], updates: [{ record: { number: '29' } }] });
  });

  it("updates Evo's stands from its CSV", async () => {
    const { compartments } = applyImport(await previewReference('evo/forest_stands.zip'));
    const plan = applyImport(await previewReference('evo/rautjarvi_1994.csv'), compartments, {
      defaultInventoryYear: 1994,
    });
    expect(plan.updates).toHaveLength(22);
    expect(plan.compartments.find(({ number }) => number === '403')).toMatchObject({
      ageYears: 130,
      volumeM3Ha: 271,
      species: 'pine',
      inventoryYear: 1994,
    });
    expect(plan.problems.filter(({ outcome }) => outcome === 'skipped')).toHaveLength(22);
  });
});
