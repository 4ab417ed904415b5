import type { AxiosRequestConfig } from 'axios';

import type { DownloadOptions, UploadOptions } from '../../services/api/fileTransfers.ts';
import type { AppThunk } from './storeTypes.ts';

/** Resolves to the reply's body. Like the transfers below, it renews the token and rejects with ApiError. */
export function requestJson<Reply>(config: AxiosRequestConfig): AppThunk<Promise<Reply>> {
  return async (_dispatch, _getState, { apiClient }) => (await apiClient.request<Reply>(config)).data;
}

export function uploadFile<Reply>(options: UploadOptions): AppThunk<Promise<Reply>> {
  return (_dispatch, _getState, { transferClient }) => transferClient.uploadFile<Reply>(options);
}

/** Resolves to 200 when the file was written, or to 204. */
export function downloadFile(options: DownloadOptions): AppThunk<Promise<number>> {
  return (_dispatch, _getState, { transferClient }) => transferClient.downloadFile(options);
}
