export type Vector3 = [x: number, y: number, z: number];

/** Returns the row-major `rotation` followed by a rotation through about |`angles`| radians around `angles`. */
export function rotateMatrix(rotation: number[], angles: Vector3): number[] {
  const w = 1 / Math.sqrt(1 + (angles[0] ** 2 + angles[1] ** 2 + angles[2] ** 2) / 4);
  const [x, y, z] = angles.map((angle) => (w * angle) / 2);
  const rows = [
    [1 - 2 * (y * y + z * z), 2 * (x * y - z * w), 2 * (x * z + y * w)],
    [2 * (x * y + z * w), 1 - 2 * (x * x + z * z), 2 * (y * z - x * w)],
    [2 * (x * z - y * w), 2 * (y * z + x * w), 1 - 2 * (x * x + y * y)],
  ];
  return rows.flatMap((row) =>
    [0, 1, 2].map(
      (column) => row[0] * rotation[column] + row[1] * rotation[3 + column] + row[2] * rotation[6 + column],
    ),
  );
}

/** Multiplies the row-major 3 × 3 `matrix` by a vector. */
export function transformVector(matrix: number[], [x, y, z]: number[]): Vector3 {
  const multiplyRow = (start: number): number => matrix[start] * x + matrix[start + 1] * y + matrix[start + 2] * z;
  return [multiplyRow(0), multiplyRow(3), multiplyRow(6)];
}

/** Replaces the packed lower triangle (xx, yx, yy, zx, zy, zz) of a 3 × 3 matrix with its Cholesky factor L. */
export function factorizeMatrix3(matrix: Float64Array): void {
  matrix[0] = Math.sqrt(matrix[0]);
  matrix[1] /= matrix[0];
  matrix[2] = Math.sqrt(matrix[2] - matrix[1] * matrix[1]);
  matrix[3] /= matrix[0];
  matrix[4] = (matrix[4] - matrix[3] * matrix[1]) / matrix[2];
  matrix[5] = Math.sqrt(matrix[5] - matrix[3] * matrix[3] - matrix[4] * matrix[4]);
}

/** Multiplies the three values at `offset` by L⁻¹. */
export function substituteForward(factor: Float64Array, values: Float64Array, offset: number): void {
  values[offset] /= factor[0];
  values[offset + 1] = (values[offset + 1] - factor[1] * values[offset]) / factor[2];
  values[offset + 2] = (values[offset + 2] - factor[3] * values[offset] - factor[4] * values[offset + 1]) / factor[5];
}

/** Multiplies the three values at `offset` by L⁻ᵀ. */
export function substituteBackward(factor: Float64Array, values: Float64Array, offset: number): void {
  values[offset + 2] /= factor[5];
  values[offset + 1] = (values[offset + 1] - factor[4] * values[offset + 2]) / factor[2];
  values[offset] = (values[offset] - factor[1] * values[offset + 1] - factor[3] * values[offset + 2]) / factor[0];
}
