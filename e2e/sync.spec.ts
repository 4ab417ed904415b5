import { addTeamMember } from '../dev/test/apiClient.ts';
import {
  createChange,
  createCompartmentPayload,
  createMissionPayload,
  createPropertyPayload,
  createRectangle,
} from '../dev/test/recordPayloads.ts';
import {
  fillFields,
  getByTestId,
  getField,
  getText,
  goOffline,
  goOnline,
  openProperty,
  pressButton,
  signIn,
} from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { getRenderedFeatures } from './support/mapActions.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

const SMALL_PHONE = { viewport: SMALL_PHONE_VIEWPORT };

async function createProperty(page, name) {
  await pressButton(page, 'New property');
  await fillFields(page, { Name: name });
  await pressButton(page, 'Create property');
  await expect(getByTestId(page, 'map')).toBeVisible();
  await pressButton(page, 'Back');
}

async function listPropertyNames(client) {
  return (await client.pullAll()).records.map(({ record }) => record.name);
}

function openSyncScreen(page) {
  return pressButton(getByTestId(page, 'sync-card'), /synced/);
}

function stubPushResponses(page, status, message) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page
    .context()
    .route('**/sync/push', (route) => route.fulfill({ status, headers, json: { code: 'test', message } }));
}

test('a colleague sees who is editing, then the change, and can restore a deleted property', async ({
  admin,
  openDevice,
}) => {
  await admin.save('property', createPropertyPayload());
  const pages = [await openDevice({ account: admin }), await openDevice({ account: await addTeamMember(admin) })];
  for (const page of pages) {
    await openProperty(page, 'Kuusela');
    await pressButton(page, 'Overview');
    await pressButton(page, 'Edit property');
  }
  const [annaPage, benPage] = pages;
  await expect(getText(annaPage, 'Ben is editing this')).toBeVisible();
  for (let screenCount = 0; screenCount < 3; screenCount++) await pressButton(annaPage, 'Back');
  await expect(getText(benPage, 'Anna is editing this')).toBeHidden();

  await fillFields(benPage, { Name: 'Kuusiranta' });
  await pressButton(benPage, 'Save');
  await expect(getByTestId(annaPage, 'property-card')).toContainText('Kuusiranta');

  await pressButton(benPage, 'Edit property');
  await pressButton(benPage, 'Delete property');
  await pressButton(benPage, 'Delete');
  await pressButton(annaPage, 'Show');
  await checkScreen(annaPage, 'deleted-properties');
  await pressButton(annaPage, 'Restore Kuusiranta');
  await expect(getByTestId(benPage, 'property-card')).toContainText('Kuusiranta');
});

test('an overwritten version is announced, compared and restored', async ({ admin, openDevice }) => {
  const colleague = await addTeamMember(admin);
  const property = await admin.save('property', createPropertyPayload());
  const compartment = {
    ...(await colleague.save('compartment', createCompartmentPayload(property.id))),
    updatedAt: undefined,
  };
  const page = await openDevice({ account: admin, ...SMALL_PHONE });
  await admin.save('compartment', { ...compartment, geometry: createRectangle(0, 1.5), note: 'Up to the ditch' });
  await colleague.save('compartment', { ...compartment, geometry: createRectangle(0.2, 0.9), volumeM3Ha: 240 });

  await expect(getByTestId(page, 'overwrite-notice')).toContainText('Ben made a later change to Compartment 1');
  await checkScreen(page, 'overwrite-notice');
  await pressButton(page, 'View overwritten version');
  await expect(getField(page, 'Note: yours Up to the ditch, current —')).toBeVisible();
  await expect(page.getByRole('group', { name: /: yours / })).toHaveCount(2);
  for (const layerId of ['own-version-line', 'current-version-line']) {
    await expect.poll(() => getRenderedFeatures(page, layerId)).not.toEqual([]);
  }
  await checkScreen(page, 'overwritten-version');
  await pressButton(page, 'Restore');
  await expect
    .poll(() => admin.findRecord('compartment', compartment.id))
    .toMatchObject({ geometry: createRectangle(0, 1.5), note: 'Up to the ditch', volumeM3Ha: 240 });
  expect((await colleague.pullAll()).overwriteNotices).not.toEqual([]);

  await openSyncScreen(page);
  await expect(getByTestId(page, 'sync-item')).toHaveText([/Restored/]);
  await captureScreen(page, 'sync-restored');
});

