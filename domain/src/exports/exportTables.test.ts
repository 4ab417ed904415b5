import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { createCell, NOW } from '../imports/test/importFixtures.ts';
import { createExportTable } from './exportTables.ts';
import { unescapeFormula } from '../input/formulaEscaping.ts';
import { serializeCsv } from './serializeCsv.ts';
import { createExportRecords } from './test/exportFixtures.ts';

const records = createExportRecords();

function readCsvRows(table) {
  return Papa.parse(serializeCsv(table), { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
}

it("gives an action its compartments' boundaries and its value", () => {
  const [thinning, other] = createExportTable('actions', records, NOW).features;
  expect(thinning.properties).toMatchObject({
    compartments: expect.stringMatching(/^007, 12\.10[ab]$/),
    areaHa: 1.75,
    value: 5010,
  });
  expect(thinning.geometry.coordinates).toHaveLength(3);
  expect(other.geometry).toBeNull();
});

it('limits an action to its own area', () => {
  const actions = [{ ...records.actions[0], area: createCell(0, 0.5) }];
  const [{ properties, geometry }] = createExportTable('actions', { ...records, actions }, NOW).features;
  expect([properties.areaHa, geometry.type]).toEqual([0.29, 'Polygon']);
});

it('writes damage positions to CSV as numbers', () => {
  const rows = readCsvRows(createExportTable('damage', records, NOW));
  expect(rows).toMatchObject([
    { longitude: '-122.5', latitude: '49.25', compartment: '007', areaHa: '' },
    {},
    { areaHa: '0.58' },
  ]);
});

it('writes no CSV cell that starts a formula, and the escaping is reversible', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n \'",;1a') });
  const property = fc.property(textArbitrary, (note) => {
    const [row] = readCsvRows({ features: [{ properties: { number: '1', note } }] });
    expect(row.note).not.toMatch(/^\s*[=+\-@]/);
    expect(unescapeFormula(row.note)).toBe(note);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
