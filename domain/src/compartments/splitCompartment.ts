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
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { appendLayoutChanges, createLayoutVersion } from '../timber/layoutHistory.ts';
import { createLayoutEdits } from '../timber/relinkActions.ts';
import { splitTimber } from '../timber/splitTimber.ts';

/**
 * Returns the change group of a split. The largest part keeps the id and number; the others get the next free numbers
 * and the same attributes. Actions keep their ground, and located records follow their location. Throws RuleError.
 */
export function splitCompartment(
  compartment: Compartment,
  line: Position[],
  records: PropertyRecords,
  createId: () => string,
  now: Date,
): RecordEdit[] {
  const geometries = splitGeometry(compartment.geometry, line);
  const smallParts = geometries.filter((geometry) => calculateAreaM2(geometry) < MIN_AREA_M2);
  if (smallParts.length > 0) {
    throw new GeometryError('areaTooSmall', createMessage('geometry:partTooSmall'), smallParts.map(findLabelPosition));
  }
  return createSplitEdits(compartment, geometries, records, createId, now);
}

/** Like splitCompartment, for parts whose `geometries` are known. They are in descending order of area. */
export function createSplitEdits(
  compartment: Compartment,
  geometries: readonly AreaGeometry[],
  records: PropertyRecords,
  createId: () => string,
  now: Date,
): RecordEdit[] {
  const { compartments, locatedRecords } = records;
  const version = createLayoutVersion([compartment], now);
  assertCompartmentCount(compartments.length + geometries.length - 1);
  const newParts = findNextNumbers(compartments, geometries.length - 1).map((number, index) =>
    prepareRecord('compartment', {
      ...appendLayoutChanges({ ...compartment, layoutChanges: [] }, 'splitFrom', [compartment], version),
      ...splitTimber(compartment, geometries[index + 1]),
      id: createId(),
      number,
      geometry: geometries[index + 1],
      photoKeys: [],
      sourceId: null,
      importSnapshot: null,
      changeId: null,
      serverUpdatedAt: null,
    }),
  );
  const largestPart = prepareRecord('compartment', {
    ...appendLayoutChanges(compartment, 'splitOff', newParts, version),
    ...splitTimber(compartment, geometries[0]),
    geometry: geometries[0],
  });
  const parts = [largestPart, ...newParts];
  const edits = createLayoutEdits(parts, records);
  for (const located of locatedRecords.filter(({ record }) => record.compartmentId === compartment.id)) {
    const location = getRecordGeometry(located);
    const compartmentId = (location && findLinkedCompartmentId(location, parts)) ?? compartment.id;
    if (compartmentId !== compartment.id) edits.push(createLinkEdit(located, compartmentId));
  }
  return edits;
}
