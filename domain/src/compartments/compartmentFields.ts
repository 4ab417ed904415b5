import { createMessage, type Message, type MessageKey } from '../i18n/messages.ts';
import { type Compartment, SPECIES } from '../records/compartment.ts';
import type { recordMetadataShape } from '../records/fieldSchemas.ts';
import type { Quantity } from '../units/units.ts';
import type { MeasurementTimeField } from '../records/measurementGroups.ts';
import { CUTTING_RESTRICTIONS, DEVELOPMENT_CLASSES, HARVEST_SEASONS, SOIL_TYPES } from '../records/treeStand.ts';

type InternalField =
  | keyof typeof recordMetadataShape
  | 'propertyId'
  | 'geometry'
  | 'areaM2'
  | 'isSouthernHemisphere'
  | MeasurementTimeField
  | 'measurementSource'
  | 'earlierMeasurements'
  | 'includedActionIds'
  | 'includedAreas'
  | 'volumeZones'
  | 'layoutChanges'
  | 'photoKeys'
  | 'importSnapshot'
  | 'rasterDataVersion'
  | 'flightHeight'
  | 'reshapedWith'
  | 'rasterAcquiredAt';

export type CompartmentField = Exclude<keyof Compartment, InternalField>;

/** `sheet` adds a row to the sheet's folded section, when the value is known. */
type FieldUsage = 'form' | 'sheet' | 'import' | 'export' | 'comparison';

export type MergeRule =
  'largestKnown' | 'weightedMean' | 'any' | 'joinLines' | 'lastOption' | 'allRestrictions' | 'concatenate';

interface FieldOption {
  value: string | number;
  label: Message | string;
}

type ValueType =
  | { kind: 'text'; isMultiline?: boolean }
  | { kind: 'age' | 'year' | 'date' | 'list' }
  | { kind: 'metric'; unit: string; fractionDigits: number }
  | { kind: 'quantity'; quantity: Quantity }
  | { kind: 'choice'; options: FieldOption[] }
  | { kind: 'boolean'; hint: Message };

export type FieldDefinition = ValueType & {
  /** Null leaves the largest part's value, the computed one, or that of mergeTimber. */
  mergeRule: MergeRule | null;
  usages: readonly FieldUsage[];
};

const EDITABLE = ['form', 'import', 'export', 'comparison'] as const;
const DETAIL = [...EDITABLE, 'sheet'] as const;
const IMPORTED = ['import', 'export', 'comparison'] as const;

function createOptions<Value extends string>(
  values: readonly Value[],
  getKey: (value: Value) => MessageKey,
): FieldOption[] {
  return values.map((value) => ({ value, label: createMessage(getKey(value)) }));
}

