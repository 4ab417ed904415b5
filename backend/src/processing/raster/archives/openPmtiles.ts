import { fstatSync, openSync, readSync } from 'node:fs';
import { type Header, PMTiles, type Source, tileIdToZxy, TileType } from 'pmtiles';

import { createLayerFileError } from '../layerFileError.ts';
import { type ArchiveTile, type TileArchive } from './tileArchive.ts';

const MAX_DIRECTORY_DEPTH = 3;

interface DirectoryLocation {
  offset: number;
  length: number;
  depth: number;
}

async function* iterateDirectory(
  archive: PMTiles,
  header: Header,
  location: DirectoryLocation,
): AsyncGenerator<ArchiveTile> {
  if (location.depth > MAX_DIRECTORY_DEPTH) throw createLayerFileError('damaged');
  const entries = await archive.cache.getDirectory(archive.source, location.offset, location.length, header);
  for (const { tileId, offset, length, runLength } of entries) {
    // A run length of 0 marks a leaf directory.
    if (runLength === 0) {
      yield* iterateDirectory(archive, header, {
        offset: header.leafDirectoryOffset + offset,
        length,
        depth: location.depth + 1,
      });
      continue;
    }
    const { data } = await archive.source.getBytes(header.tileDataOffset + offset, length);
    const bytes = new Uint8Array(await archive.decompress(data, header.tileCompression));
    for (let runIndex = 0; runIndex < runLength; runIndex++) {
      const [zoom, x, y] = tileIdToZxy(tileId + runIndex);
      yield { tile: { zoom, x, y }, bytes };
    }
  }
}

/** The file stays open until the thread ends. */
export async function openPmtiles(path: string): Promise<TileArchive> {
  const descriptor = openSync(path, 'r');
  const fileByteCount = fstatSync(descriptor).size;
  const source: Source = {
    getKey: () => path,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(Math.min(length, fileByteCount - offset));
      readSync(descriptor, bytes, 0, bytes.length, offset);
      return { data: bytes.buffer };
    },
  };
  const archive = new PMTiles(source);
  const header = await archive.getHeader();
  if (header.tileType === TileType.Mvt || header.tileType === TileType.Mlt) throw createLayerFileError('vectorTiles');
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > fileByteCount) throw createLayerFileError('damaged');
  const metadata = (await archive.getMetadata()) as { attribution?: unknown } | null;
  return {
    tileCount: header.numAddressedTiles,
    attribution: String(metadata?.attribution ?? ''),
    tiles: iterateDirectory(archive, header, {
      offset: header.rootDirectoryOffset,
      length: header.rootDirectoryLength,
      depth: 0,
    }),
  };
}
