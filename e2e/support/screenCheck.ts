import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';

/** Fails on a serious accessibility violation. With SCREENSHOT_DIRECTORY set, it also saves `<name>.png` there. */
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
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
}
