import compression from 'compression';
import { constants } from 'node:zlib';

// Every chunk is one round trip to the thread pool.
const CHUNK_BYTES = 256 * 1024;

// Coordinates compress little better at higher levels, which take several times as long.
export const compressReply = compression({
  chunkSize: CHUNK_BYTES,
  level: constants.Z_BEST_SPEED,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
