import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { randomNormal } from 'd3-random';
import type { Polygon } from 'geojson';
import sharp from 'sharp';

import { convertToPolygon, convertToPosition, expandExtent, type ScenePoint } from '../scene/coordinates.ts';
import { createRandomSource } from '../scene/random.ts';
import { createSceneWindow } from '../scene/shading.ts';
import { type Checkpoint, createCheckpoints, observeCheckpoint } from './checkpoints.ts';
import { createExifTags } from './exifTags.ts';
import { renderPhoto } from './renderPhoto.ts';
import { createSurveyCameras } from './surveyCameras.ts';

interface SurveyOptions {
  outputDirectory: string;
  photoCount: number;
  widthPx?: number;
  center?: ScenePoint;
  /** Selects trees to leave out, by their position in scene metres. */
  isFallen?: (x: number, y: number) => boolean;
}

export interface Survey {
  photoPaths: string[];
  area: Polygon;
  checkpoints: Checkpoint[];
  /** The true top surface on a 2 m grid. */
  surfacePoints: Checkpoint[];
  /** True positions; the EXIF tags add noise to them. */
  cameras: { image: string; longitude: number; latitude: number; altitudeM: number }[];
}

const FOOTPRINT_MARGIN_M = 110;
const GPS_HORIZONTAL_SIGMA_M = 0.7;
const GPS_VERTICAL_SIGMA_M = 1.2;
const EXPOSURE_SIGMA = 0.09;
const START_TIME_MS = Date.UTC(2026, 7, 18, 10, 30);
const PHOTO_PERIOD_MS = 3000;

/** Writes geotagged photos of the synthetic forest and returns their ground truth. Equal options give equal files. */
export async function generateSurvey({
  outputDirectory,
  photoCount,
  widthPx,
  center = [-70, 90],
  isFallen,
}: SurveyOptions): Promise<Survey> {
  await mkdir(outputDirectory, { recursive: true });
  const { cameras, extent } = createSurveyCameras(center, photoCount, widthPx);
  const sceneWindow = createSceneWindow(expandExtent(extent, FOOTPRINT_MARGIN_M), isFallen);
  const checkpoints = createCheckpoints(sceneWindow, extent);
  const drawNormal = randomNormal.source(createRandomSource(31))();
  const survey: Survey = {
    photoPaths: [],
    area: convertToPolygon(extent),
    checkpoints,
    surfacePoints: createCheckpoints(sceneWindow, extent, 2),
    cameras: [],
  };

  for (const [photoIndex, camera] of cameras.entries()) {
    const image = `DEMO_${String(photoIndex + 1).padStart(4, '0')}.JPG`;
    const { pixels, crownDescentsM } = renderPhoto(sceneWindow, camera, 1.2 * Math.exp(EXPOSURE_SIGMA * drawNormal()));
    for (const checkpoint of checkpoints) {
      const projection = observeCheckpoint(checkpoint, camera, crownDescentsM);
      if (projection) checkpoint.projections.push({ image, ...projection });
    }
    const gpsPosition = convertToPosition([
      camera.x + GPS_HORIZONTAL_SIGMA_M * drawNormal(),
      camera.y + GPS_HORIZONTAL_SIGMA_M * drawNormal(),
    ]);
    const exifTags = createExifTags({
      longitude: gpsPosition[0],
      latitude: gpsPosition[1],
      altitudeM: camera.elevationM + GPS_VERTICAL_SIGMA_M * drawNormal(),
      takenAt: new Date(START_TIME_MS + photoIndex * PHOTO_PERIOD_MS),
    });
    const photoPath = join(outputDirectory, image);
    await sharp(pixels, { raw: { width: camera.widthPx, height: camera.heightPx, channels: 3 } })
      .withExif(exifTags)
      .jpeg({ quality: 85, optimiseCoding: false })
      .toFile(photoPath);
    const [longitude, latitude] = convertToPosition([camera.x, camera.y]);
    survey.photoPaths.push(photoPath);
    survey.cameras.push({ image, longitude, latitude, altitudeM: camera.elevationM });
  }
  return { ...survey, checkpoints: checkpoints.filter(({ projections }) => projections.length >= 3) };
}
