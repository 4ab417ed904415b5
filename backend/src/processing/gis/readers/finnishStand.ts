import { decodeFinnishSpecies } from '@latvus/domain/imports/suggestSpecies.ts';

/** A stand in the Finnish forest data standard. The tree attributes are those of its current tree stand. */
export type FinnishStand = Partial<
  Record<
    | 'standId'
    | 'standNumber'
    | 'standNumberExtension'
    | 'fertilityClass'
    | 'cuttingRestriction'
    | 'mainTreeSpecies'
    | 'treeDataDate'
    | 'age'
    | 'meanHeight'
    | 'volume',
    unknown
  >
>;

/** The other tree stands are the original inventory (1) and a forecast (3). */
export const CURRENT_TREE_STAND_CODE = '2';
export const FELLING_BAN_CODE = '9';

/** Text that is not a number is returned as it is, for the import plan to report. */
function parseNumber(value: unknown): unknown {
  if (value === undefined || value === null || value === '') return null;
  return Number.isFinite(Number(value)) ? Number(value) : value;
}

export function convertFinnishStand(stand: FinnishStand): Record<string, unknown> {
  // A surveyed stand without a main species is treeless, which is not the same as unknown.
  const defaultSpecies = stand.treeDataDate ? 'other' : null;
  return {
    number: [stand.standNumber, stand.standNumberExtension].filter((part) => (part ?? '') !== '').join('.'),
    species: decodeFinnishSpecies(Number(stand.mainTreeSpecies)) ?? defaultSpecies,
    ageYears: parseNumber(stand.age),
    meanHeightM: parseNumber(stand.meanHeight),
    volumeM3Ha: parseNumber(stand.volume),
    siteClass: parseNumber(stand.fertilityClass),
    isProtected: String(stand.cuttingRestriction) === FELLING_BAN_CODE,
    inventoryYear: parseNumber(String(stand.treeDataDate ?? '').slice(0, 4)),
    sourceId: stand.standId?.toString(),
  };
}
