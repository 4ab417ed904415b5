import type { Position } from 'geojson';

import { calculateDistanceM, calculateLengthM } from '../../geometry/distance.ts';
import { createMessage } from '../../i18n/messages.ts';
import { RuleError } from '../../RuleError.ts';
import type { FlightPlan } from '../planFlight.ts';
import {
  createLevelWaypoints,
  divideLegs,
  type FlightRoutes,
  planLevelRoutes,
  type RouteLimits,
  splitIntoRoutes,
  type Waypoint,
} from '../waypointFiles/waypoints.ts';
import { createFlightProfile, type FlightProfile } from './flightProfile.ts';
import { followTerrain } from './followTerrain.ts';
import { listReturnPositions } from './returnPaths.ts';
import { type ElevationReader, sampleRoute } from './routeSamples.ts';

const MAX_TAKE_OFF_DISTANCE_M = 2000;
/** Controllers refuse waypoints that nearly coincide. */
const MIN_TRANSIT_LENGTH_M = 2;
const MIN_SURVEY_WAYPOINT_COUNT = 10;

interface TerrainRequest {
  plan: FlightPlan;
  limits: RouteLimits;
  takeOffPosition: Position;
  followsTerrain: boolean;
  readElevations: ElevationReader;
}

export interface TerrainFlight extends FlightRoutes {
  profile: FlightProfile;
}

function rejectDistantTakeOff(): never {
  throw new RuleError('distantTakeOff', createMessage('flightRules:terrain.distantTakeOff'));
}

/** Each route starts and ends above the take-off point, because the drone flies its own transits at one height. */
async function planFollowingRoutes(
  { plan, limits, takeOffPosition, readElevations }: TerrainRequest,
  takeOffElevationM: number,
): Promise<Waypoint[][]> {
  const { maxWaypointCount, maxLegLengthM = Infinity, maxRouteLengthM = Infinity } = limits;
  const fitHeights = async (route: Waypoint[]): Promise<Waypoint[]> =>
    followTerrain(await sampleRoute(route, readElevations), plan.altitudeM, takeOffElevationM);

  /** From the take-off point up to, but without, `end`. */
  async function planTransit(end: Waypoint): Promise<Waypoint[]> {
    if (calculateDistanceM(takeOffPosition, end.position) < MIN_TRANSIT_LENGTH_M) return [];
    const transit = await fitHeights([{ position: takeOffPosition, heightM: 0, isCapturing: false }, end]);
    return divideLegs(transit, maxLegLengthM).slice(0, -1);
  }

  const surveyWaypoints = await fitHeights(createLevelWaypoints(plan));
  // The transits depend on where the survey is split, so its share of the limits shrinks until they fit.
  const surveyLimits = { ...limits, maxRouteLengthM };
  while (
    surveyLimits.maxWaypointCount >= MIN_SURVEY_WAYPOINT_COUNT &&
    surveyLimits.maxRouteLengthM >= 2 * maxLegLengthM
  ) {
    const routes: Waypoint[][] = [];
    for (const route of splitIntoRoutes(surveyWaypoints, surveyLimits)) {
      const returnTransit = (await planTransit(route[route.length - 1])).reverse();
      routes.push([...(await planTransit(route[0])), ...route, ...returnTransit]);
    }
    const lengthsM = routes.map((route) => calculateLengthM(route.map(({ position }) => position)));
    const excessLengthM = Math.max(0, Math.max(...lengthsM) - maxRouteLengthM);
    const excessCount = Math.max(0, ...routes.map((route) => route.length - maxWaypointCount));
    if (excessCount === 0 && excessLengthM === 0) return routes;
    surveyLimits.maxWaypointCount -= excessCount;
    surveyLimits.maxRouteLengthM -= 1000 * Math.ceil(excessLengthM / 1000);
  }
  return rejectDistantTakeOff();
}

/** Throws a RuleError when the take-off point is unusable, or when ground that must be followed is unknown. */
export async function planTerrainFlight(request: TerrainRequest): Promise<TerrainFlight> {
  const { plan, limits, takeOffPosition, followsTerrain, readElevations } = request;
  const isDistant = (position: Position): boolean =>
    calculateDistanceM(position, takeOffPosition) > MAX_TAKE_OFF_DISTANCE_M;
  if (plan.path.coordinates.every(isDistant)) rejectDistantTakeOff();
  const [{ groundElevationM: takeOffElevationM }] = await readElevations([takeOffPosition]);
  if (takeOffElevationM === null) {
    throw new RuleError('takeOffOutsideTerrain', createMessage('flightRules:terrain.takeOffUncovered'));
  }

  const levelFlight = planLevelRoutes(plan, limits);
  const routes = followsTerrain ? await planFollowingRoutes(request, takeOffElevationM) : levelFlight.routes;
  const takeOff = { position: takeOffPosition, heightM: plan.altitudeM, isCapturing: false };
  const flownWaypoints = routes.flatMap((route) => (followsTerrain ? route : [takeOff, ...route, takeOff]));
  const samples = await sampleRoute(flownWaypoints, readElevations);
  // After signal loss or on a low battery, the drone returns straight from wherever it is.
  const returnPositions = listReturnPositions(
    takeOffPosition,
    samples.map(({ position }) => position),
  );
  const profile = createFlightProfile(samples, await readElevations(returnPositions), takeOffElevationM);
  return { routes, profile, returnHeightM: Math.ceil(Math.max(levelFlight.returnHeightM, profile.safeHeightM)) };
}
