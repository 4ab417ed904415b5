import { createPixelBuffer, viewHeights } from '../../raster/pixelBuffers.ts';
import type { PixelWindow } from '../../raster/pixelFile.ts';

/** Forest land is mostly gentle, and a ditch is under a metre deep. */
const EXAGGERATION = 4;
const FLAT_BRIGHTNESS = 215;
/** Slopes that face north-west are lighter. The light is high, so a ditch that points at it is dark too. */
const SIDE_LIGHT = 0.35;

const getShadeBuffer = createPixelBuffer();

/** The rise over one pixel at `centreM`. It is one-sided at the edge of the data. */
function calculateRiseM(beforeM: number, centreM: number, afterM: number): number {
  if (Number.isNaN(beforeM)) return afterM - centreM || 0;
  return Number.isNaN(afterM) ? centreM - beforeM : (afterM - beforeM) / 2;
}

/** Returns the grey hillshade of `window`, transparent where there is no elevation. The next call overwrites it. */
export function shadeTerrain(
  readWindow: (window: PixelWindow) => Int32Array,
  { left, top, widthPx, heightPx }: PixelWindow,
  cellSizeM: number,
): Int32Array {
  const stride = widthPx + 2;
  const elevationsM = viewHeights(
    readWindow({ left: left - 1, top: top - 1, widthPx: stride, heightPx: heightPx + 2 }),
  );
  const pixels = getShadeBuffer(widthPx * heightPx);
  const scale = EXAGGERATION / cellSizeM;
  for (let row = 0; row < heightPx; row++) {
    for (let column = 0, index = (row + 1) * stride + 1; column < widthPx; column++, index++) {
      const centreM = elevationsM[index];
      if (Number.isNaN(centreM)) continue;
      const eastSlope = scale * calculateRiseM(elevationsM[index - 1], centreM, elevationsM[index + 1]);
      const southSlope = scale * calculateRiseM(elevationsM[index - stride], centreM, elevationsM[index + stride]);
      const light = (1 + SIDE_LIGHT * (eastSlope + southSlope)) / Math.sqrt(1 + eastSlope ** 2 + southSlope ** 2);
      const grey = Math.max(0, Math.min(255, FLAT_BRIGHTNESS * light)) | 0;
      pixels[row * widthPx + column] = (grey * 0x010101) | (255 << 24);
    }
  }
  return pixels;
}
