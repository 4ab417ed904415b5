import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileStore } from '../../types/fileServices.ts';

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

export const nativeFileStore: FileStore = {
  writeBytes: (path, bytes) => writeAtomically(path, (temporaryFile) => temporaryFile.write(bytes)),
  importFile: (source, path) => copyToPath(source.uri, path),

  async importAsset(assetModule, path) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    await copyToPath(asset.localUri ?? asset.uri, path);
  },

  // File.slice() would load the whole file.
  async readHead(source, byteCount) {
    const handle = new File(source.uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async readImageDataUri(path, widthPx) {
    const context = ImageManipulator.manipulate(getStoredUri(path)).resize({ width: widthPx });
    const image = await context.renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    context.release();
    image.release();
    return `data:image/jpeg;base64,${base64}`;
  },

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

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  getImageUri: async (path) => getStoredUri(path),
  // Paths.join would percent-encode the braces of the placeholders.
  getMapUrl: (pathTemplate) => `${Paths.document.uri}${pathTemplate}`,
};
