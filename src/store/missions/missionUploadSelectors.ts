import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../core/storeTypes.ts';

export interface MissionUploadProgress {
  totalCount: number;
  uploadedCount: number;
  refusedFiles: { name: string; message: string }[];
  /** Share of the photos that are uploaded or refused. */
  progressFraction: number;
  /** True while the picked files are still being read. */
  isCopying: boolean;
  /** True when nothing remains to be sent. */
  isFinished: boolean;
  /** Why processing did not start. */
  errorMessage: string | null;
}

/** Undefined when the mission has no upload on this device, or its upload ended with nothing to report. */
export const selectMissionUpload = createSelector(
  [
    ({ data }: RootState, missionId: string) => data.missionUploads.get(missionId),
    ({ data }: RootState) => data.missionPhotos,
  ],
  (upload, missionPhotos): MissionUploadProgress | undefined => {
    if (!upload) return undefined;
    const photos = [...missionPhotos.values()].filter(({ missionId }) => missionId === upload.missionId);
    const uploadedCount = photos.filter(({ state }) => state === 'uploaded').length;
    const refusedFiles = photos.flatMap(({ name, rejectionMessage: message }) =>
      message === null ? [] : { name, message },
    );
    const settledCount = uploadedCount + refusedFiles.length;
    return {
      totalCount: upload.totalCount,
      uploadedCount,
      refusedFiles,
      progressFraction: settledCount / Math.max(upload.totalCount, 1),
      isCopying: upload.state === 'copying',
      isFinished: upload.state === 'finished' || (upload.state === 'interrupted' && settledCount === photos.length),
      errorMessage: upload.errorMessage,
    };
  },
);
