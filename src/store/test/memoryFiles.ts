/** A PickedFile whose `uri` holds its bytes. */
export function createPickedFile(name, bytes, mimeType = 'image/jpeg') {
  return { uri: Buffer.from(bytes).toString('base64'), name, sizeBytes: bytes.length, mimeType };
}

function readPickedFile({ uri }) {
  return Buffer.from(uri, 'base64');
}

export function createMemoryFileStore(bytesByPath) {
  const listPaths = (directory) => [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    writeBytes: async (path, bytes) => void bytesByPath.set(path, bytes),
    importFile: async (source, path) => void bytesByPath.set(path, readPickedFile(source)),
    readHead: async (source, byteCount) => readPickedFile(source).subarray(0, byteCount),
    readBase64: async (path) => Buffer.from(bytesByPath.get(path)).toString('base64'),
    hasFile: async (path) => bytesByPath.has(path),
    listDirectory: async (directory) => [
      ...new Set(listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0])),
    ],
    deletePath: async (path) => [path, ...listPaths(path)].forEach((filePath) => bytesByPath.delete(filePath)),
    getDirectorySizeBytes: async (directory) =>
      listPaths(directory).reduce((sum, path) => sum + bytesByPath.get(path).length, 0),
    deleteTemporaryFiles: async () => undefined,
    getFreeSpaceBytes: async () => 10e9,
    getImageUri: async (path) => `file:///${path}`,
    getMapUrl: (pathTemplate) => `file:///${pathTemplate}`,
  };
}

export function createFetchFileTransfer(bytesByPath) {
  return {
    async uploadFile({ url, headers, signal, source, mimeType, fields }) {
      const [bytes, fileName] =
        typeof source === 'string'
          ? [bytesByPath.get(source), source.split('/').at(-1)]
          : [readPickedFile(source), source.name];
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', new Blob([bytes], { type: mimeType }), fileName);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ url, headers, signal, path }) {
      const response = await fetch(url, { headers, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status === 200) bytesByPath.set(path, bytes);
      return { status: response.status };
    },
  };
}
