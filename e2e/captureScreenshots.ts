import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { findLabelPosition } from '@latvus/domain/geometry/labelPosition.ts';

import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../dev/chromium.ts';
import { DEMO_PROPERTIES, createStandCollection } from '../dev/demoForest/demoProperties.ts';
import { TEST_LOGINS } from '../dev/demoForest/testLogins.ts';
import {
  chooseChip,
  getButton,
  getByTestId,
  openOverviewEntry,
  openProperty,
  openTab,
  pressButton,
  signIn,
} from './support/appActions.ts';
import { toggleLayer } from './support/layerActions.ts';
import { setMapCamera, tapMap, waitForMap } from './support/mapActions.ts';
import { openCard } from './support/planActions.ts';

// Renews docs/images from the demo forest that `npm run dev` is serving.

const ANIMATION_TIMEOUT_MS = 1000;

const [{ email, password }] = TEST_LOGINS;
const [property] = DEMO_PROPERTIES;
const { features } = createStandCollection(property);
const compartmentPosition = findLabelPosition(features[features.length >> 1].geometry);

const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({
  ...PHONE_CONTEXT_OPTIONS,
  deviceScaleFactor: 1.5,
  permissions: ['geolocation'],
  geolocation: { longitude: compartmentPosition[0], latitude: compartmentPosition[1] - 0.0004, accuracy: 4 },
});
page.setDefaultTimeout(120_000);
page.on('console', (message) => message.type() === 'error' && console.error(message.text()));

async function saveScreenshot(name: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  if (await getByTestId(page, 'map').isVisible()) await waitForMap(page);
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(`docs/images/${name}.webp`);
}

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(page, name);
}

await page.goto(`http://localhost:${process.env.APP_PORT ?? 8081}`);
await saveScreenshot('sign-in');
await signIn(page, { user: { email }, password });
await openTab(page, 'Work');
await chooseChip(page, 'Actions');
await saveScreenshot('work');
await openTab(page, 'Team');
await saveScreenshot('team');
await openTab(page, 'Properties');
await saveScreenshot('properties');

await openProperty(page, property.name);
await saveScreenshot('map');
await tapMap(page, compartmentPosition);
await saveScreenshot('compartment');
await pressButton(page, 'Edit boundary');
await setMapCamera(page, compartmentPosition, 15.4);
await saveScreenshot('edit-boundary');
await pressButtons('Mark damage', 'At my position');
await saveScreenshot('damage-form');
await pressButtons('Back', 'Close', 'Layers');
await toggleLayer(page, 'Satellite');
await toggleLayer(page, 'Tree height');
await saveScreenshot('tree-height');
await toggleLayer(page, 'Tree height');
await pressButton(page, 'Close');

await openOverviewEntry(page, 'Harvest-ready');
await saveScreenshot('harvest-list');
await pressButtons('Back', 'Back');
await openOverviewEntry(page, 'Forest plan');
await saveScreenshot('forest-plan');
await pressButtons('Back', 'Back');
await openOverviewEntry(page, 'Proposals');
await openCard(page, 'proposal');
await saveScreenshot('proposal');
await pressButtons('Back', 'Back', 'Back');

await openOverviewEntry(page, 'Flights');
await pressButton(page, /Thinning survey/);
await pressButton(page, 'Edit plan');
await saveScreenshot('flight-planner');
await pressButtons('Back', 'Back');
await pressButton(page, /Regeneration check/);
await saveScreenshot('mission');
await pressButton(page, 'Show on map');
await saveScreenshot('orthophoto');

await page.reload();
await page.setViewportSize({ width: 1280, height: 800 });
await openProperty(page, property.name);
await saveScreenshot('tablet');

await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
await page.reload();
await openProperty(page, property.name);
await tapMap(page, compartmentPosition);
await pressButton(page, 'Measure plot');
await getButton(page, 'Spruce, 0 stems').click({ clickCount: 18 });
await getButton(page, 'Birch, 0 stems').click({ clickCount: 5 });
await saveScreenshot('plot');
await browser.close();
