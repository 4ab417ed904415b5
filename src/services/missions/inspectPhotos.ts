import './polyfillUserAgent.ts';

// The default build has a dynamic import that Hermes cannot compile.
import { parse as parseTags } from 'exifr/dist/lite.esm.js';

import { cameraTimeSchema, type LocatedPhoto } from '@latvus/domain/flights/photoGroups.ts';
import { checkPhotoLocation, type LocationRejection } from '@latvus/domain/flights/photoLocation.ts';
import { MAX_PHOTO_BYTES } from '@latvus/domain/limits.ts';
import { runConcurrently } from '@latvus/domain/utils/runConcurrently.ts';

import type { FileStore, PickedFile } from '../../types/fileServices.ts';
import { getFileIdentity } from '../../utils/fileIdentity.ts';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop.ts';

export type PhotoRejection = LocationRejection | 'tooLarge' | 'notJpeg' | 'unreadable';

export type InspectedPhoto = { file: PickedFile } & (
  ({ rejection: null } & LocatedPhoto) | { rejection: PhotoRejection }
);

type HeadReader = Pick<FileStore, 'readHead'>;

const HEAD_BYTE_COUNT = 256 * 1024;
const PARALLEL_READ_COUNT = 4;

async function inspectPhoto(fileStore: HeadReader, file: PickedFile): Promise<InspectedPhoto> {
  if (file.sizeBytes > MAX_PHOTO_BYTES) return { file, rejection: 'tooLarge' };
  try {
    const head = await fileStore.readHead(file, HEAD_BYTE_COUNT);
    if (head[0] !== 0xff || head[1] !== 0xd8) return { file, rejection: 'notJpeg' };
    const tags = await parseTags(head, { reviveValues: false });
    const location = checkPhotoLocation(tags);
    if (!location.isValid) return { file, rejection: location.reason };
    const takenAt = cameraTimeSchema.parse(tags?.DateTimeOriginal);
    return { file, rejection: null, position: [location.longitude, location.latitude], takenAt };
  } catch {
    return { file, rejection: 'unreadable' };
  }
}

/** Returns `previousPhotos` with `files` added, reading only each file's head. A file picked again counts once. */
export async function inspectPhotos(
  fileStore: HeadReader,
  files: readonly PickedFile[],
  previousPhotos: readonly InspectedPhoto[],
  onProgress: (fraction: number) => void,
): Promise<InspectedPhoto[]> {
  const photos = new Map(previousPhotos.map((photo) => [getFileIdentity(photo.file), photo]));
  let inspectedCount = 0;
  await runConcurrently(files, PARALLEL_READ_COUNT, async (file) => {
    const photo = await inspectPhoto(fileStore, file);
    // A valid copy wins, because one picker may redact the GPS tag that another keeps.
    if (photos.get(getFileIdentity(file))?.rejection !== null) photos.set(getFileIdentity(file), photo);
    onProgress(++inspectedCount / files.length);
    // A phone reads the head synchronously; a macrotask lets the progress render between files.
    await yieldToEventLoop();
  });
  return [...photos.values()];
}
