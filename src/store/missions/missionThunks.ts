import { planFlight } from '@latvus/domain/flights/planFlight.ts';
import { getResultQuality } from '@latvus/domain/flights/resultQuality.ts';
import type { WaypointFile } from '@latvus/domain/flights/waypointFiles/createWaypointFiles.ts';
import {
  type FlightMission,
  getMissionName,
  getRouteKey,
  isAwaitingPhotos,
} from '@latvus/domain/records/flightMission.ts';

import { t } from '../../i18n/i18n.ts';
import { getExportDirectory } from '../../services/storage/storagePaths.ts';
import { createFileName } from '../../utils/fileName.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { selectAccountDirectory, selectUser } from '../core/sessionSelectors.ts';
import type { AppThunk } from '../core/storeTypes.ts';
import { syncImmediately } from '../records/syncThunks.ts';

// The GeoTIFF of a large flight is hundreds of megabytes.
const ORTHOPHOTO_DOWNLOAD_TIMEOUT_MS = 30 * 60_000;

/** Saves `mission` with the path of its settings. New settings outdate an exported file, so the state returns to planned. */
export function saveFlightPlan(mission: FlightMission): AppThunk {
  return async (dispatch, getState) => {
    const previous = selectRecord(getState(), 'flightMission', mission.id);
    const hasNewSettings = !previous || getRouteKey(mission) !== getRouteKey(previous);
    const state = hasNewSettings && isAwaitingPhotos(mission) ? 'planned' : mission.state;
    const { path, photoCount } = planFlight(mission.area, mission);
    await dispatch(saveRecords([{ entity: 'flightMission', record: { ...mission, path, photoCount, state } }]));
  };
}

export function shareWaypointFile(mission: FlightMission, file: WaypointFile): AppThunk {
  return async (dispatch, getState, { services, clock }) => {
    const fileName = createFileName(`${file.partLabel} ${getMissionName(mission)}`, file.extension);
    const path = `${getExportDirectory(selectAccountDirectory(getState()))}/${fileName}`;
    await services.files.writeBytes(path, file.encodeContent(clock.now()));
    await services.documents.shareFile(path, file.mimeType);
    const current = selectRecord(getState(), 'flightMission', mission.id);
    const isOwnExport = current?.state === 'exported' && current.updatedBy === selectUser(getState())?.id;
    if (!current || !isAwaitingPhotos(current) || isOwnExport) return;
    // Based on the version in the file, so that the server tells the user if that plan is no longer current.
    const record = { ...mission, state: 'exported' as const };
    await dispatch(
      saveRecords([{ entity: 'flightMission', record }], {
        kind: 'sideEffect',
        changedFieldsById: { [record.id]: ['state'] },
      }),
    );
  };
}

export function shareFlightResult(mission: FlightMission, product: 'orthophoto' | 'surface'): AppThunk {
  return async (_dispatch, getState, { services, transferClient }) => {
    const directory = getExportDirectory(selectAccountDirectory(getState()));
    const quality = mission.processingReport ? getResultQuality(mission.processingReport) : 'aligned';
    const title = t(`missions:results.${product === 'surface' ? product : quality}`);
    const path = `${directory}/${createFileName(`${title} ${getMissionName(mission)}`, 'tif')}`;
    await services.files.deletePath(directory);
    await transferClient.downloadFile({
      url: `/missions/${mission.id}/${product}`,
      path,
      timeoutMs: ORTHOPHOTO_DOWNLOAD_TIMEOUT_MS,
    });
    await services.documents.shareFile(path, 'image/tiff');
  };
}

export function processMission(
  missionId: string,
  { acceptsWorseResult = false }: { acceptsWorseResult?: boolean } = {},
): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.post(`/missions/${missionId}/${acceptsWorseResult ? 'replace-result' : 'process'}`);
    void dispatch(refreshMission(missionId));
  };
}

/** Starts a sync when the server's version of the mission differs from the cached one. A failed request is ignored. */
export function refreshMission(missionId: string): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const remote = (await apiClient.get<FlightMission>(`/missions/${missionId}`).catch(() => null))?.data;
    const cached = selectRecord(getState(), 'flightMission', missionId);
    if (remote && remote.serverUpdatedAt !== cached?.serverUpdatedAt) await dispatch(syncImmediately());
  };
}
