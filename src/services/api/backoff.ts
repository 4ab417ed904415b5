/** Doubles `baseDelayMs` for each failure after the first. Jitter keeps clients from retrying at the same instant. */
export function calculateBackoffMs(failureCount: number, baseDelayMs: number, maxDelayMs = Infinity): number {
  return Math.min(baseDelayMs * 2 ** (failureCount - 1), maxDelayMs) * (0.5 + Math.random() / 2);
}
