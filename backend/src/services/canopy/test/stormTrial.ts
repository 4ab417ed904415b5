import { calculateAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateIntersectionAreaM2 } from '@latvus/domain/geometry/intersectionArea.ts';

import { convertToPosition, expandExtent, SCENE_ORIGIN } from '../../../../../dev/demoForest/scene/coordinates.ts';
import { sampleGrid } from '../../../../../dev/demoForest/scene/grid.ts';
import { rasterizeCanopy } from '../../../../../dev/demoForest/scene/overheadView.ts';
import { getTerrain } from '../../../../../dev/demoForest/scene/terrain.ts';
import { listTrees } from '../../../../../dev/demoForest/scene/trees.ts';
import { generateSurvey } from '../../../../../dev/demoForest/survey/generateSurvey.ts';
import { createSurveyCameras } from '../../../../../dev/demoForest/survey/surveyCameras.ts';
import { writeLaserScan } from '../../../../../dev/test/laserFixtures.ts';
import { importLayer } from '../../../../../dev/test/layerFixtures.ts';
import { createCompartmentPayload } from '../../../../../dev/test/recordPayloads.ts';
import { createMission } from '../../../processing/orthophoto/test/missionClient.ts';

const PHOTO_COUNT = 20;

export function isInDisc({ x, y, radiusM }, pointX, pointY) {
  return Math.hypot(pointX - x, pointY - y) < radiusM;
}

export function createDiscPolygon({ x, y, radiusM }, convertPoint) {
  const angles = Array.from({ length: 33 }, (_, index) => ((index % 32) * Math.PI) / 16);
  const ring = angles.map((angle) => convertPoint([x + radiusM * Math.cos(angle), y + radiusM * Math.sin(angle)]));
  return { type: 'Polygon', coordinates: [ring] };
}

/** A windthrow is found when the features cover half of it. False area is the features' share outside all windthrows. */
export function scoreFeatures(features, windthrows) {
  const overlapsM2 = windthrows.map((windthrow) =>
    features.reduce((sum, { geometry }) => sum + calculateIntersectionAreaM2(windthrow, geometry), 0),
  );
  const foundCount = windthrows.filter((windthrow, index) => overlapsM2[index] > calculateAreaM2(windthrow) / 2).length;
  const suggestedM2 = features.reduce((sum, { properties }) => sum + properties.areaM2, 0);
  return {
    foundPct: (100 * foundCount) / windthrows.length,
    falseAreaPct: 100 * (1 - overlapsM2.reduce((sum, areaM2) => sum + areaM2) / suggestedM2),
  };
}

/**
 * Gives a new property a laser scan of the synthetic forest around `center`, and then a flight over it whose altitudes are
 * 20 m too high. Before the flight, a disc of trees falls at each node of a lattice that lies in tall forest.
 */
export async function flyAfterStorm(admin, directory, { center, widthPx }) {
  const { extent } = createSurveyCameras(center, PHOTO_COUNT);
  const { west, south, east, north } = expandExtent(extent, 60);
  const canopyExtent = expandExtent(extent, 70);
  const { heightsM } = rasterizeCanopy(listTrees(canopyExtent), canopyExtent, 0.5);
  const discs = [];
  for (let y = extent.south + 25; y < extent.north - 20; y += 55) {
    for (let x = extent.west + 25; x < extent.east - 20; x += 55) {
      const disc = { x, y, radiusM: 13 + 3 * (discs.length % 3) };
      const rimHeightsM = createDiscPolygon(disc, (point) => sampleGrid(heightsM, ...point)).coordinates[0];
      if (rimHeightsM.filter((heightM) => heightM > 10).length > 0.7 * rimHeightsM.length) discs.push(disc);
    }
  }

  const scanPath = writeLaserScan(directory, {
    origin: [SCENE_ORIGIN.easting, SCENE_ORIGIN.northing],
    geoKeys: { 3072: SCENE_ORIGIN.epsgCode },
    extent: [west, south, east, north],
    pointsPerM2: 4,
    getGroundM: (x, y) => sampleGrid(getTerrain().elevationM, x, y) - 20,
    getTreeHeightM: (x, y) => sampleGrid(heightsM, x, y),
  });
  await importLayer(admin, scanPath);
  const isFallen = (x, y) => discs.some((disc) => isInDisc(disc, x, y));
  const survey = await generateSurvey({
    outputDirectory: directory,
    photoCount: PHOTO_COUNT,
    center,
    widthPx,
    isFallen,
  });
  const mission = await createMission(admin, { area: survey.area });
  const { propertyId } = await mission.getRecord();
  const { id: compartmentId } = await admin.save(
    'compartment',
    createCompartmentPayload(propertyId, { geometry: survey.area }),
  );
  await mission.uploadPhotos(survey.photoPaths);
  await mission.processPhotos();
  return {
    propertyId,
    compartmentId,
    mission,
    windthrows: discs.map((disc) => createDiscPolygon(disc, convertToPosition)),
  };
}
