import { useEffect } from 'react';

import { estimateDownloadBytes } from '@latvus/domain/layers/offlineRegion.ts';

import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectPropertyLayers } from '../../store/layers/layerSettings.ts';
import { selectMissingRegions, selectOfflineMap } from '../../store/layers/offlineMapSelectors.ts';
import { downloadOfflineMap } from '../../store/layers/offlineMapThunks.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { selectIsOnline } from '../../store/records/syncSelectors.ts';

/** A larger update waits for the user, who may be on metered data. */
const MAX_AUTOMATIC_BYTES = 25e6;

/** Identifies the layer versions to download or delete. It is empty when there are none. */
function selectUpdateKey(state: RootState, propertyId: string): string {
  const { regions, completedAt } = selectOfflineMap(state, propertyId);
  if (!completedAt) return '';
  const layers = selectPropertyLayers(state, propertyId);
  const obsoleteRegions = regions.filter(({ layer }) => !layers.some(({ id }) => id === layer.id));
  return [...selectMissingRegions(state, propertyId), ...obsoleteRegions].map(({ layer }) => layer.url).join();
}

/** Keeps the property's offline map, if it has one, up to date with its layers and its area. */
export function useOfflineMapRefresh(propertyId: string): void {
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const updateKey = useAppSelector((state) => selectUpdateKey(state, propertyId));
  useEffect(() => {
    if (!isOnline || updateKey === '') return;
    const byteCount = estimateDownloadBytes(selectMissingRegions(store.getState(), propertyId));
    if (byteCount <= MAX_AUTOMATIC_BYTES) void store.dispatch(downloadOfflineMap(propertyId));
  }, [store, propertyId, isOnline, updateKey]);
}
