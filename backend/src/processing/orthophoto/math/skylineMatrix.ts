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
  return runWithKernelMemory(() => {
    const solution = allocateArray(Float64Array, vector.length);
    solution.set(vector);
    const isPositiveDefinite = getKernels().solveSkyline(
      values.byteOffset,
      copyToKernelMemory(rowOffsets),
      copyToKernelMemory(firstColumns),
      firstColumns.length,
      solution.byteOffset,
    );
    vector.set(solution);
    return Boolean(isPositiveDefinite);
  });
}
