import { createMessage } from '../../i18n/messages.ts';
import { MAX_NOTE_LENGTH } from '../../limits.ts';
import type { Compartment } from '../../records/compartment.ts';
import {
  MEASUREMENT_GROUPS,
  MEASUREMENT_TIME_FIELDS,
  type MeasurementTimeField,
} from '../../records/measurementGroups.ts';
import { recordMeasurement } from '../../timber/recordMeasurement.ts';
import { areValuesEqual } from '../cellFingerprints.ts';
import type { ImportRow } from '../rows/importRows.ts';
import type { RowValues } from '../rows/readAttributes.ts';
import type { RowProblem } from './importProblems.ts';

function isRowOutdated(
  { inventoryYear, measuredAt, ageYears }: RowValues,
  saved: Compartment,
  timeField: MeasurementTimeField,
): boolean {
  if (!inventoryYear) return false;
  const savedTime = saved[timeField];
  if (savedTime) return (measuredAt ?? `${inventoryYear + 1}`) < savedTime;
  // An undated file's ages got the year of their import. An equal age is the same inventory, whose year the row corrects.
  const imported = saved.importSnapshot?.values;
  const isYearAssumed = imported?.ageYears === saved.ageYears && !imported.inventoryYear;
  return inventoryYear < (saved.inventoryYear ?? 0) && !isYearAssumed && ageYears !== saved.ageYears;
}

/** Records the `edited` cells of `row` as a measurement on the row's date. Older values do not replace newer ones. */
export function applyAttributes(
  saved: Compartment,
  edited: RowValues,
  row: ImportRow,
  now: Date,
): { record: Compartment; problems: RowProblem[] } {
  const isOwnRow = row.recordId === saved.id;
  const isRedated = 'measuredAt' in edited || (!isOwnRow && 'inventoryYear' in edited);
  const values = { ...edited };
  const problems: RowProblem[] = [];
  // The row's year describes its age, and its assortments its volume, so neither fits a value typed in since.
  const isSuperseded = (field: keyof RowValues): boolean =>
    (field === 'ageYears' || field === 'volumeM3Ha') &&
    field in row.values &&
    !(field in edited) &&
    !areValuesEqual(row.values[field], saved[field]);

  for (const timeField of MEASUREMENT_TIME_FIELDS) {
    const fields = MEASUREMENT_GROUPS[timeField];
    if (fields.some(isSuperseded) || (!isOwnRow && isRowOutdated(row.values, saved, timeField))) {
      for (const field of timeField === 'volumeEnteredAt' ? ([...fields, 'measuredAt', 'species'] as const) : fields)
        delete values[field];
    } else if (isRedated || (!isOwnRow && fields.some((field) => field in edited))) {
      // The cells that confirm a saved value belong to the new measurement too.
      const confirmedFields = fields.filter(
        (field) => field in row.values && areValuesEqual(row.values[field], saved[field]),
      );
      for (const field of confirmedFields) Object.assign(values, { [field]: saved[field] });
    }
  }
  if (Object.keys(edited).some((field) => !(field in values))) {
    problems.push({ outcome: 'ignored', message: createMessage('imports:values.outdated') });
  }
  if ('ageYears' in values) values.inventoryYear ??= row.values.inventoryYear;
  if (values.note && values.note.length > MAX_NOTE_LENGTH) {
    values.note = values.note.slice(0, MAX_NOTE_LENGTH);
    problems.push({
      outcome: 'applied',
      message: createMessage('imports:values.noteShortened', { limit: MAX_NOTE_LENGTH }),
    });
  }

  // A corrected cell of an export keeps its date, and so its order with the cuttings done since.
  const isCorrection = isOwnRow && !isRedated;
  const record = recordMeasurement(saved, values, {
    source: 'file',
    now,
    measuredAt: isCorrection ? null : (row.values.measuredAt ?? null),
  });
  if (isCorrection)
    for (const field of [...MEASUREMENT_TIME_FIELDS, 'measuredAt'] as const) record[field] = saved[field];
  return { record, problems };
}
