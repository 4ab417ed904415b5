import { createSelector } from '@reduxjs/toolkit';

import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import type { LocalPhoto } from '../../services/storage/storageFormat.ts';
import { getTableKey } from '../../services/sync/queue/recordView.ts';
import type { DataState } from '../../services/sync/state/dataSlice.ts';

interface DataRoot {
  data: DataState;
}

/** A record whose photos are not all on the server. */
export type UploadItem = EntityRecord<'damageRecord' | 'flightMission'> & {
  isPending: boolean;
  queuedPhotoCount: number;
  rejectedPhotos: LocalPhoto[];
};

const selectDamageUploadItems = createSelector(
  [({ data }: DataRoot) => data.photos, ({ data }: DataRoot) => data.view.get(getTableKey('damageRecord'))],
  (photos, damageTable) =>
    [...photos.toList().groupBy(({ recordId }) => recordId)].flatMap(([recordId, recordPhotos]): UploadItem[] => {
      const record = recordId && (damageTable?.get(recordId) as DamageRecord | undefined);
      if (!record) return [];
      const rejectedPhotos = [...recordPhotos].filter(({ rejectionMessage }) => rejectionMessage !== null);
      const queuedPhotoCount = recordPhotos.size - rejectedPhotos.length;
      return [{ entity: 'damageRecord', record, isPending: queuedPhotoCount > 0, queuedPhotoCount, rejectedPhotos }];
    }),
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
  [selectDamageUploadItems, selectMissionUploadItems],
  (damageItems, missionItems): readonly UploadItem[] => [...damageItems, ...missionItems],
);
