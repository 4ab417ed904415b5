import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useOpenMap } from '../../hooks/useAppNavigation.ts';

/** Returns a function that opens the map at a compartment, with its sheet. */
export function useShowCompartment(): (compartment: Compartment) => void {
  const openMap = useOpenMap();
  return ({ id, propertyId, geometry }) =>
    openMap({ propertyId, recordId: id, focusBounds: calculateBounds(geometry) });
}
