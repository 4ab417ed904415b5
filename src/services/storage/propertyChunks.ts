import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { EntityRecord } from '@latvus/domain/records/entities.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { BlobStore } from './blobStore.ts';
import { type PackedRecord, packRecord, unpackRecord } from './packedRecord.ts';
import type { BlobReference, Entry, PropertyManifest, RecordChunk } from './storageFormat.ts';

// A change rewrites its chunk, which is about 100 kB of real stands. Smaller chunks mean more keys to list at start-up.
const CHUNK_RECORD_COUNT = 32;

/** An undefined `item` removes the record. */
export type RecordChange = readonly [recordKey: string, item: EntityRecord | undefined];

/** For each chunk, the serverUpdatedAt of its records by record key. */
export type ChunkIndex = Record<string, string>[];

export class DamagedPropertyError extends Error {}

async function readIntactBlobs<Value>(blobStore: BlobStore, references: readonly BlobReference[]): Promise<Value[]> {
  const values = await blobStore.readBlobs<Value>(references);
  if (values.includes(undefined)) throw new DamagedPropertyError('A blob of a property is missing or is not JSON');
  return values as Value[];
}

function getVersion({ record }: EntityRecord): string {
  return record.serverUpdatedAt ?? '';
}

function describeChunk(blob: BlobReference, records: readonly PackedRecord[]): RecordChunk {
  const compartments = records.flatMap(([, { entity, record }]) =>
    entity === 'compartment' && !record.deleted ? record : [],
  );
  return { ...blob, compartmentCount: compartments.length, areaM2: sumAreaM2(compartments) };
}

export function listManifestBlobs({ index, chunks }: PropertyManifest): BlobReference[] {
  return [index, ...chunks];
}

/** Throws DamagedPropertyError. */
export async function readPropertyRecords(
  blobStore: BlobStore,
  { chunks }: PropertyManifest,
): Promise<Entry<'records'>[]> {
  return (await readIntactBlobs<PackedRecord[]>(blobStore, chunks)).flat().map(unpackRecord);
}

function writeChunks(
  blobStore: BlobStore,
  records: readonly PackedRecord[],
  keptChunks: readonly RecordChunk[] = [],
  keptIndex: ChunkIndex = [],
): Promise<PropertyManifest> {
  const batches = splitIntoBatches(records, CHUNK_RECORD_COUNT);
  const newIndex = batches.map((batch) => Object.fromEntries(batch.map(([key, item]) => [key, getVersion(item)])));
  return blobStore.writeBlobs((addBlob) => ({
    index: addBlob([...keptIndex, ...newIndex]),
    chunks: [...keptChunks, ...batches.map((batch) => describeChunk(addBlob(batch), batch))],
  }));
}

/** Returns a manifest of the records that can still be read. */
export async function salvageProperty(blobStore: BlobStore, { chunks }: PropertyManifest): Promise<PropertyManifest> {
  const readChunks = await blobStore.readBlobs<PackedRecord[]>(chunks);
  return writeChunks(
    blobStore,
    readChunks.flatMap((records) => records ?? []),
  );
}

/**
 * Writes copies of the chunks that `changes` affect, and returns the manifest whose write commits them. With
 * `isNewerOnly`, a version that is not newer than the stored one is left out. Throws DamagedPropertyError.
 */
export async function stageChanges(
  blobStore: BlobStore,
  manifest: PropertyManifest | undefined,
  changes: readonly RecordChange[],
  isNewerOnly: boolean,
): Promise<{ manifest: PropertyManifest; appliedChanges: RecordChange[] } | undefined> {
  const [index = []] = await readIntactBlobs<ChunkIndex>(blobStore, manifest ? [manifest.index] : []);
  const versionsByKey = new Map(index.flatMap((versions) => Object.entries(versions)));
  const appliedChanges = changes.filter(([recordKey, item]) => {
    const storedVersion = versionsByKey.get(recordKey);
    return !isNewerOnly || !item || storedVersion === undefined || getVersion(item) > storedVersion;
  });
  if (appliedChanges.length === 0) return undefined;

  const changedKeys = new Set(appliedChanges.map(([recordKey]) => recordKey));
  // A partly filled chunk is rewritten too, so that a property has at most one.
  const isRewritten = index
    .map((versions) => Object.keys(versions))
    .map((keys) => keys.length < CHUNK_RECORD_COUNT || keys.some((key) => changedKeys.has(key)));
  const chunks = manifest?.chunks ?? [];
  const rewrittenChunks = chunks.filter((_, chunkIndex) => isRewritten[chunkIndex]);
  const records = (await readIntactBlobs<PackedRecord[]>(blobStore, rewrittenChunks))
    .flat()
    .filter(([recordKey]) => !changedKeys.has(recordKey));
  for (const [recordKey, item] of appliedChanges) {
    if (item) records.push(packRecord(recordKey, parseStoredRecord(item)));
  }
  const isKept = (_: unknown, chunkIndex: number): boolean => !isRewritten[chunkIndex];
  return {
    manifest: await writeChunks(blobStore, records, chunks.filter(isKept), index.filter(isKept)),
    appliedChanges,
  };
}
