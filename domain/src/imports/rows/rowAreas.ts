import { calculateAreaM2, SQUARE_METRES_PER_HECTARE } from '../../geometry/area.ts';
import type { Compartment } from '../../records/compartment.ts';
import { getCellText } from '../cellValues.ts';
import { ACRES_PER_HECTARE, DECARES_PER_HECTARE } from '../columnUnits.ts';
import type { ColumnMapping, ImportPreview } from '../importPreview.ts';
import { normalizeName } from '../normalizeName.ts';
import { createNumberIndex } from './numberIndex.ts';
import { readBoundary } from './readBoundary.ts';

const AREA_COLUMN_PATTERN =
  /^(prod\w*?)?(area|areal|pintaala|ala|pindala|flache|ha|hectares|acres|daa)(ha|daa|ac|acres|m2)?$/;
const UNITS_PER_HECTARE = {
  hectare: 1,
  decare: DECARES_PER_HECTARE,
  acre: ACRES_PER_HECTARE,
  squareMetre: SQUARE_METRES_PER_HECTARE,
};
/** Plans round areas to one decimal and subtract roads. */
const TOLERANCE = { ratio: 0.2, rounding: 0.06 };

type AreaUnit = keyof typeof UNITS_PER_HECTARE;

export interface RowAreas {
  /** The unit of the file's area column; null without one that fits the boundaries. */
  unit: AreaUnit | null;
  /** By feature index: the file's own area where it fits the boundary's, else the boundary's. NaN without a boundary. */
  areasHa: number[];
  /** By feature index: the file states an area that does not fit the boundary's. */
  mismatches: boolean[];
}

/** A row of an attribute table takes the boundary of the compartment with its number. */
export function readRowAreas(
  { features, columns }: ImportPreview,
  mapping: ColumnMapping,
  compartments: readonly Compartment[],
): RowAreas {
  const findByNumber = createNumberIndex(compartments);
  const boundaryAreasHa = features.map((feature) => {
    const boundary = feature.geometry
      ? readBoundary(feature)
      : findByNumber(getCellText(feature, mapping.number)).at(0);
    return boundary && 'geometry' in boundary ? calculateAreaM2(boundary.geometry) / SQUARE_METRES_PER_HECTARE : NaN;
  });
  const column = columns.find((name) => AREA_COLUMN_PATTERN.test(normalizeName(name)));
  const statedAreas = features.map((feature) =>
    parseFloat(getCellText(feature, column).replace(/\s/g, '').replace(',', '.')),
  );

  function doesAreaFit(featureIndex: number, unit: AreaUnit): boolean {
    const differenceHa = Math.abs(statedAreas[featureIndex] / UNITS_PER_HECTARE[unit] - boundaryAreasHa[featureIndex]);
    return (
      differenceHa <= TOLERANCE.ratio * boundaryAreasHa[featureIndex] + TOLERANCE.rounding / UNITS_PER_HECTARE[unit]
    );
  }

  const isComparable = (featureIndex: number): boolean =>
    statedAreas[featureIndex] > 0 && boundaryAreasHa[featureIndex] > 0;
  const comparableIndexes = [...features.keys()].filter(isComparable);
  const unit =
    (Object.keys(UNITS_PER_HECTARE) as AreaUnit[]).find(
      (candidate) =>
        2 * comparableIndexes.filter((index) => doesAreaFit(index, candidate)).length > comparableIndexes.length,
    ) ?? null;
  return {
    unit,
    areasHa: boundaryAreasHa.map((areaHa, index) =>
      unit && isComparable(index) && doesAreaFit(index, unit) ? statedAreas[index] / UNITS_PER_HECTARE[unit] : areaHa,
    ),
    mismatches: features.map((_, index) => isComparable(index) && !doesAreaFit(index, unit ?? 'hectare')),
  };
}
