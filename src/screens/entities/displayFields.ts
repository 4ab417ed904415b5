import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { formatPosition } from '../../utils/formatPosition.ts';

export interface DisplayField {
  label: string;
  /** Compared as JSON, since rounding can make different values read the same. */
  value: unknown;
  text: string;
}

export const EMPTY_TEXT = '—';

export function createField<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string | null = String,
): DisplayField {
  return { label, value, text: (value !== null && formatValue(value)) || EMPTY_TEXT };
}

export function createCountField(label: string, items: readonly unknown[]): DisplayField {
  return createField(label, items, ({ length }) => String(length));
}

export function createGeometryField(label: string, geometry: DamageGeometry | null, units: Units): DisplayField {
  const field = createField(label, geometry, (shape) => {
    if (shape.type === 'Point') return formatPosition(shape.coordinates);
    if (shape.type === 'LineString') return units.formatQuantity(calculateLengthM(shape.coordinates), 'length');
    return units.formatQuantity(calculateAreaHa(shape), 'area');
  });
  return { ...field, value: geometry?.coordinates };
}
