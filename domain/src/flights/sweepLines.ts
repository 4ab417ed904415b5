import type { PlanePoint } from './flightPlane.ts';

/** A stretch of a flight line on which the camera runs, in metres along the heading. */
interface Interval {
  startM: number;
  endM: number;
}

export interface SweepLine {
  /** Metres to the right of the origin, looking along the heading. */
  offsetM: number;
  /** Ascending, disjoint and not empty. */
  intervals: Interval[];
}

export interface PhotoSpacing {
  lineSpacingM: number;
  photoIntervalM: number;
}

/** Joins intervals whose gap would save at most two photos, and pads each to one photo interval. */
function mergeIntervals(intervals: Interval[], photoIntervalM: number): Interval[] {
  const merged: Interval[] = [];
  for (const interval of intervals.sort((first, second) => first.startM - second.startM)) {
    const last = merged[merged.length - 1];
    if (last && interval.startM <= last.endM + 2 * photoIntervalM) last.endM = Math.max(last.endM, interval.endM);
    else merged.push(interval);
  }
  for (const interval of merged) {
    const paddingM = Math.max(0, photoIntervalM - (interval.endM - interval.startM)) / 2;
    interval.startM -= paddingM;
    interval.endM += paddingM;
  }
  return merged;
}

/**
 * Centres parallel lines on the closed `rings`. A line spans everything within half a line spacing of it, so spurs
 * that lie between two lines are photographed too. `heading` is in radians clockwise from north.
 */
export function createSweepLines(
  rings: PlanePoint[][],
  heading: number,
  { lineSpacingM, photoIntervalM }: PhotoSpacing,
): SweepLine[] {
  const sine = Math.sin(heading);
  const cosine = Math.cos(heading);
  let minOffsetM = Infinity;
  let maxOffsetM = -Infinity;
  const rotatedRings = rings.map((ring) =>
    ring.map((point) => {
      const offsetM = point[0] * cosine - point[1] * sine;
      if (offsetM < minOffsetM) minOffsetM = offsetM;
      if (offsetM > maxOffsetM) maxOffsetM = offsetM;
      return { offsetM, alongM: point[0] * sine + point[1] * cosine };
    }),
  );
  const lineCount = Math.max(1, Math.ceil((maxOffsetM - minOffsetM) / lineSpacingM));
  const firstEdgeM = (minOffsetM + maxOffsetM - lineCount * lineSpacingM) / 2;
  const strips = Array.from({ length: lineCount }, (_, lineIndex) => ({
    offsetM: firstEdgeM + (lineIndex + 0.5) * lineSpacingM,
    intervals: [] as Interval[],
    crossingsM: [] as number[],
  }));

  for (const ring of rotatedRings) {
    for (let index = 1; index < ring.length; index++) {
      const isAscending = ring[index - 1].offsetM <= ring[index].offsetM;
      const low = ring[isAscending ? index - 1 : index];
      const high = ring[isAscending ? index : index - 1];
      const slope = (high.alongM - low.alongM) / (high.offsetM - low.offsetM);
      const firstStripIndex = Math.max(0, Math.floor((low.offsetM - firstEdgeM) / lineSpacingM));
      let entryM = low.alongM;
      for (let stripIndex = Math.min(firstStripIndex, lineCount - 1); stripIndex < lineCount; stripIndex++) {
        const { offsetM, intervals, crossingsM } = strips[stripIndex];
        const farEdgeM = offsetM + lineSpacingM / 2;
        const isLastStrip = high.offsetM <= farEdgeM || !Number.isFinite(slope);
        const exitM = isLastStrip ? high.alongM : low.alongM + slope * Math.max(0, farEdgeM - low.offsetM);
        intervals.push(entryM < exitM ? { startM: entryM, endM: exitM } : { startM: exitM, endM: entryM });
        if (low.offsetM <= offsetM && offsetM < high.offsetM)
          crossingsM.push(low.alongM + slope * (offsetM - low.offsetM));
        if (isLastStrip) break;
        entryM = exitM;
      }
    }
  }

  return strips
    .filter(({ intervals }) => intervals.length > 0)
    .map(({ offsetM, intervals, crossingsM }) => {
      crossingsM.sort((first, second) => first - second);
      for (let index = 1; index < crossingsM.length; index += 2) {
        intervals.push({ startM: crossingsM[index - 1], endM: crossingsM[index] });
      }
      return { offsetM, intervals: mergeIntervals(intervals, photoIntervalM) };
    });
}
