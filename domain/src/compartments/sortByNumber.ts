import type { Compartment } from '../records/compartment.ts';

/** Returns a copy in natural order: 2, 2a, 10. Sort keys avoid Intl.Collator, a native call per comparison on Hermes. */
export function sortByNumber<Item extends Pick<Compartment, 'number'>>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: item.number.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0')) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
