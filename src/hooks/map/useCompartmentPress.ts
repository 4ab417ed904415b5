import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectCompartments } from '../../store/planning/planSelectors.ts';
import { findFeatureAt } from '../../utils/map/featureHitTest.ts';
import { useMap, useMapPress } from './useMap.ts';

/** Takes over taps on the map, and calls `onPress` for those inside a compartment. */
export function useCompartmentPress(propertyId: string, onPress: (compartment: Compartment) => void): void {
  const map = useMap();
  const compartments = useAppSelector((state) => selectCompartments(state, propertyId));
  useMapPress((position) => {
    const feature = findFeatureAt(map.viewport.getValue(), position, {
      compartments,
      markedRecords: [],
      outlinedActions: [],
    });
    if (feature?.entity === 'compartment') onPress(feature.record);
  });
}
