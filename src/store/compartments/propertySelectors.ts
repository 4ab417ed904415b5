import { weakMapMemoize } from '@reduxjs/toolkit';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { selectPropertyRecords, selectRecord, selectRecordGeometries } from '../records/recordSelectors.ts';
import type { RootState } from '../core/storeTypes.ts';

const sumAreaHa = weakMapMemoize((compartments: readonly Compartment[]): number =>
  roundAreaHa(sumAreaM2(compartments)),
);

const calculatePropertyBounds = weakMapMemoize(
  (boundary: Property['boundary'], compartments: readonly Compartment[]): Bounds | null =>
    mergeBounds(
      [...(boundary ? [boundary] : []), ...compartments.map(({ geometry }) => geometry)].map(calculateBounds),
    ),
);

/** Includes compartments that the server has not received yet. */
export function selectPropertyAreaHa(state: RootState, property: Property): number {
  return property.boundary ? property.areaHa : sumAreaHa(selectPropertyRecords(state, 'compartment', property.id));
}

/** Null for a property with neither a boundary nor compartments. */
function selectPropertyBounds(state: RootState, propertyId: string): Bounds | null {
  return calculatePropertyBounds(
    selectRecord(state, 'property', propertyId)?.boundary ?? null,
    selectPropertyRecords(state, 'compartment', propertyId),
  );
}

/** The property's bounds or, without them, those of its other records. */
export function selectContentBounds(state: RootState, propertyId: string): Bounds | null {
  return (
    selectPropertyBounds(state, propertyId) ??
    mergeBounds(selectRecordGeometries(state, propertyId).map(calculateBounds))
  );
}
