/** Items whose key is null or undefined are left out. Map.groupBy is not available on Hermes. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | null | undefined,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null || key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
