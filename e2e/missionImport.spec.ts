import type { Page } from '@playwright/test';

import { failMission } from '@latvus/backend/services/missions/missionStates.ts';
import {
  createFlatPhoto,
  createGpsTags,
  createTexture,
  getGridPosition,
} from '@latvus/backend/processing/orthophoto/test/testPhotos.ts';
import { containsPosition } from '@latvus/domain/geometry/containment.ts';

import { generateSurvey } from '../dev/demoForest/survey/generateSurvey.ts';
import { startFakeServer } from '../dev/fakeServer/startFakeServer.ts';
import { createTeamAdmin } from '../dev/test/apiClient.ts';
import { createMissionPayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import {
  type Account,
  getButton,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  pickFiles,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { waitForMap } from './support/mapActions.ts';
import { openMission } from './support/missionActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const PROCESSING_TIMEOUT = { timeout: 180_000 };

async function createMission(admin: Account) {
  const property = await admin.save('property', createPropertyPayload());
  return admin.save('flightMission', createMissionPayload(property.id, { name: 'Storm survey' }));
}

async function openImport(page: Page) {
  await openMission(page);
  await pressButton(page, 'Import photos');
}

/** Pictures that cannot be aligned. The first `taggedCount` have GPS tags on a grid. */
function createUnrelatedPhotos(photoCount: number, taggedCount = photoCount) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_, index) => {
      const image = createTexture(index);
      if (index < taggedCount) image.withExif(createGpsTags(...getGridPosition(index)));
      return { name: `IMG_${100 + index}.JPG`, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
    }),
  );
}

test('acceptance check 9: 25 geotagged photos go from uploading through processing to an orthophoto on the Map', async ({
  admin,
  openDevice,
}, testInfo) => {
  const outputDirectory = testInfo.outputPath('photos');
  const survey = await generateSurvey({ outputDirectory, photoCount: 25, widthPx: 720 });
  await createMission(admin);
  const page = await openDevice({ account: admin });
  await openImport(page);
  await pickFiles(page, 'Folder or card', outputDirectory);
  await expect(getText(page, '25 photos were taken far from the planned area')).toBeVisible();

  const tileResponse = page.waitForResponse(
    (response) => response.url().includes('/tiles/') && response.status() === 200,
    PROCESSING_TIMEOUT,
  );
  const summary = getByTestId(page, 'mission-summary');
  // Holding the process request keeps the uploading state on screen however fast the machine is.
  await page.context().route('**/process', async (route) => {
    await expect(summary).toContainText('Uploading');
    await route.continue();
  });
  await pressButton(page, 'Upload 25 photos');
  // Checked on every frame, because processing can end within one polling interval of expect.
  await page.waitForFunction(() => document.body.innerText.includes('Processing 25 photos'), null, PROCESSING_TIMEOUT);
  await expect(getText(page, 'The orthophoto is ready.')).toBeVisible(PROCESSING_TIMEOUT);
  await expect(getByTestId(page, 'map')).toBeVisible();
  await pressButton(page, 'Report');
  await expect(summary).toContainText('Ready');
  await expect(getByTestId(page, 'figure:Photos used')).toContainText(/2[3-5]Of 25/);
  await checkScreen(page, 'mission-ready');
  const { fileName, bytes } = await receiveSharedFile(page, 'Share GeoTIFF');
  expect(fileName).toBe('Orthophoto-Storm-survey.tif');
  expect(bytes.toString('latin1', 0, 4)).toBe('II*\0');
  const surface = await receiveSharedFile(page, 'Share surface model');
  expect(surface.fileName).toBe('Surface-model-Storm-survey.tif');
  expect(surface.bytes.equals(bytes)).toBe(false);

  await pressButton(page, 'Show on map');
  await tileResponse;
  const getMapCenter = () => getByTestId(page, 'map').evaluate(({ map }) => map.getCenter().toArray());
  await expect.poll(async () => containsPosition(survey.area, await getMapCenter())).toBe(true);
  await waitForMap(page);
  await checkScreen(page, 'orthophoto');
});

