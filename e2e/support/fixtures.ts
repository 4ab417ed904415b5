import { test as baseTest, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { rm } from 'node:fs/promises';

import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { createTemporaryDataDirectory } from '../../dev/server/localServer.ts';
import { spawnServer } from '../../dev/server/spawnServer.ts';
import { createTeamAdmin } from '../../dev/test/apiClient.ts';
import { type Account, signIn } from './appActions.ts';

interface DeviceOptions extends BrowserContextOptions {
  /** Signs in through the form. */
  account?: Account;
  /** Longitude and latitude. Without it, location access is denied. */
  position?: number[];
  /** The address of a backend that the test started itself. */
  apiUrl?: string;
}

interface TestFixtures {
  /** Software rendering is slow, so only tests that read the map's colours set this option. */
  hasMapPixels: boolean;
  /** The API client of a new team's admin. */
  admin: Account;
  /** Opens the app in a browser context with storage of its own. An uncaught error in it fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

/** MapLibre still loads, tiles and places every feature, so its feature queries are unaffected. */
function disableMapDrawing() {
  WebGL2RenderingContext.prototype.drawElements = () => undefined;
  WebGL2RenderingContext.prototype.clear = () => undefined;
}

export const test = baseTest.extend<TestFixtures, { apiUrl: string }>({
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      const dataDirectory = await createTemporaryDataDirectory();
      const server = await spawnServer({ databaseUrl: database.databaseUrl, dataDirectory });
      await provide(server.url);
      await server.stop();
      await database.drop();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  hasMapPixels: [Boolean(process.env.SCREENSHOT_DIRECTORY), { option: true }],

  admin: async ({ apiUrl }, provide) => provide(await createTeamAdmin(apiUrl)),

  openDevice: async ({ browser, apiUrl: sharedApiUrl, hasMapPixels }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async ({ account, position, apiUrl = sharedApiUrl, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        permissions: position ? ['geolocation'] : [],
        geolocation: position && { longitude: position[0], latitude: position[1], accuracy: 4 },
        ...contextOptions,
      });
      contexts.push(context);
      if (!hasMapPixels) await context.addInitScript(disableMapDrawing);
      const page = await context.newPage();
      page.on('pageerror', (error) => {
        console.error(error);
        pageErrors.push(error);
      });
      await page.goto(`${process.env.E2E_APP_URL}/?apiUrl=${apiUrl}`);
      expect(pageErrors).toEqual([]);
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
