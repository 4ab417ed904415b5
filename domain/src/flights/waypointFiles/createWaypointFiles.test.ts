import { readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { getReferencePath, hasReferenceData } from '../../../../dev/test/referenceData.ts';
import { calculateDistanceM, calculateLengthM } from '../../geometry/distance.ts';
import { type FlightPlan, planFlight } from '../planFlight.ts';
import {
  createPolygon,
  createRectangleRing,
  createSquare,
  DENSEST_SETTINGS,
  TYPICAL_SETTINGS,
} from '../test/flightAreas.ts';
import { createWaypointFiles, type WaypointFormatId } from './createWaypointFiles.ts';

interface ParsedWaypoint {
  position: number[];
  altitudeM: number;
  /** 0 when the camera is off on the next leg. */
  photoIntervalM: number;
}

interface Placemark {
  Point: { coordinates: string };
  executeHeight: number;
  actionGroup?: { actionTrigger: { actionTriggerParam?: number } }[];
}

const typicalPlan = planFlight(createSquare(10, 20), TYPICAL_SETTINGS);

function encodeFiles(plan: FlightPlan, formatId: WaypointFormatId) {
  return createWaypointFiles(plan, { formatId, aircraftId: 'mavic3M' }).map((file) => file.encodeContent(new Date()));
}

function parseKmz(bytes: Uint8Array, removeNSPrefix = true) {
  const parser = new XMLParser({ removeNSPrefix, ignoreAttributes: false, isArray: (name) => name === 'actionGroup' });
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, parser.parse(strFromU8(content), true)]),
  );
}

const WAYPOINT_PARSERS: Record<WaypointFormatId, (bytes: Uint8Array) => ParsedWaypoint[]> = {
  djiPilot: (bytes) =>
    parseKmz(bytes)['wpmz/waylines.wpml'].kml.Document.Folder.Placemark.map((placemark: Placemark) => ({
      position: placemark.Point.coordinates.split(',').map(Number),
      altitudeM: placemark.executeHeight,
      photoIntervalM: placemark.actionGroup?.at(-1)?.actionTrigger.actionTriggerParam ?? 0,
    })),
  litchi: (bytes) =>
    Papa.parse<Record<string, number>>(strFromU8(bytes), {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    }).data.map((row) => ({
      position: [row.longitude, row.latitude],
      altitudeM: row['altitude(m)'],
      photoIntervalM: Math.max(0, row.photo_distinterval),
    })),
  qGroundControl: (bytes) => {
    const items: { command: number; params: number[] }[] = JSON.parse(strFromU8(bytes)).mission.items;
    return items.flatMap(({ command, params }, index) =>
      command === 16
        ? { position: [params[5], params[4]], altitudeM: params[6], photoIntervalM: items[index + 1].params[0] }
        : [],
    );
  },
};

function listKeyPaths(value: unknown, prefix = ''): string[] {
  if (typeof value !== 'object' || value === null) return [prefix];
  return Object.entries(value).flatMap(([key, child]) =>
    listKeyPaths(child, Array.isArray(value) ? prefix : `${prefix}/${key}`),
  );
}

describe.each([
  ['djiPilot', [420]],
  ['litchi', [42, 42, 42, 42, 42, 42, 42, 42, 42, 42]],
  ['qGroundControl', [248, 172]],
] as const)('%s', (formatId, densestWaypointCounts) => {
  test.each([
    ['10 ha', typicalPlan, [16]],
    ['200 ha', planFlight(createSquare(200), DENSEST_SETTINGS), densestWaypointCounts],
  ])('the files of %s parse back to the planned waypoints in order', (_name, plan, expectedCounts) => {
    const routes = encodeFiles(plan, formatId).map(WAYPOINT_PARSERS[formatId]);
    expect(routes.map((route) => route.length)).toEqual(expectedCounts);
    expect(routes.flat()).toEqual(
      plan.path.coordinates.map((position, index) => ({
        position: position.map((degrees) => expect.closeTo(degrees, 7)),
        altitudeM: plan.altitudeM,
        photoIntervalM: index % 2 === 0 ? plan.photoIntervalM : 0,
      })),
    );
  });
});

