import { expect, type Page } from '@playwright/test';

import { getByTestId } from './appActions.ts';

const CAMERA_SETTLE_MS = 300;

/** Waits until the camera is still and every source is drawn. */
export async function waitForMap(page: Page) {
  await expect
    .poll(() => getByTestId(page, 'map').evaluate(({ map }) => map?.loaded() && !map.isMoving()), {
      intervals: [50],
      timeout: 60_000,
    })
    .toBe(true);
}

/** Stands in for the pans and pinches that bring a position into view. */
export async function setMapCamera(page: Page, center: number[], zoom: number) {
  await waitForMap(page);
  await getByTestId(page, 'map').evaluate(({ map }, camera) => void map.jumpTo(camera), { center, zoom });
  await page.waitForTimeout(CAMERA_SETTLE_MS);
}

/** The page coordinates of a longitude and latitude, by MapLibre's own projection. */
export async function projectPosition(page: Page, position: number[]) {
  await waitForMap(page);
  return getByTestId(page, 'map').evaluate((element, lngLat) => {
    const { x, y } = element.map.project(lngLat);
    const { left, top } = element.getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, position);
}

export async function tapMap(page: Page, position: number[]) {
  const { x, y } = await projectPosition(page, position);
  await page.mouse.click(Math.round(x), Math.round(y));
}

export async function dragOnMap(page: Page, from: number[], to: number[], stepCount = 6) {
  const [start, end] = [await projectPosition(page, from), await projectPosition(page, to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: stepCount });
  // Gesture Handler's web build drops the move that leaves the touch target, which may have been the last.
  await page.mouse.move(end.x, end.y);
  await page.mouse.up();
}

/** The properties of the features that style layer `layerId` draws. */
export function getRenderedFeatures(page: Page, layerId: string): Promise<Record<string, unknown>[]> {
  return getByTestId(page, 'map').evaluate(
    ({ map }, id) =>
      map?.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }).map(({ properties }) => ({ ...properties })) : [],
    layerId,
  );
}
