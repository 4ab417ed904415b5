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
import { createWaypointFiles, WAYPOINT_FORMATS, type WaypointFormatId } from './createWaypointFiles.ts';
import { planTimedShot } from './djiFlyKmz.ts';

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

const WAYPOINT_PARSERS: Record<string, (bytes: Uint8Array) => ParsedWaypoint[]> = {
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
  ['qGroundControl', [246, 246, 138]],
] as const)('%s', (formatId, densestWaypointCounts) => {
  test.each([
    ['10 ha', typicalPlan, [16]],
    ['200 ha', planFlight(createSquare(200), DENSEST_SETTINGS), densestWaypointCounts],
  ])('the files of %s parse back to the planned waypoints in order', (_name, plan, expectedCounts) => {
    const routes = encodeFiles(plan, formatId).map(WAYPOINT_PARSERS[formatId]);
    expect(routes.map((route) => route.length)).toEqual(expectedCounts);
    // QGroundControl's lines of 1,414 m have a waypoint in the middle.
    const hasMidpoints = routes.flat().length > plan.path.coordinates.length;
    expect(routes.flat().filter((_, index) => !hasMidpoints || index % 3 !== 1)).toEqual(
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

test('keeps the legs of a QGroundControl plan within the 900 m of older PX4 releases', () => {
  const [bytes] = encodeFiles(planFlight(createSquare(200), TYPICAL_SETTINGS), 'qGroundControl');
  const positions = WAYPOINT_PARSERS.qGroundControl(bytes).map(({ position }) => position);
  const legLengthsM = positions.slice(1).map((position, index) => calculateDistanceM(positions[index], position));
  expect(Math.max(...legLengthsM)).toBeLessThan(900);
});

test.each(Object.keys(WAYPOINT_FORMATS))('%s gets each waypoint’s own height, also on a transit', (formatId) => {
  const route = [80, 95.5, 61, -4].map((heightM, index) => ({
    position: typicalPlan.path.coordinates[index],
    heightM,
    isCapturing: index === 1 || index === 2,
  }));
  const target = { formatId, aircraftId: 'mavic3E' };
  const bytes = createWaypointFiles(typicalPlan, target, { routes: [route], returnHeightM: 130 })[0].encodeContent(
    new Date(),
  );
  const waypoints = WAYPOINT_PARSERS[formatId === 'djiFly' ? 'djiPilot' : formatId](bytes);
  expect(waypoints.map(({ altitudeM }) => altitudeM)).toEqual([80, 95.5, 61, -4]);
  if (formatId !== 'djiPilot') return;
  const { missionConfig, Folder } = parseKmz(bytes)['wpmz/template.kml'].kml.Document;
  expect(missionConfig.globalRTHHeight).toBe(130);
  expect(Folder.Placemark[1]).toMatchObject({
    height: 95.5,
    useGlobalHeight: 0,
    actionGroup: [
      { action: { actionActuatorFunc: 'gimbalRotate' } },
      { actionGroupEndIndex: 3, action: { actionActuatorFunc: 'takePhoto' } },
    ],
  });
  expect(Folder.Placemark[2].actionGroup).toBeUndefined();
});

test.each([
  [typicalPlan, [16], 2, 8],
  [planFlight(createSquare(10), { ...TYPICAL_SETTINGS, frontOverlapPct: 60 }), [16], 3, 8],
  [planFlight(createSquare(200), DENSEST_SETTINGS), [120, 120, 120, 60], 2, 1.5],
])(
  'DJI Fly route %# has the planned waypoints, and a speed that suits its timer',
  (plan, counts, periodS, speedMPerS) => {
    expect(planTimedShot(plan)).toEqual({ periodS, speedMPerS });
    const files = encodeFiles(plan, 'djiFly');
    const routes = files.map(WAYPOINT_PARSERS.djiPilot);
    expect(routes.map((route) => route.length)).toEqual(counts);
    expect(routes.flat().map(({ position }) => position)).toEqual(
      plan.path.coordinates.map((position) => position.map((degrees) => expect.closeTo(degrees, 7))),
    );
    const [template, waylines] = Object.values(parseKmz(files[0])).map(({ kml }) => kml.Document);
    expect(Object.keys(template)).toEqual(['author', 'createTime', 'updateTime', 'missionConfig']);
    expect(parseKmz(files[0], false)['wpmz/waylines.wpml'].kml['@_xmlns:wpml']).toBe('http://www.uav.com/wpmz/1.0.2');
    expect(waylines.missionConfig).toMatchObject({ executeRCLostAction: 'goBack', droneInfo: { droneEnumValue: 68 } });
    expect(waylines.Folder.Placemark[0]).toMatchObject({
      waypointSpeed: speedMPerS,
      useStraightLine: 1,
      actionGroup: [{ actionGroupId: 1, action: { actionActuatorFuncParam: { gimbalPitchRotateAngle: -90 } } }],
    });
  },
);

test('numbers the files of a split flight', () => {
  const plan = planFlight(createSquare(200), DENSEST_SETTINGS);
  const files = createWaypointFiles(plan, { formatId: 'qGroundControl', aircraftId: 'mavic3E' });
  expect(files.map(({ partLabel }) => partLabel)).toEqual(['1 of 3', '2 of 3', '3 of 3']);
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
    expect(Folder.Placemark[0].actionGroup[1].action.actionActuatorFuncParam.fileSuffix).toBe('survey');
  }
  expect(documents[0].Folder.payloadParam.imageFormat).toBe('visable');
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
