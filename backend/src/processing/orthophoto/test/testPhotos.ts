import sharp from 'sharp';

import { createExifTags } from '../../../../../dev/demoForest/survey/exifTags.ts';
import { createRandom } from '../math/createRandom.ts';
import type { Photo } from '../photos/photoMetadata.ts';

export function createGpsTags(longitude: number, latitude: number) {
  const { GPSAltitude, ...IFD3 } =
    createExifTags({ longitude, latitude, altitudeM: 0, takenAt: new Date(0) }).IFD3 ?? {};
  return { IFD3 };
}

/** Position `index` of five flight lines, about 30 m apart in both directions. */
export function getGridPosition(index: number): [number, number] {
  return [24.5 + 0.0005 * Math.floor(index / 5), 60.3 + 0.00025 * (index % 5)];
}

/** Blobs of about 8 px, which are different for each `seed`. */
export function createTexture(seed: number, widthPx = 480, heightPx = 320) {
  const getRandom = createRandom(1_000_003 + 7919 * seed);
  const raw = { width: widthPx / 8, height: heightPx / 8, channels: 3 } as const;
  const pixels = Uint8Array.from({ length: raw.width * raw.height * 3 }, () => 256 * getRandom());
  return sharp(pixels, { raw }).resize(widthPx, heightPx);
}

export function createFlatImage(width = 64, height = 48, background = '#3c783c') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createFlatPhoto(position: [number, number], width?: number, height?: number) {
  return createFlatImage(width, height)
    .withExif(createGpsTags(...position))
    .jpeg()
    .toBuffer();
}

/** Replaces the second half of `jpeg` with invalid Huffman codes and an end marker. */
export function corruptSecondHalf(jpeg: Buffer): Buffer {
  return Buffer.concat([jpeg.subarray(0, jpeg.length / 2), Buffer.from(`00${'ff00'.repeat(1000)}ffd9`, 'hex')]);
}

/** Metadata of a photo at a grid position that has no other tags. */
export function createPhoto(index: number, fields?: Partial<Photo>): Photo {
  const [longitude, latitude] = getGridPosition(index);
  const tags = {
    altitudeM: null,
    relativeAltitudeM: null,
    focalRatio: null,
    headingDeg: null,
    takenAt: null,
    cameraModel: '',
  };
  return {
    ...tags,
    id: `${index}`,
    fileName: `${index}.jpg`,
    filePath: '',
    widthPx: 1600,
    heightPx: 1200,
    longitude,
    latitude,
    ...fields,
  };
}
