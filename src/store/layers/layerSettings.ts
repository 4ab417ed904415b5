import { weakMapMemoize } from '@reduxjs/toolkit';

import { type ImageryView, listHiddenImagery } from '@latvus/domain/layers/imageryView.ts';
import { sortLayers } from '@latvus/domain/layers/layerOrder.ts';
import { addTerrainLayers } from '@latvus/domain/layers/terrainLayer.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import type { LayerKind, MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { LAYER_KINDS, isTeamLayerKind, LAYER_KIND_NAMES } from '@latvus/domain/layers/layerKinds.ts';

import { selectPropertyRecords, selectRecords } from '../records/recordSelectors.ts';
import { defineStoredValue, defineTransientValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

export type LayerDisplay = Record<LayerKind, { isVisible: boolean; opacity: number }>;

export const layerDisplayPreference = defineStoredValue<LayerDisplay>(
  'layerDisplay',
  Object.fromEntries(LAYER_KIND_NAMES.map((kind) => [kind, LAYER_KINDS[kind].defaultDisplay])) as LayerDisplay,
);
export const hiddenLayersPreference = defineStoredValue<readonly string[]>('hiddenOrthophotoIds', []);
export const imageryViewValue = defineTransientValue<ImageryView | null>('imageryView', null);

const listPropertyLayers = weakMapMemoize(
  (layers: readonly MapLayer[], missions: readonly FlightMission[]): MapLayer[] =>
    sortLayers(addTerrainLayers(layers)).filter(
      ({ id, kind, orthophoto }) =>
        isTeamLayerKind(kind) || missions.some(({ orthophotoKey }) => orthophotoKey === (orthophoto?.id ?? id)),
    ),
);

const listEnabledLayers = weakMapMemoize(
  (layers: readonly MapLayer[], display: LayerDisplay, hiddenIds: readonly string[]): MapLayer[] =>
    layers.filter(({ id, kind }) => display[kind].isVisible && !hiddenIds.includes(id)),
);

const listVisibleLayers = weakMapMemoize((layers: readonly MapLayer[], view: ImageryView | null): MapLayer[] => {
  const hiddenLayers = listHiddenImagery(layers, view);
  return layers.filter((layer) => !hiddenLayers.includes(layer));
});

/** The team's layers and the orthophotos of the property's flights, each kind from the bottom. */
export function selectPropertyLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listPropertyLayers(
    selectRecords(state, 'mapLayer'),
    selectPropertyRecords(state, 'flightMission', propertyId),
  );
}

/** The layers that are switched on. */
export function selectEnabledLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listEnabledLayers(
    selectPropertyLayers(state, propertyId),
    selectStoredValue(state, layerDisplayPreference),
    selectStoredValue(state, hiddenLayersPreference),
  );
}

export function selectVisibleLayers(state: RootState, propertyId: string): readonly MapLayer[] {
  return listVisibleLayers(selectEnabledLayers(state, propertyId), selectStoredValue(state, imageryViewValue));
}

export function updateLayerDisplay(kind: LayerKind, change: Partial<LayerDisplay[LayerKind]>): AppThunk {
  return setStoredValue(layerDisplayPreference, (display) => ({ ...display, [kind]: { ...display[kind], ...change } }));
}

/** Turns the orthophoto `layerId` on, and hides the later flights that cover it. */
export function showLayer(layerId: string): AppThunk {
  return async (dispatch) => {
    const view: ImageryView = { layerId, isBefore: false };
    await Promise.all([
      dispatch(setStoredValue(imageryViewValue, view)),
      dispatch(updateLayerDisplay('orthophoto', { isVisible: true })),
      dispatch(setStoredValue(hiddenLayersPreference, (ids) => ids.filter((id) => id !== layerId))),
    ]);
  };
}
