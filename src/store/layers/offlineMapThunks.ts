import { estimateDownloadBytes, iterateTileNames, type OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { fillTileTemplate } from '@latvus/domain/layers/tileAddress.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import { hasStatus } from '../../services/api/ApiError.ts';
import { getErrorMessage } from '../../services/api/getErrorMessage.ts';
import { retryRequest } from '../../services/api/retryPolicy.ts';
import { RESERVED_BYTES } from '../../services/storage/storageLimits.ts';
import { formatBytes } from '../../utils/formatBytes.ts';
import { runWithProperties } from '../records/propertyLoading.ts';
import { selectPropertyLayers } from './layerSettings.ts';
import {
  defineMapDownload,
  defineOfflineMap,
  getTilePathTemplate,
  getVersionPath,
  IDLE_DOWNLOAD,
  type MapDownload,
  offlinePropertyIdsValue,
  selectMissingRegions,
  selectOfflineMap,
  selectTileDirectory,
} from './offlineMapSelectors.ts';
import { setStoredValue } from '../core/storedValues.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { t } from '../../i18n/i18n.ts';

interface DownloadRun {
  propertyId: string;
  directory: string;
  signal: AbortSignal;
}

const CONCURRENT_REQUEST_COUNT = 6;
const PROGRESS_INTERVAL_MS = 200;

const activeRunByDirectory = new Map<string, { controller: AbortController; completion: Promise<void> }>();

function setMapDownload(propertyId: string, download: MapDownload): AppThunk {
  return setStoredValue(defineMapDownload(propertyId), download);
}

/** Throws when the run was cancelled, or its account is no longer the open one. */
function assertActive({ propertyId, directory, signal }: DownloadRun): AppThunk<void> {
  return (_dispatch, getState) => {
    if (signal.aborted || selectTileDirectory(getState(), propertyId) !== directory) {
      throw new Error(`map download of property ${propertyId} is no longer active`);
    }
  };
}

function downloadTile(run: DownloadRun, url: string, path: string): AppThunk {
  return (dispatch, _getState, { runtime, transferClient }) =>
    retryRequest(runtime, run.signal, async () => {
      dispatch(assertActive(run));
      await transferClient.downloadFile({ url, path, signal: run.signal }).catch((error: unknown) => {
        if (hasStatus(error, 404)) throw new RuleError('layerChanged', t('layers:offline.layerChanged'));
        throw error;
      });
    });
}

/** Switches the map to the downloaded `region`, and then deletes the layer's other versions. */
function commitRegion(run: DownloadRun, region: OfflineRegion): AppThunk {
  return async (dispatch, _getState, { services: { files } }) => {
    const { id, dataVersion } = region.layer;
    dispatch(assertActive(run));
    await dispatch(
      setStoredValue(defineOfflineMap(run.propertyId), (map) => ({
        ...map,
        regions: [...map.regions.filter(({ layer }) => layer.id !== id), region],
      })),
    );
    for (const version of await files.listDirectory(`${run.directory}/${id}`)) {
      if (version !== dataVersion) await files.deletePath(`${run.directory}/${id}/${version}`);
    }
  };
}

/** Marks the map as complete, and deletes the tiles of layers that no longer exist. */
function completeDownload(run: DownloadRun): AppThunk {
  return async (dispatch, getState, { services: { files }, clock }) => {
    const { propertyId, directory } = run;
    dispatch(assertActive(run));
    const layerIds = selectPropertyLayers(getState(), propertyId).map(({ id }) => id);
    const regions = selectOfflineMap(getState(), propertyId).regions.filter(({ layer }) => layerIds.includes(layer.id));
    const completedAt = clock.now().toISOString();
    await dispatch(setStoredValue(defineOfflineMap(propertyId), { regions, completedAt }));
    for (const layerId of await files.listDirectory(directory)) {
      if (!layerIds.includes(layerId)) await files.deletePath(`${directory}/${layerId}`);
    }
  };
}

function assertFreeSpace({ directory }: DownloadRun, regions: readonly OfflineRegion[]): AppThunk {
  return async (_dispatch, _getState, { services: { files } }) => {
    let missingBytes = estimateDownloadBytes(regions);
    for (const { layer } of regions)
      missingBytes -= await files.getDirectorySizeBytes(getVersionPath(directory, layer));
    const requiredBytes = missingBytes + RESERVED_BYTES;
    if (missingBytes <= 0 || requiredBytes <= (await files.getFreeSpaceBytes())) return;
    throw new RuleError('storageFull', t('layers:offline.storageFull', { size: formatBytes(requiredBytes) }));
  };
}

function downloadMissingRegions(run: DownloadRun): AppThunk {
  return async (dispatch, getState, { services: { files }, runtime }) => {
    const { propertyId, directory } = run;
    const regions = selectMissingRegions(getState(), propertyId);
    const totalCount = regions.reduce(
      (total, { tileCount, heightTileCount = 0 }) => total + tileCount + heightTileCount,
      0,
    );
    let finishedCount = 0;
    let reportedAtMs = -Infinity;
    async function reportProgress(): Promise<void> {
      if (runtime.getTimeMs() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = runtime.getTimeMs();
      dispatch(assertActive(run));
      await dispatch(setMapDownload(propertyId, { isRunning: true, finishedCount, totalCount }));
    }

    await reportProgress();
    await dispatch(assertFreeSpace(run, regions));
    dispatch(assertActive(run));
    await dispatch(
      setStoredValue(offlinePropertyIdsValue, (ids) => (ids.includes(propertyId) ? ids : [...ids, propertyId])),
    );
    async function downloadRegion(region: OfflineRegion): Promise<void> {
      const templates = [region.layer.url, getTilePathTemplate(directory, region.layer)];
      await runConcurrently(iterateTileNames(region), CONCURRENT_REQUEST_COUNT, async (tileName) => {
        const [url, path] = templates.map((template) => fillTileTemplate(template, tileName));
        // Files are created atomically, so one that an earlier run left is complete.
        if (!(await files.hasFile(path))) await dispatch(downloadTile(run, url, path));
        finishedCount++;
        await reportProgress();
      });
      await dispatch(commitRegion(run, region));
    }
    // A remote source that is down must not keep the server's own layers from the phone.
    let sourceError: RuleError | undefined;
    for (const region of regions) {
      try {
        await downloadRegion(region);
      } catch (error) {
        if (!hasStatus(error, 502)) throw error;
        sourceError = new RuleError(
          'tileSourceUnavailable',
          t('layers:offline.sourceUnavailable', { name: region.layer.name }),
        );
      }
    }
    if (sourceError) throw sourceError;
    await dispatch(completeDownload(run));
  };
}

/** Starts, resumes or updates the property's offline map. A failure is stored in its MapDownload, and never thrown. */
export function downloadOfflineMap(propertyId: string): AppThunk {
  return (dispatch, getState) => {
    const directory = selectTileDirectory(getState(), propertyId);
    const activeRun = activeRunByDirectory.get(directory);
    if (activeRun) return activeRun.completion;
    const controller = new AbortController();
    const completion = dispatch(
      runWithProperties([propertyId], downloadMissingRegions({ propertyId, directory, signal: controller.signal })),
    )
      .then(
        () => null,
        (error: unknown) => (controller.signal.aborted ? null : getErrorMessage(error)),
      )
      .then(async (errorMessage) => {
        activeRunByDirectory.delete(directory);
        if (selectTileDirectory(getState(), propertyId) !== directory) return;
        await dispatch(setMapDownload(propertyId, { isRunning: false, errorMessage }));
      });
    activeRunByDirectory.set(directory, { controller, completion });
    return completion;
  };
}

/** Keeps the downloaded tiles for a later run. */
export function cancelMapDownload(propertyId: string): AppThunk {
  return async (_dispatch, getState) => {
    const activeRun = activeRunByDirectory.get(selectTileDirectory(getState(), propertyId));
    activeRun?.controller.abort();
    await activeRun?.completion;
  };
}

export function deleteOfflineMap(propertyId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const directory = selectTileDirectory(getState(), propertyId);
    const offlineMap = defineOfflineMap(propertyId);
    await dispatch(cancelMapDownload(propertyId));
    // In this order, an interruption leaves neither a region without files nor files that no screen lists.
    await dispatch(setStoredValue(offlineMap, offlineMap.defaultValue));
    await services.files.deletePath(directory);
    await dispatch(setStoredValue(offlinePropertyIdsValue, (ids) => ids.filter((id) => id !== propertyId)));
    await dispatch(setMapDownload(propertyId, IDLE_DOWNLOAD));
  };
}
