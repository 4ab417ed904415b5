import { assertCompartmentCount } from '@latvus/domain/compartments/compartmentCount.ts';
import { roundAreaHa } from '@latvus/domain/geometry/area.ts';
import { MAX_COMPARTMENTS_PER_PROPERTY, MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';

import type { CompartmentTotals } from '../../repositories/recordRepository.ts';
import type { PushSnapshot } from './loadPushSnapshot.ts';
import type { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';

/** The property's totals once the edits in `overlay` are stored. */
function calculateTotals(snapshot: PushSnapshot, overlay: RecordOverlay, propertyId: string): CompartmentTotals {
  const totals = { propertyId, compartmentCount: 0, areaM2: 0, ...snapshot.totalsByPropertyId.get(propertyId) };
  function addCompartments(records: RecordOverlay, sign: 1 | -1): void {
    for (const compartment of records.listRecords('compartment')) {
      if (compartment.deleted || compartment.propertyId !== propertyId) continue;
      totals.compartmentCount += sign;
      totals.areaM2 += sign * compartment.areaM2;
    }
  }
  addCompartments(snapshot.records, -1);
  addCompartments(overlay, 1);
  return totals;
}

export function assertCompartmentLimit(snapshot: PushSnapshot, overlay: RecordOverlay): void {
  for (const propertyId of new Set(overlay.listOwnRecords('compartment').map((record) => record.propertyId))) {
    const storedCount = snapshot.totalsByPropertyId.get(propertyId)?.compartmentCount ?? 0;
    if (storedCount + MAX_PUSH_CHANGE_COUNT <= MAX_COMPARTMENTS_PER_PROPERTY) continue;
    assertCompartmentCount(calculateTotals(snapshot, overlay, propertyId).compartmentCount);
  }
}

/** Sets areaHa of each affected property that has no boundary to the sum of its compartments. */
export function updatePropertyAreas(snapshot: PushSnapshot, overlay: RecordOverlay): void {
  const propertyIds = new Set([
    ...overlay.listOwnRecords('property').map(({ id }) => id),
    ...overlay.listOwnRecords('compartment').map(({ propertyId }) => propertyId),
  ]);
  for (const propertyId of propertyIds) {
    const property = overlay.getRecord('property', propertyId);
    if (!property || property.boundary) continue;
    const areaHa = roundAreaHa(Math.max(0, calculateTotals(snapshot, overlay, propertyId).areaM2));
    if (areaHa !== property.areaHa) overlay.setRecords([{ entity: 'property', record: { ...property, areaHa } }]);
  }
}
