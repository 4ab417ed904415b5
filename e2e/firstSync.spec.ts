import { createChange, createCompartmentPayload, createPropertyPayload } from '../dev/test/recordPayloads.ts';
import { getByTestId, getText, openTab, pressButton, signIn } from './support/appActions.ts';
import { expect, test } from './support/fixtures.ts';
import { captureScreen, checkScreen } from './support/screenCheck.ts';
import { SMALL_PHONE_VIEWPORT } from './support/viewports.ts';

test('a first sync can be retried, shows its progress, and opens a property before it ends', async ({
  admin,
  openDevice,
}) => {
  for (const name of ['Haka', 'Korpi', 'Rinne', 'Aho']) {
    const { id } = await admin.save('property', createPropertyPayload({ name }));
    const createStand = (_, index) =>
      createChange('compartment', createCompartmentPayload(id, { number: `${index + 1}` }));
    await admin.push(Array.from({ length: name === 'Aho' ? 1 : 400 }, createStand));
  }
  // A route that is set while a service worker takes control of the page can miss its requests.
  const page = await openDevice({ viewport: SMALL_PHONE_VIEWPORT, serviceWorkers: 'block' });
  let blockedPattern = /pull/;
  await page.route('**/sync/pull*', (route) =>
    blockedPattern.test(route.request().url()) ? route.abort() : route.continue(),
  );
  await signIn(page, admin);
  await expect(getText(page, 'Could not fetch your team’s properties')).toBeVisible();
  await expect(getText(page, 'No properties yet — create one')).toHaveCount(0);
  await captureScreen(page, 'first-sync-failed');

  await pressButton(page, 'Retry');
  blockedPattern = /since=|propertyId=(?!none)/;
  await pressButton(page, 'Sync now');
  await expect(getByTestId(page, 'sync-card')).toContainText('99% of your team’s data');
  const card = getByTestId(page, 'property-card').filter({ hasText: 'Aho' });
  await expect(card).toContainText('Not fetched yet');
  await captureScreen(page, 'first-sync-progress');
  await pressButton(card, /Aho/);
  await expect(getText(page, 'Aho is not fully on this phone yet')).toBeVisible();
  await checkScreen(page, 'first-sync-property');

  blockedPattern = /since=/;
  await pressButton(page, 'Retry');
  await expect(getText(page, /1 compartment ·/)).toBeVisible();
  await pressButton(page, 'Back');
  blockedPattern = /^$/;
  await pressButton(page, 'Sync now');
  await expect(getByTestId(page, 'sync-card')).toContainText('Up to date');

  await page.reload();
  await expect(getByTestId(page, 'property-card').filter({ hasText: 'Haka' })).toContainText('400 compartments');
  await openTab(page, 'Settings');
  await expect(getText(page, 'Storage used').locator('..')).toContainText(/\d MB/);
  await pressButton(page, /Offline maps/);
  await expect(getText(page, 'Korpi')).toBeVisible();
});
