import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';

/**
 * Lower triangle of a sparse symmetric matrix. Entry (row, column) is `values[rowOffsets[row] + column]` for columns
 * from `firstColumns[row]` to `row`, and 0 before them. Cholesky factorisation adds no entries outside this profile.
 */
export interface SkylineMatrix {
  firstColumns: Int32Array;
  rowOffsets: Int32Array;
  values: Float64Array;
}

/**
 * The matrix is zero, and valid until the enclosing `runWithKernelMemory` returns. Each row is followed by `rowPadding`
 * unused entries, which SIMD loops may overrun into.
 */
export function allocateSkylineMatrix(firstColumns: Int32Array, rowPadding = 0): SkylineMatrix {
  let valueCount = 0;
  const rowOffsets = firstColumns.map((firstColumn, row) => {
    const rowOffset = valueCount - firstColumn;
    valueCount = rowOffset + row + 1 + rowPadding;
    return rowOffset;
  });
  return { firstColumns, rowOffsets, values: allocateArray(Float64Array, valueCount).fill(0) };
}

/** Replaces `vector` with the solution and `matrix` with its factor. Returns false unless it is positive definite. */
export function solveSkylineSystem({ firstColumns, rowOffsets, values }: SkylineMatrix, vector: Float64Array): boolean {
  const size = firstColumns.length;
  const isPositiveDefinite = runWithKernelMemory(() =>
    getKernels().factorizeSkyline(
      values.byteOffset,
      copyToKernelMemory(rowOffsets),
      copyToKernelMemory(firstColumns),
      size,
    ),
  );
  if (!isPositiveDefinite) return false;
  for (let row = 0; row < size; row++) {
    for (let column = firstColumns[row]; column < row; column++) {
      vector[row] -= values[rowOffsets[row] + column] * vector[column];
    }
    vector[row] /= values[rowOffsets[row] + row];
  }
  for (let row = size - 1; row >= 0; row--) {
    vector[row] /= values[rowOffsets[row] + row];
    for (let column = firstColumns[row]; column < row; column++) {
      vector[column] -= values[rowOffsets[row] + column] * vector[row];
    }
  }
  return true;
}
