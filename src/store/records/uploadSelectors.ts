import { createSelector } from '@reduxjs/toolkit';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import type { LocalPhoto } from '../../services/storage/storageFormat.ts';
import { getTableKey } from '../../services/sync/queue/recordView.ts';
import type { DataState } from '../../services/sync/state/dataSlice.ts';

interface DataRoot {
  data: DataState;
}

/** A record whose photos are not all on the server. */
export type UploadItem = RecordEdit & {
  isPending: boolean;
  queuedPhotoCount: number;
  rejectedPhotos: LocalPhoto[];
};

const selectPhotoTables = createSelector(
  PHOTO_ENTITIES.map((entity) => (state: DataRoot) => state.data.view.get(getTableKey(entity))),
  (...tables) => tables.map((table, index) => ({ entity: PHOTO_ENTITIES[index], table })),
);

const selectPhotoUploadItems = createSelector(
  [({ data }: DataRoot) => data.photos, selectPhotoTables],
  (photos, tables) =>
    [...photos.toList().groupBy(({ recordId }) => recordId)].flatMap(([recordId, recordPhotos]) =>
      tables.flatMap(({ entity, table }) => {
        const record = recordId && table?.get(recordId);
        if (!record) return [];
        const rejectedPhotos = [...recordPhotos].filter(({ rejectionMessage }) => rejectionMessage !== null);
        const queuedPhotoCount = recordPhotos.size - rejectedPhotos.length;
        return [{ entity, record, isPending: queuedPhotoCount > 0, queuedPhotoCount, rejectedPhotos } as UploadItem];
      }),
    ),
);

const selectMissionUploadItems = createSelector(
  [
    ({ data }: DataRoot) => data.missionUploads,
    ({ data }: DataRoot) => data.missionPhotos,
    ({ data }: DataRoot) => data.view.get(getTableKey('flightMission')),
  ],
  (uploads, photos, missionTable) =>
    [...uploads.values()].flatMap(({ missionId, state }): UploadItem[] => {
      const record = missionTable?.get(missionId) as FlightMission | undefined;
      const queuedPhotoCount = photos.count((photo) => photo.missionId === missionId && photo.state === 'queued');
      const isPending = queuedPhotoCount > 0 || state === 'copying' || state === 'queued';
      return record && isPending
        ? [{ entity: 'flightMission', record, isPending, queuedPhotoCount, rejectedPhotos: [] }]
        : [];
    }),
);

export const selectUploadItems = createSelector(
  [selectPhotoUploadItems, selectMissionUploadItems],
  (photoItems, missionItems): readonly UploadItem[] => [...photoItems, ...missionItems],
);
