import { weakMapMemoize } from '@reduxjs/toolkit';

import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import type { CompartmentTotals } from '../../services/storage/storageFormat.ts';
import { selectIsScopeLoaded } from '../records/propertyLoading.ts';
import { selectPropertyRecords, selectRecord, selectRecordGeometries } from '../records/recordSelectors.ts';
import type { RootState } from '../core/storeTypes.ts';

const sumCompartments = weakMapMemoize((compartments: readonly Compartment[]): CompartmentTotals => ({
  compartmentCount: compartments.length,
  areaM2: sumAreaM2(compartments),
}));

const sumChunks = weakMapMemoize((chunks: readonly CompartmentTotals[]): CompartmentTotals => ({
  compartmentCount: chunks.reduce((total, { compartmentCount }) => total + compartmentCount, 0),
  areaM2: sumAreaM2(chunks),
}));

const calculatePropertyBounds = weakMapMemoize(
  (boundary: Property['boundary'], compartments: readonly Compartment[]): Bounds | null =>
    mergeBounds(
      [...(boundary ? [boundary] : []), ...compartments.map(({ geometry }) => geometry)].map(calculateBounds),
    ),
);

/** Includes compartments that the server has not received yet. The property need not be loaded. */
export function selectCompartmentTotals(state: RootState, propertyId: string): CompartmentTotals {
  const manifest = state.data.manifests.get(propertyId);
  return manifest && !selectIsScopeLoaded(state, [propertyId])
    ? sumChunks(manifest.chunks)
    : sumCompartments(selectPropertyRecords(state, 'compartment', propertyId));
}

export function selectPropertyAreaHa(state: RootState, property: Property): number {
  return property.boundary ? property.areaHa : roundAreaHa(selectCompartmentTotals(state, property.id).areaM2);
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
