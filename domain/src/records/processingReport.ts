import { z } from 'zod';

import type { Message } from '../i18n/messages.ts';

export const processingReportSchema = z.object({
  quality: z.enum(['aligned', 'approximate']),
  photoCount: z.number(),
  usedPhotoCount: z.number(),
  /** Ground size of a photo pixel or of a tile pixel, whichever is larger. */
  resolutionM: z.number(),
  /** Median distance between the adjusted camera positions and their GPS tags; null when placed by GPS alone. */
  gpsResidualM: z.number().nullable(),
  /** Whether the surface GeoTIFF exists. Results of release 1.0.0 have none. */
  hasSurface: z.boolean().optional(),
  /** For the pilot: why the photos could not be aligned, and how to fly again. Null when aligned. */
  qualityMessage: z.string().nullable(),
  /** The translatable form of `qualityMessage`. */
  qualityDetail: z.custom<Message>().optional(),
});

export type ProcessingReport = z.output<typeof processingReportSchema>;
