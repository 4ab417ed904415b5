import exifr from 'exifr';
import sharp from 'sharp';
import { z } from 'zod';

import { cameraTimeSchema } from '@latvus/domain/flights/photoGroups.ts';
import { checkPhotoLocation } from '@latvus/domain/flights/photoLocation.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { decodeFirstPixel, decodePhoto, type ImageSize, limitSize } from './decodePhoto.ts';
import { isCompleteBaselineJpeg } from './jpegScan.ts';
import type { PhotoMetadata } from './photoMetadata.ts';

const MAX_MEGAPIXELS = 120;
const FULL_FRAME_WIDTH_MM = 36;

function createTagSchema(min: number, max: number): z.ZodType<number | null> {
  return z.number().min(min).max(max).nullable().catch(null);
}

const tagsSchema = z.object({
  GPSAltitude: createTagSchema(0, 10_000),
  GPSAltitudeRef: z.coerce.number().catch(0),
  RelativeAltitude: createTagSchema(10, 1000),
  FocalLengthIn35mmFormat: createTagSchema(10, 200),
  GimbalYawDegree: createTagSchema(-360, 360),
  GimbalPitchDegree: createTagSchema(-135, 90),
  Yaw: createTagSchema(-360, 360),
  GPSImgDirection: createTagSchema(0, 360),
  DateTimeOriginal: cameraTimeSchema,
  Model: z
    .string()
    .transform((text) => text.replace(/[^ -~]/g, '').slice(0, 64))
    .catch(''),
});

function rejectDamagedPhoto(): never {
  throw new RuleError('damagedPhoto', createMessage('flightRules:photo.damaged'));
}

async function assertDecodable(filePath: string, size: ImageSize): Promise<void> {
  if (await isCompleteBaselineJpeg(filePath)) {
    // One pixel tests the tables. Damage within the scan fails no later decoding, and `decodeCheckedPhoto` reports it.
    await decodeFirstPixel(filePath, { failOn: 'error' });
  } else {
    // The small size lets libjpeg skip all but the entropy decoding.
    await decodePhoto(filePath, limitSize(size, 64), { failOn: 'error' });
  }
}

async function readVerifiedSize(filePath: string): Promise<ImageSize> {
  const { format, autoOrient } = await sharp(filePath).metadata().catch(rejectDamagedPhoto);
  if (format !== 'jpeg') throw new RuleError('unsupportedPhoto', createMessage('flightRules:photo.notJpeg'));
  const size = { widthPx: autoOrient.width, heightPx: autoOrient.height };
  if (size.widthPx * size.heightPx > MAX_MEGAPIXELS * 1e6) {
    throw new RuleError(
      'unsupportedPhoto',
      createMessage('flightRules:photo.tooManyPixels', { maxMegapixels: MAX_MEGAPIXELS }),
    );
  }
  await assertDecodable(filePath, size).catch(rejectDamagedPhoto);
  return size;
}

/** Throws a RuleError for a file that is not a complete JPEG with a GPS position. */
export async function inspectPhoto(filePath: string): Promise<PhotoMetadata> {
  const size = await readVerifiedSize(filePath);
  const rawTags = await exifr.parse(filePath, { xmp: true, reviveValues: false }).catch(() => undefined);
  const location = checkPhotoLocation(rawTags);
  if (!location.isValid) throw new RuleError('photoWithoutGps', location.message);

  const tags = tagsSchema.parse(rawTags);
  return {
    ...size,
    longitude: location.longitude,
    latitude: location.latitude,
    altitudeM: tags.GPSAltitude && tags.GPSAltitude * (tags.GPSAltitudeRef === 1 ? -1 : 1),
    relativeAltitudeM: tags.RelativeAltitude,
    focalRatio: tags.FocalLengthIn35mmFormat && tags.FocalLengthIn35mmFormat / FULL_FRAME_WIDTH_MM,
    headingDeg: tags.GimbalYawDegree ?? tags.Yaw ?? tags.GPSImgDirection,
    // Some drones write 0, which would be the horizon, whatever the gimbal does.
    pitchDeg: tags.GimbalPitchDegree ? tags.GimbalPitchDegree + 90 : null,
    takenAt: tags.DateTimeOriginal,
    cameraModel: tags.Model,
  };
}
