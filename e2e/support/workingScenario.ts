import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createChange, createPropertyPayload, createCompartmentPayload } from '../../dev/test/recordPayloads.ts';
import { getReferencePath } from '../../dev/test/referenceData.ts';
import { type Account, getByTestId } from './appActions.ts';
import { test as baseTest } from './fixtures.ts';
import { waitForMap } from './mapActions.ts';
import { checkScreen } from './screenCheck.ts';
import { SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './viewports.ts';

const VIEWPORTS = { phone: SMALL_PHONE_VIEWPORT, tablet: TABLET_VIEWPORT };

type DeviceKind = keyof typeof VIEWPORTS;

const SCENARIO_TIMEOUT_MS = 600_000;

/** Software rendering takes much of a day's CPU time, and only screenshots need its pixels. */
const needsPixels = Boolean(process.env.SCREENSHOT_DIRECTORY);

/** MapLibre still loads, tiles and places every feature, so its feature queries are unaffected. */
function disableMapDrawing() {
  WebGL2RenderingContext.prototype.drawElements = () => undefined;
}

export const test = baseTest.extend({
  openDevice: async ({ openDevice }, provide, testInfo) => {
    testInfo.setTimeout(SCENARIO_TIMEOUT_MS);
    await provide(async (options) => {
      const page = await openDevice(options);
      if (!needsPixels) await Promise.all([page.evaluate(disableMapDrawing), page.addInitScript(disableMapDrawing)]);
      return page;
    });
  },
});

/** E2E_SCENARIO_DEVICE (phone or tablet) overrides `defaultDevice`. */
export function getScenarioDevice(defaultDevice: DeviceKind) {
  const device = process.env.E2E_SCENARIO_DEVICE ?? defaultDevice;
  if (!(device in VIEWPORTS)) throw new Error(`E2E_SCENARIO_DEVICE must be phone or tablet, got ${device}`);
  return { viewport: VIEWPORTS[device as DeviceKind], deviceScaleFactor: needsPixels ? 1 : 0.5 };
}

/** `checkScreen` once any visible map is drawn, with the viewport's width in the screenshot's name. */
export async function checkScenarioScreen(page: Page, name: string) {
  if (await getByTestId(page, 'map').isVisible()) await waitForMap(page);
  await checkScreen(page, `${page.viewportSize()?.width}-${name}`);
}

/** Saves one property for each of `propertyFields`, and divides the 120 Nuuksio stands evenly among them by number. */
export async function seedEstate(account: Account, propertyFields: object[]) {
  const { features } = JSON.parse(await readFile(getReferencePath('nuuksio/estate.geojson'), 'utf8'));
  const propertyPayloads = propertyFields.map((fields) => createPropertyPayload(fields));
  await account.push([
    ...propertyPayloads.map((payload) => createChange('property', payload)),
    ...features.map(({ properties, geometry }, index) => {
      const { id } = propertyPayloads[Math.floor((index * propertyPayloads.length) / features.length)];
      return createChange('compartment', createCompartmentPayload(id, { ...properties, geometry }));
    }),
  ]);
}
