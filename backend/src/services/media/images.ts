import sharp from 'sharp';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { createTeamLimiter } from '../../platform/createTeamLimiter.ts';
import { disableUltraHdrLoader } from '../../platform/disableUltraHdrLoader.ts';
import { HttpError } from '../../platform/HttpError.ts';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp']);
const MAX_THUMBNAIL_SIZE_PX = 2048;
const DECODE_CHECK_SIZE_PX = 64;

disableUltraHdrLoader();

/** sharp decodes on libuv's four threads, which token checks, files and compression also need. */
export const decodeLimiter = createTeamLimiter(2, 3);

/** Reads the type from the file's content. Throws 415 for anything but JPEG, PNG and WebP. */
export async function detectPhotoContentType(path: string): Promise<string> {
  const metadata = await sharp(path, { failOn: 'none' })
    .metadata()
    .catch(() => null);
  if (!metadata || !PHOTO_FORMATS.has(metadata.format)) {
    throw new HttpError(415, 'notImage', createMessage('server:notImage'));
  }
  return `image/${metadata.format}`;
}

export async function assertPhotoDecodes(path: string): Promise<void> {
  try {
    await sharp(path, { failOn: 'truncated' })
      .resize(DECODE_CHECK_SIZE_PX, DECODE_CHECK_SIZE_PX, { fit: 'fill' })
      .raw()
      .toBuffer();
  } catch {
    throw new HttpError(422, 'corruptImage', createMessage('server:corruptImage'));
  }
}

/** Returns an upright JPEG without metadata, at most `widthPx` wide. */
export function createThumbnail(path: string, widthPx: number): Promise<Buffer> {
  return sharp(path, { failOn: 'none' })
    .autoOrient()
    .resize(Math.min(widthPx, MAX_THUMBNAIL_SIZE_PX), 2 * MAX_THUMBNAIL_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
