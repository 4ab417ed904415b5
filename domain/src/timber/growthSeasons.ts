/** A constant yearly growth is not credible for longer. */
const MAX_SEASON_COUNT = 15;

/** Reads digits without creating a substring, since this runs for every compartment of a list. */
function readNumber(timestamp: string, start: number, end: number): number {
  let value = 0;
  for (let index = start; index < end; index++) value = value * 10 + timestamp.charCodeAt(index) - 48;
  return value;
}

/** The year of the last growing season that has ended by the day of `timestamp`. */
function getSeasonYear(timestamp: string, isSouthernHemisphere: boolean): number {
  const monthAndDay = readNumber(timestamp, 5, 7) * 100 + readNumber(timestamp, 8, 10);
  return readNumber(timestamp, 0, 4) - (monthAndDay < (isSouthernHemisphere ? 131 : 731) ? 1 : 0);
}

/** Counts each 31 July (31 January in the south) strictly after the day of `start`, up to the day of `end`. */
export function countGrowthSeasons(start: string | null, end: string, isSouthernHemisphere: boolean): number {
  if (start === null) return 0;
  const seasonCount = getSeasonYear(end, isSouthernHemisphere) - getSeasonYear(start, isSouthernHemisphere);
  return Math.min(Math.max(seasonCount, 0), MAX_SEASON_COUNT);
}
