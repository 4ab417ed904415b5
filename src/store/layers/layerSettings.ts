import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareLayerAge } from '@latvus/domain/layers/layerOrder.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import type { LayerKind, MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { isKnownLayerKind, LAYER_KIND_NAMES, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import { selectPropertyRecords, selectRecords } from '../records/recordSelectors.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

export type LayerDisplay = Record<LayerKind, { isVisible: boolean; opacity: number }>;

export const layerDisplayPreference = defineStoredValue<LayerDisplay>(
  'layerDisplay',
  Object.fromEntries(LAYER_KIND_NAMES.map((kind) => [kind, LAYER_KINDS[kind].defaultDisplay])) as LayerDisplay,
);
export const hiddenOrthophotosPreference = defineStoredValue<readonly string[]>('hiddenOrthophotoIds', []);

const listKnownLayers = weakMapMemoize((layers: readonly MapLayer[]): MapLayer[] =>
  layers.filter(({ kind }) => isKnownLayerKind(kind)),
);

const listPropertyLayers = weakMapMemoize(
  (layers: readonly MapLayer[], missions: readonly FlightMission[]): MapLayer[] =>
    layers
      .filter(({ id, kind }) => kind !== 'orthophoto' || missions.some(({ orthophotoKey }) => orthophotoKey === id))
      .sort(compareLayerAge),
);

const listVisibleLayers = weakMapMemoize(
  (layers: readonly MapLayer[], display: LayerDisplay, hiddenIds: readonly string[]): MapLayer[] =>
    layers.filter(({ id, kind }) => display[kind].isVisible && !hiddenIds.includes(id)),
);

/** The team's layers that this release can draw. */
export function selectKnownLayers(state: RootState): readonly MapLayer[] {
  return listKnownLayers(selectRecords(state, 'mapLayer'));
}

/** The team's layers and the orthophotos of the property's flights, oldest first. */
export function selectPropertyLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listPropertyLayers(selectKnownLayers(state), selectPropertyRecords(state, 'flightMission', propertyId));
}

export function selectVisibleLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listVisibleLayers(
    selectPropertyLayers(state, propertyId),
    selectStoredValue(state, layerDisplayPreference),
    selectStoredValue(state, hiddenOrthophotosPreference),
  );
}

export function updateLayerDisplay(kind: LayerKind, change: Partial<LayerDisplay[LayerKind]>): AppThunk {
  return setStoredValue(layerDisplayPreference, (display) => ({ ...display, [kind]: { ...display[kind], ...change } }));
}

/** Turns the orthophoto `layerId` on. */
export function showLayer(layerId: string): AppThunk {
  return async (dispatch) => {
    await Promise.all([
      dispatch(updateLayerDisplay('orthophoto', { isVisible: true })),
      dispatch(setStoredValue(hiddenOrthophotosPreference, (ids) => ids.filter((id) => id !== layerId))),
    ]);
  };
}
