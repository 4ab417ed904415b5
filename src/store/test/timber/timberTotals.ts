import { divideDamage } from '@latvus/domain/damage/damageTotals.ts';
import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { sumVolumeM3 } from '@latvus/domain/units/sumVolume.ts';
import { getActionGround } from '@latvus/domain/timber/actionGround.ts';
import { sumStandingVolumeM3 } from '@latvus/domain/timber/standingTimber.ts';

import { selectPlanRecords, selectTimberLookup } from '../../planning/timberSelectors.ts';
import { selectPropertyRecords } from '../../records/recordSelectors.ts';

/** The totals that no split or merge may change, by name. Areas are in ares, so that one tolerance serves all. */
export function readTotals({ store }, propertyId: string): Record<string, number> {
  const state = store.getState();
  const { compartments, actions } = selectPlanRecords(state, propertyId);
  return {
    area: sumAreaM2(compartments) / 100,
    timber: sumStandingVolumeM3(compartments, selectTimberLookup(state, propertyId)),
    damage: sumVolumeM3(
      divideDamage(selectPropertyRecords(state, 'damageRecord', propertyId), { compartments, actions }),
    ),
    ...Object.fromEntries(
      actions.flatMap((action) => [
        [`area of ${action.id}`, sumAreaM2(getActionGround(action, compartments)) / 100],
        [`volume of ${action.status} ${action.id}`, action.volumeM3],
      ]),
    ),
  };
}

/** readTotals, and today's age, height and volume of every compartment. */
export function readValues(device, propertyId: string): Record<string, number> {
  const state = device.store.getState();
  const timbers = selectPlanRecords(state, propertyId).compartments.map(selectTimberLookup(state, propertyId));
  const entries = timbers.flatMap((timber) =>
    ['ageYears', 'meanHeightM', 'volumeM3Ha'].map((field) => [
      `${field} of ${timber.compartment.id}`,
      timber[field] ?? -1,
    ]),
  );
  return { ...readTotals(device, propertyId), ...Object.fromEntries(entries) };
}

export function assertValues(
  invariant: number,
  actual: Record<string, number>,
  expected: Record<string, number>,
  tolerance = 0.02,
): void {
  for (const [name, value] of Object.entries(expected)) {
    if (Math.abs(actual[name] - value) <= tolerance) continue;
    throw new Error(`Invariant ${invariant}: ${name} is ${actual[name]}, expected ${value}`);
  }
}
