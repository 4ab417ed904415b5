import type { FlightPlan } from '@latvus/domain/flights/planFlight.ts';
import type { TerrainFlight } from '@latvus/domain/flights/terrain/planTerrainFlight.ts';
import type { RouteLimits } from '@latvus/domain/flights/waypointFiles/waypoints.ts';
import { type FlightMission, getRouteKey } from '@latvus/domain/records/flightMission.ts';

import { type AsyncValue, useAsyncValue } from '../../../hooks/useAsyncValue.ts';
import { useAppDispatch, useAppSelector } from '../../../store/core/hooks.ts';
import { loadTerrainFlight, selectTerrainVersion } from '../../../store/missions/terrainThunks.ts';

/** Null when there is no terrain under the mission, unless it is set to follow some. */
export function useTerrainFlight(
  mission: FlightMission,
  plan: FlightPlan | undefined,
  limits: RouteLimits,
): AsyncValue<TerrainFlight | null> | null {
  const dispatch = useAppDispatch();
  const terrainVersion = useAppSelector((state) => selectTerrainVersion(state, mission));
  const usesTerrain = plan !== undefined && (terrainVersion !== '' || mission.followsTerrain);
  const terrainFlight = useAsyncValue(JSON.stringify([getRouteKey(mission), limits, terrainVersion]), async () =>
    usesTerrain ? dispatch(loadTerrainFlight(mission, plan, limits)) : null,
  );
  return usesTerrain ? terrainFlight : null;
}
