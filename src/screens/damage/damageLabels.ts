import { calculateAreaHa } from '@latvus/domain/geometry/area.ts';
import { calculateLengthM } from '@latvus/domain/geometry/distance.ts';
import {
  DAMAGE_TYPE_LABELS,
  DAMAGE_TYPES,
  type DamageType,
  SEVERITY_LABELS,
} from '@latvus/domain/records/damageRecord.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { IconName } from '../../components/Icon.tsx';
import type { Units } from '../../hooks/useUnits.ts';
import type { Tone } from '../../theme/theme.ts';

export const DAMAGE_ICONS: Record<DamageType, IconName> = {
  storm: 'weather-windy',
  insect: 'bug-outline',
  fire: 'fire',
  other: 'alert-outline',
};
export const SEVERITY_TONES: Record<number, Tone> = { 1: 'amber', 2: 'warning', 3: 'error' };

export function formatSeverity(severity: number): string {
  return `${severity} ${SEVERITY_LABELS[severity]}`;
}

export const TYPE_OPTIONS = DAMAGE_TYPES.map((type) => ({ value: type, label: DAMAGE_TYPE_LABELS[type] }));
export const SEVERITY_OPTIONS = [1, 2, 3].map((severity) => ({ value: severity, label: formatSeverity(severity) }));

export function getDamageTitle(type: DamageType): string {
  return `${DAMAGE_TYPE_LABELS[type]} damage`;
}

export function describeExtent(geometry: DamageGeometry, { formatQuantity }: Units): string {
  if (geometry.type === 'Point') return 'Point';
  if (geometry.type === 'LineString')
    return `Track of ${formatQuantity(Math.round(calculateLengthM(geometry.coordinates)), 'length')}`;
  return `Area of ${formatQuantity(calculateAreaHa(geometry), 'area')}`;
}
