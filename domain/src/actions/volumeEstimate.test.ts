import { expect, it } from 'vitest';

import { createStand } from '../proposals/test/planRecords.ts';
import { estimateActionVolumeM3 } from './volumeEstimate.ts';

it.each([
  ['finalFelling', 500],
  ['thinning', 150],
  ['salvageCutting', 35.5],
  ['cleaning', 0],
  ['planting', 0],
] as const)('prefills %s with %d m³', (type, expected) => {
  const stands = [createStand(), createStand({ areaM2: 15_000 }), createStand({ volumeM3Ha: null })];
  expect(estimateActionVolumeM3(type, stands, 35.5)).toBe(expected);
});
