import { z } from 'zod';

import { createMessage, createSchemaError, translateMessage, type Message } from '../i18n/messages.ts';
import {
  allowEmpty,
  createIntegerSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  recordMetadataShape,
} from './fieldSchemas.ts';
import { areaGeometrySchema, lineStringSchema, pointSchema } from '../geometry/geometrySchemas.ts';
import { processingReportSchema } from './processingReport.ts';

const MISSION_STATES = ['planned', 'exported', 'uploading', 'processing', 'ready', 'failed'] as const;
export type MissionState = (typeof MISSION_STATES)[number];

/** The states that a client may set. The server owns the others. */
export const CLIENT_MISSION_STATES: readonly unknown[] = ['planned', 'exported'] satisfies MissionState[];

export const flightSettingsSchema = z.object({
  altitudeM: createRangeSchema(createMessage('records:fields.altitude'), 30, 120, ' m'),
  frontOverlapPct: createIntegerSchema(createMessage('records:fields.frontOverlap'), 60, 90, '%'),
  sideOverlapPct: createIntegerSchema(createMessage('records:fields.sideOverlap'), 50, 85, '%'),
});

export type FlightSettings = z.output<typeof flightSettingsSchema>;

/** High enough that overlap at the treetops still lets closed canopy be matched. */
export const DEFAULT_FLIGHT_SETTINGS: FlightSettings = { altitudeM: 110, frontOverlapPct: 85, sideOverlapPct: 75 };

export const flightMissionSchema = z.object({
  ...recordMetadataShape,
  propertyId: idSchema,
  name: createTextSchema(createMessage('records:fields.name')).trim().default(''),
  area: areaGeometrySchema,
  ...flightSettingsSchema.shape,
  takeOffPoint: allowEmpty(pointSchema),
  /** With `takeOffPoint`, `altitudeM` is above the ground under the drone. */
  followsTerrain: z.boolean().default(false),
  path: allowEmpty(lineStringSchema),
  photoCount: createIntegerSchema(createMessage('records:fields.photoCount'), 0, 10_000_000).default(0),
  /** Server-owned from `uploading` on. */
  state: z.enum(MISSION_STATES, createSchemaError('records:invalidMissionState')).default('planned'),
  /** Server-owned: id of the mission's MapLayer. */
  orthophotoKey: allowEmpty(z.string()),
  /** Server-owned. */
  errorMessage: allowEmpty(z.string()),
  /** Server-owned: the translatable form of `errorMessage`. */
  errorDetail: allowEmpty(z.custom<Message>()),
  /** Server-owned. */
  uploadedPhotoCount: z.number().catch(0),
  /** Server-owned. */
  progressPct: z.number().catch(0),
  /** Server-owned. */
  processingReport: processingReportSchema.nullable().catch(null),
});

export type FlightMission = z.output<typeof flightMissionSchema>;

export function getMissionName({ name }: FlightMission): string {
  return name || translateMessage(createMessage('records:unnamedFlight'));
}

/** Equal for two versions of a mission that export the same route. */
export function getRouteKey(mission: FlightMission): string {
  const { area, altitudeM, frontOverlapPct, sideOverlapPct, takeOffPoint, followsTerrain } = mission;
  const settings = [altitudeM, frontOverlapPct, sideOverlapPct, followsTerrain];
  return JSON.stringify([area.coordinates, takeOffPoint?.coordinates, settings]);
}

/** True when the latest photos gave a worse result, which did not replace the mission's layer. */
export function hasWithheldResult({ state, errorMessage }: FlightMission): boolean {
  return state === 'ready' && errorMessage !== null;
}

/** True until the first photo is uploaded. Only then can the plan be edited. */
export function isAwaitingPhotos({ state }: FlightMission): boolean {
  return CLIENT_MISSION_STATES.includes(state);
}
