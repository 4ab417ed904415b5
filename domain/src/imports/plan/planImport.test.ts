import { describe, expect, it } from 'vitest';

import { isMeasuredBefore } from '../../timber/cuttingHistory.ts';
import { applyImport, createCell, createCompartments, createCsvPreview, importRows } from '../test/importFixtures.ts';

describe('first import', () => {
  it('imports the valid rows and lists the others', () => {
    const [a, b, c, d] = createCell(1).coordinates[0];
    const { compartments, problems } = importRows([
      { number: '1' },
      { number: '2', geometry: { type: 'Polygon', coordinates: [[a, c, b, d, a]] } },
      { number: '3', geometry: createCell(2, 0.001) },
      { number: '4', geometry: { type: 'Point', coordinates: a } },
      { number: '5', geometry: null },
      { number: '6', geometry: createCell(0) },
    ]);
    expect(compartments).toMatchObject([
      { number: '1', areaHa: 0.58, ageYears: null, species: null, inventoryYear: null },
    ]);
    expect(problems.map(({ rowNumber, outcome, message }) => [rowNumber, outcome, message])).toEqual([
      [2, 'skipped', 'The boundary crosses itself.'],
      [3, 'skipped', 'The area must be at least 0.01 ha.'],
      [4, 'skipped', 'The row is a point, not an area.'],
      [5, 'skipped', 'The row has no boundary.'],
      [6, 'skipped', 'An earlier row has the same boundary.'],
    ]);
  });

  it('reports a value that fits no field and keeps it in the note', () => {
    const { compartments, problems } = importRows([{ number: 1, siteClass: 7, species: 'XZ', age: 40, note: 'Rocky' }]);
    const note = 'Rocky\nMain species in the imported file: XZ\nSite class in the imported file: 7';
    expect(compartments).toMatchObject([{ siteClass: null, species: null, ageYears: 40, note }]);
    expect(problems).toMatchObject([
      { subject: 'XZ' },
      { rowNumber: 1, outcome: 'ignored', message: expect.stringContaining('between 1 and 6') },
    ]);
  });

  it('applies species overrides', () => {
    const speciesOverrides = new Map([['xz', 'birch']]);
    const { compartments } = importRows([{ species: 'XZ' }, { species: 'Kuusi' }], [], { speciesOverrides });
    expect(compartments).toMatchObject([{ species: 'birch' }, { species: 'spruce' }]);
  });

  it('gives unnumbered rows numbers that neither the property nor the file uses', () => {
    const existing = createCompartments([{ number: '1', geometry: createCell(50) }]);
    const { compartments } = importRows([{}, { number: '2' }, {}], existing);
    expect(compartments.map(({ number }) => number)).toEqual(['1', '3', '2', '4']);
  });

  it('dates an age by its column, else by the default year, else by the current year', () => {
    const rows = [{ Vanus: 64.25, 'Taks. aeg': '28.04.2009' }, { Vanus: 10 }, {}];
    const listYears = (settings) => importRows(rows, [], settings).compartments.map((record) => record.inventoryYear);
    expect(listYears({})).toEqual([2009, 2027, null]);
    expect(listYears({ defaultInventoryYear: 1994 })).toEqual([2009, 1994, null]);
    expect(importRows(rows).undatedRowCount).toBe(1);
  });

  it.each([2019, '2019-05-14', '5/14/2019', '20190514', '43599'])('reads the inventory date %s', (inventoryDate) => {
    expect(importRows([{ inventoryDate }]).compartments).toMatchObject([{ inventoryYear: 2019 }]);
  });

  it('stops adding at 5,000 compartments and still updates', () => {
    const existing = createCompartments(Array.from({ length: 4999 }, () => ({})));
    const plan = importRows([{ geometry: createCell(6000) }, { geometry: createCell(6001) }, { age: 5 }], existing);
    expect([plan.additions.length, plan.updates.length]).toEqual([1, 1]);
    expect(plan.problems).toMatchObject([{ rowNumber: 2, message: 'A property can have at most 5,000 compartments.' }]);
  });
});

