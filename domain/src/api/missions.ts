import { z } from 'zod';

import type { LocatedPhoto } from '../flights/photoGroups.ts';

export const MAX_REMOVED_PHOTO_COUNT = 500;

export const photoRemovalSchema = z.object({ keys: z.array(z.string()).max(MAX_REMOVED_PHOTO_COUNT) });

export interface UploadedPhoto extends LocatedPhoto {
  key: string;
  fileName: string;
}
