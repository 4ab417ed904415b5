import Flatbush from 'flatbush';

export type Point = [x: number, y: number];

/** `points` must not be empty. */
export function createPointIndex(points: Point[]): Flatbush {
  const index = new Flatbush(points.length);
  for (const [x, y] of points) index.add(x, y);
  index.finish();
  return index;
}
