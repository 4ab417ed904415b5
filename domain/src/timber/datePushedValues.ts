import type { Compartment } from '../records/compartment.ts';
import { MEASUREMENT_FIELD_GROUPS } from '../records/measurementGroups.ts';
import { recordMeasurement } from './recordMeasurement.ts';

/** The app changes one of these whenever it changes a volume. */
const VOLUME_HISTORY_FIELDS = [
  'volumeEnteredAt',
  'measuredAt',
  'measurementSource',
  'earlierMeasurements',
  'layoutChanges',
] as const;

/**
 * The fields that turn an age, height or volume into a measurement made `now`, when a client pushes it without a date:
 * one of release 1.0.0, or one that returns the pulled record with only the value changed.
 */
export function datePushedValues(
  stored: Compartment,
  payload: Record<string, unknown>,
  now: Date,
): Partial<Compartment> {
  const isChanged = (field: keyof Compartment): boolean =>
    field in payload && JSON.stringify(payload[field]) !== JSON.stringify(stored[field]);
  const isUndated = {
    ageYears: !('ageEnteredAt' in payload),
    meanHeightM: !('heightEnteredAt' in payload),
    volumeM3Ha:
      !('volumeEnteredAt' in payload) || ('measurementSource' in payload && !VOLUME_HISTORY_FIELDS.some(isChanged)),
  };
  const fields = (['ageYears', 'meanHeightM', 'volumeM3Ha'] as const).filter(
    (field) => isUndated[field] && isChanged(field) && typeof payload[field] === 'number',
  );
  if (fields.length === 0) return {};
  const measured = recordMeasurement(stored, Object.fromEntries(fields.map((field) => [field, payload[field]])), {
    source: 'typed',
    now,
  });
  const derivedFields = MEASUREMENT_FIELD_GROUPS.flat().filter(
    (field) => field !== 'inventoryYear' && !isChanged(field) && measured[field] !== stored[field],
  );
  return Object.fromEntries(derivedFields.map((field) => [field, measured[field]]));
}
