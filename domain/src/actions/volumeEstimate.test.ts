import { expect, it } from 'vitest';

import { createCompartment } from '../proposals/test/planRecords.ts';
import { estimateActionVolumeM3 } from './volumeEstimate.ts';

it.each([
  ['finalFelling', 500],
  ['thinning', 150],
  ['salvageCutting', 35.5],
  ['cleaning', 0],
  ['planting', 0],
] as const)('prefills %s with %d m³', (type, expected) => {
  const compartments = [
    createCompartment(),
    createCompartment({ areaM2: 15_000 }),
    createCompartment({ volumeM3Ha: null }),
  ];
  expect(estimateActionVolumeM3(type, compartments, 35.5)).toBe(expected);
});
