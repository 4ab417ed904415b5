import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from './HttpError.ts';

const MINUTE_SECONDS = 60;

// One address can spend only 40 of an account's 100 hourly attempts, so it cannot lock the account's owner out.
const RATE_LIMITS = {
  passwordByAccountAndAddress: { points: 10, duration: 15 * MINUTE_SECONDS },
  passwordByAddress: { points: 500, duration: 15 * MINUTE_SECONDS },
  passwordByAccount: { points: 100, duration: 60 * MINUTE_SECONDS },
  signupByAddress: { points: 2_000, duration: 60 * MINUTE_SECONDS },
  invitationCodeByEmail: { points: 10, duration: 15 * MINUTE_SECONDS },
};

export type RateLimiters = Record<keyof typeof RATE_LIMITS, RateLimiterAbstract>;

export function createRateLimiters(
  createLimiter: (limit: { keyPrefix: string; points: number; duration: number }) => RateLimiterAbstract,
): RateLimiters {
  const entries = Object.entries(RATE_LIMITS).map(([name, limit]) => [
    name,
    createLimiter({ keyPrefix: name, ...limit }),
  ]);
  return Object.fromEntries(entries) as RateLimiters;
}

/** Counts an attempt, and throws 429 past the limit. Returns a function that takes the attempt back. */
export async function consumeAttempt(limiter: RateLimiterAbstract, key: string): Promise<() => Promise<unknown>> {
  const refundAttempt = (): Promise<unknown> => limiter.reward(key);
  try {
    await limiter.consume(key);
    return refundAttempt;
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    // A refused attempt tests nothing. Counting it would let a burst of valid sign-ins block the rest of the window.
    await refundAttempt();
    const waitSeconds = Math.ceil(error.msBeforeNext / 1000);
    const message = createMessage('server:rateLimited', { minutes: Math.ceil(waitSeconds / MINUTE_SECONDS) });
    throw new HttpError(429, 'rateLimited', message, { 'Retry-After': String(waitSeconds) });
  }
}
