import { simplify } from '@turf/turf';
import { contours } from 'd3-contour';

import { calculatePolygonAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { resolveCrossings } from '@latvus/domain/geometry/clipping.ts';
import { containsPosition } from '@latvus/domain/geometry/containment.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { createAreaGeometry, type PolygonRings } from '@latvus/domain/geometry/polygons.ts';
import { repairBoundary } from '@latvus/domain/geometry/repairBoundary.ts';
import { calculateWorldWidthM, projectToWorld } from '@latvus/domain/geometry/webMercator.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { areHeightsRegistered, findLostCells, removeStrips } from './findLostCells.ts';
import { calculateElapsedYears, createSourceReader, type HeightSource } from './heightSource.ts';
import { calculateWindowBounds, convertToPosition, type HeightWindow } from './heightWindow.ts';
import { registerScan } from './registerHeights.ts';

/** Bounds the memory, whatever the property's size. */
const BLOCK_SIZE_CELLS = 1000;
/** Covers the largest shift and the filters, so that the blocks' results overlap. */
const BLOCK_MARGIN_CELLS = 20;
const MIN_PATCH_AREA_M2 = 200;
/** One to two metres, so that an outline loses its steps and has few enough corners to reshape by hand. */
const SIMPLIFICATION_DEG = 2e-5;

export interface CanopyLossRequest {
  /** Newest first. */
  sources: HeightSource[];
  searchAreas: AreaGeometry[];
  /** Ground whose loss is known, and the period in which it took place. It is left out where the sources span that period. */
  exclusions: { geometry: AreaGeometry; earliestAt?: string; latestAt: string }[];
  /** The days, as YYYY-MM-DD, of the later sources of the suggestions that nobody has reviewed. */
  unreviewedDays: string[];
}

interface Interval {
  earlierAt: string;
  laterAt: string;
}

export interface CanopyLoss {
  patches: (Interval & { geometry: AreaGeometry })[];
  /** False when two sources did not fit each other somewhere, so that nothing is suggested there. */
  isRegistered: boolean;
}

export function getDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

function listWindows(areas: AreaGeometry[]): HeightWindow[] {
  const boundsList = areas.map(calculateBounds);
  const cellSize = 1 / calculateWorldWidthM(boundsList[0][1]);
  const cellBoundsList = boundsList.map(([west, south, east, north]) =>
    [...projectToWorld([west, north]), ...projectToWorld([east, south])].map((value) => Math.round(value / cellSize)),
  );
  const origin = [0, 1].map((axis) => Math.min(...cellBoundsList.map((bounds) => bounds[axis])));
  const size = BLOCK_SIZE_CELLS + 2 * BLOCK_MARGIN_CELLS;
  const windows = new Map<string, HeightWindow>();
  for (const bounds of cellBoundsList) {
    const [minX, minY, maxX, maxY] = bounds.map((value, index) =>
      Math.floor((value - origin[index % 2]) / BLOCK_SIZE_CELLS),
    );
    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) {
        const [left, top] = [x, y].map((block, axis) => origin[axis] + block * BLOCK_SIZE_CELLS - BLOCK_MARGIN_CELLS);
        windows.set(`${x}/${y}`, { cellSize, left, top, width: size, height: size });
      }
    }
  }
  return [...windows.values()];
}

function traceLoss(
  window: HeightWindow,
  lost: Uint8Array,
  request: CanopyLossRequest,
  interval: Interval,
): PolygonRings[] {
  const { width, height } = window;
  const knownAreas = request.exclusions
    .filter(
      ({ earliestAt = '', latestAt }) =>
        getDay(latestAt) >= getDay(interval.earlierAt) && getDay(earliestAt) <= getDay(interval.laterAt),
    )
    .map(({ geometry }) => geometry);
  const [isSearched, isKnown] = [request.searchAreas, knownAreas].map((allAreas) => {
    const areas = allAreas.filter((area) => doBoundsIntersect(calculateBounds(area), calculateWindowBounds(window)));
    return ([x, y]: number[]) =>
      areas.some((area) => doBoundsIntersect(calculateBounds(area), [x, y, x, y]) && containsPosition(area, [x, y]));
  });
  const unknown = lost.map((isLost, index) => {
    const position = isLost && convertToPosition(window, (index % width) + 0.5, Math.floor(index / width) + 0.5);
    return Number(position && isSearched(position) && !isKnown(position));
  });
  const values = removeStrips(unknown, width) as unknown as number[];
  const { coordinates } = contours().size([width, height]).contour(values, 0.5);
  return coordinates.map((rings) => rings.map((ring) => ring.map(([x, y]) => convertToPosition(window, x, y))));
}

function createPatchGeometry(rings: PolygonRings): AreaGeometry | null {
  if (calculatePolygonAreaM2(rings) < MIN_PATCH_AREA_M2) return null;
  const geometry = createAreaGeometry([rings]);
  return (
    repairBoundary(simplify(geometry, { tolerance: SIMPLIFICATION_DEG, highQuality: true })) ?? repairBoundary(geometry)
  );
}

/**
 * Compares, in each cell, the two newest sources of different dates that cover it. A source of `unreviewedDays` is also
 * compared with the one before it, so that a second flight does not withdraw what the first one found.
 */
export function findCanopyLoss(request: CanopyLossRequest): CanopyLoss {
  const readSource = createSourceReader();
  const parts: (Interval & { rings: PolygonRings })[] = [];
  let isRegistered = true;
  for (const window of listWindows(request.searchAreas)) {
    const sources = request.sources.filter(({ bounds }) => doBoundsIntersect(bounds, calculateWindowBounds(window)));
    const heights = sources.map((source) => readSource(source, window));
    const hasNewerPair = new Uint8Array(window.width * window.height);
    for (const [laterIndex, { acquiredAt: laterAt }] of sources.entries()) {
      const isCompared = request.unreviewedDays.includes(getDay(laterAt))
        ? new Uint8Array(hasNewerPair.length)
        : hasNewerPair;
      for (const [earlierIndex, { acquiredAt: earlierAt }] of sources.entries()) {
        if (earlierAt >= laterAt) continue;
        const earlier = heights[earlierIndex].map((heightM, index) =>
          isCompared[index] || Number.isNaN(heights[laterIndex][index]) ? NaN : heightM,
        );
        if (earlier.every(Number.isNaN)) continue;
        earlier.forEach((heightM, index) => {
          if (!Number.isNaN(heightM)) isCompared[index] = hasNewerPair[index] = 1;
        });
        const later = registerScan({ earlier, later: heights[laterIndex], width: window.width });
        if (!areHeightsRegistered(earlier, later, window.width, calculateElapsedYears(earlierAt, laterAt))) {
          isRegistered = false;
          continue;
        }
        const polygons = traceLoss(window, findLostCells(earlier, later, window.width), request, {
          earlierAt,
          laterAt,
        });
        parts.push(...polygons.map((rings) => ({ earlierAt, laterAt, rings })));
      }
    }
  }
  const patches = [...groupByKey(parts, ({ earlierAt, laterAt }) => earlierAt + laterAt).values()].flatMap((group) =>
    resolveCrossings(createAreaGeometry(group.map(({ rings }) => rings)))
      .flatMap((rings) => createPatchGeometry(rings) ?? [])
      .map((geometry) => ({ earlierAt: group[0].earlierAt, laterAt: group[0].laterAt, geometry })),
  );
  return { patches, isRegistered };
}
