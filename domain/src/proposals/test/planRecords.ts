import { createBoundsPolygon } from '../../geometry/test/createBoundsPolygon.ts';
import type { Action } from '../../records/action.ts';
import type { Compartment } from '../../records/compartment.ts';
import { parseRecord } from '../../records/createRecord.ts';
import type { DamageRecord } from '../../records/damageRecord.ts';
import type { Proposal } from '../../records/proposal.ts';

const commonFields = { propertyId: crypto.randomUUID(), updatedAt: '2026-05-04T09:00:00.000Z' };

/** A square of about 1 ha at 60°N; neighbouring columns and rows share an edge. */
export function createGridSquare(column = 0, row = 0) {
  const [west, east] = [column, column + 1].map((index) => 24.5 + index * 0.001792);
  const [south, north] = [row, row + 1].map((index) => 60 + index * 0.0008976);
  return createBoundsPolygon([west, south, east, north]);
}

/** A harvest-ready hectare of spruce. */
export function createCompartment(fields: Partial<Compartment> = {}) {
  const attributes = { number: '1', areaHa: 1, areaM2: 10_000, species: 'spruce', ageYears: 70, volumeM3Ha: 200 };
  return parseRecord('compartment', {
    ...commonFields,
    id: crypto.randomUUID(),
    geometry: createGridSquare(),
    ...attributes,
    ...fields,
  });
}

export function createAction(fields: Partial<Action> = {}) {
  return parseRecord('action', {
    ...commonFields,
    id: crypto.randomUUID(),
    type: 'finalFelling',
    plannedYear: 2026,
    ...fields,
  });
}

export function createProposal(actions: Action[], fields: Partial<Proposal> = {}) {
  const actionIds = actions.map(({ id }) => id);
  return parseRecord('proposal', {
    ...commonFields,
    id: crypto.randomUUID(),
    createdAt: commonFields.updatedAt,
    actionIds,
    ...fields,
  });
}

export function createDamage(fields: Partial<DamageRecord> = {}) {
  const observation = { type: 'storm', severity: 3, geometry: createGridSquare(), observedAt: commonFields.updatedAt };
  return parseRecord('damageRecord', { ...commonFields, id: crypto.randomUUID(), ...observation, ...fields });
}