test('acceptance check 10: 15 photos, 5 without GPS, give 5 rejected and block processing', async ({
  admin,
  openDevice,
}) => {
  await createMission(admin);
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openImport(page);
  await page.evaluate(() => localStorage.setItem('photoPermission', 'denied'));
  await pressButton(page, 'Photo library');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await pressButton(page, 'Not now');
  await page.evaluate(() => localStorage.removeItem('photoPermission'));

  await pickFiles(page, 'Photo library', await createUnrelatedPhotos(15, 10));
  await expect(getText(page, '5 photos rejected')).toBeVisible();
  await expect(getByTestId(page, 'figure:Valid')).toContainText('10');
  await expect(getText(page, 'Processing needs at least 20 photos')).toBeVisible();
  await expect(getButton(page, 'Upload 10 photos')).toBeDisabled();
  await checkScreen(page, 'import-rejected');
});

test('an upload resumes after a restart without resending, and unmatched photos give an approximate mosaic', async ({
  admin,
  openDevice,
}) => {
  await createMission(admin);
  const page = await openDevice({ account: admin });
  await openImport(page);
  const photos = await createUnrelatedPhotos(21);
  photos[20].buffer = photos[20].buffer.subarray(0, -300);
  let requestLimit = 9;
  let sentCount = 0;
  await page.context().route('**/media', (route) => {
    if (sentCount >= requestLimit) return route.abort();
    sentCount++;
    return route.continue();
  });
  await goOffline(page);
  await pickFiles(page, 'Files', photos);
  await pressButton(page, 'Upload 21 photos');
  await expect(getText(page, 'Waiting for a network')).toBeVisible();
  await expect(getText(page, 'Keep the card connected')).toBeHidden();
  await goOnline(page);
  await expect(getText(page, '9 of 21 photos uploaded')).toBeVisible();
  await checkScreen(page, 'mission-uploading');

  await page.reload();
  await openMission(page);
  await goOffline(page);
  requestLimit = Infinity;
  await goOnline(page);
  await expect(getByTestId(page, 'mission-summary')).toContainText('Approximate photo mosaic', PROCESSING_TIMEOUT);
  expect(sentCount).toBe(21);
  await expect(getText(page, '1 photo rejected')).toBeVisible();
  await expect(getText(page, 'IMG_120.JPG')).toBeVisible();
  await checkScreen(page, 'mission-approximate');
});

