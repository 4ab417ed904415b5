import { expect, onTestFinished, test, vi } from 'vitest';

import { PositionMonitor } from './PositionMonitor.ts';

test('a fix is no position 30 s after it arrived', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const watchPosition = vi.fn();
  const monitor = new PositionMonitor({ getPermission: async () => 'granted', watchPosition });
  monitor.addConsumer();
  await vi.advanceTimersByTimeAsync(0);
  const [reportFix] = watchPosition.mock.lastCall;
  const fix = { position: [24, 60], accuracyM: 4, timestampMs: 0 };

  for (const [elapsedMs, expectedFix] of [
    [29_000, fix],
    [29_000, fix],
    [35_000, null],
    [0, fix],
  ]) {
    reportFix(fix);
    vi.advanceTimersByTime(elapsedMs);
    expect(monitor.state.getValue()).toEqual({ permission: 'granted', fix: expectedFix });
  }
});
