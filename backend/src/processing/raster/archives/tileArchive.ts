import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

export interface ArchiveTile {
  tile: TileAddress;
  bytes: Uint8Array;
}

export interface TileArchive {
  /** 0 when the archive does not declare it. */
  tileCount: number;
  /** May contain HTML. */
  attribution: string;
  tiles: Iterator<ArchiveTile> | AsyncIterator<ArchiveTile>;
}
