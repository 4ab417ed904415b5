import type { Position } from 'geojson';

import type { Elevation } from '@latvus/domain/flights/terrain/routeSamples.ts';
import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { decodeHeightM, HEIGHT_TILE_BYTES, locateHeightCell } from '@latvus/domain/layers/heightTile.ts';
import { fillTileTemplate } from '@latvus/domain/layers/tileAddress.ts';
import type { LayerKind, MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { ApiError } from '../../services/api/ApiError.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { selectIsOnline } from '../records/syncSelectors.ts';
import { selectPropertyLayers } from './layerSettings.ts';
import { getTilePathTemplate, selectOfflineMap, selectTileDirectory } from './offlineMapSelectors.ts';

function readStoredTile(propertyId: string, layer: MapLayer, tileName: string): AppThunk<Promise<Uint8Array | null>> {
  return async (_dispatch, getState, { services: { files } }) => {
    const path = fillTileTemplate(getTilePathTemplate(selectTileDirectory(getState(), propertyId), layer), tileName);
    if (!(await files.hasFile(path))) return null;
    return Uint8Array.from(atob(await files.readBase64(path)), (character) => character.charCodeAt(0));
  };
}

function fetchTile({ url }: MapLayer, tileName: string): AppThunk<Promise<Uint8Array | null>> {
  return async (_dispatch, getState, { apiClient }) => {
    if (!selectIsOnline(getState())) return null;
    try {
      const { data } = await apiClient.get<ArrayBuffer>(fillTileTemplate(url, tileName), {
        responseType: 'arraybuffer',
      });
      // A captive portal answers 200 with HTML.
      return data.byteLength === HEIGHT_TILE_BYTES ? new Uint8Array(data) : null;
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  };
}

/** Tries the download of the current version, the server, and the download of an earlier version, in this order. */
function loadTile(propertyId: string, layer: MapLayer, tileName: string): AppThunk<Promise<Uint8Array | null>> {
  return async (dispatch, getState) => {
    const region = selectOfflineMap(getState(), propertyId).regions.find((stored) => stored.layer.id === layer.id);
    return (
      (await dispatch(readStoredTile(propertyId, layer, tileName))) ??
      (await dispatch(fetchTile(layer, tileName))) ??
      (region ? dispatch(readStoredTile(propertyId, region.layer, tileName)) : null)
    );
  };
}

/**
 * Reads one sample for each of `positions`, from the newest layer that has data there. `isComplete` is false when some
 * are null because a layer is neither downloaded nor reachable.
 */
export function readElevations(
  propertyId: string,
  positions: readonly Position[],
): AppThunk<Promise<{ samples: Elevation[]; isComplete: boolean }>> {
  return async (dispatch, getState) => {
    const layers = [...selectPropertyLayers(getState(), propertyId)].reverse();
    let isComplete = true;

    async function readHeightsM(kind: LayerKind): Promise<(number | null)[]> {
      const kindLayers = layers.filter((layer) => layer.kind === kind);
      const tileByKey = new Map<string, Uint8Array | null>();
      const heightsM = [];
      for (const position of positions) {
        const [longitude, latitude] = position;
        const { tileName, cellIndex } = locateHeightCell(position);
        let heightM = null;
        for (const layer of kindLayers) {
          if (!doBoundsIntersect(layer.bounds, [longitude, latitude, longitude, latitude])) continue;
          const key = `${layer.id}/${tileName}`;
          if (!tileByKey.has(key)) tileByKey.set(key, await dispatch(loadTile(propertyId, layer, tileName)));
          const tile = tileByKey.get(key);
          if (tile) heightM = decodeHeightM(tile, cellIndex);
          else isComplete = false;
          if (!tile || heightM !== null) break;
        }
        heightsM.push(heightM);
      }
      return heightsM;
    }

    const [elevationsM, treeHeightsM] = await Promise.all([readHeightsM('terrain'), readHeightsM('treeHeight')]);
    const samples = elevationsM.map((groundElevationM, index) => ({
      groundElevationM,
      treeHeightM: treeHeightsM[index],
    }));
    return { samples, isComplete };
  };
}
