import { FLIGHT_SPEED_M_PER_S, type FlightPlan } from '../planFlight.ts';
import type { Waypoint } from './waypoints.ts';
import { createNadirGimbalGroup } from './wpmlActions.ts';
import { createWpmlArchive } from './wpmlDocument.ts';
import { createWaylinePlacemark, HEIGHT_MODE, SAFETY_CONFIG } from './wpmlElements.ts';

/** Periods of Timed Shot at 12 MP, from the shortest. */
const TIMER_PERIODS_S = [2, 3, 5];

/** DJI Fly ignores photo triggers in a file, so the pilot starts a timer. Photos are at most `photoIntervalM` apart. */
export function planTimedShot({ photoIntervalM }: FlightPlan): { periodS: number; speedMPerS: number } {
  const fullSpeedPeriodsS = TIMER_PERIODS_S.filter((periodS) => periodS * FLIGHT_SPEED_M_PER_S <= photoIntervalM);
  const periodS = fullSpeedPeriodsS.at(-1) ?? TIMER_PERIODS_S[0];
  return { periodS, speedMPerS: Math.min(FLIGHT_SPEED_M_PER_S, Math.floor((10 * photoIntervalM) / periodS) / 10) };
}

export function createDjiFlyKmz(route: Waypoint[], plan: FlightPlan, createdAt: Date): Uint8Array {
  const { speedMPerS } = planTimedShot(plan);
  const missionConfig = {
    ...SAFETY_CONFIG,
    globalTransitionalSpeed: speedMPerS,
    droneInfo: { droneEnumValue: 68, droneSubEnumValue: 0 },
  };
  return createWpmlArchive('http://www.uav.com/wpmz/1.0.2', createdAt, {
    template: { author: 'fly', createTime: createdAt.getTime(), updateTime: createdAt.getTime(), missionConfig },
    waylines: {
      missionConfig,
      Folder: {
        templateId: 0,
        executeHeightMode: HEIGHT_MODE,
        waylineId: 0,
        distance: 0,
        duration: 0,
        autoFlightSpeed: speedMPerS,
        // Every waypoint points the camera down, because the pilot can start from any after a battery change.
        Placemark: route.map((waypoint, index) => ({
          ...createWaylinePlacemark(waypoint, index, speedMPerS),
          actionGroup: createNadirGimbalGroup({ id: index + 1, index, mode: 'parallel', yawBase: 'aircraft' }),
        })),
      },
    },
  });
}
