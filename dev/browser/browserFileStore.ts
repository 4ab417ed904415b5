import { Asset } from 'expo-asset';
import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore, PickedFile } from '../../src/types/fileServices.ts';

export const FILE_PROTOCOL = 'latvus-file';

const blobStore = createStore('latvus-files', 'files');

function createDirectoryRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function findBlob(path: string): Promise<Blob | undefined> {
  return get<Blob>(path, blobStore);
}

export async function readBlob(source: string | PickedFile): Promise<Blob> {
  if (typeof source !== 'string') return fetchBlob(source.uri);
  const blob = await findBlob(source);
  if (!blob) throw new Error(`No file at path ${source}`);
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, blobStore);
}

async function readImageDataUri(path: string, widthPx: number): Promise<string> {
  const bitmap = await createImageBitmap(await readBlob(path), { resizeWidth: widthPx, resizeQuality: 'high' });
  const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width, height: bitmap.height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

async function listDirectory(path: string): Promise<string[]> {
  const filePaths = await blobStore('readonly', (store) =>
    promisifyRequest(store.getAllKeys(createDirectoryRange(path))),
  );
  return [
    ...new Set(
      filePaths.map(
        (filePath) =>
          String(filePath)
            .slice(path.length + 1)
            .split('/')[0],
      ),
    ),
  ];
}

export const browserFileStore: FileStore = {
  writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
  importFile: async (source, path) => writeBlob(path, await readBlob(source)),
  importAsset: async (assetModule, path) => writeBlob(path, await fetchBlob(Asset.fromModule(assetModule).uri)),
  readHead: async (source, byteCount) =>
    new Uint8Array(await (await readBlob(source)).slice(0, byteCount).arrayBuffer()),
  readImageDataUri,
  async readBase64(path) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  hasFile: async (path) => (await findBlob(path)) !== undefined,
  listDirectory,
  deletePath: (path) =>
    blobStore('readwrite', (store) => {
      store.delete(path);
      store.delete(createDirectoryRange(path));
      return promisifyRequest(store.transaction);
    }),
  getDirectorySizeBytes: async (path) => {
    const blobs = await blobStore('readonly', (store) =>
      promisifyRequest<Blob[]>(store.getAll(createDirectoryRange(path))),
    );
    return blobs.reduce((sizeBytes, blob) => sizeBytes + blob.size, 0);
  },
  deleteTemporaryFiles: async () => undefined,
  getFreeSpaceBytes: async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getImageUri: async (path) => URL.createObjectURL(await readBlob(path)),
  getMapUrl: (pathTemplate) => `${FILE_PROTOCOL}://${pathTemplate}`,
};
