import { RuleError } from '@latvus/domain/RuleError.ts';
import { getMissionLayerName } from '@latvus/domain/layers/missionLayerName.ts';

import { removeDirectory } from '../../platform/dataDirectories.ts';
import {
  createLayerVersion,
  type LayerVersion,
  removeLayerVersion,
  removeOtherVersions,
} from '../layers/layerFiles.ts';
import { publishLayer } from '../layers/publishLayer.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import type { Photo } from '../../processing/orthophoto/photos/photoMetadata.ts';
import { createSurvey } from '../../processing/orthophoto/photos/survey.ts';
import { createOrthophoto, type Orthophoto } from '../../processing/orthophoto/pipeline/createOrthophoto.ts';
import { matchSurvey } from '../../processing/orthophoto/pipeline/matchSurvey.ts';
import { preloadOrthophotoThreads } from '../../processing/orthophoto/pipeline/pipelineContext.ts';
import { getCacheDirectory } from './missionFiles.ts';
import type { MissionKey, ProcessingRequest } from './missionJobTypes.ts';
import { updateMissionLayers } from './missionLayer.ts';
import { createProgressReporter, failMission, updateMission } from './missionStates.ts';
import { withholdWorseResult } from './withholdResult.ts';

async function listPhotos(
  { repositories, mediaStore }: ServerContext,
  { teamId, missionId }: MissionKey,
): Promise<Photo[]> {
  return (await repositories.missions.listPhotos(teamId, missionId)).map(({ fileId, fileName, metadata }) => ({
    ...metadata,
    id: fileId,
    fileName,
    filePath: mediaStore.getFilePath({ teamId, fileId }),
  }));
}

function publishOrthophoto(
  context: ServerContext,
  { teamId, missionId }: MissionKey,
  version: LayerVersion,
  { tileSet, report, takenAt }: Orthophoto,
): Promise<void> {
  return runTeamTransaction(context, teamId, async (transaction) => {
    const mission = await updateMission(transaction, missionId, {
      state: 'ready',
      progressPct: 100,
      orthophotoKey: version.layerId,
      processingReport: report,
    });
    await publishLayer(transaction, version, {
      ...tileSet,
      kind: 'orthophoto',
      name: getMissionLayerName(mission),
      attribution: '',
      // A camera clock has no time zone. Noon UTC falls on its date almost everywhere.
      acquiredAt: takenAt ? `${takenAt.slice(0, 10)}T12:00:00.000Z` : transaction.now,
      propertyId: mission.propertyId,
    });
    // The mission may have been deleted during processing.
    await updateMissionLayers(transaction, [mission]);
  });
}

/** Extracts features from, and matches, the photos that have arrived so far. */
export async function matchMissionPhotos(context: ServerContext, key: MissionKey, signal: AbortSignal): Promise<void> {
  const mission = await context.repositories.records.findById(key.teamId, 'flightMission', key.missionId);
  if (mission?.state !== 'uploading') return;
  preloadOrthophotoThreads();
  const cacheDirectory = getCacheDirectory(context.settings.dataDirectory, mission.id);
  await matchSurvey({ cacheDirectory, signal }, createSurvey(await listPhotos(context, key)));
}

/** Ends with the mission ready or failed, or throws for the job to be retried. */
export async function processMission(
  context: ServerContext,
  request: ProcessingRequest,
  signal: AbortSignal,
): Promise<void> {
  const mission = await context.repositories.records.findById(request.teamId, 'flightMission', request.missionId);
  if (mission?.state !== 'processing') return;
  const cacheDirectory = getCacheDirectory(context.settings.dataDirectory, mission.id);
  const version = createLayerVersion(context.settings.dataDirectory, request.teamId, request.layerId);
  let orthophoto: Orthophoto;
  try {
    orthophoto = await createOrthophoto(
      { cacheDirectory, signal, reportProgress: createProgressReporter(context, request) },
      {
        photos: await listPhotos(context, request),
        plannedAltitudeM: mission.altitudeM,
        followsTerrain: mission.followsTerrain,
        outputDirectory: version.directory,
      },
    );
  } catch (error) {
    await removeLayerVersion(version);
    // After a shutdown the next attempt resumes from the cache. After an error the cache may be its cause.
    if (!signal.aborted) await removeDirectory(cacheDirectory);
    if (error instanceof RuleError) return failMission(context, request, error.detail);
    throw error;
  }
  if (await withholdWorseResult(context, request, mission, orthophoto)) {
    await removeLayerVersion(version);
  } else {
    await publishOrthophoto(context, request, version, orthophoto);
    await removeOtherVersions(version);
  }
  await removeDirectory(cacheDirectory);
}
