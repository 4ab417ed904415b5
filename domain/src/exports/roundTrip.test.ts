import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createExportTable } from './exportTables.ts';
import { serializeCsv } from './serializeCsv.ts';
import { createRecord } from '../records/createRecord.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';
import { parseRowFingerprints, serializeRowFingerprints } from '../imports/cellFingerprints.ts';
import { IMPORT_FIELDS } from '../imports/importPreview.ts';
import {
  applyImport,
  createBoundaryPreview,
  createCell,
  createCompartments,
  createCsvPreview,
  listValues,
  NOW,
} from '../imports/test/importFixtures.ts';

const hasLibreOffice = spawnSync('soffice', ['--version']).status === 0;

const saved = createCompartments(
  [1, 2, 3].map((number) => ({ number, age: 80, volume: 300, sawlog: 200, note: 'Wet' })),
);

/** `edits` replaces cells, by row index. */
function exportRows(compartments, edits = {}, actions = []) {
  const { features } = createExportTable('compartments', { compartments, actions }, NOW);
  return features.map(({ geometry, properties }, rowIndex) => ({ ...properties, geometry, ...edits[rowIndex] }));
}

function formatCsv(rows) {
  return serializeCsv({ features: rows.map(({ geometry, ...properties }) => ({ properties })) });
}

function previewAsCsv(rows) {
  return createCsvPreview(formatCsv(rows));
}

it('keys the fingerprint of each field differently', () => {
  const filled = { ...saved[0], ...Object.fromEntries(IMPORT_FIELDS.map((field) => [field, 1])) };
  expect(Object.keys(parseRowFingerprints(serializeRowFingerprints(filled)))).toEqual(['geometry', ...IMPORT_FIELDS]);
});

describe.each([
  ['CSV', previewAsCsv],
  ['GeoJSON', createBoundaryPreview],
])('an exported %s file', (_, createPreview) => {
  it("applies only the edited cell, and keeps a colleague's edit", () => {
    const edited = { ...saved[0], volumeM3Ha: 120, isProtected: true, note: 'Nest' };
    const plan = applyImport(createPreview(exportRows(saved, { 1: { ageYears: 85 } })), [edited, saved[1], saved[2]]);
    expect(plan).toMatchObject({
      problems: [],
      updates: [{ updatedFields: ['ageYears'], record: { number: '2', ageYears: 85 } }],
    });
    expect(plan.compartments[0]).toBe(edited);
  });

  it('changes no field whose column has been deleted', () => {
    const rows = exportRows(saved).map(({ sourceId, note, volumeM3Ha, sawlogM3Ha, ageYears, ...row }) => row);
    expect(applyImport(createPreview(rows), saved)).toMatchObject({ problems: [], updates: [] });
  });

  it('does not bring a deleted compartment back', () => {
    const plan = applyImport(createPreview(exportRows(saved)), saved.slice(1));
    expect(plan).toMatchObject({
      additions: [],
      updates: [],
      problems: [{ outcome: 'skipped', message: expect.stringContaining('deleted') }],
    });
  });

  it('does not regrow a felled compartment, even when its measured volume is corrected', () => {
    const { id, areaM2 } = saved[0];
    const actions = [
      createRecord('action', {
        id,
        propertyId: id,
        updatedAt: NOW.toISOString(),
        plannedYear: 2027,
        volumeM3: 175,
        pricePerM3: 0,
        type: 'finalFelling',
        status: 'done',
        completedAt: '2027-05-01T00:00:00.000Z',
        compartmentIds: [id],
        removals: [{ compartmentId: id, volumeM3Ha: 300, areaM2 }],
      }),
    ];
    const rows = exportRows(saved, { 0: { volumeM3Ha: 330 } }, actions);
    expect(rows[0]).toMatchObject({ ageYears: 80, currentAgeYears: 0, currentVolumeM3Ha: 0 });
    const { compartments } = applyImport(createPreview(rows), saved);
    expect(compartments[0]).toMatchObject({ volumeM3Ha: 330, sawlogM3Ha: 220 });
    expect(createTimberLookup(actions, NOW)(compartments[0]).volumeM3Ha).toBe(0);
    expect(applyImport(createPreview(rows), compartments)).toMatchObject({ updates: [], problems: [] });
  });

  it('empties a cell and replaces a note', () => {
    const plan = applyImport(
      createPreview(exportRows(saved, { 0: { ageYears: null, note: 'Dry' }, 1: { note: '' } })),
      saved,
    );
    expect(plan).toMatchObject({ problems: [], compartments: [{ ageYears: null, note: 'Dry' }, { note: '' }, {}] });
  });

  it('reports a cell that was edited on both sides, and loses no note or protection', () => {
    const base = { ...saved[0], isProtected: true };
    const rows = exportRows([base], { 0: { ageYears: 85, note: 'Dry', isProtected: null } });
    const plan = applyImport(createPreview(rows), [{ ...base, ageYears: 82, note: 'Nest' }]);
    expect(plan.compartments).toMatchObject([{ ageYears: 85, note: 'Nest\nDry', isProtected: true }]);
    expect(plan.problems.map(({ message }) => message).join()).toMatch(
      /Age was also changed.*added below.*Protected is empty/,
    );
  });
});

