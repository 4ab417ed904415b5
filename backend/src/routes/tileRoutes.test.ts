import express from 'express';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { inspect } from 'node:util';

import { createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { importLayer, writeVectorBasemap } from '../../../dev/test/layerFixtures.ts';
import { createSuiteDirectory } from '../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { addTileSourceCommand } from '../cli/addTileSourceCommand.ts';
import { removeLayerCommand } from '../cli/sharedLayerCommands.ts';
import { createSolidPng } from '../processing/raster/test/archiveFiles.ts';
import { VECTOR_ARCHIVE_NAME } from '../processing/raster/archives/vectorArchive.ts';
import { getVersionDirectory } from '../services/layers/layerFiles.ts';

const directory = createSuiteDirectory();
const server = await startTestServer({ hasWorker: true });
afterAll(() => server.stop());
const { context } = server;
const admin = await createTeamAdmin(server.url);

function requestTile({ url }: { url: string }, address: string, headers = {}) {
  return fetch(server.url + url.replace('{z}/{x}/{y}', address), {
    headers: { Authorization: `Bearer ${admin.token}`, ...headers },
  });
}

test('a vector basemap is served from its file, to its team, until it is removed', async () => {
  const path = await writeVectorBasemap(directory);
  const { layerId } = await importLayer(admin, path, { kind: 'basemap' });
  const layer = (await admin.findRecord('mapLayer', layerId))!;
  const layerDirectory = getVersionDirectory(context.settings.dataDirectory, {
    ...layer,
    layerId,
    teamId: admin.user.teamId,
  });
  expect(layer).toMatchObject({ tileFormat: 'vector', maxZoom: 15, bounds: [23.95, 59.98, 24.05, 60.02] });
  expect(readdirSync(layerDirectory).sort()).toEqual(['byte-count', VECTOR_ARCHIVE_NAME]);
  expect(readFileSync(join(layerDirectory, VECTOR_ARCHIVE_NAME)).equals(readFileSync(path))).toBe(true);

  const address = '10/580/297';
  for (const encoding of ['gzip', 'identity']) {
    const response = await requestTile(layer, address, { 'Accept-Encoding': encoding });
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(await response.text()).toContain('Ylä-Šuoʹjj');
  }
  for (const emptyAddress of ['10/0/0', '1/5/5', '40/0/0'])
    expect((await requestTile(layer, emptyAddress)).status).toBe(204);
  const { token } = await createTeamAdmin(server.url);
  expect((await requestTile(layer, address, { Authorization: `Bearer ${token}` })).status).toBe(404);
  await admin.requestBody('DELETE', `/layers/${layerId}`);
  expect((await requestTile(layer, address)).status).toBe(404);
  expect((await importLayer(admin, path, { kind: 'satellite' })).errorMessage).toContain('as a basemap');
});

describe("an operator's tile source", async () => {
  const KEY = 'secret-key-1234';
  const png = Buffer.concat([await createSolidPng([9, 99, 9])], 60_000);

  async function startUpstream() {
    vi.stubEnv('TILE_SOURCE_KEY', KEY);
    const logs = [
      vi.spyOn(console, 'log').mockImplementation(() => {}),
      ...(['info', 'warn', 'error'] as const).map((level) =>
        vi.spyOn(context.logger, level).mockImplementation(() => {}),
      ),
    ];
    const handleRequest = vi.fn((_request, response) => void response.end(png));
    const listener = express().use(handleRequest).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const stop = () => listener.close().closeAllConnections();
    onTestFinished(() => {
      stop();
      vi.unstubAllEnvs().restoreAllMocks();
    });
    async function addSource(urlText: string, ...options: string[]) {
      const url = urlText.replace('HOST', `127.0.0.1:${listener.address().port}`);
      await addTileSourceCommand.run(context, ['--kind=basemap', '--name=Topo', `--url=${url}`, ...options]);
      const [layer] = await context.repositories.layers.listShared();
      onTestFinished(() =>
        context.runTransaction(({ repositories }) => repositories.layers.saveShared({ ...layer, deleted: true })),
      );
      const cacheDirectory = join(
        getVersionDirectory(context.settings.dataDirectory, { ...layer, layerId: layer.id, teamId: null }),
        'cache',
      );
      const waitForEntry = (name: string) =>
        vi.waitFor(() => expect(readdirSync(cacheDirectory)).toContain(name), 10_000);
      return { ...layer, cacheDirectory, waitForEntry };
    }
    return {
      handleRequest,
      addSource,
      stop,
      readLogs: () =>
        inspect(
          logs.map(({ mock }) => mock.calls),
          { depth: 8 },
        ),
    };
  }

  test.each([
    ['XYZ', ['http://HOST/{z}/{x}/{y}.png?key={key}'], { url: `/2/3/1.png?key=${KEY}` }],
    [
      'TMS',
      ['http://{key}@HOST/{z}/{x}/{-y}'],
      { url: '/2/3/2', headers: { authorization: `Basic ${btoa(`${KEY}:`)}` } },
    ],
    [
      'WMTS',
      ['http://HOST/{TileMatrix}/{TileRow}/{TileCol}', '--header=X-Key: {key}'],
      { url: '/2/1/3', headers: { 'x-key': KEY } },
    ],
    [
      'WMS',
      ['http://HOST/wms?request=GetCapabilities&map=a', '--wms-layers=topo'],
      {
        query: {
          map: 'a',
          REQUEST: 'GetMap',
          LAYERS: 'topo',
          CRS: 'EPSG:3857',
          BBOX: expect.stringMatching(/^10018754\.\d+,0,20037508\.\d+,10018754\./),
        },
      },
    ],
  ])('requests a tile from %s', async (_protocol, [url, ...options], expectedRequest) => {
    const { handleRequest, addSource } = await startUpstream();
    const response = await requestTile(await addSource(url, ...options), '2/3/1');
    expect(png.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    const [{ originalUrl, headers, query }] = handleRequest.mock.lastCall!;
    expect({ url: originalUrl, headers, query }).toMatchObject(expectedRequest);
  });

  test('fetches a tile once, serves it through every failure, and shows its key nowhere', async () => {
    const { handleRequest, addSource, stop, readLogs } = await startUpstream();
    const layer = await addSource('http://HOST/{z}/{x}/{y}?key={key}', '--bounds=19,59,32,70');
    handleRequest.mockClear();
    await Promise.all(['1/1/0', '1/1/0', '1/0/0', '30/0/0'].map((address) => requestTile(layer, address)));
    await layer.waitForEntry('1-1-0');
    await requestTile(layer, '1/1/0');
    expect(handleRequest).toHaveBeenCalledOnce();

    utimesSync(join(layer.cacheDirectory, '1-1-0'), 0, 0);
    const replies = [];
    for (const status of [500, 200, 302, null]) {
      if (status)
        handleRequest.mockImplementation(
          ({ url }, response) => void response.status(status).location('/').end(`<Exception>${url}`),
        );
      else stop();
      const [cached, uncached] = await Promise.all([requestTile(layer, '1/1/0'), requestTile(layer, '2/2/1')]);
      expect([cached.status, uncached.status]).toEqual([200, 502]);
      replies.push(await uncached.text());
    }
    expect(readLogs()).toContain('HTTP status 500');
    expect(readLogs() + JSON.stringify([replies, await admin.pullAll()])).not.toContain(KEY);
    await removeLayerCommand.run(context, [layer.id]);
    expect((await requestTile(layer, '1/1/0')).status).toBe(404);
  });

  test('does not wait for a source that has timed out, until it replies again', async () => {
    const { handleRequest, addSource } = await startUpstream();
    const layer = await addSource('http://HOST/{z}/{x}/{y}');
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
    expect((await requestTile(layer, '1/0/0')).status).toBe(502);

    const heldResponse = new Promise((resolve) =>
      handleRequest.mockImplementationOnce((_request, response) => void resolve(response)),
    );
    expect((await requestTile(layer, '1/0/1')).status).toBe(502);
    (await heldResponse).end(png);
    await layer.waitForEntry('1-0-1');
    expect((await requestTile(layer, '1/1/1')).status).toBe(200);
  });

  test('lets no phone cache the absence of a tile', async () => {
    const { handleRequest, addSource } = await startUpstream();
    const layer = await addSource('http://HOST/{z}/{x}/{y}');
    handleRequest.mockImplementation((_request, response) => void response.status(404).end());
    const { status, headers } = await requestTile(layer, '1/0/0');
    expect([status, headers.get('cache-control')]).toEqual([204, 'no-store']);
  });

  test('keeps the cache within its limit', async () => {
    const layer = await (await startUpstream()).addSource('http://HOST/{z}/{x}/{y}', '--cache-mb=1');
    for (let y = 0; y < 40; y++) expect((await requestTile(layer, `6/0/${y}`)).status).toBe(200);
    await layer.waitForEntry('6-0-39');
    const byteCounts = readdirSync(layer.cacheDirectory).map((name) => statSync(join(layer.cacheDirectory, name)).size);
    expect(byteCounts.length).toBeGreaterThan(10);
    expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(1024 ** 2);
  });

  test.each([
    ['http://HOST/{z}/{x}/{y}?key={key}', /^The source did not send tile 0.0.0: HTTP status 403/],
    ['http://HOST/{z}/{x}', /needs \{z\}/],
    ['http://HOST/{Style}/{z}/{x}/{y}', /Replace \{Style\}/],
    ['tiles/{z}/{x}/{y}', /http or https/],
  ])('refuses %s', async (url, expectedMessage) => {
    const { handleRequest, addSource } = await startUpstream();
    handleRequest.mockImplementation((_request, response) => void response.status(403).end());
    await expect(addSource(url)).rejects.toThrow(expectedMessage);
    expect(await context.repositories.layers.listShared()).toEqual([]);
  });
});
