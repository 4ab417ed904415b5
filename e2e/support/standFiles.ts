import { test } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

import { calculateAreaM2 } from '@latvus/domain/geometry/area.ts';
import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { convertToPosition, SCENE_ORIGIN } from '../../dev/demoForest/scene/coordinates.ts';
import { STANDS, traceOutline } from '../../dev/demoForest/scene/stands.ts';
import { writeRaster } from '../../dev/test/layerFixtures.ts';
import { getReferencePath, hasReferenceData } from '../../dev/test/referenceData.ts';

// The scenarios read the Nuuksio files when REFERENCE_DATA_DIRECTORY is set, and generated ones otherwise.

const ESTATE_STAND_COUNT = 30;

const measureDistanceM = ({ site }) => Math.max(...site.map(Math.abs));

/** Writes the `standCount` stands nearest to the synthetic forest's centre, numbered row by row. */
async function generateStandFile(standCount: number, getAttributes: (number: number) => object) {
  const features = STANDS.toSorted((first, second) => measureDistanceM(first) - measureDistanceM(second))
    .slice(0, standCount)
    .sort((first, second) => first.index - second.index)
    .map((stand, index) => ({
      type: 'Feature',
      properties: { number: `${index + 1}`, species: stand.species, ...getAttributes(index + 1) },
      geometry: { type: 'Polygon', coordinates: [traceOutline(stand).map(convertToPosition)] },
    }));
  const path = test.info().outputPath('stands.geojson');
  await writeFile(path, JSON.stringify({ type: 'FeatureCollection', features }));
  const areaHa = features.reduce((sum, { geometry }) => sum + calculateAreaM2(geometry), 0) / 10_000;
  return {
    path,
    areaText: `${areaHa.toLocaleString('en', { minimumFractionDigits: 2, maximumFractionDigits: 2 })} ha`,
  };
}

/** 120 adjoining stands, of which 100 meet the harvest rule and 8 of those are protected. */
export async function getEstateFile() {
  if (hasReferenceData) return { path: getReferencePath('nuuksio/estate.geojson'), areaText: '97.08 ha' };
  return generateStandFile(120, (number) =>
    number % 6 === 3
      ? { ageYears: 20, meanHeightM: 8, volumeM3Ha: 40 }
      : { ageYears: 80, meanHeightM: 23, volumeM3Ha: 200 + 30 * (number % 20), isProtected: number % 15 === 5 },
  );
}

export async function readEstateFeatures() {
  return JSON.parse(await readFile((await getEstateFile()).path, 'utf8')).features;
}

export function createUpload(name: string, content: string | Buffer) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** A tree height raster that covers the estate. */
export async function getCanopyPath() {
  if (hasReferenceData) return getReferencePath('nuuksio/canopy-height-2020.tif');
  const { epsgCode, easting, northing } = SCENE_ORIGIN;
  const layout = { epsgCode, originX: easting - 1200, originY: northing + 1200, widthPx: 400, heightPx: 400 };
  return writeRaster(test.info().outputPath(), (column, row) => (column * 7 + row * 3) % 30, {
    ...layout,
    pixelSize: 6,
  });
}

/** The stands of a whole map sheet. */
export async function getMapSheetFile() {
  if (hasReferenceData) {
    const path = getReferencePath('nuuksio/MV_L4132D.gpkg');
    return { path, areaText: '2,166.03 ha', standCount: 1840, problemText: /overlaps another.*6 rows/ };
  }
  const file = await generateStandFile(600, (number) => ({
    siteClass: number % 10 === 0 ? 7 : 3,
    volumeM3Ha: 120,
    strata: [{ species: 'pine', volumeM3Ha: 120 }],
    recommendations: [{ type: 'thinning', year: 2030 }],
  }));
  return { ...file, standCount: 600, problemText: /Site class.*60 rows/ };
}

/** A square round the centres of ESTATE_STAND_COUNT stands, with the widest margin to the next stand. */
export function findEstateSquare(features) {
  const positions = features.map(({ geometry }) => findLabelPosition(geometry));
  const squares = positions.slice(0, 200).map(([x, y]) => {
    const distances = positions.map((other) => Math.max(Math.abs(other[0] - x) / 2, Math.abs(other[1] - y)));
    const [inner, outer] = distances.sort((first, second) => first - second).slice(ESTATE_STAND_COUNT - 1);
    const radius = (inner + outer) / 2;
    const corners = [
      [-2, -1],
      [2, -1],
      [2, 1],
      [-2, 1],
    ].map(([dx, dy]) => [x + dx * radius, y + dy * radius]);
    return { center: [x, y], corners, zoom: Math.log2(35 / radius), margin: outer / inner };
  });
  return squares.sort((first, second) => second.margin - first.margin)[0];
}
