import { calculateBounds, clampToBounds } from '@latvus/domain/geometry/bounds.ts';
import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';
import { MAX_MISSION_PHOTO_COUNT, MAX_PHOTO_MEBIBYTES, MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { t } from '../../i18n/i18n.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import type { InspectedPhoto } from './inspectPhotos.ts';

export interface RejectedFile {
  name: string;
  message: string;
}

interface PhotoSelection {
  validFiles: PickedFile[];
  rejectedFiles: RejectedFile[];
  /** Valid photos that were taken far from the planned area. */
  distantCount: number;
  /** Why the photos cannot be processed; null when they can. */
  blockingMessage: string | null;
}

const DISTANT_PHOTO_THRESHOLD_M = 500;

function findBlockingMessage(photoCount: number): string | null {
  if (photoCount < MIN_MISSION_PHOTO_COUNT) {
    return t('missions:import.tooFew', {
      minCount: MIN_MISSION_PHOTO_COUNT,
      missingCount: MIN_MISSION_PHOTO_COUNT - photoCount,
    });
  }
  if (photoCount > MAX_MISSION_PHOTO_COUNT) {
    return t('missions:import.tooManySelected', { maxCount: MAX_MISSION_PHOTO_COUNT });
  }
  return null;
}

export function summarizeSelection(
  photos: readonly InspectedPhoto[],
  mission: Pick<FlightMission, 'area' | 'uploadedPhotoCount'>,
): PhotoSelection {
  const validPhotos = photos.filter((photo) => photo.rejection === null);
  const bounds = calculateBounds(mission.area);
  const distantPhotos = validPhotos.filter(
    ({ position }) => calculateDistanceM(position, clampToBounds(position, bounds)) > DISTANT_PHOTO_THRESHOLD_M,
  );
  return {
    validFiles: validPhotos.map(({ file }) => file),
    rejectedFiles: photos.flatMap(({ file, rejection }) =>
      rejection
        ? { name: file.name, message: t(`missions:rejections.${rejection}`, { maxMegabytes: MAX_PHOTO_MEBIBYTES }) }
        : [],
    ),
    distantCount: distantPhotos.length,
    blockingMessage: findBlockingMessage(mission.uploadedPhotoCount + validPhotos.length),
  };
}
