import { randomUUID } from 'node:crypto';

import { MIN_MISSION_PHOTO_COUNT } from '@latvus/domain/limits.ts';
import { type FlightMission, hasWithheldResult } from '@latvus/domain/records/flightMission.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { createMessage, translateMessage, type Message } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../../platform/HttpError.ts';
import type { Repositories } from '../../repositories/repositories.ts';
import type { StorageContext } from '../serverContext.ts';
import { updateServerFields } from '../serverWrites.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';
import { enqueueProcessing, type MissionKey } from './missionJobTypes.ts';

/** Every progress write goes to all of the team's phones. */
const PROGRESS_STEP_PCT = 5;

export async function getMission({ records }: Repositories, { teamId, missionId }: MissionKey): Promise<FlightMission> {
  const mission = await records.findById(teamId, 'flightMission', missionId);
  if (!mission || mission.deleted) throw new HttpError(404, 'notFound', createMessage('flightRules:notFound'));
  return mission;
}

export async function updateMission(
  transaction: TeamTransaction,
  missionId: string,
  fields: Partial<FlightMission>,
): Promise<FlightMission> {
  const [mission] = await updateServerFields(transaction, 'flightMission', [missionId], () => fields);
  return mission;
}

export function assertNotProcessing({ state }: FlightMission): void {
  if (state === 'processing') throw new HttpError(409, 'missionProcessing', createMessage('flightRules:processing'));
}

/** A mission with photos returns to `uploading`. It keeps its layer until the next one replaces it, also without photos. */
export function updatePhotoCount(
  transaction: TeamTransaction,
  mission: FlightMission,
  uploadedPhotoCount: number,
): Promise<FlightMission> {
  const stateWithoutPhotos = mission.orthophotoKey === null ? 'planned' : 'ready';
  return updateMission(transaction, mission.id, {
    state: uploadedPhotoCount > 0 ? 'uploading' : stateWithoutPhotos,
    uploadedPhotoCount,
    progressPct: 0,
    errorMessage: null,
    errorDetail: null,
  });
}

/**
 * Repeating the call for a mission that is processing or ready changes nothing, so a client can retry it safely.
 * `options.acceptsWorseResult` applies only to a mission whose last result was withheld as worse.
 */
export function startProcessing(
  context: StorageContext,
  key: MissionKey,
  options: { acceptsWorseResult: boolean },
): Promise<FlightMission> {
  return runTeamTransaction(context, key.teamId, async (transaction) => {
    const mission = await getMission(transaction.repositories, key);
    const acceptsWorseResult = options.acceptsWorseResult && hasWithheldResult(mission);
    if (mission.state === 'processing' || (mission.state === 'ready' && !acceptsWorseResult)) return mission;
    if (mission.uploadedPhotoCount < MIN_MISSION_PHOTO_COUNT) {
      throw new RuleError(
        'tooFewPhotos',
        createMessage('flightRules:tooFewPhotos', {
          minCount: MIN_MISSION_PHOTO_COUNT,
          photoCount: mission.uploadedPhotoCount,
        }),
      );
    }
    await enqueueProcessing(transaction, {
      ...key,
      layerId: mission.orthophotoKey ?? randomUUID(),
      acceptsWorseResult,
    });
    return updateMission(transaction, mission.id, {
      state: 'processing',
      progressPct: 0,
      errorMessage: null,
      errorDetail: null,
    });
  });
}

export async function failMission(
  context: StorageContext,
  { teamId, missionId }: MissionKey,
  errorDetail: Message = createMessage('flightRules:serverFailure'),
): Promise<void> {
  const errorMessage = translateMessage(errorDetail);
  await runTeamTransaction(context, teamId, (transaction) =>
    updateServerFields(transaction, 'flightMission', [missionId], ({ state }) =>
      state === 'processing' ? { state: 'failed' as const, errorMessage, errorDetail } : null,
    ),
  );
}

/** The stored progress never decreases, also when a job runs again or two reports commit out of order. */
export function createProgressReporter(
  context: StorageContext,
  { teamId, missionId }: MissionKey,
): (progressPct: number) => Promise<void> {
  let reportedPct = 0;
  return async (exactPct) => {
    const progressPct = PROGRESS_STEP_PCT * Math.floor(exactPct / PROGRESS_STEP_PCT);
    if (progressPct <= reportedPct) return;
    reportedPct = progressPct;
    await runTeamTransaction(context, teamId, (transaction) =>
      updateServerFields(transaction, 'flightMission', [missionId], (mission) =>
        progressPct > mission.progressPct ? { progressPct } : null,
      ),
    );
  };
}
