import type { Action } from '../records/action.ts';

export const CHARTED_STATUSES = ['done', 'planned', 'proposed'] as const;

export interface YearlyVolume {
  year: number;
  totalVolumeM3: number;
  volumeM3ByStatus: Record<(typeof CHARTED_STATUSES)[number], number>;
}

/** One entry for each planned year that has an action that is not cancelled, in ascending order. */
export function calculateYearlyVolumes(actions: readonly Action[]): YearlyVolume[] {
  const volumesByYear = new Map<number, YearlyVolume>();
  for (const { plannedYear: year, status, volumeM3 } of actions) {
    if (status === 'cancelled') continue;
    const entry = volumesByYear.get(year) ?? {
      year,
      totalVolumeM3: 0,
      volumeM3ByStatus: { done: 0, planned: 0, proposed: 0 },
    };
    entry.totalVolumeM3 += volumeM3;
    entry.volumeM3ByStatus[status] += volumeM3;
    volumesByYear.set(year, entry);
  }
  return [...volumesByYear.values()].sort((first, second) => first.year - second.year);
}
