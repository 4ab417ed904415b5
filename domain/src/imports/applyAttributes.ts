import { createMessage, type Message } from '../i18n/messages.ts';
import { MAX_NOTE_LENGTH } from '../limits.ts';
import type { Compartment } from '../records/compartment.ts';
import { sanitizeText } from '../records/fieldSchemas.ts';
import type { RowAttributes } from './readAttributes.ts';

/** Spreadsheets keep 15 digits and Shapefiles 15 decimals, which is not a change of the value. */
const ROUNDING_TOLERANCE = 1e-10;

function containsLines(text: string, lines: string): boolean {
  const wrapLines = (value: string): string => `\n${value.trim().replaceAll('\r\n', '\n')}\n`;
  return wrapLines(text).includes(wrapLines(lines));
}

/** Never drops text from `note`, which may have been written in the field, and never repeats `addition`. */
function mergeNote(note: string, addition: string): string {
  if (addition === '' || containsLines(note, addition)) return note;
  return addition.includes(note.trim()) ? addition : `${note}\n${addition}`;
}

/** Empty cells change nothing, and values from an older inventory do not replace newer ones. */
export function applyAttributes(
  compartment: Compartment,
  { values, noteParts, warnings }: RowAttributes,
  currentYear: number,
): { record: Compartment; warnings: Message[] } {
  const { ageYears, meanHeightM, volumeM3Ha, species, inventoryYear, ...undatedValues } = values;
  const allWarnings = [...warnings];

  // An equal age means the same inventory, whose year the file corrects.
  const isOutdated =
    (inventoryYear ?? Infinity) < (compartment.inventoryYear ?? 0) && ageYears !== compartment.ageYears;
  const record = { ...compartment, ...(isOutdated ? undatedValues : values) };
  if (isOutdated) {
    allWarnings.push(
      createMessage('imports:values.outdated', {
        fileYear: Number(inventoryYear),
        savedYear: Number(compartment.inventoryYear),
      }),
    );
  } else if (inventoryYear === undefined && record.ageYears !== compartment.ageYears) {
    record.inventoryYear = currentYear;
  }

  for (const field of ['meanHeightM', 'volumeM3Ha'] as const) {
    const difference = Math.abs((record[field] ?? NaN) - (compartment[field] ?? NaN));
    if (difference < ROUNDING_TOLERANCE) record[field] = compartment[field];
  }
  // A date left from a typed volume would make an old file's volume count as newer than a final felling.
  if (record.volumeM3Ha !== compartment.volumeM3Ha) record.volumeEnteredAt = null;

  const note = noteParts.map(sanitizeText).reduce(mergeNote, compartment.note);
  if (note.length > MAX_NOTE_LENGTH) {
    allWarnings.push(createMessage('imports:values.noteShortened', { limit: MAX_NOTE_LENGTH }));
  }
  record.note = note.slice(0, MAX_NOTE_LENGTH);
  return { record, warnings: allWarnings };
}
