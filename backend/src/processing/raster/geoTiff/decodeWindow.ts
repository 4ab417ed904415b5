import { createPixelBuffer, viewHeights } from '../pixelBuffers.ts';
import { getEmptyPixel, type PixelWindow } from '../pixelFile.ts';
import type { ColorModel, HeightModel, PaletteModel, PixelModel } from './pixelModel.ts';
import type { TiffImages } from './readTiffImages.ts';
import { type PixelRun, readWindowRows } from './readWindowRows.ts';

export interface DecodeTask extends TiffImages {
  path: string;
  model: PixelModel;
  window: PixelWindow;
}

const getWindowBuffer = createPixelBuffer();
const getMaskedBuffer = createPixelBuffer();

function convertHeights(run: PixelRun, model: HeightModel, heightsM: Float32Array): void {
  const { bands, stride, startIndex, endIndex } = run;
  const { alphaBand, noDataValue, scale, offset } = model;
  const [values] = bands;
  const alphas = alphaBand === null ? null : bands[alphaBand];
  for (let index = startIndex, sampleIndex = run.sampleIndex; index < endIndex; index++, sampleIndex += stride) {
    const value = values[sampleIndex];
    heightsM[index] = value === noDataValue || alphas?.[sampleIndex] === 0 ? NaN : value * scale + offset;
  }
}

function convertPalette(run: PixelRun, { palette }: PaletteModel, pixels: Int32Array): void {
  const { bands, stride, startIndex, endIndex } = run;
  const [values] = bands;
  for (let index = startIndex, sampleIndex = run.sampleIndex; index < endIndex; index++, sampleIndex += stride) {
    pixels[index] = palette[values[sampleIndex]];
  }
}

function stretchSample(value: number, { blackValue, whiteValue }: NonNullable<ColorModel['stretch']>): number {
  return Math.max(0, Math.min(255, Math.round((255 * (value - blackValue)) / (whiteValue - blackValue))));
}

function convertColors(run: PixelRun, model: ColorModel, pixels: Int32Array): void {
  const { bands, stride, startIndex, endIndex } = run;
  const { colorBands, alphaBand, noDataValue, stretch } = model;
  const [reds, greens, blues] = colorBands.map((band) => bands[band]);
  const alphas = alphaBand === null ? null : bands[alphaBand];
  for (let index = startIndex, sampleIndex = run.sampleIndex; index < endIndex; index++, sampleIndex += stride) {
    const red = reds[sampleIndex];
    const green = greens[sampleIndex];
    const blue = blues[sampleIndex];
    const alpha = alphas === null ? 255 : Math.min(255, alphas[sampleIndex]);
    // A colour with one saturated channel is data even when the nodata value is 255.
    if (alpha === 0 || Number.isNaN(red) || (red === noDataValue && green === red && blue === red)) continue;
    const color = stretch
      ? stretchSample(red, stretch) | (stretchSample(green, stretch) << 8) | (stretchSample(blue, stretch) << 16)
      : red | (green << 8) | (blue << 16);
    pixels[index] = color | (alpha << 24);
  }
}

/** Returns `window` as packed RGBA or, for a HeightModel, as float32 metres. The next call overwrites the result. */
export async function decodeWindow({ path, image, mask, model, window }: DecodeTask): Promise<Int32Array> {
  const pixels = getWindowBuffer(window.widthPx * window.heightPx);
  const heightsM = viewHeights(pixels);
  // A sparse block stands for the nodata value, or for 0 when the file declares none.
  if (model.type === 'height' && model.noDataValue !== null) heightsM.fill(NaN);
  await readWindowRows(path, image, window, (run) => {
    if (model.type === 'height') convertHeights(run, model, heightsM);
    else if (model.type === 'palette') convertPalette(run, model, pixels);
    else convertColors(run, model, pixels);
  });
  if (!mask) return pixels;

  const maskedPixels = getMaskedBuffer(pixels.length, getEmptyPixel(model.type === 'height'));
  await readWindowRows(path, mask, window, ({ bands: [values], sampleIndex, stride, startIndex, endIndex }) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (values[sampleIndex + (index - startIndex) * stride] !== 0) maskedPixels[index] = pixels[index];
    }
  });
  return maskedPixels;
}
