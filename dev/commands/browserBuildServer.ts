import { setTimeout as sleep } from 'node:timers/promises';

import { copyMapWorker, spawnExpo } from './expoCli.ts';

const POLL_INTERVAL_MS = 250;

async function waitForBundlePath(appUrl: string): Promise<string> {
  for (;;) {
    const html = await fetch(appUrl).then(
      (response) => response.text(),
      () => '',
    );
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (bundlePath) return bundlePath;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts Expo's dev server for dev/ and resolves to its URL once the first bundle is built. */
export async function startBrowserBuild(port: number, apiUrl: string): Promise<string> {
  await copyMapWorker();
  const expo = spawnExpo(['start', 'dev', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  process.once('exit', () => expo.kill());
  expo.once('exit', (exitCode) => {
    if (exitCode) console.error(`The bundler exited with code ${exitCode}. If port ${port} is in use, set APP_PORT.`);
    process.exitCode = exitCode ?? 0;
    process.kill(process.pid, 'SIGTERM');
  });

  const appUrl = `http://localhost:${port}`;
  const response = await fetch(new URL(await waitForBundlePath(appUrl), appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
  return appUrl;
}
