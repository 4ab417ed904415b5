import { calculateBounds, clampToBounds } from '@latvus/domain/geometry/bounds.ts';
import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';
import { MAX_MISSION_PHOTO_COUNT, MAX_PHOTO_MEBIBYTES, MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import { formatNumber } from '@latvus/domain/units/format.ts';

import type { PickedFile } from '../../types/fileServices.ts';
import type { InspectedPhoto, PhotoRejection } from './inspectPhotos.ts';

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

const REJECTION_MESSAGES: Record<PhotoRejection, string> = {
  missing: 'No GPS position. Use the originals from the drone’s card: messaging apps and editors remove it.',
  zeroed: 'The GPS position is blank. The phone may have hidden it: use Files or “Folder or card” instead.',
  outOfRange: 'The GPS position is not valid.',
  tooLarge: `Larger than ${MAX_PHOTO_MEBIBYTES} MB.`,
  notJpeg: 'Not a JPEG photo.',
  unreadable: 'Damaged, or could not be read.',
};

function findBlockingMessage(photoCount: number): string | null {
  if (photoCount < MIN_MISSION_PHOTO_COUNT) {
    return `Processing needs at least ${MIN_MISSION_PHOTO_COUNT} photos with a GPS position. Add ${MIN_MISSION_PHOTO_COUNT - photoCount} more.`;
  }
  if (photoCount > MAX_MISSION_PHOTO_COUNT) {
    return `A flight can have at most ${formatNumber(MAX_MISSION_PHOTO_COUNT)} photos. Divide them between several flights.`;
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
      rejection ? { name: file.name, message: REJECTION_MESSAGES[rejection] } : [],
    ),
    distantCount: distantPhotos.length,
    blockingMessage: findBlockingMessage(mission.uploadedPhotoCount + validPhotos.length),
  };
}
