import { open } from 'node:fs/promises';
import { TileType } from 'pmtiles';

const SIGNATURES_BY_FORMAT = {
  geoTiff: ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'],
  jpeg2000: ['\0\0\0\x0cjP  '],
  image: ['\x89PNG', '\xff\xd8\xff'],
  las: ['LASF'],
  mbtiles: ['SQLite format 3\0'],
  pmtiles: ['PMTiles'],
  zip: ['PK\x03\x04'],
};
const SQLITE_APPLICATION_ID_OFFSET = 68;
const PMTILES_TILE_TYPE_OFFSET = 99;
const HEADER_BYTES = 100;

type SignedFormat = keyof typeof SIGNATURES_BY_FORMAT;

export async function detectLayerFormat(
  path: string,
): Promise<SignedFormat | 'geoPackage' | 'vectorPmtiles' | undefined> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES).finally(() => file.close());
  const header = buffer.toString('latin1');
  const format = (Object.keys(SIGNATURES_BY_FORMAT) as SignedFormat[]).find((name) =>
    SIGNATURES_BY_FORMAT[name].some((signature) => header.startsWith(signature)),
  );
  if (format === 'mbtiles' && header.startsWith('GP', SQLITE_APPLICATION_ID_OFFSET)) return 'geoPackage';
  return format === 'pmtiles' && buffer[PMTILES_TILE_TYPE_OFFSET] === TileType.Mvt ? 'vectorPmtiles' : format;
}
