import type { Compartment } from './compartment.ts';

/** The values that are measured together, by the field that dates them. */
export const MEASUREMENT_GROUPS = {
  ageEnteredAt: ['ageYears', 'inventoryYear'],
  heightEnteredAt: ['meanHeightM'],
  volumeEnteredAt: ['volumeM3Ha', 'sawlogM3Ha', 'pulpwoodM3Ha', 'strata'],
  structureEnteredAt: ['basalAreaM2Ha', 'meanDiameterCm', 'stemsPerHa', 'growthM3Ha', 'developmentClass'],
  recommendationsEnteredAt: ['recommendations', 'notifiedCuttings'],
} as const satisfies Partial<Record<keyof Compartment, readonly (keyof Compartment)[]>>;

export type MeasurementTimeField = keyof typeof MEASUREMENT_GROUPS;

export const MEASUREMENT_TIME_FIELDS = Object.keys(MEASUREMENT_GROUPS) as MeasurementTimeField[];

/** A time from a clock that runs ahead would make a value look newer than a later cutting. */
export function capMeasurementTimes(compartment: Compartment): Partial<Compartment> {
  const aheadFields = MEASUREMENT_TIME_FIELDS.filter((field) => (compartment[field] ?? '') > compartment.updatedAt);
  return Object.fromEntries(aheadFields.map((field) => [field, compartment.updatedAt]));
}

const VOLUME_METADATA_FIELDS = [
  'measuredAt',
  'measurementSource',
  'earlierMeasurements',
  'includedActionIds',
  'includedAreas',
  'volumeZones',
] as const;

export const MEASUREMENT_FIELD_GROUPS = MEASUREMENT_TIME_FIELDS.map((timeField): (keyof Compartment)[] => [
  ...MEASUREMENT_GROUPS[timeField],
  timeField,
  ...(timeField === 'volumeEnteredAt' ? VOLUME_METADATA_FIELDS : []),
]);
