import type { Compartment } from '../records/compartment.ts';

export const FELLING_BAN_CODE = 9;

const CLASSES_BY_CODE = new Map<string, Compartment['developmentClass']>([
  ['A0', 'open'],
  ['S0', 'seedTrees'],
  ['T1', 'smallSeedlings'],
  ['T2', 'seedlings'],
  ['Y1', 'seedlingsWithOverstorey'],
  ['02', 'young'],
  ['03', 'advanced'],
  ['04', 'mature'],
  ['05', 'shelterwood'],
  ['ER', 'unevenAged'],
]);

/** Also reads a code whose leading zero a spreadsheet has dropped. */
export function decodeDevelopmentClass(code: unknown): Compartment['developmentClass'] {
  return CLASSES_BY_CODE.get(String(code).toUpperCase().padStart(2, '0')) ?? null;
}

/** Codes 2 to 4 ban kinds of thinning, and 5 to 8 kinds of final felling. */
export function decodeCuttingRestriction(codes: readonly number[]): Compartment['cuttingRestriction'] {
  const partialBanCodes = codes.filter((code) => code > 0 && code !== FELLING_BAN_CODE);
  if (partialBanCodes.length === 0) return null;
  if (partialBanCodes.every((code) => code >= 2 && code <= 4)) return 'noThinning';
  return partialBanCodes.every((code) => code >= 5 && code <= 8) ? 'noFinalFelling' : 'other';
}
