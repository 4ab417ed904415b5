import { createSelector } from '@reduxjs/toolkit';

import type { FlightMission, MissionState } from '@latvus/domain/records/flightMission.ts';

import { findStopCause, type StopCause } from '../../services/sync/uploadMissions.ts';
import { defineStoredValue } from '../core/storedValues.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectRecordVersion } from '../records/recordSelectors.ts';

export interface MissionUploadProgress {
  totalCount: number;
  uploadedCount: number;
  queuedCount: number;
  /** Picked files that are not on this device. */
  uncopiedCount: number;
  refusedFiles: { name: string; message: string }[];
  /** Share of the photos that are uploaded or refused. */
  progressFraction: number;
  /** True while the picked files are still being read. */
  isCopying: boolean;
  /** True when nothing remains to be sent. */
  isFinished: boolean;
  stopCause: StopCause | null;
  /** Why the server takes no more photos. */
  refusalMessage: string | null;
  /** Why processing did not start. */
  errorMessage: string | null;
}

/** The mission for which this device last queued or removed photos. */
export const lastUploadMissionId = defineStoredValue('lastUploadMissionId', '');

/** Undefined when the mission has no upload on this device, or its upload ended with nothing to report. */
export const selectMissionUpload = createSelector(
  [
    ({ data }: RootState, missionId: string) => data.missionUploads.get(missionId),
    ({ data }: RootState) => data.missionPhotos,
    (state: RootState, missionId: string) => selectRecordVersion(state, 'flightMission', missionId),
  ],
  (upload, missionPhotos, mission): MissionUploadProgress | undefined => {
    if (!upload || !mission) return undefined;
    const photos = [...missionPhotos.values()].filter(({ missionId }) => missionId === upload.missionId);
    const uploadedCount = photos.filter(({ state }) => state === 'uploaded').length;
    const refusedFiles = photos.flatMap(({ name, rejectionMessage: message }) =>
      message === null ? [] : { name, message },
    );
    const settledCount = uploadedCount + refusedFiles.length;
    const queuedCount = photos.length - settledCount;
    return {
      totalCount: upload.totalCount,
      uploadedCount,
      queuedCount,
      uncopiedCount: upload.totalCount - photos.length,
      refusedFiles,
      progressFraction: settledCount / Math.max(upload.totalCount, 1),
      isCopying: upload.state === 'copying',
      isFinished: upload.state === 'finished' || (upload.state === 'interrupted' && queuedCount === 0),
      stopCause: findStopCause(upload, mission, queuedCount),
      refusalMessage: upload.refusal?.message ?? null,
      errorMessage: upload.errorMessage,
    };
  },
);

/** The server's state, or `uploading` while this device has photos to send. */
export function selectMissionState(state: RootState, mission: FlightMission): MissionState {
  const isUploading = selectMissionUpload(state, mission.id)?.isFinished === false;
  return isUploading && mission.state !== 'processing' ? 'uploading' : mission.state;
}
