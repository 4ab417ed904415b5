import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { calculateAreaHa } from '../../geometry/area.ts';
import { createOutline, findAreasInside, listSourceAreas, suggestEstateColumn } from '../rows/standSelection.ts';
import {
  applyImport,
  createBoundaryPreview,
  createCell,
  createCompartments,
  importRows,
  listValues,
  PROPERTY_ID,
} from '../test/importFixtures.ts';

const preview = createBoundaryPreview(
  ['A', 'A', 'B', 'B', null].map((realEstateId, index) => ({ number: 1 + (index % 2), tilavuus: 5, realEstateId })),
);
const areas = listSourceAreas(preview.features);

describe('picking the estate', () => {
  it('imports the stands whose centre lies inside an outline', () => {
    const selection = new Set(findAreasInside(areas, [createCell(0, 2.3)]).map(({ feature }) => feature));
    expect(applyImport(preview, [], { selection })).toMatchObject({
      repeatedNumberCount: 0,
      compartments: [{ number: '1' }, { number: '2' }],
    });
  });

  it('creates a property for each value, once', () => {
    const propertyColumn = suggestEstateColumn(preview);
    const plan = applyImport(preview, [], { propertyColumn });
    const properties = plan.properties.map(({ record }) => record);
    const [first, second] = properties;
    expect([first.name, second.name]).toEqual(['A', 'B']);
    expect(listValues(plan, 'propertyId')).toEqual([first.id, first.id, second.id, second.id, PROPERTY_ID]);
    const repeated = applyImport(preview, plan.compartments.slice(4), { propertyColumn, properties });
    expect(repeated).toMatchObject({ properties: [], additions: [], problems: { length: 4 } });
  });

  it("renumbers repeats on request, keeps the file's numbers and does not restore them later", () => {
    expect(applyImport(preview).repeatedNumberCount).toBe(3);
    const plan = applyImport(preview, [], { shouldRenumber: true });
    expect(listValues(plan, 'number')).toEqual(['1', '2', '3', '4', '5']);
    expect(listValues(plan, 'sourceNumber')).toEqual([null, null, '1', '2', '1']);
    expect(applyImport(preview, plan.compartments)).toMatchObject({ unchangedCount: 5, problems: [] });
  });

  it('joins parcels into a property boundary', () => {
    const boundary = createOutline([areas[0], areas[1], areas[3]]);
    expect([boundary.coordinates.length, calculateAreaHa(boundary)]).toEqual([2, 1.75]);
  });
});

describe('boundaries that differ from the saved ones', () => {
  const saved = createCompartments([{}, {}]);
  const mapPositions = (cellIndex, convert) => ({
    type: 'Polygon',
    coordinates: [createCell(cellIndex).coordinates[0].map(convert)],
  });

  it('updates a stand with one vertex moved by 0.5 m', () => {
    const geometry = mapPositions(0, ([x, y], index) => [x, index === 3 ? y + 0.5 / 111_450 : y]);
    expect(importRows([{ geometry }, {}], saved)).toMatchObject({
      additions: [],
      updates: [{ updatedFields: ['geometry'], record: { id: saved[0].id } }],
    });
  });

  it('keeps the saved precision when the file has 6 decimals', () => {
    const rows = [0, 1].map((index) => ({
      age: 5,
      geometry: mapPositions(index, (position) => position.map((degrees) => +degrees.toFixed(6))),
    }));
    const plan = importRows(rows, saved);
    expect(listValues(plan, 'ageYears')).toEqual([5, 5]);
    expect(listValues(plan, 'geometry')).toEqual(saved.map(({ geometry }) => geometry));
  });

  it('leaves out a stand that covers saved ones, unless that is allowed', () => {
    const rows = [{ number: '9', geometry: createCell(0, 2) }];
    expect(importRows(rows, saved)).toMatchObject({
      additions: [],
      coveringCount: 1,
      problems: [{ outcome: 'skipped' }],
    });
    const plan = importRows(rows, saved, { shouldAllowCovering: true });
    expect(plan.problems.map(({ subject }) => subject).sort()).toEqual(['overlaps 1', 'overlaps 2']);
  });

  it('takes a split that was made in the file', () => {
    const whole = createCompartments([{ number: '1', geometry: createCell(0, 2) }]);
    expect(importRows([{ number: '1' }, { number: '1.1' }], whole)).toMatchObject({
      problems: [],
      compartments: [{ id: whole[0].id, areaHa: 0.58 }, { areaHa: 0.58 }],
    });
  });

  it('warns of a file that lies far from the property', () => {
    const rows = [{ sourceId: randomUUID(), geometry: createCell(50_000) }];
    expect(importRows(rows, saved).propertyWarning).toMatchObject({ parameters: { distanceKm: 56 } });
    expect(importRows(rows, [], { boundary: createCell(0) }).propertyWarning).not.toBeNull();
    expect(importRows([{ geometry: createCell(500) }], saved).propertyWarning).toBeNull();
  });
});
