import type { DamageRecord } from '../records/damageRecord.ts';

export function isSalvageSuggested({ type, severity }: Pick<DamageRecord, 'type' | 'severity'>): boolean {
  return severity === 3 && (type === 'storm' || type === 'fire');
}
