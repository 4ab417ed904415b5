/** Resolves in a later macrotask, so that rendering and touches are handled during a long loop. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
