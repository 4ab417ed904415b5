import { describe, expect, it } from 'vitest';

import { groupProblems } from '../plan/importProblems.ts';
import {
  applyImport,
  createBoundaryPreview,
  createCell,
  createCompartments,
  createCsvPreview,
  importRows,
  listValues,
} from '../test/importFixtures.ts';
import { listOmittedColumns } from './importRows.ts';

/** Each stand covers about 4 ha. */
function addLargeBoundaries(rows) {
  return rows.map((row, rowIndex) => ({ ...row, geometry: createCell(10 * rowIndex, 6.85) }));
}

describe('units', () => {
  it('prefers the volume per hectare to its sibling without a unit', () => {
    const rows = [720, 240].map((Volym, index) => ({ Avd: index + 1, Areal: 4, Volym, Volym_ha: Volym / 4 }));
    expect(listValues(importRows(addLargeBoundaries(rows)), 'volumeM3Ha')).toEqual([180, 60]);
  });

  it.each([
    ['a units row', 'Kuvio;Pinta-ala;Tilavuus;Tilavuus\n;ha;m3;m3/ha\n1;4,0;720;180\n2;4,0;240;60', false],
    ['a merged title', 'Kuvio;Pinta-ala;Tilavuus;\nnro;(ha);(m³);(m³/ha)\n1;4,0;720;180\n2;4,0;240;60', false],
    ['a total', 'Kuvio;Pinta-ala;Tilavuus m3\n1;4,0;720\n2;4,0;240', true],
    ['decares', 'Bestand;Volum m3/daa\n1;18\n2;6', false],
    ['an area column in decares', 'Bestand;Areal;Volum\n1;40;18\n2;40;6', true],
    ['units in the cells', 'stand,volume\n1,180 m³/ha\n2,6 m3/daa', false],
  ])('reads volumes by %s', (_, text, isUncertain) => {
    const plan = applyImport(createCsvPreview(text), createCompartments(addLargeBoundaries([{}, {}])));
    expect(listValues(plan, 'volumeM3Ha')).toEqual([180, 60]);
    expect(plan).toMatchObject({ problems: [], propertyWarning: null, units: { volumeM3Ha: { isUncertain } } });
  });

  it('takes volumes that no hectare holds as totals, and their assortments too', () => {
    const plan = importRows(addLargeBoundaries([{ area: 4, height: 20, volume: 1200, sawlog: 200 }]));
    expect(plan.compartments).toMatchObject([{ volumeM3Ha: 300, sawlogM3Ha: 50 }]);
    expect(plan.units.volumeM3Ha).toEqual({ unit: 'm3Total', isUncertain: true });
  });

  it.each([
    ['AGE', [45, 25, 15], 'HEIGHT', [95, 48, 30], 'ft', [28.96, 14.63, 9.14]],
    ['Ålder', [80, 10, 45], 'Medelhöjd', [215, 32, 160], 'dm', [21.5, 3.2, 16]],
    ['Ålder', [8, 10], 'Medelhöjd', [25, 32], 'dm', [2.5, 3.2]],
  ])('questions the heights beside %s %j', (ageColumn, ages, heightColumn, heights, unit, expected) => {
    const plan = importRows(ages.map((age, index) => ({ [ageColumn]: age, [heightColumn]: heights[index] })));
    expect(listValues(plan, 'meanHeightM')).toEqual(expected);
    expect(plan.units.meanHeightM).toEqual({ unit, isUncertain: true });
  });

  it('questions a volume beside heights in feet', () => {
    expect(importRows([{ 'Height (ft)': 95, VOLUME: 28 }]).units).toMatchObject({
      meanHeightM: { unit: 'ft', isUncertain: false },
      volumeM3Ha: { isUncertain: true },
    });
  });

  it('applies a chosen unit and reports the implausible result', () => {
    const plan = importRows([{ height: 95 }], [], { columnUnits: { meanHeightM: 'm' } });
    expect(listValues(plan, 'meanHeightM')).toEqual([95]);
    expect(plan.problems).toMatchObject([{ outcome: 'applied', message: expect.stringContaining('unusually high') }]);
  });
});

describe('values', () => {
  const codedRows = [
    { age: 999, height: 99, volume: 999 },
    { age: -1, height: -9999, volume: -1 },
    { age: 1965, height: 18, volume: 200 },
    { age: 99, height: 20, volume: 99 },
  ];

  it('reports missing value codes in groups, and offers a year of establishment', () => {
    const { compartments, problems, units } = importRows(codedRows);
    const empty = { ageYears: null, meanHeightM: null, volumeM3Ha: null, note: '' };
    expect(compartments).toMatchObject([
      empty,
      empty,
      { ageYears: 62, inventoryYear: 2027 },
      { ageYears: 99, volumeM3Ha: 99 },
    ]);
    expect(units.ageYears).toEqual({ unit: 'establishmentYear', isUncertain: true });
    expect(groupProblems(problems).map((group) => group.problems.map(({ subject }) => subject))).toEqual([
      ['999', '-1'],
      ['99', '-9999'],
      ['999', '-1'],
    ]);
  });

  it('counts an age from the year of establishment to the inventory', () => {
    expect(importRows([{ age: 1965, inventoryYear: 2015 }]).compartments).toMatchObject([
      { ageYears: 50, inventoryYear: 2015 },
    ]);
  });

  it.each([
    ['volume\n1;1.050\n2;300', 'volumeM3Ha', 1050, 1],
    ['volume\n1;1.050\n2;', 'volumeM3Ha', null, 1],
    ['volume\n1;250.125\n2;', 'volumeM3Ha', 250.125, 0],
    ['volume\n1;250.125\n2;300', 'volumeM3Ha', 250.125, 0],
    ['height\n1;1,050\n2;20', 'meanHeightM', 1.05, 0],
  ])('decides the separator in %j', (text, field, expected, problemCount) => {
    const { compartments, problems } = applyImport(createCsvPreview(`number;${text}`), createCompartments([{}, {}]));
    expect([compartments[0][field], problems.length]).toEqual([expected, problemCount]);
  });

  it('keeps fertility class 7 with site class 6', () => {
    expect(importRows([{ Kasvupaikka: 7 }])).toMatchObject({
      problems: [],
      compartments: [{ fertilityClass: 7, siteClass: 6 }],
    });
  });

  it('reads strata from JSON text and reports other text', () => {
    const plan = importRows([{ strata: '[{"species":"pine","volumeM3Ha":80}]' }, { strata: 'two' }, { strata: '[1]' }]);
    expect(listValues(plan, 'strata')).toMatchObject([[{ species: 'pine', volumeM3Ha: 80 }], [], []]);
    expect(plan.problems).toHaveLength(2);
  });
});

