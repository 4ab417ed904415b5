import { expect, it } from 'vitest';

import { findCuttingWarnings } from '../proposals/cuttingWarnings.ts';
import { formatCuttingWarning } from '../proposals/proposalText.ts';
import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import { createTimberLookup, sumRoundedVolumeM3 } from '../timber/standingTimber.ts';
import { estimateActionVolumeM3, estimateHarvestVolumeM3 } from './volumeEstimate.ts';

const NOW = new Date('2026-09-01T12:00:00Z');

it.each([
  ['finalFelling', 500],
  ['thinning', 150],
  ['cleaning', 0],
  ['planting', 0],
] as const)('prefills %s with %d m³', (type, expected) => {
  const compartments = [{}, { areaM2: 15_000 }, { volumeM3Ha: null }].map(createCompartment);
  const action = createAction({ type, compartmentIds: compartments.map(({ id }) => id) });
  expect(estimateActionVolumeM3(action, { actions: [], compartments }, NOW)).toBe(expected);
});

it('prefills a later year from the volume that has grown by its start', () => {
  const compartment = createCompartment({ growthM3Ha: 8, measuredAt: '2026-07-31T12:00:00Z' });
  const action = createAction({ plannedYear: 2036, compartmentIds: [compartment.id] });
  expect(estimateActionVolumeM3(action, { actions: [], compartments: [compartment] }, NOW)).toBe(272);
});

it('prefills a second cutting with what is left, and warns both beyond that', () => {
  const compartments = [createCompartment({ volumeM3Ha: 302 })];
  const compartmentIds = [compartments[0].id];
  const thinning = createAction({ type: 'thinning', volumeM3: 91, compartmentIds });
  const felling = createAction({ compartmentIds });
  expect(estimateActionVolumeM3(felling, { actions: [thinning], compartments }, NOW)).toBe(211);
  expect(estimateActionVolumeM3(thinning, { actions: [felling], compartments }, NOW)).toBe(0);

  const findWarnings = (actionId: string, volumeM3: number) =>
    findCuttingWarnings([actionId], { actions: [thinning, { ...felling, volumeM3 }], compartments }, NOW).map(
      (warning) => formatCuttingWarning(warning, 'metric'),
    );
  expect(findWarnings(felling.id, 211)).toEqual([]);
  for (const { id } of [thinning, felling]) {
    expect(findWarnings(id, 302)).toEqual(['Compartment 1: the cuttings of 2026 take 91 m³ more than stands.']);
  }
});

it('gives a selection the total of its proposal lines', () => {
  const compartments = [289.4, 289.4].map((volumeM3Ha) => createCompartment({ volumeM3Ha }));
  const timbers = compartments.map(createTimberLookup([], NOW));
  expect(sumRoundedVolumeM3(timbers)).toBe(578);
  expect(estimateHarvestVolumeM3(timbers, { actions: [], compartments }, NOW)).toBe(578);
});
