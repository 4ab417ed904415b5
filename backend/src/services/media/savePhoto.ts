import { randomUUID } from 'node:crypto';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import { calculateSha256 } from '../../platform/calculateSha256.ts';
import { HttpError } from '../../platform/HttpError.ts';
import type { UploadedFile } from '../../platform/uploadedFile.ts';
import { inspectMissionPhoto, registerMissionPhoto } from '../missions/missionPhotoHooks.ts';
import type { MediaFile } from '../../repositories/mediaRepository.ts';
import type { Repositories } from '../../repositories/repositories.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { assertPhotoDecodes, decodeLimiter, detectPhotoContentType } from './images.ts';

interface PhotoUpload {
  teamId: string;
  recordId: string;
  key?: string;
  file: UploadedFile;
}

/** Returns undefined for any other recordId, because a photo may be uploaded before its record is pushed. */
async function findMission(
  { records }: Repositories,
  { teamId, recordId }: PhotoUpload,
): Promise<FlightMission | undefined> {
  const matches = await records.findAcrossTeams([recordId]);
  const ownMatches = matches.filter((match) => match.teamId === teamId);
  if (matches.length > 0 && ownMatches.length === 0)
    throw new HttpError(404, 'notFound', createMessage('server:recordNotFound'));
  const mission = ownMatches.find((match) => match.entity === 'flightMission')?.record;
  if (mission?.deleted) throw new HttpError(404, 'notFound', createMessage('server:flightDeleted'));
  return mission;
}

async function findDuplicate(
  repositories: Repositories,
  media: MediaFile,
  canUseOtherKey: boolean,
): Promise<MediaFile | undefined> {
  const stored = await repositories.media.findByKey(media.teamId, media.key);
  if (stored && stored.sha256 !== media.sha256) {
    throw new HttpError(409, 'keyTaken', createMessage('server:photoKeyTaken'));
  }
  return stored ?? (canUseOtherKey ? repositories.media.findByContent(media) : undefined);
}

/** Returns the photo's key. Repeating an upload returns the same key and adds nothing. */
export async function savePhoto(context: ServerContext, upload: PhotoUpload): Promise<string> {
  const { teamId, recordId, file } = upload;
  const isMissionPhoto = (await findMission(context.repositories, upload)) !== undefined;
  const media: MediaFile = {
    teamId,
    recordId,
    key: upload.key ?? randomUUID(),
    fileId: randomUUID(),
    fileName: file.fileName,
    byteCount: file.byteCount,
    contentType: await detectPhotoContentType(file.path),
    sha256: await calculateSha256(file.path),
    referencedAt: context.clock.now().toISOString(),
  };
  const inspection = isMissionPhoto ? await decodeLimiter.runTask(teamId, () => inspectMissionPhoto(file)) : undefined;
  if (!isMissionPhoto) await decodeLimiter.runTask(teamId, () => assertPhotoDecodes(file.path));

  await context.mediaStore.storeFile(media, file.path);
  let isFileReferenced = false;
  try {
    return await runTeamTransaction(context, teamId, async (transaction) => {
      const { repositories } = transaction;
      // A record lists the key that the client chose, so that key must exist even for repeated content.
      const duplicate = await findDuplicate(repositories, media, isMissionPhoto || upload.key === undefined);
      if (duplicate) {
        // The content is the same, so this only repairs a file that is missing or damaged.
        await context.mediaStore.storeFile(duplicate, context.mediaStore.getFilePath(media));
        await repositories.media.markReferenced(teamId, [duplicate.key], transaction.now);
        return duplicate.key;
      }
      const mission = isMissionPhoto ? await findMission(repositories, upload) : undefined;
      await repositories.media.insert(media);
      if (mission && inspection !== undefined) await registerMissionPhoto(transaction, mission, media, inspection);
      // A commit that reports an error may still have succeeded, so the file is kept from here on.
      isFileReferenced = true;
      return media.key;
    });
  } finally {
    if (!isFileReferenced) await context.mediaStore.deleteFile(media);
  }
}
