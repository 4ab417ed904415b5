import { expect, it } from 'vitest';

import { findProposalWarnings } from './proposalWarnings.ts';
import { createAction, createStand } from './test/planRecords.ts';

const stand = createStand();
const felling = createAction({ compartmentIds: [stand.id] });

it.each([
  ['planned', ['Compartment 1: in more than one final felling.']],
  ['cancelled', []],
] as const)('reports another %s final felling of the stand as %j', (status, expected) => {
  expect(findProposalWarnings([felling], [stand], [{ ...felling, status }])).toEqual(expected);
});

it('allows planting in a protected compartment', () => {
  expect(findProposalWarnings([{ ...felling, type: 'planting' }], [{ ...stand, isProtected: true }])).toEqual([]);
});
