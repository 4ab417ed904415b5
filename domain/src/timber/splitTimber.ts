import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Compartment } from '../records/compartment.ts';
import { scaleComposition } from './composition.ts';
import { partitionGeometry } from './partitionGeometry.ts';
import { roundVolume } from './standingTimber.ts';
import { createMeasuredCells, partitionCells, sumCells } from './timberCells.ts';

/** The measured values in which the part `geometry` differs from `compartment`. There are none without volume zones. */
export function splitTimber(compartment: Compartment, geometry: AreaGeometry): Partial<Compartment> {
  if (compartment.volumeZones.length === 0 || compartment.volumeM3Ha === null) return {};
  const { inside } = partitionCells(createMeasuredCells(compartment), geometry, compartment);
  const insideRatio = inside.reduce((sum, { areaRatio }) => sum + areaRatio, 0);
  const volumeM3Ha = roundVolume(sumCells(inside, 'volumeM3Ha') / insideRatio);
  const growthM3Ha = compartment.growthM3Ha && roundVolume(sumCells(inside, 'growthM3Ha') / insideRatio);
  const growthScale = growthM3Ha ? (compartment.growthM3Ha ?? 0) / growthM3Ha : 1;
  const zones = compartment.volumeZones.filter((zone) => partitionGeometry(geometry, zone.geometry).inside);
  return {
    ...scaleComposition(compartment, compartment.volumeM3Ha, volumeM3Ha),
    volumeM3Ha,
    growthM3Ha,
    volumeZones:
      inside.length > 1 ? zones.map((zone) => ({ ...zone, growthRatio: zone.growthRatio * growthScale })) : [],
  };
}