it('applies a boundary from the file unless it has been edited since the export', () => {
  const rows = exportRows(saved, { 1: { geometry: createCell(1, 0.9) } });
  const reshaped = prepareRecord('compartment', { ...saved[0], geometry: createCell(0, 0.7) });
  const plan = applyImport(createBoundaryPreview(rows), [reshaped, saved[1], saved[2]]);
  expect(listValues(plan, 'geometry')).toEqual([reshaped.geometry, createCell(1, 0.9), saved[2].geometry]);
});

it('warns that an export without fingerprints replaces later edits', () => {
  const rows = exportRows(saved).map(({ checksums, ...row }) => row);
  const { problems } = applyImport(previewAsCsv(rows), [{ ...saved[0], ageYears: 5 }, ...saved.slice(1)]);
  expect(problems).toMatchObject([{ rowNumber: 2, message: expect.stringContaining('replaces edits') }]);
});

describe("another property's table", () => {
  const others = createCompartments(
    [0.3, 0.5, 1].map((widthFraction, index) => ({ geometry: createCell(index, widthFraction) })),
  );

  it.each([
    ['with fingerprints', exportRows(saved)],
    ['from release 1.0.0', exportRows(saved).map(({ checksums, ...row }) => row)],
  ])('is refused when it is an export %s', (_, rows) => {
    expect(applyImport(previewAsCsv(rows), others)).toMatchObject({
      updates: [],
      propertyWarning: { key: 'imports:property.otherExport' },
    });
  });

  it.each(['number,areaHa,age\n1,0.58,5\n2,0.58,5\n3,0.58,5', 'number,age\n3,5\n4,5\n5,5'])(
    'is questioned when it is %j',
    (text) => {
      expect(applyImport(createCsvPreview(text), others).propertyWarning).toMatchObject({
        parameters: { mismatchCount: 2, total: 3 },
      });
    },
  );
});

describe('a CSV that a spreadsheet has saved', () => {
  const numbers = ['1-2', '1.2.3', '007', '10.1', '12.1', '12.10'];
  const compartments = createCompartments(
    numbers.map((number, index) => ({
      number,
      height: 18.5,
      volume: 1.125,
      age: 40,
      sourceId: `00123456789012345678${index}`,
      inventoryDate: '2026-05-04',
    })),
  );

  it.each([
    [0, 'number', '1.helmi'],
    [1, 'number', '1.2.2003'],
    [2, 'number', '7'],
    [3, 'number', '10.tammi'],
    [3, 'number', '10.01.2027'],
    [3, 'number', '46397'],
    [4, 'number', '12,1'],
    [5, 'number', '12.1'],
    [5, 'number', '12-Oct'],
    [0, 'meanHeightM', '18.touko'],
    [0, 'volumeM3Ha', '1,125'],
  ])('keeps row %d when its %s becomes %s', (rowIndex, column, text) => {
    const rows = exportRows(compartments, { [rowIndex]: { [column]: text } });
    expect(applyImport(previewAsCsv(rows), compartments)).toMatchObject({ updates: [], problems: [] });
  });

  it('applies a new number, and reports one that has become a date', () => {
    const plan = applyImport(
      previewAsCsv(exportRows(saved, { 0: { number: '13,1' }, 1: { number: '11.maalis' } })),
      saved,
    );
    expect(listValues(plan, 'number')).toEqual(['13.1', '2', '3']);
    expect(plan.problems).toMatchObject([{ outcome: 'ignored', subject: '11.maalis' }]);
  });

  // Filter options: delimiter, quote, UTF-8, first row, column types, language, quoted text, detection of dates.
  it.skipIf(!hasLibreOffice).each([
    ['Finnish', 1035],
    ['English', 1033],
  ])(
    'changes only the edited cell after LibreOffice in Finnish has read it as %s',
    { timeout: 120_000 },
    (_, languageId) => {
      const directory = mkdtempSync(join(tmpdir(), 'latvus-spreadsheet-'));
      onTestFinished(() => rmSync(directory, { recursive: true }));
      mkdirSync(join(directory, 'user'));
      writeFileSync(
        join(directory, 'user/registrymodifications.xcu'),
        `<oor:items xmlns:oor="http://openoffice.org/2001/registry"><item oor:path="/org.openoffice.Setup/L10N">
        <prop oor:name="ooSetupSystemLocale" oor:op="fuse"><value>fi-FI</value></prop></item></oor:items>`,
      );
      writeFileSync(join(directory, 'export.csv'), formatCsv(exportRows(compartments, { 2: { ageYears: 45 } })));
      const filters = [
        `--infilter=CSV:44,34,76,1,,${languageId},false,true`,
        '--convert-to',
        'csv:Text - txt - csv (StarCalc):59,34,76',
      ];
      execFileSync(
        'soffice',
        [`-env:UserInstallation=file://${directory}`, '--headless', ...filters, '--outdir', 'output', 'export.csv'],
        { cwd: directory, stdio: 'ignore' },
      );

      const preview = createCsvPreview(readFileSync(join(directory, 'output/export.csv'), 'utf8'));
      expect(preview.features[2].properties.number).toBe('7');
      const plan = applyImport(preview, compartments);
      expect(listValues(plan, 'number')).toEqual(numbers);
      expect(plan.updates).toMatchObject([{ updatedFields: ['ageYears'] }]);
    },
  );
});
