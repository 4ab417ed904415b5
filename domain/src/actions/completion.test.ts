import { expect, it } from 'vitest';

import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import { calculateCompletionUpdates, findUnplantedCompartmentIds } from './completion.ts';

const compartments = [
  createCompartment(),
  createCompartment({ areaM2: 20_000, volumeM3Ha: 100 }),
  createCompartment({ volumeM3Ha: null }),
];

it('resets age, height and volume after a final felling', () => {
  const [{ after }] = calculateCompletionUpdates(createAction(), compartments, 2026);
  expect(after).toMatchObject({ ageYears: 0, meanHeightM: 0, volumeM3Ha: 0, inventoryYear: 2026 });
});

it.each([
  ['thinning', 100, [150, 75]],
  ['salvageCutting', 1000, [0, 0]],
  ['thinning', 0, []],
  ['cleaning', 100, []],
] as const)('subtracts %s of %d m³ from the known volumes', (type, volumeM3, expected) => {
  expect(
    calculateCompletionUpdates({ type, volumeM3 }, compartments, 2026).map(({ after }) => after.volumeM3Ha),
  ).toEqual(expected);
});

it('offers planting only where none is open', () => {
  const felling = createAction({ compartmentIds: [compartments[0].id, compartments[1].id] });
  const planting = createAction({ type: 'planting', compartmentIds: [compartments[0].id] });
  expect(findUnplantedCompartmentIds(felling, [planting])).toEqual([compartments[1].id]);
  expect(findUnplantedCompartmentIds({ ...felling, type: 'thinning' }, [])).toEqual([]);
});
