import sharp from 'sharp';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { offsetPosition } from '../dev/support/offsetPosition.ts';
import {
  chooseChip,
  fillFields,
  getButton,
  getByTestId,
  getText,
  goOffline,
  goOnline,
  openOverviewEntry,
  openProperty,
  pressButton,
  receiveSharedFile,
} from './support/appActions.ts';
import { drawPath, pullCompartments } from './support/boundaryActions.ts';
import { pullDamageRecords, setGpsPosition, takePhoto } from './support/damageActions.ts';
import { expect, test } from './support/fixtures.ts';
import { setMapCamera } from './support/mapActions.ts';
import { openCard } from './support/planActions.ts';
import { captureScreen } from './support/screenCheck.ts';
import { getScenarioDevice, seedEstate, SCENARIO_TIMEOUT_MS } from './support/workingScenario.ts';

const PATCH_COUNT = 60;
/** The connection is down for the second half of each cycle, whose last patch is drawn as an area. */
const CYCLE_LENGTH = PATCH_COUNT / 3;
/** The app restarts offline while this patch's form is open, with its photo and volume unsaved. */
const RESTART_INDEX = 2 * CYCLE_LENGTH - 2;
const RESTART_VOLUME_M3 = 135;
/** A photo is this wide plus its patch's index, which shows on the server whose photo it is. */
const BASE_PHOTO_WIDTH_PX = 320;

test.setTimeout(SCENARIO_TIMEOUT_MS);
test.use(getScenarioDevice('phone'));

/** Of every five POSTs to `path`, one never reaches the server and one loses its reply. */
async function injectFaults(page, path) {
  const counts = { requestCount: 0, cutRequestCount: 0, lostReplyCount: 0 };
  const lostReplyIds = new Set();
  // Playwright's route.fetch drops the files of a multipart body, so replies are intercepted in the browser.
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request, responseStatusCode, responseErrorReason }) => {
    let isDropped = false;
    if (responseStatusCode) {
      isDropped = lostReplyIds.has(requestId);
      if (isDropped) counts.lostReplyCount++;
    } else if (!responseErrorReason && request.method === 'POST') {
      const phase = counts.requestCount++ % 5;
      if (phase === 1) lostReplyIds.add(requestId);
      isDropped = phase === 3;
      if (isDropped) counts.cutRequestCount++;
    }
    const reply = isDropped
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueRequest', { requestId });
    // A reload or airplane mode may have ended the request already.
    reply.catch(() => undefined);
  });
  await session.send('Fetch.enable', {
    patterns: ['Request', 'Response'].map((requestStage) => ({ urlPattern: `*${path}`, requestStage })),
  });
  return counts;
}

async function markPoint(page, position, accuracyM) {
  await setGpsPosition(page, position, accuracyM);
  await getText(page, `GPS ±${accuracyM} m`).waitFor();
  await pressButton(page, 'At my position');
}

async function markArea(page, center) {
  await setMapCamera(page, center, 17);
  await pressButton(page, 'Draw area');
  await drawPath(
    page,
    [270, 0, 90].map((azimuthDeg) => offsetPosition(center, azimuthDeg, 25)),
  );
  await captureScreen(page, 'surveyor-area');
  await pressButton(page, 'Next');
}

test('a surveyor maps 60 storm patches with photos on a connection that keeps dropping', async ({
  admin,
  openDevice,
}) => {
  await seedEstate(admin, [{ name: 'Nuuksio' }]);
  const stands = Object.values(await pullCompartments(admin)).slice(0, PATCH_COUNT);
  const positions = stands.map(({ geometry }) => findLabelPosition(geometry));
  const page = await openDevice({ account: admin, position: positions[0] });
  const faultCounts = [await injectFaults(page, '/sync/push'), await injectFaults(page, '/media')];
  await openProperty(page, 'Nuuksio');
  await pressButton(page, 'Mark damage');
  await captureScreen(page, 'surveyor-start');

  for (const [index, position] of positions.entries()) {
    const cycleIndex = index % CYCLE_LENGTH;
    if (cycleIndex === 0) await goOnline(page);
    if (cycleIndex === CYCLE_LENGTH / 2) await goOffline(page);
    if (cycleIndex === CYCLE_LENGTH - 1) await markArea(page, position);
    else await markPoint(page, position, 5 + (index % 2));
    if (cycleIndex === 0) await chooseChip(page, new RegExp(`^${index / CYCLE_LENGTH + 1} `));
    await takePhoto(page, BASE_PHOTO_WIDTH_PX + index);
    await getButton(page, 'Photo 1').waitFor();
    if (index === RESTART_INDEX) {
      await fillFields(page, { 'Damaged volume': `${RESTART_VOLUME_M3}` });
      await captureScreen(page, 'surveyor-form');
      await page.reload();
      await expect(getButton(page, '1 unfinished draft')).toBeVisible();
      await captureScreen(page, 'surveyor-restart');
      await openProperty(page, 'Nuuksio');
      await pressButton(page, 'Mark damage');
      await pressButton(page, 'Continue draft');
    }
    await pressButton(page, 'Save');
    if (cycleIndex === CYCLE_LENGTH - 1) await pressButton(page, 'Close');
  }

  await captureScreen(page, 'surveyor-map');
  await getByTestId(page, 'sync-banner').click();
  await captureScreen(page, 'surveyor-sync');
  await goOnline(page);
  await expect(getText(page, 'Nothing is waiting')).toBeVisible({ timeout: 120_000 });
  for (const { cutRequestCount, lostReplyCount } of faultCounts)
    expect(Math.min(cutRequestCount, lostReplyCount)).toBeGreaterThan(0);

  const records = (await pullDamageRecords(admin)).toSorted((first, second) =>
    first.observedAt.localeCompare(second.observedAt),
  );
  expect(records).toHaveLength(PATCH_COUNT);
  for (const [index, record] of records.entries()) {
    expect(record).toMatchObject({
      type: 'storm',
      severity: Math.floor(index / CYCLE_LENGTH) + 1,
      damagedVolumeM3: index === RESTART_INDEX ? RESTART_VOLUME_M3 : null,
      photoKeys: [expect.any(String)],
      ...((index + 1) % CYCLE_LENGTH === 0 ? { geometry: { type: 'Polygon' } } : { compartmentId: stands[index].id }),
    });
    const { bytes } = await admin.request('GET', `/media/${record.photoKeys[0]}`);
    expect((await sharp(bytes).metadata()).width).toBe(BASE_PHOTO_WIDTH_PX + index);
  }
  expect((await admin.pullAll()).overwriteNotices).toEqual([]);

  await pressButton(page, 'Back');
  await openOverviewEntry(page, 'Damage');
  await captureScreen(page, 'surveyor-list');
  const report = String((await receiveSharedFile(page, 'Share damage report')).bytes);
  expect(report).toContain(`${RESTART_VOLUME_M3} m³`);
  expect(report.match(/<img /g)).toHaveLength(PATCH_COUNT);
  await openCard(page, 'damage-card');
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await captureScreen(page, 'surveyor-sheet');
});
