import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createMergedCompartment } from '../../compartments/mergeCompartments.ts';
import { splitCompartment } from '../../compartments/splitCompartment.ts';
import { prepareRecord } from '../../records/prepareRecord.ts';
import { applyImport, createBoundaryPreview, createCell, createCompartments } from '../test/importFixtures.ts';

const FIELD_ATTRIBUTES = { number: '1a', ageYears: 0, inventoryYear: 2028, volumeM3Ha: 0, isProtected: true };
const NO_EDITS = { additions: [], updates: [] };

describe.each([
  ['with stand ids', ['38778141', '38778142']],
  ['without stand ids', [undefined, undefined]],
])('importing a file %s again', (_label, sourceIds) => {
  const rows = sourceIds.map((sourceId, index) => ({
    sourceId,
    number: index + 1,
    age: 90,
    volume: 300,
    isProtected: false,
  }));
  const [first, second] = createCompartments(rows);
  const reshaped = prepareRecord('compartment', { ...first, geometry: createCell(0, 0.8) });
  const repeatImport = (compartments, firstRowChanges = {}) =>
    applyImport(createBoundaryPreview([{ ...rows[0], ...firstRowChanges }, rows[1]]), compartments);

  it('keeps values that were edited since, and says so', () => {
    const plan = repeatImport([{ ...first, ...FIELD_ATTRIBUTES }, second]);
    expect(plan).toMatchObject({ ...NO_EDITS, problems: [{ rowNumber: 1, outcome: 'ignored' }] });
  });

  it('adds no assortments to a volume that was edited since', () => {
    expect(repeatImport([{ ...first, ...FIELD_ATTRIBUTES }, second], { sawlog: 200 })).toMatchObject(NO_EDITS);
  });

  it('keeps a reshaped boundary', () => {
    expect(repeatImport([reshaped, second])).toMatchObject(NO_EDITS);
  });

  it('keeps a split', () => {
    const line = [61.9, 62.1].map((latitude) => [25.1238, latitude]);
    const records = { compartments: [first, second], actions: [], locatedRecords: [] };
    const parts = splitCompartment(first, line, records, randomUUID, new Date()).map(({ record }) => record);
    expect(repeatImport([...parts, second])).toMatchObject(NO_EDITS);
  });

  it('keeps a merge', () => {
    const plan = repeatImport([createMergedCompartment([first, second], [], new Date('2027-06-01'))]);
    expect(plan).toMatchObject(NO_EDITS);
    expect(plan.problems.filter(({ outcome }) => outcome === 'skipped')).toHaveLength(1);
  });

  it('adds a deleted neighbour of a reshaped compartment back', () => {
    expect(repeatImport([reshaped]).additions).toMatchObject([{ record: { number: '2' } }]);
  });

  it('applies only the cells that changed in the file', () => {
    const { updates } = repeatImport([{ ...reshaped, ...FIELD_ATTRIBUTES }, second], { volume: 5 });
    expect(updates).toMatchObject([{ record: { ...FIELD_ATTRIBUTES, volumeM3Ha: 5, geometry: reshaped.geometry } }]);
  });

  it('applies every cell of an exported row, also one that returns to its imported value', () => {
    const { updates } = repeatImport([{ ...first, volumeM3Ha: 100 }, second], { id: first.id });
    expect(updates).toMatchObject([{ record: { volumeM3Ha: 300 } }]);
  });
});
