import type { Dispatch } from '@reduxjs/toolkit';

import type { EditableEntity } from '@latvus/domain/records/entities.ts';

import type { AuthenticatedClients } from '../../services/api/authenticatedClients.ts';
import type { Runtime } from '../../services/api/runtime.ts';
import type { TokenManager } from '../../services/api/tokenManager.ts';
import type { DeviceServices } from '../../types/deviceServices.ts';
import type { Account } from '../account.ts';

export interface EngineContext extends AuthenticatedClients {
  account: Account;
  userId: string;
  teamId: string;
  services: DeviceServices;
  runtime: Runtime;
  tokenManager: TokenManager;
  dispatch: Dispatch;
  /** Stops the engine and closes `account` if the user has left the account's team. */
  refreshTeam: (signal?: AbortSignal) => Promise<void>;
}

export interface SyncEngine {
  /** Sends queued records and then photos, unless sending is paused or waits for a retry. */
  requestSend(): void;
  syncImmediately(): Promise<void>;
  /** Returns a function that ends the announcement. */
  announceEditing(entity: EditableEntity, recordId: string): () => void;
  stop(): void;
}
