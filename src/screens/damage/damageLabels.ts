import { DAMAGE_TYPES, type DamageType } from '@latvus/domain/records/damageRecord.ts';

import type { ChipOption } from '../../components/FilterChips.tsx';
import type { IconName } from '../../components/Icon.tsx';
import { t } from '../../i18n/i18n.ts';
import type { Tone } from '../../theme/theme.ts';

export const DAMAGE_ICONS: Record<DamageType, IconName> = {
  storm: 'weather-windy',
  insect: 'bug-outline',
  fire: 'fire',
  other: 'alert-outline',
};
export const SEVERITY_TONES: Record<number, Tone> = { 1: 'amber', 2: 'warning', 3: 'error' };

export function formatSeverity(severity: number): string {
  return `${severity} ${t(`records:severities.${severity as 1 | 2 | 3}`)}`;
}

export function listTypeOptions(): ChipOption<DamageType>[] {
  return DAMAGE_TYPES.map((type) => ({ value: type, label: t(`records:damageTypes.${type}`) }));
}

export function listSeverityOptions(): ChipOption<number>[] {
  return [1, 2, 3].map((severity) => ({ value: severity, label: formatSeverity(severity) }));
}

export function getDamageTitle(type: DamageType): string {
  return t(`damage:titles.${type}`);
}
