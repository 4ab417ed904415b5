export const MAP_WORKER_URL = '/maplibre-gl-worker.mjs';

/** Has the service worker keep every file of the app, so that an offline reload behaves like a phone's cold start. */
export async function cacheAppShell(): Promise<void> {
  await navigator.serviceWorker.register('/serviceWorker.js');
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage([location.href, new URL(MAP_WORKER_URL, location.href).href]);
  new PerformanceObserver((entries) => active?.postMessage(entries.getEntries().map(({ name }) => name))).observe({
    type: 'resource',
    buffered: true,
  });
}
