import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';

import { type LayerImportStatus } from '@latvus/domain/layers/layerImport.ts';
import { IMPORTED_LAYER_KINDS, type ImportedLayerKind, isImportedLayerKind } from '@latvus/domain/layers/layerKinds.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { getErrorMessage } from '../../services/api/getErrorMessage.ts';
import { calculateBackoffMs } from '../../services/api/retryPolicy.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { fetchLayerImports } from '../../store/layers/layerThunks.ts';
import { compareNames } from '../../utils/compareNames.ts';
import { selectRecords } from '../../store/records/recordSelectors.ts';

/** A layer has no record until its first import succeeds, and a shared layer has no import. */
export interface LayerEntry {
  id: string;
  kind: ImportedLayerKind;
  name: string;
  layer?: MapLayer;
  latestImport?: LayerImportStatus;
}

const POLL_INTERVAL_MS = 1000;

function mergeEntries(layers: readonly MapLayer[], imports: LayerImportStatus[]): LayerEntry[] {
  const entryById = new Map<string, LayerEntry>();
  for (const latestImport of imports) {
    const { layerId: id, kind, name } = latestImport;
    if (latestImport.state !== 'ready') entryById.set(id, { id, kind, name, latestImport });
  }
  for (const layer of layers) {
    const { id, kind, name } = layer;
    if (isImportedLayerKind(kind)) entryById.set(id, { ...entryById.get(id), id, kind, name, layer });
  }
  return [...entryById.values()].sort(
    (first, second) =>
      IMPORTED_LAYER_KINDS.indexOf(first.kind) - IMPORTED_LAYER_KINDS.indexOf(second.kind) ||
      compareNames(first, second),
  );
}

/** The team's layers with their unfinished and failed imports, which are polled while one is processing. */
export function useLayerEntries(isOnline: boolean): {
  entries: LayerEntry[];
  isLoading: boolean;
  errorMessage: string | null;
  reloadImports: () => void;
} {
  const dispatch = useAppDispatch();
  const isActive = useIsFocused() && isOnline;
  const layers = useAppSelector((state) => selectRecords(state, 'mapLayer'));
  const [imports, setImports] = useState<LayerImportStatus[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [reloadCount, reloadImports] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout>;
    let failureCount = 0;
    async function loadImports(): Promise<void> {
      try {
        const latestImports = await dispatch(fetchLayerImports(signal));
        failureCount = 0;
        setImports(latestImports);
        setErrorMessage(null);
        if (latestImports.some(({ state }) => state === 'processing'))
          timer = setTimeout(loadImports, POLL_INTERVAL_MS);
      } catch (error) {
        if (signal.aborted) return;
        setErrorMessage(getErrorMessage(error));
        timer = setTimeout(loadImports, calculateBackoffMs(++failureCount));
      }
    }
    if (isActive) void loadImports();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [dispatch, isActive, reloadCount]);

  const entries = useMemo(() => mergeEntries(layers, imports ?? []), [layers, imports]);
  return { entries, isLoading: isOnline && !imports && !errorMessage, errorMessage, reloadImports };
}
