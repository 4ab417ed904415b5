import { weakMapMemoize } from '@reduxjs/toolkit';

import { sortLayers } from '@latvus/domain/layers/layerOrder.ts';
import { addTerrainLayers } from '@latvus/domain/layers/terrainLayer.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import type { LayerKind, MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { LAYER_KINDS, isTeamLayerKind, LAYER_KIND_NAMES } from '@latvus/domain/layers/layerKinds.ts';

import { selectPropertyRecords, selectRecords } from '../records/recordSelectors.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

export type LayerDisplay = Record<LayerKind, { isVisible: boolean; opacity: number }>;

export const layerDisplayPreference = defineStoredValue<LayerDisplay>(
  'layerDisplay',
  Object.fromEntries(LAYER_KIND_NAMES.map((kind) => [kind, LAYER_KINDS[kind].defaultDisplay])) as LayerDisplay,
);
export const hiddenLayersPreference = defineStoredValue<readonly string[]>('hiddenOrthophotoIds', []);

const listPropertyLayers = weakMapMemoize(
  (layers: readonly MapLayer[], missions: readonly FlightMission[]): MapLayer[] =>
    sortLayers(addTerrainLayers(layers)).filter(
      ({ id, kind, orthophoto }) =>
        isTeamLayerKind(kind) || missions.some(({ orthophotoKey }) => orthophotoKey === (orthophoto?.id ?? id)),
    ),
);

const listVisibleLayers = weakMapMemoize(
  (layers: readonly MapLayer[], display: LayerDisplay, hiddenIds: readonly string[]): MapLayer[] =>
    layers.filter(({ id, kind }) => display[kind].isVisible && !hiddenIds.includes(id)),
);

/** The team's layers and the orthophotos of the property's flights, each kind from the bottom. */
export function selectPropertyLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listPropertyLayers(
    selectRecords(state, 'mapLayer'),
    selectPropertyRecords(state, 'flightMission', propertyId),
  );
}

export function selectVisibleLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listVisibleLayers(
    selectPropertyLayers(state, propertyId),
    selectStoredValue(state, layerDisplayPreference),
    selectStoredValue(state, hiddenLayersPreference),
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
      dispatch(setStoredValue(hiddenLayersPreference, (ids) => ids.filter((id) => id !== layerId))),
    ]);
  };
}
