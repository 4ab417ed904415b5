const MIN_TREE_HEIGHT_M = 8;
const MIN_DROP_M = 5;
/** Strips narrower than twice this, plus a cell, come from the edges of crowns. */
const OPENING_RADIUS_CELLS = 2;
const MAX_GROWTH_M_PER_YEAR = 0.8;
const MAX_FALSE_GAIN_FRACTION = 0.01;

/** Sets each cell within `radius` of one that has `value` to that value: 1 dilates the mask, and 0 erodes it. */
function spreadValue(mask: Uint8Array, width: number, radius: number, value: number): Uint8Array {
  const [rows, result] = [mask.slice(), mask.slice()];
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === value) continue;
    const column = index % width;
    for (let step = -Math.min(radius, column); step <= Math.min(radius, width - 1 - column); step++) {
      if (mask[index + step] === value) rows[index] = value;
    }
  }
  for (let index = 0; index < mask.length; index++) {
    for (let step = -radius; step <= radius && result[index] !== value; step++) {
      const other = index + step * width;
      if (other >= 0 && other < mask.length && rows[other] === value) result[index] = value;
    }
  }
  return result;
}

export function removeStrips(mask: Uint8Array, width: number): Uint8Array {
  return spreadValue(spreadValue(mask, width, OPENING_RADIUS_CELLS, 0), width, OPENING_RADIUS_CELLS, 1);
}

export function isLost(heightM: number, dropM: number, minDropM = MIN_DROP_M): boolean {
  return heightM >= MIN_TREE_HEIGHT_M && dropM >= Math.max(heightM / 2, minDropM);
}

/** 1 where trees of at least 8 m in `before` are lower in `after` by half and by `minDropM`, in patches 5 m wide. */
export function findLostCells(
  before: Float32Array,
  after: Float32Array,
  width: number,
  minDropM = MIN_DROP_M,
): Uint8Array {
  const lost = new Uint8Array(before.length);
  for (let index = 0; index < lost.length; index++)
    lost[index] = Number(isLost(before[index], before[index] - after[index], minDropM));
  // Gaps that lay between the fallen crowns belong to the patch. Crown edges are removed first, or they would enclose gaps too.
  const cores = spreadValue(lost, width, 1, 0);
  const closed = spreadValue(spreadValue(cores, width, OPENING_RADIUS_CELLS + 1, 1), width, OPENING_RADIUS_CELLS, 0);
  for (let index = 0; index < lost.length; index++)
    if (closed[index] && after[index] < MIN_TREE_HEIGHT_M) lost[index] = 1;
  return removeStrips(lost, width);
}

/** Sources that do not show the same ground have tall trees appear from nowhere about as often as they vanish. */
export function areHeightsRegistered(
  earlier: Float32Array,
  later: Float32Array,
  width: number,
  elapsedYears: number,
): boolean {
  const gained = findLostCells(later, earlier, width, MIN_TREE_HEIGHT_M + MAX_GROWTH_M_PER_YEAR * elapsedYears);
  let [gainedCount, sharedCount] = [0, 0];
  for (let index = 0; index < gained.length; index++) {
    gainedCount += gained[index];
    sharedCount += Number(!Number.isNaN(earlier[index] + later[index]));
  }
  return gainedCount <= MAX_FALSE_GAIN_FRACTION * sharedCount;
}
