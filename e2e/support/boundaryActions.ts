import { expect, type Page } from '@playwright/test';

import { getByTestId } from './appActions.ts';
import { dragOnMap, projectPosition, tapMap } from './mapActions.ts';

/** Touch targets follow the camera after a short delay. */
export async function waitForHandle(page: Page, position: number[]) {
  const hasHandle = async () =>
    getByTestId(page, 'vertex-handle').evaluateAll(
      (elements, { x, y }) =>
        elements
          .map((element) => element.getBoundingClientRect())
          .some(({ left, top, width, height }) => Math.hypot(left + width / 2 - x, top + height / 2 - y) < 2),
      await projectPosition(page, position),
    );
  await expect.poll(hasHandle, { message: `A handle at ${position}` }).toBe(true);
}

export async function drawPath(page: Page, positions: number[][]) {
  for (const position of positions) await tapMap(page, position);
}

/** Drags the handle of a vertex or of an edge's midpoint. */
export async function dragVertex(page: Page, from: number[], to: number[]) {
  await waitForHandle(page, from);
  await dragOnMap(page, from, to);
}
