function multiplyRows(first: usize, second: usize, length: i32): f64 {
  let lowSums = f64x2.splat(0);
  let highSums = f64x2.splat(0);
  for (; length >= 4; length -= 4, first += 32, second += 32) {
    lowSums = f64x2.add(lowSums, f64x2.mul(v128.load(first), v128.load(second)));
    highSums = f64x2.add(highSums, f64x2.mul(v128.load(first, 16), v128.load(second, 16)));
  }
  const sums = f64x2.add(lowSums, highSums);
  let sum = f64x2.extract_lane(sums, 0) + f64x2.extract_lane(sums, 1);
  for (; length > 0; length--, first += 8, second += 8) sum += load<f64>(first) * load<f64>(second);
  return sum;
}

/**
 * In-place Cholesky factorisation. Entry (row, column) is the f64 at index rowOffsets[row] + column, for columns
 * from firstColumns[row] to row. Returns false when the matrix is not positive definite.
 */
function factorizeSkyline(values: usize, rowOffsets: usize, firstColumns: usize, size: i32): bool {
  for (let row = 0; row < size; row++) {
    const rowValues = values + (load<i32>(rowOffsets + (row << 2)) << 3);
    const firstColumn = load<i32>(firstColumns + (row << 2));
    for (let column = firstColumn; column <= row; column++) {
      const columnValues = values + (load<i32>(rowOffsets + (column << 2)) << 3);
      const start = max(firstColumn, load<i32>(firstColumns + (column << 2)));
      const product = multiplyRows(rowValues + (start << 3), columnValues + (start << 3), column - start);
      const remainder = load<f64>(rowValues + (column << 3)) - product;
      if (column === row && !(remainder > 0)) return false;
      const entry = column === row ? sqrt(remainder) : remainder / load<f64>(columnValues + (column << 3));
      store<f64>(rowValues + (column << 3), entry);
    }
  }
  return true;
}

/** Replaces the matrix with its factor and the f64 `vector` with the solution. Returns false as factorizeSkyline does. */
export function solveSkyline(values: usize, rowOffsets: usize, firstColumns: usize, size: i32, vector: usize): bool {
  if (!factorizeSkyline(values, rowOffsets, firstColumns, size)) return false;
  for (let row = 0; row < size; row++) {
    const rowValues = values + (load<i32>(rowOffsets + (row << 2)) << 3);
    const start = load<i32>(firstColumns + (row << 2));
    const product = multiplyRows(rowValues + (start << 3), vector + (start << 3), row - start);
    store<f64>(vector + (row << 3), (load<f64>(vector + (row << 3)) - product) / load<f64>(rowValues + (row << 3)));
  }
  for (let row = size - 1; row >= 0; row--) {
    const rowValues = values + (load<i32>(rowOffsets + (row << 2)) << 3);
    const solution = load<f64>(vector + (row << 3)) / load<f64>(rowValues + (row << 3));
    store<f64>(vector + (row << 3), solution);
    for (let offset = load<i32>(firstColumns + (row << 2)) << 3; offset < row << 3; offset += 8) {
      store<f64>(vector + offset, load<f64>(vector + offset) - load<f64>(rowValues + offset) * solution);
    }
  }
  return true;
}
