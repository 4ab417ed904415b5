import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useAppNavigation } from './useAppNavigation.ts';

/** Returns a function that shows a list's record with its sheet, on a Map above the list, so that Back returns to it. */
export function useShowOnMap(): (record: { id: string; propertyId: string; geometry: DamageGeometry }) => void {
  const navigation = useAppNavigation();
  return ({ id, propertyId, geometry }) =>
    navigation.navigate('Map', { propertyId, recordId: id, focusBounds: calculateBounds(geometry) });
}
