import type { MultiLineString } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { projectToWorld, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';

import { useDebouncedViewport } from '../../../hooks/map/useMap.ts';
import { mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

const GRID_LAYERS: OverlayLayer[] = [
  { id: 'grid', type: 'line', paint: { 'line-color': mapColors.grid, 'line-width': 1 } },
];
/** Gives cells of 45 to 90 dp, since the world is 512 dp wide at zoom 0. */
const CELLS_PER_WORLD_AT_ZOOM_ZERO = 8;
/** Cells on each side of the centre; enough for a tablet and one swipe. */
const RADIUS_CELL_COUNT = 32;

function createGrid(centerX: number, centerY: number, cellsPerWorld: number): MultiLineString {
  const radius = RADIUS_CELL_COUNT;
  const getPosition = (x: number, y: number): number[] =>
    unprojectFromWorld((centerX + x) / cellsPerWorld, (centerY + y) / cellsPerWorld);
  const offsets = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
  return {
    type: 'MultiLineString',
    coordinates: offsets.flatMap((offset) => [
      [getPosition(offset, -radius), getPosition(offset, radius)],
      [getPosition(-radius, offset), getPosition(radius, offset)],
    ]),
  };
}

/** The grey grid that shows wherever no tile is drawn. */
export function GridLayer(): ReactElement {
  const { center, zoom } = useDebouncedViewport();
  const cellsPerWorld = Math.max(2 * RADIUS_CELL_COUNT, CELLS_PER_WORLD_AT_ZOOM_ZERO * 2 ** Math.round(zoom));
  const [centerX, centerY] = projectToWorld(center).map((coordinate) => Math.round(coordinate * cellsPerWorld));
  const grid = useMemo(() => createGrid(centerX, centerY, cellsPerWorld), [centerX, centerY, cellsPerWorld]);
  return <GeoJsonOverlay id="grid" slot="grid" data={grid} layers={GRID_LAYERS} />;
}
