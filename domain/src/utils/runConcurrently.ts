/**
 * Calls `processItem` for each item, at most `concurrency` at a time, reading `items` lazily. After the first failure
 * no further item starts, and that error is thrown once the running calls have settled.
 */
export async function runConcurrently<Item>(
  items: Iterable<Item>,
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const iterator = items[Symbol.iterator]();
  const errors: unknown[] = [];
  async function consumeItems(): Promise<void> {
    try {
      for (let next = iterator.next(); !next.done && errors.length === 0; next = iterator.next()) {
        await processItem(next.value);
      }
    } catch (error) {
      errors.push(error);
    }
  }
  await Promise.all(Array.from({ length: concurrency }, consumeItems));
  if (errors.length > 0) throw errors[0];
}
