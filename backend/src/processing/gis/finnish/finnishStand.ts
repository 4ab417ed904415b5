/**
 * The fields of the Finnish forest data standard that are read, by part of a stand. Each has its lower-case names in
 * the standard's XML and in the Forest Centre's two GeoPackage schemas.
 */
export const SOURCE_NAMES = {
  site: {
    id: ['standid'],
    number: ['standnumber'],
    numberExtension: ['standnumberextension'],
    realEstateId: ['realestateid'],
    parcelId: ['parcelid'],
    note: ['standinfo'],
    fertilityClass: ['fertilityclass'],
    soilType: ['soiltype'],
    accessibility: ['accessibility'],
    harvestAccessibility: ['harvestaccessibility'],
    developmentClass: ['developmentclass'],
    species: ['maintreespecies'],
  },
  treeStand: {
    id: ['treestandid'],
    type: ['treestandclass', 'type'],
    date: ['treedatadate', 'date'],
    developmentClass: ['developmentclass'],
    species: ['maintreespecies'],
  },
  /** A tree stand's summary, or one of its strata. */
  trees: {
    storey: ['storey'],
    developmentClass: ['developmentclass'],
    species: ['treespecies', 'maintreespecies'],
    ageYears: ['age', 'meanage'],
    basalAreaM2Ha: ['basalarea'],
    stemsPerHa: ['stemcount'],
    meanDiameterCm: ['meandiameter'],
    meanHeightM: ['meanheight'],
    volumeM3Ha: ['volume'],
    sawlogM3Ha: ['sawlogvolume'],
    pulpwoodM3Ha: ['pulpwoodvolume'],
    growthM3Ha: ['volumegrowth'],
  },
  restriction: { type: ['restrictiontype'], code: ['cuttingrestriction', 'restrictioncode'] },
  specialFeature: {
    guidanceType: ['guidingmaterialstype'],
    code: ['featurecode'],
    text: ['guidingmaterialsname', 'featureinfo'],
  },
  operation: {
    mainType: ['maintype'],
    code: ['operationtype', 'cuttingtype', 'silviculturetype'],
    year: ['proposalyear', 'cuttingproposalyear'],
    volumeM3Ha: ['cuttingvolume', 'volume'],
    completionStatus: ['completionstatus'],
    completionDate: ['completiondate'],
  },
} as const;

export type StandPart = keyof typeof SOURCE_NAMES;

export type SourceValue = string | number | null | undefined;
export type PartValues<Part extends StandPart> = Partial<Record<keyof (typeof SOURCE_NAMES)[Part], SourceValue>>;

export interface TreeStand extends PartValues<'treeStand'> {
  summary: PartValues<'trees'> | undefined;
  strata: PartValues<'trees'>[];
}

export interface FinnishStand extends PartValues<'site'> {
  treeStand: TreeStand | undefined;
  restrictions: PartValues<'restriction'>[];
  specialFeatures: PartValues<'specialFeature'>[];
  operations: PartValues<'operation'>[];
}

/** The current tree stand, or else the original inventory. Type 3 is a forecast. */
const TREE_STAND_TYPES = [2, 1];

export function findCurrentTreeStand<Item extends PartValues<'treeStand'>>(treeStands: Item[]): Item | undefined {
  return TREE_STAND_TYPES.map((code) => treeStands.findLast(({ type }) => Number(type) === code)).find(Boolean);
}

/** Collects the fields of `part` for which `getValue` knows a source name. */
export function readPart<Part extends StandPart>(
  part: Part,
  getValue: (name: string) => SourceValue,
): PartValues<Part> {
  const entries = Object.entries<readonly string[]>(SOURCE_NAMES[part]).flatMap(([field, names]) => {
    const value = names.map(getValue).find((candidate) => (candidate ?? '') !== '');
    return value === undefined ? [] : [[field, value]];
  });
  return Object.fromEntries(entries);
}
