import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import exifr from 'exifr';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';

import { createSuiteDirectory } from '../../test/scratchDirectories.ts';
import { calculateRaySlopes, projectPoint } from './cameraModel.ts';
import { generateSurvey } from './generateSurvey.ts';
import { createSurveyCameras } from './surveyCameras.ts';

const outputDirectory = createSuiteDirectory();
const survey = await generateSurvey({ outputDirectory, photoCount: 9 });

test('a point on a pixel’s ray projects to that pixel’s centre', () => {
  const [camera] = createSurveyCameras([0, 0], 1, 300).cameras;
  const slopes = calculateRaySlopes(camera);
  for (const index of [0, 299, 31_234, 59_999]) {
    const [x, y] = [camera.x + 90 * slopes[2 * index], camera.y + 90 * slopes[2 * index + 1]];
    expect(projectPoint(camera, x, y, camera.elevationM - 90)).toEqual({
      x: expect.closeTo((index % 300) + 0.5),
      y: expect.closeTo(Math.floor(index / 300) + 0.5),
    });
  }
});

test('EXIF holds the focal length and a noisy camera position', async () => {
  for (const [index, { longitude, latitude }] of survey.cameras.entries()) {
    const tags = await exifr.parse(await readFile(survey.photoPaths[index]));
    expect(tags.FocalLengthIn35mmFormat).toBe(24);
    const errorM = calculateDistanceM([longitude, latitude], [tags.longitude, tags.latitude]);
    expect(errorM).toBeGreaterThan(0.02);
    expect(errorM).toBeLessThan(3);
  }
});

test('photos agree on a checkpoint’s brightness, and disagree 8 px beside it', async () => {
  const images = new Map<string, Buffer>();
  for (const { image } of survey.cameras)
    images.set(image, await sharp(join(outputDirectory, image)).greyscale().raw().toBuffer());
  // The ratio of two nearby pixels cancels exposure and vignetting. Opposite lines see the ground rotated by 180°.
  const readContrast = ({ image, x, y }: { image: string; x: number; y: number }, shiftPx: number) => {
    const pixels = images.get(image)!;
    const index = Math.floor(y) * 1600 + Math.floor(x) + shiftPx;
    return (2 * pixels[index]) / (pixels[index - 4] + pixels[index + 4]);
  };
  const calculateMedianDifference = (shiftPx: number) => {
    const differences = survey.checkpoints.map(({ projections }) =>
      Math.abs(readContrast(projections[0], 0) - readContrast(projections[1], shiftPx)),
    );
    return differences.sort((first, second) => first - second)[differences.length >> 1];
  };
  expect(survey.checkpoints.length).toBeGreaterThan(12);
  expect(calculateMedianDifference(0)).toBeLessThan(calculateMedianDifference(8) / 2);
});
