import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createChange, createPropertyPayload, createCompartmentPayload } from '../../dev/test/recordPayloads.ts';
import { getReferencePath } from '../../dev/test/referenceData.ts';
import { type Account, getByTestId } from './appActions.ts';
import { waitForMap } from './mapActions.ts';
import { checkScreen } from './screenCheck.ts';
import { SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './viewports.ts';

const VIEWPORTS = { phone: SMALL_PHONE_VIEWPORT, tablet: TABLET_VIEWPORT };

type DeviceKind = keyof typeof VIEWPORTS;

export const DAY_TIMEOUT_MS = 600_000;

/** E2E_DAY_DEVICE (phone or tablet) overrides `defaultDevice`. */
export function getDayDevice(defaultDevice: DeviceKind) {
  const device = process.env.E2E_DAY_DEVICE ?? defaultDevice;
  if (!(device in VIEWPORTS)) throw new Error(`E2E_DAY_DEVICE must be phone or tablet, got ${device}`);
  // Software rendering costs CPU time by the pixel, and only screenshots need full resolution.
  return { viewport: VIEWPORTS[device as DeviceKind], deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 1 : 0.5 };
}

/** `checkScreen` once any visible map is drawn, with the viewport's width in the screenshot's name. */
export async function checkDayScreen(page: Page, name: string) {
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

/** The server's undeleted records of `entityName`. */
export async function pullRecords(account: Account, entityName: string) {
  const { records } = await account.pullAll();
  return records.filter(({ entity, record }) => entity === entityName && !record.deleted).map(({ record }) => record);
}
