import type { DamageRecord, DamageType } from '../records/damageRecord.ts';

/** A null member matches every record. */
export interface DamageFilter {
  type: DamageType | null;
  severity: number | null;
  /** This field and the next are local days of observation, as YYYY-MM-DD, and both are included. */
  firstDay: string | null;
  lastDay: string | null;
}

export function filterDamage(
  records: readonly DamageRecord[],
  { type, severity, firstDay, lastDay }: DamageFilter,
): DamageRecord[] {
  const startMs = firstDay ? Date.parse(`${firstDay}T00:00:00`) : -Infinity;
  const endMs = lastDay ? Date.parse(`${lastDay}T23:59:59.999`) : Infinity;
  return records.filter((record) => {
    const timeMs = Date.parse(record.observedAt);
    return (
      (!type || record.type === type) &&
      (!severity || record.severity === severity) &&
      timeMs >= startMs &&
      timeMs <= endMs
    );
  });
}
