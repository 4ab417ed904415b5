import { calculateRay, type Camera, projectPoint } from '../cameras/camera.ts';
import { calculatePointBounds } from '../math/convexPolygon.ts';
import type { Point } from '../math/pointIndex.ts';
import type { Vector3 } from '../math/vector3.ts';
import type { GrayImage, ImageSize } from '../photos/decodePhoto.ts';

/** The kernel handles 16 labels at a time. A deeper scene is matched at a lower resolution. */
const MAX_LABEL_COUNT = 96;
/** Rays further than 50° from the vertical see little but the sides of crowns. */
const MAX_RAY_TANGENT = 1.2;
/** The projection is exact at this interval along a row, and linear between. */
const SEGMENT_LENGTH_PX = 16;

/** Two cameras turned to one orientation, so that a point lies on the same row in both images. */
export interface RectifiedPair extends ImageSize {
  /** Along the baseline, across it, and down. */
  axes: Vector3[];
  baselineM: number;
  focalPx: number;
  /** The first image's top left pixel, from the principal point. The second image's is `maxDisparityPx` further left. */
  origin: Point;
  maxDisparityPx: number;
  labelCount: number;
}

function createAxes([x, y, z]: number[]): Vector3[] {
  const length = Math.hypot(x, y);
  return [
    [x, y, z],
    [-y / length, x / length, 0],
    [(-z * x) / length, (-z * y) / length, length],
  ];
}

/** Returns null when the photos do not overlap between the two z values. `scale` is image pixels per feature pixel. */
export function rectifyCameras(first: Camera, second: Camera, zRange: number[], scale: number): RectifiedPair | null {
  const baseline = second.center.map((value, axis) => value - first.center[axis]);
  const baselineM = Math.hypot(...baseline);
  const axes = createAxes(baseline.map((value) => value / baselineM));
  const [firstBounds, secondBounds] = [first, second].map((camera) =>
    calculatePointBounds(
      [-0.5, 0.5].flatMap((x) =>
        [-0.5, 0.5].map((y): Point => {
          const ray = calculateRay(camera, x * camera.widthPx, y * camera.heightPx);
          const [u, v, w] = axes.map((axis) => axis[0] * ray[0] + axis[1] * ray[1] + axis[2] * ray[2]);
          return [u / Math.max(w, Math.abs(u) / MAX_RAY_TANGENT), v / Math.max(w, Math.abs(v) / MAX_RAY_TANGENT)];
        }),
      ),
    ),
  );
  // Disparity over the focal length. A sloping baseline makes it vary along a row even for level ground.
  const parallaxes = zRange.flatMap((z) =>
    [firstBounds[0], firstBounds[2]].map((u) => (baselineM * (axes[2][2] + u * axes[0][2])) / (z - first.center[2])),
  );
  const [minParallax, maxParallax] = [Math.min(...parallaxes), Math.max(...parallaxes)];
  const focalPx = Math.min(scale * first.focalPx, (MAX_LABEL_COUNT - 1) / (maxParallax - minParallax));
  const labelCount = 16 * Math.ceil((focalPx * (maxParallax - minParallax)) / 16);
  const left = Math.max(firstBounds[0], secondBounds[0] + minParallax);
  const top = Math.max(firstBounds[1], secondBounds[1]);
  const widthPx = Math.floor(focalPx * (Math.min(firstBounds[2], secondBounds[2] + maxParallax) - left));
  const heightPx = Math.floor(focalPx * (Math.min(firstBounds[3], secondBounds[3]) - top));
  if (!(minParallax > 0 && Math.min(widthPx, heightPx, labelCount) >= SEGMENT_LENGTH_PX)) return null;
  const maxDisparityPx = (focalPx * (minParallax + maxParallax) + labelCount) / 2;
  return {
    axes,
    baselineM,
    focalPx,
    origin: [focalPx * left, focalPx * top],
    maxDisparityPx,
    labelCount,
    widthPx,
    heightPx,
  };
}

/** Resamples `photo` into the zeroed `output`, whose left column is at `leftPx`. Only pixels outside the photo stay 0. */
export function rectifyImage(
  { axes: [along, across, down], focalPx, origin, heightPx }: RectifiedPair,
  camera: Camera,
  { widthPx: photoWidthPx, heightPx: photoHeightPx, pixels }: GrayImage,
  leftPx: number,
  output: Uint8Array,
): void {
  const stride = output.length / heightPx;
  const point: Point = [NaN, NaN];
  const projectPixel = (u: number, v: number): void => {
    const x = camera.center[0] + u * along[0] + v * across[0] + focalPx * down[0];
    const y = camera.center[1] + u * along[1] + v * across[1] + focalPx * down[1];
    projectPoint(camera, x, y, camera.center[2] + u * along[2] + focalPx * down[2], point);
    point[0] = (point[0] / camera.widthPx + 0.5) * photoWidthPx - 0.5;
    point[1] = (point[1] / camera.heightPx + 0.5) * photoHeightPx - 0.5;
  };
  for (let row = 0; row < heightPx; row++) {
    projectPixel(leftPx, origin[1] + row);
    for (let start = 0; start < stride; start += SEGMENT_LENGTH_PX) {
      // Fixed-point coordinates with 16 fraction bits.
      let x = (point[0] * 65_536) | 0;
      let y = (point[1] * 65_536) | 0;
      projectPixel(leftPx + start + SEGMENT_LENGTH_PX, origin[1] + row);
      const stepX = ((point[0] * 65_536 - x) / SEGMENT_LENGTH_PX) | 0;
      const stepY = ((point[1] * 65_536 - y) / SEGMENT_LENGTH_PX) | 0;
      const endOffset = row * stride + Math.min(stride, start + SEGMENT_LENGTH_PX);
      for (let offset = row * stride + start; offset < endOffset; offset++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
        if (x >>> 16 >= photoWidthPx - 1 || y >>> 16 >= photoHeightPx - 1) continue;
        const index = (y >> 16) * photoWidthPx + (x >> 16);
        const fraction = (x >> 8) & 255;
        const upper = (pixels[index] << 8) + fraction * (pixels[index + 1] - pixels[index]);
        const lower =
          (pixels[index + photoWidthPx] << 8) +
          fraction * (pixels[index + photoWidthPx + 1] - pixels[index + photoWidthPx]);
        output[offset] = ((upper << 8) + ((y >> 8) & 255) * (lower - upper) + 32_768) >> 16 || 1;
      }
    }
  }
}
