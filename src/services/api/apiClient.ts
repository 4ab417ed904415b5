import axios, { type AxiosError, type AxiosInstance, isAxiosError } from 'axios';

import { parseJson } from '../../utils/parseJson.ts';
import { createConnectionError, createResponseError } from './ApiError.ts';
import type { Runtime } from './runtime.ts';
import type { TokenManager } from './tokenManager.ts';

export const REQUEST_TIMEOUT_MS = 30_000;

const BEARER_PREFIX = 'Bearer ';

function throwApiError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  // A response with a 2xx status belongs to an error when the connection dropped during its body.
  if (!error.response || error.response.status < 300) throw createConnectionError();
  const { status, data } = error.response;
  throw createResponseError(status, data instanceof ArrayBuffer ? parseJson(new TextDecoder().decode(data)) : data);
}

function createBaseClient(apiUrl: string, { httpAdapter }: Runtime): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
    // A captive portal answers 200 with HTML, which must fail instead of being returned as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

/** A client for the calls that need no token. It rejects with ApiError. */
export function createPublicClient(apiUrl: string, runtime: Runtime): AxiosInstance {
  const client = createBaseClient(apiUrl, runtime);
  client.interceptors.response.use(undefined, throwApiError);
  return client;
}

/** A client that sends the access token, and after a 401 renews it and repeats the request once. */
export function createApiClient(
  apiUrl: string,
  runtime: Runtime,
  tokenManager: TokenManager,
  commonHeaders: Record<string, string>,
): AxiosInstance {
  const client = createBaseClient(apiUrl, runtime);
  const retryClient = createPublicClient(apiUrl, runtime);
  client.interceptors.request.use(async (config) => {
    config.headers.set(commonHeaders).setAuthorization(BEARER_PREFIX + (await tokenManager.getAccessToken()));
    return config;
  });
  client.interceptors.response.use(undefined, async (error: AxiosError) => {
    if (error.response?.status !== 401 || !error.config) return throwApiError(error);
    const { headers } = error.config;
    const rejectedToken = String(headers.getAuthorization()).slice(BEARER_PREFIX.length);
    headers.setAuthorization(BEARER_PREFIX + (await tokenManager.getAccessToken(rejectedToken)));
    return retryClient.request(error.config);
  });
  return client;
}