test('a card with two sites is divided, and a flight is shown and compared under a later one', async ({
  admin,
  openDevice,
}) => {
  const [west, south] = getGridPosition(0);
  const [east, north] = getGridPosition(19);
  const area = {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ],
    ],
  };
  const mission = await admin.save('flightMission', { ...(await createMission(admin)), area });
  const photos = await Promise.all(
    Array.from({ length: 41 }, async (_, index) => {
      const [longitude, latitude] = getGridPosition(index);
      const buffer = await createFlatPhoto([longitude + (index < 20 ? 0 : 0.1), latitude]);
      return { name: `DJI_${100 + index}.JPG`, mimeType: 'image/jpeg', buffer };
    }),
  );
  const page = await openDevice({ account: admin, viewport: SMALL_PHONE_VIEWPORT });
  await openImport(page);
  await pickFiles(page, 'Files', photos);
  await expect(getButton(page, 'Upload 20 photos')).toBeEnabled();
  await checkScreen(page, 'import-groups');
  const otherSite = getByTestId(page, 'photo-group').filter({ hasText: 'km from the plan' }).getByRole('checkbox');
  await otherSite.click();
  await goOffline(page);
  await pressButton(page, 'Upload 41 photos');
  await expect(getText(page, 'Waiting for a network')).toBeVisible();
  await expect(getText(page, 'Keep the card connected')).toBeHidden();
  await pressButton(page, 'Delete flight');
  await expect(getText(page, '41 unsent photos stay on this phone')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await goOnline(page);
  await page.reload();
  await expect(getByTestId(page, 'stopped-upload')).toContainText(/41 of 41.*was deleted/);
  await captureScreen(page, 'stopped-upload');
  // A reply without effect leaves the flight unprocessed, as it is until the server's next version arrives.
  await page.context().route('**/process', (route) => route.fulfill({ status: 202, json: {} }), { times: 1 });
  await pressButton(page, 'Restore flight');
  await openMission(page);
  await expect(getText(page, 'Not processed yet')).toBeVisible(PROCESSING_TIMEOUT);
  await pressButton(page, 'Process these photos');
  await expect(getText(page, 'separate sites')).toBeVisible(PROCESSING_TIMEOUT);
  await pressButton(page, 'Remove photos');
  await otherSite.click();
  await checkScreen(page, 'remove-photos');
  await pressButton(page, 'Remove 21 photos');
  await pressButton(page, 'Remove');
  await expect(getButton(page, 'Show on map')).toBeVisible(PROCESSING_TIMEOUT);

  const laterMission = await admin.save('flightMission', createMissionPayload(mission.propertyId, { area }));
  for (const { name, buffer } of photos.slice(0, 20)) {
    await admin.upload('/media', { recordId: laterMission.id }, { bytes: buffer, fileName: name });
  }
  await admin.requestBody('POST', `/missions/${laterMission.id}/process`);
  const getLayerId = async ({ id }) => (await admin.requestBody('GET', `/missions/${id}`)).orthophotoKey;
  await expect.poll(() => getLayerId(laterMission), PROCESSING_TIMEOUT).not.toBeNull();
  await pressButton(page, 'Fly again');
  await expect(getField(page, 'Altitude')).toHaveValue('80');
  await pressButton(page, 'Back');

  const listDrawnLayerIds = () =>
    getByTestId(page, 'map').evaluate(({ map }) =>
      Object.values(map?.getStyle()?.sources ?? {}).flatMap(({ tiles }) => tiles?.[0].match(/tiles\/([^/]+)/)[1] ?? []),
    );
  await pressButton(page, 'Show on map');
  await expect(getButton(page, 'Show the latest flights')).toBeVisible();
  await expect.poll(listDrawnLayerIds).toEqual([await getLayerId(mission)]);
  await captureScreen(page, 'imagery-after');
  await getByTestId(page, 'before-after').click();
  await expect.poll(listDrawnLayerIds).toEqual([]);
  await captureScreen(page, 'imagery-before');
  await pressButton(page, 'Show the latest flights');
  await expect.poll(listDrawnLayerIds).toEqual([await getLayerId(mission), await getLayerId(laterMission)]);
});

test('a failed mission gives its reason, and Retry processes it again', async ({ openDevice }) => {
  const server = await startFakeServer({ hasWorker: false });
  try {
    const admin = await createTeamAdmin(server.url);
    const { id: missionId } = await createMission(admin);
    for (const { name, buffer } of await createUnrelatedPhotos(20)) {
      await admin.upload('/media', { recordId: missionId }, { bytes: buffer, fileName: name });
    }
    const page = await openDevice({ account: admin, apiUrl: server.url });
    await openMission(page);
    await pressButton(page, 'Process these photos');
    await expect(getText(page, 'Processing 20 photos')).toBeVisible();

    await failMission(server.context, { teamId: admin.user.teamId, missionId }, 'The server ran out of disk space.');
    await expect(getText(page, 'The server ran out of disk space.')).toBeVisible();
    await checkScreen(page, 'mission-failed');
    await pressButton(page, 'Retry');
    await expect(getText(page, 'Processing 20 photos')).toBeVisible();
  } finally {
    await server.stop();
  }
});

test('a full quota pauses the upload with its reason, and Resume continues when there is room', async ({
  openDevice,
}) => {
  const server = await startFakeServer({ hasWorker: false, environment: { TEAM_QUOTA_GB: '0.0003' } });
  try {
    const admin = await createTeamAdmin(server.url);
    await createMission(admin);
    const page = await openDevice({ account: admin, apiUrl: server.url, viewport: SMALL_PHONE_VIEWPORT });
    await openImport(page);
    await pickFiles(page, 'Photo library', await createUnrelatedPhotos(20));
    await pressButton(page, 'Upload 20 photos');
    await expect(getText(page, 'Delete old flights or map layers')).toBeVisible();
    await checkScreen(page, 'mission-quota');

    server.context.settings.teamQuotaGibibytes = 1;
    await pressButton(page, 'Resume');
    await expect(getText(page, 'Processing 20 photos')).toBeVisible();
  } finally {
    await server.stop();
  }
});
