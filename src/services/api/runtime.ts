import type { AxiosAdapter } from 'axios';

/** The JavaScript globals on which the data layer's timing and transport depend. */
export interface Runtime {
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
  createSocket(url: string): WebSocket;
  /** Defaults to the adapter that axios selects for the platform. */
  httpAdapter?: AxiosAdapter;
}

export const systemRuntime: Runtime = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  createSocket: (url) => new WebSocket(url),
};

/** Resolves early when `signal` aborts. */
export function waitForDelay(runtime: Runtime, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = runtime.startTimer(delayMs, endDelay);
    function endDelay(): void {
      cancelTimer();
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
    signal?.addEventListener('abort', endDelay);
  });
}
