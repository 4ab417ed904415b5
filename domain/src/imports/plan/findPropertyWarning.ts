import { calculateBounds, clampToBounds, mergeBounds } from '../../geometry/bounds.ts';
import { calculateDistanceM } from '../../geometry/distance.ts';
import type { AreaGeometry } from '../../geometry/geometrySchemas.ts';
import { createMessage, type Message } from '../../i18n/messages.ts';
import type { ImportRow } from '../rows/importRows.ts';
import { COUNTER_PATTERN } from './matchBoundaryRows.ts';
import { isValidMatch, type RowMatch } from './rowMatch.ts';

/** An estate's parcels can lie some kilometres apart. */
const MAX_DISTANCE_KM = 10;
const MAX_MISMATCH_RATIO = 1 / 3;

/** Warns when the nearest of `geometries` lies far from the extent of `propertyGeometries`. */
export function findDistanceWarning(
  geometries: readonly AreaGeometry[],
  propertyGeometries: readonly AreaGeometry[],
): Message | null {
  const [fileBounds, propertyBounds] = [geometries, propertyGeometries].map((list) =>
    mergeBounds(list.map(calculateBounds)),
  );
  if (!fileBounds || !propertyBounds) return null;
  const propertyPosition = clampToBounds(fileBounds, propertyBounds);
  const distanceKm = calculateDistanceM(propertyPosition, clampToBounds(propertyPosition, fileBounds)) / 1000;
  return distanceKm > MAX_DISTANCE_KM
    ? createMessage('imports:property.far', { distanceKm: Math.round(distanceKm) })
    : null;
}

/** Warns when a table looks like another property's. Every property has a compartment 1, so matching numbers prove little. */
export function findTableWarning(rows: readonly ImportRow[], matches: readonly RowMatch[]): Message | null {
  if (rows.some(({ isExported }) => isExported)) {
    return matches.some(isValidMatch) ? null : createMessage('imports:property.otherExport');
  }
  const mismatchCount = matches.filter((match, rowIndex) => {
    const { numberText, hasOtherArea, values } = rows[rowIndex];
    // A row of totals has no number.
    if (!isValidMatch(match)) return /\d/.test(numberText) && match.error.key === 'imports:rows.unknownNumber';
    const sourceIds = [values.sourceId, match.existing?.sourceId].filter((id) => id && !COUNTER_PATTERN.test(id));
    return hasOtherArea || new Set(sourceIds).size > 1;
  }).length;
  return mismatchCount > MAX_MISMATCH_RATIO * rows.length
    ? createMessage('imports:property.mismatch', { mismatchCount, total: rows.length })
    : null;
}
