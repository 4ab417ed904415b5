import { useLoadedProperties } from '../../hooks/useLoadedProperties.ts';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import {
  type OfflineMapStatus,
  offlinePropertyIdsValue,
  selectOfflineMapStatus,
} from '../../store/layers/offlineMapSelectors.ts';

/** For lists of properties. A downloaded map is compared with the boundaries, so its property is loaded first. */
export function useOfflineMapStatus(propertyId: string): OfflineMapStatus {
  const [offlineIds] = useStoredValue(offlinePropertyIdsValue);
  const { isLoaded } = useLoadedProperties(offlineIds.filter((id) => id === propertyId));
  return useAppSelector((state) => (isLoaded ? selectOfflineMapStatus(state, propertyId) : 'none'));
}
