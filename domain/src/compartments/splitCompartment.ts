import type { Position } from 'geojson';

import { getRecordGeometry } from '../records/entityAccess.ts';
import { createLinkEdit, findLinkedCompartmentId } from './compartmentLink.ts';
import { createMessage } from '../i18n/messages.ts';
import { calculateAreaM2 } from '../geometry/area.ts';
import { GeometryError } from '../geometry/GeometryError.ts';
import { findLabelPosition } from '../geometry/labelPosition.ts';
import { splitGeometry } from '../geometry/split.ts';
import { MIN_AREA_M2 } from '../geometry/validation.ts';
import type { Compartment } from '../records/compartment.ts';
import type { RecordEdit } from '../records/entities.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import { assertCompartmentCount } from './compartmentCount.ts';
import { findNextNumbers } from './numbering.ts';
import type { PropertyRecords } from './propertyRecords.ts';

/**
 * Returns the change group of a split. The largest part keeps the id and number; the others get the next free numbers
 * and the same attributes. Actions cover all parts, and located records follow their location. Throws RuleError.
 */
export function splitCompartment(
  compartment: Compartment,
  line: Position[],
  { compartments, actions, locatedRecords }: PropertyRecords,
  createId: () => string,
): RecordEdit[] {
  const geometries = splitGeometry(compartment.geometry, line);
  const smallParts = geometries.filter((geometry) => calculateAreaM2(geometry) < MIN_AREA_M2);
  if (smallParts.length > 0) {
    throw new GeometryError('areaTooSmall', createMessage('geometry:partTooSmall'), smallParts.map(findLabelPosition));
  }
  assertCompartmentCount(compartments.length + geometries.length - 1);
  const newParts = findNextNumbers(compartments, geometries.length - 1).map((number, index) =>
    prepareRecord('compartment', {
      ...compartment,
      id: createId(),
      number,
      geometry: geometries[index + 1],
      sourceId: null,
      importSnapshot: null,
      changeId: null,
      serverUpdatedAt: null,
    }),
  );
  const parts = [prepareRecord('compartment', { ...compartment, geometry: geometries[0] }), ...newParts];
  const edits = parts.map((record): RecordEdit => ({ entity: 'compartment', record }));
  for (const action of actions.filter(({ compartmentIds }) => compartmentIds.includes(compartment.id))) {
    const compartmentIds = [...action.compartmentIds, ...newParts.map(({ id }) => id)];
    edits.push({ entity: 'action', record: { ...action, compartmentIds } });
  }
  for (const located of locatedRecords.filter(({ record }) => record.compartmentId === compartment.id)) {
    const location = getRecordGeometry(located);
    const compartmentId = (location && findLinkedCompartmentId(location, parts)) ?? compartment.id;
    if (compartmentId !== compartment.id) edits.push(createLinkEdit(located, compartmentId));
  }
  return edits;
}
