import { getYear } from './cuttingHistory.ts';

/** A constant yearly growth is not credible for longer. */
const MAX_SEASON_COUNT = 15;

/** The year of the last growing season that has ended by the day of `timestamp`. */
function getSeasonYear(timestamp: string, isSouthernHemisphere: boolean): number {
  return getYear(timestamp) - (timestamp.slice(5, 10) < (isSouthernHemisphere ? '01-31' : '07-31') ? 1 : 0);
}

/** Counts each 31 July (31 January in the south) strictly after the day of `start`, up to the day of `end`. */
export function countGrowthSeasons(start: string | null, end: string, isSouthernHemisphere: boolean): number {
  if (start === null) return 0;
  const seasonCount = getSeasonYear(end, isSouthernHemisphere) - getSeasonYear(start, isSouthernHemisphere);
  return Math.min(Math.max(seasonCount, 0), MAX_SEASON_COUNT);
}
