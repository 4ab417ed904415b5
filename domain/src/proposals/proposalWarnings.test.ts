import { expect, it } from 'vitest';

import { findProposalWarnings } from './proposalWarnings.ts';
import { createAction, createCompartment } from './test/planRecords.ts';

const compartment = createCompartment();
const felling = createAction({ compartmentIds: [compartment.id] });

it.each([
  ['planned', [{ code: 'repeatedFelling', compartmentNumbers: ['1'] }]],
  ['cancelled', []],
] as const)('reports another %s final felling of the stand as %j', (status, expected) => {
  expect(findProposalWarnings([felling], [compartment], [{ ...felling, status }])).toEqual(expected);
});

it('allows planting in a protected compartment', () => {
  expect(findProposalWarnings([{ ...felling, type: 'planting' }], [{ ...compartment, isProtected: true }])).toEqual([]);
});
