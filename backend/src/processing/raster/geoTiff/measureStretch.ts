import type { ColorModel } from './pixelModel.ts';
import { readWindowRows } from './readWindowRows.ts';
import { SAMPLE_FORMAT, type TiffImage } from './tiffImage.ts';

const SAMPLED_ROW_COUNT = 8;
const SAMPLES_PER_ROW = 4000;
/** The share of samples that saturates at each end, so that clouds and shadows do not flatten the image. */
const CLIPPED_FRACTION = 0.01;

/** Chooses the sample values that become black and white in an image whose samples are not 8-bit. */
export async function measureStretch(
  path: string,
  image: TiffImage,
  model: ColorModel,
): Promise<ColorModel['stretch']> {
  const { widthPx, heightPx, bitsPerSample, sampleFormat } = image;
  if (bitsPerSample === 8 && sampleFormat === SAMPLE_FORMAT.unsigned) return null;
  const values: number[] = [];
  const step = Math.ceil(widthPx / SAMPLES_PER_ROW);
  for (let rowIndex = 0; rowIndex < SAMPLED_ROW_COUNT; rowIndex++) {
    const top = Math.floor(((rowIndex + 0.5) * heightPx) / SAMPLED_ROW_COUNT);
    await readWindowRows(path, image, { left: 0, top, widthPx, heightPx: 1 }, (run) => {
      for (let pixel = 0; pixel < run.endIndex - run.startIndex; pixel += step) {
        const sampleIndex = run.sampleIndex + pixel * run.stride;
        if (model.alphaBand !== null && run.bands[model.alphaBand][sampleIndex] === 0) continue;
        for (const band of model.colorBands) values.push(run.bands[band][sampleIndex]);
      }
    });
  }
  const sorted = Float64Array.from(
    values.filter((value) => Number.isFinite(value) && value !== model.noDataValue),
  ).sort();
  const clippedCount = Math.floor(sorted.length * CLIPPED_FRACTION);
  return { blackValue: sorted.at(clippedCount) ?? 0, whiteValue: sorted.at(-1 - clippedCount) ?? 1 };
}
