import { createMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import {
  decodeCuttingRestriction,
  decodeDevelopmentClass,
  FELLING_BAN_CODE,
} from '@latvus/domain/imports/finnishStandardCodes.ts';
import { decodeFinnishSpecies } from '@latvus/domain/imports/suggestSpecies.ts';

import {
  ACCESSIBILITY_SEASONS,
  CUTTING_MAIN_TYPE,
  decodeCutting,
  decodeSilviculture,
  describeSpecialFeature,
  HARVEST_ACCESSIBILITY_SEASONS,
  SOIL_TYPES,
} from './finnishCodes.ts';
import type { FinnishStand, PartValues, SourceValue } from './finnishStand.ts';

type Columns = Record<string, unknown>;

/** Undergrowth and retention trees, which a tree stand's summary leaves out. */
const OMITTED_STOREYS = [2, 4];
const PLANNED_COMPLETION_STATUS = 4;
const TREE_FIELDS = [
  'ageYears',
  'meanHeightM',
  'volumeM3Ha',
  'sawlogM3Ha',
  'pulpwoodM3Ha',
  'basalAreaM2Ha',
  'meanDiameterCm',
  'stemsPerHa',
] as const;

/** Text that is not a number is returned as it is, for the import plan to report. Undefined omits a list item's field. */
function parseNumber(value: SourceValue): SourceValue {
  if (value === undefined || value === null) return undefined;
  return Number.isFinite(Number(value)) ? Number(value) : value;
}

function isOmittedStratum({ storey }: PartValues<'trees'>): boolean {
  return OMITTED_STOREYS.includes(Number(storey));
}

function convertTrees(species: string | null, trees: PartValues<'trees'> = {}): Columns {
  const columns: Columns = { species };
  for (const field of TREE_FIELDS) columns[field] = parseNumber(trees[field]);
  return columns;
}

function convertTreeStand(stand: FinnishStand): Columns {
  const { summary, strata = [], species, developmentClass, date } = stand.treeStand ?? {};
  const measuredAt = date?.toString().slice(0, 10) ?? null;
  // A surveyed stand without a main species is treeless, which is not the same as unknown.
  const defaultSpecies = measuredAt ? 'other' : null;
  return {
    ...convertTrees(
      decodeFinnishSpecies(Number(summary?.species ?? species ?? stand.species)) ?? defaultSpecies,
      summary,
    ),
    growthM3Ha: parseNumber(summary?.growthM3Ha),
    developmentClass: decodeDevelopmentClass(summary?.developmentClass ?? developmentClass ?? stand.developmentClass),
    inventoryYear: parseNumber(measuredAt?.slice(0, 4)),
    measuredAt,
    strata: JSON.stringify(
      strata
        .filter((stratum) => !isOmittedStratum(stratum))
        .map((stratum) => convertTrees(decodeFinnishSpecies(Number(stratum.species)) ?? 'other', stratum)),
    ),
  };
}

function convertProtection({ restrictions, specialFeatures }: FinnishStand): Columns {
  const codes = restrictions
    .filter(({ type }) => Number(type ?? CUTTING_MAIN_TYPE) === CUTTING_MAIN_TYPE)
    .map(({ code }) => Number(code));
  const reasons = specialFeatures.flatMap(
    ({ text, code }) => text ?? (code ? describeSpecialFeature(Number(code)) : []),
  );
  const isRestricted = codes.some((code) => code > 0);
  const reasonText = [...new Set(reasons)].join('; ') || null;
  return {
    isProtected: codes.includes(FELLING_BAN_CODE),
    cuttingRestriction: decodeCuttingRestriction(codes),
    protectionReason: isRestricted ? reasonText : null,
    ...(!isRestricted && reasonText && { specialFeatures: reasonText }),
  };
}

function convertOperations({ operations }: FinnishStand): Columns {
  const recommendations = operations
    .filter(({ completionDate, completionStatus }) => !completionDate && !completionStatus)
    .map(({ mainType, code, year, volumeM3Ha }) => ({
      ...(Number(mainType) === CUTTING_MAIN_TYPE ? decodeCutting : decodeSilviculture)(Number(code)),
      year: parseNumber(year),
      volumeM3Ha: parseNumber(volumeM3Ha),
    }))
    .sort((first, second) => Number(first.year) - Number(second.year));
  const notifiedCuttings = operations
    .filter(({ completionStatus }) => Number(completionStatus) === PLANNED_COMPLETION_STATUS)
    .map(({ code, completionDate }) => ({ type: decodeCutting(Number(code)).type, date: completionDate ?? undefined }));
  return { recommendations: JSON.stringify(recommendations), notifiedCuttings: JSON.stringify(notifiedCuttings) };
}

function convertStand(stand: FinnishStand): Columns {
  const { realEstateId, parcelId, note } = stand;
  const fertilityClass = parseNumber(stand.fertilityClass);
  return {
    number: [stand.number, stand.numberExtension].filter((part) => (part ?? '') !== '').join('.'),
    ...convertTreeStand(stand),
    // Rock and fell are poorer than the poorest site class.
    siteClass: fertilityClass === 7 || fertilityClass === 8 ? 6 : fertilityClass,
    fertilityClass,
    soilType: SOIL_TYPES[String(stand.soilType)[0]] ?? null,
    harvestSeason:
      HARVEST_ACCESSIBILITY_SEASONS[`${stand.harvestAccessibility}`] ??
      ACCESSIBILITY_SEASONS[`${stand.accessibility}`] ??
      null,
    ...convertProtection(stand),
    ...convertOperations(stand),
    sourceId: stand.id?.toString(),
    ...(realEstateId && { realEstateId: String(realEstateId) }),
    ...(parcelId && { parcelId: String(parcelId) }),
    ...(note && { note }),
  };
}

/** Gives each stand columns that are named as a compartment's fields, with lists as JSON text. */
export function convertFinnishStands(stands: FinnishStand[]): { rows: Columns[]; warnings: Message[] } {
  const count = stands.flatMap((stand) => stand.treeStand?.strata ?? []).filter(isOmittedStratum).length;
  const warnings = [createMessage('standFiles:omittedPlanData')];
  if (count > 0) warnings.push(createMessage('standFiles:omittedStrata', { count }));
  return { rows: stands.map(convertStand), warnings };
}
