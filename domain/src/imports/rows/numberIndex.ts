import type { Compartment } from '../../records/compartment.ts';
import { groupByKey } from '../../utils/groupByKey.ts';
import { listPossibleOriginals } from './spreadsheetConversions.ts';

/** Returns a function that lists the compartments with a number, or else with one that a spreadsheet saves that way. */
export function createNumberIndex(compartments: readonly Compartment[]): (number: string) => Compartment[] {
  const compartmentsByNumber = groupByKey(compartments, ({ number }) => number.toLowerCase());
  return (number) =>
    compartmentsByNumber.get(number.toLowerCase()) ??
    [...new Set(listPossibleOriginals(number))].flatMap((original) => compartmentsByNumber.get(original) ?? []);
}
