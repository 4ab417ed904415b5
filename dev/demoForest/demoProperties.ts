import type { FeatureCollection, Polygon } from 'geojson';

import { convertToPosition } from './scene/coordinates.ts';
import { STANDS, traceOutline } from './scene/stands.ts';
import { createPlanColumns } from './planColumns.ts';

export interface DemoProperty {
  name: string;
  ownerName: string;
  /** The property holds the stands whose sites are in this rectangle of layout space. */
  siteRange: { minU: number; minV: number; maxU: number; maxV: number };
}

export const DEMO_PROPERTIES: DemoProperty[] = [
  { name: 'Honkaharju', ownerName: 'Helmi Virtanen', siteRange: { minU: -470, minV: 0, maxU: 130, maxV: 830 } },
  { name: 'Järvenranta', ownerName: 'Eero and Liisa Mäkelä', siteRange: { minU: 130, minV: 0, maxU: 840, maxV: 470 } },
  { name: 'Kuusikorpi', ownerName: 'Korpela Joint Forest', siteRange: { minU: -350, minV: -720, maxU: 240, maxV: 0 } },
];

const NUMBERING_BAND_M = 170;

/** The property's stands as an inventory file would give them, numbered from north to south. */
export function createStandCollection({ siteRange }: DemoProperty): FeatureCollection<Polygon> {
  const stands = STANDS.filter(
    ({ site: [u, v], isLake }) =>
      !isLake && u > siteRange.minU && u < siteRange.maxU && v > siteRange.minV && v < siteRange.maxV,
  ).sort(
    ({ site: first }, { site: second }) =>
      Math.floor(second[1] / NUMBERING_BAND_M) - Math.floor(first[1] / NUMBERING_BAND_M) || first[0] - second[0],
  );
  const oldestStand = stands.reduce((oldest, stand) => (stand.ageYears > oldest.ageYears ? stand : oldest));
  return {
    type: 'FeatureCollection',
    features: stands.map((stand, index) => {
      const { species, ageYears, siteClass, meanHeightM, volumeM3Ha } = stand;
      const isProtected = stand === oldestStand;
      const note = isProtected ? 'Old forest with dead wood, left as a key habitat.' : '';
      return {
        type: 'Feature',
        properties: {
          number: String(index + 1),
          species,
          ageYears,
          siteClass,
          meanHeightM,
          volumeM3Ha,
          isProtected,
          note,
          ...createPlanColumns(stand),
        },
        geometry: { type: 'Polygon', coordinates: [traceOutline(stand).map(convertToPosition)] },
      };
    }),
  };
}
