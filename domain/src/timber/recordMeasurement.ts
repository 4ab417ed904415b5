import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { MEASUREMENT_GROUPS, MEASUREMENT_TIME_FIELDS } from '../records/measurementGroups.ts';
import { getStandingCompartment, scaleComposition } from './composition.ts';
import { getVolumeDate } from './cuttingHistory.ts';
import { createTimberLookup } from './standingTimber.ts';

const MAX_EARLIER_MEASUREMENT_COUNT = 10;
const DAY_PATTERN = /^\d{4}-\d\d-\d\d$/;

interface MeasurementOptions {
  source: 'file' | 'typed' | 'plots';
  now: Date;
  /** A timestamp, or a day (YYYY-MM-DD), which means its end. Null for undated values; `now` when omitted. */
  measuredAt?: string | null;
  /** The property's actions. They carry the rest of a measured group forward to the date of the measurement. */
  actions?: readonly Action[];
}

/** A day (YYYY-MM-DD) means its end in local time. */
export function parseMeasurementTime(text: string): Date {
  return new Date(DAY_PATTERN.test(text) ? `${text}T23:59:59.999` : text);
}

export function archiveMeasurement(compartment: Compartment): Compartment['earlierMeasurements'] {
  const { measurementSource, volumeM3Ha, meanHeightM, volumeEnteredAt, earlierMeasurements } = compartment;
  if (volumeM3Ha === null) return earlierMeasurements;
  const measuredAt = volumeEnteredAt || measurementSource === 'merge' ? getVolumeDate(compartment) : null;
  return [{ measuredAt, measurementSource, volumeM3Ha, meanHeightM }, ...earlierMeasurements].slice(
    0,
    MAX_EARLIER_MEASUREMENT_COUNT,
  );
}

/** Writes `values`, and dates each of the MEASUREMENT_GROUPS that they touch. The other groups keep their dates. */
export function recordMeasurement(
  compartment: Compartment,
  values: Partial<Compartment>,
  { source, now, measuredAt = now.toISOString(), actions = [] }: MeasurementOptions,
): Compartment {
  const statedTime = measuredAt === null ? null : parseMeasurementTime(measuredAt);
  const orderingTime = statedTime && statedTime < now ? statedTime : now;
  const standing = getStandingCompartment(createTimberLookup(actions, orderingTime)(compartment));
  const volumeM3Ha = values.volumeM3Ha === undefined ? standing.volumeM3Ha : values.volumeM3Ha;
  // Undated values count as older than every cutting, so the rest of their group stays as it was measured.
  const base = statedTime ? standing : compartment;
  const carried = {
    ...base,
    ...(values.volumeM3Ha !== undefined && scaleComposition(base, base.volumeM3Ha, volumeM3Ha)),
    ...(values.ageYears === undefined
      ? { ageYears: compartment.ageYears }
      : { inventoryYear: (statedTime ?? now).getFullYear() }),
  };
  const timeFields = MEASUREMENT_TIME_FIELDS.filter((timeField) =>
    MEASUREMENT_GROUPS[timeField].some((field) => values[field] !== undefined),
  );

  const record = { ...compartment };
  for (const timeField of timeFields) {
    Object.assign(record, Object.fromEntries(MEASUREMENT_GROUPS[timeField].map((field) => [field, carried[field]])));
    record[timeField] = statedTime && orderingTime.toISOString();
  }
  Object.assign(record, Object.fromEntries(Object.entries<unknown>(values).filter(([, value]) => value !== undefined)));

  if (timeFields.includes('volumeEnteredAt')) {
    const reopenedIds = actions.filter(({ status }) => status !== 'done').map(({ id }) => id);
    return {
      ...record,
      measuredAt: statedTime?.toISOString() ?? null,
      measurementSource: source,
      earlierMeasurements: archiveMeasurement(compartment),
      includedActionIds: compartment.includedActionIds.filter((id) => !reopenedIds.includes(id)),
      includedAreas: [],
      volumeZones: [],
    };
  }
  // An undated volume takes its year from inventoryYear, which a new age must not move. Growth needs a start.
  const volumeDate = getVolumeDate(compartment) ?? (values.growthM3Ha ? now.toISOString() : null);
  const isDateKept = record.volumeM3Ha === null || values.inventoryYear || volumeDate === getVolumeDate(record);
  return isDateKept ? record : { ...record, measuredAt: volumeDate };
}
