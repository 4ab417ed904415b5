import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { generateSurvey } from '../../../../dev/demoForest/survey/generateSurvey.ts';
import { createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { hasReferenceData } from '../../../../dev/test/referenceData.ts';
import { createTestDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { startTestServer, type TestServer } from '../../../../dev/test/testServer.ts';
import { calculateQuantile } from '../../processing/orthophoto/math/statistics.ts';
import { measureMarkerErrorsM, paintMarkers } from '../../processing/orthophoto/test/markers.ts';
import { calculateStandErrors, measureSurfaceErrorsM } from '../../processing/orthophoto/test/surfaceErrors.ts';
import { createMission } from '../../processing/orthophoto/test/missionClient.ts';
import { listReferencePhotos, readZooCheckpoints } from '../../processing/orthophoto/test/referenceSurveys.ts';

vi.setConfig({ testTimeout: 400_000 });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ hasWorker: true });
});
afterAll(() => server.stop());

async function processSurvey(photos: (string | Promise<Uint8Array>)[], checkpoints = []) {
  const admin = await createTeamAdmin(server.url);
  const mission = await createMission(admin, { name: 'North block' });
  await mission.uploadPhotos(photos);
  const { processingReport } = await mission.processPhotos();
  const errorsM = await measureMarkerErrorsM(await mission.createTileReader(), checkpoints);
  const surfaceReply = await admin.request('GET', `${mission.path}/surface`);
  const [medianErrorM, p90ErrorM] = [0.5, 0.9].map((fraction) => calculateQuantile(errorsM, fraction));
  return { ...processingReport, medianErrorM, p90ErrorM, errorsM, surfaceReply, layer: await mission.getLayer() };
}

test('matches the truth of the generated survey, with one photo rotated by EXIF and two resized', async () => {
  const survey = await generateSurvey({ outputDirectory: createTestDirectory(), photoCount: 25 });
  const { checkpoints } = survey;
  const photos = await paintMarkers(survey.photoPaths, checkpoints, createTestDirectory());
  const [rotated, enlarged, reduced] = photos.splice(11, 3).map((path) => sharp(path).keepExif());
  const variants = [rotated.rotate(270).withMetadata({ orientation: 6 }), enlarged.resize(4000), reduced.resize(1000)];

  const result = await processSurvey([...photos, ...variants.map((image) => image.toBuffer())], checkpoints);
  expect(result).toMatchObject({ quality: 'aligned', usedPhotoCount: 25, layer: { name: 'Orthophoto: North block' } });
  expect(checkpoints).toHaveLength(64);
  expect(Math.max(...result.errorsM)).toBeLessThanOrEqual(2.5);
  const heightErrorsM = await measureSurfaceErrorsM(result.surfaceReply.bytes, survey.surfacePoints);
  expect(calculateQuantile(heightErrorsM.map(Math.abs), 0.5)).toBeLessThanOrEqual(0.75);
  expect(calculateQuantile(heightErrorsM.map(Math.abs), 0.9)).toBeLessThanOrEqual(4);
  expect(
    Math.max(...calculateStandErrors(heightErrorsM, survey.surfacePoints).map(({ errorM }) => errorM)),
  ).toBeLessThanOrEqual(1);
  expect(result.medianErrorM).toBeLessThanOrEqual(1);
  expect(result.p90ErrorM).toBeLessThanOrEqual(2.5);
});

test.skipIf(!hasReferenceData)('agrees with the reference model of the zoo survey', async () => {
  const checkpoints = readZooCheckpoints();
  const photoPaths = await paintMarkers(listReferencePhotos('zoo'), checkpoints, createTestDirectory());
  const result = await processSurvey(photoPaths, checkpoints);
  expect(result).toMatchObject({ quality: 'aligned', layer: { maxZoom: 20, acquiredAt: '2016-10-25T12:00:00.000Z' } });
  expect(result.usedPhotoCount).toBeGreaterThanOrEqual(34);
  expect(result.medianErrorM).toBeLessThanOrEqual(0.4);
  expect(result.p90ErrorM).toBeLessThanOrEqual(0.9);
});

test.skipIf(!hasReferenceData)('labels the Garfield survey as approximate', async () => {
  expect(await processSurvey(listReferencePhotos('garfield'))).toMatchObject({
    quality: 'approximate',
    surfaceReply: { status: 404 },
    qualityMessage: expect.stringContaining('do not fit together'),
    layer: { name: 'Approximate photo mosaic' },
  });
});