describe('second import', () => {
  it('changes nothing, even a year later', () => {
    const rows = [{ age: 70, siteClass: 7, note: 'Wet' }, { sourceId: 'A' }, { sourceId: 'A' }, { sourceId: 3 }];
    const plan = importRows(rows, createCompartments(rows), {}, new Date('2028-06-01'));
    expect(plan).toMatchObject({ additions: [], updates: [], unchangedCount: 4 });
  });

  it('takes a value that a file format has rounded as unchanged', () => {
    expect(importRows([{ height: 1.931 }], createCompartments([{ height: 1.9310000000000003 }])).updates).toEqual([]);
  });

  it('matches on sourceId when the boundary has moved', () => {
    const existing = createCompartments([{ sourceId: '38778141', age: 70 }]);
    const { compartments } = importRows([{ sourceId: 38778141, geometry: createCell(9) }], existing);
    expect(compartments).toMatchObject([{ id: existing[0].id, geometry: createCell(9), ageYears: 70 }]);
  });

  it('matches a counter id only at the same location', () => {
    const existing = createCompartments([{ id: 1 }, { id: 2 }]);
    const plan = importRows(
      [
        { id: 1, geometry: createCell(0, 0.8) },
        { id: 2, geometry: createCell(9) },
      ],
      existing,
    );
    expect(plan.updates).toMatchObject([{ record: { id: existing[0].id } }]);
    expect(plan.additions).toHaveLength(1);
  });

  it('matches a boundary that is reversed, rotated and rounded, and keeps the stored one', () => {
    const [a, b, c, d] = createCell(0).coordinates[0].map((position) => position.map((value) => +value.toFixed(7)));
    const plan = importRows(
      [{ geometry: { type: 'MultiPolygon', coordinates: [[[c, b, a, d, c]]] } }],
      createCompartments([{}]),
    );
    expect(plan).toMatchObject({ additions: [], updates: [], unchangedCount: 1 });
  });

  it('does not make an undated file count as newer than a felling', () => {
    const [felled] = createCompartments([{ age: 0, volume: 0 }]);
    const { compartments } = importRows(
      [{ age: 90, volume: 300 }],
      [{ ...felled, volumeEnteredAt: '2027-03-02T00:00:00.000Z' }],
    );
    expect(
      isMeasuredBefore(compartments[0], 'volumeEnteredAt', {
        type: 'finalFelling',
        completedAt: '2027-03-01T00:00:00.000Z',
      }),
    ).toBe(true);
  });

  it("replaces the earlier file's note", () => {
    expect(importRows([{ note: 'Dry' }], createCompartments([{ note: 'Wet' }])).compartments).toMatchObject([
      { note: 'Dry' },
    ]);
  });

  it('keeps notes and newer values that were entered in the field', () => {
    const existing = [{ ...createCompartments([{ age: 0, volume: 0, inventoryYear: 2027 }])[0], note: 'Felled' }];
    const { compartments, problems } = importRows(
      [{ age: 90, volume: 300, inventoryYear: 2020, note: 'Mature' }],
      existing,
    );
    expect(compartments).toMatchObject([{ ageYears: 0, volumeM3Ha: 0, inventoryYear: 2027, note: 'Felled\nMature' }]);
    expect(problems[0].message).toContain('older than the saved ones');
  });
});

describe('CSV import', () => {
  it('updates by number and leaves fields with empty cells alone', () => {
    const existing = createCompartments([{ number: '007', age: 5, volume: 10 }, { number: '12.1' }, { number: '3A' }]);
    const { compartments } = applyImport(
      createCsvPreview('Kuvio;Ikä;Tilavuus\n7;60;\n12,1;N/A;1 250,5\n3a;8;-'),
      existing,
    );
    expect(compartments).toMatchObject([
      { number: '007', ageYears: 60, volumeM3Ha: 10 },
      { number: '12.1', ageYears: null, volumeM3Ha: 1250.5 },
      { number: '3A', ageYears: 8, volumeM3Ha: null },
    ]);
  });

  it('recognises a saved note whose letters the file has decomposed', () => {
    const preview = createCsvPreview('number,note\n1,Märkä'.normalize('NFD'));
    expect(applyImport(preview, createCompartments([{ note: 'Märkä' }])).compartments).toMatchObject([
      { note: 'Märkä' },
    ]);
  });

  it('reports an empty cell and a note that it adds below the saved one', () => {
    const plan = applyImport(
      createCsvPreview('number,age,note\n1,,Dry'),
      createCompartments([{ age: 5, note: 'Wet' }]),
    );
    expect(plan.compartments).toMatchObject([{ ageYears: 5, note: 'Wet\nDry' }]);
    expect(plan.problems.map(({ message }) => message).join()).toMatch(/added below.*Age is empty/);
  });

  it('applies a row that is dated before the year that an undated import assumed', () => {
    const plan = applyImport(
      createCsvPreview('number,age,volume,inventoryYear\n1,40,150,2020'),
      createCompartments([{ age: 50, volume: 200 }]),
    );
    expect(plan).toMatchObject({
      problems: [],
      compartments: [{ ageYears: 40, volumeM3Ha: 150, inventoryYear: 2020 }],
    });
  });

  it('overwrites nothing for an ambiguous or unknown number', () => {
    const existing = createCompartments([{ number: '1' }, { number: '1' }, { number: '2' }]);
    const plan = applyImport(createCsvPreview('number,age\n1,10\n2,20\n2,30\n9,40\n,50'), existing);
    expect(plan.compartments).toEqual(existing);
    expect(plan.problems.map(({ rowNumber, message }) => [rowNumber, message])).toEqual([
      [2, 'The row fits several compartments, so none of them is changed.'],
      [3, 'Several rows describe the same compartment, so it is not changed.'],
      [4, 'Several rows describe the same compartment, so it is not changed.'],
      [5, 'No compartment has the row’s number or stand id.'],
      [6, 'The row has no compartment number.'],
    ]);
  });

  it('resolves a repeated number by the stand id', () => {
    const existing = createCompartments([
      { number: '1', sourceId: 'a' },
      { number: '1', sourceId: 'b' },
    ]);
    const { compartments } = applyImport(createCsvPreview('number,standid,age\n1,b,10'), existing);
    expect(compartments).toMatchObject([{ ageYears: null }, { ageYears: 10 }]);
  });

  it.each([
    ['1,250', '22,5', 1.25],
    ['1,250', '22.5', 1250],
    ['1,250', '22', null],
    ['1.250', '22,5', 1250],
    ['1.250', '22.5', 1.25],
  ])('reads %s beside %s as %s', (volume, height, expectedVolume) => {
    const preview = createCsvPreview(`number;height;volume\n1;${height};${volume}`);
    const { compartments, problems } = applyImport(preview, createCompartments([{ number: '1' }]));
    expect(compartments[0].volumeM3Ha).toBe(expectedVolume);
    expect(problems).toHaveLength(expectedVolume === null ? 1 : 0);
  });
});
