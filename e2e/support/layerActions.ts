import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { getText, goOffline, openOverviewEntry, pressButton } from './appActions.ts';
import { projectPosition } from './mapActions.ts';

/** Lossy tiles and the compartments' tint change a channel by up to this much. */
const COLOR_TOLERANCE = 20;

/** The RGB that the screen shows at a longitude and latitude. */
export async function readMapColor(page: Page, position: number[]) {
  const { x, y } = await projectPosition(page, position);
  const screenshot = await page.screenshot({ clip: { x: Math.round(x), y: Math.round(y), width: 1, height: 1 } });
  return [...(await sharp(screenshot).raw().toBuffer()).subarray(0, 3)];
}

export async function expectMapColor(page: Page, position: number[], expectedRgb: readonly number[]) {
  const measureDifference = async () =>
    Math.max(...(await readMapColor(page, position)).map((value, channel) => Math.abs(value - expectedRgb[channel])));
  await expect.poll(measureDifference, `Colour at ${position}`).toBeLessThan(COLOR_TOLERANCE);
}

export async function toggleLayer(page: Page, name: string) {
  await page.getByRole('switch', { name, exact: true }).click();
}

/** Downloads the open property's map, and restarts the app offline. */
export async function downloadMapAndGoOffline(page: Page) {
  await openOverviewEntry(page, 'Offline map');
  await pressButton(page, 'Download map for this property');
  await expect(getText(page, 'Ready offline')).toBeVisible();
  await goOffline(page);
  await page.reload();
}
