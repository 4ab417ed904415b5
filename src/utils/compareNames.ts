// On Hermes, String.prototype.localeCompare constructs a native collator for every comparison.
const collator = new Intl.Collator();

export function compareNames(first: { name: string }, second: { name: string }): number {
  return collator.compare(first.name, second.name);
}
