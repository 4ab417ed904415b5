import { jwtDecode } from 'jwt-decode';

import type { TokenPair } from '@latvus/domain/api/accounts.ts';

import { t } from '../../i18n/i18n.ts';
import type { TokenStore } from '../../types/deviceServices.ts';
import { ApiError, hasStatus } from './ApiError.ts';

interface Credentials extends TokenPair {
  userId: string;
  /** Device time after which `token` is renewed before use. */
  renewAtMs: number;
}

interface TokenManagerOptions {
  tokenStore: TokenStore;
  storageKey: string;
  getTimeMs: () => number;
  requestRefresh: (refreshToken: string) => Promise<TokenPair>;
  onTokenChange: (token: string | null) => void;
  /** Called when the server refuses the refresh token. */
  onExpiry: () => void;
}

export interface TokenManager {
  /** Resolves to false when no tokens are stored for `userId`. An unreadable store is read again on the next request. */
  restoreTokens(userId: string): Promise<boolean>;
  saveTokens(userId: string, tokens: TokenPair): Promise<void>;
  /** Resolves to the discarded refresh token. */
  clearTokens(): Promise<string | undefined>;
  /** Renews the token first when it is near its expiry or equals `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
}

// The map view sends the token with tile requests and cannot react to a 401, so renewal precedes expiry.
const RENEWAL_LIFETIME_FRACTION = 0.75;

function createExpiryError(): ApiError {
  return new ApiError(401, 'sessionExpired', t('device:errors.sessionExpired'));
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { tokenStore, storageKey, getTimeMs, requestRefresh, onTokenChange, onExpiry } = options;
  let credentials: Credentials | null = null;
  let unreadUserId: string | null = null;
  let renewal: Promise<void> | null = null;

  function setCredentials(nextCredentials: Credentials | null): void {
    credentials = nextCredentials;
    unreadUserId = null;
    onTokenChange(credentials?.token ?? null);
  }

  async function readCredentials(): Promise<void> {
    const stored = JSON.parse((await tokenStore.getItem(storageKey)) ?? 'null') as Credentials | null;
    if (unreadUserId) setCredentials(stored?.userId === unreadUserId ? stored : null);
  }

  async function saveTokens(userId: string, { token, refreshToken }: TokenPair): Promise<void> {
    // The lifetime is used instead of `exp`, which is meaningless on a device with a wrong clock.
    const { exp = 0, iat = 0 } = jwtDecode(token);
    const renewAtMs = getTimeMs() + (exp - iat) * 1000 * RENEWAL_LIFETIME_FRACTION;
    setCredentials({ userId, token, refreshToken, renewAtMs });
    await tokenStore.setItem(storageKey, JSON.stringify(credentials));
  }

  async function clearTokens(): Promise<string | undefined> {
    const refreshToken = credentials?.refreshToken;
    setCredentials(null);
    await tokenStore.removeItem(storageKey);
    return refreshToken;
  }

  async function renewTokens(previous: Credentials): Promise<void> {
    try {
      const tokens = await requestRefresh(previous.refreshToken);
      if (credentials === previous) await saveTokens(previous.userId, tokens);
    } catch (error) {
      if (credentials !== previous) return;
      if (!hasStatus(error, 401)) throw error;
      onExpiry();
      await clearTokens();
    } finally {
      renewal = null;
    }
  }

  return {
    saveTokens,
    clearTokens,
    async restoreTokens(userId) {
      unreadUserId = userId;
      return readCredentials().then(
        () => credentials !== null,
        () => true,
      );
    },
    async getAccessToken(rejectedToken) {
      if (unreadUserId) {
        await readCredentials();
        if (!credentials) onExpiry();
      }
      const userId = credentials?.userId;
      if (credentials && (credentials.token === rejectedToken || getTimeMs() >= credentials.renewAtMs)) {
        await (renewal ??= renewTokens(credentials));
      }
      if (!credentials || credentials.userId !== userId) throw createExpiryError();
      return credentials.token;
    },
  };
}
