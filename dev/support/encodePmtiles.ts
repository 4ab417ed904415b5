import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { gzipSync } from 'node:zlib';
import { Compression, type Entry, TileType, zxyToTileId } from 'pmtiles';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import { iterateTiles, type TileAddress } from '@latvus/domain/layers/tileAddress.ts';

interface PmtilesContent {
  tileType: TileType;
  tileCompression: Compression;
  bounds: Bounds;
  maxZoom: number;
  metadata: object;
  /** In ascending order of `tileId`. */
  tiles: { tileId: number; runLength: number; bytes: Uint8Array }[];
}

const HEADER = { byteCount: 127, sections: 8, contentCount: 88, compression: 97, bounds: 102 };
const VECTOR_MAX_ZOOM = 15;

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** The entries' data must be contiguous, and start at offset 0. */
function encodeDirectory(entries: Omit<Entry, 'offset'>[]): Buffer {
  const columns = [
    entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    entries.map(({ runLength }) => runLength),
    entries.map(({ length }) => length),
    entries.map((_, index) => Number(index === 0)),
  ];
  return Buffer.from([entries.length, ...columns.flat()].flatMap(encodeVarint));
}

/** A PMTiles file whose tiles are all in one leaf directory. */
export function encodePmtiles({ tileType, tileCompression, bounds, maxZoom, metadata, tiles }: PmtilesContent): Buffer {
  const leafDirectory = encodeDirectory(tiles.map((tile) => ({ ...tile, length: tile.bytes.length })));
  const sections = [
    encodeDirectory([{ tileId: 0, runLength: 0, length: leafDirectory.length }]),
    Buffer.from(JSON.stringify(metadata)),
    leafDirectory,
    Buffer.concat(tiles.map(({ bytes }) => bytes)),
  ];
  const header = Buffer.alloc(HEADER.byteCount);
  header.write('PMTiles\x03');
  let offset = header.length;
  sections.forEach((section, index) => {
    header.writeUInt32LE(offset, HEADER.sections + 16 * index);
    header.writeUInt32LE(section.length, HEADER.sections + 16 * index + 8);
    offset += section.length;
  });
  header.writeUInt32LE(tiles.length, HEADER.contentCount);
  header.set([Compression.None, tileCompression, tileType, 0, maxZoom], HEADER.compression);
  bounds.forEach((degrees, index) => header.writeInt32LE(Math.round(degrees * 1e7), HEADER.bounds + 4 * index));
  return Buffer.concat([header, ...sections]);
}

/** The keys are source layers of Protomaps schema 4. */
type FeaturesByLayer = Record<string, Omit<Feature, 'type'>[]>;

export function createVectorTileEncoder(featuresByLayer: FeaturesByLayer): (tile: TileAddress) => Uint8Array {
  const indexes = Object.entries(featuresByLayer).map(([id, items]) => {
    const features = items.map((item): Feature => ({ type: 'Feature', ...item }));
    return { id, index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: VECTOR_MAX_ZOOM }) };
  });
  return ({ zoom, x, y }) => {
    const layers = indexes.map(({ id, index }) => [id, index.getTile(zoom, x, y)]).filter(([, tile]) => tile);
    return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
  };
}

export function encodeVectorBasemap(bounds: Bounds, featuresByLayer: FeaturesByLayer): Buffer {
  const encodeTile = createVectorTileEncoder(featuresByLayer);
  const tiles: PmtilesContent['tiles'] = [];
  for (let zoom = 0; zoom <= VECTOR_MAX_ZOOM; zoom++) {
    for (const { x, y } of iterateTiles(calculateTileRange(bounds, zoom), zoom)) {
      tiles.push({
        tileId: zxyToTileId(zoom, x, y),
        runLength: 1,
        bytes: gzipSync(encodeTile({ zoom, x, y })),
      });
    }
  }
  return encodePmtiles({
    tileType: TileType.Mvt,
    tileCompression: Compression.Gzip,
    bounds,
    maxZoom: VECTOR_MAX_ZOOM,
    metadata: { vector_layers: Object.keys(featuresByLayer).map((id) => ({ id, fields: { kind: 'String' } })) },
    tiles: tiles.sort((first, second) => first.tileId - second.tileId),
  });
}
