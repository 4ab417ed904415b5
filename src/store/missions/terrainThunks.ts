import type { Position } from 'geojson';

import type { FlightPlan } from '@latvus/domain/flights/planFlight.ts';
import { planTerrainFlight, type TerrainFlight } from '@latvus/domain/flights/terrain/planTerrainFlight.ts';
import type { RouteLimits } from '@latvus/domain/flights/waypointFiles/waypoints.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { t } from '../../i18n/i18n.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { readElevations } from '../layers/elevationThunks.ts';
import { selectPropertyLayers } from '../layers/layerSettings.ts';

/** Identifies the terrain under `mission`. Empty when there is none. */
export function selectTerrainVersion(state: RootState, { propertyId, area }: FlightMission): string {
  return selectPropertyLayers(state, propertyId)
    .filter(({ kind, bounds }) => kind === 'terrain' && doBoundsIntersect(bounds, calculateBounds(area)))
    .map(({ dataVersion }) => dataVersion)
    .join();
}

/** Resolves to null while `mission` has no take-off point. */
export function loadTerrainFlight(
  { propertyId, takeOffPoint, followsTerrain }: FlightMission,
  plan: FlightPlan,
  limits: RouteLimits,
): AppThunk<Promise<TerrainFlight | null>> {
  return async (dispatch) =>
    takeOffPoint &&
    planTerrainFlight({
      plan,
      limits,
      followsTerrain,
      takeOffPosition: takeOffPoint.coordinates,
      async readElevations(positions: Position[]) {
        const { samples, isComplete } = await dispatch(readElevations(propertyId, positions));
        if (!isComplete) throw new RuleError('terrainNotDownloaded', t('flights:terrain.notDownloaded'));
        return samples;
      },
    });
}