test('a notice names the merged compartment, and another says that an exported flight is out of date', async ({
  admin,
  openDevice,
}) => {
  const colleague = await addTeamMember(admin);
  const property = await admin.save('property', createPropertyPayload());
  const first = await admin.save('compartment', createCompartmentPayload(property.id));
  const second = await admin.save(
    'compartment',
    createCompartmentPayload(property.id, { number: '2', geometry: createRectangle(1) }),
  );
  const mission = await admin.save('flightMission', createMissionPayload(property.id, { name: 'North ridge' }));
  const createEdit = (entity, record, fields, options) =>
    createChange(
      entity,
      { ...record, ...fields, updatedAt: undefined },
      { changedFields: Object.keys(fields), ...options },
    );
  await colleague.push([
    createEdit('compartment', first, { geometry: createRectangle(0, 2) }, { groupId: 'merge' }),
    createEdit('compartment', second, { deleted: true }, { groupId: 'merge' }),
    createEdit('flightMission', mission, { altitudeM: 110 }),
  ]);
  const page = await openDevice({ account: admin, ...SMALL_PHONE });

  await admin.push([createEdit('compartment', second, { note: 'Wet in spring' })]);
  await expect(getByTestId(page, 'overwrite-notice')).toContainText('Compartment 2 is now part of compartment 1');
  await pressButton(page, 'View overwritten version');
  await expect(getField(page, 'Note: yours Wet in spring, current —')).toBeVisible();
  await captureScreen(page, 'notice-merged');
  await pressButton(page, 'Edit compartment 1');
  await expect(getField(page, 'Number')).toHaveValue('1');

  await admin.push([createEdit('flightMission', mission, { state: 'exported' }, { kind: 'sideEffect' })]);
  await expect(getByTestId(page, 'overwrite-notice')).toContainText('Ben changed the plan of North ridge');
  await captureScreen(page, 'notice-export-alert');
  await pressButton(page, 'See what changed');
  await expect(page.getByRole('group', { name: /^Altitude: yours 80.*current 110/ })).toBeVisible();
  await captureScreen(page, 'notice-export');
});

test('a draft is offered after a restart', async ({ admin, openDevice }) => {
  const page = await openDevice({ account: admin });
  await pressButton(page, 'New property');
  await fillFields(page, { Name: 'Mäntylä' });
  await pressButton(page, 'Back');
  await page.reload();

  await pressButton(page, '1 unfinished draft');
  await checkScreen(page, 'drafts');
  await pressButton(page, /^New property/);
  await expect(getField(page, 'Name')).toHaveValue('Mäntylä');
  await pressButton(page, 'Back');
  await pressButton(page, '1 unfinished draft');
  await pressButton(page, 'Discard draft: New property');
  await pressButton(page, 'Discard');
  await expect(getText(page, 'No unfinished drafts')).toBeVisible();
});

test('a failing upload pauses, a refused one is listed with its reason, and a fix sends it', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(SMALL_PHONE);
  await page.clock.install();
  await signIn(page, admin);
  await stubPushResponses(page, 503, 'The server is temporarily unavailable.');
  await createProperty(page, 'Koivula');
  await openSyncScreen(page);
  for (let retryCount = 1; retryCount <= 5; retryCount++) {
    await expect(getByTestId(page, 'sync-item')).toContainText(new RegExp(`Retry [${retryCount}-5] of 5|Paused`));
    await page.clock.fastForward(500 * 2 ** retryCount);
  }
  await expect(getByTestId(page, 'sync-card')).toContainText('Upload paused');
  await checkScreen(page, 'sync-paused');

  await stubPushResponses(page, 400, 'This name is not allowed.');
  await pressButton(page, 'Sync now');
  await expect(getByTestId(page, 'sync-item')).toContainText('This name is not allowed.');
  await checkScreen(page, 'sync-rejected');
  await pressButton(page, /^Koivula/);
  await checkScreen(page, 'rejected-change');

  await page.context().unrouteAll();
  await pressButton(page, 'Fix');
  await fillFields(page, { Name: 'Koivuranta' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Nothing is waiting')).toBeVisible();
  expect(await listPropertyNames(admin)).toEqual(['Koivuranta']);
});

test('a session that ends offline keeps working, and its work is sent after signing in again', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice({ account: admin });
  await goOffline(page);
  await admin.requestBody('POST', '/auth/password', { currentPassword: admin.password, newPassword: 'a new password' });
  await page.reload();
  await createProperty(page, 'Haapala');
  await expect(getByTestId(page, 'sync-card')).toContainText(/Offline.*1 pending/);
  await checkScreen(page, 'home-offline');

  await goOnline(page);
  await expect(getText(page, 'Your session has ended.')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue(admin.user.email);
  await checkScreen(page, 'session-expired');
  await signIn(page, { user: admin.user, password: 'a new password' });
  await expect.poll(() => listPropertyNames(admin)).toEqual(['Haapala']);
});
