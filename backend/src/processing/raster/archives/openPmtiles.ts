import { type Header, PMTiles, type Source, tileIdToZxy, TileType } from 'pmtiles';
import { close, open, read, statSync } from 'node:fs';
import { promisify } from 'node:util';

import { createLayerFileError } from '../layerFileError.ts';
import { type ArchiveTile, type TileArchive } from './tileArchive.ts';

const MAX_DIRECTORY_DEPTH = 3;
const MAX_READ_BYTES = 64 * 1024 ** 2;

interface PmtilesMetadata {
  attribution?: unknown;
  vector_layers?: { id: string; fields?: Record<string, string> }[];
}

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

const [openFile, readBytes, closeFile] = [promisify(open), promisify(read), promisify(close)];

/** Opens the file for each read, so that no descriptor keeps a removed layer's disk space in use. */
export function createFileSource(path: string): Source {
  return {
    getKey: () => path,
    async getBytes(offset, length) {
      if (length > MAX_READ_BYTES) throw createLayerFileError('damaged');
      const bytes = new Uint8Array(length);
      const descriptor = await openFile(path, 'r');
      const { bytesRead } = await readBytes(descriptor, bytes, 0, length, offset).finally(() => closeFile(descriptor));
      return { data: bytesRead < length ? bytes.buffer.slice(0, bytesRead) : bytes.buffer };
    },
  };
}

/** Reads the header and the metadata, and checks that the file is complete. */
export async function inspectPmtiles(
  path: string,
): Promise<{ archive: PMTiles; header: Header; metadata: PmtilesMetadata }> {
  const archive = new PMTiles(createFileSource(path));
  const header = await archive.getHeader();
  const endOffset = Math.max(
    header.tileDataOffset + (header.tileDataLength ?? 0),
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
  );
  if (endOffset > statSync(path).size) throw createLayerFileError('damaged');
  return { archive, header, metadata: ((await archive.getMetadata()) as PmtilesMetadata | null) ?? {} };
}

export async function openPmtiles(path: string): Promise<TileArchive> {
  const { archive, header, metadata } = await inspectPmtiles(path);
  if (header.tileType === TileType.Mlt) throw createLayerFileError('vectorTiles');
  return {
    tileCount: header.numAddressedTiles,
    attribution: String(metadata.attribution ?? ''),
    tiles: iterateDirectory(archive, header, {
      offset: header.rootDirectoryOffset,
      length: header.rootDirectoryLength,
      depth: 0,
    }),
  };
}
