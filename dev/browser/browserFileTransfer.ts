import axios from 'axios';

import type { FileTransfer } from '../../src/types/fileServices.ts';
import { readBlob, writeBlob } from './browserFileStore.ts';

export const browserFileTransfer: FileTransfer = {
  async uploadFile({ url, headers, source, mimeType, fields, onProgress, signal }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    const fileName = typeof source === 'string' ? source.slice(source.lastIndexOf('/') + 1) : source.name;
    form.append('file', new File([await readBlob(source)], fileName, { type: mimeType }));
    const { status, data } = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total }) => onProgress?.(loaded, total ?? loaded),
    });
    return { status, body: data };
  },

  async downloadFile({ url, headers, path, signal }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (response.status === 200) await writeBlob(path, await response.blob());
    return { status: response.status };
  },
};
