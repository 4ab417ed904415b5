import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { subtle, type webcrypto } from 'node:crypto';

import type { TokenPair } from '@latvus/domain/api/accounts.ts';

import type { ServerContext } from '../serverContext.ts';

const ALGORITHM = 'HS256';

export interface TokenClaims {
  sessionId: string;
  /** The number of refreshes that led to this token. */
  generation: number;
}

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

// jose imports a key given as bytes again for every token.
function getSigningKey({ settings: { jwtSecret } }: ServerContext): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(jwtSecret) ??
    subtle.importKey('raw', Buffer.from(jwtSecret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
  keysBySecret.set(jwtSecret, key);
  return key;
}

/** The refresh token has no expiry time of its own: its session's applies. */
export async function signTokenPair(context: ServerContext, claims: TokenClaims): Promise<TokenPair> {
  const key = await getSigningKey(context);
  const nowSeconds = context.clock.now().getTime() / 1000;
  const createToken = (audience: string): SignJWT =>
    new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience(audience)
      .setIssuedAt(Math.floor(nowSeconds));
  return {
    token: await createToken('access')
      .setExpirationTime(Math.ceil(nowSeconds) + context.settings.tokenLifetimeSeconds)
      .sign(key),
    refreshToken: await createToken('refresh').sign(key),
  };
}

/** Returns null for a token that is malformed, forged, expired or meant for another `audience`. */
export async function verifyToken(
  context: ServerContext,
  token: string,
  audience: 'access' | 'refresh',
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify<JWTPayload & TokenClaims>(token, await getSigningKey(context), {
      algorithms: [ALGORITHM],
      audience,
      currentDate: context.clock.now(),
    });
    return { sessionId: payload.sessionId, generation: payload.generation };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
