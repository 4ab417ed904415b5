import { groupPhotos, type PhotoGroup } from '@latvus/domain/flights/photoGroups.ts';
import { MAX_MISSION_PHOTO_COUNT, MAX_PHOTO_MEBIBYTES, MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { t } from '../../i18n/i18n.ts';
import type { PickedFile } from '../../types/fileServices.ts';
import { getFileIdentity } from '../../utils/fileIdentity.ts';
import type { InspectedPhoto } from './inspectPhotos.ts';

export interface RejectedFile {
  name: string;
  message: string;
}

interface PhotoSelection {
  groups: (PhotoGroup & { id: string; isSelected: boolean })[];
  selectedFiles: PickedFile[];
  rejectedFiles: RejectedFile[];
  /** Selected photos that were taken far from the planned area. */
  distantCount: number;
  /** Why the photos cannot be processed; null when they can. */
  blockingMessage: string | null;
}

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

/** `isSelectedByGroupId` holds the user's choices, which override the suggested ones. */
export function summarizeSelection(
  photos: readonly InspectedPhoto[],
  mission: Pick<FlightMission, 'area' | 'uploadedPhotoCount'>,
  isSelectedByGroupId: Readonly<Record<string, boolean>> = {},
): PhotoSelection {
  const validPhotos = photos.filter((photo) => photo.rejection === null);
  const groups = groupPhotos(validPhotos, mission.area).map((group) => {
    const id = getFileIdentity(group.photos[0].file);
    return { ...group, id, isSelected: isSelectedByGroupId[id] ?? group.isSuggested };
  });
  const selectedGroups = groups.filter(({ isSelected }) => isSelected);
  const selectedFiles = selectedGroups.flatMap((group) => group.photos.map(({ file }) => file));
  return {
    groups,
    selectedFiles,
    rejectedFiles: photos.flatMap(({ file, rejection }) =>
      rejection
        ? { name: file.name, message: t(`missions:rejections.${rejection}`, { maxMegabytes: MAX_PHOTO_MEBIBYTES }) }
        : [],
    ),
    distantCount: selectedGroups.flatMap((group) => (group.distanceM === null ? [] : group.photos)).length,
    blockingMessage: findBlockingMessage(mission.uploadedPhotoCount + selectedFiles.length),
  };
}
