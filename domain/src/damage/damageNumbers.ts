import { applyDisplayNumbers } from '../compartments/numbering.ts';
import { sortByNumber } from '../compartments/sortByNumber.ts';
import type { DamageRecord } from '../records/damageRecord.ts';

export function sortByObservation(records: readonly DamageRecord[]): DamageRecord[] {
  return [...records].sort((first, second) => (first.observedAt + first.id < second.observedAt + second.id ? -1 : 1));
}

/**
 * By id, the number of each of a property's `records` on the map, in lists and on paper. Records without a stored
 * number take the lowest free ones, and numbers that two offline phones both gave are told apart (3a, 3b).
 */
export function assignDamageNumbers(records: readonly DamageRecord[]): ReadonlyMap<string, string> {
  const storedNumbers = new Set(records.map(({ number }) => number));
  let freeNumber = 0;
  function takeFreeNumber(): number {
    do freeNumber++;
    while (storedNumbers.has(freeNumber));
    return freeNumber;
  }
  const numbered = sortByObservation(records).map(({ id, number }) => ({
    id,
    number: String(number ?? takeFreeNumber()),
  }));
  return new Map(applyDisplayNumbers(numbered, numbered).map(({ id, number }) => [id, number]));
}

export function sortByDamageNumber(
  records: readonly DamageRecord[],
  numbers: ReadonlyMap<string, string>,
): DamageRecord[] {
  return sortByNumber(records.map((record) => ({ record, number: numbers.get(record.id) ?? '' }))).map(
    ({ record }) => record,
  );
}

/** `versions` include the deleted records, whose numbers may be in a report that has been sent. */
export function findNextDamageNumber(versions: readonly DamageRecord[]): number {
  return versions.reduce((highest, { number }) => Math.max(highest, number ?? 0), versions.length) + 1;
}
