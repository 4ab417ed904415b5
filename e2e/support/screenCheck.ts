import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';

import { getByTestId } from './appActions.ts';
import { waitForMap } from './mapActions.ts';

/** With SCREENSHOT_DIRECTORY set, saves `<name>.png` there once any visible map is drawn. */
export async function captureScreen(page: Page, name: string) {
  if (!process.env.SCREENSHOT_DIRECTORY) return;
  if ((await getByTestId(page, 'map').count()) === 1) await waitForMap(page);
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
}

/** `captureScreen`, after failing on a serious accessibility violation. One test calls this for each screen. */
export async function checkScreen(page: Page, name: string) {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const findViolations = async () => {
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  };
  // Polling lets fade-in animations end, during which contrast is low.
  await expect
    .configure({ soft: true })
    .poll(findViolations, { message: `Accessibility of ${name}`, timeout: 15_000 })
    .toEqual([]);
  await captureScreen(page, name);
}
