import type { AreaGeometry } from '../geometry/geometrySchemas.ts';

type PairFunction<Result> = (first: AreaGeometry, second: AreaGeometry) => Result;

/** Caches a symmetric function by the identity of both geometries, for as long as both are in use. */
export function memoizePair<Result extends object | number | null>(
  calculateResult: PairFunction<Result>,
): PairFunction<Result> {
  const cache = new WeakMap<AreaGeometry, WeakMap<AreaGeometry, Result>>();
  return (first, second) => {
    let result = cache.get(first)?.get(second);
    if (result === undefined) result = cache.get(second)?.get(first);
    if (result === undefined) {
      result = calculateResult(first, second);
      cache.set(first, (cache.get(first) ?? new WeakMap<AreaGeometry, Result>()).set(second, result));
    }
    return result;
  };
}
