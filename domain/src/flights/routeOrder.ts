import type { SweepLine } from './sweepLines.ts';

/** An interval of a sweep line in the direction that it is flown. */
interface Pass {
  offsetM: number;
  fromM: number;
  toM: number;
}

export interface Route {
  passes: Pass[];
  /** Passes and the legs between them. */
  lengthM: number;
}

/** Always continues at the nearest end of an unflown interval, which finishes one lobe of a concave area before the next. */
function createNearestNeighbourRoute(lines: SweepLine[], startM: number): Route {
  const remaining = lines.map(({ intervals }) => intervals.slice());
  const passes: Pass[] = [];
  let lengthM = 0;
  let currentLineIndex = 0;
  let currentM = startM;
  for (;;) {
    let nearest: { lineIndex: number; intervalIndex: number; fromM: number; toM: number } | undefined;
    let nearestDistanceM = Infinity;
    for (let step = 1; step >= -1; step -= 2) {
      for (
        let lineIndex = currentLineIndex + Math.min(0, step);
        lineIndex >= 0 && lineIndex < lines.length;
        lineIndex += step
      ) {
        const lateralM = Math.abs(lines[lineIndex].offsetM - lines[currentLineIndex].offsetM);
        if (lateralM >= nearestDistanceM) break;
        for (let intervalIndex = 0; intervalIndex < remaining[lineIndex].length; intervalIndex++) {
          const interval = remaining[lineIndex][intervalIndex];
          const isForward = 2 * currentM <= interval.startM + interval.endM;
          const fromM = isForward ? interval.startM : interval.endM;
          const distanceM = Math.hypot(lateralM, fromM - currentM);
          if (distanceM >= nearestDistanceM) continue;
          nearestDistanceM = distanceM;
          nearest = { lineIndex, intervalIndex, fromM, toM: isForward ? interval.endM : interval.startM };
        }
      }
    }
    if (!nearest) return { passes, lengthM };
    remaining[nearest.lineIndex].splice(nearest.intervalIndex, 1);
    passes.push({ offsetM: lines[nearest.lineIndex].offsetM, fromM: nearest.fromM, toM: nearest.toM });
    lengthM += nearestDistanceM + Math.abs(nearest.toM - nearest.fromM);
    currentLineIndex = nearest.lineIndex;
    currentM = nearest.toM;
  }
}

/** The shorter of the routes that start at either end of the first line. */
export function orderPasses(lines: SweepLine[]): Route {
  const { intervals } = lines[0];
  const forwardRoute = createNearestNeighbourRoute(lines, intervals[0].startM);
  const backwardRoute = createNearestNeighbourRoute(lines, intervals[intervals.length - 1].endM);
  return backwardRoute.lengthM < forwardRoute.lengthM ? backwardRoute : forwardRoute;
}
