import compression from 'compression';
import { constants } from 'node:zlib';

// Coordinates compress little better at higher levels, which take several times as long.
export const compressReply = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
