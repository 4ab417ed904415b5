import { Delaunay } from 'd3-delaunay';

import type { ScenePoint } from './coordinates.ts';
import { convertFromLayout } from './layout.ts';
import { hashCell } from './random.ts';

export type TreeSpecies = 'pine' | 'spruce' | 'birch';

export interface Stand {
  index: number;
  /** The Voronoi site, in layout space. */
  site: [number, number];
  isLake: boolean;
  species: TreeSpecies | 'mixed';
  ageYears: number;
  siteClass: number;
  meanHeightM: number;
  volumeM3Ha: number;
}

const SITE_SPACING_M = 120;
const SITE_INDEX_LIMIT = 23;
const OUTLINE_STEP_M = 18;
const SPECIES_CHOICES = [
  'pine',
  'pine',
  'pine',
  'spruce',
  'spruce',
  'spruce',
  'spruce',
  'birch',
  'mixed',
  'mixed',
] as const;
const AGE_CHOICES = [3, 11, 19, 27, 33, 38, 44, 49, 55, 66, 74, 83, 96];
const LAKES = [
  { u: 390, v: 560, radiusM: 200 },
  { u: 620, v: 740, radiusM: 210 },
  { u: 760, v: 1020, radiusM: 150 },
  { u: -900, v: -700, radiusM: 170 },
  { u: -380, v: 1200, radiusM: 120 },
];

function createStand(column: number, row: number, index: number): Stand {
  // Sites beside a road mirror those across it, which puts the stand boundary on the road.
  const isMirroredInU = column === -1 && row >= -1;
  const isMirroredInV = row === -1;
  const [siteColumn, siteRow] = [isMirroredInU ? 0 : column, isMirroredInV ? 0 : row];
  const u = (siteColumn + 0.1 + 0.8 * hashCell(siteColumn, siteRow, 1)) * SITE_SPACING_M * (isMirroredInU ? -1 : 1);
  const v = (siteRow + 0.1 + 0.8 * hashCell(siteColumn, siteRow, 2)) * SITE_SPACING_M * (isMirroredInV ? -1 : 1);

  const drawInteger = (channel: number, limit: number): number => Math.floor(hashCell(column, row, channel) * limit);
  const species = SPECIES_CHOICES[drawInteger(3, SPECIES_CHOICES.length)];
  const ageYears = AGE_CHOICES[drawInteger(4, AGE_CHOICES.length)] + drawInteger(5, 5);
  const siteClass = (species === 'pine' ? 3 : 2) + drawInteger(6, 2);
  const heightM = (35 - 2.4 * siteClass) * (1 - Math.exp(-ageYears / 36)) ** 1.45;
  return {
    index,
    site: [u, v],
    isLake: LAKES.some((lake) => Math.hypot(u - lake.u, v - lake.v) < lake.radiusM),
    species,
    ageYears,
    siteClass,
    meanHeightM: Math.round(heightM * 10) / 10,
    volumeM3Ha: Math.round((1.25 + 0.4 * hashCell(column, row, 7)) * heightM ** 1.68),
  };
}

function createStands(): Stand[] {
  const stands: Stand[] = [];
  for (let row = -SITE_INDEX_LIMIT; row < SITE_INDEX_LIMIT; row++) {
    for (let column = -SITE_INDEX_LIMIT; column < SITE_INDEX_LIMIT; column++) {
      const isBesideRoad = row === 0 || row === -1 || (row > 0 && (column === 0 || column === -1));
      if (isBesideRoad || hashCell(column, row, 8) > 0.25) stands.push(createStand(column, row, stands.length));
    }
  }
  return stands;
}

export const STANDS = createStands();

const LAYOUT_RADIUS_M = SITE_INDEX_LIMIT * SITE_SPACING_M;
const delaunay = Delaunay.from(STANDS.map(({ site }) => site));
const voronoi = delaunay.voronoi([-LAYOUT_RADIUS_M, -LAYOUT_RADIUS_M, LAYOUT_RADIUS_M, LAYOUT_RADIUS_M]);

/** The search starts at `nearbyStand`, which affects only its speed. */
export function findStand(u: number, v: number, nearbyStand: Stand = STANDS[0]): Stand {
  return STANDS[delaunay.find(u, v, nearbyStand.index)];
}

/** A closed ring. Neighbours share vertices bit for bit, because the interpolation is symmetric in an edge's ends. */
export function traceOutline(stand: Stand): ScenePoint[] {
  const corners = voronoi.cellPolygon(stand.index);
  const outline = corners.slice(1).flatMap((end, cornerIndex) => {
    const start = corners[cornerIndex];
    const stepCount = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / OUTLINE_STEP_M);
    return Array.from({ length: stepCount }, (_, step) => {
      const [startWeight, endWeight] = [(stepCount - step) / stepCount, step / stepCount];
      return convertFromLayout(
        start[0] * startWeight + end[0] * endWeight,
        start[1] * startWeight + end[1] * endWeight,
      );
    });
  });
  return [...outline, outline[0]];
}
