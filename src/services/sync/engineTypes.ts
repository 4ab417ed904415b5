import type { Dispatch } from '@reduxjs/toolkit';

import type { EditableEntity } from '@latvus/domain/records/entities.ts';

import type { AuthenticatedClients } from '../api/authenticatedClients.ts';
import type { Runtime } from '../api/runtime.ts';
import type { TokenManager } from '../api/tokenManager.ts';
import type { DeviceServices } from '../../types/deviceServices.ts';
import type { AccountStorage } from './state/accountStorage.ts';

export interface EngineContext extends AuthenticatedClients {
  account: AccountStorage;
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
  /** Sends queued records and then photos, unless sending waits for a retry. */
  requestSend(): void;
  syncImmediately(): Promise<void>;
  /** Fetches all records of one property, ahead of a first sync that has not ended. */
  pullProperty(propertyId: string): Promise<void>;
  /** Returns a function that ends the announcement. */
  announceEditing(entity: EditableEntity, recordId: string): () => void;
  stop(): void;
}
