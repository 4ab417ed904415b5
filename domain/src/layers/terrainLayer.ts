import type { MapLayer } from '../records/mapLayer.ts';

/**
 * Returns `records` and the terrain layer of each laser scan among them. Terrain has no record of its own, so it is
 * replaced, renamed and removed with its scan, and an app that does not know the kind never receives it.
 */
export function addTerrainLayers(records: readonly MapLayer[]): MapLayer[] {
  return records.concat(
    records.flatMap(({ terrain, ...scan }) =>
      terrain
        ? {
            ...scan,
            ...terrain,
            id: `${scan.id}-terrain`,
            kind: 'terrain',
            url: scan.url.replace('{z}', 'terrain/{z}'),
          }
        : [],
    ),
  );
}
