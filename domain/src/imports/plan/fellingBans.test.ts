import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createMergedCompartment } from '../../compartments/mergeCompartments.ts';
import { splitCompartment } from '../../compartments/splitCompartment.ts';
import { serializeRowFingerprints } from '../cellFingerprints.ts';
import {
  applyImport,
  createCell,
  createCompartments,
  createCsvPreview,
  importRows,
  listValues,
  NOW,
} from '../test/importFixtures.ts';

const BAN_KEPT = {
  updates: [],
  problems: [{ outcome: 'ignored', message: expect.stringContaining('stays protected') }],
};

describe('a saved felling ban', () => {
  const [unprotected] = createCompartments([{ number: 1 }]);
  const saved = { ...unprotected, isProtected: true };

  it('is kept against a stand file that does not have it', () => {
    expect(importRows([{ number: 1, isProtected: false }], [saved])).toMatchObject(BAN_KEPT);
  });

  it("is kept when it came from another source's file", () => {
    const imported = createCompartments([{ number: 1, isProtected: true }]);
    expect(importRows([{ number: 1, isProtected: false }], imported)).toMatchObject(BAN_KEPT);
  });

  it.each([
    ['a table', 'number,protected\n1,no'],
    ['an export without fingerprints', `number,isProtected,areaHa,id\n1,false,${saved.areaHa},${saved.id}`],
  ])('is kept against %s', (_, text) => {
    expect(applyImport(createCsvPreview(text), [saved])).toMatchObject(BAN_KEPT);
  });

  it('is lifted by editing the cell of an export that had it', () => {
    const text = `number,isProtected,id,checksums\n1,no,${saved.id},${serializeRowFingerprints(saved)}`;
    expect(applyImport(createCsvPreview(text), [saved])).toMatchObject({
      compartments: [{ isProtected: false }],
      problems: [{ outcome: 'applied', message: expect.stringContaining('removes') }],
    });
  });
});

describe("a file's felling ban", () => {
  it('is read from text that is neither yes nor no, and reported', () => {
    const plan = importRows(['Metsälaki 10 §', 'Ei suojeltu', '0,0', ''].map((suojelu) => ({ suojelu })));
    expect(listValues(plan, 'isProtected')).toEqual([true, false, false, false]);
    expect(plan.compartments[0].note).toContain('Metsälaki 10 §');
    expect(plan.problems).toMatchObject([{ rowNumber: 1, outcome: 'applied' }]);
  });

  it('is read from the Finnish restriction codes of a single table', () => {
    const plan = importRows([9, '8', 2, 0, 'Ei hakkuita'].map((code) => ({ CUTTINGRES: code })));
    expect(listValues(plan, 'isProtected')).toEqual([true, false, false, false, false]);
    expect(listValues(plan, 'cuttingRestriction')).toEqual([null, 'noFinalFelling', 'noThinning', null, 'other']);
    expect(plan.problems).toMatchObject([{ rowNumber: 5, outcome: 'applied' }]);
  });

  it('is read from a later row with the same boundary', () => {
    const rows = [null, 9, 8].map((cuttingrestriction) => ({ cuttingrestriction, geometry: createCell(0) }));
    expect(createCompartments(rows)).toMatchObject([{ isProtected: true, cuttingRestriction: 'noFinalFelling' }]);
  });

  it('protects every part of a split stand, once', () => {
    const compartments = createCompartments([{ number: 1 }, { number: 2 }]);
    const line = [61.9, 62.1].map((latitude) => [25.1238, latitude]);
    const records = { compartments, actions: [], locatedRecords: [] };
    const parts = splitCompartment(compartments[0], line, records, randomUUID, NOW).map(({ record }) => record);
    const rows = [{ number: 1, isProtected: true }];

    const plan = importRows(rows, [...parts, compartments[1]]);
    expect(listValues(plan, 'isProtected')).toEqual([true, true, false]);
    expect(plan.updatableCount).toBe(2);
    expect(importRows(rows, parts, { shouldUpdate: false })).toMatchObject({ updates: [], updatableCount: 2 });

    const [largestPart, otherPart] = plan.compartments;
    expect(importRows(rows, [largestPart, { ...otherPart, isProtected: false }]).updates).toEqual([]);
  });

  it('names the merged compartment of which it covers a small part', () => {
    const merged = createMergedCompartment(createCompartments([1, 2, 3].map((number) => ({ number }))), [], NOW);
    const { problems } = importRows(
      [{ number: 30, isProtected: true, geometry: createCell(2) }],
      [{ ...merged, importSnapshot: null }],
    );
    expect(problems).toContainEqual(
      expect.objectContaining({
        message: expect.stringContaining('felling ban'),
        subject: `overlaps ${merged.number}`,
      }),
    );
  });
});

it.each([
  [['noThinning', 'noFinalFelling'], 'other'],
  [['other', 'noThinning'], 'other'],
  [[null, 'noThinning'], 'noThinning'],
])('merges the imported restrictions %j into %s', (restrictions, expected) => {
  const parts = createCompartments(restrictions.map((cuttingRestriction) => ({ cuttingRestriction })));
  expect(createMergedCompartment(parts, [], NOW).cuttingRestriction).toBe(expected);
});
