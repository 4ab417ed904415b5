import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileStore } from '../../types/fileServices.ts';
import { keepScreenAwake } from './keepScreenAwake.ts';

/** Where the Expo modules write in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Resolved on every call, because iOS moves the app's container when the app is updated. */
function getStoredUri(path: string): string {
  // Paths.join leaves these characters unescaped, and java.net.URI rejects them.
  return Paths.join(Paths.document, path).replace(/[[\]^|]/g, encodeURIComponent);
}

export function getStoredFile(path: string): File {
  return new File(getStoredUri(path));
}

/** Lets `writeFile` fill a temporary file, and moves that to `path` unless `writeFile` deleted it. */
export async function writeAtomically(path: string, writeFile: (temporaryFile: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
  try {
    await writeFile(temporaryFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  if (!temporaryFile.exists) return;
  const destination = getStoredFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(destination, { overwrite: true });
}

function copyToPath(sourceUri: string, path: string): Promise<void> {
  return writeAtomically(path, (temporaryFile) => new File(sourceUri).copy(temporaryFile));
}

// File.slice() would load the whole file.
async function readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const nativeFileStore: FileStore = {
  writeBytes: (path, bytes) => writeAtomically(path, (temporaryFile) => temporaryFile.write(bytes)),

  async importFile({ uri }, path) {
    await keepScreenAwake(copyToPath(uri, path));
    if (uri.startsWith(Paths.cache.uri)) await deleteAsync(uri, { idempotent: true });
  },

  async importAsset(assetModule, path) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    await copyToPath(asset.localUri ?? asset.uri, path);
  },

  // On Android the garbage collector can close the descriptor of a content URI during the read.
  readHead: ({ uri }, byteCount) => readFirstBytes(uri, byteCount).catch(() => readFirstBytes(uri, byteCount)),

  async readImageDataUri(path, widthPx) {
    const context = ImageManipulator.manipulate(getStoredUri(path)).resize({ width: widthPx });
    const image = await context.renderAsync();
    const { base64, uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    context.release();
    image.release();
    await deleteAsync(uri, { idempotent: true });
    return `data:image/jpeg;base64,${base64}`;
  },

  readBase64: (path) => getStoredFile(path).base64(),

  hasFile: async (path) => getStoredFile(path).exists,

  async listDirectory(path) {
    const directory = new Directory(getStoredUri(path));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  // Directory.delete() and Directory.size would visit every tile of an offline map on the JavaScript thread.
  deletePath: (path) => deleteAsync(getStoredUri(path), { idempotent: true }),

  async getDirectorySizeBytes(path) {
    const info = await getInfoAsync(getStoredUri(path));
    return info.exists ? info.size : 0;
  },

  async deleteTemporaryFiles(minAgeMs) {
    const directories = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    const entries = [
      ...directories.flatMap((directory) => (directory.exists ? directory.list() : [])),
      ...Paths.cache.list().filter(({ name }) => /\.(pdf|partial)$/.test(name)),
    ];
    for (const entry of entries) {
      const isRecent = minAgeMs > 0 && Date.now() - (entry.info().modificationTime ?? 0) < minAgeMs;
      if (!isRecent) await deleteAsync(entry.uri, { idempotent: true });
    }
  },

  // On iOS, Paths.availableDiskSpace leaves out the space that the system frees on demand.
  getFreeSpaceBytes: getFreeDiskStorageAsync,
  getImageUri: async (path) => getStoredUri(path),
  // Paths.join would percent-encode the braces of the placeholders.
  getMapUrl: (pathTemplate) => `${Paths.document.uri}${pathTemplate}`,
};
