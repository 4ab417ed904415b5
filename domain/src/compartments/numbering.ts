import { createMessage } from '../i18n/messages.ts';
import type { Compartment } from '../records/compartment.ts';
import { RuleError } from '../RuleError.ts';
import { groupByKey } from '../utils/groupByKey.ts';

export type NumberedCompartment = Pick<Compartment, 'id' | 'number'>;

// At most 15 digits, so that the successor is a safe integer.
const LEADING_INTEGER_PATTERN = /^\d{1,15}(?!\d)/;
const SUFFIX_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const suffixedNumberCache = new WeakMap<readonly NumberedCompartment[], ReadonlyMap<string, string>>();

/** The `count` numbers after the highest one in use. "12a" and "12.1" count as 12. Gaps are not refilled. */
export function findNextNumbers(compartments: readonly Pick<Compartment, 'number'>[], count = 1): string[] {
  const highestNumber = compartments.reduce(
    (highest, { number }) => Math.max(highest, Number(LEADING_INTEGER_PATTERN.exec(number)?.[0] ?? 0)),
    0,
  );
  return Array.from({ length: count }, (_, index) => String(highestNumber + index + 1));
}

/** "1,5" and "1.5" are the same number, as are "2A" and "2a". */
export function normalizeNumber(number: string): string {
  return number.trim().toLowerCase().replaceAll(',', '.');
}

/** The first `count` numbers from `firstNumber` on that none of `compartments` has. */
export function listFreeNumbers(
  compartments: readonly NumberedCompartment[],
  firstNumber: number,
  count: number,
): string[] {
  const usedNumbers = new Set(compartments.map(({ number }) => normalizeNumber(number)));
  const numbers = [];
  for (let number = firstNumber; numbers.length < count; number++) {
    if (!usedNumbers.has(String(number))) numbers.push(String(number));
  }
  return numbers;
}

/** Throws RuleError when `number` is new for `compartment`, and another of `propertyCompartments` has it. */
export function assertNumberAvailable(
  compartment: NumberedCompartment,
  number: string,
  propertyCompartments: readonly NumberedCompartment[],
): void {
  const hasNumber = (other: NumberedCompartment): boolean => normalizeNumber(other.number) === normalizeNumber(number);
  if (hasNumber(compartment) || !propertyCompartments.some((other) => other.id !== compartment.id && hasNumber(other)))
    return;
  const [freeNumber] = findNextNumbers(propertyCompartments);
  throw new RuleError('numberInUse', createMessage('geometry:numberInUse', { number, freeNumber }), 'number');
}

/** a…z, then aa, ab and so on. */
function formatSuffix(index: number): string {
  const { length } = SUFFIX_LETTERS;
  return (index < length ? '' : formatSuffix(Math.floor(index / length) - 1)) + SUFFIX_LETTERS[index % length];
}

/** The groups and their members are in id order, which is the same on every device and survives edits. */
function groupRepeats(compartments: readonly NumberedCompartment[]): NumberedCompartment[][] {
  return [...groupByKey(compartments, ({ number }) => normalizeNumber(number)).values()]
    .filter((group) => group.length > 1)
    .map((group) => group.sort((first, second) => (first.id < second.id ? -1 : 1)))
    .sort(([first], [second]) => (first.id < second.id ? -1 : 1));
}

function createSuffixedNumbers(compartments: readonly NumberedCompartment[]): Map<string, string> {
  const usedNumbers = new Set(compartments.map(({ number }) => normalizeNumber(number)));
  const numberById = new Map<string, string>();
  for (const group of groupRepeats(compartments)) {
    let suffixIndex = 0;
    for (const { id, number } of group) {
      while (usedNumbers.has(normalizeNumber(number) + formatSuffix(suffixIndex))) suffixIndex++;
      usedNumbers.add(normalizeNumber(number) + formatSuffix(suffixIndex));
      numberById.set(id, number + formatSuffix(suffixIndex));
    }
  }
  return numberById;
}

/** By id, the numbers (1a, 1b) that tell repeats apart. Cached by the identity of `propertyCompartments`. */
export function getSuffixedNumbers(propertyCompartments: readonly NumberedCompartment[]): ReadonlyMap<string, string> {
  const numberById = suffixedNumberCache.get(propertyCompartments) ?? createSuffixedNumbers(propertyCompartments);
  suffixedNumberCache.set(propertyCompartments, numberById);
  return numberById;
}

/** The number to show for `compartment`, which is unique among `propertyCompartments`. */
export function getDisplayNumber(
  compartment: NumberedCompartment,
  propertyCompartments: readonly NumberedCompartment[],
): string {
  return getSuffixedNumbers(propertyCompartments).get(compartment.id) ?? compartment.number;
}

/** `compartments` with their display numbers. The result is for display only: saving it would store the suffixes. */
export function applyDisplayNumbers<Item extends NumberedCompartment>(
  compartments: readonly Item[],
  propertyCompartments: readonly NumberedCompartment[] = compartments,
): Item[] {
  return compartments.map((compartment) => {
    const number = getDisplayNumber(compartment, propertyCompartments);
    return number === compartment.number ? compartment : { ...compartment, number };
  });
}

/** By id, the next free numbers for all but the first compartment of each repeated number. */
export function assignUniqueNumbers(propertyCompartments: readonly NumberedCompartment[]): Map<string, string> {
  const repeats = groupRepeats(propertyCompartments).flatMap((group) => group.slice(1));
  const numbers = findNextNumbers(propertyCompartments, repeats.length);
  return new Map(repeats.map(({ id }, index) => [id, numbers[index]]));
}
