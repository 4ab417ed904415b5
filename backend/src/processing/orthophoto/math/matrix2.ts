import type { Point } from './pointIndex.ts';

/** A symmetric 2 × 2 matrix. */
export type Matrix2 = [xx: number, xy: number, yy: number];

export function calculateDotProduct(first: Point, second: Point): number {
  return first[0] * second[0] + first[1] * second[1];
}

/** The sum of the outer products of `points` with themselves. */
export function sumOuterProducts(points: Point[]): Matrix2 {
  return points.reduce<Matrix2>((sum, [x, y]) => addMatrices(sum, [x * x, x * y, y * y]), [0, 0, 0]);
}

export function addMatrices(first: Matrix2, second: Matrix2): Matrix2 {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function scaleMatrix([xx, xy, yy]: Matrix2, factor: number): Matrix2 {
  return [factor * xx, factor * xy, factor * yy];
}

export function addToDiagonal(matrix: Matrix2, value: number): Matrix2 {
  return addMatrices(matrix, [value, 0, value]);
}

export function multiplyPoint([xx, xy, yy]: Matrix2, [x, y]: Point): Point {
  return [xx * x + xy * y, xy * x + yy * y];
}

function calculateDeterminant([xx, xy, yy]: Matrix2): number {
  return xx * yy - xy * xy;
}

export function invertMatrix(matrix: Matrix2): Matrix2 {
  const determinant = calculateDeterminant(matrix);
  return [matrix[2] / determinant, -matrix[1] / determinant, matrix[0] / determinant];
}

/** Squared Mahalanobis distance of `point` from the origin. */
export function calculateSquaredDistance(covariance: Matrix2, point: Point): number {
  return calculateDotProduct(point, multiplyPoint(invertMatrix(covariance), point));
}

/** Logarithm of the density at `point` of a normal distribution with zero mean, up to a constant. */
export function calculateLogDensity(covariance: Matrix2, point: Point): number {
  return -(calculateSquaredDistance(covariance, point) + Math.log(calculateDeterminant(covariance))) / 2;
}

/** Least-squares gradient of `values` over `points`, whose mean is 0. `ridge` keeps it finite for collinear points. */
export function fitGradient(points: Point[], values: number[], ridge: number): Point {
  const [x, y] = [0, 1].map((axis) => points.reduce((sum, point, index) => sum + point[axis] * values[index], 0));
  return multiplyPoint(invertMatrix(addToDiagonal(sumOuterProducts(points), ridge)), [x, y]);
}