describe('columns', () => {
  it.each([
    [
      { Avd: 2, SI: 'G24', Bonitet: 6 },
      { siteClass: null, growthM3Ha: 6 },
    ],
    [
      { bestnr: 1, bonitet: 17 },
      { siteClass: null, growthM3Ha: null },
    ],
    [
      { teignr: 4, bestnr: 1, hkl: 4, bontre: 1, alder: 65, middelhoyd: 18, regdato: '2009-08-01' },
      { number: '1', species: 'spruce', ageYears: 65, meanHeightM: 18, inventoryYear: 2009 },
    ],
    [
      {
        id: 9000001,
        eraldise_nr: 1,
        invent_kp: '2019-05-02',
        peapuuliik_kood: 'KU',
        keskm_vanus: 75,
        korgus: 25,
        tagavara_1_ha: 310,
      },
      {
        number: '1',
        species: 'spruce',
        ageYears: 75,
        volumeM3Ha: 310,
        inventoryYear: 2019,
        measuredAt: expect.stringMatching(/^2019-05-0/),
      },
    ],
    [
      { Abteilung: '12a', Baumart: 'Fichte', Alter: 65, Höhe: 24, Vorrat_ha: 380, Bonität: 2 },
      { number: '12a', species: 'spruce', ageYears: 65, meanHeightM: 24, volumeM3Ha: 380 },
    ],
    [
      { STAND_NUMB: '14', AVERAGE_AG: 55, MEAN_HEIGH: 21, MAIN_SPECI: 'pine', VOLUME_M3_: 200, INVENTORY_: 2015 },
      { number: '14', species: 'pine', ageYears: 55, meanHeightM: 21, volumeM3Ha: 200, inventoryYear: 2015 },
    ],
    [
      { PPA: 24, Läpimitta: 26, Runkoluku: 600, 'Tukki m3/ha': 150, Kuitu: 70, Kasvu: 6.5, Kehitysluokka: '04' },
      {
        basalAreaM2Ha: 24,
        meanDiameterCm: 26,
        stemsPerHa: 600,
        sawlogM3Ha: 150,
        pulpwoodM3Ha: 70,
        growthM3Ha: 6.5,
        developmentClass: 'mature',
      },
    ],
  ])('reads %j', (row, expected) => {
    expect(importRows([row])).toMatchObject({ problems: [], compartments: [expected] });
  });

  it('numbers the rows of a file whose Id is always 0', () => {
    const plan = importRows(['A', 'B', 'C'].map((site) => ({ Id: 0, site })));
    expect(plan.compartments).toMatchObject(['1', '2', '3'].map((number) => ({ number, sourceId: null })));
  });

  it('lists the filled columns that no field takes', () => {
    const preview = createBoundaryPreview([{ fid: 1, Avd: 1, SI: 'G24', Ägare: null }]);
    expect(listOmittedColumns(preview, preview.suggestedMapping)).toEqual(['SI']);
  });
});

it('repairs rings that touch or barely cross themselves, and says so', () => {
  const outlines = [
    ['0 0,0 100,60 70,60 130,0 100,0 200,200 200,200 0,0 0'],
    ['300 0,300 100,400 100,400 200,500 200,500 100,400 100,400 0,300 0'],
    ['600 0,600 200,800.2 200,800 200.2,800 0,600 0'],
    ['900 0,900 200,1100 200,1130 200,1100 200,1100 0,900 0'],
    ['1200 0,1200 100,1200 200,1400 200,1400 0,1200 0', '1200 100,1260 70,1260 130,1200 100'],
  ];
  const parseRing = (text) =>
    text
      .split(',')
      .map((pair) => pair.split(' '))
      .map(([x, y]) => [25 + x / 52_400, 62 + y / 111_450]);
  const rows = outlines.map((rings) => ({ geometry: { type: 'Polygon', coordinates: rings.map(parseRing) } }));
  const plan = importRows(rows);
  expect(listValues(plan, 'areaHa')).toEqual([3.82, 2, 4, 4, 3.82]);
  expect(plan.problems).toMatchObject(
    [1, 2, 3, 4].map((rowNumber) => ({ rowNumber, message: expect.stringContaining('repaired') })),
  );
  expect(importRows(rows, plan.compartments).unchangedCount).toBe(5);
});
