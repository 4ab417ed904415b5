import { findResultRegression } from '@latvus/domain/flights/resultQuality.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import type { Orthophoto } from '../../processing/orthophoto/pipeline/createOrthophoto.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import type { ProcessingRequest } from './missionJobTypes.ts';
import { updateMission } from './missionStates.ts';

/** Returns true, with `mission` ready on its current layer and the reason stored, if the new result must not replace it. */
export async function withholdWorseResult(
  context: ServerContext,
  { teamId, missionId, layerId, acceptsWorseResult }: ProcessingRequest,
  mission: FlightMission,
  { report, tileSet }: Orthophoto,
): Promise<boolean> {
  const layer = await context.repositories.records.findById(teamId, 'mapLayer', layerId);
  if (acceptsWorseResult || !layer || !mission.processingReport) return false;
  const regression = findResultRegression(
    { report: mission.processingReport, bounds: layer.bounds },
    { report, bounds: tileSet.bounds },
    calculateBounds(mission.area),
  );
  if (!regression) return false;
  const errorDetail = createMessage(`flightRules:worseResult.${regression}`);
  await runTeamTransaction(context, teamId, (transaction) =>
    updateMission(transaction, missionId, {
      state: 'ready',
      progressPct: 100,
      errorMessage: translateMessage(errorDetail),
      errorDetail,
    }),
  );
  return true;
}
