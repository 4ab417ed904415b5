/** Offline maps and flight photos leave this much free, so that they cannot make a save of field work fail. */
export const RESERVED_BYTES = 100_000_000;
