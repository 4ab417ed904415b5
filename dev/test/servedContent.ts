import { createHash } from 'node:crypto';

import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';

import type { ApiClient } from './apiClient.ts';

const MAX_TILE_ZOOM = 16;

function listFileUrls({ entity, record }: EntityRecord): string[] {
  if (record.deleted) return [];
  if (entity === 'flightMission') return record.orthophotoKey ? [`/missions/${record.id}/orthophoto`] : [];
  if (entity !== 'mapLayer') return 'photoKeys' in record ? record.photoKeys.map((key) => `/media/${key}`) : [];
  const zoom = Math.max(record.minZoom, Math.min(record.maxZoom, MAX_TILE_ZOOM));
  const { minX, minY, maxX, maxY } = calculateTileRange(record.bounds, zoom);
  return [record.url.replace('{z}/{x}/{y}', `${zoom}/${(minX + maxX) >> 1}/${(minY + maxY) >> 1}`)];
}

/** What `client` can read, with the hashes of its photos, orthophotos and each layer's central tile. */
export async function describeServedContent(client: ApiClient) {
  const { records, overwriteNotices } = await client.pullAll();
  records.sort((first, second) => (first.record.id < second.record.id ? -1 : 1));
  const hashByUrl: Record<string, string> = {};
  for (const url of records.flatMap(listFileUrls)) {
    const { status, bytes } = await client.request('GET', url);
    if (status !== 200) throw new Error(`GET ${url} returned ${status}`);
    hashByUrl[url] = createHash('sha256').update(bytes).digest('hex');
  }
  const { imports } = await client.requestBody('GET', '/layers');
  const importByLayerId = Object.fromEntries(imports.map((status: { layerId: string }) => [status.layerId, status]));
  return { team: await client.requestBody('GET', '/team'), records, overwriteNotices, importByLayerId, hashByUrl };
}
