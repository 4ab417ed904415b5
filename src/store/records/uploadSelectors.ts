import { createSelector } from '@reduxjs/toolkit';

import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import type { LocalPhoto } from '../../services/storage/storageFormat.ts';
import { getTableKey } from '../../services/sync/queue/recordView.ts';
import type { DataState } from '../../services/sync/state/dataSlice.ts';
import { findStopCause } from '../../services/sync/uploadMissions.ts';

interface DataRoot {
  data: DataState;
}

/** A record whose photos are not all on the server. */
export type UploadItem = RecordEdit & {
  isPending: boolean;
  /** Whether some photos cannot be sent until the user acts. */
  isStopped: boolean;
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
        return [
          {
            entity,
            record,
            isPending: queuedPhotoCount > 0,
            isStopped: rejectedPhotos.length > 0,
            queuedPhotoCount,
            rejectedPhotos,
          } as UploadItem,
        ];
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
    [...uploads.values()].flatMap((upload): (UploadItem & { entity: 'flightMission' })[] => {
      const { missionId, state } = upload;
      const record = missionTable?.get(missionId) as FlightMission | undefined;
      if (!record) return [];
      const queuedPhotoCount = photos.count((photo) => photo.missionId === missionId && photo.state === 'queued');
      const stopCause = findStopCause(upload, record, queuedPhotoCount);
      const hasWork = queuedPhotoCount > 0 || state === 'copying' || state === 'queued';
      const isPending = hasWork && !record.deleted && stopCause !== 'refused';
      const isStopped = stopCause !== null;
      return isPending || isStopped
        ? [{ entity: 'flightMission', record, isPending, isStopped, queuedPhotoCount, rejectedPhotos: [] }]
        : [];
    }),
);

export const selectStoppedMissions = createSelector([selectMissionUploadItems], (items) =>
  items.flatMap(({ record, isStopped }) => (isStopped ? record : [])),
);

export const selectUploadItems = createSelector(
  [selectPhotoUploadItems, selectMissionUploadItems],
  (photoItems, missionItems): readonly UploadItem[] => [...photoItems, ...missionItems],
);