test.each([3000, 35_000])('keeps lines of %d m within the limits of Litchi', (lengthM) => {
  const plan = planFlight(createPolygon(createRectangleRing(50, lengthM)), { ...TYPICAL_SETTINGS, altitudeM: 50 });
  const routes = encodeFiles(plan, 'litchi').map(WAYPOINT_PARSERS.litchi);
  let capturedLengthM = 0;
  for (const route of routes) {
    expect(calculateLengthM(route.map(({ position }) => position))).toBeLessThan(30_000);
    expect(route.at(-1)?.photoIntervalM).toBe(0);
    route.slice(1).forEach(({ position }, index) => {
      const legLengthM = calculateDistanceM(route[index].position, position);
      expect(legLengthM).toBeGreaterThan(0.6);
      expect(legLengthM).toBeLessThan(1999);
      if (route[index].photoIntervalM > 0) capturedLengthM += legLengthM;
    });
  }
  expect(capturedLengthM).toBeCloseTo(2 * lengthM, 0);
});

test('numbers the files of a split flight', () => {
  const plan = planFlight(createSquare(200), DENSEST_SETTINGS);
  const files = createWaypointFiles(plan, { formatId: 'qGroundControl', aircraftId: 'mavic3E' });
  expect(files.map(({ partLabel }) => partLabel)).toEqual(['1 of 2', '2 of 2']);
});

test('both documents of a KMZ name the aircraft, return on signal loss and point the camera down', () => {
  const documents = Object.values(parseKmz(encodeFiles(typicalPlan, 'djiPilot')[0])).map(({ kml }) => kml.Document);
  expect(documents).toHaveLength(2);
  for (const { missionConfig, Folder } of documents) {
    expect(missionConfig).toMatchObject({
      executeRCLostAction: 'goBack',
      droneInfo: { droneEnumValue: 77, droneSubEnumValue: 2 },
      payloadInfo: { payloadEnumValue: 68 },
    });
    expect(Folder.Placemark).toMatchObject(typicalPlan.path.coordinates.map((_, index) => ({ index })));
    expect(Folder.Placemark[0].actionGroup[0].action.actionActuatorFuncParam.gimbalPitchRotateAngle).toBe(-90);
  }
});

describe.skipIf(!hasReferenceData)('structure of real controller files', () => {
  const readSample = (fileName: string) => readFileSync(getReferencePath(`waypoints/${fileName}`));

  test('the KMZ has every element of a DJI Pilot 2 export, except its lidar settings', () => {
    const expectedPaths = listKeyPaths(parseKmz(readSample('dji-pilot2.kmz'), false));
    const actualPaths = listKeyPaths(parseKmz(encodeFiles(typicalPlan, 'djiPilot')[0], false));
    expect(expectedPaths.filter((path) => !actualPaths.includes(path) && !path.includes('payloadParam'))).toEqual([]);
  });

  test('the CSV has the columns of a Litchi mission', () => {
    const readHeader = (bytes: Uint8Array) => Papa.parse(strFromU8(bytes)).data[0];
    expect(readHeader(encodeFiles(typicalPlan, 'litchi')[0])).toEqual(readHeader(readSample('litchi.csv')));
  });

  test('the plan has every field of a QGroundControl plan with simple items', () => {
    const sample = JSON.parse(strFromU8(readSample('qgroundcontrol.plan')));
    sample.mission.items = sample.mission.items.filter(({ type }: { type: string }) => type === 'SimpleItem');
    const actualPaths = listKeyPaths(JSON.parse(strFromU8(encodeFiles(typicalPlan, 'qGroundControl')[0])));
    expect(listKeyPaths(sample).filter((path) => !actualPaths.includes(path))).toEqual([]);
  });
});
