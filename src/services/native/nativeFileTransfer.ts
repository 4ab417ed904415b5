import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../../types/fileServices.ts';
import { keepScreenAwake } from './keepScreenAwake.ts';
import { getStoredFile, writeAtomically } from './nativeFileStore.ts';

// A download reports a status outside 2xx only in its error's message, and a 204 only as an empty file.
const STATUS_PATTERN = /response has status:? (\d{3})/;

export const nativeFileTransfer: FileTransfer = {
  uploadFile({ url, headers, source, mimeType, fields, onProgress, signal }) {
    const file = typeof source === 'string' ? getStoredFile(source) : new File(source.uri);
    const upload = file.upload(url, {
      // iOS defers a background session's upload at its discretion during background sync, past the stall timeout.
      sessionType: 'foreground',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      mimeType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent, totalBytes),
    });
    return keepScreenAwake(upload);
  },

  async downloadFile({ url, headers, path, signal }) {
    let status = 200;
    try {
      await writeAtomically(path, async (temporaryFile) => {
        const { size } = await keepScreenAwake(File.downloadFileAsync(url, temporaryFile, { headers, signal }));
        if (size > 0) return;
        status = 204;
        temporaryFile.delete();
      });
    } catch (error) {
      const match = STATUS_PATTERN.exec(String(error));
      if (!match) throw error;
      status = Number(match[1]);
    }
    return { status };
  },
};
