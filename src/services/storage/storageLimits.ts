/** Offline maps and flight photos leave this much free, so that they cannot make a save of field work fail. */
export const RESERVED_BYTES = 100_000_000;

// A UTF-16 code unit takes at most 3 bytes, so a row stays under 1.5 MB. Android cannot read a row over about 2 MB.
export const MAX_ROW_LENGTH = 480_000;
// AsyncStorage.multiGet takes time quadratic in the number of keys.
export const READ_BATCH_SIZE = 250;
