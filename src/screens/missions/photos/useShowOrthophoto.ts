import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { useOpenMap } from '../../../hooks/useAppNavigation.ts';
import { useAppDispatch, useAppSelector } from '../../../store/core/hooks.ts';
import { showLayer } from '../../../store/layers/layerSettings.ts';
import { selectRecord } from '../../../store/records/recordSelectors.ts';
import { reportFailure } from '../../../store/core/reportFailure.ts';

/** Returns a function that opens the Map on the mission's orthophoto, or null while there is none. */
export function useShowOrthophoto({ propertyId, orthophotoKey }: FlightMission): (() => void) | null {
  const dispatch = useAppDispatch();
  const openMap = useOpenMap();
  const layer = useAppSelector((state) => selectRecord(state, 'mapLayer', orthophotoKey ?? ''));
  if (!layer) return null;
  return () => {
    void dispatch(reportFailure(showLayer(layer.id)));
    // The Map moves its camera when the identity of focusBounds changes.
    openMap({ propertyId, focusBounds: [...layer.bounds] });
  };
}
