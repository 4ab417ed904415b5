export interface Camera {
  x: number;
  y: number;
  elevationM: number;
  /** Rows: the image's right, down and viewing directions in east, north and up components. */
  rotation: number[];
  widthPx: number;
  heightPx: number;
  focalLengthPx: number;
}

// Division model: an undistorted radius is r / (1 + RADIAL_DISTORTION × r²), in focal lengths.
const RADIAL_DISTORTION = -0.025;

/** Angles are in radians. With all three 0 the camera looks straight down and north is up in the image. */
export function createRotation(yaw: number, pitch: number, roll: number): number[] {
  const rotateAxes = (first: number[], second: number[], angle: number): number[][] => [
    first.map((value, axis) => value * Math.cos(angle) + second[axis] * Math.sin(angle)),
    second.map((value, axis) => value * Math.cos(angle) - first[axis] * Math.sin(angle)),
  ];
  const [levelRight, levelDown] = rotateAxes([1, 0, 0], [0, -1, 0], yaw);
  const [down, pitchedForward] = rotateAxes(levelDown, [0, 0, -1], pitch);
  const [right, forward] = rotateAxes(levelRight, pitchedForward, roll);
  return [...right, ...down, ...forward];
}

/** Image coordinates of a scene point. Pixel centres are at half-integers. */
export function projectPoint(camera: Camera, x: number, y: number, elevationM: number): { x: number; y: number } {
  const { rotation } = camera;
  const east = x - camera.x;
  const north = y - camera.y;
  const up = elevationM - camera.elevationM;
  const depth = rotation[6] * east + rotation[7] * north + rotation[8] * up;
  const right = (rotation[0] * east + rotation[1] * north + rotation[2] * up) / depth;
  const down = (rotation[3] * east + rotation[4] * north + rotation[5] * up) / depth;
  const scale = (2 * camera.focalLengthPx) / (1 + Math.sqrt(1 - 4 * RADIAL_DISTORTION * (right * right + down * down)));
  return { x: camera.widthPx / 2 + right * scale, y: camera.heightPx / 2 + down * scale };
}

/** For each pixel's ray, the metres east and north that it travels per metre of descent, interleaved. */
export function calculateRaySlopes({ rotation, widthPx, heightPx, focalLengthPx }: Camera): Float32Array {
  const [rightX, rightY, rightZ, downX, downY, downZ, forwardX, forwardY, forwardZ] = rotation;
  const slopes = new Float32Array(widthPx * heightPx * 2);
  const pixelPitch = 1 / focalLengthPx;
  for (let row = 0, offset = 0; row < heightPx; row++) {
    const down = (row + 0.5 - heightPx / 2) * pixelPitch;
    for (let column = 0; column < widthPx; column++, offset += 2) {
      const right = (column + 0.5 - widthPx / 2) * pixelPitch;
      const forward = 1 + RADIAL_DISTORTION * (right * right + down * down);
      const scale = -1 / (rightZ * right + downZ * down + forwardZ * forward);
      slopes[offset] = (rightX * right + downX * down + forwardX * forward) * scale;
      slopes[offset + 1] = (rightY * right + downY * down + forwardY * forward) * scale;
    }
  }
  return slopes;
}
