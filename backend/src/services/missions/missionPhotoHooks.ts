import { MAX_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import type { UploadedFile } from '../../platform/uploadedFile.ts';
import type { MediaFile } from '../../repositories/mediaRepository.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import { enqueueMatching } from './missionJobTypes.ts';
import { assertNotProcessing, updatePhotoCount } from './missionStates.ts';
import { inspectPhoto } from '../../processing/orthophoto/photos/inspectPhoto.ts';
import type { PhotoMetadata } from '../../processing/orthophoto/photos/photoMetadata.ts';

/** Runs before the photo is stored. Throws a RuleError to refuse it. */
export function inspectMissionPhoto(file: UploadedFile): Promise<PhotoMetadata> {
  return inspectPhoto(file.path);
}

function assertMissionAcceptsPhotos(mission: FlightMission): void {
  assertNotProcessing(mission);
  if (mission.uploadedPhotoCount >= MAX_MISSION_PHOTO_COUNT) {
    throw new RuleError(
      'tooManyPhotos',
      createMessage('flightRules:tooManyPhotos', { maxCount: MAX_MISSION_PHOTO_COUNT }),
    );
  }
}

/** Runs once for each distinct photo, in the transaction that inserts `media`. */
export async function registerMissionPhoto(
  transaction: TeamTransaction,
  mission: FlightMission,
  media: MediaFile,
  metadata: PhotoMetadata,
): Promise<void> {
  assertMissionAcceptsPhotos(mission);
  await transaction.repositories.missions.insertPhoto(media, metadata);
  await updatePhotoCount(transaction, mission, mission.uploadedPhotoCount + 1);
  await enqueueMatching(transaction, mission.id);
}
