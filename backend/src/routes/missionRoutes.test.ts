import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { fromArrayBuffer } from 'geotiff';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import { type ApiClient, createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { openLiveSocket } from '../../../dev/test/liveSocket.ts';
import { startTestServer, type TestServer } from '../../../dev/test/testServer.ts';
import { getCacheDirectory } from '../services/missions/missionFiles.ts';
import { updateMission } from '../services/missions/missionStates.ts';
import { createMission } from '../processing/orthophoto/test/missionClient.ts';
import {
  createFlatImage,
  createFlatPhoto,
  createGpsTags,
  createTexture,
  getGridPosition,
} from '../processing/orthophoto/test/testPhotos.ts';
import { runTeamTransaction } from '../services/teamTransaction.ts';

const photos = Array.from({ length: 20 }, (_, index) => createFlatPhoto(getGridPosition(index)));

describe.each(['postgres', 'memory'] as const)('missions on %s storage', (storage) => {
  let server: TestServer;
  let client: ApiClient;
  beforeAll(async () => {
    server = await startTestServer({ storage, hasWorker: true });
    client = await createTeamAdmin(server.url);
  });
  afterAll(() => server.stop());

  async function createUploadedMission() {
    const mission = await createMission(client);
    await mission.uploadPhotos(photos);
    return mission;
  }

  test('reports uploading, processing and ready on /live, then serves tiles and the GeoTIFF', async () => {
    const socket = await openLiveSocket(client);
    onTestFinished(socket.close);
    const mission = await createUploadedMission();
    expect((await client.request('GET', `${mission.path}/orthophoto`)).status).toBe(404);
    expect(await mission.requestProcessing()).toMatchObject({ status: 202, body: { state: 'processing' } });
    await socket.waitForMessage((message) => message.type === 'change' && message.record.state === 'ready');

    const records = socket.messages.filter(({ entity }) => entity === 'flightMission').map(({ record }) => record);
    const progress = records.map(({ progressPct }) => progressPct);
    expect([...new Set(records.map(({ state }) => state))].slice(-3)).toEqual(['uploading', 'processing', 'ready']);
    expect(progress).toEqual(progress.toSorted((first, second) => first - second));
    expect(new Set(progress).size).toBeGreaterThan(2);
    expect(await mission.getRecord()).toMatchObject({
      uploadedPhotoCount: 20,
      progressPct: 100,
      processingReport: {
        quality: 'approximate',
        usedPhotoCount: 20,
        qualityMessage: expect.stringContaining('Fly again'),
      },
    });
    expect(await mission.getLayer()).toMatchObject({ kind: 'orthophoto', name: 'Approximate photo mosaic' });

    const [x, y] = projectToWorld(getGridPosition(7)).map((coordinate) => Math.floor(coordinate * 2 ** 18));
    const readTile = await mission.createTileReader();
    expect(await sharp(await readTile(18, x, y)).metadata()).toMatchObject({ format: 'jpeg', width: 256 });
    const download = await client.request('GET', `${mission.path}/orthophoto`);
    expect(download.headers.get('content-type')).toBe('image/tiff');
    const image = await (await fromArrayBuffer(new Uint8Array(download.bytes).buffer)).getImage();
    expect(image.getGeoKeys()).toMatchObject({ ProjectedCSTypeGeoKey: 3857 });
    await server.waitForJobs();
    expect(existsSync(getCacheDirectory(server.context.settings.dataDirectory, mission.id))).toBe(false);
  });

  test('refuses unusable files with a reason, counts a repeated file once, and needs 20 photos', async () => {
    const mission = await createMission(client);
    const photo = await createTexture(1).withExif(createGpsTags(24.5, 60.3)).jpeg().toBuffer();
    const withoutGps = await mission.uploadPhoto(await createFlatImage().jpeg().toBuffer());
    expect(withoutGps).toMatchObject({ status: 422, body: { message: 'The photo has no GPS position.' } });
    const truncated = await mission.uploadPhoto(photo.subarray(0, photo.length / 2));
    expect(truncated).toMatchObject({ status: 422, body: { message: expect.stringContaining('truncated') } });
    expect(await mission.getRecord()).toMatchObject({ state: 'planned', uploadedPhotoCount: 0 });

    await Promise.all(['A.JPG', 'A.JPG', 'B.JPG'].map((fileName) => mission.uploadPhoto(photo, fileName)));
    expect(await mission.requestProcessing()).toMatchObject({ status: 422, body: { code: 'tooFewPhotos' } });
    expect(await mission.getRecord()).toMatchObject({ state: 'uploading', uploadedPhotoCount: 2 });
  });

  test.each([
    [{ uploadedPhotoCount: 3000 }, 'tooManyPhotos'],
    [{ state: 'processing' as const }, 'missionProcessing'],
  ])('refuses a new photo, also when it is sent again, for a mission with %o', async (fields, code) => {
    const mission = await createMission(client);
    await runTeamTransaction(server.context, client.user.teamId, (transaction) =>
      updateMission(transaction, mission.id, fields),
    );
    expect((await mission.uploadPhoto(await photos[0], 'A.JPG')).body.code).toBe(code);
    expect((await mission.uploadPhoto(await photos[0], 'A.JPG')).body.code).toBe(code);
  });

  test('processes a ready mission again only after a new photo, and deletes and restores its layer with it', async () => {
    const mission = await createUploadedMission();
    await mission.processPhotos();
    const firstLayer = await mission.getLayer();
    expect(await mission.requestProcessing()).toMatchObject({ status: 202, body: { state: 'ready' } });

    await mission.uploadPhotos([createFlatPhoto(getGridPosition(20))]);
    const record = await mission.processPhotos();
    expect(record).toMatchObject({ orthophotoKey: firstLayer.id, processingReport: { photoCount: 21 } });
    expect((await mission.getLayer()).dataVersion).not.toBe(firstLayer.dataVersion);

    const deletedRecord = await client.save('flightMission', { ...record, deleted: true });
    expect(await client.findRecord('mapLayer', firstLayer.id)).toMatchObject({ deleted: true });
    expect((await client.request('GET', mission.path)).status).toBe(404);
    await client.save('flightMission', { ...deletedRecord, deleted: false });
    expect(await mission.getLayer()).toMatchObject({ deleted: false });
  });

  test('a flight stays ready when all of its photos are removed', async () => {
    const mission = await createUploadedMission();
    const { orthophotoKey } = await mission.processPhotos();
    const keys = (await client.requestBody('GET', `${mission.path}/photos`)).photos.map(({ key }) => key);
    const record = await client.requestBody('POST', `${mission.path}/photos/remove`, { keys });
    expect(record).toMatchObject({ state: 'ready', uploadedPhotoCount: 0, orthophotoKey });
    expect((await client.request('GET', `${mission.path}/orthophoto`)).status).toBe(200);
  });

  test('a flight that failed on two sites succeeds after the other site’s photos are removed', async () => {
    const mission = await createUploadedMission();
    const otherMission = await createMission(client);
    const { key: foreignKey } = (await otherMission.uploadPhoto(await photos[0])).body;
    await mission.uploadPhotos(photos.map((_, index) => createFlatPhoto([25, getGridPosition(index)[1]])));
    expect(await mission.processPhotos()).toMatchObject({ state: 'failed' });

    const uploaded = (await client.requestBody('GET', `${mission.path}/photos`)).photos;
    const keys = uploaded.filter(({ position }) => position[0] === 25).map(({ key }) => key);
    for (let attempt = 0; attempt < 2; attempt++) {
      const record = await client.requestBody('POST', `${mission.path}/photos/remove`, { keys: [...keys, foreignKey] });
      expect(record).toMatchObject({ state: 'uploading', uploadedPhotoCount: 20, errorMessage: null });
    }
    expect((await client.request('GET', `/media/${keys[0]}`)).status).toBe(404);
    expect(await mission.processPhotos()).toMatchObject({ state: 'ready', processingReport: { photoCount: 20 } });
    expect(await otherMission.getRecord()).toMatchObject({ uploadedPhotoCount: 1 });
    expect(
      await client.requestBody('POST', `${otherMission.path}/photos/remove`, { keys: [foreignKey] }),
    ).toMatchObject({
      state: 'planned',
      uploadedPhotoCount: 0,
    });
  });

  test('a worse result replaces an aligned one only after it has been withheld and then accepted', async () => {
    const mission = await createUploadedMission();
    const processingReport = { ...(await mission.processPhotos()).processingReport, quality: 'aligned' };
    await runTeamTransaction(server.context, client.user.teamId, (transaction) =>
      updateMission(transaction, mission.id, { processingReport }),
    );
    const layer = await mission.getLayer();
    await mission.uploadPhotos([createFlatPhoto(getGridPosition(20))]);

    await client.requestBody('POST', `${mission.path}/replace-result`);
    expect(await mission.waitForResult()).toMatchObject({
      state: 'ready',
      processingReport,
      errorMessage: expect.stringContaining('less accurate'),
    });
    await server.waitForJobs();
    expect(await mission.getLayer()).toEqual(layer);
    expect((await client.request('GET', `${mission.path}/orthophoto`)).status).toBe(200);
    expect((await mission.requestProcessing()).body.state).toBe('ready');

    await client.requestBody('POST', `${mission.path}/replace-result`);
    expect(await mission.waitForResult()).toMatchObject({ errorMessage: null, processingReport: { photoCount: 21 } });
    expect((await mission.getLayer()).dataVersion).not.toBe(layer.dataVersion);
  });

  test('fails with a reason while a photo is unreadable, and succeeds on retry', async () => {
    const mission = await createUploadedMission();
    const { teamId } = client.user;
    const [{ fileId }] = await server.context.repositories.missions.listPhotos(teamId, mission.id);
    const filePath = server.context.mediaStore.getFilePath({ teamId, fileId });
    await rename(filePath, `${filePath}.moved`);
    expect(await mission.processPhotos()).toMatchObject({
      state: 'failed',
      errorMessage: expect.stringContaining('Retry'),
    });

    await rename(`${filePath}.moved`, filePath);
    expect(await mission.processPhotos()).toMatchObject({ state: 'ready', errorMessage: null });
  });

  test('answers 404 for another team’s mission and for a malformed id', async () => {
    const mission = await createMission(client);
    const otherClient = await createTeamAdmin(server.url);
    for (const path of [mission.path, '/missions/not-an-id']) {
      expect((await otherClient.request('GET', path)).status).toBe(404);
      expect((await otherClient.request('GET', `${path}/orthophoto`)).status).toBe(404);
      expect((await otherClient.request('GET', `${path}/photos`)).status).toBe(404);
      expect((await otherClient.request('POST', `${path}/photos/remove`, { keys: [] })).status).toBe(404);
      expect((await otherClient.request('POST', `${path}/process`)).status).toBe(404);
    }
  });
});
