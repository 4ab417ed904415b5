import { isWgs84Position } from '../geometry/geometrySchemas.ts';
import { createMessage, type Message } from '../i18n/messages.ts';

export type LocationRejection = 'missing' | 'zeroed' | 'outOfRange';

type PhotoLocation =
  | { isValid: true; latitude: number; longitude: number }
  | { isValid: false; reason: LocationRejection; message: Message };

function rejectLocation(reason: LocationRejection): PhotoLocation {
  return { isValid: false, reason, message: createMessage(`flightRules:location.${reason}`) };
}

/** Checks the decimal degrees that exifr reports. Android redacts a tag to 0/0 rationals, which parse as NaN. */
export function checkPhotoLocation(
  tags: { latitude?: unknown; longitude?: unknown } | null | undefined,
): PhotoLocation {
  const { latitude, longitude } = tags ?? {};
  if (typeof latitude !== 'number' || typeof longitude !== 'number') return rejectLocation('missing');
  if (Number.isNaN(latitude) || Number.isNaN(longitude) || (latitude === 0 && longitude === 0)) {
    return rejectLocation('zeroed');
  }
  if (!isWgs84Position([longitude, latitude])) return rejectLocation('outOfRange');
  return { isValid: true, latitude, longitude };
}
