import { METRES_PER_FOOT } from '@latvus/domain/units/units.ts';
import { METRES_PER_HEIGHT_UNIT } from '@latvus/domain/layers/heightUnits.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';

import { createLayerFileError } from '../layerFileError.ts';
import { packPixel } from '../packedPixels.ts';
import type { GdalBand } from './gdalInfo.ts';

interface SampleModel {
  alphaBand: number | null;
  noDataValue: number | null;
}

/** Height in metres is sample × scale + offset. */
export interface HeightModel extends SampleModel {
  type: 'height';
  scale: number;
  offset: number;
  /** False when metres are only assumed. */
  isUnitKnown: boolean;
}

export interface ColorModel extends SampleModel {
  type: 'color';
  /** Band indices of red, green and blue. They are equal in a grey image. */
  colorBands: number[];
  /** Null for 8-bit samples, which are used unchanged. */
  stretch: { blackValue: number; whiteValue: number } | null;
}

export interface PaletteModel {
  type: 'palette';
  /** Packed RGBA by sample value. */
  palette: Int32Array;
}

/** The meaning of a raster's samples. */
export type PixelModel = HeightModel | ColorModel | PaletteModel;

const METRES_BY_UNIT_PATTERN: [RegExp, number][] = [
  [/\b(ft|foot|feet)\b/i, METRES_PER_FOOT],
  [/^(m$|met)/i, 1],
  [/^(dm|decimet)/i, 0.1],
  [/^(cm|centimet)/i, 0.01],
  [/^(mm|millimet)/i, 0.001],
];

function findBand(bands: GdalBand[], colorInterpretation: string): number | null {
  const index = bands.findIndex((band) => band.colorInterpretation === colorInterpretation);
  return index === -1 ? null : index;
}

function createSampleModel(bands: GdalBand[]): SampleModel {
  const [{ type, noDataValue }] = bands;
  // gdalinfo prints a Float32 value with 8 digits, and NaN as text.
  const exactValue = type === 'Float32' ? Math.fround(Number(noDataValue)) : Number(noDataValue);
  return { alphaBand: findBand(bands, 'Alpha'), noDataValue: noDataValue === undefined ? null : exactValue };
}

export function createHeightModel(bands: GdalBand[], { heightUnit, zeroMeaning }: LayerAnswers): HeightModel {
  const [{ colorTable, unit = '', scale = 1, offset = 0 }] = bands;
  if (colorTable || bands.length >= 3) {
    throw createLayerFileError('colorImage');
  }
  const { alphaBand, noDataValue } = createSampleModel(bands);
  const isZeroEmpty = noDataValue === 0 && offset === 0;
  if (isZeroEmpty && !zeroMeaning)
    throw createLayerFileError('zeroIsNoData', {}, { field: 'zeroMeaning', suggestion: 'ground' });
  const metresPerUnit = heightUnit
    ? METRES_PER_HEIGHT_UNIT[heightUnit]
    : METRES_BY_UNIT_PATTERN.find(([pattern]) => pattern.test(unit))?.[1];
  return {
    type: 'height',
    alphaBand,
    noDataValue: isZeroEmpty && zeroMeaning === 'ground' ? null : noDataValue,
    scale: scale * (metresPerUnit ?? 1),
    offset: offset * (metresPerUnit ?? 1),
    isUnitKnown: metresPerUnit !== undefined,
  };
}

export function createImageryModel(bands: GdalBand[]): ColorModel | PaletteModel {
  const sampleModel = createSampleModel(bands);
  const [{ colorTable }] = bands;
  if (colorTable) {
    const palette = Int32Array.from(colorTable.entries, ([red, green, blue, alpha], value) =>
      value === sampleModel.noDataValue ? 0 : packPixel(red, green, blue, alpha),
    );
    return { type: 'palette', palette };
  }
  const colorBands = ['Red', 'Green', 'Blue'].map((name, index) =>
    bands.length < 3 ? 0 : (findBand(bands, name) ?? index),
  );
  return { type: 'color', ...sampleModel, colorBands, stretch: null };
}
