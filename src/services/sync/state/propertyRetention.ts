import { getPropertyId, PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';

import type { BlobStore } from '../../storage/blobStore.ts';
import type { ChunkIndex } from '../../storage/propertyChunks.ts';
import { getRecordKey } from '../queue/recordKeys.ts';
import type { DataState } from './dataSlice.ts';

/** Property ids, or every property of the team, also those that arrive later. */
export type PropertyScope = readonly string[] | 'all';

// Work that a screen started can outlive it, and the user often returns to the same property.
const RECENT_PROPERTY_COUNT = 2;

/** Which properties the screens and operations of the app are using. It outlives an account. */
export class PropertyRetention {
  private readonly holders = new Set<{ scope: PropertyScope }>();
  private recentIds: string[] = [];

  /** Returns a function that ends the use. */
  retainScope(scope: PropertyScope): () => void {
    const holder = { scope };
    this.holders.add(holder);
    return () => {
      this.holders.delete(holder);
      if (scope !== 'all') this.recentIds = [...new Set([...scope, ...this.recentIds])].slice(0, RECENT_PROPERTY_COUNT);
    };
  }

  isRetained(propertyId: string): boolean {
    const scopes = [this.recentIds, ...Array.from(this.holders, ({ scope }) => scope)];
    return scopes.some((scope) => scope === 'all' || scope.includes(propertyId));
  }
}

/** For each record with unsent photos, the keys under which it may be stored. */
function listPhotoOwnerKeys({ photos }: DataState): string[][] {
  const recordIds = new Set([...photos.values()].flatMap(({ recordId }) => recordId ?? []));
  return Array.from(recordIds, (recordId) => PHOTO_ENTITIES.map((entity) => getRecordKey(entity, recordId)));
}

/** The properties with unsent changes or photos. They stay loaded, so that sync and its counts see their records. */
export function listUnsentPropertyIds(data: DataState): string[] {
  const queuedIds = data.queueIndex.countsByPropertyId.filter(({ pending, rejected }) => pending + rejected > 0).keys();
  const photoOwners = listPhotoOwnerKeys(data)
    .flat()
    .flatMap((recordKey) => data.records.get(recordKey) ?? []);
  return [...new Set([...queuedIds, ...photoOwners.map(getPropertyId)])].filter((propertyId) => propertyId !== null);
}

/** Searches the unloaded properties for the records of unsent photos. It reads nothing if those are all loaded. */
export async function findPhotoPropertyIds(data: DataState, blobStore: BlobStore): Promise<string[]> {
  const { records, queueIndex, manifests, unloadedPropertyIds } = data;
  const missingKeys = listPhotoOwnerKeys(data)
    .filter((keys) => !keys.some((key) => records.has(key) || queueIndex.groupsByRecordKey.has(key)))
    .flat();
  if (missingKeys.length === 0) return [];
  const candidates = [...manifests].filter(([propertyId]) => unloadedPropertyIds.has(propertyId));
  const indexes = await blobStore.readBlobs<ChunkIndex>(candidates.map(([, { index }]) => index));
  return candidates
    .filter((_, position) => indexes[position]?.some((versions) => missingKeys.some((key) => key in versions)) ?? true)
    .map(([propertyId]) => propertyId);
}
