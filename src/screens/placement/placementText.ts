import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { Placement } from '../../types/placement.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

/** For example "Area of 0.42 ha". */
export function describeExtent(
  geometry: Placement['geometry'],
  lineKind: 'track' | 'line',
  { formatQuantity }: Units,
): string {
  if (geometry.type === 'Point') return t('damage:extent.point');
  if (geometry.type === 'LineString')
    return t(`damage:extent.${lineKind}`, {
      length: formatQuantity(Math.round(calculateLengthM(geometry.coordinates)), 'length'),
    });
  return t('damage:extent.area', { area: formatQuantity(calculateAreaHa(geometry), 'area') });
}

/** For example "60.28661° N, 24.58706° E · GPS ±4 m". */
export function describePosition(
  { geometry, accuracyM }: Omit<Placement, 'observedAt'>,
  { formatAccuracy }: Units,
): string {
  return joinDetails(
    formatPosition(findMarkerPosition(geometry)),
    accuracyM !== null && `GPS ${formatAccuracy(accuracyM)}`,
  );
}
