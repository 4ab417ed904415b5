import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { createTeamAdmin } from '../../dev/test/apiClient.ts';

export type Account = Awaited<ReturnType<typeof createTeamAdmin>>;

// Screens lower in the stack stay in the document, hidden, so every locator here matches visible elements only.

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export function getByTestId(scope: Page | Locator, testId: string) {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await getButton(scope, name).click();
}

export async function chooseChip(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

export async function signIn(page: Page, { user, password }: Pick<Account, 'password'> & { user: { email: string } }) {
  await fillFields(page, { 'E-mail': user.email, Password: password });
  await pressButton(page, 'Sign in');
  await getField(page, 'Password').waitFor({ state: 'hidden' });
}

export async function openTab(page: Page, name: 'Properties' | 'Work' | 'Team' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

export async function openProperty(page: Page, name: string) {
  await getByTestId(page, 'property-card').filter({ hasText: name }).getByRole('button').click();
  await getByTestId(page, 'map').waitFor();
}

/** From the Map, opens the overview's entry `title`. */
export async function openOverviewEntry(page: Page, title: string) {
  await pressButton(page, 'Overview');
  await getByTestId(page, `overview:${title}`).getByRole('button').click();
}

/** Airplane mode, once the app's files are cached so that a reload works as a cold start. */
export async function goOffline(page: Page) {
  const countUncachedFiles = () =>
    page.evaluate(async () => {
      const urls = [
        location.href,
        `${location.origin}/maplibre-gl-worker.mjs`,
        ...performance.getEntriesByType('resource').map(({ name }) => name),
      ];
      const responses = await Promise.all(
        urls
          .filter((url) => url.startsWith(`${location.origin}/`))
          .map((url) => caches.match(url, { ignoreVary: true })),
      );
      return responses.filter((response) => !response).length;
    });
  await expect.poll(countUncachedFiles).toBe(0);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** Presses the button and returns what it passed to the share sheet. A PDF arrives as its HTML. */
export async function receiveSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns the shared page, and with SCREENSHOT_DIRECTORY set prints it there. */
export async function receiveDocument(page: Page, buttonName: string, fileName: string) {
  const html = String((await receiveSharedFile(page, buttonName)).bytes);
  if (process.env.SCREENSHOT_DIRECTORY) {
    const printPage = await page.context().browser().newPage({ javaScriptEnabled: false });
    await printPage.setContent(html);
    await printPage.pdf({ path: join(process.env.SCREENSHOT_DIRECTORY, `${fileName}.pdf`), preferCSSPageSize: true });
    await printPage.close();
  }
  return html;
}
