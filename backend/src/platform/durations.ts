export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the ISO time `dayCount` 24-hour days after `time`. */
export function addDays(time: Date | string, dayCount: number): string {
  return new Date(new Date(time).getTime() + dayCount * DAY_MS).toISOString();
}
