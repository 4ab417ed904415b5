import type { FileTransfer, UploadRequest } from '../../types/fileServices.ts';
import { parseJson } from '../../utils/parseJson.ts';
import { createConnectionError, createResponseError } from './ApiError.ts';
import type { Runtime } from './runtime.ts';
import type { TokenManager } from './tokenManager.ts';

const STALL_TIMEOUT_MS = 30_000;
const DEFAULT_REPLY_TIMEOUT_MS = 300_000;
const DEFAULT_DOWNLOAD_TIMEOUT_MS = 120_000;

export interface UploadOptions extends Omit<UploadRequest, 'headers'> {
  /** Time allowed between the last byte sent and the reply. */
  replyTimeoutMs?: number;
}

export interface DownloadOptions {
  url: string;
  path: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Authenticated transfers. `url` is relative to the API address. Both calls reject with ApiError. */
export interface TransferClient {
  /** Resolves to the parsed JSON reply. */
  uploadFile<Reply>(options: UploadOptions): Promise<Reply>;
  /** Resolves to 200 when the file was written, or to 204. */
  downloadFile(options: DownloadOptions): Promise<number>;
}

type Transfer<Response> = (
  request: { headers: Record<string, string>; signal: AbortSignal },
  restartTimeout: (timeoutMs: number) => void,
) => Promise<Response>;

export function createTransferClient(
  apiUrl: string,
  fileTransfer: FileTransfer,
  runtime: Runtime,
  tokenManager: TokenManager,
  commonHeaders: Record<string, string>,
): TransferClient {
  async function attemptTransfer<Response>(
    transfer: Transfer<Response>,
    token: string,
    signal?: AbortSignal,
  ): Promise<Response> {
    if (signal?.aborted) throw createConnectionError();
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    let cancelTimeout = (): void => undefined;
    signal?.addEventListener('abort', abortTransfer);
    try {
      return await transfer(
        { headers: { ...commonHeaders, Authorization: `Bearer ${token}` }, signal: controller.signal },
        (timeoutMs) => {
          cancelTimeout();
          cancelTimeout = runtime.startTimer(timeoutMs, abortTransfer);
        },
      );
    } catch {
      throw createConnectionError();
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abortTransfer);
    }
  }

  async function runTransfer<Response extends { status: number }>(
    transfer: Transfer<Response>,
    signal?: AbortSignal,
  ): Promise<Response> {
    const token = await tokenManager.getAccessToken();
    const response = await attemptTransfer(transfer, token, signal);
    if (response.status !== 401) return response;
    return attemptTransfer(transfer, await tokenManager.getAccessToken(token), signal);
  }

  return {
    async uploadFile<Reply>({
      url,
      signal,
      onProgress,
      replyTimeoutMs = DEFAULT_REPLY_TIMEOUT_MS,
      ...file
    }: UploadOptions) {
      const { status, body } = await runTransfer((request, restartTimeout) => {
        restartTimeout(STALL_TIMEOUT_MS);
        return fileTransfer.uploadFile({
          ...file,
          ...request,
          url: apiUrl + url,
          onProgress(sentBytes, totalBytes) {
            restartTimeout(sentBytes < totalBytes ? STALL_TIMEOUT_MS : replyTimeoutMs);
            onProgress?.(sentBytes, totalBytes);
          },
        });
      }, signal);
      const reply = parseJson(body);
      if (status >= 300 || reply === undefined) throw createResponseError(status, reply);
      return reply as Reply;
    },
    async downloadFile({ url, path, signal, timeoutMs = DEFAULT_DOWNLOAD_TIMEOUT_MS }) {
      const { status } = await runTransfer((request, restartTimeout) => {
        restartTimeout(timeoutMs);
        return fileTransfer.downloadFile({ ...request, url: apiUrl + url, path });
      }, signal);
      if (status !== 200 && status !== 204) throw createResponseError(status);
      return status;
    },
  };
}
