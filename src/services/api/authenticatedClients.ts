import type { AxiosInstance } from 'axios';

import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER, TEAM_ID_HEADER } from '@latvus/domain/api/sync.ts';

import type { DeviceServices } from '../../types/deviceServices.ts';
import { createApiClient } from './apiClient.ts';
import { createTransferClient, type TransferClient } from './fileTransfers.ts';
import type { Runtime } from './runtime.ts';
import type { TokenManager } from './tokenManager.ts';

export interface AuthenticatedClients {
  apiClient: AxiosInstance;
  transferClient: TransferClient;
}

/** With `teamId`, the server answers 403 once the user is in another team, so queued work never lands there. */
export function createAuthenticatedClients(
  { apiUrl, fileTransfer }: DeviceServices,
  runtime: Runtime,
  tokenManager: TokenManager,
  teamId?: string,
): AuthenticatedClients {
  const headers = { [PROTOCOL_VERSION_HEADER]: String(PROTOCOL_VERSION), ...(teamId && { [TEAM_ID_HEADER]: teamId }) };
  return {
    apiClient: createApiClient(apiUrl, runtime, tokenManager, headers),
    transferClient: createTransferClient(apiUrl, fileTransfer, runtime, tokenManager, headers),
  };
}
