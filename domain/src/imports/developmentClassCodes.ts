import type { Compartment } from '../records/compartment.ts';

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

/** A code of the Finnish forest data standard, also after a spreadsheet has dropped its leading zero. */
export function decodeDevelopmentClass(code: unknown): Compartment['developmentClass'] {
  return CLASSES_BY_CODE.get(String(code).toUpperCase().padStart(2, '0')) ?? null;
}
