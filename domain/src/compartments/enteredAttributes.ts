import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { getStandingCompartment } from '../timber/composition.ts';
import { getPlanningDate } from '../timber/projectPlan.ts';
import { recordMeasurement } from '../timber/recordMeasurement.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';
import { type FieldWithUsage, listCompartmentFields } from './compartmentFields.ts';

/** The editor's fields, which show today's values. */
export type EnteredAttributes = Pick<Compartment, FieldWithUsage<'form'>>;

/** Only a value that differs from today's is a measurement: saving a note must not make old values look new. */
export function applyEnteredAttributes(
  compartment: Compartment,
  attributes: EnteredAttributes,
  now: Date,
  actions: readonly Action[] = [],
): Compartment {
  const standing = getStandingCompartment(createTimberLookup(actions, getPlanningDate(now))(compartment));
  const changedFields = listCompartmentFields('form').filter((field) => attributes[field] !== standing[field]);
  const values = Object.fromEntries(changedFields.map((field) => [field, attributes[field]]));
  return recordMeasurement(compartment, values, { source: 'typed', now, actions });
}
