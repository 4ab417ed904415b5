const CACHE_NAME = 'app-shell';

function isAppFile(url) {
  return url.startsWith(`${self.location.origin}/`);
}

async function loadNetworkFirst(event) {
  const cache = await caches.open(CACHE_NAME);
  try {
    const response = await fetch(event.request);
    if (response.ok) event.waitUntil(cache.put(event.request, response.clone()));
    return response;
  } catch {
    return (await cache.match(event.request, { ignoreVary: true })) ?? Response.error();
  }
}

/** Caches the files that the page loaded before this worker controlled it. */
async function cacheMissingFiles(urls) {
  const cache = await caches.open(CACHE_NAME);
  await Promise.allSettled(
    urls.filter(isAppFile).map(async (url) => (await cache.match(url, { ignoreVary: true })) ?? cache.add(url)),
  );
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(cacheMissingFiles(event.data)));
self.addEventListener('fetch', (event) => {
  if (event.request.method === 'GET' && isAppFile(event.request.url)) event.respondWith(loadNetworkFirst(event));
});