/** In the order of the export's columns. The label of a field is `compartmentRules:fields.<name>`. */
const COMPARTMENT_FIELDS = {
  number: { kind: 'text', mergeRule: null, usages: EDITABLE },
  areaHa: { kind: 'quantity', quantity: 'area', mergeRule: null, usages: ['export'] },
  species: {
    kind: 'choice',
    options: createOptions(SPECIES, (value) => `records:species.${value}`),
    mergeRule: 'largestKnown',
    usages: EDITABLE,
  },
  ageYears: { kind: 'age', mergeRule: 'weightedMean', usages: EDITABLE },
  inventoryYear: { kind: 'year', mergeRule: null, usages: IMPORTED },
  meanHeightM: { kind: 'quantity', quantity: 'length', mergeRule: 'weightedMean', usages: EDITABLE },
  volumeM3Ha: { kind: 'quantity', quantity: 'volumePerArea', mergeRule: null, usages: EDITABLE },
  siteClass: {
    kind: 'choice',
    options: [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) })),
    mergeRule: 'largestKnown',
    usages: EDITABLE,
  },
  isProtected: {
    kind: 'boolean',
    hint: createMessage('compartmentRules:protectedHint'),
    mergeRule: 'any',
    usages: EDITABLE,
  },
  rasterHeightM: { kind: 'quantity', quantity: 'length', mergeRule: null, usages: ['export'] },
  note: { kind: 'text', isMultiline: true, mergeRule: 'joinLines', usages: EDITABLE },
  sourceId: { kind: 'text', mergeRule: null, usages: ['import', 'export', 'sheet'] },
  sourceNumber: { kind: 'text', mergeRule: null, usages: ['import', 'export', 'sheet'] },
  measuredAt: { kind: 'date', mergeRule: null, usages: IMPORTED },
  sawlogM3Ha: { kind: 'quantity', quantity: 'volumePerArea', mergeRule: null, usages: DETAIL },
  pulpwoodM3Ha: { kind: 'quantity', quantity: 'volumePerArea', mergeRule: null, usages: DETAIL },
  growthM3Ha: { kind: 'quantity', quantity: 'volumePerArea', mergeRule: null, usages: DETAIL },
  basalAreaM2Ha: { kind: 'metric', unit: 'm²/ha', fractionDigits: 1, mergeRule: 'weightedMean', usages: DETAIL },
  meanDiameterCm: { kind: 'metric', unit: 'cm', fractionDigits: 1, mergeRule: 'weightedMean', usages: DETAIL },
  stemsPerHa: { kind: 'metric', unit: '/ha', fractionDigits: 0, mergeRule: 'weightedMean', usages: DETAIL },
  developmentClass: {
    kind: 'choice',
    options: createOptions(DEVELOPMENT_CLASSES, (value) => `compartmentRules:developmentClasses.${value}`),
    mergeRule: 'largestKnown',
    usages: EDITABLE,
  },
  fertilityClass: {
    kind: 'choice',
    options: ([1, 2, 3, 4, 5, 6, 7, 8] as const).map((value) => ({
      value,
      label: createMessage(`compartmentRules:fertilityClasses.${value}`),
    })),
    mergeRule: 'largestKnown',
    usages: DETAIL,
  },
  soilType: {
    kind: 'choice',
    options: createOptions(SOIL_TYPES, (value) => `compartmentRules:soilTypes.${value}`),
    mergeRule: 'largestKnown',
    usages: DETAIL,
  },
  harvestSeason: {
    kind: 'choice',
    options: createOptions(HARVEST_SEASONS, (value) => `compartmentRules:harvestSeasons.${value}`),
    mergeRule: 'lastOption',
    usages: DETAIL,
  },
  cuttingRestriction: {
    kind: 'choice',
    options: createOptions(CUTTING_RESTRICTIONS, (value) => `compartmentRules:cuttingRestrictions.${value}`),
    mergeRule: 'allRestrictions',
    usages: DETAIL,
  },
  protectionReason: { kind: 'text', isMultiline: true, mergeRule: 'largestKnown', usages: EDITABLE },
  strata: { kind: 'list', mergeRule: null, usages: IMPORTED },
  recommendations: { kind: 'list', mergeRule: null, usages: IMPORTED },
  notifiedCuttings: { kind: 'list', mergeRule: 'concatenate', usages: IMPORTED },
} as const satisfies Record<CompartmentField, FieldDefinition>;

export type FieldWithUsage<Usage extends FieldUsage> = {
  [Field in CompartmentField]: Usage extends (typeof COMPARTMENT_FIELDS)[Field]['usages'][number] ? Field : never;
}[CompartmentField];

export const COMPARTMENT_FIELD_NAMES = Object.keys(COMPARTMENT_FIELDS) as CompartmentField[];

export function getFieldDefinition(field: CompartmentField): FieldDefinition {
  return COMPARTMENT_FIELDS[field];
}

export function getFieldLabel(field: CompartmentField): Message {
  return createMessage(`compartmentRules:fields.${field}`);
}

export function listCompartmentFields<Usage extends FieldUsage>(usage: Usage): FieldWithUsage<Usage>[] {
  return COMPARTMENT_FIELD_NAMES.filter((field): field is FieldWithUsage<Usage> =>
    getFieldDefinition(field).usages.includes(usage),
  );
}
