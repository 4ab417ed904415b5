import { createMessage, type Message } from '../i18n/messages.ts';
import { type Compartment, SPECIES } from '../records/compartment.ts';
import type { recordMetadataShape } from '../records/fieldSchemas.ts';
import type { Quantity } from '../units/units.ts';

type InternalField =
  | keyof typeof recordMetadataShape
  | 'propertyId'
  | 'geometry'
  | 'areaM2'
  | 'volumeEnteredAt'
  | 'importSnapshot'
  | 'rasterDataVersion'
  | 'rasterAcquiredAt';

export type CompartmentField = Exclude<keyof Compartment, InternalField>;

/** `sheet` adds a row below the specification's fields, when the value is known. */
type FieldUsage = 'form' | 'sheet' | 'import' | 'export' | 'comparison';

export type MergeRule = 'largestKnown' | 'weightedMean' | 'any' | 'joinLines';

interface FieldOption {
  value: string | number;
  label: Message | string;
}

type ValueType =
  | { kind: 'text'; isMultiline?: boolean }
  | { kind: 'age' | 'year' }
  | { kind: 'quantity'; quantity: Quantity }
  | { kind: 'choice'; options: FieldOption[] }
  | { kind: 'boolean'; hint: Message };

export type FieldDefinition = ValueType & {
  /** Null leaves the largest part's value, or the computed one. */
  mergeRule: MergeRule | null;
  usages: readonly FieldUsage[];
};

const EDITABLE = ['form', 'import', 'export', 'comparison'] as const;

/** In the order of the export's columns. The label of a field is `compartmentRules:fields.<name>`. */
const COMPARTMENT_FIELDS = {
  number: { kind: 'text', mergeRule: null, usages: EDITABLE },
  areaHa: { kind: 'quantity', quantity: 'area', mergeRule: null, usages: ['export'] },
  species: {
    kind: 'choice',
    options: SPECIES.map((value) => ({ value, label: createMessage(`records:species.${value}`) })),
    mergeRule: 'largestKnown',
    usages: EDITABLE,
  },
  ageYears: { kind: 'age', mergeRule: 'weightedMean', usages: EDITABLE },
  inventoryYear: { kind: 'year', mergeRule: null, usages: ['import', 'export', 'comparison'] },
  meanHeightM: { kind: 'quantity', quantity: 'length', mergeRule: 'weightedMean', usages: EDITABLE },
  volumeM3Ha: { kind: 'quantity', quantity: 'volumePerArea', mergeRule: 'weightedMean', usages: EDITABLE },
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
  sourceId: { kind: 'text', mergeRule: null, usages: ['import', 'export'] },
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
