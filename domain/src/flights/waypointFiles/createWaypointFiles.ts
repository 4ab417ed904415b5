import { strToU8 } from 'fflate';

import type { FlightPlan } from '../planFlight.ts';
import { DJI_AIRCRAFT, type DjiAircraftId } from './djiAircraft.ts';
import { createDjiFlyKmz } from './djiFlyKmz.ts';
import { createDjiKmz } from './djiKmz.ts';
import { formatGroundControlPlan } from './groundControlPlan.ts';
import { formatLitchiCsv } from './litchiCsv.ts';
import { type FlightRoutes, planLevelRoutes, type RouteLimits, type RouteOptions, type Waypoint } from './waypoints.ts';
import { createMessage, translateMessage } from '../../i18n/messages.ts';

export type WaypointFormatId = 'djiPilot' | 'djiFly' | 'litchi' | 'qGroundControl';

export interface WaypointTarget {
  formatId: WaypointFormatId;
  /** Used by djiPilot only. */
  aircraftId: DjiAircraftId;
}

interface WaypointFormat {
  label: string;
  extension: string;
  mimeType: string;
  limits: RouteLimits;
  encodeRoute: (route: Waypoint[], plan: FlightPlan, options: RouteOptions) => Uint8Array;
}

export interface WaypointFile {
  /** "2 of 3", or empty when the flight fits one file. */
  partLabel: string;
  extension: string;
  mimeType: string;
  encodeContent: (createdAt: Date) => Uint8Array;
}

export const WAYPOINT_FORMATS: Record<WaypointFormatId, WaypointFormat> = {
  djiPilot: {
    label: 'DJI Pilot 2',
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    limits: { maxWaypointCount: 65_535 },
    encodeRoute: createDjiKmz,
  },
  djiFly: {
    label: 'DJI Fly',
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    // DJI Fly takes 200, but the RC 2 controller lags above about 120.
    limits: { maxWaypointCount: 120 },
    encodeRoute: (route, plan, { createdAt }) => createDjiFlyKmz(route, plan, createdAt),
  },
  litchi: {
    label: 'Litchi',
    extension: 'csv',
    mimeType: 'text/csv',
    // Litchi's limits are 1,999 m and 30 km; the margin allows for its spherical distances.
    limits: { maxWaypointCount: 99, maxLegLengthM: 1_980, maxRouteLengthM: 29_850 },
    encodeRoute: (route, plan) => strToU8(formatLitchiCsv(route, plan)),
  },
  qGroundControl: {
    label: 'QGroundControl',
    extension: 'plan',
    mimeType: 'application/octet-stream',
    // Two items a waypoint plus three stay within the 500 mission items of small autopilots.
    // PX4 before 2023 refuses legs over 900 m.
    limits: { maxWaypointCount: 248, maxLegLengthM: 890 },
    encodeRoute: (route, plan) => strToU8(formatGroundControlPlan(route, plan)),
  },
};

/** One file for each route that the controller's limits require, in flight order. Content is encoded on demand. */
export function createWaypointFiles(
  plan: FlightPlan,
  { formatId, aircraftId }: WaypointTarget,
  { routes, returnHeightM }: FlightRoutes = planLevelRoutes(plan, WAYPOINT_FORMATS[formatId].limits),
): WaypointFile[] {
  const { extension, mimeType, encodeRoute } = WAYPOINT_FORMATS[formatId];
  return routes.map((route, index) => ({
    partLabel:
      routes.length > 1
        ? translateMessage(createMessage('flightRules:filePart', { number: index + 1, totalCount: routes.length }))
        : '',
    extension,
    mimeType,
    encodeContent: (createdAt) =>
      encodeRoute(route, plan, { aircraft: DJI_AIRCRAFT[aircraftId], returnHeightM, createdAt }),
  }));
}
