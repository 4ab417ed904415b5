import type { Compartment } from '@latvus/domain/records/compartment.ts';

type CodeTable<Field extends keyof Compartment> = Record<string, Compartment[Field] | undefined>;
type OperationKind = Pick<Compartment['recommendations'][number], 'type'> &
  Partial<Compartment['recommendations'][number]>;

export const CUTTING_MAIN_TYPE = 1;
export const SILVICULTURE_MAIN_TYPE = 2;

/** By the code's first digit. */
export const SOIL_TYPES: CodeTable<'soilType'> = {
  1: 'coarse',
  2: 'fine',
  3: 'stony',
  4: 'stony',
  5: 'rock',
  6: 'peat',
  7: 'organic',
  8: 'organic',
};

export const ACCESSIBILITY_SEASONS: CodeTable<'harvestSeason'> = {
  1: 'anyTime',
  2: 'summer',
  3: 'drySummer',
  4: 'winter',
};

/** This list repeats the two summer classes for peat. */
export const HARVEST_ACCESSIBILITY_SEASONS: CodeTable<'harvestSeason'> = {
  ...ACCESSIBILITY_SEASONS,
  4: 'summer',
  5: 'drySummer',
  6: 'winter',
};

/** Valuable habitats. The standard has thousands of other codes, and the files carry no labels. */
const SPECIAL_FEATURE_NAMES: Record<string, string | undefined> = {
  530: 'Jyrkänne',
  540: 'Kallio',
  543: 'Kallio',
  545: 'Louhikko tai kivikko',
  570: 'Kuiva lehto',
  571: 'Tuore lehto',
  572: 'Kostea lehto',
  577: 'Letto',
  578: 'Rehevä korpi',
  600: 'Metsäsaareke',
  602: 'Vähäpuustoinen suo',
  613: 'Lampi',
  614: 'Lähde',
  615: 'Lähteikkö',
  618: 'Puro',
  620: 'Luhta',
  623: 'Noro',
  624: 'Tihkupinta',
};

/** In Finnish, like the texts of the file. */
export function describeSpecialFeature(code: number): string {
  return `${SPECIAL_FEATURE_NAMES[code] ?? 'Erityispiirre'} (koodi ${code})`;
}

export function decodeCutting(code: number): OperationKind {
  if (code === 1) return { type: 'thinning', method: 'overstoreyRemoval' };
  if (code === 2) return { type: 'thinning', method: 'firstThinning' };
  if (code === 6 || code === 7) return { type: 'finalFelling', method: 'shelterwood' };
  if (code === 8) return { type: 'finalFelling', method: 'seedTrees' };
  if ([4, 5, 90].includes(code)) return { type: 'finalFelling' };
  if ([3, 11, 12, 13, 14, 15, 20].includes(code)) return { type: 'thinning' };
  return { type: code === 93 || code === 94 ? 'salvageCutting' : 'other' };
}

/** The codes under 100 are general kinds; the others come in ranges, by tree species or by machine. */
export function decodeSilviculture(code: number): OperationKind {
  const isInRange = (first: number, last: number): boolean => code >= first && code <= last;
  if ([10, 20].includes(code) || isInRange(200, 299) || isInRange(630, 639))
    return { type: 'planting', method: 'sowing' };
  if ([15, 25].includes(code) || isInRange(300, 399) || isInRange(600, 629)) return { type: 'planting' };
  if (code === 5 || isInRange(100, 199)) return { type: 'other', method: 'naturalRegeneration' };
  if (code === 30 || isInRange(400, 499)) return { type: 'cleaning', method: 'siteClearing' };
  if (code === 40 || isInRange(640, 799)) return { type: 'cleaning' };
  if (code === 35 || isInRange(501, 599)) return { type: 'other', method: 'soilPreparation' };
  if (isInRange(910, 919)) return { type: 'other', method: 'fertilization' };
  return code === 940 ? { type: 'other', method: 'ditching' } : { type: 'other' };
}
